"""Member locks for operations that can affect several members. setka.core.locking states the rules."""

from uuid import UUID

from setka.accounts.locking import lock_members
from setka.accounts.models import Member
from setka.bookings.errors import BookingMovedError
from setka.bookings.models import Booking
from setka.bookings.selectors import get_member_booking
from setka.schedule.models import TrainingSession


def lock_member_and_waitlist(*, member_id: UUID, session: TrainingSession) -> Member:
    """Lock the member together with everyone who may be promoted when the member releases capacity in `session`."""
    waiting_member_ids = session.waitlist_entries.values_list("member_id", flat=True)
    return lock_members([member_id, *waiting_member_ids])[member_id]


def reload_booking(booking: Booking, *, locked_session: TrainingSession) -> Booking:
    """Read the booking again under the locks. The read that chose which session to lock was not protected."""
    current_booking = get_member_booking(member_id=booking.member_id, booking_id=booking.id)
    if current_booking.session_id != locked_session.id:
        raise BookingMovedError
    current_booking.session = locked_session
    return current_booking
