from datetime import timedelta

import pytest
from django.test import Client

from setka.accounts.tests.factories import PASSWORD, UserFactory
from setka.accounts.tests.requests import post_login
from setka.backoffice.tests.pages import read_text

pytestmark = pytest.mark.django_db


def post_sign_in(email, password=PASSWORD, address="192.0.2.1"):
    return Client(REMOTE_ADDR=address).post("/admin/login/", {"username": email, "password": password})


def exhaust_attempts(email):
    for _ in range(5):
        post_sign_in(email, "wrong-password")


def test_sign_in_ignores_email_case_and_opens_home_page(administrator):
    assert post_sign_in(administrator.email.upper()).url == "/admin/"


def test_player_account_cannot_sign_in(member):
    assert "this is not a staff account" in read_text(post_sign_in(member.email))


def test_deactivated_staff_account_cannot_sign_in():
    user = UserFactory(is_staff=True, is_active=False)

    assert "Wrong e-mail or password" in read_text(post_sign_in(user.email))


def test_five_failures_lock_out_the_correct_password(administrator):
    exhaust_attempts(administrator.email)

    response = post_sign_in(administrator.email)

    assert response.status_code == 429
    assert "paused for 15 minutes" in read_text(response)


def test_failures_are_counted_across_email_spellings(administrator):
    exhaust_attempts(administrator.email.upper())

    assert post_sign_in(administrator.email).status_code == 429


def test_lockout_ends_after_15_minutes(administrator, now, time_machine):
    exhaust_attempts(administrator.email)

    time_machine.shift(timedelta(minutes=15, seconds=1))

    assert post_sign_in(administrator.email).status_code == 302


def test_lockout_does_not_affect_another_account_at_the_same_address(administrator, coach):
    exhaust_attempts(administrator.email)

    assert post_sign_in(coach.user.email).status_code == 302


def test_lockout_does_not_affect_the_same_account_at_another_address(administrator):
    exhaust_attempts(administrator.email)

    assert post_sign_in(administrator.email, address="192.0.2.2").status_code == 302


def test_lockout_does_not_affect_the_api(member):
    exhaust_attempts(member.email)

    assert post_login(member.email).status_code == 200


def test_successful_sign_in_resets_the_failure_count(administrator):
    for password in [*["wrong-password"] * 4, PASSWORD, *["wrong-password"] * 4]:
        post_sign_in(administrator.email, password)

    assert post_sign_in(administrator.email).status_code == 302


def test_sign_out_returns_to_sign_in(administrator_client):
    assert administrator_client.post("/admin/logout/").url == "/admin/login/"
