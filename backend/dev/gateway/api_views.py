from typing import Any
from uuid import UUID

from django.conf import settings
from django.shortcuts import get_object_or_404
from django.urls import reverse
from django.utils.crypto import constant_time_compare
from rest_framework.request import Request
from rest_framework.response import Response

from dev.gateway.models import FakePayment
from dev.gateway.serializers import IdempotencyKeySerializer, NewPaymentSerializer, ReceiptSerializer
from dev.gateway.services import create_payment, create_refund
from setka.billing.gateway import RefundStatus
from setka.core.errors import NotAuthenticatedError
from setka.core.requests import validate_body, validate_data
from setka.core.views import PublicView


class GatewayView(PublicView):
    # Excludes the view from the app's OpenAPI file.
    schema = None

    def check_permissions(self, request: Request) -> None:
        expected_header = f"Bearer {settings.PAYMENT_GATEWAY_API_KEY}"
        if not constant_time_compare(request.headers.get("Authorization", ""), expected_header):
            raise NotAuthenticatedError


class PaymentListView(GatewayView):
    def post(self, request: Request) -> Response:
        body = validate_body(NewPaymentSerializer, request)
        return _build_payment_response(create_payment(**_validate_idempotency_key(request), **body))


class PaymentDetailView(GatewayView):
    def get(self, request: Request, order_id: UUID) -> Response:
        return _build_payment_response(get_object_or_404(FakePayment, order_id=order_id))


class RefundListView(GatewayView):
    def post(self, request: Request) -> Response:
        body = validate_body(ReceiptSerializer, request)
        create_refund(**_validate_idempotency_key(request), order_id=body["order_id"], amount=body["amount"])
        return Response({"status": RefundStatus.COMPLETED})


def _validate_idempotency_key(request: Request) -> dict[str, Any]:
    return validate_data(IdempotencyKeySerializer, {"idempotency_key": request.headers.get("Idempotency-Key")})


def _build_payment_response(payment: FakePayment) -> Response:
    return Response(
        {
            "status": payment.status,
            "amount": payment.amount,
            "currency": payment.currency,
            "payment_url": settings.PUBLIC_URL + reverse("fake_payment_page", args=[payment.id]),
        }
    )
