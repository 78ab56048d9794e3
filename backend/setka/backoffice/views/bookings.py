from functools import cached_property
from typing import Any

from django import forms
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from setka.backoffice.forms.base import SingleUseForm
from setka.backoffice.forms.bookings import BookingForm, LateCancellationForm
from setka.backoffice.search import search_members
from setka.backoffice.selectors import list_active_passes, prefetch_active_passes
from setka.backoffice.views.base import AtomicActionView
from setka.backoffice.views.objects import MemberPageView, SessionPageView
from setka.bookings.models import Booking
from setka.bookings.services.bookings import cancel_booking, create_booking
from setka.passes.eligibility import get_ineligibility_reason
from setka.passes.models import Pass

MAX_SEARCH_RESULT_COUNT = 20


class MemberChoiceView(SessionPageView):
    """The first step of a booking that starts on the roster."""

    template_name = "backoffice/member_choice.html"
    title = _("Book a member")

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        query = self.request.GET.get("q", "").strip()
        matches = search_members(query).filter(deactivated_at=None).order_by("name", "id")
        members = list(prefetch_active_passes(matches)[: MAX_SEARCH_RESULT_COUNT + 1]) if query else []
        return super().get_context_data(
            query=query, members=members[:MAX_SEARCH_RESULT_COUNT], is_truncated=len(members) > MAX_SEARCH_RESULT_COUNT
        )


class CreateBookingView(SessionPageView, MemberPageView, AtomicActionView):
    template_name = "backoffice/create_booking.html"
    form_class = BookingForm
    title = _("Book a member")
    submit_label = _("Confirm booking")

    @cached_property
    def passes_with_reasons(self) -> list[tuple[Pass, StrOrPromise | None]]:
        return [
            (member_pass, get_ineligibility_reason(member_pass=member_pass, session=self.session))
            for member_pass in list_active_passes().filter(member=self.member)
        ]

    @property
    def eligible_passes(self) -> list[Pass]:
        return [member_pass for member_pass, reason in self.passes_with_reasons if reason is None]

    def get_form_kwargs(self) -> dict[str, Any]:
        return super().get_form_kwargs() | {"eligible_passes": self.eligible_passes}

    def run_action(self, form: BookingForm) -> StrOrPromise:
        booking = create_booking(
            member_id=self.member.id, session_id=self.session.id, pass_id=form.cleaned_data["pass_id"]
        )
        self.log_action(booking, _("Booked a member."))
        return _("%(member)s is booked.") % {"member": self.member}


class CancelBookingView(SessionPageView, AtomicActionView):
    template_name = "backoffice/cancel_booking.html"
    title = submit_label = _("Cancel booking")
    is_destructive = True

    @cached_property
    def booking(self) -> Booking:
        return get_object_or_404(self.session.bookings.select_related("member"), id=self.kwargs["booking_id"])

    def get_form_class(self) -> type[forms.Form]:
        return LateCancellationForm if self.booking.is_past_deadline else SingleUseForm

    def run_action(self, form: SingleUseForm) -> StrOrPromise:
        charge = form.cleaned_data.get("charge")
        booking = cancel_booking(
            member_id=self.booking.member_id,
            booking_id=self.booking.id,
            accept_charge=charge == "accept",
            waive_charge=charge == "waive",
        )
        if booking.is_charged:
            self.log_action(booking, _("Cancelled a booking with a charge."))
            return _("The booking is cancelled, and the session is charged.")
        self.log_action(booking, _("Cancelled a booking free."))
        return _("The booking is cancelled free.")
