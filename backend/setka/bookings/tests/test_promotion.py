"""What happens to the waitlist when a session's remaining capacity increases."""

from datetime import timedelta

import pytest
from django.utils import timezone

from setka.bookings.services.sessions import update_session
from setka.bookings.tasks import release_expired_reservations
from setka.bookings.tests.factories import (
    BookingFactory,
    FullSessionFactory,
    ReservationFactory,
    SingleVisitBookingFactory,
    WaitlistEntryFactory,
)
from setka.bookings.tests.queries import (
    get_booked_count,
    get_booked_members,
    get_sessions_remaining,
    list_notification_kinds,
)
from setka.bookings.tests.requests import delete_booking, list_waitlist_positions, post_booking, post_reschedule
from setka.core.tests.responses import get_outcome
from setka.passes.tests.factories import PassFactory
from setka.schedule.tests.details import build_details
from setka.schedule.tests.factories import LevelFactory, SessionFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def booking():
    """The only booking of a full session that starts in 24 hours."""
    return BookingFactory(session__capacity=1)


@pytest.mark.parametrize("booking_factory", [BookingFactory, SingleVisitBookingFactory])
def test_cancellation_books_the_first_waiting_member(booking_factory):
    booking = booking_factory(session__capacity=1)
    first_entry, _ = WaitlistEntryFactory.create_batch(2, session=booking.session)

    delete_booking(booking)

    assert get_booked_members(booking.session) == {first_entry.member}


def test_charged_cancellation_books_the_first_waiting_member(now):
    booking = BookingFactory(session__capacity=1, cancellation_deadline=now - timedelta(hours=1))
    entry = WaitlistEntryFactory(session=booking.session)

    delete_booking(booking, "acceptCharge=true")

    assert get_booked_members(booking.session) == {entry.member}


def test_rescheduling_books_the_first_waiting_member(booking):
    entry = WaitlistEntryFactory(session=booking.session)

    post_reschedule(booking, SessionFactory())

    assert get_booked_members(entry.session) == {entry.member}


def test_expired_reservation_books_the_first_waiting_member(now):
    entry = WaitlistEntryFactory(session=ReservationFactory(session__capacity=1, expires_at=now).session)

    release_expired_reservations()

    assert get_booked_members(entry.session) == {entry.member}


def test_capacity_increase_books_as_many_waiting_members_as_fit():
    session = FullSessionFactory(capacity=12)
    entries = WaitlistEntryFactory.create_batch(3, session=session)

    update_session(session_id=session.id, details=build_details(session, capacity=14))

    assert get_booked_members(session) == {entries[0].member, entries[1].member}


def test_postponing_a_session_with_remaining_capacity_books_the_waiting_member(now):
    session = SessionFactory(starts_at=now + timedelta(hours=5))
    entry = WaitlistEntryFactory(session=session)

    update_session(session_id=session.id, details=build_details(session, starts_at=now + timedelta(hours=12)))

    assert get_booked_members(session) == {entry.member}


def test_promotion_updates_the_session_counters(booking):
    WaitlistEntryFactory.create_batch(2, session=booking.session)

    session = delete_booking(booking).json()["session"]

    assert (session["bookedCount"], session["waitlistCount"]) == (1, 1)


def test_promotion_debits_the_eligible_pass_that_expires_first(booking, member):
    WaitlistEntryFactory(member=member, session=booking.session, member_pass=None)
    today = timezone.localdate()
    passes = [
        PassFactory(member=member, valid_until=today + timedelta(days=20)),
        PassFactory(member=member, valid_until=today + timedelta(days=10)),
        PassFactory(member=member, valid_until=today + timedelta(days=5), level_ids=[LevelFactory().id]),
    ]

    delete_booking(booking)

    assert [get_sessions_remaining(member_pass) for member_pass in passes] == [8, 7, 8]


def test_promoted_booking_can_be_cancelled_free_until_the_start(now, time_machine, booking):
    entry = WaitlistEntryFactory(session=booking.session)
    delete_booking(booking)
    time_machine.shift(timedelta(hours=24, seconds=-1))

    assert delete_booking(entry.member.bookings.get()).json()["isCharged"] is False


@pytest.mark.parametrize(
    ("lead_time", "expected_kinds"),
    [
        (timedelta(hours=12), [["waitlist_booked"], []]),
        (timedelta(hours=12, seconds=-1), [["waitlist_capacity_available"]] * 2),
        (timedelta(minutes=30, seconds=1), [["waitlist_capacity_available"]] * 2),
        (timedelta(minutes=30), [[], []]),
    ],
)
def test_lead_time_decides_between_booking_and_announcing(now, lead_time, expected_kinds):
    booking = BookingFactory(session__capacity=1, session__starts_at=now + lead_time)
    entries = WaitlistEntryFactory.create_batch(2, session=booking.session)

    delete_booking(booking, "acceptCharge=true")

    assert [list_notification_kinds(entry.member) for entry in entries] == expected_kinds


def test_announced_capacity_goes_to_the_first_member_who_books(now):
    booking = BookingFactory(session__capacity=1, session__starts_at=now + timedelta(hours=5))
    first_entry, second_entry = WaitlistEntryFactory.create_batch(2, session=booking.session)
    delete_booking(booking)

    post_booking(second_entry.member.passes.get(), booking.session)

    assert get_booked_members(booking.session) == {second_entry.member}
    assert list_waitlist_positions(first_entry.member) == [1]


def test_member_without_an_eligible_pass_is_skipped_and_notified(booking):
    skipped_entry = WaitlistEntryFactory(session=booking.session, member_pass__sessions_remaining=0)
    next_entry = WaitlistEntryFactory(session=booking.session)

    delete_booking(booking)

    assert get_booked_members(booking.session) == {next_entry.member}
    assert list_notification_kinds(skipped_entry.member) == ["waitlist_skipped_no_pass"]


def test_member_with_an_overlapping_booking_is_skipped_and_notified(booking):
    skipped_entry, next_entry = WaitlistEntryFactory.create_batch(2, session=booking.session)
    BookingFactory(member=skipped_entry.member, session__starts_at=booking.session.starts_at)

    delete_booking(booking)

    assert get_booked_members(booking.session) == {next_entry.member}
    assert list_notification_kinds(skipped_entry.member) == ["waitlist_skipped_overlap"]


def test_deactivated_member_is_skipped(now, booking):
    WaitlistEntryFactory(session=booking.session, member__deactivated_at=now)
    next_entry = WaitlistEntryFactory(session=booking.session)

    delete_booking(booking)

    assert get_booked_members(booking.session) == {next_entry.member}


def test_capacity_stays_available_when_no_waiting_member_qualifies(booking):
    WaitlistEntryFactory(session=booking.session, member_pass=None)

    session = delete_booking(booking).json()["session"]

    assert (session["bookedCount"], session["waitlistCount"]) == (0, 0)


@pytest.mark.parametrize(
    ("lead_hours", "entry_count", "expected"), [(12, 1, (409, "full")), (11, 1, (201, None)), (12, 0, (201, None))]
)
def test_owner_of_an_expired_reservation_cannot_take_capacity_due_to_the_waitlist(
    now, lead_hours, entry_count, expected
):
    session = SessionFactory(capacity=1, starts_at=now + timedelta(hours=lead_hours))
    reservation = ReservationFactory(session=session, expires_at=now)
    WaitlistEntryFactory.create_batch(entry_count, session=session)

    assert get_outcome(post_booking(PassFactory(member=reservation.member), session)) == expected


def test_promoted_member_with_an_expired_reservation_is_counted_once(now):
    booking = BookingFactory(session__capacity=2)
    reservation = ReservationFactory(session=booking.session, expires_at=now)
    WaitlistEntryFactory(member=reservation.member, session=booking.session)

    delete_booking(booking)
    release_expired_reservations()

    assert (get_booked_members(booking.session), get_booked_count(booking.session)) == ({reservation.member}, 1)
