from typing import Any

from django.db.models import Exists, F, OuterRef, Q, QuerySet, Sum

from setka.billing.models import Order, OrderKind, OrderStatus, Transaction, TransactionKind, TransactionStatus
from setka.bookings.models import Booking, Reservation

PAID_STATUSES = [OrderStatus.PAID, OrderStatus.REFUNDED]
REFUNDED_AMOUNT = Sum("transactions__amount", filter=Q(transactions__kind=TransactionKind.REFUND), default=0)


def find_orders_without_payment() -> QuerySet[Any, Any]:
    has_payment = Exists(Transaction.objects.filter(order=OuterRef("id"), kind=TransactionKind.PAYMENT))
    return Order.objects.exclude(status=OrderStatus.CREATED).filter(~has_payment).values("id", "status")


def find_transaction_mismatches() -> QuerySet[Any, Any]:
    is_valid_payment = Q(kind=TransactionKind.PAYMENT, amount=-F("order__amount")) & (
        Q(status=TransactionStatus.PENDING, order__status=OrderStatus.PENDING, order__paid_at__isnull=True)
        | Q(status=TransactionStatus.REVERSED, order__status=OrderStatus.FAILED, order__paid_at__isnull=True)
        | Q(status=TransactionStatus.COMPLETED, order__status__in=PAID_STATUSES, order__paid_at__isnull=False)
    )
    is_valid_refund = Q(
        kind=TransactionKind.REFUND,
        status__in=[TransactionStatus.PENDING, TransactionStatus.COMPLETED],
        order__status=OrderStatus.REFUNDED,
    )
    return Transaction.objects.exclude(is_valid_payment | is_valid_refund, member=F("order__member")).values(
        "id", "kind", "status", "amount", "member", "order", "order__status", "order__amount", "order__member"
    )


def find_invalid_refund_totals() -> QuerySet[Any, Any]:
    return (
        Order.objects.filter(status=OrderStatus.REFUNDED)
        .values("id", "amount")
        .annotate(refunded_amount=REFUNDED_AMOUNT)
        .exclude(refunded_amount__range=(1, F("amount")))
    )


def find_orders_without_pass() -> QuerySet[Any, Any]:
    return Order.objects.filter(kind=OrderKind.PASS, member_pass__isnull=True).values("id", "status")


def find_single_visit_mismatches() -> QuerySet[Any, Any]:
    """A paid visit has a charged booking, a refunded one has a full refund instead, and any other has no booking."""
    has_charged_booking = Exists(Booking.objects.filter(order=OuterRef("id"), is_charged=True))
    return (
        Order.objects.filter(kind=OrderKind.SINGLE_VISIT)
        .annotate(has_charged_booking=has_charged_booking, refunded_amount=REFUNDED_AMOUNT)
        .filter(
            (Q(status=OrderStatus.PAID) ^ Q(has_charged_booking=True))
            | Q(status=OrderStatus.REFUNDED, refunded_amount__lt=F("amount"))
        )
        .values("id", "status", "amount", "refunded_amount", "has_charged_booking")
    )


def find_reservations_of_closed_orders() -> QuerySet[Any, Any]:
    reservations = Reservation.objects.exclude(order__status__in=[OrderStatus.CREATED, OrderStatus.PENDING])
    return reservations.values("id", "order", "order__status")
