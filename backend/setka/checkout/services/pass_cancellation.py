from dataclasses import dataclass
from uuid import UUID

from django.db import transaction

from setka.accounts.locking import lock_member
from setka.bookings.models import Booking
from setka.bookings.selectors import list_future_bookings
from setka.checkout.errors import FutureBookingsError, PassNotActiveError, RefundChangedError
from setka.passes.models import Pass, PassStatus
from setka.passes.pricing import calculate_refund, calculate_used_amount
from setka.passes.selectors import get_member_pass
from setka.passes.services.lifecycle import refund_pass


@dataclass(frozen=True)
class RefundPreview:
    price_paid: int
    sessions_used: int
    sessions_remaining: int
    refund_session_price: int
    used_amount: int
    refund_amount: int
    payment_method: str
    future_bookings: list[Booking]


def preview_refund(member_pass: Pass) -> RefundPreview:
    """An exhausted pass with future bookings has a preview too: cancelling them makes it active again."""
    future_bookings = list(list_future_bookings(member_pass.member_id).filter(member_pass=member_pass))
    status = member_pass.current_status
    if status != PassStatus.ACTIVE and not (status == PassStatus.EXHAUSTED and future_bookings):
        raise PassNotActiveError
    return RefundPreview(
        price_paid=member_pass.price_paid,
        sessions_used=member_pass.sessions_used,
        sessions_remaining=member_pass.sessions_remaining,
        refund_session_price=member_pass.refund_session_price,
        used_amount=calculate_used_amount(member_pass),
        refund_amount=calculate_refund(member_pass),
        payment_method=member_pass.order.payment_method,
        future_bookings=future_bookings,
    )


@transaction.atomic
def cancel_pass(*, member_id: UUID, pass_id: UUID, expected_refund_amount: int) -> int:
    """Cancel the pass and return the refund amount. Cancelling again returns it without a second refund."""
    lock_member(member_id)
    member_pass = get_member_pass(member_id=member_id, pass_id=pass_id)
    if member_pass.status == PassStatus.CANCELLED:
        return calculate_refund(member_pass)

    preview = preview_refund(member_pass)
    if preview.future_bookings:
        raise FutureBookingsError
    if preview.refund_amount != expected_refund_amount:
        raise RefundChangedError

    refund_pass(member_pass)
    return preview.refund_amount
