from datetime import timedelta

import pytest

from setka.checkout.tasks import reconcile_pending_order, reconcile_pending_orders
from setka.checkout.tests.flows import decline_and_reconcile, get_order_state, order_pass, pay_and_reconcile
from setka.passes.models import Pass, PassStatus
from setka.passes.tests.factories import PassProductFactory

PENDING_STATE = ("pending", [(-720_000, "pending")])
PAID_STATE = ("paid", [(-720_000, "completed")])
FAILED_STATE = ("failed", [(-720_000, "reversed")])


@pytest.fixture
def order(member, now):
    return order_pass(member, PassProductFactory(price=720_000))


def test_task_run_twice_applies_a_payment_whose_webhook_was_lost(order, gateway):
    gateway.pay_order(order.id)

    reconcile_pending_orders()
    reconcile_pending_orders()

    assert (get_order_state(order), Pass.objects.get().status) == (PAID_STATE, PassStatus.ACTIVE)


def test_duplicate_task_on_the_next_day_does_not_move_the_pass_dates(order, gateway, time_machine):
    gateway.pay_order(order.id)
    reconcile_pending_order(order.id)
    valid_until = Pass.objects.get().valid_until
    time_machine.shift(timedelta(days=1))

    reconcile_pending_order(order.id)

    assert Pass.objects.get().valid_until == valid_until


@pytest.mark.parametrize(("elapsed_hours", "expected"), [(23, PENDING_STATE), (24, FAILED_STATE)])
def test_unpaid_order_fails_once_the_gateway_reports_it_expired(order, time_machine, elapsed_hours, expected):
    time_machine.shift(timedelta(hours=elapsed_hours))

    reconcile_pending_orders()

    assert get_order_state(order) == expected


def test_order_does_not_fail_while_the_gateway_is_down(order, gateway, time_machine):
    gateway.is_down = True
    time_machine.shift(timedelta(days=30))

    reconcile_pending_orders()

    assert get_order_state(order) == PENDING_STATE


def test_pending_order_is_polled_whatever_its_age(order, gateway, time_machine):
    gateway.pay_order(order.id)
    time_machine.shift(timedelta(days=30))

    reconcile_pending_orders()

    assert get_order_state(order) == PAID_STATE


def test_payment_after_a_decline_is_applied_without_a_webhook(order, gateway):
    decline_and_reconcile(gateway, order)
    gateway.pay_order(order.id)

    reconcile_pending_orders()

    assert get_order_state(order) == PAID_STATE


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(47, 1), (48, 0)])
def test_failed_order_is_polled_until_24_hours_after_payable_until(
    order, gateway, time_machine, elapsed_hours, expected_count
):
    decline_and_reconcile(gateway, order)
    gateway.requests.clear()
    time_machine.shift(timedelta(hours=elapsed_hours))

    reconcile_pending_orders()

    assert len(gateway.requests) == expected_count


def test_polling_a_failed_order_publishes_no_event(order, gateway, django_capture_on_commit_callbacks):
    decline_and_reconcile(gateway, order)

    with django_capture_on_commit_callbacks() as callbacks:
        reconcile_pending_orders()

    assert callbacks == []


def test_pending_orders_are_polled_before_failed_ones(member, order, gateway, time_machine):
    time_machine.shift(timedelta(minutes=1))
    decline_and_reconcile(gateway, order_pass(member))
    gateway.requests.clear()

    reconcile_pending_orders()

    assert gateway.requests[0].url.path.endswith(str(order.id))


def test_paid_order_is_not_polled(order, gateway):
    pay_and_reconcile(gateway, order)
    gateway.requests.clear()

    reconcile_pending_orders()

    assert gateway.requests == []


def test_order_with_a_wrong_amount_does_not_block_the_others(member, order, gateway, time_machine):
    time_machine.shift(timedelta(minutes=1))
    mismatched_order = order_pass(member, PassProductFactory(price=720_000))
    gateway.pay_order(order.id)
    gateway.pay_order(mismatched_order.id)
    gateway.payments[mismatched_order.id].amount = 1

    reconcile_pending_orders()

    assert (get_order_state(order), get_order_state(mismatched_order)) == (PAID_STATE, PENDING_STATE)
