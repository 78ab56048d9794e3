from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _

from setka.backoffice.admin.base import EditableAdmin
from setka.backoffice.site import site
from setka.passes.models import Pass, PassProduct
from setka.schedule.models import Coach, Hall, Level


@admin.register(Hall, site=site)
class HallAdmin(EditableAdmin):
    list_display = ["name", "address_text"]

    def has_delete_permission(self, request: HttpRequest, obj: Hall | None = None) -> bool:
        return super().has_delete_permission(request, obj) and not (obj and obj.sessions.exists())


@admin.register(Level, site=site)
class LevelAdmin(EditableAdmin):
    list_display = ["name", "order"]

    def has_delete_permission(self, request: HttpRequest, obj: Level | None = None) -> bool:
        return super().has_delete_permission(request, obj) and not (obj and is_level_in_use(obj))


@admin.register(Coach, site=site)
class CoachAdmin(EditableAdmin):
    list_display = ["name", "render_levels", "user"]
    fields = ["name", "photo", "bio", "levels"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).select_related("user").prefetch_related("levels")

    def has_delete_permission(self, request: HttpRequest, obj: Coach | None = None) -> bool:
        return super().has_delete_permission(request, obj) and not (obj and obj.sessions.exists())

    @admin.display(description=_("Levels"))
    def render_levels(self, coach: Coach) -> str:
        return ", ".join(level.name for level in coach.levels.all())


def is_level_in_use(level: Level) -> bool:
    """No foreign key protects a product's or a pass's levels, and a product without levels is valid for all."""
    references = (
        level.sessions.all(),
        PassProduct.objects.filter(levels=level),
        Pass.objects.filter(level_ids__contains=[level.id]),
    )
    return any(rows.exists() for rows in references)
