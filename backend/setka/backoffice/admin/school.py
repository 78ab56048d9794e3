from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.shortcuts import redirect
from django.utils.translation import gettext_lazy as _

from setka.backoffice.admin.base import EditableAdmin
from setka.backoffice.site import site
from setka.core.models import School
from setka.core.selectors import get_school
from setka.schedule.services import recalculate_cancellation_deadlines


@admin.register(School, site=site)
class SchoolAdmin(EditableAdmin):
    fieldsets = [
        (_("Shown to players"), {"fields": ["name", "phone", "email", "privacy_policy_url"]}),
        (
            _("Rules"),
            {
                "fields": ["cancellation_deadline_hours", "refund_session_price"],
                "description": _(
                    "A refund is the price paid, less the standard single-visit price for each session used. "
                    "Existing bookings keep their deadline, and passes already sold keep their refund terms."
                ),
            },
        ),
    ]
    compressed_fields = False
    price_fields = ["refund_session_price"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: School | None = None) -> bool:
        return False

    def changelist_view(self, request: HttpRequest, extra_context: dict[str, Any] | None = None) -> Any:
        return redirect("admin:core_school_change", get_school().id)

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        if "cancellation_deadline_hours" in form.changed_data:
            recalculate_cancellation_deadlines()
