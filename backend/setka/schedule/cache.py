"""The rendered schedule, cached in each process.

Each request compares the entry with a fingerprint of the rows' ids and versions, so nothing needs invalidating.
"""

import gzip
import hashlib
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from django.core.cache import cache
from django.db.models import DecimalField, Func, Sum
from djangorestframework_camel_case.render import CamelCaseJSONRenderer

from setka.schedule.selectors import list_sessions
from setka.schedule.serializers import SessionSerializer


@dataclass(frozen=True)
class RenderedSchedule:
    fingerprint: Decimal | None
    etag: str
    body: bytes
    gzip_body: bytes


def get_rendered_schedule(*, first_date: date, last_date: date) -> RenderedSchedule:
    cache_key = f"schedule:{first_date}:{last_date}"
    fingerprint = _query_fingerprint(first_date, last_date)
    cached_schedule: RenderedSchedule | None = cache.get(cache_key)
    if cached_schedule is not None and cached_schedule.fingerprint == fingerprint:
        return cached_schedule

    sessions = list_sessions(first_date=first_date, last_date=last_date)
    body = CamelCaseJSONRenderer().render(SessionSerializer(sessions, many=True).data)
    etag = f'W/"{hashlib.sha256(body).hexdigest()}"'
    schedule = RenderedSchedule(fingerprint, etag, body, gzip.compress(body, compresslevel=6))
    # A write that committed during rendering makes the body newer than the fingerprint.
    if _query_fingerprint(first_date, last_date) == fingerprint:
        cache.set(cache_key, schedule)
    return schedule


def _query_fingerprint(first_date: date, last_date: date) -> Decimal | None:
    row_hash = Func("id", "version", function="uuid_hash_extended", output_field=DecimalField())
    sessions = list_sessions(first_date=first_date, last_date=last_date)
    fingerprint: Decimal | None = sessions.aggregate(fingerprint=Sum(row_hash))["fingerprint"]
    return fingerprint
