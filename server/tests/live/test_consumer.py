import json

import pytest
from asgiref.sync import sync_to_async
from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async

from accounts.tokens import create_device_session
from live import consumers
from live.events import get_user_topic, send_event

pytestmark = pytest.mark.django_db(transaction=True)

EVENT = {"type": "example.changed"}


@pytest.fixture
def access_token(user):
    return create_device_session(user).access_token


@pytest.fixture
async def socket():
    communicator = ApplicationCommunicator(consumers.LiveConsumer.as_asgi(), {"type": "websocket"})
    yield communicator
    await communicator.send_input({"type": "websocket.disconnect", "code": 1000})
    await communicator.wait(5)


async def connect_socket(socket):
    await socket.send_input({"type": "websocket.connect"})
    await socket.receive_output(5)


async def exchange_message(socket, message):
    await socket.send_input({"type": "websocket.receive", "text": json.dumps(message)})
    return await socket.receive_output(5)


@pytest.fixture
async def signed_in_socket(socket, access_token):
    await connect_socket(socket)
    await exchange_message(socket, {"accessToken": access_token})
    return socket


async def test_user_receives_their_own_events(signed_in_socket, user):
    await sync_to_async(send_event)(get_user_topic(user.id), EVENT)

    assert json.loads((await signed_in_socket.receive_output(5))["text"]) == EVENT


async def test_signed_out_device_receives_no_user_event(signed_in_socket, user):
    await database_sync_to_async(user.device_sessions.all().delete)()

    await sync_to_async(send_event)(get_user_topic(user.id), EVENT)

    assert (await signed_in_socket.receive_output(5))["code"] == 4401


async def test_subscriber_receives_topic_events(signed_in_socket):
    await exchange_message(signed_in_socket, {"topics": ["traffic.1_2"]})
    await sync_to_async(send_event)("traffic.1_2", EVENT)

    assert json.loads((await signed_in_socket.receive_output(5))["text"]) == EVENT


async def test_replaced_topic_sends_nothing(signed_in_socket):
    await exchange_message(signed_in_socket, {"topics": ["traffic.1_2"]})
    await exchange_message(signed_in_socket, {"topics": []})
    await sync_to_async(send_event)("traffic.1_2", EVENT)

    assert await signed_in_socket.receive_nothing()


async def test_another_users_topic_is_refused(signed_in_socket):
    reply = await exchange_message(signed_in_socket, {"topics": ["user.someone"]})

    assert reply["code"] == 4400


async def test_200_topics_are_accepted(signed_in_socket):
    topics = [f"traffic.{index}" for index in range(200)]

    reply = await exchange_message(signed_in_socket, {"topics": topics})

    assert json.loads(reply["text"]) == {"type": "subscribed"}


async def test_201_topics_are_refused(signed_in_socket):
    topics = [f"traffic.{index}" for index in range(201)]

    assert (await exchange_message(signed_in_socket, {"topics": topics}))["code"] == 4400


async def test_invalid_token_closes_the_socket(socket):
    await connect_socket(socket)

    assert (await exchange_message(socket, {"accessToken": "invalid"}))["code"] == 4401


async def test_silent_client_is_closed(socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_S", 0)
    await connect_socket(socket)

    assert (await socket.receive_output(5))["code"] == 4401


async def test_failed_consumer_leaves_no_timeout_running():
    consumer = consumers.LiveConsumer()
    communicator = ApplicationCommunicator(consumer, {"type": "websocket"})
    await connect_socket(communicator)

    await communicator.send_input({"type": "unknown.event"})
    with pytest.raises(ValueError, match="No handler"):
        await communicator.wait(5)

    assert consumer.authentication_timeout.cancelling()
