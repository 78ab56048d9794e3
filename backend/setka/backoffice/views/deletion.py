from typing import Any

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from setka.backoffice.forms.members import DeletionForm
from setka.backoffice.selectors import list_active_passes
from setka.backoffice.views.base import AtomicActionView
from setka.backoffice.views.objects import MemberPageView
from setka.bookings.selectors import list_future_bookings
from setka.core.selectors import get_school
from setka.privacy.services import request_deletion, start_deletion, withdraw_deletion


class RequestDeletionView(MemberPageView, AtomicActionView):
    title = submit_label = _("Record a deletion request")
    description = _(
        "The account keeps working, and the request can be withdrawn. "
        "The data is deleted when you process the request, or automatically within 30 days."
    )

    def run_action(self, form: Any) -> StrOrPromise:
        member = request_deletion(member_id=self.member.id)
        self.log_action(member, _("Recorded a deletion request."))
        return _("The deletion request is recorded.")


class WithdrawDeletionView(MemberPageView, AtomicActionView):
    title = submit_label = _("Withdraw the request")
    description = _("Do this only if the member has asked to keep their data.")

    def run_action(self, form: Any) -> StrOrPromise:
        member = withdraw_deletion(member_id=self.member.id)
        self.log_action(member, _("Withdrew a deletion request."))
        return _("The deletion request is withdrawn.")


class StartDeletionView(MemberPageView, AtomicActionView):
    template_name = "backoffice/start_deletion.html"
    form_class = DeletionForm
    title = submit_label = _("Delete data now")
    is_destructive = True

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(
            booking_count=list_future_bookings(self.member.id).count(),
            pass_count=list_active_passes().filter(member=self.member).count(),
            **kwargs,
        )

    def run_action(self, form: DeletionForm) -> StrOrPromise:
        start_deletion(member_id=self.member.id)
        # Erasure would blank an entry whose target is the member.
        self.log_action(get_school(), _("Started deleting a member's data."))
        return _("The account is closed. Its data will be erased in a few minutes.")
