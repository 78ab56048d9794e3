"""Status changes of an order and of its one payment transaction. The caller holds the member's lock."""

from datetime import datetime
from uuid import UUID

from django.utils import timezone

from setka.billing.models import Order, OrderStatus, TransactionKind, TransactionStatus


def mark_order_pending(order: Order, *, payment_url: str) -> None:
    order.status = OrderStatus.PENDING
    order.payment_url = payment_url
    order.save(update_fields=["status", "payment_url"])
    _record_payment(order, TransactionStatus.PENDING, occurred_at=order.created_at)


def mark_order_paid(order: Order, *, paid_at: datetime) -> None:
    order.status = OrderStatus.PAID
    order.paid_at = paid_at
    order.save(update_fields=["status", "paid_at"])
    _record_payment(order, TransactionStatus.COMPLETED, occurred_at=paid_at)


def mark_order_failed(order: Order) -> None:
    order.status = OrderStatus.FAILED
    order.save(update_fields=["status"])
    order.transactions.update(status=TransactionStatus.REVERSED)


def close_order(order_id: UUID) -> None:
    """Stop offering the order for payment. Its status stays, because only the gateway decides the outcome."""
    now = timezone.now()
    Order.objects.filter(id=order_id, payable_until__gt=now).update(payable_until=now)


def _record_payment(order: Order, status: TransactionStatus, *, occurred_at: datetime) -> None:
    order.transactions.update_or_create(
        kind=TransactionKind.PAYMENT,
        defaults={"member_id": order.member_id, "amount": -order.amount, "status": status, "occurred_at": occurred_at},
    )
