from datetime import timedelta
from typing import Any

from django.urls import reverse
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from setka.backoffice.forms.sessions import TimetableFilterForm
from setka.backoffice.roles import filter_visible_sessions
from setka.backoffice.selectors import list_week_dates
from setka.backoffice.views.base import PageView
from setka.backoffice.views.objects import MemberPageView, get_roster_url
from setka.schedule.models import Hall, TrainingSession
from setka.schedule.selectors import list_sessions


class TimetableView(PageView):
    template_name = "backoffice/timetable.html"
    title = _("Timetable")
    allows_coaches = True

    def get_session_url(self, session: TrainingSession) -> str:
        return get_roster_url(session.id)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        form = TimetableFilterForm(self.request.GET)
        filters = form.cleaned_data if form.is_valid() else {}
        dates = list_week_dates(filters.get("date") or timezone.localdate())
        sessions = filter_visible_sessions(list_sessions(first_date=dates[0], last_date=dates[-1]), self.user)
        if filters.get("hall"):
            sessions = sessions.filter(hall=filters["hall"])

        return super().get_context_data(
            days=[
                (day, [(session, self.get_session_url(session)) for session in sessions if session.local_date == day])
                for day in dates
            ],
            first_date=dates[0],
            last_date=dates[-1],
            previous_date=dates[0] - timedelta(weeks=1),
            next_date=dates[0] + timedelta(weeks=1),
            today=timezone.localdate(),
            halls=Hall.objects.all(),
            selected_hall=filters.get("hall"),
        )


class SessionChoiceView(MemberPageView, TimetableView):
    """The first step of a booking that starts on the member's page."""

    title = _("Choose a session")
    allows_coaches = False

    def get_session_url(self, session: TrainingSession) -> str:
        return reverse("backoffice:create_booking", args=[session.id, self.member.id])
