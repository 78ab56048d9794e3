from typing import Any

from django.db.models import Count, F, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce

from setka.bookings.models import LIVE_STATUSES, Booking, BookingStatus, Reservation
from setka.schedule.models import SessionStatus, TrainingSession


def find_booked_count_mismatches() -> QuerySet[Any, Any]:
    reservations = Reservation.objects.filter(session=OuterRef("id")).values("session")
    return (
        TrainingSession.objects.values("id", "booked_count")
        .annotate(
            booking_count=Count("bookings", filter=Q(bookings__status__in=LIVE_STATUSES)),
            reservation_count=Coalesce(Subquery(reservations.annotate(total=Count("id")).values("total")), 0),
        )
        .exclude(booked_count=F("booking_count") + F("reservation_count"))
    )


def find_waitlist_count_mismatches() -> QuerySet[Any, Any]:
    return (
        TrainingSession.objects.values("id", "waitlist_count")
        .annotate(entry_count=Count("waitlist_entries"))
        .exclude(waitlist_count=F("entry_count"))
    )


def find_occupied_cancelled_sessions() -> QuerySet[Any, Any]:
    return (
        TrainingSession.objects.filter(status=SessionStatus.CANCELLED)
        .exclude(booked_count=0, waitlist_count=0)
        .values("id", "booked_count", "waitlist_count")
    )


def find_booking_charge_mismatches() -> QuerySet[Any, Any]:
    return Booking.objects.filter(
        Q(status__in=LIVE_STATUSES, is_charged=False) | Q(status=BookingStatus.CANCELLED_BY_SCHOOL, is_charged=True)
    ).values("id", "status", "is_charged")
