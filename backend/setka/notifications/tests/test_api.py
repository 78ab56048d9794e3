from datetime import timedelta
from functools import partial

import pytest

from setka.accounts.services.tokens import revoke_member_tokens
from setka.accounts.tests.clients import create_member_client
from setka.accounts.tests.factories import PASSWORD, MemberFactory
from setka.core.tests.concurrency import run_concurrently
from setka.notifications.models import Device, Notification
from setka.notifications.tests.factories import NotificationFactory

LIST_URL = "/api/v1/notifications"
READ_URL = "/api/v1/notifications/read"
DEVICE_URL = "/api/v1/me/device"
DEVICE = {"token": "abc:DEF_1-2", "platform": "android", "notifyNews": True}


@pytest.mark.parametrize(
    ("method", "url"), [("GET", LIST_URL), ("POST", READ_URL), ("POST", DEVICE_URL), ("DELETE", DEVICE_URL)]
)
def test_guest_gets_401(guest_client, method, url):
    assert guest_client.generic(method, url).status_code == 401


def test_list_returns_only_own_notifications(member, member_client):
    NotificationFactory(member=MemberFactory())
    notification = NotificationFactory(
        member=member,
        kind="news_published",
        target_type="news",
        context={"title": "<script> 100%(off)s"},
        created_at="2027-03-01T09:00:00Z",
    )

    assert member_client.get(LIST_URL).json()["results"] == [
        {
            "id": str(notification.id),
            "kind": "news_published",
            "title": "School news",
            "body": "<script> 100%(off)s",
            "targetType": "news",
            "targetId": str(notification.target_id),
            "createdAt": "2027-03-01T12:00:00+03:00",
            "readAt": None,
        }
    ]


def test_list_uses_the_language_of_the_request(member, member_client):
    NotificationFactory(member=member)

    response = member_client.get(LIST_URL, headers={"Accept-Language": "ru"})

    assert response.json()["results"][0]["title"] == "Тренировка отменена"


def test_list_is_paginated_newest_first(member, member_client, now):
    notifications = [NotificationFactory(member=member, created_at=now - timedelta(hours=age)) for age in range(35)]

    first_page = member_client.get(LIST_URL).json()
    second_page = member_client.get(first_page["next"]).json()

    listed_ids = [item["id"] for item in first_page["results"] + second_page["results"]]
    assert listed_ids == [str(notification.id) for notification in notifications]


def test_list_takes_two_queries(member, member_client, django_assert_num_queries):
    NotificationFactory.create_batch(5, member=member)

    with django_assert_num_queries(2):
        member_client.get(LIST_URL)


def test_read_leaves_newer_notifications_unread(member, member_client, now):
    newer, latest, _ = [NotificationFactory(member=member, created_at=now - timedelta(hours=age)) for age in range(3)]

    response = member_client.post(READ_URL, {"latestId": latest.id})

    assert response.status_code == 204
    assert list(Notification.objects.filter(read_at=None)) == [newer]


def test_read_without_latest_id_marks_all_own_notifications(member, member_client):
    NotificationFactory.create_batch(2, member=member)
    other_notification = NotificationFactory(member=MemberFactory())

    member_client.post(READ_URL)

    assert list(Notification.objects.filter(read_at=None)) == [other_notification]


def test_read_keeps_the_first_read_time(member, member_client, now):
    NotificationFactory(member=member, read_at=now - timedelta(days=1))

    member_client.post(READ_URL)

    assert Notification.objects.get().read_at == now - timedelta(days=1)


def test_read_returns_404_for_notification_of_another_member(member_client):
    notification = NotificationFactory(member=MemberFactory())

    assert member_client.post(READ_URL, {"latestId": notification.id}).status_code == 404


def test_registering_again_updates_the_news_toggle(member_client):
    member_client.post(DEVICE_URL, DEVICE)

    response = member_client.post(DEVICE_URL, DEVICE | {"notifyNews": False})

    assert response.status_code == 204
    assert list(Device.objects.values_list("token", "platform", "notify_news")) == [("abc:DEF_1-2", "android", False)]


def test_new_token_replaces_the_token_of_the_same_grant(member_client):
    member_client.post(DEVICE_URL, DEVICE)

    member_client.post(DEVICE_URL, DEVICE | {"token": "rotated"})

    assert Device.objects.get().token == "rotated"


def test_token_belongs_to_the_member_who_registered_it_last(member, member_client):
    create_member_client(MemberFactory()).post(DEVICE_URL, DEVICE)

    member_client.post(DEVICE_URL, DEVICE)

    assert Device.objects.get().grant.user == member.user


@pytest.mark.django_db(transaction=True)
def test_concurrent_registrations_of_one_token_succeed():
    clients = [create_member_client(member) for member in MemberFactory.create_batch(6)]

    responses = run_concurrently([partial(client.post, DEVICE_URL, DEVICE) for client in clients])

    assert {response.status_code for response in responses} == {204}
    assert Device.objects.count() == 1


@pytest.mark.parametrize(
    "change", [{"token": ""}, {"token": "../other"}, {"token": "a" * 1025}, {"platform": "web"}, {"notifyNews": None}]
)
def test_invalid_device_is_refused(member_client, change):
    response = member_client.post(DEVICE_URL, DEVICE | change)

    assert (response.status_code, response.json()["fields"].keys()) == (400, change.keys())


def test_unregistering_keeps_the_other_devices_of_the_member(member, member_client):
    member_client.post(DEVICE_URL, DEVICE)
    create_member_client(member).post(DEVICE_URL, DEVICE | {"token": "tablet"})

    assert member_client.delete(DEVICE_URL).status_code == 204
    assert Device.objects.get().token == "tablet"


def test_sign_out_unregisters_the_device(member, guest_client):
    tokens = guest_client.post("/api/v1/auth/login", {"email": member.email, "password": PASSWORD}).json()
    guest_client.post(DEVICE_URL, DEVICE, headers={"Authorization": f"Bearer {tokens['accessToken']}"})
    assert Device.objects.exists()

    guest_client.post("/api/v1/auth/logout", {"refreshToken": tokens["refreshToken"]})

    assert not Device.objects.exists()


def test_revoking_all_tokens_unregisters_the_device(member, member_client):
    member_client.post(DEVICE_URL, DEVICE)

    revoke_member_tokens(member.id)

    assert not Device.objects.exists()
