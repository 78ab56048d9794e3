from datetime import timedelta

import pytest

from setka.bookings.models import Booking, BookingStatus
from setka.bookings.tests.factories import (
    BookingFactory,
    ReservationFactory,
    SingleVisitBookingFactory,
    WaitlistEntryFactory,
)
from setka.bookings.tests.queries import get_booked_count, get_sessions_remaining, list_refund_amounts
from setka.bookings.tests.requests import delete_booking, list_waitlist_positions, post_reschedule
from setka.core.tests.responses import get_outcome
from setka.core.tests.rows import reload_row
from setka.passes.models import Pass, PassStatus
from setka.schedule.models import SessionStatus
from setka.schedule.tests.factories import LevelFactory, SessionFactory

pytestmark = pytest.mark.django_db


def test_booking_keeps_its_id_and_takes_the_target_deadline(now):
    booking, target = BookingFactory(), SessionFactory(starts_at=now + timedelta(days=3))

    post_reschedule(booking, target)

    stored_values = Booking.objects.values_list("id", "session", "cancellation_deadline").get()
    assert stored_values == (booking.id, target.id, target.cancellation_deadline)


@pytest.mark.parametrize("request_count", [1, 2])
def test_booked_count_moves_to_the_target_once(request_count):
    booking, target = BookingFactory(), SessionFactory(capacity=1)

    responses = [post_reschedule(booking, target) for _ in range(request_count)]

    assert responses[-1].json()["session"]["bookedCount"] == 1
    assert (get_booked_count(booking.session), get_booked_count(target)) == (0, 1)


@pytest.mark.parametrize(("sessions_remaining", "status"), [(4, PassStatus.ACTIVE), (0, PassStatus.EXHAUSTED)])
def test_pass_session_is_reused(sessions_remaining, status):
    booking = BookingFactory(member_pass__sessions_remaining=sessions_remaining)

    assert post_reschedule(booking, SessionFactory()).status_code == 200
    assert Pass.objects.values_list("sessions_remaining", "status").get() == (sessions_remaining, status)


@pytest.mark.parametrize(
    ("lead_time", "expected"),
    [(timedelta(hours=4), (200, None)), (timedelta(hours=4, seconds=-1), (409, "reschedule_closed"))],
)
def test_rescheduling_is_allowed_while_cancellation_is_free(now, lead_time, expected):
    booking = BookingFactory(session__starts_at=now + lead_time)

    assert get_outcome(post_reschedule(booking, SessionFactory())) == expected


def test_booking_with_its_deadline_at_the_start_is_refused_from_the_start(now):
    booking = BookingFactory(session__starts_at=now, cancellation_deadline=now)

    assert get_outcome(post_reschedule(booking, SessionFactory())) == (409, "session_started")


def test_cancelled_booking_is_refused():
    booking = BookingFactory(status=BookingStatus.CANCELLED_BY_MEMBER)

    assert get_outcome(post_reschedule(booking, SessionFactory())) == (409, "booking_cancelled")


@pytest.mark.parametrize(
    ("lead_time", "target_fields", "code"),
    [
        (timedelta(days=2), {"capacity": 12, "booked_count": 12}, "full"),
        (timedelta(days=2), {"status": SessionStatus.CANCELLED}, "session_cancelled"),
        (timedelta(minutes=30), {}, "booking_closed"),
        (timedelta(days=60), {}, "pass_not_eligible"),
    ],
)
def test_refusal_keeps_the_original_booking(now, lead_time, target_fields, code):
    booking = BookingFactory(member_pass__sessions_remaining=4)

    response = post_reschedule(booking, SessionFactory(starts_at=now + lead_time, **target_fields))

    assert get_outcome(response) == (409, code)
    assert Booking.objects.values_list("session", "status").get() == (booking.session_id, BookingStatus.BOOKED)
    assert (get_booked_count(booking.session), get_sessions_remaining(booking.member_pass)) == (1, 4)


def test_pass_must_cover_the_target_level():
    level = LevelFactory()
    booking = BookingFactory(session__level=level, member_pass__level_ids=[level.id])

    assert get_outcome(post_reschedule(booking, SessionFactory())) == (409, "pass_not_eligible")


def test_target_may_overlap_the_source():
    booking = BookingFactory()

    assert post_reschedule(booking, SessionFactory(starts_at=booking.session.starts_at)).status_code == 200


def test_target_must_not_overlap_another_booking(now, member):
    other_booking = BookingFactory(member=member, session__starts_at=now + timedelta(days=3))
    target = SessionFactory(starts_at=other_booking.session.starts_at)

    assert get_outcome(post_reschedule(BookingFactory(member=member), target)) == (409, "overlapping_booking")


def test_target_must_not_be_booked_already(now, member):
    target = BookingFactory(member=member, session__starts_at=now + timedelta(days=3)).session

    assert get_outcome(post_reschedule(BookingFactory(member=member), target)) == (409, "already_booked")


@pytest.mark.parametrize(
    ("target_price", "expected"),
    [(119_999, (409, "price_mismatch")), (120_000, (200, None)), (120_001, (409, "price_mismatch"))],
)
def test_single_visit_requires_a_target_at_the_price_paid(target_price, expected):
    booking = SingleVisitBookingFactory(order__amount=120_000, session__single_price=150_000)

    assert get_outcome(post_reschedule(booking, SessionFactory(single_price=target_price))) == expected


def test_rescheduled_single_visit_is_refunded_once_on_cancellation():
    booking = SingleVisitBookingFactory(session__single_price=120_000)
    post_reschedule(booking, SessionFactory(single_price=120_000))

    delete_booking(booking)

    assert list_refund_amounts(booking.member) == [120_000]


def test_rescheduling_removes_the_own_entry_from_the_target_waitlist(now, member):
    entry = WaitlistEntryFactory(member=member, session=SessionFactory(starts_at=now + timedelta(hours=5)))

    post_reschedule(BookingFactory(member=member), entry.session)

    assert (list_waitlist_positions(member), reload_row(entry.session).waitlist_count) == ([], 0)


def test_rescheduling_replaces_the_own_reservation_in_the_target(member):
    target = ReservationFactory(member=member, session__capacity=1).session

    post_reschedule(BookingFactory(member=member), target)

    assert (target.bookings.count(), target.reservations.count(), get_booked_count(target)) == (1, 0, 1)
