from datetime import timedelta

import pytest

from setka.accounts.tests.clients import create_member_client
from setka.accounts.tests.factories import MemberFactory
from setka.accounts.tests.requests import post_login, post_registration, post_reset, post_reset_confirmation
from setka.core.tests.responses import get_outcome

pytestmark = pytest.mark.django_db


@pytest.fixture
def set_limit(settings, now):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}

    def set_scope_limit(scope, request_count):
        settings.RATE_LIMITS = settings.RATE_LIMITS | {scope: (request_count, timedelta(minutes=15))}

    return set_scope_limit


def post_wrong_code(email):
    return post_reset_confirmation(email, "000000")


def test_limited_account_refuses_the_correct_password(set_limit, member):
    set_limit("auth_by_account", 1)
    post_login(member.email, "wrong-password")

    response = post_login(member.email)

    assert get_outcome(response) == (429, "rate_limited")
    assert response["Retry-After"] == "900"


@pytest.mark.parametrize("send_request", [post_login, post_registration, post_reset, post_wrong_code])
def test_account_limit_ignores_letter_case(set_limit, send_request):
    set_limit("auth_by_account", 1)
    send_request("anna@example.com")

    assert send_request(" ANNA@example.com").status_code == 429


def test_account_limit_applies_across_client_addresses(set_limit, member):
    set_limit("auth_by_account", 1)
    post_login(member.email, headers={"X-Forwarded-For": "203.0.113.1"})

    assert post_login(member.email, headers={"X-Forwarded-For": "203.0.113.2"}).status_code == 429


def test_account_limit_does_not_affect_other_accounts(set_limit, member):
    set_limit("auth_by_account", 1)
    post_login("other@example.com")

    assert post_login(member.email).status_code == 200


def test_failed_sign_ins_do_not_block_a_password_reset(set_limit, member):
    set_limit("auth_by_account", 1)
    post_login(member.email, "wrong-password")

    assert post_reset(member.email).status_code == 204


@pytest.mark.parametrize("send_request", [post_login, post_registration, post_reset, post_wrong_code])
def test_address_limit_applies_across_accounts_and_endpoints(set_limit, send_request):
    set_limit("auth_by_address", 1)
    post_login("anna@example.com")

    assert send_request("olga@example.com").status_code == 429


def test_address_limit_does_not_affect_other_addresses(set_limit, member):
    set_limit("auth_by_address", 1)
    post_login(member.email, headers={"X-Forwarded-For": "203.0.113.1"})

    assert post_login(member.email, headers={"X-Forwarded-For": "203.0.113.2"}).status_code == 200


def test_forged_forwarded_address_does_not_reset_the_limit(set_limit, member):
    set_limit("auth_by_address", 1)
    post_login(member.email, headers={"X-Forwarded-For": "198.51.100.1, 203.0.113.1"})

    assert post_login(member.email, headers={"X-Forwarded-For": "198.51.100.2, 203.0.113.1"}).status_code == 429


@pytest.mark.parametrize("email", ["known@example.com", "unknown@example.com"])
def test_code_limit_is_the_same_for_known_and_unknown_addresses(set_limit, email):
    set_limit("code_by_account", 2)
    MemberFactory(email="known@example.com")

    assert [post_reset(email).status_code for _ in range(3)] == [204, 204, 429]


def test_write_limit_counts_refused_writes_on_any_endpoint(set_limit, member_client):
    set_limit("write_by_member", 1)
    member_client.post("/api/v1/bookings", {})

    assert member_client.patch("/api/v1/me", {}).status_code == 429


def test_write_limit_does_not_affect_reads(set_limit, member_client):
    set_limit("write_by_member", 0)

    assert member_client.get("/api/v1/me").status_code == 200


def test_write_limit_does_not_affect_other_members(set_limit, member_client):
    set_limit("write_by_member", 1)
    member_client.patch("/api/v1/me", {})

    assert create_member_client(MemberFactory()).patch("/api/v1/me", {}).status_code == 200
