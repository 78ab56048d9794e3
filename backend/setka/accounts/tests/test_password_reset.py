from datetime import timedelta

import pytest

from setka.accounts.models import CodePurpose, Member
from setka.accounts.services.codes import request_code
from setka.accounts.services.members import set_verified_email
from setka.accounts.services.tokens import issue_tokens
from setka.accounts.tests.factories import PASSWORD, MemberFactory, UserFactory
from setka.accounts.tests.requests import (
    NEW_PASSWORD,
    generate_wrong_code,
    get_profile,
    post_login,
    post_refresh,
    post_reset,
    post_reset_confirmation,
    read_emailed_code,
    request_reset_code,
)
from setka.core.tests.responses import get_invalid_fields, get_outcome

# E-mails are sent after commit.
pytestmark = pytest.mark.django_db(transaction=True)

INVALID_CODE = (400, "invalid_code")


def test_known_and_unknown_addresses_receive_the_same_response(member):
    responses = [post_reset(member.email), post_reset("unknown@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b""), (204, b"")]


def test_address_without_an_active_member_account_receives_no_code(now, mailoutbox):
    owners = [MemberFactory(user=None), MemberFactory(deactivated_at=now), UserFactory(is_staff=True)]

    for owner in owners:
        post_reset(owner.email)

    assert mailoutbox == []


def test_code_is_sent_in_the_request_language(member, mailoutbox):
    post_reset(member.email, headers={"Accept-Language": "ru"})

    assert [(email.to, email.subject) for email in mailoutbox] == [([member.email], "Код для сброса пароля")]


def test_reset_replaces_the_password(member):
    post_reset_confirmation(member.email, request_reset_code(member.email))

    assert post_login(member.email, NEW_PASSWORD).status_code == 200
    assert post_login(member.email, PASSWORD).status_code == 401


def test_reset_signs_the_member_in(member):
    response = post_reset_confirmation(member.email, request_reset_code(member.email))

    assert get_profile(response.json()["accessToken"]).status_code == 200


def test_reset_revokes_earlier_tokens(member):
    tokens = issue_tokens(member.user)

    post_reset_confirmation(member.email, request_reset_code(member.email))

    assert get_profile(tokens.access_token).status_code == 401
    assert post_refresh(tokens.refresh_token).status_code == 401


def test_reset_keeps_the_tokens_of_other_members(member):
    tokens = issue_tokens(MemberFactory().user)

    post_reset_confirmation(member.email, request_reset_code(member.email))

    assert get_profile(tokens.access_token).status_code == 200


def test_reset_verifies_the_address(now, member):
    post_reset_confirmation(member.email, request_reset_code(member.email))

    assert Member.objects.get().email_verified_at == now


def test_code_is_single_use(member):
    code = request_reset_code(member.email)
    post_reset_confirmation(member.email, code)

    assert get_outcome(post_reset_confirmation(member.email, code)) == INVALID_CODE


@pytest.mark.parametrize(
    ("age", "expected"), [(timedelta(minutes=15, seconds=-1), (200, None)), (timedelta(minutes=15), INVALID_CODE)]
)
def test_code_lasts_15_minutes(now, time_machine, member, age, expected):
    code = request_reset_code(member.email)
    time_machine.shift(age)

    assert get_outcome(post_reset_confirmation(member.email, code)) == expected


@pytest.mark.parametrize(("failure_count", "expected"), [(4, (200, None)), (5, INVALID_CODE)])
def test_code_allows_5_attempts(member, failure_count, expected):
    code = request_reset_code(member.email)
    for _ in range(failure_count):
        post_reset_confirmation(member.email, generate_wrong_code(code))

    assert get_outcome(post_reset_confirmation(member.email, code)) == expected


def test_new_code_replaces_the_earlier_one(member):
    codes = [request_reset_code(member.email), request_reset_code(member.email)]

    assert [post_reset_confirmation(member.email, code).status_code for code in codes] == [400, 200]


def test_invalid_password_does_not_consume_the_code(member):
    code = request_reset_code(member.email)

    assert get_invalid_fields(post_reset_confirmation(member.email, code, password="short")) == {"password"}
    assert post_reset_confirmation(member.email, code).status_code == 200


def test_code_for_another_purpose_is_invalid(member):
    request_code(email=member.email, purpose=CodePurpose.REQUEST_DELETION, language="en")

    assert get_outcome(post_reset_confirmation(member.email, read_emailed_code())) == INVALID_CODE


def test_code_is_invalid_after_deactivation(now, member):
    code = request_reset_code(member.email)
    Member.objects.update(deactivated_at=now)

    assert get_outcome(post_reset_confirmation(member.email, code)) == INVALID_CODE


def test_code_is_invalid_after_staff_correct_the_address(member):
    code = request_reset_code(member.email)
    set_verified_email(member_id=member.id, email="corrected@example.com")

    assert get_outcome(post_reset_confirmation("corrected@example.com", code)) == INVALID_CODE


def test_confirmation_for_an_unknown_address_returns_invalid_code():
    assert get_outcome(post_reset_confirmation("unknown@example.com", "123456")) == INVALID_CODE
