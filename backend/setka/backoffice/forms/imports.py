from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _
from unfold.widgets import UnfoldAdminFileFieldWidget

from setka.backoffice.importing.files import read_table
from setka.backoffice.importing.tables import Table, deserialize_table, serialize_table


class ImportFileForm(forms.Form):
    file = forms.FileField(
        label=_("File"),
        help_text=_("CSV or XLSX, at most 5 MB and 20,000 rows."),
        widget=UnfoldAdminFileFieldWidget({"accept": ".csv,.tsv,.txt,.xlsx"}),
    )
    encoding = forms.ChoiceField(
        label=_("CSV encoding"),
        choices=[("utf-8-sig", "UTF-8"), ("cp1251", "Windows-1251"), ("utf-16", "UTF-16")],
        help_text=_("Russian Excel saves plain CSV in Windows-1251."),
    )

    def clean(self) -> dict[str, Any]:
        if self.errors:
            return self.cleaned_data
        table = read_table(self.cleaned_data["file"], encoding=self.cleaned_data["encoding"])
        return {"table": table, "serialized_table": serialize_table(table)}


class ImportConfirmationForm(forms.Form):
    table = forms.CharField(widget=forms.HiddenInput)

    def clean_table(self) -> Table:
        return deserialize_table(self.cleaned_data["table"])
