from dataclasses import dataclass
from datetime import datetime

from django.db import IntegrityError, transaction
from django.utils import timezone

from setka.core.after_commit import PUBLIC_GROUP, publish_event
from setka.core.locking import lock_rows
from setka.core.selectors import get_school
from setka.schedule.models import Coach, Hall, Level, TrainingSession
from setka.schedule.serializers import serialize_session


@dataclass(frozen=True, kw_only=True)
class SessionDetails:
    """The fields of a session that staff edit."""

    hall: Hall
    level: Level
    coach: Coach
    starts_at: datetime
    ends_at: datetime
    capacity: int
    single_price: int
    description: str = ""


@transaction.atomic
def create_session(details: SessionDetails) -> TrainingSession:
    session = TrainingSession()
    apply_session_details(session, details)
    save_session_details(session)
    return session


def apply_session_details(session: TrainingSession, details: SessionDetails) -> None:
    """Set the fields without saving. Raises ValidationError, also for a hall or coach clash."""
    for field_name, value in vars(details).items():
        setattr(session, field_name, value)
    session.cancellation_deadline = details.starts_at - get_school().cancellation_notice
    session.full_clean()


def save_session_details(session: TrainingSession) -> None:
    """Save after apply_session_details. Raises ValidationError for a clash that has committed since that call."""
    try:
        with transaction.atomic():
            save_session(session)
    except IntegrityError:
        session.validate_constraints()
        raise


def save_session_counters(session: TrainingSession) -> None:
    save_session(session, update_fields=["booked_count", "waitlist_count", "version"])


def save_session(session: TrainingSession, *, update_fields: list[str] | None = None) -> None:
    """Save a new or locked session. Every write goes through here, or the cached schedule would be stale."""
    session.version += 1
    session.save(update_fields=update_fields)
    publish_event(PUBLIC_GROUP, {"type": "session_changed", "session": serialize_session(session)})


@transaction.atomic
def recalculate_cancellation_deadlines() -> None:
    """Apply School.cancellation_deadline_hours to future sessions. Existing bookings keep their own deadline."""
    cancellation_notice = get_school().cancellation_notice
    for session in lock_rows(TrainingSession.objects.filter(starts_at__gt=timezone.now())):
        session.cancellation_deadline = session.starts_at - cancellation_notice
        save_session(session)
