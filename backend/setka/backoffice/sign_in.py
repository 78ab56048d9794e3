"""Callbacks of django-axes, which limits failed staff sign-ins."""

from http import HTTPStatus
from ipaddress import ip_address

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.crypto import salted_hmac
from django.utils.translation import gettext as _

from setka.accounts.normalization import normalize_email
from setka.backoffice.site import site
from setka.core.rate_limits import get_client_address


def hash_username(request: HttpRequest, credentials: dict[str, str] | None) -> str:
    """Return an HMAC of the typed e-mail, so that a player who tries this form leaves no address in the database."""
    email = (credentials or request.POST).get("username") or ""
    return salted_hmac("staff_sign_in", normalize_email(email), algorithm="sha256").hexdigest()


def find_client_address(request: HttpRequest) -> str | None:
    """Return None if the request has no valid IP address, because django-axes stores it in an inet column."""
    try:
        return str(ip_address(get_client_address(request)))
    except ValueError:
        return None


def render_lockout(
    request: HttpRequest, response: HttpResponse | None, credentials: dict[str, str] | None
) -> HttpResponse:
    context = site.each_context(request) | {"title": _("Too many attempts")}
    return render(request, "backoffice/lockout.html", context, status=HTTPStatus.TOO_MANY_REQUESTS)
