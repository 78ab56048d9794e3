from typing import Any

from rest_framework import serializers

from dev.gateway.translations import PAGE_MESSAGES
from setka.core.money import CURRENCY


class IdempotencyKeySerializer(serializers.Serializer[Any]):
    idempotency_key = serializers.UUIDField()


class ReceiptSerializer(serializers.Serializer[Any]):
    order_id = serializers.UUIDField()
    item = serializers.CharField()
    amount = serializers.IntegerField(min_value=1)
    currency = serializers.ChoiceField([CURRENCY])
    payer_email = serializers.EmailField(allow_blank=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # The fake sends no receipts, so it stores no personal data.
        del attrs["payer_email"]
        return attrs


class NewPaymentSerializer(ReceiptSerializer):
    language = serializers.ChoiceField(list(PAGE_MESSAGES))
    expires_at = serializers.DateTimeField()
    return_url = serializers.CharField()
    webhook_url = serializers.URLField()
