from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from setka.backoffice.admin.base import EditableAdmin
from setka.backoffice.admin.columns import build_date_column
from setka.backoffice.site import site
from setka.backoffice.templatetags.backoffice import render_pill
from setka.content.models import Material, NewsItem, Publication


@admin.display(description=_("Status"))
def render_visibility_column(publication: Publication) -> str:
    if publication.published_at > timezone.now():
        return render_pill(_("Not published yet"), "warning")
    return render_pill(_("Visible in the app"), "success")


@admin.register(NewsItem, site=site)
class NewsItemAdmin(EditableAdmin):
    list_display = ["title", build_date_column("published_at", _("Date")), render_visibility_column]
    search_fields = ["title"]
    fields = ["title", "body", "image", "published_at"]

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        # A full save could reset the announced_at that a concurrent task has just set.
        obj.save(update_fields=form.changed_data if change else None)


@admin.register(Material, site=site)
class MaterialAdmin(EditableAdmin):
    list_display = ["title", "kind", build_date_column("published_at", _("Date")), render_visibility_column]
    list_filter = ["kind"]
    search_fields = ["title"]
    fields = ["title", "kind", "body", "file", "url", "published_at"]
