"""The client of the Firebase Cloud Messaging HTTP v1 API."""

import json
from collections.abc import Callable
from datetime import timedelta
from functools import cache, partial
from http import HTTPStatus

import httpx
from django.conf import settings
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request as AuthTransport
from google.oauth2.service_account import Credentials

from setka.notifications.errors import ExpiredDeviceTokenError, PermanentDeliveryError, TemporaryDeliveryError
from setka.notifications.push.message import TIME_TO_LIVE_SECONDS, PushMessage

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
ANDROID_CHANNEL_ID = "default"
TIMEOUT_SECONDS = 10


class FcmSender:
    def __init__(self, *, client: httpx.Client, credentials: Credentials, auth_transport: AuthTransport) -> None:
        self.client = client
        self.credentials = credentials
        self.auth_transport = auth_transport

    def send_message(self, token: str, message: PushMessage) -> None:
        url = f"https://fcm.googleapis.com/v1/projects/{self.credentials.project_id}/messages:send"
        try:
            headers = {"Authorization": f"Bearer {self._get_access_token()}"}
            response = self.client.post(url, json=_build_body(token, message), headers=headers, timeout=TIMEOUT_SECONDS)
        except (GoogleAuthError, httpx.HTTPError) as error:
            raise TemporaryDeliveryError(repr(error)) from error
        _validate_response(response)

    def _get_access_token(self) -> str:
        if not self.credentials.valid:
            refresh_credentials: Callable[..., None] = self.credentials.refresh
            refresh_credentials(partial(self.auth_transport, timeout=TIMEOUT_SECONDS))
        return str(self.credentials.token)


def _build_body(token: str, message: PushMessage) -> dict[str, object]:
    return {
        "message": {
            "token": token,
            # With this key, Android shows the message itself while the app is in the background or not running.
            "notification": {"title": message.title, "body": message.body},
            # expo-notifications parses the JSON in data.body into content.data.
            "data": {"body": json.dumps(message.data), "channelId": ANDROID_CHANNEL_ID},
            "android": {
                "priority": "HIGH",
                "ttl": f"{TIME_TO_LIVE_SECONDS}s",
                "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": str(message.id)},
            },
        }
    }


def _validate_response(response: httpx.Response) -> None:
    if response.is_success:
        return
    error_codes = _parse_error_codes(response)
    reason = f"FCM status={response.status_code} error_codes={error_codes}"
    # The status is not enough: a wrong project id also causes a 404.
    if "UNREGISTERED" in error_codes:
        raise ExpiredDeviceTokenError(reason)
    if response.is_server_error or response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.TOO_MANY_REQUESTS):
        header = response.headers.get("Retry-After", "")
        raise TemporaryDeliveryError(reason, retry_after=timedelta(seconds=int(header) if header.isdecimal() else 0))
    raise PermanentDeliveryError(reason)


def _parse_error_codes(response: httpx.Response) -> list[str]:
    try:
        return [detail["errorCode"] for detail in response.json()["error"]["details"] if "errorCode" in detail]
    except (ValueError, KeyError, TypeError):
        # Some errors have no details, and a 502 has an HTML body.
        return []


@cache
def get_fcm_sender() -> FcmSender:
    load_credentials: Callable[..., Credentials] = Credentials.from_service_account_file
    credentials = load_credentials(settings.FCM_SERVICE_ACCOUNT_FILE, scopes=[OAUTH_SCOPE])
    return FcmSender(client=httpx.Client(), credentials=credentials, auth_transport=AuthTransport())
