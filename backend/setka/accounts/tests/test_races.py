from functools import partial
from unittest.mock import patch

import pytest
from django.contrib.auth.hashers import make_password
from django.utils.crypto import constant_time_compare

from setka.accounts.locking import lock_member
from setka.accounts.models import Member, TokenGrant, User, VerificationCode
from setka.accounts.tests.factories import MemberFactory
from setka.accounts.tests.requests import (
    generate_wrong_code,
    post_login,
    post_registration,
    post_reset,
    post_reset_confirmation,
    read_emailed_code,
    request_reset_code,
)
from setka.core.tests.concurrency import run_blocked_by, run_concurrently
from setka.core.tests.responses import count_outcomes, get_outcome

pytestmark = pytest.mark.django_db(transaction=True)


def test_concurrent_registrations_create_one_account(mailoutbox):
    responses = run_concurrently([post_registration] * 8)

    assert count_outcomes(responses) == {(201, None): 1, (409, "email_taken"): 7}
    assert (User.objects.count(), Member.objects.count(), len(mailoutbox)) == (1, 1, 1)


def test_address_registered_during_password_hashing_returns_email_taken(mailoutbox):
    def register_address_and_hash(password):
        MemberFactory(email="olga@example.com")
        return make_password(password)

    with patch("setka.accounts.services.registration.make_password", register_address_and_hash):
        response = post_registration("olga@example.com")

    assert get_outcome(response) == (409, "email_taken")
    assert mailoutbox == []


def test_concurrent_registrations_with_a_code_link_one_account():
    member = MemberFactory(user=None)
    post_registration(member.email)

    responses = run_concurrently([partial(post_registration, member.email, code=read_emailed_code())] * 4)

    assert count_outcomes(responses)[201, None] == 1
    assert TokenGrant.objects.get().user.member == member


def test_only_5_of_12_concurrent_attempts_are_compared_with_the_code(member):
    wrong_code = generate_wrong_code(request_reset_code(member.email))

    with patch("setka.accounts.services.codes.constant_time_compare", wraps=constant_time_compare) as compare:
        responses = run_concurrently([partial(post_reset_confirmation, member.email, wrong_code)] * 12)

    assert count_outcomes(responses) == {(400, "invalid_code"): 12}
    assert len(compare.call_args_list) == 5


def test_concurrent_confirmations_redeem_the_code_once(member):
    code = request_reset_code(member.email)

    responses = run_concurrently([partial(post_reset_confirmation, member.email, code)] * 5)

    assert count_outcomes(responses) == {(200, None): 1, (400, "invalid_code"): 4}


def test_concurrent_reset_requests_leave_one_code(member):
    responses = run_concurrently([partial(post_reset, member.email)] * 5)

    assert count_outcomes(responses) == {(204, None): 5}
    assert VerificationCode.objects.count() == 1


def test_login_fails_when_the_password_changes_during_it(member):
    def change_password():
        lock_member(member.id)
        User.objects.update(password=make_password("changed-password"))

    response = run_blocked_by(change_password, partial(post_login, member.email))

    assert get_outcome(response) == (401, "invalid_credentials")


def test_login_fails_when_the_member_is_deactivated_during_it(now, member):
    deactivate_member = partial(Member.objects.update, deactivated_at=now)

    response = run_blocked_by(deactivate_member, partial(post_login, member.email))

    assert get_outcome(response) == (401, "invalid_credentials")


def test_no_code_is_created_when_the_member_is_deactivated_during_the_request(now, member):
    deactivate_member = partial(Member.objects.update, deactivated_at=now)

    run_blocked_by(deactivate_member, partial(post_reset, member.email))

    assert not VerificationCode.objects.exists()
