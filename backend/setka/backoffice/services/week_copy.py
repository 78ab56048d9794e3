"""Copies the scheduled sessions of one week to the following weeks."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

from django.core.exceptions import ValidationError
from django.utils import timezone

from setka.backoffice.selectors import list_week_dates
from setka.schedule.models import Hall, SessionStatus, TrainingSession
from setka.schedule.selectors import list_sessions
from setka.schedule.services import SessionDetails, create_session

# Each session is validated and committed separately, and the request must end before the worker timeout.
MAX_NEW_SESSION_COUNT = 400


class CopyOutcome(StrEnum):
    NEW = "new"
    DUPLICATE = "duplicate"
    PAST = "past"
    HALL_CLASH = "hall_clash"
    COACH_CLASH = "coach_clash"


@dataclass(frozen=True)
class SessionCopy:
    details: SessionDetails
    outcome: CopyOutcome


@dataclass(frozen=True)
class WeekCopy:
    dates: list[date]
    copies: list[SessionCopy]

    @property
    def new_copies(self) -> list[SessionCopy]:
        return [copy for copy in self.copies if copy.outcome == CopyOutcome.NEW]

    @property
    def duplicate_count(self) -> int:
        return sum(copy.outcome == CopyOutcome.DUPLICATE for copy in self.copies)

    @property
    def rejected_count(self) -> int:
        return len(self.copies) - len(self.new_copies) - self.duplicate_count


def plan_week_copy(*, source_date: date, week_count: int, hall: Hall | None = None) -> list[WeekCopy]:
    """Return the outcome for each target week, or an empty list if the week of `source_date` has no sessions."""
    dates = list_week_dates(source_date)
    sessions = list_sessions(first_date=dates[0], last_date=dates[-1]).filter(status=SessionStatus.SCHEDULED)
    if hall is not None:
        sessions = sessions.filter(hall=hall)
    sources = list(sessions.select_related("hall", "level", "coach"))
    if not sources:
        return []
    return [_plan_week(sources, source_date, timedelta(weeks=index + 1)) for index in range(week_count)]


def create_session_copies(weeks: list[WeekCopy]) -> list[TrainingSession]:
    """Create each new copy in its own transaction, except those whose time was taken after planning."""
    sessions = []
    for copy in (copy for week in weeks for copy in week.new_copies):
        try:
            sessions.append(create_session(copy.details))
        except ValidationError:
            continue
    return sessions


def _plan_week(sources: list[TrainingSession], source_date: date, offset: timedelta) -> WeekCopy:
    targets = [_shift_session(session, offset) for session in sources]
    existing_sessions = list(
        TrainingSession.objects.filter(
            ends_at__gt=targets[0].starts_at, starts_at__lt=max(target.ends_at for target in targets)
        )
    )
    copies = [SessionCopy(target, _classify_copy(target, existing_sessions)) for target in targets]
    return WeekCopy(list_week_dates(source_date + offset), copies)


def _shift_session(session: TrainingSession, offset: timedelta) -> SessionDetails:
    # Arithmetic in local time keeps the time of day across a daylight-saving change.
    return SessionDetails(
        hall=session.hall,
        level=session.level,
        coach=session.coach,
        starts_at=timezone.localtime(session.starts_at) + offset,
        ends_at=timezone.localtime(session.ends_at) + offset,
        capacity=session.capacity,
        single_price=session.single_price,
        description=session.description,
    )


def _classify_copy(target: SessionDetails, existing_sessions: list[TrainingSession]) -> CopyOutcome:
    overlapping_sessions = [
        session
        for session in existing_sessions
        if session.starts_at < target.ends_at and session.ends_at > target.starts_at
    ]
    # A cancelled session counts as a duplicate, so that copying again does not restore it.
    target_key = (target.starts_at, target.hall.id, target.level.id)
    if any((session.starts_at, session.hall_id, session.level_id) == target_key for session in overlapping_sessions):
        return CopyOutcome.DUPLICATE
    if target.starts_at <= timezone.now():
        return CopyOutcome.PAST

    scheduled_sessions = [session for session in overlapping_sessions if session.status == SessionStatus.SCHEDULED]
    if any(session.hall_id == target.hall.id for session in scheduled_sessions):
        return CopyOutcome.HALL_CLASH
    if any(session.coach_id == target.coach.id for session in scheduled_sessions):
        return CopyOutcome.COACH_CLASH
    return CopyOutcome.NEW
