from typing import Any

from rest_framework import serializers

from setka.bookings.models import Booking, WaitlistEntry
from setka.bookings.selectors import BookingPeriod
from setka.schedule.serializers import SessionSerializer


class BookingFilterSerializer(serializers.Serializer[Any]):
    period = serializers.ChoiceField(BookingPeriod.values, required=False)
    pass_id = serializers.UUIDField(required=False)


class SessionReferenceSerializer(serializers.Serializer[Any]):
    session_id = serializers.UUIDField()


class NewBookingSerializer(SessionReferenceSerializer):
    pass_id = serializers.UUIDField()


class CancellationSerializer(serializers.Serializer[Any]):
    accept_charge = serializers.BooleanField(default=False)


class BookingSerializer(serializers.ModelSerializer[Booking]):
    pass_id = serializers.UUIDField(source="member_pass_id", read_only=True, allow_null=True)
    price_paid = serializers.IntegerField(
        source="order.amount", read_only=True, allow_null=True, help_text="Null unless it is a single visit."
    )
    session = SessionSerializer(read_only=True)

    class Meta:
        model = Booking
        fields = read_only_fields = (
            "id",
            "member_id",
            "session_id",
            "pass_id",
            "price_paid",
            "status",
            "is_charged",
            "cancellation_deadline",
            "created_at",
            "cancelled_at",
            "session",
        )


# One shared instance, for the same reason as serialize_session.
serialize_booking = BookingSerializer().to_representation


class WaitlistEntrySerializer(serializers.ModelSerializer[WaitlistEntry]):
    position = serializers.IntegerField(read_only=True)
    session = SessionSerializer(read_only=True)

    class Meta:
        model = WaitlistEntry
        fields = read_only_fields = ("id", "session_id", "position", "created_at", "session")
