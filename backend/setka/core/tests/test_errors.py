from unittest.mock import Mock

import pytest
from django.db import OperationalError

from setka.core.tests.responses import get_invalid_fields, get_outcome


@pytest.mark.parametrize(
    ("language", "expected_message"),
    [
        ("en-GB", "Sign in to continue."),
        ("ru-RU,ru;q=0.9,en;q=0.8", "Войдите, чтобы продолжить."),
        ("de", "Sign in to continue."),
        (";;;", "Sign in to continue."),
    ],
)
def test_error_message_follows_accept_language(guest_client, language, expected_message):
    response = guest_client.get("/api/v1/me", headers={"Accept-Language": language})

    assert response.json() == {"code": "not_authenticated", "message": expected_message}


@pytest.mark.parametrize(
    ("language", "message", "field_message"),
    [
        ("en", "Some of the details are not valid.", "Enter +7 followed by 10 digits."),
        ("ru", "Некоторые данные указаны неверно.", "Введите +7 и ещё 10 цифр."),
    ],
)
def test_validation_error_lists_messages_by_field(member_client, language, message, field_message):
    response = member_client.patch("/api/v1/me", {"phone": "12345"}, headers={"Accept-Language": language})

    assert response.json() == {"code": "invalid_input", "message": message, "fields": {"phone": [field_message]}}


def test_validation_error_names_fields_in_camel_case(member_client):
    assert get_invalid_fields(member_client.post("/api/v1/bookings", {})) == {"sessionId", "passId"}


def test_401_names_the_bearer_scheme(guest_client):
    assert guest_client.get("/api/v1/me")["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize("path", ["v1/unknown", "v1/halls/", "v2/halls", "v1/sessions/12", "v1/coaches/%00", "v1/%ff"])
@pytest.mark.parametrize("method", ["GET", "POST"])
def test_unknown_path_or_malformed_id_returns_404(guest_client, method, path):
    assert get_outcome(guest_client.generic(method, f"/api/{path}")) == (404, "not_found")


@pytest.mark.parametrize("method", ["PUT", "OPTIONS"])
def test_unsupported_method_returns_405(guest_client, method):
    assert get_outcome(guest_client.generic(method, "/api/v1/halls")) == (405, "method_not_allowed")


def test_unsupported_accept_header_returns_406(guest_client):
    assert get_outcome(guest_client.get("/api/v1/halls", headers={"Accept": "text/csv"})) == (406, "not_acceptable")


def test_disallowed_host_returns_400(guest_client):
    assert get_outcome(guest_client.get("/api/v1/halls", headers={"Host": "other.example"})) == (400, "invalid_input")


def test_too_many_query_parameters_return_400(guest_client):
    assert get_outcome(guest_client.get("/api/v1/sessions?" + "a=1&" * 1001)) == (400, "invalid_input")


def test_unexpected_exception_returns_500_without_its_details(guest_client, monkeypatch):
    monkeypatch.setattr("setka.core.views.get_school", Mock(side_effect=RuntimeError("internal detail")))
    guest_client.raise_request_exception = False

    response = guest_client.get("/api/v1/school", headers={"Accept-Language": "ru"})

    assert response.status_code == 500
    assert response.json() == {"code": "server_error", "message": "У нас что-то пошло не так. Попробуйте ещё раз."}


def test_database_failure_returns_503(guest_client, monkeypatch):
    monkeypatch.setattr("setka.core.views.get_school", Mock(side_effect=OperationalError))

    assert get_outcome(guest_client.get("/api/v1/school")) == (503, "server_busy")
