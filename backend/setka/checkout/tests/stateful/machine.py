from dataclasses import fields, replace
from datetime import timedelta
from unittest.mock import patch

from hypothesis import strategies as st
from hypothesis.stateful import precondition, rule

from setka.billing.models import OrderKind, PaymentMethod
from setka.billing.selectors import list_pending_refunds
from setka.billing.tasks import submit_pending_refunds
from setka.bookings.services.bookings import cancel_booking, create_booking
from setka.bookings.services.rescheduling import reschedule_booking
from setka.bookings.services.sessions import cancel_session, update_session
from setka.bookings.services.waitlist import join_waitlist, leave_waitlist
from setka.bookings.tasks import release_expired_reservations
from setka.checkout.services.orders import create_order
from setka.checkout.services.pass_cancellation import cancel_pass
from setka.checkout.services.reconciliation import reconcile_order
from setka.checkout.tasks import reconcile_pending_orders
from setka.checkout.tests.stateful.base_machine import BaseMachine
from setka.passes.models import PassProduct
from setka.passes.pricing import calculate_refund
from setka.passes.tasks import expire_passes
from setka.privacy.deletion import complete_deletion
from setka.privacy.services import start_deletion
from setka.schedule.services import SessionDetails

INDEXES = st.integers(0, 59)
DURATIONS = st.sampled_from([timedelta(minutes=count) for count in (1, 15, 150, 8 * 60, 20 * 60)])


def select_row(rows, index):
    return rows[index % len(rows)]


def get_session_details(session):
    return SessionDetails(**{field.name: getattr(session, field.name) for field in fields(SessionDetails)})


def run_periodic_tasks():
    release_expired_reservations()
    reconcile_pending_orders()
    submit_pending_refunds()
    expire_passes()


class SchoolMachine(BaseMachine):
    @precondition(lambda self: self.rows.active_passes and self.rows.future_sessions)
    @rule(pass_index=INDEXES, session_index=INDEXES)
    def create_booking(self, pass_index, session_index):
        member_pass = select_row(self.rows.active_passes, pass_index)
        session = select_row(self.rows.future_sessions, session_index)
        self.call_service(
            create_booking, member_id=member_pass.member_id, session_id=session.id, pass_id=member_pass.id
        )

    @precondition(lambda self: self.rows.live_bookings)
    @rule(index=INDEXES, accept_charge=st.booleans())
    def cancel_booking(self, index, accept_charge):
        booking = select_row(self.rows.live_bookings, index)
        self.call_service(
            cancel_booking, member_id=booking.member_id, booking_id=booking.id, accept_charge=accept_charge
        )

    @precondition(lambda self: self.rows.live_bookings and self.rows.future_sessions)
    @rule(booking_index=INDEXES, session_index=INDEXES)
    def reschedule_booking(self, booking_index, session_index):
        booking = select_row(self.rows.live_bookings, booking_index)
        session = select_row(self.rows.future_sessions, session_index)
        self.call_service(reschedule_booking, member_id=booking.member_id, booking_id=booking.id, session_id=session.id)

    @precondition(lambda self: self.rows.active_passes and self.rows.full_sessions)
    @rule(pass_index=INDEXES, session_index=INDEXES)
    def join_waitlist(self, pass_index, session_index):
        member_pass = select_row(self.rows.active_passes, pass_index)
        session = select_row(self.rows.full_sessions, session_index)
        self.call_service(join_waitlist, member_id=member_pass.member_id, session_id=session.id)

    @precondition(lambda self: len(self.rows.waitlist_entries) > 2)
    @rule(index=INDEXES)
    def leave_waitlist(self, index):
        entry = select_row(self.rows.waitlist_entries, index)
        self.call_service(leave_waitlist, member_id=entry.member_id, entry_id=entry.id)

    @rule(member_index=INDEXES, product_index=INDEXES)
    def order_pass(self, member_index, product_index):
        member = select_row(self.rows.members, member_index)
        product = select_row(PassProduct.objects.all(), product_index)
        self.call_service(create_order, member_id=member.id, kind=OrderKind.PASS, ref_id=product.id)

    @precondition(lambda self: self.rows.future_sessions)
    @rule(member_index=INDEXES, session_index=INDEXES, is_slow=st.sampled_from([False, False, False, True]))
    def order_single_visit(self, member_index, session_index, is_slow):
        member = select_row(self.rows.members, member_index)
        session = select_row(self.rows.future_sessions, session_index)
        with patch.object(self.gateway, "is_slow", is_slow):
            self.call_service(create_order, member_id=member.id, kind=OrderKind.SINGLE_VISIT, ref_id=session.id)

    @precondition(lambda self: self.rows.pending_orders)
    @rule(index=INDEXES, webhook_count=st.integers(0, 2))
    def pay_order(self, index, webhook_count):
        order = select_row(self.rows.pending_orders, index)
        self.gateway.pay_order(order.id)
        if webhook_count == 0:
            self.unreported_order_ids.add(order.id)
        for _ in range(webhook_count):
            self.call_service(reconcile_order, order_id=order.id)

    @precondition(lambda self: self.rows.failed_orders)
    @rule(index=INDEXES)
    def pay_failed_order(self, index):
        order = select_row(self.rows.failed_orders, index)
        self.gateway.pay_order(order.id)
        self.call_service(reconcile_order, order_id=order.id)

    @precondition(lambda self: self.rows.pending_orders)
    @rule(index=INDEXES)
    def decline_order(self, index):
        order = select_row(self.rows.pending_orders, index)
        if order.id not in self.unreported_order_ids:
            self.gateway.decline_order(order.id)
        self.call_service(reconcile_order, order_id=order.id)

    @precondition(lambda self: len(self.rows.active_passes) > 2)
    @rule(index=INDEXES)
    def cancel_pass_twice(self, index):
        member_pass = select_row(self.rows.active_passes, index)
        for _ in range(2):
            self.call_service(
                cancel_pass,
                member_id=member_pass.member_id,
                pass_id=member_pass.id,
                expected_refund_amount=calculate_refund(member_pass),
            )

    @precondition(lambda self: len(self.rows.sessions) > 5)
    @rule(index=INDEXES)
    def cancel_session(self, index):
        self.call_service(cancel_session, session_id=select_row(self.rows.sessions, index).id)

    @precondition(lambda self: self.rows.future_sessions)
    @rule(index=INDEXES, added_capacity=st.integers(0, 1), delay_hours=st.sampled_from([0, 24]))
    def update_session(self, index, added_capacity, delay_hours):
        session = select_row(self.rows.future_sessions, index)
        details = replace(
            get_session_details(session),
            capacity=session.capacity + added_capacity,
            starts_at=session.starts_at + timedelta(hours=delay_hours),
            ends_at=session.ends_at + timedelta(hours=delay_hours),
        )
        self.call_service(update_session, session_id=session.id, details=details)

    @precondition(lambda self: len(self.rows.members) > 4)
    @rule(index=INDEXES)
    def delete_member(self, index):
        member = select_row(self.rows.members, index)
        self.call_service(start_deletion, member_id=member.id)
        self.call_service(complete_deletion, member_id=member.id)

    @rule(duration=DURATIONS)
    def advance_time_without_tasks(self, duration):
        self.clock.shift(duration)

    @rule(duration=DURATIONS)
    def advance_time_and_run_tasks(self, duration):
        """Afterwards every payment and card refund is completed, so the totals must match exactly."""
        self.clock.shift(duration)
        self.call_service(run_periodic_tasks)
        self.unreported_order_ids.clear()
        assert list(list_pending_refunds(PaymentMethod.CARD)) == []
