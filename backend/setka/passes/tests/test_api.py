from datetime import timedelta

import pytest
from django.utils import timezone

from setka.passes.tests.factories import PassFactory, PassProductFactory
from setka.schedule.tests.factories import LevelFactory

pytestmark = pytest.mark.usefixtures("now")


def test_guest_gets_products_with_their_price_per_session_and_saving(guest_client):
    level = LevelFactory()
    product = PassProductFactory(name="4 sessions", sessions_total=4, valid_days=30, price=400_000)
    product.levels.add(level)

    assert guest_client.get("/api/v1/pass-products").json() == [
        {
            "id": str(product.id),
            "name": "4 sessions",
            "sessionsTotal": 4,
            "validDays": 30,
            "price": 400_000,
            "levelIds": [str(level.id)],
            "pricePerSession": 100_000,
            "saving": 80_000,
        }
    ]


def test_products_on_sale_are_listed_by_session_count(guest_client):
    PassProductFactory(sessions_total=12)
    PassProductFactory(sessions_total=8, is_on_sale=False)
    PassProductFactory(sessions_total=4)

    assert [product["sessionsTotal"] for product in guest_client.get("/api/v1/pass-products").json()] == [4, 12]


def test_product_query_count_does_not_depend_on_the_row_count(guest_client, django_assert_num_queries):
    PassProductFactory.create_batch(5)
    guest_client.get("/api/v1/school")

    with django_assert_num_queries(3):
        guest_client.get("/api/v1/pass-products")


def test_guest_gets_401_for_passes(guest_client):
    assert guest_client.get("/api/v1/passes").status_code == 401


def test_passes_of_another_member_are_not_listed(member_client):
    PassFactory()

    assert member_client.get("/api/v1/passes").json() == []


def test_pass_has_the_documented_shape(member, member_client):
    level = LevelFactory()
    member_pass = PassFactory(member=member, sessions_remaining=5, level_ids=[level.id])

    assert member_client.get("/api/v1/passes").json() == [
        {
            "id": str(member_pass.id),
            "memberId": str(member.id),
            "productId": str(member_pass.product_id),
            "orderId": str(member_pass.order_id),
            "name": "8 sessions",
            "levelIds": [str(level.id)],
            "pricePaid": 720_000,
            "refundSessionPrice": 120_000,
            "sessionsTotal": 8,
            "sessionsRemaining": 5,
            "validFrom": member_pass.valid_from.isoformat(),
            "validUntil": member_pass.valid_until.isoformat(),
            "status": "active",
        }
    ]


def test_pass_is_listed_as_expired_before_the_expiry_task_runs(member, member_client):
    PassFactory(member=member, valid_until=timezone.localdate() - timedelta(days=1))

    assert member_client.get("/api/v1/passes").json()[0]["status"] == "expired"


def test_pass_query_count_does_not_depend_on_the_row_count(member, member_client, django_assert_num_queries):
    PassFactory.create_batch(5, member=member)

    with django_assert_num_queries(2):
        member_client.get("/api/v1/passes")
