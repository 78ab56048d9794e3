import time
from uuid import UUID

from celery import shared_task
from django.db.models import QuerySet

from setka.notifications.delivery import attempt_delivery, claim_next_delivery
from setka.notifications.models import Delivery
from setka.notifications.selectors import list_due_deliveries

BATCH_SECONDS = 5


@shared_task
def deliver_notification(notification_id: UUID) -> None:
    _enqueue_batches(list_due_deliveries().filter(notification_id=notification_id))


@shared_task
def deliver_news(news_id: UUID) -> None:
    _enqueue_batches(list_due_deliveries().filter(notification__target_id=news_id))


@shared_task
def deliver_missed_notifications() -> None:
    """Send the deliveries whose task was lost or whose retry is due."""
    _enqueue_batches(list_due_deliveries())


@shared_task
def send_delivery_batch(channel: str) -> None:
    """Send the channel's due deliveries for BATCH_SECONDS, then continue in a new task so that other tasks can run."""
    deadline = time.monotonic() + BATCH_SECONDS
    while delivery := claim_next_delivery(channel):
        is_channel_available = attempt_delivery(delivery)
        if time.monotonic() >= deadline:
            # An unavailable channel waits for deliver_missed_notifications, or its timeouts would occupy every worker.
            if is_channel_available:
                send_delivery_batch.delay(channel)
            return


def _enqueue_batches(deliveries: QuerySet[Delivery]) -> None:
    for channel in deliveries.values_list("channel", flat=True).distinct():
        send_delivery_batch.delay(channel)
