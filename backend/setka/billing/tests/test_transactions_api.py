from datetime import datetime, timedelta

import pytest

from setka.billing.models import OrderKind
from setka.billing.services.refunds import create_refund
from setka.billing.tests.factories import PaidOrderFactory

URL = "/api/v1/transactions"


def list_field(response, field_name):
    return [row[field_name] for row in response.json()["results"]]


def test_guest_gets_401(guest_client):
    assert guest_client.get(URL).status_code == 401


def test_transactions_of_another_member_are_not_listed(member_client):
    PaidOrderFactory()

    assert member_client.get(URL).json() == {"next": None, "previous": None, "results": []}


def test_transaction_has_the_documented_shape(member, member_client):
    order = PaidOrderFactory(member=member, amount=120_000, created_at=datetime.fromisoformat("2027-01-05T09:00Z"))

    assert member_client.get(URL).json()["results"] == [
        {
            "id": str(order.transactions.get().id),
            "memberId": str(member.id),
            "orderId": str(order.id),
            "orderKind": "single_visit",
            "paymentMethod": "card",
            "kind": "payment",
            "amount": -120_000,
            "description": "Single visit",
            "occurredAt": "2027-01-05T12:00:00+03:00",
            "status": "completed",
        }
    ]


@pytest.mark.parametrize(
    ("kind", "language", "expected"),
    [
        (OrderKind.PASS, "en", ["Refund: pass “<b>50%”", "Pass “<b>50%”"]),
        (OrderKind.PASS, "ru", ["Возврат: абонемент «<b>50%»", "Абонемент «<b>50%»"]),
        (OrderKind.SINGLE_VISIT, "en", ["Refund: single visit", "Single visit"]),
        (OrderKind.SINGLE_VISIT, "ru", ["Возврат: разовое посещение", "Разовое посещение"]),
    ],
)
def test_description_is_in_the_request_language(member, member_client, kind, language, expected):
    create_refund(order=PaidOrderFactory(member=member, kind=kind, pass_name="<b>50%"), amount=100)

    response = member_client.get(URL, headers={"Accept-Language": language})

    assert list_field(response, "description") == expected


def test_transactions_are_newest_first(member, member_client, now):
    for day_count in (2, 1, 3):
        PaidOrderFactory(member=member, amount=day_count, created_at=now - timedelta(days=day_count))

    assert list_field(member_client.get(URL), "amount") == [-1, -2, -3]


def test_pages_list_each_transaction_once_when_timestamps_are_equal(member, member_client, now):
    PaidOrderFactory.create_batch(35, member=member, created_at=now)

    first_page = member_client.get(URL)
    second_page = member_client.get(first_page.json()["next"])

    ids = list_field(first_page, "id") + list_field(second_page, "id")
    assert (len(ids), len(set(ids)), second_page.json()["next"]) == (35, 35, None)


@pytest.mark.parametrize(("time_zone", "offset"), [("Europe/Moscow", "+03:00"), ("Asia/Vladivostok", "+10:00")])
def test_month_filter_uses_the_school_time_zone(member, member_client, settings, time_zone, offset):
    settings.TIME_ZONE = time_zone
    included = [f"2026-12-31T23:59:59{offset}", f"2026-12-01T00:00:00{offset}"]
    excluded = [f"2027-01-01T00:00:00{offset}", f"2026-11-30T23:59:59{offset}", f"2025-12-15T12:00:00{offset}"]
    for timestamp in included + excluded:
        PaidOrderFactory(member=member, created_at=datetime.fromisoformat(timestamp))

    assert list_field(member_client.get(URL, {"month": "2026-12"}), "occurredAt") == included


@pytest.mark.parametrize("month", ["2027-13", "2027", "2027-01-05", "January", "0001-01", "9999-12"])
def test_invalid_month_gets_400(member_client, month):
    response = member_client.get(URL, {"month": month})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["month"])


def test_query_count_does_not_depend_on_the_row_count(member, member_client, django_assert_num_queries):
    PaidOrderFactory.create_batch(10, member=member)

    with django_assert_num_queries(2):
        member_client.get(URL)
