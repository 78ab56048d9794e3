from typing import Any

from django.contrib import admin
from django.contrib.auth import update_session_auth_hash
from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _

from setka.backoffice.admin.base import EditableAdmin
from setka.backoffice.forms.staff import StaffAccountForm
from setka.backoffice.models import StaffAccount
from setka.backoffice.roles import Role, get_role
from setka.backoffice.site import site
from setka.schedule.models import Coach


@admin.register(StaffAccount, site=site)
class StaffAccountAdmin(EditableAdmin):
    form = StaffAccountForm
    list_display = ["email", "render_role", "render_coach", "is_active"]
    list_select_related = ["coach"]
    ordering = ["email"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).filter(is_staff=True)

    def has_delete_permission(self, request: HttpRequest, obj: StaffAccount | None = None) -> bool:
        """Adjustments and the activity log refer to the account, so it is deactivated instead."""
        return False

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        obj.is_staff = True
        obj.is_superuser = form.cleaned_data["role"] == Role.ADMINISTRATOR
        if obj == request.user and not (obj.is_superuser and obj.is_active):
            raise ValidationError(_("You cannot remove your own access. Ask another administrator."))
        if form.cleaned_data["new_password"]:
            obj.set_password(form.cleaned_data["new_password"])
        obj.save()

        Coach.objects.filter(user=obj).update(user=None)
        if coach := form.cleaned_data["coach_profile"]:
            Coach.objects.filter(id=coach.id).update(user=obj)
        if obj == request.user:
            update_session_auth_hash(request, obj)

    @admin.display(description=_("Role"), ordering="is_superuser")
    def render_role(self, account: StaffAccount) -> str:
        return str(get_role(account).label)

    @admin.display(description=_("Coach on the timetable"))
    def render_coach(self, account: StaffAccount) -> str:
        return str(getattr(account, "coach", ""))
