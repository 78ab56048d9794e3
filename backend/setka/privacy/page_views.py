"""The public page on which a member requests deletion without the app. Google Play requires one."""

from http import HTTPStatus
from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import render
from django.utils import translation
from django.utils.cache import add_never_cache_headers
from django.views import View

from setka.accounts.errors import InvalidCodeError
from setka.accounts.models import CodePurpose
from setka.accounts.services.codes import request_code
from setka.core.errors import RateLimitedError
from setka.core.rate_limits import enforce_rate_limit, get_client_address
from setka.core.selectors import get_school
from setka.privacy.forms import CodeForm, EmailForm
from setka.privacy.services import request_deletion_with_code

CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'"


class DeletionPageView(View):
    @property
    def language(self) -> str:
        language = self.request.GET.get("language", "")
        return language if language in dict(settings.LANGUAGES) else translation.get_language_from_request(self.request)

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        translation.activate(self.language)
        response = super().dispatch(request, *args, **kwargs)
        response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        add_never_cache_headers(response)
        return response

    def get(self, request: HttpRequest) -> HttpResponse:
        return self._render_form(EmailForm())

    def post(self, request: HttpRequest) -> HttpResponse:
        form = CodeForm(request.POST) if "code" in request.POST else EmailForm(request.POST)
        try:
            enforce_rate_limit(scope="auth_by_address", identifier=get_client_address(request))
            if not form.is_valid():
                return self._render_form(form, HTTPStatus.BAD_REQUEST)
            if isinstance(form, CodeForm):
                return self._submit_code(**form.cleaned_data)
            return self._submit_email(**form.cleaned_data)
        except (InvalidCodeError, RateLimitedError) as error:
            form.add_error("code" if isinstance(form, CodeForm) else "email", str(error.message))
            return self._render_form(form, error.status_code)

    def _submit_email(self, email: str) -> HttpResponse:
        request_code(email=email, purpose=CodePurpose.REQUEST_DELETION, language=self.language)
        return self._render_form(CodeForm(initial={"email": email}))

    def _submit_code(self, email: str, code: str) -> HttpResponse:
        enforce_rate_limit(scope="auth_by_account", identifier=f"{self.request.path} {email}")
        member = request_deletion_with_code(email=email, code=code)
        context = {"requested_at": member.deletion_requested_at, "school": get_school()}
        return render(self.request, "privacy/request_sent.html", context)

    def _render_form(self, form: EmailForm, status: HTTPStatus = HTTPStatus.OK) -> HttpResponse:
        template_name = "privacy/code_form.html" if isinstance(form, CodeForm) else "privacy/email_form.html"
        return render(self.request, template_name, {"form": form, "school": get_school()}, status=status)
