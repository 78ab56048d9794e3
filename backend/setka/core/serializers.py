from datetime import timedelta

from django.conf import settings
from django.utils import timezone
from rest_framework import serializers

from setka.core import policies
from setka.core.models import School


class SchoolSerializer(serializers.ModelSerializer[School]):
    # Plain strings in the contract, because an empty value does not match the formats "email" and "uri".
    email = serializers.CharField(read_only=True, help_text="Empty until staff set it.")
    privacy_policy_url = serializers.CharField(read_only=True, help_text="Empty until staff set it.")
    time_zone = serializers.CharField(read_only=True, default=lambda: settings.TIME_ZONE)
    utc_offset_minutes = serializers.SerializerMethodField()
    booking_cutoff_minutes = serializers.IntegerField(read_only=True, default=policies.BOOKING_CUTOFF_MINUTES)
    reservation_minutes = serializers.IntegerField(read_only=True, default=policies.RESERVATION_MINUTES)
    waitlist_auto_booking_hours = serializers.IntegerField(read_only=True, default=policies.WAITLIST_AUTO_BOOKING_HOURS)

    class Meta:
        model = School
        fields = read_only_fields = (
            "name",
            "phone",
            "email",
            "privacy_policy_url",
            "cancellation_deadline_hours",
            "refund_session_price",
            "time_zone",
            "utc_offset_minutes",
            "booking_cutoff_minutes",
            "reservation_minutes",
            "waitlist_auto_booking_hours",
        )

    def get_utc_offset_minutes(self, school: School) -> int:
        return (timezone.localtime().utcoffset() or timedelta()) // timedelta(minutes=1)
