"""The last e-mail to a member, sent just before the address is erased."""

import logging
from datetime import timedelta
from smtplib import SMTPException

from django.db.models import Q, QuerySet, Sum
from django.utils import timezone, translation
from django.utils.translation import gettext

from setka.accounts.models import Member
from setka.billing.models import PaymentMethod, Transaction, TransactionKind, TransactionStatus
from setka.billing.selectors import list_pending_refunds
from setka.core.mail import MAIL_ERRORS, send_email
from setka.core.money import format_price
from setka.privacy.models import DeletionEmail

logger = logging.getLogger(__name__)

REFERENCE_LENGTH = 8
# Counted from deactivation. After it, an undeliverable e-mail no longer delays the erasure.
EMAIL_RETRY_PERIOD = timedelta(hours=3)


def send_deletion_email(member: Member) -> None:
    if not member.email or DeletionEmail.objects.filter(member=member).exists():
        return
    with translation.override(member.language):
        subject = gettext("Your Setka account has been deleted")
        body = _build_body(member)
    try:
        send_email(recipient=member.email, subject=subject, body=body)
    except MAIL_ERRORS as error:
        if member.deactivated_at and timezone.now() < member.deactivated_at + EMAIL_RETRY_PERIOD:
            # The text of an SMTP error can contain the recipient, which must stay out of the log.
            raise SMTPException(type(error).__name__) from None
        logger.error("Abandoned the deletion e-mail of member.id=%s: %s", member.id, type(error).__name__)
    else:
        DeletionEmail.objects.get_or_create(member=member)


def _build_body(member: Member) -> str:
    paragraphs = [
        gettext(
            "We have deleted your account and cancelled any upcoming bookings free of charge. "
            "Your name, phone and e-mail are being erased, so this is our last message. "
            "Payment and visit records stay in the school’s books without your name."
        )
    ]
    card_refunds = member.transactions.filter(
        Q(status=TransactionStatus.PENDING) | Q(occurred_at__gte=member.deactivated_at),
        kind=TransactionKind.REFUND,
        order__payment_method=PaymentMethod.CARD,
    )
    if card_amount := _sum_amounts(card_refunds):
        text = gettext("We are returning %(amount)s to the card you paid with.")
        paragraphs.append(text % {"amount": format_price(card_amount)})
    if desk_amount := _sum_amounts(list_pending_refunds(PaymentMethod.DESK).filter(member=member)):
        text = gettext("A refund of %(amount)s is waiting at the school’s desk. Show this e-mail to collect it.")
        paragraphs.append(text % {"amount": format_price(desk_amount)})
    text = gettext("Your reference: %(reference)s. Keep it: the school can find your payments only by this reference.")
    paragraphs.append(text % {"reference": member.id.hex[:REFERENCE_LENGTH].upper()})
    return "\n\n".join(paragraphs)


def _sum_amounts(transactions: QuerySet[Transaction]) -> int:
    return int(transactions.aggregate(total=Sum("amount", default=0))["total"])
