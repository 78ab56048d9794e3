from datetime import timedelta
from urllib.parse import parse_qs

import httpx
import jwt
import pytest

from setka.notifications.models import Delivery, Device, NotificationKind
from setka.notifications.tests.factories import create_device, notify_member
from setka.notifications.tests.push_transports import build_fcm_error

pytestmark = pytest.mark.django_db(transaction=True)

REFUND_ALERT = {"title": "Refund on its way", "body": "We are returning the money to the card you paid with."}
TOKEN_REMOVED = {"device_count": 0, "retry_count": 0}
RETRIED = {"device_count": 1, "retry_count": 1}
DROPPED = {"device_count": 1, "retry_count": 0}


def get_outcome():
    return {"device_count": Device.objects.count(), "retry_count": Delivery.objects.count()}


@pytest.fixture(autouse=True)
def propagate_task_errors(settings):
    """An unhandled error also leaves the delivery row, and must not be mistaken for a scheduled retry."""
    settings.CELERY_TASK_EAGER_PROPAGATES = True


def test_apns_request_has_the_shape_that_expo_notifications_reads(member, apns):
    device = create_device(member, "ios")

    notification = notify_member(member, NotificationKind.CARD_REFUND)

    [request] = apns.requests
    assert request.payload == {
        "aps": {"alert": REFUND_ALERT, "sound": "default"},
        "body": {"targetType": "session", "targetId": str(notification.target_id)},
    }
    expected_headers = {
        "host": "api.push.apple.com",
        ":path": f"/3/device/{device.token}",
        "apns-topic": "school.setka.app",
        "apns-push-type": "alert",
        "apns-collapse-id": str(notification.id),
    }
    assert request.headers.items() >= expected_headers.items()


def test_apns_request_carries_a_provider_token(member, apns, now):
    create_device(member, "ios")

    notify_member(member)

    token = apns.requests[0].headers["authorization"].removeprefix("bearer ")
    assert jwt.get_unverified_header(token) == {"alg": "ES256", "kid": "KEY_ID", "typ": "JWT"}
    assert jwt.decode(token, options={"verify_signature": False}) == {"iss": "TEAM_ID", "iat": now.timestamp()}


@pytest.mark.parametrize(
    ("status", "reason", "expected"),
    [
        (410, "Unregistered", TOKEN_REMOVED),
        (410, "ExpiredToken", TOKEN_REMOVED),
        (403, "ExpiredProviderToken", RETRIED),
        (429, "TooManyRequests", RETRIED),
        (500, "InternalServerError", RETRIED),
        (503, "ServiceUnavailable", RETRIED),
        (400, "BadDeviceToken", DROPPED),
        (413, "PayloadTooLarge", DROPPED),
    ],
)
def test_apns_error_outcome(member, apns, status, reason, expected):
    create_device(member, "ios")
    apns.status, apns.reason = status, reason

    notify_member(member)

    assert get_outcome() == expected


def test_apns_connection_failure_is_retried(member, apns):
    create_device(member, "ios")
    apns.is_reachable = False

    notify_member(member)

    assert get_outcome() == RETRIED


def test_fcm_request_has_the_shape_that_expo_notifications_reads(member, fcm):
    device = create_device(member)

    notification = notify_member(member, NotificationKind.CARD_REFUND)

    assert fcm.requests[0].url == "https://fcm.googleapis.com/v1/projects/setka-test/messages:send"
    assert fcm.messages[0] == {
        "token": device.token,
        "notification": REFUND_ALERT,
        "data": {
            "body": f'{{"targetType": "session", "targetId": "{notification.target_id}"}}',
            "channelId": "default",
        },
        "android": {
            "priority": "HIGH",
            "ttl": "86400s",
            "notification": {"channel_id": "default", "tag": str(notification.id)},
        },
    }


def test_fcm_requests_share_one_scoped_access_token(member, fcm):
    create_device(member)

    notify_member(member)
    notify_member(member)

    [token_request] = fcm.token_requests
    claims = jwt.decode(parse_qs(token_request["body"])[b"assertion"][0], options={"verify_signature": False})
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"
    assert [request.headers["Authorization"] for request in fcm.requests] == ["Bearer oauth-token"] * 2


@pytest.mark.parametrize(
    ("response", "expected"),
    [
        (build_fcm_error(404, "UNREGISTERED"), TOKEN_REMOVED),
        (build_fcm_error(429, "QUOTA_EXCEEDED"), RETRIED),
        (build_fcm_error(500, "INTERNAL"), RETRIED),
        (build_fcm_error(503, "UNAVAILABLE"), RETRIED),
        (httpx.Response(502, text="<html>Bad gateway</html>"), RETRIED),
        (httpx.ReadTimeout("timed out"), RETRIED),
        (build_fcm_error(400, "INVALID_ARGUMENT"), DROPPED),
        (build_fcm_error(403, "SENDER_ID_MISMATCH"), DROPPED),
        (httpx.Response(404, json={"error": {"code": 404, "status": "NOT_FOUND"}}), DROPPED),
    ],
)
def test_fcm_error_outcome(member, fcm, response, expected):
    create_device(member)
    fcm.response = response

    notify_member(member)

    assert get_outcome() == expected


def test_fcm_retry_waits_for_retry_after(member, fcm, now):
    create_device(member)
    fcm.response = build_fcm_error(429, "QUOTA_EXCEEDED", headers={"Retry-After": "600"})

    notify_member(member)

    assert Delivery.objects.get().next_attempt_at == now + timedelta(seconds=600)


def test_fcm_access_token_failure_is_retried(member, fcm):
    create_device(member)
    fcm.token_status = 400

    notify_member(member)

    assert get_outcome() == RETRIED
