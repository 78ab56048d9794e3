from datetime import datetime
from typing import Any

from django import forms
from django.core.validators import MaxValueValidator, MinValueValidator
from django.utils.translation import gettext_lazy as _
from unfold.widgets import INPUT_CLASSES, UnfoldAdminTextInputWidget

from setka.accounts.normalization import normalize_email
from setka.backoffice.roubles import format_roubles, parse_roubles
from setka.core.dates import MAX_DATE, MIN_DATE

EMAIL_MAX_LENGTH = 254


class RoublesField(forms.Field):
    """Displays and accepts roubles. Its initial and cleaned values are kopecks."""

    default_validators = [MinValueValidator(1, _("Enter a price above zero."))]

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(widget=UnfoldAdminTextInputWidget({"inputmode": "decimal", "suffix": "₽"}), **kwargs)

    def prepare_value(self, value: int | str | None) -> str | None:
        return format_roubles(value) if isinstance(value, int) else value

    def to_python(self, value: str | None) -> int | None:
        return parse_roubles(value) if value else None


class CalendarDateField(forms.DateField):
    widget = forms.DateInput({"type": "date"}, format="%Y-%m-%d")
    default_validators = [MinValueValidator(MIN_DATE), MaxValueValidator(MAX_DATE)]


class CalendarDateTimeField(forms.DateTimeField):
    widget = forms.DateTimeInput({"type": "datetime-local", "class": " ".join(INPUT_CLASSES)}, format="%Y-%m-%dT%H:%M")

    def validate(self, value: datetime) -> None:
        super().validate(value)
        CalendarDateField().run_validators(value.date())


class NormalizedEmailField(forms.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(label=_("E-mail"), max_length=EMAIL_MAX_LENGTH, **kwargs)

    def to_python(self, value: str | None) -> str:
        return normalize_email(value or "")
