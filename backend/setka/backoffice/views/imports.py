from typing import Any

from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse
from django.utils.translation import gettext_lazy as _

from setka.backoffice.error_handling import convert_service_errors
from setka.backoffice.forms.imports import ImportConfirmationForm, ImportFileForm
from setka.backoffice.history import record_action
from setka.backoffice.importing.columns import COLUMNS
from setka.backoffice.importing.planning import list_matching_members, plan_import
from setka.backoffice.importing.resources import parse_table
from setka.backoffice.importing.tables import Table
from setka.backoffice.navigation import MEMBERS, Link
from setka.backoffice.services.imports import import_members
from setka.backoffice.views.base import PageView
from setka.backoffice.workbooks import build_workbook_response
from setka.core.selectors import get_school


class ImportView(PageView):
    """POST with a file displays the preview. POST with the preview's serialized table imports it."""

    template_name = "backoffice/import.html"
    title = _("Import members")

    def get_breadcrumbs(self) -> list[Link]:
        return [MEMBERS]

    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        return self._render_page(form=ImportFileForm())

    def post(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if "table" in request.POST:
            return self._confirm_import(ImportConfirmationForm(request.POST))
        form = ImportFileForm(request.POST, request.FILES)
        if not form.is_valid():
            return self._render_page(form=form, errors=form.non_field_errors())
        return self._render_preview(form=form, **form.cleaned_data)

    def _confirm_import(self, form: ImportConfirmationForm) -> HttpResponse:
        if not form.is_valid():
            return self._render_page(form=ImportFileForm(), errors=form.errors["table"])
        table = form.cleaned_data["table"]
        parsed_table = parse_table(table)
        if parsed_table.errors:
            return self._render_page(form=ImportFileForm(), cell_errors=parsed_table.errors)
        try:
            with convert_service_errors():
                plan = import_members(parsed_table.records)
        except ValidationError as error:
            return self._render_preview(table, serialized_table=form.data["table"], errors=error.messages)
        record_action(user=self.user, target=get_school(), message=_("Imported members from a file."))
        return self._render_page(plan=plan, is_imported=True)

    def _render_preview(self, table: Table, **context: Any) -> HttpResponse:
        parsed_table = parse_table(table)
        if parsed_table.errors:
            return self._render_page(cell_errors=parsed_table.errors, **context)
        plan = plan_import(parsed_table.records, list_matching_members(parsed_table.records))
        return self._render_page(plan=plan, ignored_headers=table.ignored_headers, **context)

    def _render_page(self, **context: Any) -> HttpResponse:
        return self.render_to_response(self.get_context_data(columns=COLUMNS.values(), **context))


class ImportTemplateView(PageView):
    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        headers = [str(column.label) for column in COLUMNS.values()]
        return build_workbook_response(filename="members.xlsx", headers=headers, rows=[])
