from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any

from django.core.exceptions import PermissionDenied
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import render
from django.utils.translation import gettext as _
from unfold.sites import UnfoldAdminSite


class BackofficeSite(UnfoldAdminSite):
    index_template = "backoffice/home.html"
    login_template = "backoffice/sign_in.html"

    def each_context(self, request: HttpRequest) -> dict[str, Any]:
        return super().each_context(request) | {
            "site_subheader": _("Back office"),
            # The sidebar is navy in both themes.
            "element_classes": {"navigation": "dark"},
        }

    def admin_view(self, view: Callable[..., HttpResponseBase], cacheable: bool = False) -> Any:
        """Render 403 and 404 responses inside the site's layout."""

        @wraps(view)
        def handle_request(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
            try:
                return view(request, *args, **kwargs)
            except PermissionDenied:
                return self._render_error(request, _("Your account cannot open this page"), HTTPStatus.FORBIDDEN)
            except Http404:
                return self._render_error(request, _("We could not find this page"), HTTPStatus.NOT_FOUND)

        return super().admin_view(handle_request, cacheable)

    def app_index(self, request: HttpRequest, app_label: str, extra_context: dict[str, Any] | None = None) -> Any:
        """The menu is not grouped by Django app, so apps have no index page."""
        raise Http404

    def _render_error(self, request: HttpRequest, title: str, status: HTTPStatus) -> HttpResponse:
        return render(request, "backoffice/error.html", self.each_context(request) | {"title": title}, status=status)


site = BackofficeSite()
site.disable_action("delete_selected")
