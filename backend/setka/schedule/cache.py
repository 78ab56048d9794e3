"""The rendered schedule, cached in each process.

Each request compares the entry with a fingerprint of the rows' ids and versions, so nothing needs invalidating. If they
differ, only the rows that changed are rendered again.
"""

import gzip
import hashlib
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from django.core.cache import cache
from django.db.models import BigIntegerField, Func, QuerySet, Sum
from djangorestframework_camel_case.render import CamelCaseJSONRenderer

from setka.schedule.models import TrainingSession
from setka.schedule.selectors import list_sessions
from setka.schedule.serializers import serialize_session

ROW_HASH = Func("id", "version", function="uuid_hash_extended", output_field=BigIntegerField())
CHUNK_SIZE = 300


class RenderedRow(NamedTuple):
    """Rows sort in the order of list_sessions. Numbers unpickle much faster than datetime and UUID objects."""

    start_timestamp: float
    session_id: int
    row_hash: int
    body: bytes


@dataclass(frozen=True)
class RenderedSchedule:
    fingerprint: int
    etag: str
    gzip_body: bytes


def get_rendered_schedule(*, first_date: date, last_date: date) -> RenderedSchedule:
    sessions = list_sessions(first_date=first_date, last_date=last_date)
    schedule_key = f"schedule:{first_date}:{last_date}"
    fingerprint = sessions.aggregate(fingerprint=Sum(ROW_HASH))["fingerprint"] or 0

    schedule: RenderedSchedule | None = cache.get(schedule_key)
    if schedule is None or schedule.fingerprint != fingerprint:
        # The rows have an entry of their own, so a request for an unchanged schedule does not unpickle them.
        rows_key = f"{schedule_key}:rows"
        rows = _refresh_rows(sessions, cached_rows=cache.get(rows_key, []))
        schedule = _join_rows(rows)
        cache.set_many({schedule_key: schedule, rows_key: rows})
    return schedule


def _refresh_rows(sessions: QuerySet[TrainingSession], *, cached_rows: list[RenderedRow]) -> list[RenderedRow]:
    hashed_sessions = sessions.annotate(row_hash=ROW_HASH)
    current_hashes = set(hashed_sessions.order_by().values_list("row_hash", flat=True)) if cached_rows else set()
    rows = {row.session_id: row for row in cached_rows if row.row_hash in current_hashes}

    # A session that changes between the two queries is in the second result, and replaces its cached row.
    for session in hashed_sessions.exclude(row_hash__in=[row.row_hash for row in rows.values()]).iterator(CHUNK_SIZE):
        body = CamelCaseJSONRenderer().render(serialize_session(session))
        rows[session.id.int] = RenderedRow(session.starts_at.timestamp(), session.id.int, session.row_hash, body)
    return sorted(rows.values())


def _join_rows(rows: list[RenderedRow]) -> RenderedSchedule:
    body = b"[%b]" % b",".join(row.body for row in rows)
    return RenderedSchedule(
        # The fingerprint comes from the rendered rows, so a concurrent write cannot make it differ from the body.
        fingerprint=sum(row.row_hash for row in rows),
        etag=f'W/"{hashlib.sha256(body).hexdigest()}"',
        gzip_body=gzip.compress(body, compresslevel=6),
    )
