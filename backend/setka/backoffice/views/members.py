from typing import Any

from django.urls import reverse
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from setka.accounts.services.members import set_verified_email, update_profile
from setka.backoffice.forms.members import EmailForm, NewMemberForm, ProfileForm
from setka.backoffice.navigation import MEMBERS, Link
from setka.backoffice.selectors import list_active_passes
from setka.backoffice.services.members import create_member
from setka.backoffice.views.base import AtomicActionView
from setka.backoffice.views.objects import MemberPageView
from setka.bookings.selectors import BookingPeriod, list_member_bookings
from setka.passes.selectors import list_member_passes

RECENT_PASS_COUNT = 3
RECENT_ROW_COUNT = 6


class MemberView(MemberPageView):
    template_name = "backoffice/member.html"

    def get_title(self) -> str:
        return str(self.member)

    def get_breadcrumbs(self) -> list[Link]:
        return [MEMBERS]

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        active_passes = list_active_passes().filter(member=self.member)
        upcoming_bookings, past_bookings = (
            list_member_bookings(member_id=self.member.id, period=period).select_related(
                "session__hall", "session__level", "member_pass"
            )
            for period in (BookingPeriod.UPCOMING, BookingPeriod.PAST)
        )
        return super().get_context_data(
            member=self.member,
            active_passes=active_passes,
            other_passes=list_member_passes(self.member.id).exclude(id__in=active_passes)[:RECENT_PASS_COUNT],
            upcoming_bookings=upcoming_bookings.order_by("session__starts_at"),
            past_bookings=past_bookings.order_by("-session__starts_at")[:RECENT_ROW_COUNT],
            transactions=self.member.transactions.select_related("order").order_by("-occurred_at")[:RECENT_ROW_COUNT],
        )


class CreateMemberView(AtomicActionView):
    form_class = NewMemberForm
    title = _("New member")
    submit_label = _("Save")

    def get_breadcrumbs(self) -> list[Link]:
        return [MEMBERS]

    def run_action(self, form: NewMemberForm) -> StrOrPromise:
        values = form.cleaned_data
        member = create_member(name=values["name"], phone=values["phone"], email=values["email"])
        self.log_action(member, _("Added the member."))
        self.success_url = reverse("backoffice:member", args=[member.id])
        return _("The member is added.")


class UpdateMemberView(MemberPageView, AtomicActionView):
    form_class = ProfileForm
    title = _("Edit details")
    submit_label = _("Save")

    def get_initial(self) -> dict[str, Any]:
        return {"name": self.member.name, "phone": self.member.phone}

    def run_action(self, form: ProfileForm) -> StrOrPromise:
        values = form.cleaned_data
        member = update_profile(member_id=self.member.id, name=values["name"], phone=values["phone"] or None)
        self.log_action(member, _("Edited the member's details."))
        return _("The changes are saved.")


class VerifyEmailView(MemberPageView, AtomicActionView):
    form_class = EmailForm
    title = _("Verify or correct e-mail")
    submit_label = _("Save as verified")
    description = _(
        "Whoever signs in with this address can use the member's passes. Check it with the member in person. "
        "If they have an account, ask them to show its Profile screen in the app."
    )

    def get_initial(self) -> dict[str, Any]:
        return {"email": self.member.email}

    def run_action(self, form: EmailForm) -> StrOrPromise:
        member = set_verified_email(member_id=self.member.id, email=form.cleaned_data["email"])
        self.log_action(member, _("Verified the member's e-mail."))
        return _("The e-mail is verified.")
