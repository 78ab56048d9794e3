"""Writes an import in one transaction. Each pass is recorded as a completed desk sale."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from setka.accounts.models import Member
from setka.backoffice.importing.planning import ImportPlan, list_matching_members, plan_import
from setka.backoffice.importing.resources import MemberRecord, PassRecord
from setka.backoffice.services.bulk_insert import copy_instances
from setka.billing.models import (
    Order,
    OrderKind,
    OrderStatus,
    PaymentMethod,
    Transaction,
    TransactionKind,
    TransactionStatus,
)
from setka.core.dates import get_day_start
from setka.core.locking import lock_rows
from setka.core.selectors import get_school
from setka.passes.models import Pass
from setka.passes.services.lifecycle import derive_paid_status


@transaction.atomic
def import_members(records: list[MemberRecord]) -> ImportPlan:
    # lock_members would publish one live event for each of up to 20,000 members and exceed the worker timeout.
    existing_members = lock_rows(list_matching_members(records))
    plan = plan_import(records, existing_members)

    new_members = [
        Member(name=record.name, email=record.email, phone=record.phone) for record in plan.new_members.values()
    ]
    member_ids = {member.email: member.id for member in (*existing_members, *new_members)}
    refund_session_price = get_school().refund_session_price
    passes = [
        _build_pass(_build_order(member_ids[email], record), record, refund_session_price)
        for email, record in plan.new_passes
    ]
    copy_instances(Member, new_members)
    copy_instances(Order, (member_pass.order for member_pass in passes))
    copy_instances(Transaction, (_build_payment(member_pass.order) for member_pass in passes))
    copy_instances(Pass, passes)
    return plan


def _build_order(member_id: UUID, record: PassRecord) -> Order:
    # The sale is dated by the pass's start, so that it does not count in the payments of the day of the import.
    paid_at = min(get_day_start(record.valid_from), timezone.now())
    return Order(
        member_id=member_id,
        kind=OrderKind.PASS,
        ref_id=record.product.id,
        pass_name=record.product.name,
        amount=record.price_paid,
        status=OrderStatus.PAID,
        payment_method=PaymentMethod.DESK,
        payable_until=paid_at,
        created_at=paid_at,
        paid_at=paid_at,
    )


def _build_payment(order: Order) -> Transaction:
    return Transaction(
        member_id=order.member_id,
        order_id=order.id,
        kind=TransactionKind.PAYMENT,
        amount=-order.amount,
        status=TransactionStatus.COMPLETED,
        occurred_at=order.created_at,
    )


def _build_pass(order: Order, record: PassRecord, refund_session_price: int) -> Pass:
    member_pass = Pass(
        member_id=order.member_id,
        product_id=record.product.id,
        order=order,
        name=record.product.name,
        level_ids=[level.id for level in record.product.levels.all()],
        price_paid=record.price_paid,
        refund_session_price=refund_session_price,
        sessions_total=record.sessions_total,
        sessions_remaining=record.sessions_remaining,
        imported_sessions_used=record.sessions_total - record.sessions_remaining,
        valid_from=record.valid_from,
        valid_until=record.valid_until,
    )
    member_pass.status = derive_paid_status(member_pass)
    return member_pass
