"""The `/live` WebSocket. A client sends `{accessToken}` first, then `{topics: [...]}`."""

import asyncio
import re
from typing import Any
from uuid import UUID

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import DeviceTokenAuthentication
from accounts.models import DeviceSession
from accounts.tokens import SESSION_CLAIM
from live.events import get_user_topic

AUTHENTICATION_TIMEOUT_S = 10
MAX_TOPIC_COUNT = 200
PUBLIC_TOPIC_PATTERN = re.compile(r"(campground|traffic)\.[A-Za-z0-9_.-]{1,64}")
CLOSE_CODE_BAD_MESSAGE = 4400
CLOSE_CODE_UNAUTHENTICATED = 4401


@database_sync_to_async
def find_token_session(access_token: str) -> DeviceSession | None:
    try:
        token = DeviceTokenAuthentication().get_validated_token(access_token.encode())
    except AuthenticationFailed:
        return None
    return DeviceSession.objects.filter(id=token[SESSION_CLAIM]).first()


@database_sync_to_async
def is_session_revoked(session_id: UUID) -> bool:
    return not DeviceSession.objects.filter(id=session_id).exists()


def is_valid_topic_list(topics: object) -> bool:
    return (
        isinstance(topics, list)
        and len(topics) <= MAX_TOPIC_COUNT
        and all(
            isinstance(topic, str) and PUBLIC_TOPIC_PATTERN.fullmatch(topic) for topic in topics
        )
    )


class LiveConsumer(AsyncJsonWebsocketConsumer):
    authentication_timeout: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # A failure of the channel layer ends the consumer without a call to `disconnect`.
        try:
            await super().__call__(scope, receive, send)
        finally:
            self.cancel_timeout()

    def cancel_timeout(self) -> None:
        if self.authentication_timeout is not None:
            self.authentication_timeout.cancel()

    async def connect(self) -> None:
        self.user_topic: str | None = None
        self.topics: set[str] = set()
        self.authentication_timeout = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_S)
        await self.close(CLOSE_CODE_UNAUTHENTICATED)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        try:
            message = orjson.loads(text_data or "")
        except orjson.JSONDecodeError:
            message = None
        if not isinstance(message, dict):
            await self.close(CLOSE_CODE_BAD_MESSAGE)
        elif self.user_topic is None:
            await self.authenticate_user(str(message.get("accessToken")))
        elif is_valid_topic_list(message.get("topics")):
            await self.replace_topics({self.user_topic, *message["topics"]})
            await self.send_json({"type": "subscribed"})
        else:
            await self.close(CLOSE_CODE_BAD_MESSAGE)

    async def authenticate_user(self, access_token: str) -> None:
        self.cancel_timeout()
        session = await find_token_session(access_token)
        if session is None:
            await self.close(CLOSE_CODE_UNAUTHENTICATED)
            return
        self.session_id = session.id
        self.user_topic = get_user_topic(session.user_id)
        await self.replace_topics({self.user_topic})
        await self.send_json({"type": "authenticated"})

    async def replace_topics(self, topics: set[str]) -> None:
        for topic in topics - self.topics:
            await self.channel_layer.group_add(topic, self.channel_name)
        for topic in self.topics - topics:
            await self.channel_layer.group_discard(topic, self.channel_name)
        self.topics = topics

    async def disconnect(self, code: int) -> None:
        await self.replace_topics(set())

    async def forward_event(self, message: dict[str, Any]) -> None:
        # A socket outlives its access token, so private events check for a sign-out first.
        if message["topic"] == self.user_topic and await is_session_revoked(self.session_id):
            await self.close(CLOSE_CODE_UNAUTHENTICATED)
        else:
            await self.send_json(message["event"])
