from datetime import timedelta

import pytest
from django.utils import timezone

from setka.bookings.models import WaitlistEntry
from setka.bookings.tests.factories import BookingFactory, FullSessionFactory, ReservationFactory, WaitlistEntryFactory
from setka.bookings.tests.queries import get_sessions_remaining
from setka.bookings.tests.requests import (
    delete_waitlist_entry,
    list_waitlist_positions,
    post_booking,
    post_waitlist_entry,
)
from setka.core.tests.responses import get_outcome
from setka.core.tests.rows import reload_row
from setka.passes.tests.factories import PassFactory
from setka.schedule.models import SessionStatus
from setka.schedule.tests.factories import LevelFactory, SessionFactory

pytestmark = pytest.mark.django_db


def test_response_has_the_position_and_the_updated_session(now, guest_client):
    session = FullSessionFactory()

    response = post_waitlist_entry(PassFactory().member, session)

    assert response.json() == {
        "id": str(WaitlistEntry.objects.get().id),
        "sessionId": str(session.id),
        "position": 1,
        "createdAt": timezone.localtime(now).isoformat(),
        "session": guest_client.get(f"/api/v1/sessions/{session.id}").json() | {"waitlistCount": 1},
    }


def test_positions_follow_the_joining_order_at_equal_timestamps(now):
    session = FullSessionFactory()

    assert [post_waitlist_entry(PassFactory().member, session).json()["position"] for _ in range(3)] == [1, 2, 3]


def test_joining_does_not_debit_the_pass():
    member_pass = PassFactory(sessions_remaining=5)

    post_waitlist_entry(member_pass.member, FullSessionFactory())

    assert get_sessions_remaining(member_pass) == 5


def test_joining_again_keeps_the_position_and_the_count():
    entry, _ = WaitlistEntryFactory.create_batch(2, session=FullSessionFactory())

    body = post_waitlist_entry(entry.member, entry.session).json()

    assert (body["id"], body["position"], body["session"]["waitlistCount"]) == (str(entry.id), 1, 2)


def test_joining_requires_a_full_session():
    session = SessionFactory(capacity=12, booked_count=11)

    assert get_outcome(post_waitlist_entry(PassFactory().member, session)) == (409, "session_not_full")


def test_joining_requires_an_eligible_pass():
    member_pass = PassFactory(level_ids=[LevelFactory().id])

    assert get_outcome(post_waitlist_entry(member_pass.member, FullSessionFactory())) == (409, "pass_not_eligible")


def test_joining_requires_a_scheduled_session():
    session = SessionFactory(status=SessionStatus.CANCELLED)

    assert get_outcome(post_waitlist_entry(PassFactory().member, session)) == (409, "session_cancelled")


def test_booked_member_cannot_join():
    booking = BookingFactory(session__capacity=1)

    assert get_outcome(post_waitlist_entry(booking.member, booking.session)) == (409, "already_booked")


def test_member_with_an_overlapping_booking_cannot_join():
    booking = BookingFactory()
    session = FullSessionFactory(starts_at=booking.session.starts_at)

    assert get_outcome(post_waitlist_entry(booking.member, session)) == (409, "overlapping_booking")


@pytest.mark.parametrize(("lifetime_seconds", "expected"), [(1, (409, "already_reserved")), (0, (201, None))])
def test_member_cannot_join_until_their_reservation_expires(now, lifetime_seconds, expected):
    reservation = ReservationFactory(session__capacity=1, expires_at=now + timedelta(seconds=lifetime_seconds))
    PassFactory(member=reservation.member)

    assert get_outcome(post_waitlist_entry(reservation.member, reservation.session)) == expected


@pytest.mark.parametrize(("lead_seconds", "expected"), [(1801, (201, None)), (1800, (409, "booking_closed"))])
def test_waitlist_closes_with_booking(now, lead_seconds, expected):
    session = FullSessionFactory(starts_at=now + timedelta(seconds=lead_seconds))

    assert get_outcome(post_waitlist_entry(PassFactory().member, session)) == expected


@pytest.mark.parametrize(("lead_seconds", "expected_positions"), [(1801, [1]), (1800, [])])
def test_list_omits_a_closed_waitlist(now, lead_seconds, expected_positions):
    entry = WaitlistEntryFactory(session__starts_at=now + timedelta(seconds=lead_seconds))

    assert list_waitlist_positions(entry.member) == expected_positions


def test_list_has_the_position_in_each_session_in_start_order(now, member):
    later_session = FullSessionFactory(starts_at=now + timedelta(days=2))
    WaitlistEntryFactory.create_batch(2, session=later_session)
    WaitlistEntryFactory(member=member, session=later_session)
    WaitlistEntryFactory(member=member, session__starts_at=now + timedelta(days=1))

    assert list_waitlist_positions(member) == [1, 3]


@pytest.mark.parametrize("row_count", [1, 6])
def test_list_query_count_is_constant(member, member_client, django_assert_num_queries, row_count):
    WaitlistEntryFactory.create_batch(row_count, member=member)

    with django_assert_num_queries(2):
        assert len(member_client.get("/api/v1/waitlist-entries").json()) == row_count


def test_leaving_advances_later_entries():
    entries = WaitlistEntryFactory.create_batch(3, session=FullSessionFactory())

    delete_waitlist_entry(entries[1])

    assert [list_waitlist_positions(entry.member) for entry in entries] == [[1], [], [2]]


def test_leaving_twice_decrements_the_count_once():
    entry, _ = WaitlistEntryFactory.create_batch(2, session=FullSessionFactory())

    assert [delete_waitlist_entry(entry).status_code for _ in range(2)] == [204, 404]
    assert reload_row(entry.session).waitlist_count == 1


def test_member_who_left_rejoins_at_the_end():
    entry, _ = WaitlistEntryFactory.create_batch(2, session=FullSessionFactory())
    delete_waitlist_entry(entry)

    assert post_waitlist_entry(entry.member, entry.session).json()["position"] == 2


def test_booking_removes_the_own_entry(now):
    entry = WaitlistEntryFactory(session=SessionFactory(starts_at=now + timedelta(hours=5)))

    response = post_booking(entry.member.passes.get(), entry.session)

    assert response.json()["session"]["waitlistCount"] == 0
    assert list_waitlist_positions(entry.member) == []
