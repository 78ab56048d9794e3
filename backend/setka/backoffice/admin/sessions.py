from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse, reverse_lazy
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.html import format_html
from django.utils.translation import gettext_lazy as _

from setka.backoffice.admin.base import ReadOnlyAdmin
from setka.backoffice.admin.columns import build_price_column
from setka.backoffice.admin.filters import SessionPeriodFilter
from setka.backoffice.navigation import Link
from setka.backoffice.site import site
from setka.backoffice.templatetags.backoffice import get_level_class, render_occupancy
from setka.schedule.models import TrainingSession

# The ids go in a query string, and gunicorn limits a request line to 4094 bytes.
MAX_BATCH_SIZE = 100


@admin.register(TrainingSession, site=site)
class SessionAdmin(ReadOnlyAdmin):
    detail_url_name = "backoffice:roster"
    list_display = [
        "render_time",
        "render_level",
        "hall",
        "coach",
        "render_places",
        build_price_column("single_price", _("Single-visit price")),
    ]
    list_filter = [SessionPeriodFilter, "hall", "level", "coach", "status"]
    list_links = [
        Link(_("Copy week"), reverse_lazy("backoffice:copy_week"), "content_copy"),
        Link(_("New session"), reverse_lazy("backoffice:create_session"), "add"),
    ]
    list_select_related = ["hall", "level", "coach"]
    date_hierarchy = "starts_at"
    ordering = ["starts_at", "id"]
    actions = ["cancel_sessions", "delete_sessions"]

    @admin.display(description=_("Time"), ordering="starts_at")
    def render_time(self, session: TrainingSession) -> str:
        start = date_format(timezone.localtime(session.starts_at), "D, j E Y, H:i")
        return f"{start}–{timezone.localtime(session.ends_at):%H:%M}"

    @admin.display(description=_("Level"), ordering="level")
    def render_level(self, session: TrainingSession) -> str:
        return format_html('<span class="level-name {}">{}</span>', get_level_class(session.level), session.level)

    @admin.display(description=_("Places booked"), ordering="booked_count")
    def render_places(self, session: TrainingSession) -> str:
        return render_occupancy(session)

    @admin.action(description=_("Cancel sessions"), permissions=["view"])
    def cancel_sessions(self, request: HttpRequest, sessions: QuerySet[TrainingSession]) -> HttpResponse | None:
        return redirect_to_confirmation(request, sessions, "backoffice:cancel_sessions")

    @admin.action(description=_("Delete unused sessions"), permissions=["view"])
    def delete_sessions(self, request: HttpRequest, sessions: QuerySet[TrainingSession]) -> HttpResponse | None:
        return redirect_to_confirmation(request, sessions, "backoffice:delete_sessions")


def redirect_to_confirmation(
    request: HttpRequest, sessions: QuerySet[TrainingSession], url_name: str
) -> HttpResponse | None:
    session_ids = [session.id.hex for session in sessions[: MAX_BATCH_SIZE + 1]]
    if len(session_ids) > MAX_BATCH_SIZE:
        messages.error(request, _("Select at most %(count)d sessions at once.") % {"count": MAX_BATCH_SIZE})
        return None
    return redirect(reverse(url_name, query={"id": session_ids}))
