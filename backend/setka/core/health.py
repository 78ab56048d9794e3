from http import HTTPStatus

from django.conf import settings
from django.db import OperationalError, connection
from django.http import HttpRequest, JsonResponse
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from redis import Redis, RedisError


@require_safe
@never_cache
def report_health(request: HttpRequest) -> JsonResponse:
    """Only PostgreSQL determines the status code, because signing in, booking and paying work without Redis."""
    availability = {"database": _is_database_available(), "redis": _is_redis_available()}
    return JsonResponse(
        availability, status=HTTPStatus.OK if availability["database"] else HTTPStatus.SERVICE_UNAVAILABLE
    )


def _is_database_available() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except OperationalError:
        return False
    return True


def _is_redis_available() -> bool:
    timeout = settings.REDIS_TIMEOUT_SECONDS
    try:
        with Redis.from_url(settings.REDIS_URL, socket_connect_timeout=timeout, socket_timeout=timeout) as client:
            client.ping()
    except RedisError:
        return False
    return True
