"""Back-dated orders, passes and bookings, written in bulk.

The services cannot create these: they refuse past sessions, send e-mails, and need several queries for each booking.
"""

from dataclasses import dataclass, field
from datetime import datetime

from dev.gateway.services import record_paid_payment
from setka.accounts.models import Member
from setka.billing.models import Order, OrderStatus, PaymentMethod, Transaction, TransactionKind, TransactionStatus
from setka.bookings.models import Booking, BookingStatus, WaitlistEntry
from setka.bookings.services.sessions import PASS_EXTENSION_AFTER_CANCELLATION
from setka.passes.models import Pass
from setka.passes.services.lifecycle import derive_paid_status
from setka.schedule.models import TrainingSession


@dataclass
class Batch:
    """Collects rows and keeps the counters of their sessions and passes consistent with them."""

    orders: list[Order] = field(default_factory=list)
    refunds: list[Transaction] = field(default_factory=list)
    passes: set[Pass] = field(default_factory=set)
    bookings: list[Booking] = field(default_factory=list)
    waitlist_entries: list[WaitlistEntry] = field(default_factory=list)
    sessions: set[TrainingSession] = field(default_factory=set)

    def add_order(self, order: Order) -> None:
        self.orders.append(order)

    def add_refund(self, order: Order, *, refunded_at: datetime) -> None:
        order.status = OrderStatus.REFUNDED
        self.refunds.append(
            Transaction(
                member=order.member,
                order=order,
                kind=TransactionKind.REFUND,
                amount=order.amount,
                status=TransactionStatus.COMPLETED,
                occurred_at=refunded_at,
            )
        )

    def add_pass(self, member_pass: Pass) -> None:
        self.add_order(member_pass.order)
        self.passes.add(member_pass)

    def add_booking(self, booking: Booking) -> None:
        session, member_pass = booking.session, booking.member_pass
        booking.cancellation_deadline = session.cancellation_deadline
        booking.is_charged = _is_booking_charged(booking)
        self.bookings.append(booking)

        if booking.is_live:
            session.booked_count += 1
            self._mark_session_changed(session)
        if member_pass is None:
            return
        if booking.is_charged:
            member_pass.sessions_remaining -= 1
        if booking.status == BookingStatus.CANCELLED_BY_SCHOOL:
            min_valid_until = session.local_date + PASS_EXTENSION_AFTER_CANCELLATION
            member_pass.valid_until = max(member_pass.valid_until, min_valid_until)
        self.passes.add(member_pass)

    def add_waitlist_entry(self, *, member: Member, session: TrainingSession) -> None:
        self.waitlist_entries.append(WaitlistEntry(member=member, session=session, sequence_number=session.version))
        session.waitlist_count += 1
        self._mark_session_changed(session)

    def save(self) -> None:
        for member_pass in self.passes:
            if member_pass.order.paid_at:
                member_pass.status = derive_paid_status(member_pass)

        Order.objects.bulk_create(self.orders)
        Transaction.objects.bulk_create([*map(_build_payment, self.orders), *self.refunds])
        Pass.objects.bulk_create(
            self.passes,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=["sessions_remaining", "valid_until", "status"],
        )
        Booking.objects.bulk_create(self.bookings)
        WaitlistEntry.objects.bulk_create(self.waitlist_entries)
        TrainingSession.objects.bulk_update(self.sessions, ["booked_count", "waitlist_count", "version"])
        for order in self.orders:
            if order.paid_at and order.payment_method == PaymentMethod.CARD:
                record_paid_payment(order)

    def _mark_session_changed(self, session: TrainingSession) -> None:
        session.version += 1
        self.sessions.add(session)


def _is_booking_charged(booking: Booking) -> bool:
    if booking.cancelled_at is None:
        return True
    return booking.status == BookingStatus.CANCELLED_BY_MEMBER and booking.cancelled_at > booking.cancellation_deadline


def _build_payment(order: Order) -> Transaction:
    return Transaction(
        member=order.member,
        order=order,
        kind=TransactionKind.PAYMENT,
        amount=-order.amount,
        status=TransactionStatus.COMPLETED if order.paid_at else TransactionStatus.REVERSED,
        occurred_at=order.created_at,
    )
