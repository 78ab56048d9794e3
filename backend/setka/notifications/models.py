from django.db import models
from django.utils import timezone

from setka.accounts.models import Member, TokenGrant
from setka.core.models import UUIDModel

DEVICE_TOKEN_MAX_LENGTH = 1024


class NotificationKind(models.TextChoices):
    SESSION_CANCELLED = "session_cancelled"
    SESSION_CHANGED = "session_changed"
    WAITLIST_BOOKED = "waitlist_booked"
    WAITLIST_CAPACITY_AVAILABLE = "waitlist_capacity_available"
    WAITLIST_SKIPPED_NO_PASS = "waitlist_skipped_no_pass"
    WAITLIST_SKIPPED_OVERLAP = "waitlist_skipped_overlap"
    CARD_REFUND = "card_refund"
    DESK_REFUND = "desk_refund"
    UNFULFILLED_ORDER_REFUND = "unfulfilled_order_refund"
    NEWS_PUBLISHED = "news_published"


class TargetType(models.TextChoices):
    """The kind of object that the app opens for a notification."""

    SESSION = "session"
    ORDER = "order"
    NEWS = "news"


class Notification(UUIDModel):
    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="notifications", db_index=False)
    kind = models.CharField(max_length=40, choices=NotificationKind)
    target_type = models.CharField(max_length=10, choices=TargetType)
    target_id = models.UUIDField()
    # Values for the kind's message, which is rendered on each read in the reader's language.
    context = models.JSONField(default=dict)
    created_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(name="notification_member_created_at", fields=["member", "created_at"])]


class DevicePlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class Device(UUIDModel):
    """The push token of one sign-in. Revoking the grant deletes it."""

    grant = models.OneToOneField(TokenGrant, on_delete=models.CASCADE, related_name="device")
    token = models.CharField(max_length=DEVICE_TOKEN_MAX_LENGTH, unique=True)
    platform = models.CharField(max_length=10, choices=DevicePlatform)
    notify_news = models.BooleanField()


class DeliveryChannel(models.TextChoices):
    SOCKET = "socket"
    EMAIL = "email"
    APNS = "apns"
    FCM = "fcm"


class Delivery(UUIDModel):
    """A pending transmission of a notification over one channel. The row is deleted once it is sent or abandoned."""

    notification = models.ForeignKey(Notification, on_delete=models.CASCADE, related_name="deliveries")
    channel = models.CharField(max_length=10, choices=DeliveryChannel)
    # Not a foreign key: a concurrent sign-out must not fail the transaction that creates the notification.
    device_id = models.UUIDField(null=True)
    # Bulk deliveries are sent last, so that news does not delay a cancellation.
    is_bulk = models.BooleanField(default=False)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(name="delivery_queue_order", fields=["channel", "is_bulk", "next_attempt_at"])]
