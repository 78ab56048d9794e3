"""Messages to Redis, sent after the current transaction commits.

A Redis failure is logged and does not fail the request: periodic tasks find unfinished work in PostgreSQL, and the
app refetches when its socket reconnects. For OUTAGE_SECONDS after a failure the process does not wait for Redis, so a
transaction with many messages incurs one timeout for its events and one for its tasks.
"""

import asyncio
import logging
import os
from collections.abc import Coroutine, Mapping
from concurrent.futures import Future
from functools import lru_cache
from threading import Thread
from typing import TYPE_CHECKING, Any, TypeVar
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.conf import settings
from django.core.cache import cache
from django.db import transaction
from djangorestframework_camel_case.render import CamelCaseJSONRenderer
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

if TYPE_CHECKING:
    from celery import Task

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")

PUBLIC_GROUP = "public"
ALL_MEMBERS_GROUP = "members"
CHANNEL_LAYER_ERRORS = (RedisError, TimeoutError)
GROUP_SEND_TIMEOUT_SECONDS = 5
OUTAGE_SECONDS = 2
BROKER_OUTAGE_KEY = "broker_outage"
CHANNEL_LAYER_OUTAGE_KEY = "channel_layer_outage"


def get_member_group(member_id: UUID) -> str:
    return f"member.{member_id}"


def enqueue_task(task: "Task[[UUID], None]", object_id: UUID) -> None:
    transaction.on_commit(lambda: _send_to_broker(task, object_id), robust=True)


def publish_event(group: str, event: Mapping[str, object]) -> None:
    """Send `event` as JSON to every socket in `group`."""
    send_group_message(group, _build_event_message(event))


def publish_event_now(group: str, event: Mapping[str, object]) -> None:
    """For a caller that runs after commit and retries. Raises one of CHANNEL_LAYER_ERRORS."""
    submit_coroutine(_call_group_send(group, _build_event_message(event))).result()


def send_group_message(group: str, message: dict[str, str]) -> None:
    """Call the consumer method named by message["type"] on every socket in `group`."""
    transaction.on_commit(lambda: _send_to_channel_layer(group, message), robust=True)


def submit_coroutine(coroutine: Coroutine[Any, Any, ResultT]) -> Future[ResultT]:
    """Run `coroutine` on the process's background event loop. Unlike async_to_sync, this keeps connections open."""
    return asyncio.run_coroutine_threadsafe(coroutine, _get_event_loop(os.getpid()))


# Keyed by process_id because a thread does not survive a fork.
@lru_cache(maxsize=1)
def _get_event_loop(process_id: int) -> asyncio.AbstractEventLoop:
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name=f"event-loop-{process_id}", daemon=True).start()
    return loop


def _build_event_message(event: Mapping[str, object]) -> dict[str, str]:
    return {"type": "forward_event", "text": CamelCaseJSONRenderer().render(event).decode()}


def _send_to_broker(task: "Task[[UUID], None]", object_id: UUID) -> None:
    if cache.get(BROKER_OUTAGE_KEY):
        logger.warning("Skipped task=%s object_id=%s during a broker outage", task.name, object_id)
        return
    try:
        task.delay(object_id)
    except (BrokerError, RedisError) as error:
        logger.warning("Could not enqueue task=%s object_id=%s: %r", task.name, object_id, error)
        cache.set(BROKER_OUTAGE_KEY, True, OUTAGE_SECONDS)


def _send_to_channel_layer(group: str, message: dict[str, str]) -> None:
    # The message is submitted during an outage too, because Redis may already be back.
    future = submit_coroutine(_call_group_send(group, message))
    if cache.get(CHANNEL_LAYER_OUTAGE_KEY):
        return
    try:
        future.result(settings.REDIS_TIMEOUT_SECONDS)
    except CHANNEL_LAYER_ERRORS as error:
        logger.warning("Could not publish to group=%s: %r", group, error)
        cache.set(CHANNEL_LAYER_OUTAGE_KEY, True, OUTAGE_SECONDS)


async def _call_group_send(group: str, message: dict[str, str]) -> None:
    async with asyncio.timeout(GROUP_SEND_TIMEOUT_SECONDS):
        await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, message)
