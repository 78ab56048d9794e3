"""Session locks. setka.core.locking states the rules."""

from collections.abc import Iterable
from uuid import UUID

from setka.core.locking import lock_rows_by_id
from setka.schedule.errors import SessionNotFoundError
from setka.schedule.models import TrainingSession


def lock_sessions(session_ids: Iterable[UUID]) -> dict[UUID, TrainingSession]:
    requested_ids = set(session_ids)
    sessions = lock_rows_by_id(TrainingSession, requested_ids)
    if sessions.keys() != requested_ids:
        raise SessionNotFoundError
    return sessions


def lock_session(session_id: UUID) -> TrainingSession:
    return lock_sessions([session_id])[session_id]
