"""The production client, the fake page and the webhook, over real HTTP."""

import threading

import httpx
import pytest

from dev.gateway.models import FakeRefund
from setka.checkout.tests.flows import get_booked_count, post_order
from setka.passes.tests.factories import PassProductFactory
from setka.schedule.tests.factories import SessionFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def configure_gateway(live_server, settings):
    settings.PUBLIC_URL = live_server.url
    settings.PAYMENT_GATEWAY_URL = f"{live_server.url}/dev/gateway"
    settings.FAKE_PAYMENT_DELAY_SECONDS = 0.1


def submit_form_and_wait_for_webhook(order, action):
    httpx.post(order["paymentUrl"], data={"action": action}).raise_for_status()
    for thread in threading.enumerate():
        if isinstance(thread, threading.Timer):
            thread.join(timeout=30)


def test_pass_is_paid_and_refunded_through_the_fake_page(member_client):
    order = post_order(member_client, "pass", PassProductFactory(price=720_000)).json()

    submit_form_and_wait_for_webhook(order, "pay")
    member_client.post(f"/api/v1/passes/{order['passId']}/cancel", {"expectedRefundAmount": 720_000})

    rows = member_client.get("/api/v1/transactions").json()["results"]
    assert [(row["amount"], row["status"]) for row in rows] == [(720_000, "completed"), (-720_000, "completed")]
    assert FakeRefund.objects.get().amount == 720_000


def test_decline_on_the_fake_page_fails_the_order_and_releases_the_capacity(member_client):
    session = SessionFactory()
    order = post_order(member_client, "single_visit", session).json()

    submit_form_and_wait_for_webhook(order, "decline")

    assert member_client.get(f"/api/v1/orders/{order['id']}").json()["status"] == "failed"
    assert get_booked_count(session) == 0
