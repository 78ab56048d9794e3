from typing import Any

from django import forms
from django.contrib import admin, messages
from django.contrib.admin.options import IncorrectLookupParameters
from django.contrib.admin.views.main import ChangeList
from django.core.exceptions import PermissionDenied, ValidationError
from django.db import DataError, models
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils.text import capfirst
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise
from unfold.admin import ModelAdmin
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget

from setka.accounts.models import Member
from setka.backoffice.error_handling import convert_service_errors
from setka.backoffice.forms.fields import CalendarDateTimeField, RoublesField
from setka.backoffice.navigation import Link
from setka.backoffice.search import search_members

SAVE_ERROR_KEY = "setka.save_error"


class ListAdmin(ModelAdmin):
    change_list_template = "backoffice/change_list.html"
    # Buttons beside the list's title. The last one is the primary action.
    list_links: list[Link] = []
    list_per_page = 50
    show_facets = admin.ShowFacets.NEVER
    show_full_result_count = False

    def get_changelist_instance(self, request: HttpRequest) -> ChangeList:
        try:
            return super().get_changelist_instance(request)
        except (DataError, OverflowError, ValueError) as error:
            # Django does not reject a NUL character in a filter value, or the year 9999 in the date drill-down.
            raise IncorrectLookupParameters from error


class EditableAdmin(ListAdmin):
    """For models without counters or statuses, which Django's change form may save directly."""

    change_form_template = "backoffice/change_form.html"
    delete_confirmation_template = "backoffice/delete_confirmation.html"
    price_fields: list[str] = []
    warn_unsaved_form = True

    def formfield_for_dbfield(self, db_field: "models.Field[Any, Any]", request: HttpRequest, **kwargs: Any) -> Any:
        if db_field.name in self.price_fields:
            return RoublesField(label=capfirst(db_field.verbose_name))
        if isinstance(db_field, models.DateTimeField):
            return db_field.formfield(form_class=CalendarDateTimeField, show_hidden_initial=False)
        if isinstance(db_field, models.ManyToManyField):
            return db_field.formfield(widget=UnfoldAdminCheckboxSelectMultipleWidget)
        if isinstance(db_field, models.URLField):
            kwargs["assume_scheme"] = "https"
        return super().formfield_for_dbfield(db_field, request, **kwargs)

    def message_user(
        self, request: HttpRequest, message: StrOrPromise, level: int | str = messages.INFO, *args: Any, **kwargs: Any
    ) -> None:
        """Replace Django's success messages, whose Russian text ignores the grammatical gender of the model's name."""
        text = _("The changes are saved.") if level == messages.SUCCESS else message
        super().message_user(request, text, level, *args, **kwargs)

    def changeform_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        """If saving fails after validation, run the view again with a form that reports the failure."""
        try:
            with convert_service_errors():
                return super().changeform_view(request, *args, **kwargs)
        except ValidationError as error:
            request.META[SAVE_ERROR_KEY] = error
            return super().changeform_view(request, *args, **kwargs)

    def get_form(self, request: HttpRequest, *args: Any, **kwargs: Any) -> "type[forms.ModelForm[Any]]":
        form_class = super().get_form(request, *args, **kwargs)
        if SAVE_ERROR_KEY not in request.META:
            return form_class

        def raise_save_error(form: forms.BaseForm) -> None:
            raise request.META[SAVE_ERROR_KEY]

        return type(form_class.__name__, (form_class,), {"clean": raise_save_error})

    def delete_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        try:
            with convert_service_errors():
                return super().delete_view(request, *args, **kwargs)
        except ValidationError as error:
            messages.error(request, error.messages[0])
            return redirect(request.path)


class ReadOnlyAdmin(ListAdmin):
    """For models that only services change. A row opens the page named by `detail_url_name`, if there is one."""

    detail_url_name = ""
    detail_id_field = "id"

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: models.Model | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: models.Model | None = None) -> bool:
        return False

    def change_view(self, request: HttpRequest, object_id: str, *args: Any, **kwargs: Any) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        instance = self.get_object(request, object_id)
        if instance is None or not self.detail_url_name:
            raise Http404
        return redirect(self.detail_url_name, getattr(instance, self.detail_id_field))


class MemberDataAdmin(ReadOnlyAdmin):
    """A list of members or of rows that belong to them, searched by the member's details."""

    # Django displays the search box only if this is not empty.
    search_fields = ["id"]
    search_help_text = _("Name, phone or e-mail")

    def get_search_results(
        self, request: HttpRequest, queryset: models.QuerySet[Any], search_term: str
    ) -> tuple[models.QuerySet[Any], bool]:
        if not search_term:
            return queryset, False
        lookup = "id__in" if queryset.model is Member else "member__in"
        return queryset.filter(**{lookup: search_members(search_term)}), False
