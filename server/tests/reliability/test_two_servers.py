import json
from types import SimpleNamespace
from uuid import uuid4

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.reliability.clients import SocketClient
from tests.reliability.cluster import create_plan
from tests.reliability.processes import wait_until

pytestmark = pytest.mark.cluster


@pytest.fixture
def group(cluster):
    """A Plan whose host and guest use different servers."""
    host, guest = cluster.sign_in_member(0), cluster.sign_in_member(1)
    plan = create_plan(host)
    guest.send_request("POST", f"/plans/{plan['id']}/join")
    host_socket = SocketClient(host, plan["channelId"])
    guest_socket = SocketClient(guest, plan["channelId"])
    yield SimpleNamespace(
        plan=plan, host=host, guest=guest, host_socket=host_socket, guest_socket=guest_socket
    )
    host_socket.close()
    guest_socket.close()


def test_message_reaches_a_member_on_the_other_server(group):
    group.host_socket.send_text("Hello")

    wait_until(group.guest_socket.get_texts)
    assert group.guest_socket.get_texts() == ["Hello"]


def test_plan_update_reaches_a_member_on_the_other_server(group):
    group.host.send_request("PATCH", f"/plans/{group.plan['id']}", {"title": "Tea"})

    wait_until(lambda: group.guest_socket.get_events("plan_update"))
    assert group.guest_socket.get_events("plan_update")[0]["planId"] == group.plan["id"]


def test_match_reaches_a_member_on_the_other_server(group):
    group.guest.send_request("POST", "/swipes", {"toId": group.host.user_id, "action": "like"})
    group.host.send_request("POST", "/swipes", {"toId": group.guest.user_id, "action": "like"})

    wait_until(lambda: group.guest_socket.get_events("match"))
    assert len(group.guest_socket.get_events("match")) == 1


def test_message_whose_frame_exceeds_the_input_limit_is_delivered(group):
    # The client sends 50 KB of UTF-8, and the server's escaped JSON is 132 KB.
    text = "👩‍👩‍👧‍👧" * 2000
    event = {"type": "message", "clientId": str(uuid4()), "kind": "text", "text": text}
    with connect(f"ws://127.0.0.1:{group.host.ports[0]}/ws?token={group.host.token}") as socket:
        socket.recv()
        socket.send(json.dumps({**event, "channelId": group.plan["channelId"]}, ensure_ascii=False))

        frames = [json.loads(socket.recv(timeout=30)) for _ in range(2)]

    assert [frame["message"]["text"] for frame in frames] == [text, text]


def test_oversized_websocket_message_closes_the_socket(cluster):
    token = cluster.sign_in_member().token
    with connect(f"ws://127.0.0.1:{cluster.servers[0].port}/ws?token={token}") as socket:
        socket.recv()
        socket.send("a" * 70_000)

        with pytest.raises(ConnectionClosed) as closure:
            socket.recv()

    assert closure.value.rcvd.code == 1009
