from rest_framework import serializers

from setka.passes.models import Pass, PassProduct, PassStatus
from setka.passes.pricing import calculate_price_per_session, calculate_saving
from setka.schedule.models import Level


class PassProductSerializer(serializers.ModelSerializer[PassProduct]):
    level_ids = serializers.PrimaryKeyRelatedField[Level](source="levels", many=True, read_only=True)
    price_per_session = serializers.SerializerMethodField()
    saving = serializers.SerializerMethodField()

    class Meta:
        model = PassProduct
        fields = read_only_fields = (
            "id",
            "name",
            "sessions_total",
            "valid_days",
            "price",
            "level_ids",
            "price_per_session",
            "saving",
        )

    def get_price_per_session(self, product: PassProduct) -> int:
        return calculate_price_per_session(product)

    def get_saving(self, product: PassProduct) -> int:
        return calculate_saving(product, single_visit_price=self.context["single_visit_price"])


class PassSerializer(serializers.ModelSerializer[Pass]):
    status = serializers.ChoiceField(PassStatus.choices, source="current_status", read_only=True)

    class Meta:
        model = Pass
        fields = read_only_fields = (
            "id",
            "member_id",
            "product_id",
            "order_id",
            "name",
            "level_ids",
            "price_paid",
            "refund_session_price",
            "sessions_total",
            "sessions_remaining",
            "valid_from",
            "valid_until",
            "status",
        )
