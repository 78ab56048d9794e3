import os
from collections import Counter
from random import Random
from unittest.mock import patch

import pytest
from hypothesis import HealthCheck, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from setka.checkout.tests.stateful.initial_data import create_initial_data
from setka.checkout.tests.stateful.machine import SchoolMachine

RANDOM_SEED = int(os.environ.get("STATE_MACHINE_SEED", "1"))
SETTINGS = settings(
    max_examples=int(os.environ.get("STATE_MACHINE_RUNS", "36")),
    stateful_step_count=int(os.environ.get("STATE_MACHINE_STEPS", "15")),
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)

EXPECTED_EVENTS = {
    "create_booking",
    "reschedule_booking",
    "join_waitlist",
    "create_order",
    "update_session",
    "complete_deletion",
    "Booking: booked -> cancelled_by_member",
    "Booking: booked -> cancelled_by_school",
    "Order: pending -> paid",
    "Order: pending -> failed",
    "Order: failed -> paid",
    "Order: paid -> refunded",
    "Pass: pending_payment -> active",
    "Pass: exhausted -> active",
    "Pass: active -> cancelled",
    "Notification: waitlist_booked",
    "Notification: card_refund",
    "Notification: unfulfilled_order_refund",
    "Refusal: full",
}


@pytest.mark.django_db
def test_invariants_hold_across_every_kind_of_transition(gateway, time_machine):
    time_machine.move_to("2027-03-01T16:00+03:00", tick=False)
    with patch("os.urandom", Random(1).randbytes):
        create_initial_data(gateway)
    event_counts = Counter()

    @seed(RANDOM_SEED)
    def create_machine():
        return SchoolMachine(gateway.payments, event_counts)

    run_state_machine_as_test(create_machine, settings=SETTINGS)

    print(*(f"{count:6} {event}" for event, count in sorted(event_counts.items())), sep="\n")
    assert EXPECTED_EVENTS - event_counts.keys() == set()
