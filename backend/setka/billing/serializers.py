from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from setka.billing.models import OrderKind, PaymentMethod, Transaction
from setka.core.dates import MAX_DATE, MIN_DATE


@extend_schema_field({"type": "string", "pattern": r"^\d{4}-\d{2}$", "example": "2027-01"})
class MonthField(serializers.DateField):
    input_formats = ["%Y-%m"]


class TransactionFilterSerializer(serializers.Serializer[Any]):
    month = MonthField(required=False, validators=[MinValueValidator(MIN_DATE), MaxValueValidator(MAX_DATE)])


class TransactionSerializer(serializers.ModelSerializer[Transaction]):
    order_kind = serializers.ChoiceField(OrderKind.choices, source="order.kind", read_only=True)
    payment_method = serializers.ChoiceField(PaymentMethod.choices, source="order.payment_method", read_only=True)

    class Meta:
        model = Transaction
        fields = read_only_fields = (
            "id",
            "member_id",
            "order_id",
            "order_kind",
            "payment_method",
            "kind",
            "amount",
            "description",
            "occurred_at",
            "status",
        )
