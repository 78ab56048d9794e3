from uuid import UUID

from django.db import transaction

from setka.bookings.errors import BookingMovedError, PriceMismatchError, RescheduleClosedError
from setka.bookings.locking import lock_member_and_waitlist
from setka.bookings.models import Booking, BookingStatus
from setka.bookings.selectors import get_member_booking
from setka.bookings.services.capacity import allocate_capacity, release_capacity
from setka.bookings.validators import validate_booking_live, validate_session_bookable, validate_session_not_started
from setka.passes.eligibility import validate_pass_eligible
from setka.passes.services.lifecycle import credit_pass, debit_pass
from setka.schedule.locking import lock_sessions
from setka.schedule.models import TrainingSession


@transaction.atomic
def reschedule_booking(*, member_id: UUID, booking_id: UUID, session_id: UUID) -> Booking:
    """Move the booking to `session_id`, keeping its id. A refusal rolls back, so the original booking stands."""
    source_id = get_member_booking(member_id=member_id, booking_id=booking_id).session_id
    sessions = lock_sessions([source_id, session_id])
    source, target = sessions[source_id], sessions[session_id]
    member = lock_member_and_waitlist(member_id=member_id, session=source)
    booking = get_member_booking(member_id=member_id, booking_id=booking_id)

    validate_booking_live(booking)
    if booking.session_id == target.id:
        return booking
    if booking.session_id != source.id:
        raise BookingMovedError
    validate_session_not_started(source)
    if booking.is_past_deadline:
        raise RescheduleClosedError
    validate_session_bookable(session=target, member=member, ignored_booking=booking)

    _transfer_payment(booking, target)
    booking.session = target
    booking.status = BookingStatus.BOOKED
    booking.cancellation_deadline = target.cancellation_deadline
    booking.save(update_fields=["session", "status", "cancellation_deadline"])
    allocate_capacity(session=target, member=member)
    release_capacity(source)
    return booking


def _transfer_payment(booking: Booking, target: TrainingSession) -> None:
    if booking.order is not None and booking.order.amount != target.single_price:
        raise PriceMismatchError
    if booking.member_pass is not None:
        # Crediting first makes an exhausted pass eligible for the session that it has already paid for.
        credit_pass(booking.member_pass)
        validate_pass_eligible(member_pass=booking.member_pass, session=target)
        debit_pass(booking.member_pass)
