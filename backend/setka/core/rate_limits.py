"""Fixed-window rate limits. The counters are in PostgreSQL, so they hold across workers and without Redis."""

import math
from typing import cast

from django.conf import settings
from django.db import connection
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from setka.core.errors import RateLimitedError

# The ORM cannot express an upsert that increments a column and returns the result.
INCREMENT_COUNTER_SQL = """
    INSERT INTO core_ratelimitcounter AS counter (key, request_count, expires_at)
    VALUES (%(key)s, 1, %(expires_at)s)
    ON CONFLICT (key) DO UPDATE SET
        request_count = CASE WHEN counter.expires_at > %(now)s THEN counter.request_count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > %(now)s THEN counter.expires_at ELSE %(expires_at)s END
    RETURNING request_count, expires_at
"""


def enforce_rate_limit(*, scope: str, identifier: str) -> None:
    """Count one request against settings.RATE_LIMITS[scope]. Call it outside a transaction that may roll back."""
    max_request_count, window = settings.RATE_LIMITS[scope]
    now = timezone.now()
    key = salted_hmac(scope, identifier, algorithm="sha256").hexdigest()
    with connection.cursor() as cursor:
        cursor.execute(INCREMENT_COUNTER_SQL, {"key": key, "now": now, "expires_at": now + window})
        request_count, expires_at = cursor.fetchone()
    if request_count > max_request_count:
        raise RateLimitedError(retry_after_seconds=math.ceil((expires_at - now).total_seconds()))


def get_client_address(request: HttpRequest) -> str:
    """Return the address that the trusted proxy saw. X-Forwarded-For entries sent by the client are ignored."""
    return str(BaseThrottle().get_ident(cast("Request", request)))
