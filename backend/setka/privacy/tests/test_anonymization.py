from datetime import timedelta
from functools import partial
from smtplib import SMTPServerDisconnected
from types import SimpleNamespace
from unittest.mock import patch

import pytest
from django.contrib.admin.models import CHANGE, LogEntry
from django.db.models import Sum
from django.utils import timezone

from setka.accounts.models import CodePurpose, VerificationCode
from setka.accounts.services.codes import request_code
from setka.accounts.services.tokens import issue_tokens
from setka.accounts.tests.factories import PASSWORD, MemberFactory, UserFactory
from setka.billing.models import Order, OrderKind, PaymentMethod, Transaction
from setka.billing.selectors import list_open_orders
from setka.bookings.models import BookingStatus
from setka.bookings.services.waitlist import join_waitlist
from setka.bookings.tests.factories import BookingFactory, SingleVisitBookingFactory
from setka.checkout.services.orders import create_order
from setka.checkout.services.reconciliation import reconcile_order
from setka.core.money import format_price
from setka.core.tests.concurrency import run_concurrently
from setka.notifications.models import Device, Notification
from setka.notifications.tests.factories import NotificationFactory, create_device
from setka.passes.services.adjustments import adjust_pass
from setka.passes.tests.factories import PassFactory, PassProductFactory
from setka.privacy.deletion import deactivate_member
from setka.privacy.mail import EMAIL_RETRY_PERIOD
from setka.privacy.services import start_deletion
from setka.privacy.tasks import anonymize_member, process_due_deletions
from setka.privacy.tests.database_search import find_columns_containing
from setka.schedule.tests.factories import SessionFactory

pytestmark = pytest.mark.django_db(transaction=True)

PERSONAL_VALUES = ["Ярослава", "Зимина", "9035550142", "zimina@example.com"]
# The pass costs 7 200 ₽ and has one used session at 1 200 ₽.
DESK_REFUND = 600_000
CARD_REFUND = 120_000


def create_session(*, days_ahead, **fields):
    return SessionFactory(starts_at=timezone.now() + timedelta(days=days_ahead), **fields)


def get_ledger_totals():
    return dict(Transaction.objects.values_list("kind").annotate(Sum("amount")))


def log_admin_change(target, message):
    LogEntry.objects.log_actions(UserFactory(is_staff=True).id, [target], CHANGE, message)


@pytest.fixture
def member():
    return MemberFactory(name="Ярослава Зимина", phone="+79035550142", email="zimina@example.com")


@pytest.fixture
def records(member, gateway):
    """Give the member one record of every kind."""
    member_pass = PassFactory(member=member, sessions_remaining=6, order__payment_method=PaymentMethod.DESK)
    create_pass_booking = partial(BookingFactory, member=member, member_pass=member_pass)
    past_booking = create_pass_booking(session=create_session(days_ahead=-1), status=BookingStatus.ATTENDED)
    create_pass_booking(session__starts_at=timezone.now() + timedelta(hours=1))
    single_visit = SingleVisitBookingFactory(member=member, session=create_session(days_ahead=2))
    gateway.record_paid_payment(single_visit.order)
    full_session = create_session(days_ahead=3, capacity=1, booked_count=1)
    join_waitlist(member_id=member.id, session_id=full_session.id)
    reserved_session = create_session(days_ahead=4)
    create_order(member_id=member.id, kind=OrderKind.SINGLE_VISIT, ref_id=reserved_session.id)
    create_order(member_id=member.id, kind=OrderKind.PASS, ref_id=PassProductFactory().id)

    adjust_pass(
        member_id=member.id,
        pass_id=member_pass.id,
        session_delta=1,
        valid_until=member_pass.valid_until,
        reason="Ярослава болела",
        author=UserFactory(is_staff=True),
    )
    payment = single_visit.order.transactions.get()
    for target in (
        member,
        member.user,
        member_pass,
        member_pass.adjustments.get(),
        past_booking,
        payment.order,
        payment,
    ):
        log_admin_change(target, f"Called {member.phone}")
    NotificationFactory(member=member, kind="news_published", context={"title": member.name})
    create_device(member)
    request_code(email=member.email, purpose=CodePurpose.RESET_PASSWORD, language="en")
    return SimpleNamespace(full_session=full_session, reserved_session=reserved_session)


def test_no_column_contains_name_phone_or_email(member, records):
    assert find_columns_containing(PERSONAL_VALUES) == {
        "accounts_member.name",
        "accounts_member.phone",
        "accounts_member.email",
        "accounts_user.email",
        "django_admin_log.object_repr",
        "django_admin_log.change_message",
        "notifications_notification.context",
        "passes_passadjustment.reason",
    }

    start_deletion(member_id=member.id)

    assert find_columns_containing(PERSONAL_VALUES) == set()


def test_devices_codes_and_notifications_are_deleted(member, records):
    start_deletion(member_id=member.id)

    assert [model.objects.count() for model in (Device, VerificationCode, Notification)] == [0, 0, 0]


def test_totals_change_only_by_the_refunds(member, records):
    totals, order_count = get_ledger_totals(), Order.objects.count()

    start_deletion(member_id=member.id)

    assert get_ledger_totals() == totals | {"refund": DESK_REFUND + CARD_REFUND}
    assert Order.objects.count() == order_count


def test_future_bookings_are_cancelled_free_and_past_ones_stay(member, records):
    start_deletion(member_id=member.id)

    assert list(member.bookings.order_by("session__starts_at").values_list("status", "is_charged")) == [
        ("attended", True),
        ("cancelled_by_member", False),
        ("cancelled_by_member", False),
    ]


def test_waitlist_entries_reservations_and_open_orders_are_released(member, records):
    start_deletion(member_id=member.id)

    records.full_session.refresh_from_db()
    records.reserved_session.refresh_from_db()
    assert (records.full_session.waitlist_count, records.reserved_session.booked_count) == (0, 0)
    assert not list_open_orders(member.id).exists()


@pytest.mark.parametrize("kind", OrderKind.values)
def test_payment_after_deletion_is_refunded(member, records, gateway, kind):
    order = list_open_orders(member.id).get(kind=kind)
    start_deletion(member_id=member.id)

    gateway.pay_order(order.id)
    reconcile_order(order_id=order.id)

    assert gateway.get_refunded_total() == CARD_REFUND + order.amount


def test_expired_pass_is_not_refunded(member):
    PassFactory(member=member, valid_until=timezone.localdate() - timedelta(days=1))

    start_deletion(member_id=member.id)

    assert "refund" not in get_ledger_totals()


def test_last_email_states_the_refunds_and_the_reference(member, records, mailoutbox):
    mailoutbox.clear()

    start_deletion(member_id=member.id)

    [email] = mailoutbox
    assert email.to == ["zimina@example.com"]
    assert f"{format_price(CARD_REFUND)} to the card" in email.body
    assert f"{format_price(DESK_REFUND)} is waiting at the school’s desk" in email.body
    assert f"Your reference: {str(member.id)[:8].upper()}." in email.body


def test_last_email_uses_the_language_of_the_member(mailoutbox):
    start_deletion(member_id=MemberFactory(language="ru").id)

    assert mailoutbox[0].subject == "Ваш аккаунт в Setka удалён"


@pytest.mark.parametrize(
    "step",
    [
        "leave_waitlists",
        "release_reservations",
        "close_open_orders",
        "cancel_future_bookings",
        "refund_active_passes",
        "send_deletion_email",
        "erase_personal_data",
    ],
)
def test_deletion_resumes_after_a_crash(member, records, mailoutbox, step):
    mailoutbox.clear()
    with patch(f"setka.privacy.deletion.{step}", side_effect=RuntimeError):
        start_deletion(member_id=member.id)
    assert find_columns_containing(PERSONAL_VALUES)

    process_due_deletions()

    assert find_columns_containing(PERSONAL_VALUES) == set()
    assert (get_ledger_totals()["refund"], len(mailoutbox)) == (DESK_REFUND + CARD_REFUND, 1)


def test_concurrent_runs_refund_once(member, records):
    deactivate_member(member)

    run_concurrently([partial(anonymize_member, member.id)] * 3)

    assert get_ledger_totals()["refund"] == DESK_REFUND + CARD_REFUND


def test_mail_outage_delays_erasure_only_for_the_retry_period(member, now, time_machine):
    with patch("setka.core.mail.send_mail", side_effect=SMTPServerDisconnected):
        start_deletion(member_id=member.id)
        assert find_columns_containing(PERSONAL_VALUES)

        time_machine.shift(EMAIL_RETRY_PERIOD)
        process_due_deletions()

    assert find_columns_containing(PERSONAL_VALUES) == set()


def test_old_tokens_get_401(member, guest_client):
    tokens = issue_tokens(member.user)

    start_deletion(member_id=member.id)

    assert guest_client.get("/api/v1/me", headers={"Authorization": f"Bearer {tokens.access_token}"}).status_code == 401
    assert guest_client.post("/api/v1/auth/refresh", {"refreshToken": tokens.refresh_token}).status_code == 401


def test_address_can_register_again(member, guest_client):
    start_deletion(member_id=member.id)

    body = {"email": member.email, "password": PASSWORD, "name": member.name, "phone": member.phone, "consent": True}
    response = guest_client.post("/api/v1/auth/register", body)

    assert response.status_code == 201
    assert response.json()["memberId"] != str(member.id)


def test_member_without_account_or_email_is_erased():
    start_deletion(member_id=MemberFactory(name="Ярослава Зимина", user=None, email="").id)

    assert find_columns_containing(PERSONAL_VALUES) == set()


def test_other_member_with_the_same_name_keeps_their_history(member):
    log_admin_change(MemberFactory(name=member.name), "Verified e-mail")

    start_deletion(member_id=member.id)

    assert LogEntry.objects.get().object_repr == "Ярослава Зимина"


def test_task_does_not_erase_an_active_member(member):
    anonymize_member(member.id)

    member.refresh_from_db()
    assert member.name == "Ярослава Зимина"
