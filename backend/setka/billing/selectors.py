from datetime import date
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from setka.billing.models import Order, OrderStatus, PaymentMethod, Transaction, TransactionKind, TransactionStatus


def list_open_orders(member_id: UUID) -> QuerySet[Order]:
    return Order.objects.filter(
        member_id=member_id, status__in=[OrderStatus.CREATED, OrderStatus.PENDING], payable_until__gt=timezone.now()
    ).order_by("-created_at")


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
