"""Parsers of single cells."""

import re
from collections import defaultdict
from collections.abc import Callable
from contextlib import suppress
from datetime import date
from functools import cached_property
from typing import Any

from django.core.exceptions import ValidationError
from django.core.validators import MaxLengthValidator, validate_email
from django.utils.translation import gettext as _
from import_export.widgets import Widget

from setka.accounts.normalization import normalize_email
from setka.backoffice.forms.fields import EMAIL_MAX_LENGTH
from setka.core.dates import MAX_DATE, MIN_DATE
from setka.passes.models import PassProduct

SESSION_COUNT_PATTERN = re.compile(r"([0-9]{1,4})(?:[.,]0{1,2})?")
TIME_SUFFIX = r"(?:[ T]\d{1,2}:\d{2}(?::\d{2})?)?"
DATE_PATTERNS = [
    re.compile(r"(?P<day>\d{1,2})\.(?P<month>\d{1,2})\.(?P<year>\d{4}|\d{2})(?: ?г\.?)?" + TIME_SUFFIX),
    re.compile(r"(?P<year>\d{4})[-/.](?P<month>\d{1,2})[-/.](?P<day>\d{1,2})" + TIME_SUFFIX),
]


def parse_email(text: str) -> str:
    email = normalize_email(text)
    MaxLengthValidator(EMAIL_MAX_LENGTH)(email)
    validate_email(email)
    return email


def parse_session_count(text: str) -> int:
    match = SESSION_COUNT_PATTERN.fullmatch(text)
    if match is None:
        raise ValidationError(_("Enter a whole number from 0 to 9999."))
    return int(match[1])


def parse_date(text: str) -> date:
    """A date such as 01/02/2027 is rejected, because the order of its day and month is ambiguous."""
    for match in filter(None, (pattern.fullmatch(text) for pattern in DATE_PATTERNS)):
        year = match["year"] if len(match["year"]) == 4 else f"20{match['year']}"
        with suppress(ValueError):
            parsed_date = date(int(year), int(match["month"]), int(match["day"]))
            if MIN_DATE <= parsed_date <= MAX_DATE:
                return parsed_date
    raise ValidationError(_("Enter a date as day.month.year, such as 31.01.2027."))


class ParserWidget(Widget):
    """Applies `parse` to a non-empty cell. django-import-export attributes a ValueError to the cell's column."""

    def __init__(self, parse: Callable[[str], object]) -> None:
        super().__init__()
        self.parse = parse
        # Dates, counts and prices repeat across rows. Each Resource instance gets its own copy of the widget.
        self.parsed_values: dict[str, object] = {"": None}

    def clean(self, value: str, row: object = None, **kwargs: Any) -> object:
        if value not in self.parsed_values:
            try:
                self.parsed_values[value] = self.parse(value)
            except ValidationError as error:
                raise ValueError(error.messages[0]) from error
        return self.parsed_values[value]


class ProductWidget(Widget):
    """Finds a product by name with one query for the file. Among namesakes, it selects the only one on sale."""

    @cached_property
    def products_by_name(self) -> dict[str, list[PassProduct]]:
        products_by_name = defaultdict(list)
        for product in PassProduct.objects.prefetch_related("levels"):
            products_by_name[" ".join(product.name.casefold().split())].append(product)
        return products_by_name

    def clean(self, value: str, row: object = None, **kwargs: Any) -> PassProduct | None:
        if not value:
            return None
        products = self.products_by_name.get(value.casefold(), [])
        candidates = [product for product in products if product.is_on_sale] or products
        if not candidates:
            raise ValueError(_("No pass product has this name. Add the product first; it need not be on sale."))
        if len(candidates) > 1:
            raise ValueError(_("Several pass products have this name. Rename one of them."))
        return candidates[0]
