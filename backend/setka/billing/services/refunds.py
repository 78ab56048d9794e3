from django.db.models import Sum

from setka.billing.models import Order, OrderStatus, PaymentMethod, TransactionKind
from setka.billing.tasks import submit_refund
from setka.core.after_commit import enqueue_task
from setka.notifications.models import NotificationKind, TargetType
from setka.notifications.services import create_notification


def create_refund(*, order: Order, amount: int, notification_kind: NotificationKind | None = None) -> None:
    """Record a pending refund and notify the member; do nothing for amount=0. The caller holds the member's lock."""
    if amount == 0:
        return
    refundable_amount = order.amount - get_refunded_amount(order) if order.paid_at else 0
    if amount > refundable_amount:
        raise ValueError(f"amount={amount} exceeds refundable_amount={refundable_amount} of order.id={order.id}")

    refund = order.transactions.create(member_id=order.member_id, kind=TransactionKind.REFUND, amount=amount)
    order.status = OrderStatus.REFUNDED
    order.save(update_fields=["status"])

    is_card_refund = order.payment_method == PaymentMethod.CARD
    create_notification(
        member_id=order.member_id,
        kind=notification_kind or (NotificationKind.CARD_REFUND if is_card_refund else NotificationKind.DESK_REFUND),
        target_type=TargetType.ORDER,
        target_id=order.id,
        context={"amount": amount},
    )
    if is_card_refund:
        enqueue_task(submit_refund, refund.id)


def get_refunded_amount(order: Order) -> int:
    """Return the sum of the order's pending and completed refunds."""
    refunds = order.transactions.filter(kind=TransactionKind.REFUND)
    return int(refunds.aggregate(total=Sum("amount", default=0))["total"])
