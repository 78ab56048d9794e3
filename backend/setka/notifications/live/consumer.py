import asyncio
import json
from contextlib import suppress
from typing import Any

from asgiref.typing import ASGIReceiveCallable, ASGISendCallable
from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.exceptions import DenyConnection
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError
from rest_framework_simplejwt.tokens import AccessToken

from setka.accounts.services.tokens import GRANT_CLAIM, decode_token, get_token_user
from setka.core.after_commit import ALL_MEMBERS_GROUP, CHANNEL_LAYER_ERRORS, PUBLIC_GROUP, get_member_group
from setka.core.errors import NotAuthenticatedError
from setka.notifications.live.monitor import get_redis_monitor
from setka.notifications.live.protocol import (
    CLOSE_REASONS,
    CloseCode,
    CloseSocketError,
    MessageRateLimiter,
    parse_message,
)

SOCKET_PATH = "/ws/updates"


class UpdatesConsumer(AsyncWebsocketConsumer):
    """Forwards session changes to anyone, and a member's own events once the socket is authenticated."""

    def __init__(self) -> None:
        super().__init__()
        self.grant_id: str | None = None
        self.joined_groups: set[str] = set()
        self.rate_limiter = MessageRateLimiter()

    async def __call__(self, scope: Any, receive: ASGIReceiveCallable, send: ASGISendCallable) -> None:
        """Handle messages until the client disconnects, a handler raises or Redis fails."""
        monitor = get_redis_monitor()
        message_loop = asyncio.create_task(super().__call__(scope, receive, send))
        try:
            await asyncio.wait([message_loop, monitor], return_when=asyncio.FIRST_COMPLETED)
            if not message_loop.done():
                message_loop.cancel()
                raise CloseSocketError(CloseCode.UNAVAILABLE)
            message_loop.result()
        except CloseSocketError as error:
            await _close_socket(send, error.code)
        except NotAuthenticatedError:
            await _close_socket(send, CloseCode.NOT_AUTHENTICATED)
        except (*CHANNEL_LAYER_ERRORS, OperationalError):
            await _close_socket(send, CloseCode.UNAVAILABLE)
        finally:
            message_loop.cancel()
            # After a Redis failure the monitor flushes the layer, which removes every group.
            with suppress(*CHANNEL_LAYER_ERRORS):
                await self._set_groups(set())

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base method waits for the one database thread before each message, which would serialize a broadcast.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        if self.scope["path"] != SOCKET_PATH:
            raise DenyConnection
        await self._set_groups({PUBLIC_GROUP})
        await self.accept()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        self.rate_limiter.count_message()
        match parse_message(text_data):
            case {"type": "ping"}:
                await self.send(json.dumps({"type": "pong"}))
            case {"type": "authenticate", "access_token": str(access_token)}:
                await self._authenticate_socket(access_token)
            case _:
                raise CloseSocketError(CloseCode.INVALID_MESSAGE)

    async def forward_event(self, message: dict[str, str]) -> None:
        await self.send(message["text"])

    async def revoke_grant(self, message: dict[str, str]) -> None:
        if message["grant_id"] == self.grant_id:
            raise NotAuthenticatedError

    async def _authenticate_socket(self, access_token: str) -> None:
        token = decode_token(AccessToken, access_token)
        user = await database_sync_to_async(get_token_user)(token)
        self.grant_id = token[GRANT_CLAIM]
        await self._set_groups({PUBLIC_GROUP, ALL_MEMBERS_GROUP, get_member_group(user.member.id)})
        # A revocation between the first query and the subscription was not received.
        await database_sync_to_async(get_token_user)(token)
        await self.send(json.dumps({"type": "authenticated"}))

    async def _set_groups(self, groups: set[str]) -> None:
        previous_groups, self.joined_groups = self.joined_groups, groups
        for group in previous_groups - groups:
            await self.channel_layer.group_discard(group, self.channel_name)
        for group in groups - previous_groups:
            await self.channel_layer.group_add(group, self.channel_name)


# The consumer's close method is unusable if Redis fails before the consumer has a channel.
async def _close_socket(send: ASGISendCallable, code: CloseCode) -> None:
    await send({"type": "websocket.close", "code": code.value, "reason": CLOSE_REASONS[code]})
