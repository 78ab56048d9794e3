from typing import Any

from rest_framework import serializers

from setka.notifications.messages import render_message
from setka.notifications.models import DEVICE_TOKEN_MAX_LENGTH, DevicePlatform, Notification


class NotificationSerializer(serializers.ModelSerializer[Notification]):
    title = serializers.SerializerMethodField()
    body = serializers.SerializerMethodField()

    class Meta:
        model = Notification
        fields = read_only_fields = ("id", "kind", "title", "body", "target_type", "target_id", "created_at", "read_at")

    def get_title(self, notification: Notification) -> str:
        return render_message(notification).title

    def get_body(self, notification: Notification) -> str:
        return render_message(notification).body


class ReadMarkerSerializer(serializers.Serializer[Any]):
    latest_id = serializers.UUIDField(required=False)


class DeviceSerializer(serializers.Serializer[Any]):
    # An APNs token becomes part of a request path, so the alphabet excludes URL delimiters.
    token = serializers.RegexField(r"^[A-Za-z0-9_:-]+$", max_length=DEVICE_TOKEN_MAX_LENGTH)
    platform = serializers.ChoiceField(DevicePlatform.choices)
    notify_news = serializers.BooleanField()
