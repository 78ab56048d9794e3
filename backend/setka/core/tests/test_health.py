import socket

import pytest
from django.db import OperationalError, connection

pytestmark = pytest.mark.django_db


def get_health(client):
    response = client.get("/health")
    return response.status_code, response.json()


def test_health_returns_200_when_both_services_respond(client):
    assert get_health(client) == (200, {"database": True, "redis": True})


def test_health_returns_200_when_redis_does_not_respond(client, settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.REDIS_URL = f"redis://127.0.0.1:{listener.getsockname()[1]}/0"

        assert get_health(client) == (200, {"database": True, "redis": False})


def test_health_returns_503_when_the_database_fails(client):
    def fail_query(*arguments):
        raise OperationalError

    with connection.execute_wrapper(fail_query):
        assert get_health(client) == (503, {"database": False, "redis": True})
