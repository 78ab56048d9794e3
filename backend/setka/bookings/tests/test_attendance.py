from datetime import timedelta

import pytest

from setka.bookings.errors import AttendanceNotOpenError, BookingCancelledError
from setka.bookings.models import BookingStatus
from setka.bookings.services.attendance import mark_attendance
from setka.bookings.tests.factories import BookingFactory
from setka.bookings.tests.queries import get_booked_count, get_sessions_remaining
from setka.core.tests.rows import reload_row

pytestmark = pytest.mark.django_db


def set_status(booking, status):
    mark_attendance(member_id=booking.member_id, booking_id=booking.id, status=status)


@pytest.mark.parametrize("status", [BookingStatus.ATTENDED, BookingStatus.NO_SHOW])
def test_attendance_opens_when_booking_closes(now, status):
    booking = BookingFactory(session__starts_at=now + timedelta(minutes=30))

    set_status(booking, status)

    assert reload_row(booking).status == status


def test_attendance_is_refused_while_booking_is_open(now):
    booking = BookingFactory(session__starts_at=now + timedelta(minutes=30, seconds=1))

    with pytest.raises(AttendanceNotOpenError):
        set_status(booking, BookingStatus.ATTENDED)


def test_no_show_stays_charged_and_counted(now):
    booking = BookingFactory(session__starts_at=now, member_pass__sessions_remaining=4)

    set_status(booking, BookingStatus.NO_SHOW)

    assert (get_sessions_remaining(booking.member_pass), get_booked_count(booking.session)) == (4, 1)


@pytest.mark.parametrize("lead_time", [timedelta(), timedelta(days=1)], ids=["started", "postponed"])
def test_attendance_can_be_cleared(now, lead_time):
    booking = BookingFactory(session__starts_at=now + lead_time, status=BookingStatus.NO_SHOW)

    set_status(booking, BookingStatus.BOOKED)

    assert reload_row(booking).status == BookingStatus.BOOKED


def test_cancelled_booking_is_refused(now):
    booking = BookingFactory(session__starts_at=now, status=BookingStatus.CANCELLED_BY_MEMBER)

    with pytest.raises(BookingCancelledError):
        set_status(booking, BookingStatus.ATTENDED)


def test_cancellation_status_is_refused(now):
    with pytest.raises(ValueError, match="status=cancelled_by_school"):
        set_status(BookingFactory(session__starts_at=now), BookingStatus.CANCELLED_BY_SCHOOL)
