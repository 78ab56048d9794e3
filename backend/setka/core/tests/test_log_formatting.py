import logging
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.db import IntegrityError

from setka.accounts.models import Member
from setka.accounts.services.tokens import issue_tokens
from setka.accounts.tasks import send_welcome_email
from setka.core.log_formatting import RedactingFormatter

logger = logging.getLogger(__name__)


@pytest.fixture
def read_log(caplog):
    return lambda: "\n".join(map(RedactingFormatter().format, caplog.records))


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("<anna.k+club@example.com>", "<[redacted]>"),
        ("+79161234567", "[redacted]"),
        ("GET /admin/accounts/member/?q=Anna+Kuznetsova", "GET /admin/accounts/member/?[redacted]"),
        ("order.id=0b9f6c1e-7a53-4f0e-9d57-791612345678", "order.id=0b9f6c1e-7a53-4f0e-9d57-791612345678"),
    ],
)
def test_only_personal_data_is_removed_from_a_message(read_log, value, expected):
    logger.error("Failed: %s", value)

    assert read_log().endswith(f"Failed: {expected}")


def test_token_is_removed_from_a_message(read_log, member):
    logger.error("Invalid header: Bearer %s", issue_tokens(member.user).access_token)

    assert read_log().endswith("Invalid header: Bearer [redacted]")


def test_constraint_violation_is_logged_without_the_row(read_log, member):
    with pytest.raises(IntegrityError, match=member.name) as raised:
        Member.objects.update(email="UPPERCASE")

    logger.error("Request failed", exc_info=raised.value)

    assert "psycopg.errors.CheckViolation" in read_log()
    assert member.name not in read_log()


def test_failed_task_is_logged_without_the_smtp_reply(read_log, member):
    error = SMTPRecipientsRefused({member.email: (550, f"No mailbox for {member.name}".encode())})

    with patch("setka.core.mail.send_mail", side_effect=error):
        send_welcome_email.delay(member.id)

    assert "smtplib.SMTPRecipientsRefused" in read_log()
    assert member.name not in read_log()
    assert member.email not in read_log()
