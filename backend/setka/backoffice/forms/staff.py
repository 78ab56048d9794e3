from typing import Any

from django import forms
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.utils.translation import gettext_lazy as _
from unfold.forms import AuthenticationForm
from unfold.widgets import UnfoldAdminPasswordWidget, UnfoldAdminRadioSelectWidget, UnfoldAdminSelectWidget

from setka.accounts.models import Member
from setka.accounts.normalization import normalize_email
from setka.backoffice.models import StaffAccount
from setka.backoffice.roles import Role, get_role
from setka.schedule.models import Coach


class SignInForm(AuthenticationForm):
    error_messages = {
        **AuthenticationForm.error_messages,
        "invalid_login": _("Wrong e-mail or password, or this is not a staff account."),
    }


class StaffAccountForm(forms.ModelForm[StaffAccount]):
    role = forms.ChoiceField(
        label=_("Role"),
        choices=Role.choices,
        widget=UnfoldAdminRadioSelectWidget,
        help_text=_("An administrator can do everything. A coach sees only the rosters of their own sessions."),
    )
    coach_profile = forms.ModelChoiceField(
        Coach.objects.all(),
        label=_("Coach on the timetable"),
        empty_label=_("Does not coach"),
        required=False,
        widget=UnfoldAdminSelectWidget,
    )
    new_password = forms.CharField(
        label=_("New password"),
        strip=False,
        validators=[validate_password],
        widget=UnfoldAdminPasswordWidget({"autocomplete": "new-password"}),
        help_text=_("At least 8 characters. For an existing account, leave it empty to keep the password."),
    )

    class Meta:
        model = StaffAccount
        fields = ["email", "role", "coach_profile", "new_password", "is_active"]

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["new_password"].required = not self.instance.password
        self.initial["role"] = get_role(self.instance)
        self.initial["coach_profile"] = Coach.objects.filter(user_id=self.instance.id).first()

    def clean_email(self) -> str:
        email = normalize_email(self.cleaned_data["email"])
        if Member.objects.filter(email=email).exists():
            raise ValidationError(_("A member has this e-mail. Staff need an address of their own."), code="member")
        return email

    def clean_coach_profile(self) -> Coach | None:
        coach: Coach | None = self.cleaned_data["coach_profile"]
        if coach is None and self.cleaned_data.get("role") == Role.COACH and self["is_active"].data:
            raise ValidationError(_("Choose whose sessions this account can see."), code="required")
        if coach is not None and coach.user_id not in (None, self.instance.id):
            raise ValidationError(_("This coach already has a staff account."), code="coach_taken")
        return coach
