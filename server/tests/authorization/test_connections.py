"""Which callers can open the WebSocket."""

import pytest
from asgiref.sync import async_to_sync
from channels.routing import URLRouter
from channels.testing import WebsocketCommunicator
from django.db import close_old_connections

from posy.accounts.authentication import create_session_token
from posy.accounts.tests.factories import UserFactory
from posy.chat.routing import websocket_urlpatterns
from posy.moderation.services.account_data import delete_account
from posy.moderation.tests.helpers import sanction_member

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture(autouse=True)
def keep_connection_cleanup(monkeypatch):
    # The communicator disables connection cleanup, which would drain the connection pool.
    monkeypatch.setattr("channels.testing.application.no_op", close_old_connections)


@async_to_sync
async def send_ping(token):
    """Return the type of the answer to a ping, or the code with which the socket closed."""
    socket = WebsocketCommunicator(URLRouter(websocket_urlpatterns), f"/ws?token={token}")
    await socket.connect(TIMEOUT_SECONDS)
    try:
        first_output = await socket.receive_output(TIMEOUT_SECONDS)
        if first_output["type"] == "websocket.close":
            return first_output["code"]
        await socket.send_json_to({"type": "ping"})
        return (await socket.receive_json_from(TIMEOUT_SECONDS))["type"]
    finally:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


def test_anonymous_caller_is_refused():
    assert send_ping("") == 4401


def test_deleted_member_is_refused():
    user = UserFactory()
    token = create_session_token(user=user)
    delete_account(user=user)

    assert send_ping(token) == 4401


@pytest.mark.parametrize("kind", ["suspension", "ban"])
def test_restricted_member_is_refused(kind):
    assert send_ping(create_session_token(user=sanction_member(UserFactory(), kind))) == 4403


@pytest.mark.parametrize("state", ["onboarding", "pending_review", "rejected", "verified"])
def test_unrestricted_member_can_connect(state):
    assert send_ping(create_session_token(user=UserFactory(state=state))) == "pong"
