"""The client of the Apple Push Notification service, with token-based authentication."""

import asyncio
from functools import cache
from http import HTTPStatus
from pathlib import Path

from aioapns import APNs, NotificationRequest, PushType
from aioapns.common import NotificationResult
from aioapns.exceptions import MaxAttemptsExceeded
from django.conf import settings

from setka.core.after_commit import submit_coroutine
from setka.notifications.errors import ExpiredDeviceTokenError, PermanentDeliveryError, TemporaryDeliveryError
from setka.notifications.push.message import TIME_TO_LIVE_SECONDS, PushMessage

# Exceeds the 10 s after which aioapns closes a silent connection.
TIMEOUT_SECONDS = 15


class ApnsSender:
    def __init__(self, client: APNs) -> None:
        self.client = client

    def send_message(self, token: str, message: PushMessage) -> None:
        request = NotificationRequest(
            device_token=token,
            message={
                "aps": {"alert": {"title": message.title, "body": message.body}, "sound": "default"},
                # expo-notifications exposes only this key of a remote notification as content.data.
                "body": message.data,
            },
            time_to_live=TIME_TO_LIVE_SECONDS,
            collapse_key=str(message.id),
            push_type=PushType.ALERT,
        )
        future = submit_coroutine(asyncio.wait_for(self.client.send_notification(request), TIMEOUT_SECONDS))
        try:
            result = future.result()
        except (MaxAttemptsExceeded, TimeoutError) as error:
            raise TemporaryDeliveryError(repr(error)) from error
        _validate_result(result)


def _validate_result(result: NotificationResult) -> None:
    if result.is_successful:
        return
    status = int(result.status)
    reason = f"APNs status={status} reason={result.description}"
    # BadDeviceToken (400) does not remove the token: a wrong APNS_USE_SANDBOX causes it for every valid one.
    if status == HTTPStatus.GONE:
        raise ExpiredDeviceTokenError(reason)
    # 403 refers to the provider token, which aioapns signs again for each connection.
    if status in (HTTPStatus.FORBIDDEN, HTTPStatus.TOO_MANY_REQUESTS) or status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        raise TemporaryDeliveryError(reason)
    raise PermanentDeliveryError(reason)


@cache
def get_apns_sender() -> ApnsSender:
    key = Path(settings.APNS_KEY_FILE).read_text(encoding="ascii")
    return ApnsSender(submit_coroutine(_create_client(key)).result())


# A coroutine, because the client binds to the event loop on which it is created.
async def _create_client(key: str) -> APNs:
    return APNs(
        key=key,
        key_id=settings.APNS_KEY_ID,
        team_id=settings.APNS_TEAM_ID,
        topic=settings.APNS_TOPIC,
        use_sandbox=settings.APNS_USE_SANDBOX,
        max_connection_attempts=1,
    )
