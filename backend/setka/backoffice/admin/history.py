from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.utils.html import format_html
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from setka.backoffice.admin.base import ReadOnlyAdmin
from setka.backoffice.admin.columns import build_date_column
from setka.backoffice.site import site


@admin.register(LogEntry, site=site)
class ActivityLogAdmin(ReadOnlyAdmin):
    list_display = [build_date_column("action_time", _("Date")), "user", "render_action", "render_target"]
    list_display_links = None
    list_filter = [("user", admin.RelatedOnlyFieldListFilter)]
    list_select_related = ["user", "content_type"]
    ordering = ["-id"]
    search_fields = ["object_repr"]

    def get_list_title(self) -> str:
        return gettext("Activity log")

    @admin.display(description=_("Action"))
    def render_action(self, entry: LogEntry) -> str:
        return gettext("Deleted.") if entry.is_deletion() else gettext(entry.get_change_message())

    @admin.display(description=_("Record"))
    def render_target(self, entry: LogEntry) -> str:
        if entry.is_deletion():
            return entry.object_repr
        return format_html('<a class="link" href="{}">{}</a>', entry.get_admin_url(), entry.object_repr)
