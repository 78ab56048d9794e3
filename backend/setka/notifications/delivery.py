"""The delivery queue. Each channel has its own rows, so a failure on one neither delays nor repeats another."""

import logging
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from setka.notifications.errors import PermanentDeliveryError, TemporaryDeliveryError
from setka.notifications.models import Delivery
from setka.notifications.selectors import list_due_deliveries
from setka.notifications.senders import send_delivery

logger = logging.getLogger(__name__)

# Exceeds every sender's timeout. A delivery whose worker crashed becomes due again after this interval.
LEASE_DURATION = timedelta(minutes=5)
# Doubles after each failure. One minute is the minimum that FCM allows after a 429.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPTS = 10


@transaction.atomic
def claim_next_delivery(channel: str) -> Delivery | None:
    """Lease the channel's next due delivery, so that no concurrent run sends it and no lock is held while sending."""
    delivery = (
        list_due_deliveries()
        .filter(channel=channel)
        .select_related("notification__member")
        .select_for_update(skip_locked=True, of=("self",))
        .order_by("is_bulk", "next_attempt_at")
        .first()
    )
    if delivery is not None:
        delivery.attempt_count += 1
        delivery.next_attempt_at = timezone.now() + LEASE_DURATION
        delivery.save(update_fields=["attempt_count", "next_attempt_at"])
    return delivery


def attempt_delivery(delivery: Delivery) -> bool:
    """Send a claimed delivery. Return False if the channel is temporarily unavailable."""
    try:
        send_delivery(delivery)
    except TemporaryDeliveryError as error:
        _schedule_retry(delivery, error)
        return False
    except PermanentDeliveryError as error:
        logger.error("Refused delivery.id=%s channel=%s: %s", delivery.id, delivery.channel, error)
    delivery.delete()
    return True


def _schedule_retry(delivery: Delivery, error: TemporaryDeliveryError) -> None:
    if delivery.attempt_count >= MAX_ATTEMPTS:
        logger.error("Abandoned delivery.id=%s channel=%s: %s", delivery.id, delivery.channel, error)
        delivery.delete()
        return
    delay = max(FIRST_RETRY_DELAY * 2 ** (delivery.attempt_count - 1), error.retry_after)
    logger.warning("Retrying delivery.id=%s channel=%s after delay=%s: %s", delivery.id, delivery.channel, delay, error)
    Delivery.objects.filter(id=delivery.id).update(next_attempt_at=timezone.now() + delay)
