from datetime import timedelta

import pytest

from setka.accounts.tests.factories import MemberFactory
from setka.backoffice.dashboard import list_alerts
from setka.backoffice.tests.pages import list_rows, read_text
from setka.billing.services.refunds import create_refund
from setka.billing.tests.factories import PaidOrderFactory
from setka.bookings.tests.factories import BookingFactory
from setka.checkout.tests.flows import order_pass
from setka.core.models import SCHOOL_ID, School
from setka.schedule.tests.factories import SessionFactory


@pytest.fixture(autouse=True)
def complete_school_settings(db):
    settings = {"phone": "+74950001122", "privacy_policy_url": "https://example.com/privacy"}
    School.objects.update_or_create(id=SCHOOL_ID, defaults=settings)


def test_home_lists_only_sessions_of_today_with_occupancy(administrator_client, now):
    booking = BookingFactory(session__starts_at=now, session__capacity=12)
    SessionFactory(starts_at=now + timedelta(days=1))

    response = administrator_client.get("/admin/")

    assert list(response.context["sessions"]) == [booking.session]
    assert "1 of 12" in read_text(response)


def test_home_sums_completed_payments_of_today(administrator_client, member, now):
    PaidOrderFactory(amount=120_000)
    PaidOrderFactory(amount=720_000, created_at=now - timedelta(days=1))
    order_pass(member)

    assert administrator_client.get("/admin/").context["payment_total"] == 120_000


def test_home_says_when_nothing_needs_attention(administrator_client):
    assert "Nothing needs attention" in read_text(administrator_client.get("/admin/"))


def test_deletion_alert_links_to_members_with_open_requests(administrator_client, member, now):
    requesting_member = MemberFactory(deletion_requested_at=now)
    MemberFactory(deletion_requested_at=now, deactivated_at=now, anonymized_at=now)

    [alert] = list_alerts()

    assert (alert.link.label, alert.item_count) == ("Deletion requests", 1)
    assert list_rows(administrator_client, alert.link.url) == [requesting_member]


@pytest.mark.parametrize(
    ("payment_method", "expected_label"), [("desk", "Refunds to pay at the desk"), ("card", "Card refunds in progress")]
)
def test_refund_alert_links_to_pending_refunds(administrator_client, payment_method, expected_label):
    order = PaidOrderFactory(payment_method=payment_method)
    create_refund(order=order, amount=order.amount)

    [alert] = list_alerts()

    assert alert.link.label == expected_label
    assert list_rows(administrator_client, alert.link.url) == [order.transactions.get(kind="refund")]


def test_stuck_order_alert_links_to_orders_pending_long_after_expiry(administrator_client, member, now, time_machine):
    stuck_order = order_pass(member)
    time_machine.shift(timedelta(hours=25, seconds=1))
    order_pass(member)

    [alert] = list_alerts()

    assert list_rows(administrator_client, alert.link.url) == [stuck_order]


@pytest.mark.parametrize(
    ("field_name", "expected_label"),
    [("phone", "Add the school's phone or e-mail"), ("privacy_policy_url", "Add the privacy policy address")],
)
def test_unfinished_school_setting_has_an_alert(field_name, expected_label):
    School.objects.update(**{field_name: ""})

    assert [alert.link.label for alert in list_alerts()] == [expected_label]


def test_language_switch_translates_the_page(administrator_client):
    response = administrator_client.post("/admin/language/", {"language": "ru", "next": "/admin/"}, follow=True)

    assert "Требует внимания" in read_text(response)
