from django.contrib import admin, messages
from django.contrib.admin.options import IncorrectLookupParameters
from django.core.exceptions import PermissionDenied
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import URLPattern, path, reverse
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from setka.backoffice.admin.base import MemberDataAdmin
from setka.backoffice.admin.columns import (
    build_date_column,
    build_price_column,
    render_description_column,
    render_member_column,
    render_status_column,
)
from setka.backoffice.admin.filters import StuckOrderFilter
from setka.backoffice.exports import MAX_EXPORT_ROW_COUNT, export_transactions
from setka.backoffice.navigation import TRANSACTIONS
from setka.backoffice.site import site
from setka.backoffice.templatetags.backoffice import format_cash_flow, render_refund_button, render_row_button
from setka.billing.models import Order, OrderStatus, Transaction


@admin.register(Transaction, site=site)
class TransactionAdmin(MemberDataAdmin):
    detail_url_name = "backoffice:member"
    detail_id_field = "member_id"
    change_list_template = "backoffice/transaction_list.html"
    list_display = [
        build_date_column("occurred_at", _("Date")),
        render_member_column,
        render_description_column,
        "render_payment_method",
        "render_amount",
        render_status_column,
        "render_action",
    ]
    list_display_links = None
    list_filter = ["kind", "status", "order__payment_method"]
    list_select_related = ["member", "order"]
    date_hierarchy = "occurred_at"
    ordering = ["-occurred_at", "-id"]
    search_help_text = _("Name, phone, e-mail or refund reference")

    def get_urls(self) -> list[URLPattern]:
        export_view = self.admin_site.admin_view(self.export_list)
        return [path("export/", export_view, name="billing_transaction_export"), *super().get_urls()]

    def export_list(self, request: HttpRequest) -> HttpResponse:
        """Export the rows that match the list's filters and search."""
        if not self.has_view_permission(request):
            raise PermissionDenied
        try:
            changelist = self.get_changelist_instance(request)
        except IncorrectLookupParameters as error:
            raise Http404 from error
        if changelist.result_count > MAX_EXPORT_ROW_COUNT:
            messages.error(request, _("An export holds at most 20,000 transactions. Choose a year or a month first."))
            return redirect(f"{TRANSACTIONS.url}?{request.GET.urlencode()}")
        return export_transactions(changelist.queryset)

    @admin.display(description=_("Payment method"))
    def render_payment_method(self, transaction: Transaction) -> str:
        return transaction.order.get_payment_method_display()

    @admin.display(description=_("Amount"), ordering="-amount")
    def render_amount(self, transaction: Transaction) -> str:
        return format_cash_flow(transaction)

    @admin.display(description="", empty_value="")
    def render_action(self, transaction: Transaction) -> str:
        return render_refund_button(transaction)


@admin.register(Order, site=site)
class OrderAdmin(MemberDataAdmin):
    detail_url_name = "backoffice:member"
    detail_id_field = "member_id"
    list_display = [
        build_date_column("created_at", _("Date")),
        render_member_column,
        render_description_column,
        "payment_method",
        build_price_column("amount", _("Amount")),
        render_status_column,
        "render_action",
    ]
    list_display_links = None
    list_filter = [StuckOrderFilter, "status", "kind", "payment_method"]
    list_select_related = ["member"]
    ordering = ["-created_at", "-id"]

    @admin.display(description="", empty_value="")
    def render_action(self, order: Order) -> str:
        if order.status not in (OrderStatus.PENDING, OrderStatus.FAILED):
            return ""
        return render_row_button(gettext("Check payment"), reverse("backoffice:check_payment", args=[order.id]))
