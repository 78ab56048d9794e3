from datetime import timedelta

import pytest

from setka.billing.errors import GatewayUnavailableError
from setka.billing.models import Order
from setka.bookings.models import Reservation
from setka.checkout.services.reconciliation import reconcile_order
from setka.checkout.tests.flows import (
    get_booked_count,
    get_error,
    get_order_state,
    order_pass,
    order_single_visit,
    pay_and_reconcile,
    post_order,
)
from setka.passes.tests.factories import PassProductFactory
from setka.schedule.tests.factories import SessionFactory

FAULTS = ["is_down", "is_slow"]


@pytest.fixture
def abandoned_order(member, gateway, now):
    """An order that the gateway registered although its response timed out."""
    gateway.is_slow = True
    with pytest.raises(GatewayUnavailableError):
        order_pass(member, PassProductFactory(price=720_000))
    gateway.is_slow = False
    return Order.objects.get()


@pytest.mark.parametrize("fault", FAULTS)
def test_outage_gives_a_clear_error(member_client, gateway, fault):
    setattr(gateway, fault, True)

    response = post_order(member_client, "pass", PassProductFactory())

    assert get_error(response) == (503, "gateway_unavailable")
    assert "You have not been charged" in response.json()["message"]


@pytest.mark.parametrize("fault", FAULTS)
def test_outage_holds_no_capacity(member_client, gateway, fault):
    session = SessionFactory()
    setattr(gateway, fault, True)

    post_order(member_client, "single_visit", session)

    assert (get_booked_count(session), Reservation.objects.count()) == (0, 0)


@pytest.mark.parametrize("fault", FAULTS)
@pytest.mark.parametrize(("kind", "factory"), [("pass", PassProductFactory), ("single_visit", SessionFactory)])
def test_order_can_be_retried_after_an_outage(member, member_client, gateway, fault, kind, factory):
    item = factory()
    setattr(gateway, fault, True)
    post_order(member_client, kind, item)
    setattr(gateway, fault, False)

    response = post_order(member_client, kind, item)

    assert (response.status_code, response.json()["status"], member.transactions.count()) == (201, "pending", 1)


def test_abandoned_order_is_not_shown_to_the_member(abandoned_order, member_client):
    assert member_client.get("/api/v1/orders").json() == []
    assert member_client.get("/api/v1/passes").json() == []
    assert member_client.get("/api/v1/transactions").json()["results"] == []


def test_expiry_of_an_abandoned_order_changes_nothing(abandoned_order, time_machine):
    time_machine.shift(timedelta(hours=24))

    reconcile_order(order_id=abandoned_order.id)

    assert get_order_state(abandoned_order) == ("created", [])


def test_payment_of_an_abandoned_order_is_honoured(abandoned_order, gateway):
    pay_and_reconcile(gateway, abandoned_order)

    assert get_order_state(abandoned_order) == ("paid", [(-720_000, "completed")])


def test_retry_after_a_crash_during_the_gateway_call_resumes_the_order(member, gateway):
    def terminate_worker(request):
        gateway.on_request = lambda request: None
        raise SystemExit

    session = SessionFactory()
    gateway.on_request = terminate_worker
    with pytest.raises(SystemExit):
        order_single_visit(member, session)

    order = order_single_visit(member, session)

    assert (order.status, list(gateway.payments), get_booked_count(session)) == ("pending", [order.id], 1)
