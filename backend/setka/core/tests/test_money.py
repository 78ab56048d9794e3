import pytest

from setka.core.money import format_price


@pytest.mark.parametrize(
    ("amount", "expected"),
    [(0, "0 ₽"), (1, "0,01 ₽"), (150_000, "1 500 ₽"), (150_050, "1 500,50 ₽"), (-720_000, "-7 200 ₽")],
)
def test_format_price_shows_kopecks_only_when_they_are_not_zero(amount, expected):
    assert format_price(amount) == expected.replace(" ", "\N{NO-BREAK SPACE}")
