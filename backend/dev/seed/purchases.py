"""Builders of unsaved, paid purchases."""

from datetime import datetime, timedelta

from django.utils import timezone

from setka.accounts.models import Member
from setka.billing.models import Order, OrderKind, OrderStatus, PaymentMethod
from setka.core.models import School
from setka.passes.models import Pass, PassProduct
from setka.schedule.models import TrainingSession


def build_pass(*, member: Member, product: PassProduct, school: School, paid_at: datetime) -> Pass:
    """A member with an account pays by card, and a member without one pays at the desk."""
    order = _build_paid_order(
        member,
        paid_at,
        kind=OrderKind.PASS,
        ref_id=product.id,
        pass_name=product.name,
        amount=product.price,
        payment_method=PaymentMethod.CARD if member.user_id else PaymentMethod.DESK,
    )
    valid_from = timezone.localdate(paid_at)
    return Pass(
        member=member,
        product=product,
        order=order,
        name=product.name,
        level_ids=[level.id for level in product.levels.all()],
        price_paid=product.price,
        refund_session_price=school.refund_session_price,
        sessions_total=product.sessions_total,
        sessions_remaining=product.sessions_total,
        valid_from=valid_from,
        valid_until=valid_from + timedelta(days=product.valid_days - 1),
        created_at=paid_at,
    )


def build_single_visit_order(*, member: Member, session: TrainingSession, paid_at: datetime) -> Order:
    return _build_paid_order(
        member, paid_at, kind=OrderKind.SINGLE_VISIT, ref_id=session.id, amount=session.single_price
    )


def covers_session(member_pass: Pass, session: TrainingSession) -> bool:
    """Eligibility as of the session's date. validate_pass_eligible would refuse a pass that has expired since."""
    return (
        member_pass.sessions_remaining > 0
        and member_pass.valid_from <= session.local_date <= member_pass.valid_until
        and (not member_pass.level_ids or session.level_id in member_pass.level_ids)
    )


def _build_paid_order(member: Member, paid_at: datetime, **fields: object) -> Order:
    return Order(
        member=member, status=OrderStatus.PAID, created_at=paid_at, paid_at=paid_at, payable_until=paid_at, **fields
    )
