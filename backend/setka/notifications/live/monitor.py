"""Detects that the sockets of this process may have missed an event.

The channel layer reconnects without telling its consumers, and Redis does not replay pub/sub messages.
"""

import asyncio
import logging

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.conf import settings
from redis.asyncio import Redis

from setka.core.after_commit import CHANNEL_LAYER_ERRORS

logger = logging.getLogger(__name__)

CHECK_INTERVAL_SECONDS = 1.0
CHECK_TIMEOUT_SECONDS = 5.0

_monitors: dict[asyncio.AbstractEventLoop, asyncio.Task[None]] = {}


def get_redis_monitor() -> asyncio.Task[None]:
    """Return the event loop's shared task that completes when Redis stops, restarts or does not respond."""
    loop = asyncio.get_running_loop()
    if loop not in _monitors:
        _monitors[loop] = loop.create_task(_wait_for_redis_failure())
        _monitors[loop].add_done_callback(lambda _: _monitors.pop(loop))
    return _monitors[loop]


async def _wait_for_redis_failure() -> None:
    layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    # A pooled connection would reconnect silently. This one fails even after a restart between two checks.
    client = Redis.from_url(settings.REDIS_URL, single_connection_client=True)
    try:
        async with asyncio.timeout(CHECK_TIMEOUT_SECONDS):
            await client.ping()
            channel_name = await layer.new_channel()
        while True:
            await asyncio.sleep(CHECK_INTERVAL_SECONDS)
            async with asyncio.timeout(CHECK_TIMEOUT_SECONDS):
                await client.ping()
                await layer.send(channel_name, {"type": "heartbeat"})
                await layer.receive(channel_name)
    except CHANNEL_LAYER_ERRORS as error:
        logger.warning("Closing all sockets because Redis is unavailable: %r", error)
        await layer.flush()
    finally:
        await client.aclose()
