from uuid import uuid4

import pytest
from rest_framework.test import APIClient

from dev.gateway.models import FakePayment, FakeRefund
from dev.gateway.services import record_paid_payment
from dev.gateway.tests.factories import FakePaymentFactory
from setka.billing.tests.factories import PaidOrderFactory

pytestmark = pytest.mark.django_db

RECEIPT = {"item": "Single visit", "currency": "RUB", "payerEmail": ""}
PAGE_OPTIONS = {
    "language": "en",
    "expiresAt": "2999-01-01T00:00:00Z",
    "returnUrl": "setka://payment-return",
    "webhookUrl": "https://school.example.com/api/v1/payments/webhook",
}


@pytest.fixture
def client(settings):
    return APIClient(headers={"Authorization": f"Bearer {settings.PAYMENT_GATEWAY_API_KEY}"})


def post_payment(client, order_id, amount, idempotency_key):
    body = RECEIPT | PAGE_OPTIONS | {"orderId": order_id, "amount": amount}
    return client.post("/dev/gateway/payments", body, headers={"Idempotency-Key": str(idempotency_key)})


def post_refund(client, order_id, amount, idempotency_key):
    body = RECEIPT | {"orderId": order_id, "amount": amount}
    return client.post("/dev/gateway/refunds", body, headers={"Idempotency-Key": str(idempotency_key)})


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong-key"}])
def test_request_without_the_api_key_gets_401(headers):
    client, order_id = APIClient(headers=headers), FakePaymentFactory().order_id

    responses = [
        post_payment(client, order_id, 120_000, order_id),
        client.get(f"/dev/gateway/payments/{order_id}"),
        post_refund(client, order_id, 120_000, uuid4()),
    ]

    assert [response.status_code for response in responses] == [401, 401, 401]


def test_repeated_payment_request_returns_the_same_payment(client):
    order_id = uuid4()

    first_response = post_payment(client, order_id, 120_000, order_id)
    second_response = post_payment(client, order_id, 120_000, order_id)

    assert (second_response.json(), FakePayment.objects.count()) == (first_response.json(), 1)


def test_payment_request_needs_an_idempotency_key(client):
    assert post_payment(client, uuid4(), 120_000, "").status_code == 400


def test_payment_key_reused_with_another_amount_gets_409(client):
    order_id = FakePaymentFactory(amount=120_000).order_id

    assert post_payment(client, order_id, 1, order_id).status_code == 409


def test_unknown_payment_gets_404(client):
    assert client.get(f"/dev/gateway/payments/{uuid4()}").status_code == 404


@pytest.mark.parametrize(("second_amount", "expected_status"), [(50_000, 200), (60_000, 409)])
def test_reused_refund_key_refunds_once(client, now, second_amount, expected_status):
    order_id, idempotency_key = FakePaymentFactory(paid_at=now).order_id, uuid4()
    post_refund(client, order_id, 50_000, idempotency_key)

    response = post_refund(client, order_id, second_amount, idempotency_key)

    assert (response.status_code, FakeRefund.objects.get().amount) == (expected_status, 50_000)


def test_refunds_cannot_exceed_the_payment(client, now):
    order_id = FakePaymentFactory(amount=120_000, paid_at=now).order_id
    post_refund(client, order_id, 50_000, uuid4())

    response = post_refund(client, order_id, 70_001, uuid4())

    assert (response.status_code, FakeRefund.objects.get().amount) == (409, 50_000)


def test_unpaid_payment_cannot_be_refunded(client):
    response = post_refund(client, FakePaymentFactory().order_id, 1, uuid4())

    assert (response.status_code, FakeRefund.objects.count()) == (409, 0)


def test_recorded_order_can_be_refunded(client):
    order = PaidOrderFactory(amount=120_000)

    record_paid_payment(order)

    assert post_refund(client, order.id, 120_000, uuid4()).json() == {"status": "completed"}
