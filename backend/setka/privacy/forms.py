from django import forms
from django.utils.translation import gettext_lazy as _

from setka.accounts.models import CODE_LENGTH
from setka.accounts.normalization import normalize_email
from setka.accounts.serializers import EMAIL_MAX_LENGTH


class EmailForm(forms.Form):
    email = forms.EmailField(
        label=_("E-mail"),
        max_length=EMAIL_MAX_LENGTH,
        widget=forms.EmailInput({"autocomplete": "email", "autocapitalize": "none"}),
    )

    def clean_email(self) -> str:
        return normalize_email(self.cleaned_data["email"])


class CodeForm(EmailForm):
    code = forms.RegexField(
        rf"^[0-9]{{{CODE_LENGTH}}}$",
        label=_("Code from the e-mail"),
        strip=True,
        error_messages={"invalid": _("Enter the 6 digits from the e-mail.")},
        widget=forms.TextInput({"autocomplete": "one-time-code", "inputmode": "numeric", "autofocus": True}),
    )
