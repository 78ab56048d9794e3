from collections.abc import Iterator
from typing import Any

from django.contrib import admin
from django.contrib.admin.views.main import ChangeList
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from setka.accounts.models import Member
from setka.backoffice.selectors import list_deletion_requests, list_stuck_orders
from setka.billing.models import Order
from setka.core.dates import get_day_start
from setka.schedule.models import TrainingSession


class SessionPeriodFilter(admin.SimpleListFilter):
    """Hides past days unless a period is selected, here or in the date drill-down."""

    title = _("period")
    parameter_name = "period"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, StrOrPromise]]:
        return [("all", _("Including past days"))]

    def choices(self, changelist: ChangeList) -> Iterator[Any]:
        default_choice, *other_choices = super().choices(changelist)
        yield {**default_choice, "display": _("From today")}
        yield from other_choices

    def queryset(self, request: HttpRequest, queryset: QuerySet[TrainingSession]) -> QuerySet[TrainingSession]:
        if self.value() or "starts_at__year" in request.GET:
            return queryset
        return queryset.filter(starts_at__gte=get_day_start(timezone.localdate()))


class AccountFilter(admin.SimpleListFilter):
    title = _("account in the app")
    parameter_name = "account"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, StrOrPromise]]:
        return [
            ("unregistered", _("Not in the app yet")),
            ("unverified", _("E-mail not verified")),
            ("deletion_requested", _("Deletion requested")),
            ("erased", _("Data erased")),
        ]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Member]) -> QuerySet[Member]:
        members = queryset.filter(anonymized_at__isnull=self.value() != "erased")
        match self.value():
            case "unregistered":
                return members.filter(user=None)
            case "unverified":
                return members.filter(user__isnull=False, email_verified_at=None)
            case "deletion_requested":
                return members & list_deletion_requests()
        return members


class StuckOrderFilter(admin.SimpleListFilter):
    title = _("needs attention")
    parameter_name = "attention"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, StrOrPromise]]:
        return [("stuck", _("Stuck orders"))]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Order]) -> QuerySet[Order]:
        return queryset & list_stuck_orders() if self.value() else queryset
