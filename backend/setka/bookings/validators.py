"""One validator for each booking rule. The caller holds the locks of the session and the member."""

from setka.accounts.models import Member
from setka.accounts.validators import validate_member_active
from setka.bookings import errors
from setka.bookings.models import Booking
from setka.bookings.selectors import (
    get_booking_cutoff,
    is_auto_booking_open,
    list_live_bookings,
    list_live_reservations,
)
from setka.schedule.models import SessionStatus, TrainingSession


def validate_session_bookable(
    *, session: TrainingSession, member: Member, ignored_booking: Booking | None = None
) -> None:
    # The member is checked first, so that a retry that arrives after the cutoff still returns already_booked.
    validate_member_available(session=session, member=member, ignored_booking=ignored_booking)
    validate_booking_open(session)
    validate_capacity_available(session=session, member=member)


def validate_session_scheduled(session: TrainingSession) -> None:
    if session.status == SessionStatus.CANCELLED:
        raise errors.SessionCancelledError


def validate_session_not_started(session: TrainingSession) -> None:
    if session.has_started:
        raise errors.SessionStartedError


def validate_booking_open(session: TrainingSession) -> None:
    validate_session_scheduled(session)
    if session.starts_at <= get_booking_cutoff():
        raise errors.BookingClosedError


def validate_member_available(
    *, session: TrainingSession, member: Member, ignored_booking: Booking | None = None
) -> None:
    """The member is active and has no live booking, other than `ignored_booking`, during the session."""
    validate_member_active(member)
    overlapping_bookings = list_live_bookings().filter(
        member=member, session__starts_at__lt=session.ends_at, session__ends_at__gt=session.starts_at
    )
    if ignored_booking is not None:
        overlapping_bookings = overlapping_bookings.exclude(id=ignored_booking.id)
    session_ids = set(overlapping_bookings.values_list("session_id", flat=True))
    if session.id in session_ids:
        raise errors.AlreadyBookedError
    if session_ids:
        raise errors.OverlappingBookingError


def validate_capacity_available(*, session: TrainingSession, member: Member) -> None:
    """The session has remaining capacity, or the member's own reservation holds some."""
    if session.remaining_capacity > 0:
        return
    # An expired reservation holds capacity until a task releases it, and the waitlist has priority for that capacity.
    has_waitlist_priority = session.waitlist_count > 0 and is_auto_booking_open(session)
    reservations = list_live_reservations(member.id) if has_waitlist_priority else member.reservations.all()
    if not reservations.filter(session=session).exists():
        raise errors.SessionFullError


def validate_booking_live(booking: Booking) -> None:
    if not booking.is_live:
        raise errors.BookingCancelledError
