from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import patch

import pytest

from setka.accounts.models import CodePurpose, TokenGrant, VerificationCode
from setka.accounts.services.tokens import issue_tokens
from setka.accounts.tasks import delete_expired_credentials, send_unsent_verification_codes, send_welcome_email
from setka.accounts.tests.factories import MemberFactory
from setka.accounts.tests.requests import read_emailed_code

pytestmark = pytest.mark.django_db


def create_unsent_code(expires_at):
    return MemberFactory().verification_codes.create(
        purpose=CodePurpose.RESET_PASSWORD, language="en", expires_at=expires_at
    )


def test_unsent_code_is_sent_once_when_the_task_runs_twice(now, mailoutbox):
    code = create_unsent_code(expires_at=now + timedelta(minutes=10))

    send_unsent_verification_codes()
    send_unsent_verification_codes()

    assert [email.to for email in mailoutbox] == [[code.member.email]]


def test_expired_code_is_not_sent(now, mailoutbox):
    create_unsent_code(expires_at=now)

    send_unsent_verification_codes()

    assert mailoutbox == []


def test_code_is_sent_after_a_mail_server_failure(now):
    code = create_unsent_code(expires_at=now + timedelta(minutes=10))
    with patch("setka.core.mail.send_mail", side_effect=SMTPException):
        send_unsent_verification_codes()

    send_unsent_verification_codes()

    assert read_emailed_code() == code.digits


def test_deactivated_member_receives_no_welcome_email(now, mailoutbox):
    send_welcome_email(MemberFactory(deactivated_at=now).id)

    assert mailoutbox == []


def test_cleanup_deletes_only_expired_codes_when_run_twice(now):
    create_unsent_code(expires_at=now)
    valid_code = create_unsent_code(expires_at=now + timedelta(seconds=1))

    delete_expired_credentials()
    delete_expired_credentials()

    assert VerificationCode.objects.get() == valid_code


def test_cleanup_deletes_only_expired_grants_when_run_twice(now, time_machine, member):
    issue_tokens(MemberFactory().user)
    time_machine.shift(timedelta(days=90))
    issue_tokens(member.user)

    delete_expired_credentials()
    delete_expired_credentials()

    assert TokenGrant.objects.get().user == member.user
