from datetime import timedelta
from functools import partial

import pytest

from setka.bookings.models import Booking
from setka.bookings.services.bookings import cancel_booking
from setka.bookings.services.sessions import update_session
from setka.bookings.services.waitlist import join_waitlist
from setka.bookings.tasks import release_expired_reservations
from setka.bookings.tests.factories import BookingFactory, FullSessionFactory, ReservationFactory, WaitlistEntryFactory
from setka.bookings.tests.queries import get_booked_members, list_notification_kinds
from setka.bookings.tests.requests import (
    delete_booking,
    delete_waitlist_entry,
    list_waitlist_positions,
    post_booking,
    post_reschedule,
    post_waitlist_entry,
)
from setka.core.tests.concurrency import run_blocked_by, run_concurrently
from setka.core.tests.responses import count_outcomes, get_outcome
from setka.passes.tests.factories import PassFactory
from setka.schedule.tests.details import build_details
from setka.schedule.tests.factories import SessionFactory

pytestmark = pytest.mark.django_db(transaction=True)


def prepare_cancellation(booking):
    return partial(cancel_booking, member_id=booking.member_id, booking_id=booking.id)


def create_full_session_bookings(now, count):
    start_times = [now + timedelta(days=index + 1) for index in range(count)]
    return [BookingFactory(session__capacity=1, session__starts_at=starts_at) for starts_at in start_times]


def test_members_outside_the_waitlist_take_none_of_the_concurrently_released_capacity(now):
    session = SessionFactory(capacity=3)
    ReservationFactory(session=session, expires_at=now)
    releases = [
        partial(delete_booking, BookingFactory(session=session)),
        partial(post_reschedule, BookingFactory(session=session), SessionFactory()),
        partial(update_session, session_id=session.id, details=build_details(session, capacity=4)),
        release_expired_reservations,
    ]
    entries = WaitlistEntryFactory.create_batch(5, session=session)
    requests = [partial(post_booking, member_pass, session) for member_pass in PassFactory.create_batch(8)]

    responses = run_concurrently([*requests, *releases])[: len(requests)]

    assert count_outcomes(responses) == {(409, "full"): 8}
    assert get_booked_members(session) == {entry.member for entry in entries[:4]}


def test_booking_request_that_waits_for_a_cancellation_does_not_precede_the_waitlist():
    booking = BookingFactory(session__capacity=1)
    WaitlistEntryFactory(session=booking.session)

    response = run_blocked_by(prepare_cancellation(booking), partial(post_booking, PassFactory(), booking.session))

    assert get_outcome(response) == (409, "full")


def test_member_who_joins_just_before_a_cancellation_is_booked():
    booking, member = BookingFactory(session__capacity=1), PassFactory().member
    create_entry = partial(join_waitlist, member_id=member.id, session_id=booking.session_id)

    run_blocked_by(create_entry, prepare_cancellation(booking))

    assert get_booked_members(booking.session) == {member}


def test_joining_just_after_a_cancellation_returns_session_not_full():
    booking, member = BookingFactory(session__capacity=1), PassFactory().member

    response = run_blocked_by(prepare_cancellation(booking), partial(post_waitlist_entry, member, booking.session))

    assert get_outcome(response) == (409, "session_not_full")


def test_leaving_during_the_own_promotion_returns_404():
    booking = BookingFactory(session__capacity=1)
    entry = WaitlistEntryFactory(session=booking.session)

    response = run_blocked_by(prepare_cancellation(booking), partial(delete_waitlist_entry, entry))

    assert get_outcome(response) == (404, "not_found")


def test_concurrent_joins_receive_distinct_positions():
    session = FullSessionFactory()
    members = [member_pass.member for member_pass in PassFactory.create_batch(6)]

    run_concurrently([partial(post_waitlist_entry, member, session) for member in members])

    assert sorted(map(list_waitlist_positions, members)) == [[1], [2], [3], [4], [5], [6]]


def test_concurrent_promotions_spend_the_last_pass_session_once(now):
    member = PassFactory(sessions_remaining=1).member
    bookings = create_full_session_bookings(now, 4)
    for booking in bookings:
        WaitlistEntryFactory(member=member, session=booking.session, member_pass=None)

    run_concurrently([prepare_cancellation(booking) for booking in bookings])

    assert list_notification_kinds(member) == ["waitlist_booked", *["waitlist_skipped_no_pass"] * 3]


def test_members_waiting_for_each_others_sessions_cancel_without_a_deadlock(now):
    bookings = create_full_session_bookings(now, 8)
    for booking, opposite_booking in zip(bookings, reversed(bookings), strict=True):
        WaitlistEntryFactory(member=booking.member, session=opposite_booking.session, member_pass=None)

    run_concurrently([prepare_cancellation(booking) for booking in bookings])

    assert Booking.objects.filter(status="booked").exclude(id__in=[booking.id for booking in bookings]).count() == 8
