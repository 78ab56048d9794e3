from typing import Any

from rest_framework import serializers

from setka.billing.models import Order, OrderKind, PaymentMethod
from setka.bookings.serializers import BookingSerializer
from setka.core.money import CURRENCY


class NewOrderSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(OrderKind.choices)
    ref_id = serializers.UUIDField(help_text="The id of a pass product or of a session.")


class OrderSerializer(serializers.ModelSerializer[Order]):
    currency = serializers.CharField(read_only=True, default=CURRENCY)
    pass_id = serializers.UUIDField(source="member_pass.id", read_only=True, allow_null=True)

    class Meta:
        model = Order
        fields = read_only_fields = (
            "id",
            "member_id",
            "kind",
            "ref_id",
            "pass_id",
            "description",
            "amount",
            "currency",
            "status",
            "payment_url",
            "payable_until",
            "created_at",
            "paid_at",
        )


class RefundPreviewSerializer(serializers.Serializer[Any]):
    price_paid = serializers.IntegerField()
    sessions_used = serializers.IntegerField()
    sessions_remaining = serializers.IntegerField()
    refund_session_price = serializers.IntegerField()
    used_amount = serializers.IntegerField()
    refund_amount = serializers.IntegerField()
    payment_method = serializers.ChoiceField(PaymentMethod.choices)
    future_bookings = BookingSerializer(many=True)


class PassCancellationSerializer(serializers.Serializer[Any]):
    expected_refund_amount = serializers.IntegerField(min_value=0, write_only=True)
    refund_amount = serializers.IntegerField(read_only=True)


class WebhookSerializer(serializers.Serializer[Any]):
    order_id = serializers.UUIDField()
