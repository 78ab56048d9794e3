"""The columns and rows of each XLSX export."""

from django.db.models import QuerySet
from django.http import HttpResponse
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import pgettext

from setka.backoffice.search import get_member_reference
from setka.backoffice.selectors import get_roster
from setka.backoffice.workbooks import CellValue, build_workbook_response
from setka.billing.models import OrderKind, Transaction
from setka.core.money import convert_to_roubles
from setka.schedule.models import TrainingSession

MAX_EXPORT_ROW_COUNT = 20_000


def export_transactions(transactions: QuerySet[Transaction]) -> HttpResponse:
    """Amounts are signed from the school's side: a payment is positive and a refund is negative."""
    return build_workbook_response(
        filename=f"transactions-{timezone.localdate()}.xlsx",
        headers=[
            _("Date"),
            _("Member"),
            _("Reference"),
            _("Description"),
            _("Payment method"),
            _("Status"),
            _("Amount, ₽"),
        ],
        rows=map(_build_transaction_row, transactions.prefetch_related(None).select_related("member", "order")),
    )


def export_roster(session: TrainingSession) -> HttpResponse:
    roster = get_roster(session)
    single_visit = str(OrderKind.SINGLE_VISIT.label)
    entries = [
        *(
            (booking.member, str(booking.member_pass or single_visit), booking.get_status_display())
            for booking in (*roster.bookings, *roster.cancelled_bookings)
        ),
        *((reservation.member, single_visit, _("Paying now")) for reservation in roster.reservations),
        *((entry.member, "", _("Waitlist")) for entry in roster.waitlist_entries),
    ]
    return build_workbook_response(
        filename=f"roster-{timezone.localtime(session.starts_at):%Y-%m-%d-%H%M}.xlsx",
        headers=[_("Member"), _("Phone"), _("Pass"), _("Status"), pgettext("training", "Session")],
        rows=([str(member), member.phone, payment, status, str(session)] for member, payment, status in entries),
    )


def _build_transaction_row(transaction: Transaction) -> list[CellValue]:
    return [
        transaction.occurred_at,
        str(transaction.member),
        get_member_reference(transaction.member_id),
        transaction.description,
        transaction.order.get_payment_method_display(),
        transaction.get_status_display(),
        convert_to_roubles(-transaction.amount),
    ]
