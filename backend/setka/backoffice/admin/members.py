from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse_lazy
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy

from setka.accounts.models import Member
from setka.backoffice.admin.base import MemberDataAdmin
from setka.backoffice.admin.filters import AccountFilter
from setka.backoffice.navigation import Link
from setka.backoffice.selectors import prefetch_active_passes
from setka.backoffice.site import site
from setka.backoffice.templatetags.backoffice import format_phone, render_account_state


@admin.register(Member, site=site)
class MemberAdmin(MemberDataAdmin):
    detail_url_name = "backoffice:member"
    list_display = ["render_name", "render_phone", "email", "count_sessions_remaining", "render_account"]
    list_filter = [AccountFilter]
    list_links = [
        Link(_("Import members"), reverse_lazy("backoffice:import_members"), "upload"),
        Link(_("New member"), reverse_lazy("backoffice:create_member"), "add"),
    ]
    ordering = ["name", "id"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return prefetch_active_passes(super().get_queryset(request))

    @admin.display(description=pgettext_lazy("person", "Name"), ordering="name")
    def render_name(self, member: Member) -> str:
        return str(member)

    @admin.display(description=_("Phone"))
    def render_phone(self, member: Member) -> str:
        return format_phone(member.phone)

    @admin.display(description=_("Sessions left"))
    def count_sessions_remaining(self, member: Any) -> int | None:
        return sum(member_pass.sessions_remaining for member_pass in member.active_passes) or None

    @admin.display(description=_("account in the app"))
    def render_account(self, member: Member) -> str:
        return render_account_state(member)
