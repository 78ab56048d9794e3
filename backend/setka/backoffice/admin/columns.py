"""List columns that several models share."""

from collections.abc import Callable
from datetime import datetime
from typing import Any

from django.contrib import admin
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from setka.backoffice.templatetags.backoffice import render_member_link, render_status
from setka.billing.models import Order, Transaction
from setka.bookings.models import Booking
from setka.core.money import format_price
from setka.passes.models import Pass


@admin.display(description=_("Member"))
def render_member_column(instance: Booking | Order | Pass | Transaction) -> str:
    return render_member_link(instance.member)


@admin.display(description=_("Status"))
def render_status_column(instance: Booking | Order | Pass | Transaction) -> str:
    return render_status(instance)


@admin.display(description=_("Description"))
def render_description_column(instance: Order | Transaction) -> str:
    return instance.description


def build_price_column(field_name: str, label: StrOrPromise) -> Callable[[Any], str]:
    @admin.display(description=label, ordering=field_name)
    def render_price_column(instance: Any) -> str:
        return format_price(getattr(instance, field_name))

    return render_price_column


def build_date_column(field_name: str, label: StrOrPromise) -> Callable[[Any], str]:
    @admin.display(description=label, ordering=field_name)
    def render_date_column(instance: Any) -> str:
        value = getattr(instance, field_name)
        if isinstance(value, datetime):
            return date_format(timezone.localtime(value), "d.m.Y\N{NO-BREAK SPACE}H:i")
        return date_format(value, "d.m.Y")

    return render_date_column
