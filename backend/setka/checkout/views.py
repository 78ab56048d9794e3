from http import HTTPStatus
from io import BytesIO
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from setka.accounts.base_views import MemberView
from setka.billing.models import OrderStatus
from setka.billing.selectors import list_open_orders
from setka.checkout import serializers
from setka.checkout.services.orders import create_order
from setka.checkout.services.pass_cancellation import cancel_pass, preview_refund
from setka.checkout.services.reconciliation import reconcile_order
from setka.checkout.signatures import SIGNATURE_HEADER, validate_signature
from setka.core.parsers import parse_json_object, read_bounded_body
from setka.core.requests import validate_body, validate_data
from setka.core.views import PublicView
from setka.passes.selectors import get_member_pass


class OrderListView(MemberView):
    @extend_schema(responses=serializers.OrderSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The member's pending orders whose payment can be continued."""
        orders = list_open_orders(self.member.id).filter(status=OrderStatus.PENDING).select_related("member_pass")
        return Response(serializers.OrderSerializer(orders, many=True).data)

    @extend_schema(request=serializers.NewOrderSerializer, responses={201: serializers.OrderSerializer})
    def post(self, request: Request) -> Response:
        """Ordering the same item again returns the open order."""
        order = create_order(member_id=self.member.id, **validate_body(serializers.NewOrderSerializer, request))
        return Response(serializers.OrderSerializer(order).data, status=HTTPStatus.CREATED)


class OrderDetailView(MemberView):
    @extend_schema(responses=serializers.OrderSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        order = get_object_or_404(self.member.orders.select_related("member_pass"), id=pk)
        return Response(serializers.OrderSerializer(order).data)


class RefundPreviewView(MemberView):
    @extend_schema(responses=serializers.RefundPreviewSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        preview = preview_refund(get_member_pass(member_id=self.member.id, pass_id=pk))
        return Response(serializers.RefundPreviewSerializer(preview).data)


class PassCancellationView(MemberView):
    @extend_schema(request=serializers.PassCancellationSerializer, responses=serializers.PassCancellationSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        body = validate_body(serializers.PassCancellationSerializer, request)
        return Response({"refund_amount": cancel_pass(member_id=self.member.id, pass_id=pk, **body)})


class WebhookView(PublicView):
    @extend_schema(
        parameters=[OpenApiParameter(SIGNATURE_HEADER, location=OpenApiParameter.HEADER, required=True)],
        request=serializers.WebhookSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Called by the payment page. The body only names the order; its state is read from the gateway."""
        body = read_bounded_body(request.stream or BytesIO())
        validate_signature(body=body, signature=request.headers.get(SIGNATURE_HEADER, ""))
        reconcile_order(**validate_data(serializers.WebhookSerializer, parse_json_object(body)))
        return Response(status=HTTPStatus.NO_CONTENT)
