import time
from functools import partial
from uuid import uuid4

import pytest
from rest_framework.test import APIClient

from dev.faults.registry import fault_registry
from setka.accounts.services.tokens import issue_tokens
from setka.accounts.tests.clients import create_member_client
from setka.accounts.tests.factories import MemberFactory
from setka.core.tests.concurrency import run_concurrently
from setka.core.tests.responses import count_outcomes, get_invalid_fields, get_outcome

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def delete_faults():
    yield
    fault_registry.delete_faults()


def post_fault(**fields):
    return APIClient().post("/dev/faults", {"method": "GET", "path": "/api/v1/halls"} | fields)


def add_fault(**fields):
    assert post_fault(**fields).status_code == 204


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [(401, "not_authenticated"), (409, "full"), (500, "server_error"), (503, "server_busy")],
)
def test_fault_returns_the_default_error_of_its_status(guest_client, status, expected_code):
    add_fault(status=status)

    assert get_outcome(guest_client.get("/api/v1/halls")) == (status, expected_code)


def test_fault_returns_the_real_message_in_the_request_language(guest_client):
    add_fault(status=409, code="booking_closed")

    response = guest_client.get("/api/v1/halls", headers={"Accept-Language": "ru"})

    assert response.json() == {"code": "booking_closed", "message": "Запись на эту тренировку закрыта."}


def test_pass_not_eligible_fault_has_a_reason(guest_client):
    add_fault(status=409, code="pass_not_eligible")

    assert guest_client.get("/api/v1/halls").json()["message"] == "This pass has no sessions left."


def test_fault_response_has_cors_headers(guest_client):
    add_fault(status=500)

    response = guest_client.get("/api/v1/halls", headers={"Origin": "http://localhost:8081"})

    assert (response.status_code, response["Access-Control-Allow-Origin"]) == (500, "http://localhost:8081")


@pytest.mark.parametrize(("fields", "expected"), [({}, [503, 200, 200]), ({"count": 2}, [503, 503, 200])])
def test_fault_applies_count_times(guest_client, fields, expected):
    add_fault(status=503, **fields)

    assert [guest_client.get("/api/v1/halls").status_code for _ in range(3)] == expected


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_consume_exactly_count_faults():
    add_fault(status=503, count=3)

    responses = run_concurrently([partial(APIClient().get, "/api/v1/halls") for _ in range(8)])

    assert count_outcomes(responses) == {(503, "server_busy"): 3, (200, None): 5}


@pytest.mark.parametrize("fields", [{"method": "POST"}, {"path": "/levels"}, {"path": "/hall"}])
def test_fault_ignores_other_routes(guest_client, fields):
    add_fault(status=500, **fields)

    assert guest_client.get("/api/v1/halls").status_code == 200


def test_path_may_omit_the_api_prefix_and_contain_a_wildcard(guest_client):
    add_fault(status=500, path="/sessions/*")

    assert guest_client.get(f"/api/v1/sessions/{uuid4()}?unused=1").status_code == 500


def test_failed_request_has_no_effect(member_client):
    add_fault(status=500, method="PATCH", path="/me")

    member_client.patch("/api/v1/me", {"name": "Olga Petrova"})

    assert member_client.get("/api/v1/me").json()["name"] == "Anna Kuznetsova"


def test_delayed_request_runs_after_the_delay(member_client):
    add_fault(delaySeconds=0.3, method="PATCH", path="/me")
    start_time = time.monotonic()

    response = member_client.patch("/api/v1/me", {"name": "Olga Petrova"})

    assert time.monotonic() - start_time >= 0.3
    assert response.json()["name"] == "Olga Petrova"


def test_member_fault_applies_only_to_that_member(member, member_client, guest_client):
    add_fault(status=500, memberId=member.id)
    clients = [guest_client, create_member_client(MemberFactory()), member_client]

    assert [client.get("/api/v1/halls").status_code for client in clients] == [200, 200, 500]


def test_member_fault_identifies_a_refresh_request_by_its_refresh_token(member, guest_client):
    add_fault(status=401, method="POST", path="/auth/refresh", memberId=member.id)
    tokens = [issue_tokens(MemberFactory().user).refresh_token, issue_tokens(member.user).refresh_token]

    responses = [guest_client.post("/api/v1/auth/refresh", {"refreshToken": token}) for token in tokens]

    assert [response.status_code for response in responses] == [200, 401]


def test_delete_removes_every_fault(member, member_client, guest_client):
    add_fault(status=500)
    add_fault(status=503, memberId=member.id)

    guest_client.delete("/dev/faults")

    assert member_client.get("/api/v1/halls").status_code == 200


def test_delete_with_member_id_keeps_other_faults(member, member_client, guest_client):
    add_fault(status=503, memberId=member.id)
    add_fault(status=500)

    guest_client.delete(f"/dev/faults?memberId={member.id}")

    assert member_client.get("/api/v1/halls").status_code == 500


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({}, "status"),
        ({"status": 418}, "status"),
        ({"code": "full", "delaySeconds": 1}, "status"),
        ({"status": 409, "code": "unknown"}, "code"),
        ({"status": 500, "code": "full"}, "code"),
        ({"status": 500, "count": 0}, "count"),
        ({"status": 500, "path": "/halls?unused=1"}, "path"),
        ({"status": 500, "memberId": "1"}, "memberId"),
        ({"delaySeconds": -1}, "delaySeconds"),
    ],
)
def test_invalid_fault_returns_400(fields, invalid_field):
    assert get_invalid_fields(post_fault(**fields)) == {invalid_field}
