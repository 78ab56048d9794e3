from django.db import models
from django.utils import timezone

from setka.accounts.models import Member
from setka.core.models import UUIDModel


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
    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="notifications")
    kind = models.CharField(max_length=40, choices=NotificationKind)
    target_type = models.CharField(max_length=10, choices=TargetType)
    target_id = models.UUIDField()
    # Values for the kind's message, which is rendered on each read in the reader's language.
    context = models.JSONField(default=dict)
    created_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True)
