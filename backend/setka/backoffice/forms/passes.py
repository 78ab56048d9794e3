from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.template.loader import render_to_string
from django.utils.translation import gettext_lazy as _

from setka.backoffice.forms.base import SingleUseForm
from setka.backoffice.forms.fields import CalendarDateField
from setka.passes.errors import ProductNotFoundError
from setka.passes.models import PassProduct

MAX_SESSION_DELTA = 100


class ProductChoiceField(forms.ModelChoiceField[PassProduct]):
    widget = forms.RadioSelect
    default_error_messages = {"invalid_choice": ProductNotFoundError.message}

    def label_from_instance(self, obj: PassProduct) -> str:
        return render_to_string("backoffice/includes/product_choice.html", {"product": obj})


class PassSaleForm(SingleUseForm):
    product = ProductChoiceField(
        PassProduct.objects.filter(is_on_sale=True).prefetch_related("levels"), label=_("Pass product")
    )


class AdjustmentForm(SingleUseForm):
    session_delta = forms.IntegerField(
        label=_("Sessions to add"),
        help_text=_("A negative number removes sessions."),
        min_value=-MAX_SESSION_DELTA,
        max_value=MAX_SESSION_DELTA,
        initial=0,
    )
    valid_until = CalendarDateField(
        label=_("New end date"), required=False, help_text=_("Leave it empty to keep the date.")
    )
    reason = forms.CharField(label=_("Reason"), max_length=200, widget=forms.Textarea({"rows": 2}))

    def clean(self) -> dict[str, Any]:
        if not {"session_delta", "valid_until"}.intersection(self.changed_data):
            raise ValidationError(_("Change the number of sessions or the end date."), code="unchanged")
        return self.cleaned_data


class PassCancellationForm(SingleUseForm):
    # The template renders this field itself, so that it always holds the amount on the page.
    expected_refund_amount = forms.IntegerField(widget=forms.HiddenInput)
