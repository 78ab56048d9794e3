import logging
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from setka.billing.gateway import Payment, PaymentStatus, log_amount_mismatch, payment_gateway
from setka.billing.models import Order, OrderKind, OrderStatus, PaymentMethod
from setka.billing.services.payments import mark_order_failed, mark_order_paid
from setka.billing.services.refunds import create_refund
from setka.bookings.services.reservations import create_single_visit_booking, release_locked_reservation
from setka.checkout.errors import AmountMismatchError
from setka.checkout.locking import lock_order
from setka.core.errors import ApplicationError
from setka.notifications.models import NotificationKind
from setka.passes.services.lifecycle import activate_pass, refund_pass
from setka.schedule.models import TrainingSession

logger = logging.getLogger(__name__)


def reconcile_order(*, order_id: UUID) -> None:
    """Apply the gateway's state of the payment to the order. It is idempotent, and a paid order never fails."""
    order = get_object_or_404(Order, id=order_id, payment_method=PaymentMethod.CARD)
    if order.paid_at is not None:
        return

    payment = payment_gateway.get_payment(order.id)
    if payment.status == PaymentStatus.PAID:
        _validate_amount(order, payment)
        _apply_payment(order)
    elif payment.status in (PaymentStatus.DECLINED, PaymentStatus.EXPIRED) and order.status == OrderStatus.PENDING:
        _apply_failure(order)


def _validate_amount(order: Order, payment: Payment) -> None:
    if not payment.matches_order(order):
        log_amount_mismatch(order, payment)
        raise AmountMismatchError


@transaction.atomic
def _apply_payment(order: Order) -> None:
    session = lock_order(order)
    if order.paid_at is not None:
        return

    mark_order_paid(order, paid_at=timezone.now())
    if order.kind == OrderKind.PASS:
        _activate_or_refund_pass(order)
    elif session is None:
        _refund_unfulfilled_order(order)
    else:
        _book_or_refund_single_visit(order, session)


def _activate_or_refund_pass(order: Order) -> None:
    if order.member.is_active:
        activate_pass(order.member_pass)
    else:
        refund_pass(order.member_pass)


def _book_or_refund_single_visit(order: Order, session: TrainingSession) -> None:
    try:
        create_single_visit_booking(order=order, session=session, member=order.member)
    except ApplicationError as error:
        logger.info("Refunding order.id=%s: booking refused with code=%s", order.id, error.code)
        release_locked_reservation(order_id=order.id, session=session)
        _refund_unfulfilled_order(order)


def _refund_unfulfilled_order(order: Order) -> None:
    create_refund(order=order, amount=order.amount, notification_kind=NotificationKind.UNFULFILLED_ORDER_REFUND)


@transaction.atomic
def _apply_failure(order: Order) -> None:
    session = lock_order(order)
    if order.paid_at is not None:
        return

    mark_order_failed(order)
    if session is not None:
        release_locked_reservation(order_id=order.id, session=session)
