from uuid import UUID

from setka.notifications.models import NotificationKind, TargetType
from setka.notifications.services import create_notification
from setka.schedule.models import TrainingSession


def create_session_notification(*, member_id: UUID, session: TrainingSession, kind: NotificationKind) -> None:
    create_notification(
        member_id=member_id,
        kind=kind,
        target_type=TargetType.SESSION,
        target_id=session.id,
        context={"starts_at": session.starts_at.isoformat(), "hall": session.hall.name},
    )
