from uuid import UUID

from celery import shared_task

from setka.billing.errors import GatewayUnavailableError
from setka.billing.models import PaymentMethod
from setka.billing.selectors import list_pending_refunds
from setka.billing.services.refund_completion import reconcile_card_refund


# The gateway client logs the failure, and submit_pending_refunds retries.
@shared_task(throws=(GatewayUnavailableError,))
def submit_refund(refund_id: UUID) -> None:
    reconcile_card_refund(refund_id=refund_id)


@shared_task
def submit_pending_refunds() -> None:
    for refund in list_pending_refunds(PaymentMethod.CARD):
        submit_refund.delay(refund.id)
