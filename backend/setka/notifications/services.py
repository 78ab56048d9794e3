import json
from typing import Any
from uuid import UUID

from django.db import IntegrityError, connection, transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone

from setka.accounts.models import Member
from setka.core.after_commit import ALL_MEMBERS_GROUP, enqueue_task, get_member_group, publish_event
from setka.core.errors import NotAuthenticatedError
from setka.core.locking import lock_rows_by_id
from setka.notifications.models import (
    Delivery,
    DeliveryChannel,
    Device,
    DevicePlatform,
    Notification,
    NotificationKind,
    TargetType,
)
from setka.notifications.selectors import list_configured_platforms, list_reachable_devices
from setka.notifications.senders import NOTIFICATION_CREATED_EVENT
from setka.notifications.tasks import deliver_news, deliver_notification

PUSH_CHANNELS: dict[str, DeliveryChannel] = {
    DevicePlatform.IOS: DeliveryChannel.APNS,
    DevicePlatform.ANDROID: DeliveryChannel.FCM,
}
EMAIL_KINDS = {
    NotificationKind.SESSION_CANCELLED,
    NotificationKind.SESSION_CHANGED,
    NotificationKind.WAITLIST_BOOKED,
    NotificationKind.CARD_REFUND,
    NotificationKind.DESK_REFUND,
    NotificationKind.UNFULFILLED_ORDER_REFUND,
}

# The ORM cannot express INSERT ... SELECT, and bulk_create takes several seconds for 20,000 members.
INSERT_NEWS_SQL = """
    WITH notification AS (
        INSERT INTO notifications_notification (id, member_id, kind, target_type, target_id, context, created_at)
        SELECT gen_random_uuid(), id, %(kind)s, %(target_type)s, %(target_id)s, %(context)s::jsonb, %(now)s
        FROM accounts_member
        WHERE user_id IS NOT NULL AND deactivated_at IS NULL
        RETURNING id, member_id
    )
    INSERT INTO notifications_delivery
        (id, notification_id, channel, device_id, is_bulk, attempt_count, next_attempt_at)
    SELECT gen_random_uuid(), notification.id, channel.value, device.id, true, 0, %(now)s
    FROM notification
    JOIN accounts_member AS member ON member.id = notification.member_id
    JOIN accounts_tokengrant AS token_grant ON token_grant.user_id = member.user_id
    JOIN notifications_device AS device ON device.grant_id = token_grant.id AND device.notify_news
    JOIN jsonb_each_text(%(channels)s::jsonb) AS channel ON channel.key = device.platform
"""


def create_notification(
    *, member_id: UUID, kind: NotificationKind, target_type: TargetType, target_id: UUID, context: dict[str, str | int]
) -> Notification:
    """Write the notification and its deliveries in the caller's transaction."""
    member = Member.objects.get(id=member_id)
    notification = member.notifications.create(kind=kind, target_type=target_type, target_id=target_id, context=context)
    if not member.is_active:
        return notification

    deliveries = [
        Delivery(notification=notification, channel=PUSH_CHANNELS[device.platform], device_id=device.id)
        for device in list_reachable_devices().filter(grant__user__member=member)
    ]
    if member.user_id is not None:
        deliveries.append(Delivery(notification=notification, channel=DeliveryChannel.SOCKET))
    if member.email and kind in EMAIL_KINDS:
        deliveries.append(Delivery(notification=notification, channel=DeliveryChannel.EMAIL))
    Delivery.objects.bulk_create(deliveries)
    enqueue_task(deliver_notification, notification.id)
    return notification


def create_news_notifications(*, news_id: UUID, title: str) -> None:
    """Notify every active member who has an account. Only devices with notify_news get a push."""
    parameters: dict[str, Any] = {
        "kind": NotificationKind.NEWS_PUBLISHED.value,
        "target_type": TargetType.NEWS.value,
        "target_id": news_id,
        "context": json.dumps({"title": title}),
        "now": timezone.now(),
        "channels": json.dumps({platform: PUSH_CHANNELS[platform] for platform in list_configured_platforms()}),
    }
    with connection.cursor() as cursor:
        cursor.execute(INSERT_NEWS_SQL, parameters)
    publish_event(ALL_MEMBERS_GROUP, NOTIFICATION_CREATED_EVENT)
    enqueue_task(deliver_news, news_id)


def mark_notifications_read(*, member_id: UUID, latest_id: UUID | None = None) -> None:
    """Mark `latest_id` and every older notification as read; without `latest_id`, all of them."""
    notifications = Notification.objects.filter(member_id=member_id)
    if latest_id is not None:
        latest = get_object_or_404(notifications, id=latest_id)
        notifications = notifications.filter(
            Q(created_at__lt=latest.created_at) | Q(created_at=latest.created_at, id__lte=latest.id)
        )
    if notifications.filter(read_at=None).update(read_at=timezone.now()) > 0:
        publish_event(get_member_group(member_id), {"type": "member_changed"})


def register_device(
    *, member_id: UUID, grant_id: UUID, token: str, platform: DevicePlatform, notify_news: bool
) -> None:
    """Make `token` the only token of the grant, and take it from any other grant."""
    try:
        with transaction.atomic():
            # lock_member would make the app refetch, although nothing that it shows has changed.
            lock_rows_by_id(Member, {member_id})
            Device.objects.filter(grant_id=grant_id).exclude(token=token).delete()
            Device.objects.bulk_create(
                [Device(grant_id=grant_id, token=token, platform=platform, notify_news=notify_news)],
                update_conflicts=True,
                unique_fields=["token"],
                update_fields=["grant", "platform", "notify_news"],
            )
    except IntegrityError as error:
        # The grant was revoked after the request was authenticated.
        raise NotAuthenticatedError from error


def unregister_device(*, grant_id: UUID) -> None:
    Device.objects.filter(grant_id=grant_id).delete()
