from datetime import timedelta

import pytest
from django.db import connection

from setka.core.errors import RateLimitedError
from setka.core.models import RateLimitCounter
from setka.core.rate_limits import enforce_rate_limit, get_client_address
from setka.core.tasks import delete_expired_rate_limit_counters
from setka.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

WINDOW = timedelta(minutes=1)


@pytest.fixture(autouse=True)
def configure_limits(settings):
    settings.RATE_LIMITS = {"first": (2, WINDOW), "second": (2, WINDOW)}


def send_request(scope="first", identifier="anna@example.com"):
    """Return whether the request is allowed."""
    try:
        enforce_rate_limit(scope=scope, identifier=identifier)
    except RateLimitedError:
        return False
    return True


def exhaust_limit():
    assert [send_request(), send_request()] == [True, True]


def test_request_above_the_limit_reports_the_rest_of_the_window(now, time_machine):
    exhaust_limit()
    time_machine.shift(20.5)

    with pytest.raises(RateLimitedError, match="retry_after_seconds=40"):
        enforce_rate_limit(scope="first", identifier="anna@example.com")


@pytest.mark.parametrize(("elapsed_seconds", "is_allowed"), [(59, False), (60, True)])
def test_limit_resets_when_the_window_ends(now, time_machine, elapsed_seconds, is_allowed):
    exhaust_limit()
    time_machine.shift(elapsed_seconds)

    assert send_request() is is_allowed


def test_refused_request_does_not_extend_the_window(now, time_machine):
    exhaust_limit()
    time_machine.shift(59)
    send_request()
    time_machine.shift(1)

    assert send_request()


@pytest.mark.parametrize("arguments", [{"scope": "second"}, {"identifier": "olga@example.com"}])
def test_each_scope_and_identifier_has_its_own_counter(arguments):
    exhaust_limit()

    assert send_request(**arguments)


def test_counter_does_not_store_the_identifier():
    send_request(identifier="anna@example.com")

    assert "anna" not in RateLimitCounter.objects.get().key


def test_counter_table_is_unlogged():
    with connection.cursor() as cursor:
        cursor.execute("SELECT relpersistence FROM pg_class WHERE relname = 'core_ratelimitcounter'")

        assert cursor.fetchone() == ("u",)


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_do_not_exceed_the_limit():
    assert run_concurrently([send_request] * 8).count(True) == 2


def test_cleanup_task_deletes_only_expired_counters_when_run_twice(now, time_machine):
    send_request(identifier="expired")
    time_machine.shift(WINDOW)
    send_request(identifier="current")

    delete_expired_rate_limit_counters()
    delete_expired_rate_limit_counters()

    assert RateLimitCounter.objects.get().expires_at == now + 2 * WINDOW


@pytest.mark.parametrize(("proxy_count", "expected"), [(0, "192.0.2.1"), (1, "203.0.113.7")])
def test_client_address_ignores_entries_sent_by_the_client(rf, settings, proxy_count, expected):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": proxy_count}
    request = rf.get("/", REMOTE_ADDR="192.0.2.1", headers={"X-Forwarded-For": "198.51.100.9, 203.0.113.7"})

    assert get_client_address(request) == expected
