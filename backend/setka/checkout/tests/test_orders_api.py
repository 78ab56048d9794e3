from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from setka.accounts.tests.factories import MemberFactory
from setka.billing.models import Order
from setka.billing.services.payments import close_order
from setka.checkout.tests.flows import (
    decline_and_reconcile,
    get_error,
    order_pass,
    order_single_visit,
    pay_and_reconcile,
    post_order,
)
from setka.passes.tests.factories import PassProductFactory
from setka.schedule.tests.factories import SessionFactory


def test_guest_gets_401(guest_client, member):
    order = order_pass(member)

    responses = [
        guest_client.get("/api/v1/orders"),
        guest_client.get(f"/api/v1/orders/{order.id}"),
        post_order(guest_client, "pass", PassProductFactory()),
    ]

    assert [response.status_code for response in responses] == [401, 401, 401]


def test_order_of_another_member_is_not_found(member_client):
    order = order_pass(MemberFactory())

    assert get_error(member_client.get(f"/api/v1/orders/{order.id}")) == (404, "not_found")


def test_created_order_has_the_documented_shape(now, member, member_client):
    product = PassProductFactory(name="8 sessions", price=720_000)

    response = post_order(member_client, "pass", product)

    order = Order.objects.get()
    assert response.status_code == 201
    assert response.json() == {
        "id": str(order.id),
        "memberId": str(member.id),
        "kind": "pass",
        "refId": str(product.id),
        "passId": str(order.member_pass.id),
        "description": "Pass “8 sessions”",
        "amount": 720_000,
        "currency": "RUB",
        "status": "pending",
        "paymentUrl": f"https://pay.example.com/{order.id}",
        "payableUntil": timezone.localtime(now + timedelta(hours=24)).isoformat(),
        "createdAt": timezone.localtime(now).isoformat(),
        "paidAt": None,
    }


def test_owner_gets_a_paid_single_visit_without_a_pass_id(now, member, member_client, gateway):
    order = order_single_visit(member, SessionFactory())
    pay_and_reconcile(gateway, order)

    body = member_client.get(f"/api/v1/orders/{order.id}").json()

    assert (body["status"], body["paidAt"], body["passId"]) == ("paid", timezone.localtime(now).isoformat(), None)


def test_amount_sent_by_the_client_is_ignored(member_client):
    product = PassProductFactory(price=720_000)

    response = member_client.post("/api/v1/orders", {"kind": "pass", "refId": product.id, "amount": 1})

    assert response.json()["amount"] == 720_000


@pytest.mark.parametrize(
    ("body", "expected_fields"),
    [
        ({}, ["kind", "refId"]),
        ({"kind": "gift", "refId": uuid4()}, ["kind"]),
        ({"kind": "pass", "refId": "1"}, ["refId"]),
    ],
)
def test_invalid_body_gets_400(member_client, body, expected_fields):
    response = member_client.post("/api/v1/orders", body)

    assert (response.status_code, list(response.json()["fields"])) == (400, expected_fields)


@pytest.mark.parametrize("kind", ["pass", "single_visit"])
def test_unknown_item_gets_404(member_client, kind):
    assert get_error(member_client.post("/api/v1/orders", {"kind": kind, "refId": uuid4()})) == (404, "not_found")


def test_product_that_is_not_on_sale_gets_404(member_client):
    assert get_error(post_order(member_client, "pass", PassProductFactory(is_on_sale=False))) == (404, "not_found")


def test_list_has_only_own_orders_whose_payment_can_be_continued(member, member_client, gateway):
    order_pass(MemberFactory())
    pay_and_reconcile(gateway, order_pass(member))
    decline_and_reconcile(gateway, order_pass(member))
    close_order(order_pass(member).id)
    open_order = order_pass(member)

    assert [order["id"] for order in member_client.get("/api/v1/orders").json()] == [str(open_order.id)]


def test_list_query_count_does_not_depend_on_the_row_count(member, member_client, django_assert_num_queries):
    for _ in range(2):
        order_pass(member)
        order_single_visit(member, SessionFactory())

    with django_assert_num_queries(2):
        member_client.get("/api/v1/orders")


def test_polling_an_order_takes_two_queries(member, member_client, django_assert_num_queries):
    order = order_pass(member)

    with django_assert_num_queries(2):
        member_client.get(f"/api/v1/orders/{order.id}")
