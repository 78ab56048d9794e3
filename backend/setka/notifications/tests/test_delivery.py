from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.db import transaction

from setka.accounts.tests.factories import MemberFactory
from setka.core.tests.concurrency import run_concurrently
from setka.notifications.delivery import LEASE_DURATION, MAX_ATTEMPTS, claim_next_delivery
from setka.notifications.models import Delivery, DeliveryChannel, Notification
from setka.notifications.services import create_news_notifications
from setka.notifications.tasks import deliver_missed_notifications
from setka.notifications.tests.factories import NotificationFactory, create_device, notify_member
from setka.notifications.tests.push_transports import build_fcm_error

pytestmark = pytest.mark.django_db(transaction=True)


def create_email_delivery(member, **fields):
    return NotificationFactory(member=member).deliveries.create(channel=DeliveryChannel.EMAIL, **fields)


def simulate_mail_outage():
    return patch("setka.core.mail.send_mail", side_effect=SMTPServerDisconnected)


def test_notification_is_sent_once_over_each_channel(member, apns, fcm, mailoutbox):
    create_device(member, "ios")
    create_device(member, "android")

    notify_member(member)
    deliver_missed_notifications()

    assert (len(apns.requests), len(fcm.requests), len(mailoutbox)) == (1, 1, 1)
    assert not Delivery.objects.exists()


def test_rolled_back_notification_is_not_sent(member, mailoutbox):
    with transaction.atomic():
        notify_member(member)
        transaction.set_rollback(True)

    deliver_missed_notifications()

    assert mailoutbox == []


@pytest.mark.parametrize(
    ("kind", "expected_count"),
    [
        ("session_cancelled", 1),
        ("session_changed", 1),
        ("waitlist_booked", 1),
        ("card_refund", 1),
        ("desk_refund", 1),
        ("unfulfilled_order_refund", 1),
        ("waitlist_capacity_available", 0),
        ("waitlist_skipped_no_pass", 0),
    ],
)
def test_email_depends_on_kind(member, mailoutbox, kind, expected_count):
    notify_member(member, kind)

    assert len(mailoutbox) == expected_count


def test_email_and_push_use_the_language_of_the_member(fcm, mailoutbox):
    member = MemberFactory(language="ru")
    create_device(member)

    notify_member(member)

    assert mailoutbox[0].subject == fcm.messages[0]["notification"]["title"] == "Тренировка отменена"


def test_markup_stays_text_in_email(member, mailoutbox):
    notification = create_email_delivery(member).notification
    Notification.objects.update(context=notification.context | {"hall": "<script>alert(1)</script>"})

    deliver_missed_notifications()

    assert mailoutbox[0].message().get_content_type() == "text/plain"
    assert "(<script>alert(1)</script>)" in mailoutbox[0].body


def test_member_without_account_gets_email(mailoutbox):
    notify_member(MemberFactory(user=None, email="anna@example.com"))

    assert mailoutbox[0].to == ["anna@example.com"]


def test_deactivated_member_gets_no_email(mailoutbox, now):
    notify_member(MemberFactory(deactivated_at=now))

    assert mailoutbox == []


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_push_is_disabled_without_keys(member, settings, platform):
    settings.APNS_KEY_FILE = settings.FCM_SERVICE_ACCOUNT_FILE = ""
    create_device(member, platform)

    with transaction.atomic():
        channels = {delivery.channel for delivery in notify_member(member).deliveries.all()}

    assert channels == {"socket", "email"}


def test_email_retry_does_not_repeat_push(member, fcm, mailoutbox, now, time_machine):
    create_device(member)
    with simulate_mail_outage():
        notify_member(member)
    assert (len(fcm.requests), len(mailoutbox)) == (1, 0)

    time_machine.shift(timedelta(minutes=1))
    deliver_missed_notifications()

    assert (len(fcm.requests), len(mailoutbox)) == (1, 1)


def test_retry_delay_doubles(member, now):
    create_email_delivery(member, attempt_count=3)

    with simulate_mail_outage():
        deliver_missed_notifications()

    assert Delivery.objects.get().next_attempt_at == now + timedelta(minutes=8)


def test_push_is_abandoned_after_max_attempts(member, fcm, mailoutbox, now, time_machine):
    create_device(member)
    fcm.response = build_fcm_error(503, "UNAVAILABLE")

    notify_member(member)
    for _ in range(MAX_ATTEMPTS + 1):
        time_machine.shift(timedelta(days=1))
        deliver_missed_notifications()

    assert (len(fcm.requests), len(mailoutbox), Delivery.objects.count()) == (MAX_ATTEMPTS, 1, 0)


def test_concurrent_runs_send_each_delivery_once(mailoutbox):
    members = MemberFactory.create_batch(20)
    for member in members:
        create_email_delivery(member)

    run_concurrently([deliver_missed_notifications] * 4)

    assert sorted(email.to[0] for email in mailoutbox) == sorted(member.email for member in members)


def test_delivery_of_crashed_worker_is_sent_after_the_lease(member, mailoutbox, now, time_machine):
    create_email_delivery(member)
    claim_next_delivery(DeliveryChannel.EMAIL)
    deliver_missed_notifications()
    assert mailoutbox == []

    time_machine.shift(LEASE_DURATION)
    deliver_missed_notifications()

    assert len(mailoutbox) == 1


def test_batch_continues_in_a_new_task(member, mailoutbox, monkeypatch):
    monkeypatch.setattr("setka.notifications.tasks.BATCH_SECONDS", 0)
    for _ in range(3):
        create_email_delivery(member)

    deliver_missed_notifications()

    assert len(mailoutbox) == 3


def test_bulk_deliveries_are_sent_last(member, now):
    create_email_delivery(member, is_bulk=True, next_attempt_at=now - timedelta(minutes=1))
    delivery = create_email_delivery(member)

    assert claim_next_delivery(DeliveryChannel.EMAIL) == delivery


def test_pending_push_is_dropped_when_another_member_takes_the_token(member_client, fcm):
    previous_owner = MemberFactory()
    device = create_device(previous_owner)

    with transaction.atomic():
        notify_member(previous_owner)
        member_client.post("/api/v1/me/device", {"token": device.token, "platform": "android", "notifyNews": True})

    assert (fcm.requests, Delivery.objects.count()) == ([], 0)


def test_news_notifies_active_members_with_an_account(member, now):
    MemberFactory(user=None)
    MemberFactory(deactivated_at=now)
    news_id = uuid4()

    create_news_notifications(news_id=news_id, title="Spring cup")

    assert list(Notification.objects.values_list("member", "target_id")) == [(member.id, news_id)]


def test_news_push_respects_the_toggle(member, fcm):
    device = create_device(member, notify_news=True)
    create_device(member, notify_news=False)

    create_news_notifications(news_id=uuid4(), title="Spring cup")

    assert [message["token"] for message in fcm.messages] == [device.token]


def test_news_query_count_does_not_depend_on_member_count(fcm, django_assert_num_queries):
    for member in MemberFactory.create_batch(10):
        create_device(member)

    with transaction.atomic(), django_assert_num_queries(1):
        create_news_notifications(news_id=uuid4(), title="Spring cup")


def test_news_push_is_queued_only_for_platforms_with_keys(member, fcm, settings):
    settings.APNS_KEY_FILE = ""
    create_device(member, "ios")
    create_device(member, "android")

    with transaction.atomic():
        create_news_notifications(news_id=uuid4(), title="Spring cup")

        assert list(Delivery.objects.values_list("channel", "is_bulk")) == [("fcm", True)]
