import json
import logging
from threading import Timer

import httpx
from django.db import transaction

from dev.gateway.models import FakePayment
from setka.checkout.signatures import SIGNATURE_HEADER, sign_body

logger = logging.getLogger(__name__)

WEBHOOK_TIMEOUT_SECONDS = 15


def schedule_webhook(payment: FakePayment, *, delay_seconds: float) -> None:
    # A thread and not a Celery task: an external service does not depend on the school's Redis or workers.
    timer = Timer(delay_seconds, send_webhook, [payment])
    timer.daemon = True
    transaction.on_commit(timer.start)


def send_webhook(payment: FakePayment) -> None:
    """Send the webhook once. The server's periodic reconciliation covers a failed delivery."""
    body = json.dumps({"orderId": str(payment.order_id)}).encode()
    headers = {"Content-Type": "application/json", SIGNATURE_HEADER: sign_body(body)}
    try:
        response = httpx.post(payment.webhook_url, content=body, headers=headers, timeout=WEBHOOK_TIMEOUT_SECONDS)
        response.raise_for_status()
    except httpx.HTTPError as error:
        logger.warning("Webhook delivery failed: order_id=%s error=%r", payment.order_id, error)
