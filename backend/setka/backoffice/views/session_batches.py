"""Actions on the sessions whose ids are in the query string.

Each session has a transaction of its own: a shared one would lock a session after the previous session's members.
"""

from functools import cached_property
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.http import Http404
from django.shortcuts import get_list_or_404
from django.utils.translation import gettext_lazy as _
from django.utils.translation import ngettext
from django_stubs_ext import StrOrPromise

from setka.backoffice.error_handling import convert_service_errors
from setka.backoffice.navigation import SESSIONS, Link
from setka.backoffice.services.sessions import delete_unused_session
from setka.backoffice.views.base import ActionView
from setka.backoffice.views.objects import get_roster_url
from setka.bookings.selectors import list_session_member_ids
from setka.bookings.services.sessions import cancel_session
from setka.schedule.models import SessionStatus, TrainingSession


class SessionBatchView(ActionView):
    is_destructive = True

    def process_session(self, session: TrainingSession) -> None:
        raise NotImplementedError

    def build_success_message(self, session_count: int) -> str:
        raise NotImplementedError

    @cached_property
    def sessions(self) -> list[TrainingSession]:
        return self.fetch_sessions()

    def fetch_sessions(self) -> list[TrainingSession]:
        try:
            session_ids = [UUID(value) for value in self.request.GET.getlist("id")]
        except ValueError as error:
            raise Http404 from error
        sessions = TrainingSession.objects.select_related("hall", "level", "coach").order_by("starts_at", "id")
        return get_list_or_404(sessions, id__in=session_ids)

    def get_breadcrumbs(self) -> list[Link]:
        return [SESSIONS]

    def run_action(self, form: Any) -> StrOrPromise:
        sessions = self.fetch_sessions()
        failures = []
        for session in sessions:
            try:
                with convert_service_errors(), transaction.atomic():
                    self.process_session(session)
            except ValidationError as error:
                failures.append(f"{session}: {error.messages[0]}")
        if not failures:
            return self.build_success_message(len(sessions))
        if len(failures) < len(sessions):
            failures.append(self.build_success_message(len(sessions) - len(failures)))
        raise ValidationError(failures)


class CancelSessionsView(SessionBatchView):
    template_name = "backoffice/cancel_sessions.html"
    submit_label = _("Cancel and notify players")

    @property
    def recipient_count(self) -> int:
        return len({member_id for session in self.sessions for member_id in list_session_member_ids(session)})

    def get_title(self) -> StrOrPromise:
        return _("Cancel session") if len(self.sessions) == 1 else _("Cancel sessions")

    def get_parent_url(self) -> str:
        return get_roster_url(self.sessions[0].id) if len(self.sessions) == 1 else super().get_parent_url()

    def process_session(self, session: TrainingSession) -> None:
        if session.status == SessionStatus.SCHEDULED:
            cancel_session(session_id=session.id)
            self.log_action(session, _("Cancelled the session."))

    def build_success_message(self, session_count: int) -> str:
        message = ngettext("%(count)d session is cancelled.", "%(count)d sessions are cancelled.", session_count)
        return message % {"count": session_count}


class DeleteSessionsView(SessionBatchView):
    template_name = "backoffice/session_batch.html"
    title = _("Delete unused sessions")
    submit_label = _("Delete")
    description = _(
        "Use this for sessions entered by mistake. They disappear from the app. "
        "A session that anyone has signed up for is kept."
    )

    def process_session(self, session: TrainingSession) -> None:
        delete_unused_session(session_id=session.id)
        self.log_action(session, _("Deleted the session."))

    def build_success_message(self, session_count: int) -> str:
        message = ngettext("%(count)d session is deleted.", "%(count)d sessions are deleted.", session_count)
        return message % {"count": session_count}
