"""Amounts are integers in kopecks."""

from decimal import Decimal

from babel.numbers import format_decimal

CURRENCY = "RUB"
KOPECKS_PER_ROUBLE = 100


def convert_to_roubles(amount: int) -> Decimal:
    return Decimal(amount) / KOPECKS_PER_ROUBLE


def format_price(amount: int) -> str:
    """Format 150000 as "1 500 ₽" and 150050 as "1 500,50 ₽", with no-break spaces."""
    pattern = "#,##0.00" if amount % KOPECKS_PER_ROUBLE else "#,##0"
    return f"{format_decimal(convert_to_roubles(amount), pattern, locale='ru')}\N{NO-BREAK SPACE}₽"
