"""The text of each notification kind, in the active language and the school's time zone."""

from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone
from django.utils.formats import date_format
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from setka.core.money import format_price
from setka.notifications.models import Notification, NotificationKind


@dataclass(frozen=True)
class MessageTemplate:
    title: StrOrPromise
    body: StrOrPromise
    # Replaces a body that contains an amount. A push can reach a locked or signed-out phone.
    push_body: StrOrPromise | None = None


@dataclass(frozen=True)
class Message:
    title: str
    body: str
    push_body: str


TEMPLATES = {
    NotificationKind.SESSION_CANCELLED: MessageTemplate(
        _("Session cancelled"),
        _(
            "The school has cancelled the session on %(date)s at %(time)s (%(hall)s). "
            "If you had booked it, the session goes back to your pass or your payment is refunded."
        ),
    ),
    NotificationKind.SESSION_CHANGED: MessageTemplate(
        _("Session time or hall changed"),
        _(
            "The session is now on %(date)s at %(time)s (%(hall)s). "
            "If you are booked and it no longer suits you, you can cancel free until it starts."
        ),
    ),
    NotificationKind.WAITLIST_BOOKED: MessageTemplate(
        _("You are booked from the waitlist"),
        _(
            "A place opened up on %(date)s at %(time)s (%(hall)s), and we booked it with your pass. "
            "You can cancel free until the session starts."
        ),
    ),
    NotificationKind.WAITLIST_CAPACITY_AVAILABLE: MessageTemplate(
        _("A place is free"),
        _("A place opened up on %(date)s at %(time)s (%(hall)s). The first player to book gets it."),
    ),
    NotificationKind.WAITLIST_SKIPPED_NO_PASS: MessageTemplate(
        _("We could not book your place"),
        _(
            "A place opened up on %(date)s at %(time)s (%(hall)s), but none of your passes fits this session. "
            "You are no longer on the waitlist."
        ),
    ),
    NotificationKind.WAITLIST_SKIPPED_OVERLAP: MessageTemplate(
        _("We could not book your place"),
        _(
            "A place opened up on %(date)s at %(time)s (%(hall)s), but you have another booking at that time. "
            "You are no longer on the waitlist."
        ),
    ),
    NotificationKind.CARD_REFUND: MessageTemplate(
        _("Refund on its way"),
        _("We are returning %(amount)s to the card you paid with. Your bank may take a few days to show it."),
        push_body=_("We are returning the money to the card you paid with."),
    ),
    NotificationKind.DESK_REFUND: MessageTemplate(
        _("Collect your refund"),
        _("Your refund of %(amount)s is waiting at the school’s desk."),
        push_body=_("Your refund is waiting at the school’s desk."),
    ),
    NotificationKind.UNFULFILLED_ORDER_REFUND: MessageTemplate(
        _("Your visit was not booked"),
        _("We could no longer book the session when your payment arrived. We are returning %(amount)s to your card."),
        push_body=_("We could no longer book the session when your payment arrived. We are returning the money."),
    ),
    NotificationKind.NEWS_PUBLISHED: MessageTemplate(_("School news"), "%(title)s"),
}


def render_message(notification: Notification) -> Message:
    template = TEMPLATES[NotificationKind(notification.kind)]
    values = dict(notification.context)
    if "starts_at" in values:
        starts_at = timezone.localtime(datetime.fromisoformat(values["starts_at"]))
        values.update(date=date_format(starts_at, "j E"), time=date_format(starts_at, "H:i"))
    if "amount" in values:
        values["amount"] = format_price(values["amount"])
    body = str(template.body) % values
    return Message(title=str(template.title), body=body, push_body=str(template.push_body or body))
