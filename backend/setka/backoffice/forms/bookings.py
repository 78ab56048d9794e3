from typing import Any

from django import forms
from django.template.loader import render_to_string
from django.utils.translation import gettext_lazy as _

from setka.backoffice.forms.base import SingleUseForm
from setka.bookings.models import LIVE_STATUSES, BookingStatus
from setka.passes.models import Pass
from setka.schedule.models import TrainingSession


class BookingForm(SingleUseForm):
    def __init__(self, *, eligible_passes: list[Pass], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        choices = [
            (member_pass.id, render_to_string("backoffice/includes/pass_summary.html", {"pass": member_pass}))
            for member_pass in eligible_passes
        ]
        # create_booking validates the pass under the lock and names the reason, so the field accepts any id.
        self.fields["pass_id"] = forms.UUIDField(
            label=_("Pass"), widget=forms.RadioSelect(choices=choices), initial=choices[0][0] if choices else None
        )


class LateCancellationForm(SingleUseForm):
    charge = forms.ChoiceField(
        label=_("Free cancellation has ended"),
        choices=[("accept", _("Charge the session")), ("waive", _("Cancel free, as an exception"))],
        widget=forms.RadioSelect,
        error_messages={"required": _("Choose whether to charge the session.")},
    )


class AttendanceForm(forms.Form):
    status = forms.TypedChoiceField(choices=[(status, status.label) for status in LIVE_STATUSES], coerce=BookingStatus)

    def __init__(self, *, session: TrainingSession, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.fields["bookings"] = forms.ModelMultipleChoiceField(session.bookings.all())
