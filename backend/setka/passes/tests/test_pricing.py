import pytest

from setka.passes.models import Pass, PassProduct
from setka.passes.pricing import calculate_price_per_session, calculate_refund, calculate_saving


@pytest.mark.parametrize(("sessions_remaining", "expected"), [(8, 720_000), (5, 360_000), (3, 120_000), (2, 0), (1, 0)])
def test_refund_charges_used_sessions_at_the_single_visit_price(sessions_remaining, expected):
    member_pass = Pass(
        price_paid=720_000, refund_session_price=120_000, sessions_total=8, sessions_remaining=sessions_remaining
    )

    assert calculate_refund(member_pass) == expected


@pytest.mark.parametrize(
    ("price", "sessions_total", "expected"),
    [(720_000, 8, 90_000), (100_000, 3, 33_333), (200_000, 3, 66_667), (720_100, 8, 90_013)],
)
def test_price_per_session_is_rounded_half_up(price, sessions_total, expected):
    assert calculate_price_per_session(PassProduct(price=price, sessions_total=sessions_total)) == expected


@pytest.mark.parametrize(("price", "expected"), [(400_000, 80_000), (480_000, 0), (500_000, 0)])
def test_saving_is_relative_to_single_visits_and_never_negative(price, expected):
    assert calculate_saving(PassProduct(price=price, sessions_total=4), single_visit_price=120_000) == expected
