"""The HTTP client of the school's hosted payment page. docs/payments.md specifies the protocol."""

import logging
from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

import httpx
from django.conf import settings
from django.utils import translation
from rest_framework import serializers

from setka.billing.errors import GatewayUnavailableError
from setka.billing.models import Order, Transaction
from setka.core.errors import MalformedBodyError
from setka.core.money import CURRENCY
from setka.core.parsers import parse_json_object
from setka.core.requests import validate_data
from setka.core.validators import validate_secure_url

logger = logging.getLogger(__name__)


class PaymentStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    DECLINED = "declined"
    EXPIRED = "expired"


class RefundStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"


@dataclass(frozen=True)
class Payment:
    status: PaymentStatus
    amount: int
    currency: str
    payment_url: str

    def matches_order(self, order: Order) -> bool:
        return (self.amount, self.currency) == (order.amount, CURRENCY)


class PaymentSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(list(PaymentStatus))
    amount = serializers.IntegerField()
    currency = serializers.CharField()
    payment_url = serializers.CharField(validators=[validate_secure_url])


class RefundSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(list(RefundStatus))


class PaymentGateway:
    """Each method raises GatewayUnavailableError on a timeout, an error status or an invalid response."""

    def __init__(self, client: httpx.Client) -> None:
        self.client = client

    def create_payment(self, order: Order) -> Payment:
        body = _build_receipt(order, order.amount) | {
            "language": order.member.language,
            "expiresAt": order.payable_until.isoformat(),
            "returnUrl": settings.PAYMENT_RETURN_URL,
            "webhookUrl": f"{settings.PUBLIC_URL}/api/v1/payments/webhook",
        }
        payment = Payment(**self._send_request("POST", "/payments", PaymentSerializer, body, idempotency_key=order.id))
        if not payment.matches_order(order):
            # Reconciliation would reject this payment after the player had been charged.
            log_amount_mismatch(order, payment)
            raise GatewayUnavailableError
        return payment

    def get_payment(self, order_id: UUID) -> Payment:
        return Payment(**self._send_request("GET", f"/payments/{order_id}", PaymentSerializer))

    def create_refund(self, refund: Transaction) -> RefundStatus:
        """Start the refund, or return its current status if it has been started."""
        body = _build_receipt(refund.order, refund.amount)
        response = self._send_request("POST", "/refunds", RefundSerializer, body, idempotency_key=refund.id)
        return RefundStatus(response["status"])

    def _send_request(
        self,
        method: str,
        path: str,
        response_serializer: type[serializers.Serializer[Any]],
        body: dict[str, str | int] | None = None,
        idempotency_key: UUID | None = None,
    ) -> dict[str, Any]:
        url = settings.PAYMENT_GATEWAY_URL.rstrip("/") + path
        headers = {"Authorization": f"Bearer {settings.PAYMENT_GATEWAY_API_KEY}"}
        if idempotency_key is not None:
            headers["Idempotency-Key"] = str(idempotency_key)
        try:
            response = self.client.request(
                method, url, json=body, headers=headers, timeout=settings.PAYMENT_GATEWAY_TIMEOUT_SECONDS
            )
            return validate_data(response_serializer, parse_json_object(response.raise_for_status().content))
        except (httpx.HTTPError, MalformedBodyError, serializers.ValidationError) as error:
            logger.warning("Gateway request failed: method=%s path=%s error=%r", method, path, error)
            raise GatewayUnavailableError from error


def log_amount_mismatch(order: Order, payment: Payment) -> None:
    logger.error(
        "payment.amount=%s payment.currency=%r differs from order.amount=%s of order.id=%s",
        payment.amount,
        payment.currency,
        order.amount,
        order.id,
    )


def _build_receipt(order: Order, amount: int) -> dict[str, str | int]:
    with translation.override(order.member.language):
        return {
            "orderId": str(order.id),
            "item": order.description,
            "amount": amount,
            "currency": CURRENCY,
            "payerEmail": order.member.email,
        }


payment_gateway = PaymentGateway(httpx.Client())
