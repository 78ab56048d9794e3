from typing import Any

from django.db.models import BigIntegerField, Case, Count, F, Q, QuerySet, Sum, When
from django.db.models.functions import Cast, Greatest
from django.utils import timezone

from setka.billing.models import OrderKind, TransactionKind
from setka.passes.models import Pass, PassStatus


def find_balance_mismatches() -> QuerySet[Any, Any]:
    return (
        Pass.objects.values("id", "sessions_total", "sessions_remaining", "imported_sessions_used")
        .annotate(charged_booking_count=Count("bookings", filter=Q(bookings__is_charged=True)))
        .exclude(sessions_remaining=F("sessions_total") - F("imported_sessions_used") - F("charged_booking_count"))
    )


def find_status_mismatches() -> QuerySet[Any, Any]:
    """An active pass after valid_until is consistent: Pass.current_status covers it until the expiry task runs."""
    is_valid_if_unpaid = Q(status=PassStatus.PENDING_PAYMENT, sessions_remaining=F("sessions_total"))
    is_valid_if_paid = (
        Q(status=PassStatus.ACTIVE, sessions_remaining__gt=0)
        | Q(status=PassStatus.EXHAUSTED, sessions_remaining=0)
        | Q(status=PassStatus.EXPIRED, sessions_remaining__gt=0, valid_until__lt=timezone.localdate())
        | Q(status=PassStatus.CANCELLED)
    )
    return (
        Pass.objects.exclude(is_valid_if_unpaid, order__paid_at__isnull=True)
        .exclude(is_valid_if_paid, order__paid_at__isnull=False)
        .values("id", "status", "sessions_remaining", "valid_until", "order__status")
    )


def find_order_mismatches() -> QuerySet[Any, Any]:
    return Pass.objects.exclude(
        order__kind=OrderKind.PASS, order__amount=F("price_paid"), order__member=F("member")
    ).values("id", "price_paid", "member", "order__kind", "order__amount", "order__member")


def find_refund_mismatches() -> QuerySet[Any, Any]:
    sessions_used = Cast(F("sessions_total") - F("sessions_remaining"), BigIntegerField())
    refund_amount = Greatest(F("price_paid") - sessions_used * F("refund_session_price"), 0)
    is_refund = Q(order__transactions__kind=TransactionKind.REFUND)
    return (
        Pass.objects.annotate(
            expected_amount=Case(When(status=PassStatus.CANCELLED, then=refund_amount), default=0),
            refunded_amount=Sum("order__transactions__amount", filter=is_refund, default=0),
        )
        .exclude(refunded_amount=F("expected_amount"))
        .values("id", "status", "refunded_amount", "expected_amount")
    )
