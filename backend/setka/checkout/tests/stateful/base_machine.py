import os
from contextlib import ExitStack
from copy import deepcopy
from datetime import timedelta
from random import Random
from unittest.mock import patch

import time_machine
from django.db import transaction
from django.db.models import F, Sum
from django.utils import timezone
from hypothesis.stateful import RuleBasedStateMachine, invariant

from setka.billing.models import Order, PaymentMethod, Transaction, TransactionStatus
from setka.billing.tests.fake_gateway import install_fake_gateway
from setka.bookings.models import WaitlistEntry
from setka.checkout.consistency.report import find_discrepancies
from setka.checkout.tests.stateful.snapshot import Snapshot
from setka.core.errors import ApplicationError
from setka.notifications.models import Notification

# In steps. The checks take longer than a step, and a discrepancy stays in the data, so CI runs them less often.
CONSISTENCY_CHECK_INTERVAL = int(os.environ.get("STATE_MACHINE_CHECK_INTERVAL", "5"))


def sum_amounts(rows):
    return rows.aggregate(total=Sum("amount", default=0))["total"]


class BaseMachine(RuleBasedStateMachine):
    """Isolates each run in a rolled-back transaction, counts what it reaches, and holds the invariants."""

    def __init__(self, initial_payments, event_counts):
        super().__init__()
        self.event_counts = event_counts
        # Orders that the gateway has charged and whose webhook was lost.
        self.unreported_order_ids = set()
        self.step_count = 0
        with ExitStack() as stack:
            # Services break ties by id, so a replayed run needs the same uuid4 values.
            stack.enter_context(patch("os.urandom", Random(0).randbytes))
            stack.enter_context(transaction.atomic())
            stack.callback(transaction.set_rollback, True)
            self.clock = stack.enter_context(time_machine.travel(timezone.now().timestamp(), tick=False))
            self.gateway = stack.enter_context(install_fake_gateway())
            self.gateway.payments = deepcopy(initial_payments)
            self.rows = Snapshot()
            self.exit_stack = stack.pop_all()

    def teardown(self):
        with self.exit_stack:
            self.event_counts.update(
                f"Notification: {notification.kind}" for notification in Notification.objects.all()
            )

    def call_service(self, service, **arguments):
        """A refusal is a valid outcome; any other exception fails the run."""
        self.clock.shift(timedelta(seconds=1))
        try:
            service(**arguments)
        except ApplicationError as error:
            self.event_counts[f"Refusal: {error.code}"] += 1
        else:
            self.event_counts[service.__name__] += 1
        previous_rows, self.rows = self.rows, Snapshot()
        self.event_counts.update(self.rows.list_transitions(previous_rows))

    @invariant()
    def check_consistency(self):
        if self.step_count > 0 and self.step_count % CONSISTENCY_CHECK_INTERVAL == 0:
            assert list(find_discrepancies()) == []
        self.step_count += 1

    @invariant()
    def check_no_automatic_booking_is_overdue(self):
        overdue_entries = WaitlistEntry.objects.filter(
            session__booked_count__lt=F("session__capacity"),
            session__starts_at__gte=timezone.now() + timedelta(hours=12),
        )
        assert list(overdue_entries) == []

    @invariant()
    def check_transactions_add_up_to_gateway_total(self):
        completed = Transaction.objects.filter(
            status=TransactionStatus.COMPLETED, order__payment_method=PaymentMethod.CARD
        )
        unreported = Order.objects.filter(id__in=self.unreported_order_ids, paid_at=None)
        gateway_total = self.gateway.get_paid_total() - self.gateway.get_refunded_total()
        assert sum_amounts(unreported) - sum_amounts(completed) == gateway_total
