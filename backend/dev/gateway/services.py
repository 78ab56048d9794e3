from datetime import timedelta
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import Sum
from django.shortcuts import get_object_or_404
from django.utils import timezone

from dev.gateway.errors import IdempotencyConflictError, NotRefundableError
from dev.gateway.models import FakePayment, FakeRefund
from dev.gateway.webhooks import schedule_webhook
from setka.billing.gateway import PaymentStatus
from setka.billing.models import Order
from setka.core.money import CURRENCY


def create_payment(*, idempotency_key: UUID, order_id: UUID, amount: int, **details: Any) -> FakePayment:
    if idempotency_key != order_id:
        raise IdempotencyConflictError
    payment, _ = FakePayment.objects.get_or_create(order_id=order_id, defaults={"amount": amount, **details})
    if payment.amount != amount:
        raise IdempotencyConflictError
    return payment


@transaction.atomic
def accept_payment(payment_id: UUID) -> FakePayment:
    """Make a payable payment paid after settings.FAKE_PAYMENT_DELAY_SECONDS. Any other is returned unchanged."""
    payment = get_object_or_404(FakePayment.objects.select_for_update(), id=payment_id)
    if payment.is_payable:
        payment.paid_at = timezone.now() + timedelta(seconds=settings.FAKE_PAYMENT_DELAY_SECONDS)
        payment.save(update_fields=["paid_at"])
        schedule_webhook(payment, delay_seconds=settings.FAKE_PAYMENT_DELAY_SECONDS)
    return payment


@transaction.atomic
def decline_payment(payment_id: UUID) -> FakePayment:
    """Decline a payable payment. Any other is returned unchanged."""
    payment = get_object_or_404(FakePayment.objects.select_for_update(), id=payment_id)
    if payment.is_payable:
        payment.is_declined = True
        payment.save(update_fields=["is_declined"])
        schedule_webhook(payment, delay_seconds=0)
    return payment


@transaction.atomic
def create_refund(*, idempotency_key: UUID, order_id: UUID, amount: int) -> None:
    payment = get_object_or_404(FakePayment.objects.select_for_update(), order_id=order_id)
    refund, _ = FakeRefund.objects.get_or_create(id=idempotency_key, defaults={"payment": payment, "amount": amount})
    if (refund.payment_id, refund.amount) != (payment.id, amount):
        raise IdempotencyConflictError
    refunded_amount = payment.refunds.aggregate(total=Sum("amount"))["total"]
    if payment.status != PaymentStatus.PAID or refunded_amount > payment.amount:
        raise NotRefundableError


def record_paid_payment(order: Order) -> FakePayment:
    """Register a card order that a seed or a fixture has marked as paid, so that it can be refunded."""
    payment, _ = FakePayment.objects.update_or_create(
        order_id=order.id,
        defaults={
            "item": order.description,
            "amount": order.amount,
            "currency": CURRENCY,
            "language": order.member.language,
            "return_url": settings.PAYMENT_RETURN_URL,
            "expires_at": order.payable_until,
            "paid_at": order.paid_at or timezone.now(),
        },
    )
    return payment
