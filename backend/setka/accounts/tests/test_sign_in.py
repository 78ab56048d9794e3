from base64 import urlsafe_b64encode
from datetime import timedelta

import jwt
import pytest
from django.utils import timezone

from setka.accounts.models import Member, User
from setka.accounts.services.tokens import issue_tokens
from setka.accounts.tests.factories import MemberFactory, UserFactory
from setka.accounts.tests.requests import get_profile, post_login, post_logout, post_refresh
from setka.core.tests.responses import get_outcome

pytestmark = pytest.mark.django_db

INVALID_CREDENTIALS = (401, "invalid_credentials")
NOT_AUTHENTICATED = (401, "not_authenticated")


@pytest.fixture
def tokens(now, member):
    return issue_tokens(member.user)


def test_login_ignores_case_and_whitespace_in_the_address():
    member = MemberFactory(email="anna@example.com")

    response = post_login(" Anna@Example.com ")

    assert get_profile(response.json()["accessToken"]).json()["id"] == str(member.id)


def test_login_response_is_not_cacheable(member):
    assert post_login(member.email)["Cache-Control"] == "no-store"


def test_login_records_the_language(member):
    post_login(member.email, headers={"Accept-Language": "ru-RU"})

    assert Member.objects.get().language == "ru"


def test_wrong_password_and_unknown_address_return_the_same_error(member):
    wrong_password_response = post_login(member.email, "wrong-password")

    assert get_outcome(wrong_password_response) == INVALID_CREDENTIALS
    assert post_login("unknown@example.com").content == wrong_password_response.content


def test_staff_account_cannot_sign_in():
    assert get_outcome(post_login(UserFactory(is_staff=True).email)) == INVALID_CREDENTIALS


@pytest.mark.parametrize("fields", [{"user": None}, {"user__is_active": False}, {"deactivated_at": timezone.now()}])
def test_member_without_an_active_account_cannot_sign_in(fields):
    assert get_outcome(post_login(MemberFactory(**fields).email)) == INVALID_CREDENTIALS


@pytest.mark.parametrize(("age", "status"), [(timedelta(minutes=15, seconds=-1), 200), (timedelta(minutes=15), 401)])
def test_access_token_lasts_15_minutes(tokens, time_machine, age, status):
    time_machine.shift(age)

    assert get_profile(tokens.access_token).status_code == status


@pytest.mark.parametrize(("age", "status"), [(timedelta(days=90, seconds=-1), 200), (timedelta(days=90), 401)])
def test_refresh_token_lasts_90_days(tokens, time_machine, age, status):
    time_machine.shift(age)

    assert post_refresh(tokens.refresh_token).status_code == status


def test_refresh_replaces_an_expired_access_token(tokens, time_machine):
    time_machine.shift(timedelta(days=1))

    assert get_profile(post_refresh(tokens.refresh_token).json()["accessToken"]).status_code == 200


def test_refresh_token_does_not_rotate(tokens):
    post_refresh(tokens.refresh_token)

    assert post_refresh(tokens.refresh_token).json()["refreshToken"] == tokens.refresh_token


def test_token_types_are_not_interchangeable(tokens):
    assert get_outcome(get_profile(tokens.refresh_token)) == NOT_AUTHENTICATED
    assert get_outcome(post_refresh(tokens.access_token)) == NOT_AUTHENTICATED


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 64, "HS256"), (None, "none")], ids=["other key", "unsigned"])
def test_token_without_the_server_signature_returns_401(tokens, key, algorithm):
    claims = jwt.decode(tokens.access_token, options={"verify_signature": False})

    assert get_outcome(get_profile(jwt.encode(claims, key, algorithm))) == NOT_AUTHENTICATED


@pytest.mark.parametrize(
    "token",
    ["a", "a.b.c", "two words", "\xff", pytest.param(urlsafe_b64encode(b"[" * 3000).decode() + ".e30.", id="nested")],
)
@pytest.mark.parametrize("send_request", [get_profile, post_refresh, post_logout])
def test_malformed_token_returns_401(send_request, token):
    assert get_outcome(send_request(token)) == NOT_AUTHENTICATED


def test_logout_revokes_both_tokens(tokens):
    post_logout(tokens.refresh_token)

    assert get_outcome(post_refresh(tokens.refresh_token)) == NOT_AUTHENTICATED
    assert get_outcome(get_profile(tokens.access_token)) == NOT_AUTHENTICATED


def test_logout_keeps_other_devices_signed_in(member, tokens):
    post_logout(issue_tokens(member.user).refresh_token)

    assert get_profile(tokens.access_token).status_code == 200


def test_logout_is_idempotent(tokens):
    assert [post_logout(tokens.refresh_token).status_code for _ in range(2)] == [204, 204]


def test_token_of_a_disabled_user_returns_401(tokens):
    User.objects.update(is_active=False)

    assert get_outcome(get_profile(tokens.access_token)) == NOT_AUTHENTICATED


def test_token_of_a_user_without_a_member_returns_401(member, tokens):
    member.delete()

    assert get_outcome(get_profile(tokens.access_token)) == NOT_AUTHENTICATED


def test_invalid_token_does_not_block_public_data(guest_client):
    assert guest_client.get("/api/v1/sessions", headers={"Authorization": "Bearer a.b.c"}).status_code == 200
