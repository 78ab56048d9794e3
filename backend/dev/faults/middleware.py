import time
from collections.abc import Callable
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from dev.faults.registry import Fault, fault_registry
from setka.accounts.services.tokens import decode_token, get_token_user
from setka.core.error_views import render_error
from setka.core.errors import MalformedBodyError, NotAuthenticatedError
from setka.core.parsers import parse_json_object

REFRESH_TOKEN_PATHS = ("/api/v1/auth/refresh", "/api/v1/auth/logout")


class FaultMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        fault = _consume_fault(request)
        if fault is None:
            return self.get_response(request)
        time.sleep(fault.delay_seconds)
        return self.get_response(request) if fault.error is None else render_error(fault.error)


def _consume_fault(request: HttpRequest) -> Fault | None:
    method = str(request.method)
    # Checked first, so that a request without a fault makes no additional query.
    if not fault_registry.has_fault(method=method, path=request.path):
        return None
    return fault_registry.consume_fault(method=method, path=request.path, member_id=_find_member_id(request))


def _find_member_id(request: HttpRequest) -> UUID | None:
    try:
        return get_token_user(_read_token(request)).member.id
    except (MalformedBodyError, NotAuthenticatedError):
        return None


def _read_token(request: HttpRequest) -> Token:
    if request.path in REFRESH_TOKEN_PATHS:
        return decode_token(RefreshToken, str(parse_json_object(request.body).get("refresh_token")))
    return decode_token(AccessToken, request.headers.get("Authorization", "").removeprefix("Bearer "))
