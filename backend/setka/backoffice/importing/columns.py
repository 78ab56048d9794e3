"""The columns of an import file, and the header spellings that identify them."""

import re
import unicodedata
from dataclasses import dataclass
from functools import cache

from django.conf import settings
from django.utils import translation
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy
from django_stubs_ext import StrOrPromise


@dataclass(frozen=True)
class Column:
    label: StrOrPromise
    help_text: StrOrPromise
    aliases: tuple[str, ...]


COLUMNS = {
    "name": Column(pgettext_lazy("person", "Name"), _("Required."), ("full name", "member", "фио", "игрок")),
    "email": Column(
        _("E-mail"),
        _("Required. It identifies the member."),
        ("e-mail address", "почта", "эл. почта", "электронная почта"),
    ),
    "phone": Column(_("Phone"), _("Optional. For example, 8 (916) 123-45-67."), ("phone number", "номер телефона")),
    "product": Column(
        _("Pass"),
        _("The name of a pass product. For a member without a pass, leave this and the rest empty."),
        ("pass product", "тариф"),
    ),
    "sessions_total": Column(
        _("Sessions in total"), _("If empty, as in the pass product."), ("sessions total", "всего занятий")
    ),
    "sessions_remaining": Column(
        _("Sessions left"), _("Required for a pass."), ("sessions remaining", "осталось занятий", "остаток")
    ),
    "valid_from": Column(_("Valid from"), _("Required for a pass. For example, 31.01.2027."), ("дата начала",)),
    "valid_until": Column(_("Valid until"), _("Required for a pass. Includes that day."), ("дата окончания",)),
    "price_paid": Column(
        _("Price paid"), _("Required for a pass, in roubles. Refunds are based on it."), ("price", "цена", "стоимость")
    ),
}
REQUIRED_COLUMNS = ("name", "email")
REQUIRED_PASS_COLUMNS = ("product", "sessions_remaining", "valid_from", "valid_until", "price_paid")
PASS_COLUMNS = (*REQUIRED_PASS_COLUMNS, "sessions_total")


def find_column_key(header: str) -> str | None:
    """Match a header in any supported language, ignoring case, spaces and punctuation."""
    return _build_header_index().get(_normalize_header(header))


@cache
def _build_header_index() -> dict[str, str]:
    index = {}
    for language, _name in settings.LANGUAGES:
        with translation.override(language):
            for key, column in COLUMNS.items():
                index.update({_normalize_header(str(header)): key for header in (column.label, *column.aliases)})
    return index


def _normalize_header(header: str) -> str:
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFC", header).casefold())
