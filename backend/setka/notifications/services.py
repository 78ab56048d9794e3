from uuid import UUID

from setka.notifications.models import Notification, NotificationKind, TargetType


def create_notification(
    *, member_id: UUID, kind: NotificationKind, target_type: TargetType, target_id: UUID, context: dict[str, str | int]
) -> Notification:
    """Write the notification in the caller's transaction."""
    return Notification.objects.create(
        member_id=member_id, kind=kind, target_type=target_type, target_id=target_id, context=context
    )
