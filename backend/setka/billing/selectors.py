from datetime import date, timedelta
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from setka.billing.models import Order, OrderStatus, PaymentMethod, Transaction, TransactionKind, TransactionStatus

# A failed order is polled for this long after payable_until, in case it is paid after all and the webhook is lost.
FAILED_ORDER_POLLING_PERIOD = timedelta(hours=24)


def list_open_orders(member_id: UUID) -> QuerySet[Order]:
    return Order.objects.filter(
        member_id=member_id, status__in=[OrderStatus.CREATED, OrderStatus.PENDING], payable_until__gt=timezone.now()
    ).order_by("-created_at")


def list_orders_to_reconcile() -> QuerySet[Order]:
    """Return the pending orders and then the recently failed ones, each newest first."""
    is_failed = Q(status=OrderStatus.FAILED)
    is_recent = Q(payable_until__gt=timezone.now() - FAILED_ORDER_POLLING_PERIOD)
    orders = Order.objects.filter(Q(status=OrderStatus.PENDING) | (is_failed & is_recent))
    return orders.alias(is_failed=is_failed).order_by("is_failed", "-created_at")


def list_pending_refunds(payment_method: PaymentMethod) -> QuerySet[Transaction]:
    return Transaction.objects.filter(
        kind=TransactionKind.REFUND, status=TransactionStatus.PENDING, order__payment_method=payment_method
    )


def list_transactions(*, member_id: UUID, month: date | None = None) -> QuerySet[Transaction]:
    """Return the member's transactions, limited to `month` in the school's time zone if it is given."""
    transactions = Transaction.objects.filter(member_id=member_id).select_related("order")
    if month is None:
        return transactions
    return transactions.filter(occurred_at__year=month.year, occurred_at__month=month.month)
