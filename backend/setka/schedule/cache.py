"""The rendered schedule, cached in each process.

Each request compares the entry with a fingerprint of the rows' ids and versions, so nothing needs invalidating.
"""

import gzip
import hashlib
from dataclasses import dataclass
from datetime import date

from django.core.cache import cache
from django.db.models import BigIntegerField, Func, QuerySet, Sum
from djangorestframework_camel_case.render import CamelCaseJSONRenderer

from setka.schedule.models import TrainingSession
from setka.schedule.selectors import list_sessions
from setka.schedule.serializers import SessionSerializer

ROW_HASH = Func("id", "version", function="uuid_hash_extended", output_field=BigIntegerField())


@dataclass(frozen=True)
class RenderedSchedule:
    fingerprint: int
    etag: str
    body: bytes
    gzip_body: bytes


def get_rendered_schedule(*, first_date: date, last_date: date) -> RenderedSchedule:
    sessions = list_sessions(first_date=first_date, last_date=last_date)
    cache_key = f"schedule:{first_date}:{last_date}"
    fingerprint = sessions.aggregate(fingerprint=Sum(ROW_HASH, default=0))["fingerprint"]

    schedule: RenderedSchedule | None = cache.get(cache_key)
    if schedule is None or schedule.fingerprint != fingerprint:
        schedule = _render_schedule(sessions)
        cache.set(cache_key, schedule)
    return schedule


def _render_schedule(sessions: QuerySet[TrainingSession]) -> RenderedSchedule:
    # One query yields both the body and its fingerprint, so a concurrent write cannot make them differ.
    rows = list(sessions.annotate(row_hash=ROW_HASH))
    body = CamelCaseJSONRenderer().render(SessionSerializer(rows, many=True).data)
    return RenderedSchedule(
        fingerprint=sum(row.row_hash for row in rows),
        etag=f'W/"{hashlib.sha256(body).hexdigest()}"',
        body=body,
        gzip_body=gzip.compress(body, compresslevel=6),
    )
