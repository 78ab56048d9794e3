from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from setka.accounts.locking import lock_member
from setka.billing.errors import NotDeskRefundError
from setka.billing.gateway import RefundStatus, payment_gateway
from setka.billing.models import PaymentMethod, Transaction, TransactionKind, TransactionStatus
from setka.billing.selectors import list_pending_refunds


def reconcile_card_refund(*, refund_id: UUID) -> None:
    """Send the refund to the gateway, which deduplicates by its id, and complete it once the gateway has."""
    refund = list_pending_refunds(PaymentMethod.CARD).filter(id=refund_id).select_related("order__member").first()
    if refund is not None and payment_gateway.create_refund(refund) == RefundStatus.COMPLETED:
        _complete_refund(refund)


def confirm_desk_refund(*, refund_id: UUID) -> None:
    refund = get_object_or_404(Transaction, id=refund_id, kind=TransactionKind.REFUND)
    if refund.order.payment_method != PaymentMethod.DESK:
        raise NotDeskRefundError
    _complete_refund(refund)


@transaction.atomic
def _complete_refund(refund: Transaction) -> None:
    lock_member(refund.member_id)
    refund.status = TransactionStatus.COMPLETED
    refund.save(update_fields=["status"])
