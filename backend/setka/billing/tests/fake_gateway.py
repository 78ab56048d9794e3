"""An in-memory payment page behind the production HTTP client.

A test module gets it from a fixture in its conftest.py:

    @pytest.fixture
    def gateway():
        with install_fake_gateway() as fake_gateway:
            yield fake_gateway
"""

import json
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from unittest.mock import patch
from uuid import UUID

import httpx
from django.conf import settings
from django.utils import timezone

from setka.billing.gateway import PaymentStatus, RefundStatus, payment_gateway


@dataclass
class StoredPayment:
    amount: int
    expires_at: datetime
    currency: str = "RUB"
    outcome: PaymentStatus | None = None

    @property
    def status(self):
        return self.outcome or (PaymentStatus.EXPIRED if self.expires_at <= timezone.now() else PaymentStatus.PENDING)


@dataclass
class StoredRefund:
    order_id: UUID
    amount: int


class FakeGateway:
    def __init__(self):
        self.payments = {}
        self.refunds = {}
        self.requests = []
        self.refund_status = RefundStatus.COMPLETED
        # Requests get a 503 and have no effect.
        self.is_down = False
        # Requests take effect, and then the response times out.
        self.is_slow = False
        # Called with each request after it has taken effect and before the client gets the response.
        self.on_request = lambda request: None

    def pay_order(self, order_id):
        """Mark the payment as paid, whatever its status. No webhook is sent."""
        self.payments[order_id].outcome = PaymentStatus.PAID

    def decline_order(self, order_id):
        self.payments[order_id].outcome = PaymentStatus.DECLINED

    def record_paid_payment(self, order):
        """Register an order that a factory has marked as paid, so that it can be refunded."""
        self.payments[order.id] = StoredPayment(order.amount, order.payable_until, outcome=PaymentStatus.PAID)

    def get_paid_total(self):
        return sum(payment.amount for payment in self.payments.values() if payment.status == PaymentStatus.PAID)

    def get_refunded_total(self):
        return sum(refund.amount for refund in self.refunds.values())

    def handle_request(self, request):
        self.requests.append(request)
        response = httpx.Response(503) if self.is_down else self._route_request(request)
        self.on_request(request)
        if self.is_slow:
            raise httpx.ReadTimeout("The response timed out.", request=request)
        return response

    def _route_request(self, request):
        path = str(request.url).removeprefix(settings.PAYMENT_GATEWAY_URL)
        match request.method, path.strip("/").split("/"):
            case "POST", ["payments"]:
                return self._create_payment(json.loads(request.content))
            case "GET", ["payments", order_id]:
                return self._get_payment(UUID(order_id))
            case "POST", ["refunds"]:
                return self._create_refund(request.headers["Idempotency-Key"], json.loads(request.content))
        return httpx.Response(404)

    def _create_payment(self, body):
        order_id = UUID(body["orderId"])
        self.payments.setdefault(order_id, StoredPayment(body["amount"], datetime.fromisoformat(body["expiresAt"])))
        return self._get_payment(order_id)

    def _get_payment(self, order_id):
        payment = self.payments.get(order_id)
        if payment is None:
            return httpx.Response(404)
        body = {
            "status": payment.status,
            "amount": payment.amount,
            "currency": payment.currency,
            "paymentUrl": f"https://pay.example.com/{order_id}",
        }
        return httpx.Response(200, json=body)

    def _create_refund(self, idempotency_key, body):
        order_id = UUID(body["orderId"])
        payment = self.payments.get(order_id)
        if payment is None:
            return httpx.Response(404)
        if idempotency_key not in self.refunds:
            refunded_amount = sum(refund.amount for refund in self.refunds.values() if refund.order_id == order_id)
            if payment.status != PaymentStatus.PAID or refunded_amount + body["amount"] > payment.amount:
                return httpx.Response(409)
            self.refunds[idempotency_key] = StoredRefund(order_id, body["amount"])
        return httpx.Response(200, json={"status": self.refund_status})


@contextmanager
def install_fake_gateway():
    fake_gateway = FakeGateway()
    client = httpx.Client(transport=httpx.MockTransport(fake_gateway.handle_request))
    with patch.object(payment_gateway, "client", client):
        yield fake_gateway
