from dataclasses import dataclass
from uuid import UUID

from setka.notifications.messages import render_message
from setka.notifications.models import Notification

# How long APNs and FCM keep a message for a phone that is offline.
TIME_TO_LIVE_SECONDS = 24 * 60 * 60


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    # A message replaces an earlier one with the same id, so a retry after a lost response is shown once.
    id: UUID
    title: str
    body: str
    data: dict[str, str]


def build_push_message(notification: Notification) -> PushMessage:
    message = render_message(notification)
    return PushMessage(
        id=notification.id,
        title=message.title,
        body=message.push_body,
        data={"targetType": notification.target_type, "targetId": str(notification.target_id)},
    )
