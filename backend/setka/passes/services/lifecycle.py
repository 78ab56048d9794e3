"""State changes of a pass. The caller holds the member's lock."""

from datetime import date, timedelta

from django.utils import timezone

from setka.billing.models import Order
from setka.billing.services.refunds import create_refund
from setka.core.selectors import get_school
from setka.passes.models import Pass, PassProduct, PassStatus
from setka.passes.pricing import calculate_refund


def create_pending_pass(*, order: Order, product: PassProduct) -> Pass:
    today = timezone.localdate()
    return Pass.objects.create(
        member_id=order.member_id,
        product=product,
        order=order,
        name=product.name,
        level_ids=[level.id for level in product.levels.all()],
        price_paid=order.amount,
        refund_session_price=get_school().refund_session_price,
        sessions_total=product.sessions_total,
        sessions_remaining=product.sessions_total,
        valid_from=today,
        valid_until=today + timedelta(days=product.valid_days - 1),
    )


def activate_pass(member_pass: Pass) -> None:
    """Start the validity period today, keeping the length that it had when the pass was ordered."""
    payment_delay = timezone.localdate() - member_pass.valid_from
    member_pass.valid_from += payment_delay
    member_pass.valid_until += payment_delay
    save_paid_pass(member_pass)


def debit_pass(member_pass: Pass) -> None:
    member_pass.sessions_remaining -= 1
    save_paid_pass(member_pass)


def credit_pass(member_pass: Pass) -> None:
    """Return one session. A cancelled pass cannot use it, so the amount withheld for it is refunded."""
    previous_refund = calculate_refund(member_pass)
    was_exhausted = member_pass.status == PassStatus.EXHAUSTED
    member_pass.sessions_remaining += 1
    save_paid_pass(member_pass)
    if member_pass.status == PassStatus.CANCELLED:
        create_refund(order=member_pass.order, amount=calculate_refund(member_pass) - previous_refund)
    elif was_exhausted and member_pass.member.anonymized_at is not None:
        # The deletion did not refund this pass, and nobody is left to use the session.
        refund_pass(member_pass)


def extend_pass(member_pass: Pass, *, min_valid_until: date) -> None:
    member_pass.valid_until = max(member_pass.valid_until, min_valid_until)
    save_paid_pass(member_pass)


def refund_pass(member_pass: Pass) -> None:
    member_pass.status = PassStatus.CANCELLED
    member_pass.save(update_fields=["status"])
    create_refund(order=member_pass.order, amount=calculate_refund(member_pass))


def save_paid_pass(member_pass: Pass) -> None:
    member_pass.status = derive_paid_status(member_pass)
    member_pass.save(update_fields=["sessions_total", "sessions_remaining", "valid_from", "valid_until", "status"])


def derive_paid_status(member_pass: Pass) -> PassStatus:
    """Return the status that follows from the balance and the dates. Cancellation is final."""
    if member_pass.status == PassStatus.CANCELLED:
        return PassStatus.CANCELLED
    if member_pass.sessions_remaining == 0:
        return PassStatus.EXHAUSTED
    if member_pass.valid_until < timezone.localdate():
        return PassStatus.EXPIRED
    return PassStatus.ACTIVE
