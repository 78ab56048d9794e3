"""Pages outside ModelAdmin's change view. They choose their own transactions and call services for every change."""

from typing import Any

from django import forms
from django.contrib import messages
from django.core.exceptions import PermissionDenied, ValidationError
from django.db import transaction
from django.db.models import Model
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect
from django.views.generic import TemplateView
from django.views.generic.edit import FormMixin
from django_stubs_ext import StrOrPromise

from setka.accounts.models import User
from setka.backoffice.error_handling import convert_service_errors
from setka.backoffice.errors import DuplicateSubmissionError
from setka.backoffice.forms.base import SingleUseForm
from setka.backoffice.history import record_action
from setka.backoffice.navigation import Link
from setka.backoffice.roles import get_staff_user
from setka.backoffice.services.submissions import record_submission
from setka.backoffice.site import site


class PageView(TemplateView):
    title: StrOrPromise
    allows_coaches = False

    @property
    def user(self) -> User:
        return get_staff_user(self.request)

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        if not (self.user.is_superuser or self.allows_coaches):
            raise PermissionDenied
        return super().dispatch(request, *args, **kwargs)

    def get_title(self) -> StrOrPromise:
        return self.title

    def get_breadcrumbs(self) -> list[Link]:
        return []

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        page_context = {"title": self.get_title(), "breadcrumbs": self.get_breadcrumbs()}
        return site.each_context(self.request) | page_context | super().get_context_data(**kwargs)


class ActionView(FormMixin[Any], PageView):
    """A form that runs an action, outside any transaction. A refusal is displayed above the submitted values."""

    template_name = "backoffice/action.html"
    form_class: type[forms.Form] = forms.Form
    submit_label: StrOrPromise
    description: StrOrPromise = ""
    is_destructive = False

    def run_action(self, form: Any) -> StrOrPromise:
        """Call the service and return the success message."""
        raise NotImplementedError

    def post(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        form = self.get_form()
        return self.form_valid(form) if form.is_valid() else self.form_invalid(form)

    def form_valid(self, form: Any) -> HttpResponse:
        try:
            with convert_service_errors():
                self.submit_form(form)
        except ValidationError as error:
            form.add_error(None, error.messages)
            return self.form_invalid(form)
        return redirect(self.get_success_url())

    def submit_form(self, form: Any) -> None:
        messages.success(self.request, self.run_action(form))

    def get_success_url(self) -> str:
        return str(self.success_url or self.get_parent_url())

    def get_parent_url(self) -> str:
        return str(self.get_breadcrumbs()[-1].url)

    def log_action(self, target: Model, message: StrOrPromise) -> None:
        record_action(user=self.user, target=target, message=message)


class AtomicActionView(ActionView):
    """Runs an action that calls one service at most once for each rendering of its SingleUseForm."""

    form_class: type[forms.Form] = SingleUseForm

    def submit_form(self, form: Any) -> None:
        try:
            with transaction.atomic():
                record_submission(form.cleaned_data["submission_id"])
                success_message = self.run_action(form)
        except DuplicateSubmissionError as error:
            messages.info(self.request, error.message)
        else:
            messages.success(self.request, success_message)
