import re
from datetime import timedelta

import pytest
from django.test import Client
from pytest_django.asserts import assertContains, assertNotContains

from setka.accounts.models import CodePurpose, Member
from setka.accounts.services.codes import request_code
from setka.core.models import SCHOOL_ID, School

pytestmark = pytest.mark.django_db(transaction=True)

URL = "/delete-account"
SCRIPT = "<script>alert(1)</script>"


def extract_code(email):
    return re.search(r"\d{6}", email.body)[0]


def is_deletion_requested(member):
    return Member.objects.get(id=member.id).deletion_requested_at is not None


def test_emailed_code_records_the_request(client, member, mailoutbox):
    client.post(URL, {"email": f" {member.email.upper()} "})
    assert not is_deletion_requested(member)

    response = client.post(URL, {"email": member.email, "code": extract_code(mailoutbox[0])})

    assertContains(response, "Request sent")
    assert is_deletion_requested(member)


def test_password_reset_code_is_refused(client, member, mailoutbox):
    request_code(email=member.email, purpose=CodePurpose.RESET_PASSWORD, language="en")

    response = client.post(URL, {"email": member.email, "code": extract_code(mailoutbox[0])})

    assertContains(response, "This code is wrong or has expired.", status_code=400)
    assert not is_deletion_requested(member)


def test_unknown_address_gets_the_same_pages(client, member, mailoutbox):
    def submit_form(email, **fields):
        response = client.post(URL, {"email": email, **fields})
        return response.status_code, re.sub(
            r'name="csrfmiddlewaretoken" value="\w+"', "", response.text.replace(email, "")
        )

    assert submit_form("unknown@example.com") == submit_form(member.email)
    [email] = mailoutbox
    wrong_code = "111111" if extract_code(email) == "000000" else "000000"
    assert submit_form("unknown@example.com", code=wrong_code) == submit_form(member.email, code=wrong_code)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, "This field is required."),
        ({"email": "anna\0@example.com"}, "Enter a valid email address."),
        ({"email": "anna@example.com", "code": "12"}, "Enter the 6 digits from the e-mail."),
    ],
)
def test_invalid_input_shows_an_error(client, fields, expected):
    assertContains(client.post(URL, fields), expected, status_code=400)


@pytest.mark.parametrize(
    ("scope", "extra_fields"),
    [("auth_by_address", {}), ("code_by_account", {}), ("auth_by_account", {"code": "123456"})],
)
def test_submissions_are_rate_limited(client, settings, scope, extra_fields):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {scope: (1, timedelta(hours=1))}
    fields = {"email": "unknown@example.com"} | extra_fields
    client.post(URL, fields)

    assertContains(client.post(URL, fields), "Too many attempts.", status_code=429)


def test_submission_without_csrf_token_is_refused(member):
    assert Client(enforce_csrf_checks=True).post(URL, {"email": member.email}).status_code == 403


@pytest.mark.parametrize("fields", [{"email": SCRIPT}, {"email": SCRIPT, "code": SCRIPT}])
def test_markup_stays_text(client, fields):
    School.objects.update_or_create(id=SCHOOL_ID, defaults={"name": SCRIPT})

    response = client.post(URL, fields)

    assertContains(response, "&lt;script&gt;alert(1)", status_code=400)
    assertNotContains(response, "<script>", status_code=400)


def test_page_uses_the_language_of_the_browser(client):
    assertContains(client.get(URL, headers={"Accept-Language": "ru"}), "Удаление аккаунта")


def test_language_parameter_sets_the_language_of_the_code_email(client, member):
    client.post(f"{URL}?language=ru", {"email": member.email})

    assert member.verification_codes.get().language == "ru"
