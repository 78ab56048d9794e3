import json

import httpx
import pytest

from setka.billing.errors import GatewayUnavailableError
from setka.billing.gateway import Payment, PaymentGateway, PaymentStatus, RefundStatus, payment_gateway
from setka.billing.models import OrderKind, Transaction, TransactionKind
from setka.billing.tests.factories import PaidOrderFactory

pytestmark = pytest.mark.django_db

PAYMENT_BODY = {"status": "pending", "amount": 120_000, "currency": "RUB", "paymentUrl": "https://pay.example.com/1"}


def create_client(handler):
    return PaymentGateway(httpx.Client(transport=httpx.MockTransport(handler)))


def create_client_returning(status_code=200, **response_options):
    return create_client(lambda request: httpx.Response(status_code, **response_options))


def build_refund(order, amount=50_000):
    return Transaction(order=order, member=order.member, kind=TransactionKind.REFUND, amount=amount)


def test_create_payment_sends_the_receipt_and_the_callback_urls(gateway, settings):
    settings.PUBLIC_URL = "https://school.example.com"
    order = PaidOrderFactory(
        kind=OrderKind.PASS, pass_name="Старт", amount=720_000, member__email="anna@example.com", member__language="ru"
    )

    payment_gateway.create_payment(order)

    assert json.loads(gateway.requests[0].content) == {
        "orderId": str(order.id),
        "item": "Абонемент «Старт»",
        "amount": 720_000,
        "currency": "RUB",
        "payerEmail": "anna@example.com",
        "language": "ru",
        "expiresAt": order.payable_until.isoformat(),
        "returnUrl": "setka://payment-return",
        "webhookUrl": "https://school.example.com/api/v1/payments/webhook",
    }


def test_create_payment_uses_the_order_id_as_idempotency_key(gateway):
    order = PaidOrderFactory()

    payment_gateway.create_payment(order)

    assert gateway.requests[0].headers["Idempotency-Key"] == str(order.id)


def test_request_carries_the_api_key(gateway, settings):
    settings.PAYMENT_GATEWAY_API_KEY = "test-key"

    payment_gateway.create_payment(PaidOrderFactory())

    assert gateway.requests[0].headers["Authorization"] == "Bearer test-key"


def test_request_has_a_timeout_in_every_phase(gateway):
    payment_gateway.create_payment(PaidOrderFactory())

    assert gateway.requests[0].extensions["timeout"] == {"connect": 5, "read": 5, "write": 5, "pool": 5}


def test_create_refund_sends_the_receipt_with_the_refund_amount(gateway):
    order = PaidOrderFactory(amount=120_000, member__email="anna@example.com")
    gateway.record_paid_payment(order)

    payment_gateway.create_refund(build_refund(order, amount=50_000))

    assert json.loads(gateway.requests[0].content) == {
        "orderId": str(order.id),
        "item": "Single visit",
        "amount": 50_000,
        "currency": "RUB",
        "payerEmail": "anna@example.com",
    }


def test_create_refund_sends_an_empty_email_for_a_deleted_member(gateway):
    order = PaidOrderFactory(member__email="", member__user=None)
    gateway.record_paid_payment(order)

    payment_gateway.create_refund(build_refund(order))

    assert json.loads(gateway.requests[0].content)["payerEmail"] == ""


@pytest.mark.parametrize("status", RefundStatus)
def test_create_refund_returns_the_status(status):
    client = create_client_returning(json={"status": status})

    assert client.create_refund(build_refund(PaidOrderFactory())) is status


@pytest.mark.parametrize("status", PaymentStatus)
def test_get_payment_parses_the_response_and_ignores_unknown_fields(status):
    client = create_client_returning(json=PAYMENT_BODY | {"status": status, "terminalId": 7})

    assert client.get_payment(PaidOrderFactory().id) == Payment(status, 120_000, "RUB", "https://pay.example.com/1")


@pytest.mark.parametrize(
    "error_class", [httpx.ConnectError, httpx.ConnectTimeout, httpx.ReadTimeout, httpx.RemoteProtocolError]
)
def test_transport_error_raises_gateway_unavailable(error_class):
    def raise_error(request):
        raise error_class("failed", request=request)

    with pytest.raises(GatewayUnavailableError):
        create_client(raise_error).create_payment(PaidOrderFactory())


@pytest.mark.parametrize("status_code", [302, 401, 404, 409, 500, 503])
def test_error_status_raises_gateway_unavailable(status_code):
    with pytest.raises(GatewayUnavailableError):
        create_client_returning(status_code, json=PAYMENT_BODY).create_payment(PaidOrderFactory())


@pytest.mark.parametrize("content", [b"", b"<html>", b"[]", b"null", b"{}", b"\xff\xfe\xfd"])
def test_malformed_body_raises_gateway_unavailable(content):
    with pytest.raises(GatewayUnavailableError):
        create_client_returning(content=content).create_refund(build_refund(PaidOrderFactory()))


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "captured"},
        {"amount": 1200.5},
        {"amount": None},
        {"paymentUrl": "http://pay.example.com/1"},
        {"paymentUrl": "https://pay.example.com/" + "a" * 2048},
    ],
)
def test_invalid_field_raises_gateway_unavailable(fields, settings):
    settings.ALLOWED_URL_SCHEMES = ["https"]

    with pytest.raises(GatewayUnavailableError):
        create_client_returning(json=PAYMENT_BODY | fields).get_payment(PaidOrderFactory().id)


@pytest.mark.parametrize("fields", [{"amount": 1200}, {"currency": "USD"}])
def test_create_payment_rejects_a_payment_that_differs_from_the_order(fields):
    with pytest.raises(GatewayUnavailableError):
        create_client_returning(json=PAYMENT_BODY | fields).create_payment(PaidOrderFactory(amount=120_000))
