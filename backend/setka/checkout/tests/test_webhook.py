from uuid import uuid4

import pytest

from setka.billing.models import PaymentMethod
from setka.billing.tests.factories import PaidOrderFactory
from setka.checkout.signatures import SIGNATURE_HEADER, sign_body
from setka.checkout.tests.flows import build_webhook_body, get_error, get_order_state, order_pass, post_webhook
from setka.passes.models import Pass, PassStatus
from setka.passes.services.lifecycle import refund_pass
from setka.passes.tests.factories import PassProductFactory

pytestmark = pytest.mark.django_db

PENDING_STATE = ("pending", [(-720_000, "pending")])
PAID_STATE = ("paid", [(-720_000, "completed")])


@pytest.fixture
def order(member):
    return order_pass(member, PassProductFactory(price=720_000))


def test_signature_is_hex_encoded_hmac_sha256(settings):
    settings.PAYMENT_WEBHOOK_SECRET = "secret"

    signature = sign_body(b'{"orderId":"0b0f8f5e-6d0c-4b7e-9a52-3f1c2d4e5a6b"}')

    assert signature == "6474abb5956ac6bed1b2d53e623a6cf005a95f4deefb52d163f8c09bb5d0132e"


def test_signed_webhook_applies_the_payment(order, gateway):
    gateway.pay_order(order.id)

    response = post_webhook(build_webhook_body(order.id))

    assert (response.status_code, get_order_state(order)) == (204, PAID_STATE)


@pytest.mark.parametrize("headers", [{}, {SIGNATURE_HEADER: "é"}, {SIGNATURE_HEADER: sign_body(b"{}")}])
def test_bad_signature_changes_nothing(order, gateway, headers):
    gateway.pay_order(order.id)

    response = post_webhook(build_webhook_body(order.id), headers)

    assert (get_error(response), get_order_state(order)) == ((403, "invalid_signature"), PENDING_STATE)


@pytest.mark.parametrize(("field_name", "value"), [("amount", 719_999), ("amount", 720_001), ("currency", "USD")])
def test_wrong_amount_changes_nothing_and_is_logged(order, gateway, caplog, field_name, value):
    gateway.pay_order(order.id)
    setattr(gateway.payments[order.id], field_name, value)

    response = post_webhook(build_webhook_body(order.id))

    assert (get_error(response), get_order_state(order)) == ((409, "amount_mismatch"), PENDING_STATE)
    assert f"order.id={order.id}" in caplog.text


def test_status_in_the_body_is_ignored(order):
    response = post_webhook(build_webhook_body(order.id, status="paid"))

    assert (response.status_code, get_order_state(order)) == (204, PENDING_STATE)


def test_decline_reported_after_the_payment_changes_nothing(order, gateway):
    gateway.pay_order(order.id)
    post_webhook(build_webhook_body(order.id))
    gateway.decline_order(order.id)

    response = post_webhook(build_webhook_body(order.id))

    assert (response.status_code, get_order_state(order)) == (204, PAID_STATE)


def test_repeated_webhook_does_not_reactivate_a_cancelled_pass(order, gateway):
    gateway.pay_order(order.id)
    post_webhook(build_webhook_body(order.id))
    refund_pass(Pass.objects.get())

    post_webhook(build_webhook_body(order.id))

    assert Pass.objects.get().status == PassStatus.CANCELLED
    assert get_order_state(order) == ("refunded", [(-720_000, "completed"), (720_000, "pending")])


def test_webhook_gets_503_when_the_gateway_cannot_confirm_it(order, gateway):
    gateway.pay_order(order.id)
    gateway.is_down = True

    response = post_webhook(build_webhook_body(order.id))

    assert (get_error(response), get_order_state(order)) == ((503, "gateway_unavailable"), PENDING_STATE)


def test_unknown_order_gets_404():
    assert get_error(post_webhook(build_webhook_body(uuid4()))) == (404, "not_found")


def test_desk_order_gets_404():
    order = PaidOrderFactory(payment_method=PaymentMethod.DESK)

    assert get_error(post_webhook(build_webhook_body(order.id))) == (404, "not_found")


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        (b"", "malformed_body"),
        (b"[]", "malformed_body"),
        (b"{}", "invalid_input"),
        (b'{"orderId":""}', "invalid_input"),
    ],
)
def test_invalid_body_gets_400(body, expected_code):
    assert get_error(post_webhook(body)) == (400, expected_code)


def test_body_over_16_kib_gets_413():
    assert get_error(post_webhook(b" " * (16 * 1024 + 1))) == (413, "body_too_large")
