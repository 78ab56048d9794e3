from datetime import datetime, timedelta
from uuid import UUID

from django.db import models
from django.db.models import Count, F, Q, QuerySet
from django.utils import timezone

from setka.bookings.errors import BookingNotFoundError
from setka.bookings.models import LIVE_STATUSES, Booking, Reservation, WaitlistEntry
from setka.core.policies import BOOKING_CUTOFF_MINUTES, WAITLIST_AUTO_BOOKING_HOURS
from setka.schedule.models import TrainingSession


class BookingPeriod(models.TextChoices):
    UPCOMING = "upcoming"
    PAST = "past"


def get_booking_cutoff() -> datetime:
    """Booking is closed for a session that starts at or before the returned time."""
    return timezone.now() + timedelta(minutes=BOOKING_CUTOFF_MINUTES)


def is_auto_booking_open(session: TrainingSession) -> bool:
    """Return whether capacity released now is booked for a waiting member, rather than announced."""
    return session.starts_at - timezone.now() >= timedelta(hours=WAITLIST_AUTO_BOOKING_HOURS)


def get_member_booking(*, member_id: UUID, booking_id: UUID) -> Booking:
    try:
        return Booking.objects.get(id=booking_id, member_id=member_id)
    except Booking.DoesNotExist as error:
        raise BookingNotFoundError from error


def list_live_bookings() -> QuerySet[Booking]:
    return Booking.objects.filter(status__in=LIVE_STATUSES)


def list_future_bookings(member_id: UUID) -> QuerySet[Booking]:
    """Return the member's live bookings of sessions that have not started."""
    return (
        list_live_bookings()
        .filter(member_id=member_id, session__starts_at__gt=timezone.now())
        .select_related("session")
        .order_by("session__starts_at")
    )


def list_member_bookings(
    *, member_id: UUID, period: str | None = None, pass_id: UUID | None = None
) -> QuerySet[Booking]:
    """Return bookings of every status, annotated with `starts_at`. A session in progress is still upcoming."""
    bookings = Booking.objects.filter(member_id=member_id).select_related("session", "order")
    if pass_id is not None:
        bookings = bookings.filter(member_pass_id=pass_id)
    if period == BookingPeriod.UPCOMING:
        bookings = bookings.filter(session__ends_at__gt=timezone.now())
    if period == BookingPeriod.PAST:
        bookings = bookings.filter(session__ends_at__lte=timezone.now())
    return bookings.annotate(starts_at=F("session__starts_at"))


def list_live_reservations(member_id: UUID) -> QuerySet[Reservation]:
    """Omit the expired reservations that the periodic task has not released yet."""
    return Reservation.objects.filter(member_id=member_id, expires_at__gt=timezone.now())


def list_session_member_ids(session: TrainingSession) -> set[UUID]:
    """Return the members who have a live booking, a reservation or a waitlist entry in `session`."""
    return {
        *list_live_bookings().filter(session=session).values_list("member_id", flat=True),
        *session.reservations.values_list("member_id", flat=True),
        *session.waitlist_entries.values_list("member_id", flat=True),
    }


def list_waitlist_entries(member_id: UUID) -> QuerySet[WaitlistEntry]:
    """Return the member's entries, annotated with their 1-based `position`."""
    is_not_later = Q(session__waitlist_entries__sequence_number__lte=F("sequence_number"))
    return (
        WaitlistEntry.objects.filter(member_id=member_id)
        .annotate(position=Count("session__waitlist_entries", filter=is_not_later))
        .select_related("session")
        .order_by("session__starts_at")
    )


def list_open_waitlist_entries(member_id: UUID) -> QuerySet[WaitlistEntry]:
    return list_waitlist_entries(member_id).filter(session__starts_at__gt=get_booking_cutoff())
