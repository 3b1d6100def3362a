import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
import pytest_asyncio
import redis
from channels.db import database_sync_to_async
from channels.routing import URLRouter
from channels.testing import WebsocketCommunicator
from django.db import close_old_connections

from posy.accounts.authentication import create_session_token, find_session_token
from posy.accounts.tests.factories import UserFactory
from posy.chat.routing import websocket_urlpatterns
from posy.common.event_broker import InMemoryEventBroker
from posy.common.realtime import close_sockets, publish_event

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.asyncio]

TIMEOUT_SECONDS = 10


def run_in_thread(function, *arguments, **keywords):
    return database_sync_to_async(function)(*arguments, **keywords)


async def receive_frame(socket):
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


@pytest_asyncio.fixture
async def open_socket(monkeypatch):
    # The communicator disables connection cleanup, which would drain the connection pool.
    monkeypatch.setattr("channels.testing.application.no_op", close_old_connections)
    sockets = []

    async def open_with_token(token):
        socket = WebsocketCommunicator(URLRouter(websocket_urlpatterns), f"/ws?token={token}")
        sockets.append(socket)
        await socket.connect(TIMEOUT_SECONDS)
        return socket

    yield open_with_token
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
def connect(open_socket):
    async def connect_user(user, token=None):
        socket = await open_socket(token or await run_in_thread(create_session_token, user=user))
        assert await receive_frame(socket) == {"type": "ready"}
        return socket

    return connect_user


async def test_message_travels_between_two_sockets(direct, ana, bea, connect):
    sender, recipient = await connect(ana), await connect(bea)
    event = {"clientId": str(uuid4()), "channelId": str(direct.id), "kind": "text", "text": "Hi"}

    await sender.send_json_to({"type": "message", **event})

    assert (await receive_frame(recipient))["message"]["text"] == "Hi"
    assert {(await receive_frame(sender))["type"] for _ in range(2)} == {"ack", "message"}


async def test_socket_stays_open_after_a_malformed_frame(ana, connect):
    socket = await connect(ana)

    await socket.send_to(bytes_data=b"\x00")
    await socket.send_json_to({"type": "ping"})

    assert [(await receive_frame(socket))["type"] for _ in range(2)] == ["error", "pong"]


async def test_unknown_token_closes_with_4401(open_socket):
    assert await receive_close_code(await open_socket("unknown")) == 4401


async def test_banned_member_is_closed_with_4403(open_socket):
    user = await run_in_thread(UserFactory, state="banned")
    token = await run_in_thread(create_session_token, user=user)

    assert await receive_close_code(await open_socket(token)) == 4403


@pytest.mark.parametrize("state", ["onboarding", "pending_review", "rejected"])
async def test_unverified_member_receives_account_events(connect, state):
    user = await run_in_thread(UserFactory, state=state)
    socket = await connect(user)

    await run_in_thread(publish_event, [user.id], "account", {})

    assert await receive_frame(socket) == {"type": "account"}


async def test_closing_one_session_keeps_her_other_device(ana, connect):
    token = await run_in_thread(create_session_token, user=ana)
    session = await run_in_thread(find_session_token, token)
    closed_socket, kept_socket = await connect(ana, token), await connect(ana)

    await run_in_thread(close_sockets, ana.id, session.id)
    await run_in_thread(publish_event, [ana.id], "account", {})

    assert await receive_close_code(closed_socket) == 4401
    assert await receive_frame(kept_socket) == {"type": "account"}


class FailingBroker(InMemoryEventBroker):
    """Loses its subscription when `failure` is set, and refuses new ones until it is cleared."""

    def __init__(self):
        super().__init__()
        self.failure = asyncio.Event()

    @asynccontextmanager
    async def subscribe(self):
        if self.failure.is_set():
            raise redis.ConnectionError("Connection refused")
        yield self.read_until_failure()

    async def read_until_failure(self):
        await self.failure.wait()
        raise redis.ConnectionError("Connection closed by server")
        yield


@pytest.fixture
def broker(monkeypatch):
    failing_broker = FailingBroker()
    monkeypatch.setattr("posy.chat.relay.get_event_broker", lambda: failing_broker)
    return failing_broker


async def test_lost_subscription_closes_with_4503(ana, connect, broker):
    socket = await connect(ana)

    broker.failure.set()

    assert await receive_close_code(socket) == 4503


async def test_socket_is_refused_while_the_broker_is_down(ana, open_socket, broker):
    broker.failure.set()

    socket = await open_socket(await run_in_thread(create_session_token, user=ana))

    assert await receive_close_code(socket) == 4503


async def test_next_socket_subscribes_again(ana, connect, broker):
    lost_socket = await connect(ana)
    broker.failure.set()
    await receive_close_code(lost_socket)
    broker.failure.clear()

    socket = await connect(ana)
    await socket.send_json_to({"type": "ping"})

    assert await receive_frame(socket) == {"type": "pong"}
