from datetime import date, timedelta
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from setka.core.dates import MAX_DATE, MIN_DATE
from setka.schedule.models import Coach, Hall, Level, TrainingSession

DEFAULT_RANGE_DAYS = 14
MAX_RANGE_DAYS = 31


class HallSerializer(serializers.ModelSerializer[Hall]):
    class Meta:
        model = Hall
        fields = read_only_fields = ("id", "name", "address_text")


class LevelSerializer(serializers.ModelSerializer[Level]):
    class Meta:
        model = Level
        fields = read_only_fields = ("id", "name", "order")


class CoachSerializer(serializers.ModelSerializer[Coach]):
    photo_url = serializers.ImageField(source="photo", read_only=True, allow_null=True)
    level_ids = serializers.PrimaryKeyRelatedField[Level](source="levels", many=True, read_only=True)

    class Meta:
        model = Coach
        fields = read_only_fields = ("id", "name", "photo_url", "bio", "level_ids")


class SessionSerializer(serializers.ModelSerializer[TrainingSession]):
    class Meta:
        model = TrainingSession
        fields = read_only_fields = (
            "id",
            "hall_id",
            "level_id",
            "coach_id",
            "starts_at",
            "ends_at",
            "capacity",
            "booked_count",
            "waitlist_count",
            "description",
            "status",
            "single_price",
            "cancellation_deadline",
            "version",
        )


# A ModelSerializer builds its fields once for each instance, and that takes longer than serializing several rows.
serialize_session = SessionSerializer().to_representation


class DateRangeSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # "from" is a Python keyword, so it cannot be a class attribute.
        validators = [MinValueValidator(MIN_DATE), MaxValueValidator(MAX_DATE)]
        return {
            "from": serializers.DateField(required=False, validators=validators),
            "to": serializers.DateField(required=False, validators=validators),
        }

    def validate(self, attrs: dict[str, date]) -> dict[str, date]:
        first_date = attrs.get("from") or timezone.localdate()
        last_date = attrs.get("to") or first_date + timedelta(days=DEFAULT_RANGE_DAYS - 1)
        if last_date < first_date:
            raise serializers.ValidationError({"to": _("The last date is before the first.")})
        if (last_date - first_date).days >= MAX_RANGE_DAYS:
            raise serializers.ValidationError({"to": _("Ask for at most 31 days at a time.")})
        return {"first_date": first_date, "last_date": last_date}
