import pytest
from django.core.exceptions import ValidationError
from hypothesis import given, settings
from hypothesis.strategies import integers

from setka.backoffice.roubles import MAX_PRICE, format_roubles, parse_roubles


@pytest.mark.parametrize(
    ("text", "expected_amount"),
    [
        ("7200", 720_000),
        ("7 200,00", 720_000),
        ("7\N{NO-BREAK SPACE}200,5", 720_050),
        ("7200.05", 720_005),
        ("7,200.00", 720_000),
        ("7.200,00", 720_000),
        ("7 200 ₽", 720_000),
        ("7200 руб.", 720_000),
        ("0", 0),
    ],
)
def test_parse_roubles_returns_kopecks(text, expected_amount):
    assert parse_roubles(text) == expected_amount


@pytest.mark.parametrize("text", ["7,200", "7.200", "72 00", "-1", "$7200", "1e3", "NaN", "₽", "1000000,01"])
def test_parse_roubles_rejects_ambiguous_and_invalid_amounts(text):
    with pytest.raises(ValidationError):
        parse_roubles(text)


@settings(deadline=None)
@given(integers(0, MAX_PRICE))
def test_formatted_amount_parses_to_itself(amount):
    assert parse_roubles(format_roubles(amount)) == amount
