from datetime import timedelta

import pytest

from setka.bookings.models import Booking, BookingStatus
from setka.bookings.services.sessions import cancel_session
from setka.bookings.tests.factories import (
    BookingFactory,
    ReservationFactory,
    SingleVisitBookingFactory,
    WaitlistEntryFactory,
)
from setka.bookings.tests.queries import (
    get_booked_count,
    get_sessions_remaining,
    list_notification_kinds,
    list_refund_amounts,
)
from setka.core.tests.rows import reload_row
from setka.passes.models import PassStatus
from setka.schedule.models import SessionStatus
from setka.schedule.tests.factories import SessionFactory

pytestmark = pytest.mark.django_db


def test_session_and_its_bookings_are_marked_cancelled(now):
    session = BookingFactory().session

    cancel_session(session_id=session.id)

    assert reload_row(session).status == SessionStatus.CANCELLED
    stored_values = Booking.objects.values_list("status", "is_charged", "cancelled_at").get()
    assert stored_values == (BookingStatus.CANCELLED_BY_SCHOOL, False, now)


def test_pass_is_credited_after_the_deadline(now):
    booking = BookingFactory(session__starts_at=now + timedelta(hours=1), member_pass__sessions_remaining=4)

    cancel_session(session_id=booking.session_id)

    assert get_sessions_remaining(booking.member_pass) == 5


def test_single_visit_is_refunded_at_the_price_paid():
    booking = SingleVisitBookingFactory(order__amount=100_000, session__single_price=150_000)

    cancel_session(session_id=booking.session_id)

    assert list_refund_amounts(booking.member) == [100_000]


@pytest.mark.parametrize(("valid_days", "expected_days"), [(0, 7), (6, 7), (7, 7), (8, 8)])
def test_pass_stays_valid_for_at_least_7_days_after_the_session(valid_days, expected_days):
    session = SessionFactory()
    booking = BookingFactory(session=session, member_pass__valid_until=session.local_date + timedelta(days=valid_days))

    cancel_session(session_id=session.id)

    assert reload_row(booking.member_pass).valid_until == session.local_date + timedelta(days=expected_days)


def test_cancelling_a_past_session_reactivates_an_expired_pass(now):
    session = SessionFactory(starts_at=now - timedelta(days=2))
    booking = BookingFactory(
        session=session, member_pass__valid_until=session.local_date, member_pass__status=PassStatus.EXPIRED
    )

    cancel_session(session_id=session.id)

    assert reload_row(booking.member_pass).status == PassStatus.ACTIVE


def test_cancelled_pass_is_refunded_the_amount_withheld_for_the_session(now):
    booking = BookingFactory(
        session__starts_at=now - timedelta(days=2),
        member_pass__status=PassStatus.CANCELLED,
        member_pass__refund_session_price=110_000,
    )

    cancel_session(session_id=booking.session_id)

    assert list_refund_amounts(booking.member) == [110_000]


def test_reservation_is_released_and_its_order_closed(now):
    reservation = ReservationFactory()

    cancel_session(session_id=reservation.session_id)

    assert (reservation.session.reservations.count(), get_booked_count(reservation.session)) == (0, 0)
    assert reload_row(reservation.order).payable_until == now


def test_waitlist_is_cleared():
    session = WaitlistEntryFactory().session

    cancel_session(session_id=session.id)

    assert (session.waitlist_entries.count(), reload_row(session).waitlist_count, session.bookings.count()) == (0, 0, 0)


@pytest.mark.parametrize("row_factory", [BookingFactory, ReservationFactory, WaitlistEntryFactory])
def test_affected_member_is_notified(row_factory):
    row = row_factory()

    cancel_session(session_id=row.session_id)

    assert row.member.notifications.values_list("kind", "target_id").get() == ("session_cancelled", row.session_id)


def test_booking_cancelled_earlier_is_not_credited_again():
    booking = BookingFactory(
        status=BookingStatus.CANCELLED_BY_MEMBER, is_charged=False, member_pass__sessions_remaining=5
    )

    cancel_session(session_id=booking.session_id)

    assert (get_sessions_remaining(booking.member_pass), list_notification_kinds(booking.member)) == (5, [])


def test_cancelling_twice_has_one_effect():
    booking = BookingFactory(member_pass__sessions_remaining=4)

    cancel_session(session_id=booking.session_id)
    cancel_session(session_id=booking.session_id)

    assert get_sessions_remaining(booking.member_pass) == 5
    assert list_notification_kinds(booking.member) == ["session_cancelled"]
