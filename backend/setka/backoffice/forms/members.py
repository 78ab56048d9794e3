from django import forms
from django.core.exceptions import ValidationError
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy

from setka.accounts.models import User
from setka.accounts.normalization import normalize_name, normalize_phone
from setka.backoffice.forms.base import SingleUseForm
from setka.backoffice.forms.fields import NormalizedEmailField


class ProfileForm(SingleUseForm):
    name = forms.CharField(label=pgettext_lazy("person", "Name"))
    phone = forms.CharField(label=_("Phone"), required=False, widget=forms.TelInput)

    def clean_name(self) -> str:
        return normalize_name(self.cleaned_data["name"])

    def clean_phone(self) -> str:
        """A member may have no phone, but a stored one can only be replaced."""
        phone = self.cleaned_data["phone"]
        return normalize_phone(phone) if phone or self.initial.get("phone") else ""


class NewMemberForm(ProfileForm):
    email = NormalizedEmailField(
        required=False, help_text=_("The player registers in the app with this address to see their passes.")
    )


class EmailForm(SingleUseForm):
    email = NormalizedEmailField()

    def clean_email(self) -> str:
        email: str = self.cleaned_data["email"]
        if User.objects.filter(email=email, is_staff=True).exists():
            raise ValidationError(_("A staff account has this e-mail."), code="staff_email")
        return email


class DeletionForm(SingleUseForm):
    is_confirmed = forms.BooleanField(label=_("I understand that this cannot be undone"))
