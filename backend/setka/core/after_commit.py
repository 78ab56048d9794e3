"""Messages to Redis, sent after the current transaction commits.

A Redis failure is logged and does not fail the request: periodic tasks find unfinished work in PostgreSQL, and the
app refetches when its socket reconnects.
"""

from collections.abc import Mapping
from typing import TYPE_CHECKING
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from djangorestframework_camel_case.render import CamelCaseJSONRenderer

if TYPE_CHECKING:
    from celery import Task

PUBLIC_GROUP = "public"


def get_member_group(member_id: UUID) -> str:
    return f"member.{member_id}"


def enqueue_task(task: "Task[[UUID], None]", object_id: UUID) -> None:
    transaction.on_commit(lambda: task.delay(object_id), robust=True)


def publish_event(group: str, event: Mapping[str, object]) -> None:
    """Send `event` as JSON to every socket in `group`."""
    send_group_message(group, {"type": "forward_event", "text": CamelCaseJSONRenderer().render(event).decode()})


def send_group_message(group: str, message: dict[str, str]) -> None:
    """Call the consumer method named by message["type"] on every socket in `group`."""
    transaction.on_commit(lambda: async_to_sync(_send_to_channel_layer)(group, message), robust=True)


async def _send_to_channel_layer(group: str, message: dict[str, str]) -> None:
    await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, message)
