"""Fragments shared by the templates and the list columns."""

import re

from django import template
from django.db.models import TextChoices
from django.urls import reverse
from django.utils.html import format_html
from django.utils.translation import gettext as _
from django_stubs_ext import StrOrPromise

from setka.accounts.models import Member
from setka.backoffice.search import get_member_reference
from setka.billing.models import Order, OrderStatus, PaymentMethod, Transaction, TransactionKind, TransactionStatus
from setka.bookings.models import Booking, BookingStatus
from setka.core.money import format_price
from setka.passes.models import Pass
from setka.schedule.models import Level, SessionStatus, TrainingSession

LEVEL_COLOR_COUNT = 4
# Keys are the values of the status enums. Any other status is neutral.
STATUS_TONES = {
    **dict.fromkeys(["active", "attended", "completed", "paid"], "success"),
    **dict.fromkeys(["booked", "refunded", "scheduled"], "info"),
    **dict.fromkeys(["pending", "pending_payment"], "warning"),
    **dict.fromkeys(["cancelled", "cancelled_by_school", "failed", "no_show"], "danger"),
}

register = template.Library()
register.filter(format_price)
register.filter(get_member_reference)


@register.filter
def format_phone(phone: str) -> str:
    return re.sub(r"^\+7(\d{3})(\d{3})(\d{2})(\d{2})$", r"+7 \1 \2-\3-\4", phone)


@register.filter
def format_cash_flow(transaction: Transaction) -> str:
    """Sign the amount from the school's side: a payment is positive and a refund is negative."""
    sign = "+" if transaction.kind == TransactionKind.PAYMENT else "\N{MINUS SIGN}"
    return sign + format_price(abs(transaction.amount))


@register.filter
def get_initials(name: str) -> str:
    return "".join(word[0] for word in name.split()[:2]).upper()


@register.filter
def get_level_class(level: Level) -> str:
    return f"level-{(level.order - 1) % LEVEL_COLOR_COUNT}"


@register.simple_tag
def render_icon(name: str) -> str:
    return format_html('<span class="material-symbols-outlined" aria-hidden="true">{}</span>', name)


def render_pill(label: StrOrPromise, tone: str) -> str:
    return format_html('<span class="pill tone-{}">{}</span>', tone, label)


@register.simple_tag
def render_status(instance: Booking | Order | Pass | TrainingSession | Transaction) -> str:
    status: TextChoices
    match instance:
        case Booking():
            status = BookingStatus(instance.status)
        case Order():
            status = OrderStatus(instance.status)
        case Pass():
            status = instance.current_status
        case TrainingSession():
            status = SessionStatus(instance.status)
        case Transaction():
            status = TransactionStatus(instance.status)
    return render_pill(status.label, STATUS_TONES.get(status, "neutral"))


@register.simple_tag
def render_account_state(member: Member) -> str:
    if member.anonymized_at is not None:
        return render_pill(_("Data erased"), "neutral")
    if not member.is_active:
        return render_pill(_("Being deleted"), "danger")
    if member.deletion_requested_at is not None:
        return render_pill(_("Deletion requested"), "danger")
    if member.user_id is None:
        return render_pill(_("Not in the app yet"), "neutral")
    if member.email_verified_at is None:
        return render_pill(_("E-mail not verified"), "info")
    return render_pill(_("E-mail verified"), "success")


@register.simple_tag
def render_occupancy(session: TrainingSession) -> str:
    if session.status == SessionStatus.CANCELLED:
        return render_status(session)
    label = _("%(count)s of %(total)s") % {"count": session.booked_count, "total": session.capacity}
    waitlist_label = _("%(count)d waiting") % {"count": session.waitlist_count}
    return format_html(
        '<span class="occupancy"><progress value="{}" max="{}" class="{}" aria-hidden="true"></progress>'
        "<span>{}</span>{}</span>",
        session.booked_count,
        session.capacity,
        "is-full" if session.remaining_capacity == 0 else "",
        label,
        render_pill(waitlist_label, "warning") if session.waitlist_count and not session.has_started else "",
    )


@register.simple_tag
def render_refund_button(transaction: Transaction) -> str:
    state = (transaction.kind, transaction.status, transaction.order.payment_method)
    if state != (TransactionKind.REFUND, TransactionStatus.PENDING, PaymentMethod.DESK):
        return ""
    return render_row_button(_("Confirm refund"), reverse("backoffice:confirm_refund", args=[transaction.id]))


def render_row_button(label: str, url: str) -> str:
    return format_html('<a class="action is-small" href="{}">{}</a>', url, label)


@register.simple_tag
def render_member_link(member: Member) -> str:
    return format_html('<a class="link" href="{}">{}</a>', reverse("backoffice:member", args=[member.id]), member)
