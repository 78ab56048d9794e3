from datetime import datetime, timedelta
from typing import Any

from django import forms
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from setka.backoffice.forms.base import SingleUseForm
from setka.backoffice.forms.fields import CalendarDateField, RoublesField
from setka.schedule.models import Coach, Hall, Level, TrainingSession
from setka.schedule.services import SessionDetails

MAX_CAPACITY = 500
MAX_DURATION_MINUTES = 12 * 60
MAX_WEEK_COUNT = 26


class SessionForm(SingleUseForm):
    date = CalendarDateField(label=_("Date"))
    start_time = forms.TimeField(label=_("Start"), widget=forms.TimeInput({"type": "time"}, format="%H:%M"))
    duration_minutes = forms.IntegerField(
        label=_("Length, minutes"), min_value=1, max_value=MAX_DURATION_MINUTES, initial=90
    )
    hall = forms.ModelChoiceField(Hall.objects.all(), label=_("Hall"), empty_label=_("Choose a hall"))
    level = forms.ModelChoiceField(Level.objects.all(), label=_("Level"), empty_label=_("Choose a level"))
    coach = forms.ModelChoiceField(Coach.objects.all(), label=_("Coach"), empty_label=_("Choose a coach"))
    capacity = forms.IntegerField(label=_("Places"), min_value=1, max_value=MAX_CAPACITY, initial=12)
    single_price = RoublesField(label=_("Single-visit price"))
    description = forms.CharField(
        label=_("Description"), max_length=1000, required=False, widget=forms.Textarea({"rows": 3})
    )

    def build_details(self) -> SessionDetails:
        values = self.cleaned_data
        starts_at = timezone.make_aware(datetime.combine(values["date"], values["start_time"]))
        return SessionDetails(
            hall=values["hall"],
            level=values["level"],
            coach=values["coach"],
            starts_at=starts_at,
            ends_at=starts_at + timedelta(minutes=values["duration_minutes"]),
            capacity=values["capacity"],
            single_price=values["single_price"],
            description=values["description"],
        )


def build_session_initial(session: TrainingSession) -> dict[str, Any]:
    return forms.model_to_dict(session, ["hall", "level", "coach", "capacity", "single_price", "description"]) | {
        "date": session.local_date,
        "start_time": timezone.localtime(session.starts_at).time(),
        "duration_minutes": (session.ends_at - session.starts_at) // timedelta(minutes=1),
    }


class WeekCopyForm(forms.Form):
    source_date = CalendarDateField(label=_("Week to copy"), help_text=_("Any day of that week."))
    week_count = forms.IntegerField(label=_("Number of weeks"), min_value=1, max_value=MAX_WEEK_COUNT)
    hall = forms.ModelChoiceField(Hall.objects.all(), label=_("Hall"), empty_label=_("All halls"), required=False)


class TimetableFilterForm(forms.Form):
    date = CalendarDateField(required=False)
    hall = forms.ModelChoiceField(Hall.objects.all(), required=False)
