import json
from uuid import uuid4

import pytest

from setka.core.parsers import MAX_BODY_BYTES
from setka.core.tests.responses import get_invalid_fields, get_outcome

FIELD_NAMES = ["email", "password", "name", "phone", "consent", "code", "refreshToken", "sessionId", "passId", "kind"]
ENDPOINTS = [
    ("POST", "auth/register"),
    ("POST", "auth/login"),
    ("POST", "auth/refresh"),
    ("POST", "auth/logout"),
    ("POST", "auth/reset"),
    ("POST", "auth/reset/confirm"),
    ("PATCH", "me"),
    ("POST", "bookings"),
    ("POST", f"bookings/{uuid4()}/reschedule"),
    ("POST", "waitlist-entries"),
    ("POST", "orders"),
]


def send_body(client, body, method="PATCH", path="me"):
    return client.generic(method, f"/api/v1/{path}", body, content_type="application/json")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b'{"name": ', id="truncated"),
        pytest.param(b"[]", id="array"),
        pytest.param(b"null", id="null"),
        pytest.param(b'{"name": "\xff\xfe"}', id="invalid UTF-8"),
        pytest.param(b'{"name": "a\x00b"}', id="unescaped NUL"),
        pytest.param(b'{"name": "Anna \\ud800"}', id="unpaired surrogate"),
        pytest.param(b'{"name": NaN}', id="NaN"),
        pytest.param(b'{"name": 1e999}', id="float overflow"),
        pytest.param(b'{"name": ' + b"9" * 5000 + b"}", id="5000 digits"),
        pytest.param(b'{"name": ' + b"[" * 5000 + b"]" * 5000 + b"}", id="5000 nested arrays"),
    ],
)
def test_malformed_body_returns_400(member_client, body):
    assert get_outcome(send_body(member_client, body)) == (400, "malformed_body")


@pytest.mark.parametrize("value", [None, "", "a\x00b@example.com", "\ud800", [], [["a"]], {"a": 1}], ids=ascii)
def test_invalid_field_value_returns_400_on_every_endpoint(member_client, value):
    body = json.dumps(dict.fromkeys(FIELD_NAMES, value))

    statuses = {path: send_body(member_client, body, method, path).status_code for method, path in ENDPOINTS}

    assert statuses == dict.fromkeys(statuses, 400)


def test_nesting_near_the_recursion_limit_returns_400(member_client):
    bodies = ['{"kind": ' + "[" * depth + "]" * depth + "}" for depth in range(850, 1000)]

    assert {send_body(member_client, body, "POST", "orders").status_code for body in bodies} == {400}


def test_surrogate_pair_is_accepted(member_client):
    assert send_body(member_client, '{"name": "Anna \\ud83c\\udfd0"}').json()["name"] == "Anna 🏐"


@pytest.mark.parametrize(
    ("byte_count", "expected"), [(MAX_BODY_BYTES, (200, None)), (MAX_BODY_BYTES + 1, (413, "body_too_large"))]
)
def test_body_size_limit(member_client, byte_count, expected):
    assert get_outcome(send_body(member_client, "{}".ljust(byte_count))) == expected


def test_empty_body_names_the_required_fields(guest_client):
    assert get_invalid_fields(send_body(guest_client, "", "POST", "auth/login")) == {"email", "password"}


def test_form_body_returns_415(member_client):
    response = member_client.patch("/api/v1/me", {"name": "Olga"}, format="multipart")

    assert get_outcome(response) == (415, "unsupported_media_type")
