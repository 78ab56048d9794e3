from typing import Any

from django.contrib import messages
from django.core.exceptions import ValidationError
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django.utils.translation import ngettext
from django_stubs_ext import StrOrPromise

from setka.backoffice.forms.sessions import WeekCopyForm
from setka.backoffice.navigation import TIMETABLE, Link
from setka.backoffice.services.week_copy import MAX_NEW_SESSION_COUNT, create_session_copies, plan_week_copy
from setka.backoffice.views.base import ActionView
from setka.backoffice.views.objects import build_timetable_link


class WeekCopyView(ActionView):
    """GET with week_count in the query string displays the preview, and POST to the same URL confirms it."""

    template_name = "backoffice/week_copy.html"
    form_class = WeekCopyForm
    title = _("Copy week")

    @property
    def limit_message(self) -> str:
        message = _("At most %(count)d sessions can be created at once. Copy fewer weeks first, then the rest.")
        return message % {"count": MAX_NEW_SESSION_COUNT}

    def get_breadcrumbs(self) -> list[Link]:
        return [TIMETABLE]

    def get_form_kwargs(self) -> dict[str, Any]:
        if "week_count" in self.request.GET:
            return {"data": self.request.GET}
        return {"initial": {"source_date": timezone.localdate(), "week_count": 1, **self.request.GET.dict()}}

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        context = super().get_context_data(**kwargs)
        if not context["form"].is_valid():
            return context
        weeks = plan_week_copy(**context["form"].cleaned_data)
        new_count = sum(len(week.new_copies) for week in weeks)
        return context | {"weeks": weeks, "new_count": new_count, "exceeds_limit": new_count > MAX_NEW_SESSION_COUNT}

    def run_action(self, form: WeekCopyForm) -> StrOrPromise:
        weeks = plan_week_copy(**form.cleaned_data)
        if sum(len(week.new_copies) for week in weeks) > MAX_NEW_SESSION_COUNT:
            raise ValidationError(self.limit_message)

        sessions = create_session_copies(weeks)
        if sessions:
            self.log_action(sessions[0], _("Copied a week, starting with this session."))
            self.success_url = build_timetable_link(sessions[0]).url
        skipped_count = sum(len(week.copies) - week.duplicate_count for week in weeks) - len(sessions)
        if skipped_count > 0:
            warning = _("Not copied because the time is taken or has passed: %(count)d.")
            messages.warning(self.request, warning % {"count": skipped_count})
        message = ngettext("%(count)d session is created.", "%(count)d sessions are created.", len(sessions))
        return message % {"count": len(sessions)}
