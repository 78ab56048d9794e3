from uuid import UUID

from django.db import transaction

from setka.accounts.locking import lock_member
from setka.bookings.errors import AttendanceNotOpenError
from setka.bookings.models import LIVE_STATUSES, Booking, BookingStatus
from setka.bookings.selectors import get_booking_cutoff, get_member_booking
from setka.bookings.validators import validate_booking_live


@transaction.atomic
def mark_attendance(*, member_id: UUID, booking_id: UUID, status: BookingStatus) -> Booking:
    """Set ATTENDED or NO_SHOW, or BOOKED to clear the mark. The booking stays charged in each case."""
    if status not in LIVE_STATUSES:
        raise ValueError(f"status={status} is not one of {LIVE_STATUSES}")
    lock_member(member_id)
    booking = get_member_booking(member_id=member_id, booking_id=booking_id)

    validate_booking_live(booking)
    # Clearing is always allowed, because a session can be postponed after attendance was marked.
    if status != BookingStatus.BOOKED and booking.session.starts_at > get_booking_cutoff():
        raise AttendanceNotOpenError

    booking.status = status
    booking.save(update_fields=["status"])
    return booking
