from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _

from setka.backoffice.admin.base import EditableAdmin, MemberDataAdmin
from setka.backoffice.admin.columns import (
    build_date_column,
    build_price_column,
    render_member_column,
    render_status_column,
)
from setka.backoffice.site import site
from setka.billing.models import Order, OrderStatus
from setka.passes.models import Pass, PassProduct


@admin.register(PassProduct, site=site)
class PassProductAdmin(EditableAdmin):
    list_display = [
        "name",
        "sessions_total",
        "valid_days",
        build_price_column("price", _("Price")),
        "render_levels",
        "is_on_sale",
    ]
    fieldsets = [
        (
            None,
            {
                "fields": ["name", "sessions_total", "valid_days", "price", "levels", "is_on_sale"],
                "description": _("A change applies to new sales only. Passes already sold keep their terms."),
            },
        )
    ]
    price_fields = ["price"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).prefetch_related("levels")

    def has_delete_permission(self, request: HttpRequest, obj: PassProduct | None = None) -> bool:
        return super().has_delete_permission(request, obj) and not (obj and obj.passes.exists())

    @admin.display(description=_("Levels"))
    def render_levels(self, product: PassProduct) -> str:
        return ", ".join(level.name for level in product.levels.all()) or str(_("Any level"))


@admin.register(Pass, site=site)
class PassAdmin(MemberDataAdmin):
    detail_url_name = "backoffice:pass"
    list_display = [
        "name",
        render_member_column,
        "render_balance",
        build_date_column("valid_until", _("Valid until")),
        build_price_column("price_paid", _("Price paid")),
        render_status_column,
    ]
    list_filter = ["status", "product"]
    list_select_related = ["member"]
    ordering = ["-created_at", "-id"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        abandoned_orders = Order.objects.filter(status__in=[OrderStatus.CREATED, OrderStatus.FAILED])
        return super().get_queryset(request).exclude(order__in=abandoned_orders)

    @admin.display(description=_("Sessions left"), ordering="sessions_remaining")
    def render_balance(self, member_pass: Pass) -> str:
        return _("%(count)s of %(total)s") % {
            "count": member_pass.sessions_remaining,
            "total": member_pass.sessions_total,
        }
