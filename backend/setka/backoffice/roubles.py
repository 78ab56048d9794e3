"""Prices as staff type them, in forms and in import files."""

import re

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from setka.core.money import KOPECKS_PER_ROUBLE, format_price

MAX_PRICE = 1_000_000 * KOPECKS_PER_ROUBLE
CURRENCY_PATTERN = re.compile(r"^(₽|rub)|(₽|руб\.?|р\.?|rub)$", re.IGNORECASE)
# A comma or a point groups thousands only if the other one marks the kopecks, because "7,200" alone is ambiguous.
PRICE_PATTERNS = [
    re.compile(r"([0-9]{1,12}|[0-9]{1,3}(?:\s[0-9]{3}){1,3})(?:[.,]([0-9]{1,2}))?"),
    re.compile(r"([0-9]{1,3}(?:,[0-9]{3}){1,3})\.([0-9]{1,2})"),
    re.compile(r"([0-9]{1,3}(?:\.[0-9]{3}){1,3}),([0-9]{1,2})"),
]


def parse_roubles(text: str) -> int:
    """Return the kopecks of an amount such as "7200", "7 200,50" or "7200.5 ₽"."""
    number = CURRENCY_PATTERN.sub("", text.strip()).strip()
    match = next(filter(None, (pattern.fullmatch(number) for pattern in PRICE_PATTERNS)), None)
    if match is None:
        raise ValidationError(_("Enter an amount in roubles, such as 7200 or 7 200,50."), code="invalid_price")

    roubles, kopecks = match.groups(default="")
    amount = int(re.sub(r"\D", "", roubles)) * KOPECKS_PER_ROUBLE + int(kopecks.ljust(2, "0"))
    if amount > MAX_PRICE:
        raise ValidationError(_("Enter at most %(price)s.") % {"price": format_price(MAX_PRICE)}, code="max_price")
    return amount


def format_roubles(amount: int) -> str:
    """Format kopecks for an input field, without the currency sign."""
    return " ".join(format_price(amount).removesuffix("₽").split())
