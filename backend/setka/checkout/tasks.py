from uuid import UUID

from celery import shared_task

from setka.billing.errors import GatewayUnavailableError
from setka.billing.selectors import list_orders_to_reconcile
from setka.checkout.errors import AmountMismatchError
from setka.checkout.services.reconciliation import reconcile_order

# Equal to the interval of reconcile_pending_orders, so a slow gateway does not build a backlog of duplicates.
RECONCILIATION_EXPIRY_SECONDS = 60


# Both errors are logged where they are raised, and reconcile_pending_orders retries.
@shared_task(throws=(GatewayUnavailableError, AmountMismatchError), expires=RECONCILIATION_EXPIRY_SECONDS)
def reconcile_pending_order(order_id: UUID) -> None:
    reconcile_order(order_id=order_id)


@shared_task
def reconcile_pending_orders() -> None:
    for order in list_orders_to_reconcile():
        reconcile_pending_order.delay(order.id)
