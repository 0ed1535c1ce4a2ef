"""Events for WebSocket clients. They are hints: a client refetches after every reconnect."""

import logging
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)


def get_user_topic(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_event(topic: str, event: Mapping[str, Any]) -> None:
    """Send `event` (plain JSON values, with a `type`) to `topic` after the transaction commits."""
    transaction.on_commit(lambda: send_event(topic, event))


def send_event(topic: str, event: Mapping[str, Any]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    try:
        async_to_sync(channel_layer.group_send)(
            topic, {"type": "forward.event", "topic": topic, "event": dict(event)}
        )
    except (RedisError, OSError):
        # The write has committed, so the request must not fail.
        logger.error("Event of type %s was not published: Redis is unreachable", event["type"])
