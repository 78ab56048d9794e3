from functools import cached_property
from typing import Any

from django.http import HttpResponse
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from setka.backoffice.forms.sessions import SessionForm, build_session_initial
from setka.backoffice.navigation import TIMETABLE, Link
from setka.backoffice.views.base import AtomicActionView
from setka.backoffice.views.objects import SessionPageView, build_timetable_link
from setka.bookings.selectors import list_session_member_ids
from setka.bookings.services.sessions import has_time_or_hall_changed, update_session
from setka.core.selectors import get_school
from setka.schedule.services import create_session


class CreateSessionView(AtomicActionView):
    template_name = "backoffice/session_form.html"
    form_class = SessionForm
    title = _("New session")
    submit_label = _("Save")

    def get_breadcrumbs(self) -> list[Link]:
        return [TIMETABLE]

    def get_initial(self) -> dict[str, Any]:
        return {
            "date": self.request.GET.get("date", timezone.localdate()),
            "single_price": get_school().refund_session_price,
        }

    def run_action(self, form: SessionForm) -> StrOrPromise:
        session = create_session(form.build_details())
        self.log_action(session, _("Added the session."))
        self.success_url = build_timetable_link(session).url
        return _("The session is on the timetable: %(session)s.") % {"session": session}


class UpdateSessionView(SessionPageView, AtomicActionView):
    template_name = "backoffice/session_form.html"
    form_class = SessionForm
    title = _("Edit session")
    submit_label = _("Save")

    @cached_property
    def recipient_count(self) -> int:
        return len(list_session_member_ids(self.session))

    def get_initial(self) -> dict[str, Any]:
        return build_session_initial(self.session)

    def form_valid(self, form: SessionForm) -> HttpResponse:
        sends_notifications = self.recipient_count > 0 and has_time_or_hall_changed(self.session, form.build_details())
        if sends_notifications and "is_confirmed" not in self.request.POST:
            return self.render_to_response(self.get_context_data(form=form, needs_confirmation=True))
        return super().form_valid(form)

    def run_action(self, form: SessionForm) -> StrOrPromise:
        session = update_session(session_id=self.session.id, details=form.build_details())
        self.log_action(session, _("Edited the session."))
        return _("The changes are saved.")
