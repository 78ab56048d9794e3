"""The context of the home page."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from django.http import HttpRequest
from django.utils import timezone
from django.utils.translation import gettext as _

from setka.backoffice.navigation import MEMBERS, ORDERS, SETTINGS, TRANSACTIONS, Link
from setka.backoffice.roles import filter_visible_sessions, get_staff_user
from setka.backoffice.selectors import list_active_passes, list_deletion_requests, list_stuck_orders, sum_payments
from setka.billing.models import PaymentMethod
from setka.billing.selectors import list_pending_refunds
from setka.core.selectors import get_school
from setka.schedule.models import SessionStatus
from setka.schedule.selectors import list_sessions

COACH_LOOKAHEAD = timedelta(days=7)


@dataclass(frozen=True)
class Alert:
    link: Link
    item_count: int


def build_home_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    user = get_staff_user(request)
    today = timezone.localdate()
    sessions = filter_visible_sessions(list_sessions(first_date=today, last_date=today), user)
    context |= {"title": _("Today"), "today": today, "sessions": sessions}
    if not user.is_superuser:
        next_sessions = list_sessions(first_date=today + timedelta(days=1), last_date=today + COACH_LOOKAHEAD)
        return context | {"next_sessions": filter_visible_sessions(next_sessions, user)}

    scheduled_sessions = [session for session in sessions if session.status == SessionStatus.SCHEDULED]
    return context | {
        "session_count": len(scheduled_sessions),
        "booked_count": sum(session.booked_count for session in scheduled_sessions),
        "capacity": sum(session.capacity for session in scheduled_sessions),
        "payment_total": sum_payments(today),
        "active_pass_count": list_active_passes().count(),
        "alerts": list_alerts(),
    }


def list_alerts() -> list[Alert]:
    school = get_school()
    refunds_url = f"{TRANSACTIONS.url}?kind__exact=refund&status__exact=pending&order__payment_method__exact="
    alerts = [
        Alert(
            Link(_("Deletion requests"), f"{MEMBERS.url}?account=deletion_requested", "person_remove"),
            list_deletion_requests().count(),
        ),
        Alert(
            Link(_("Refunds to pay at the desk"), refunds_url + PaymentMethod.DESK, "payments"),
            list_pending_refunds(PaymentMethod.DESK).count(),
        ),
        Alert(
            Link(_("Card refunds in progress"), refunds_url + PaymentMethod.CARD, "credit_card"),
            list_pending_refunds(PaymentMethod.CARD).count(),
        ),
        Alert(Link(_("Stuck orders"), f"{ORDERS.url}?attention=stuck", "hourglass_top"), list_stuck_orders().count()),
        Alert(
            Link(_("Add the school's phone or e-mail"), SETTINGS.url, "call"), int(not (school.phone or school.email))
        ),
        Alert(Link(_("Add the privacy policy address"), SETTINGS.url, "policy"), int(not school.privacy_policy_url)),
    ]
    return [alert for alert in alerts if alert.item_count > 0]
