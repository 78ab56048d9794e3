from celery import shared_task
from django.utils import timezone

from setka.bookings.models import Reservation
from setka.bookings.services.reservations import release_reservation


@shared_task
def release_expired_reservations() -> None:
    for reservation in Reservation.objects.filter(expires_at__lte=timezone.now()):
        release_reservation(reservation)
