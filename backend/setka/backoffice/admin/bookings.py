from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy

from setka.backoffice.admin.base import MemberDataAdmin
from setka.backoffice.admin.columns import render_member_column, render_status_column
from setka.backoffice.site import site
from setka.billing.models import OrderKind
from setka.bookings.models import Booking


@admin.register(Booking, site=site)
class BookingAdmin(MemberDataAdmin):
    detail_url_name = "backoffice:member"
    detail_id_field = "member_id"
    list_display = ["render_session", render_member_column, "render_payment", render_status_column]
    list_display_links = None
    list_filter = ["status", "session__hall", "session__coach"]
    # Joins would also run for the rows that OFFSET skips, so related rows are prefetched for the page.
    list_select_related = ()
    ordering = ["-session__starts_at", "-id"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        bookings = super().get_queryset(request)
        return bookings.prefetch_related("member", "member_pass", "session__hall", "session__level")

    @admin.display(description=pgettext_lazy("training", "Session"), ordering="session__starts_at")
    def render_session(self, booking: Booking) -> str:
        roster_url = reverse("backoffice:roster", args=[booking.session_id])
        return format_html('<a class="link" href="{}">{}</a>', roster_url, booking.session)

    @admin.display(description=_("Pass"))
    def render_payment(self, booking: Booking) -> str:
        return str(booking.member_pass or OrderKind.SINGLE_VISIT.label)
