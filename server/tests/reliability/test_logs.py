"""What a production server process writes while it handles and refuses secrets."""

import json
import re
from contextlib import ExitStack
from email import message_from_bytes
from uuid import uuid4

import httpx
import pytest
from aiosmtpd.controller import Controller
from websockets.sync.client import connect

from tests.reliability.clients import SocketClient
from tests.reliability.cluster import create_plan
from tests.reliability.processes import build_server, find_free_port

pytestmark = pytest.mark.cluster

SPOT_TEXT = "Rua Secreta 12"
MESSAGE_TEXT = "The key is under the mat"


class Mailbox:
    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.subject = message_from_bytes(envelope.content)["Subject"]
        return "250 OK"


def sign_in_with_email(port, mailbox):
    """Return the email code and the session token."""
    email = {"email": f"{uuid4().hex}@example.com"}
    base_url = f"http://127.0.0.1:{port}"
    with httpx.Client(base_url=base_url, headers={"X-Forwarded-Proto": "https"}) as client:
        client.post("/auth/email/code", json=email, timeout=30).raise_for_status()
        code = re.search(r"\d{6}", mailbox.subject).group()
        response = client.post("/auth/email/verify", json={**email, "code": code}, timeout=30)
        client.post("/auth/email/verify", json={**email, "code": code}, timeout=30)
    return code, response.json()["token"]


def send_plan_and_messages(host):
    plan = create_plan(host)
    plan_url = f"http://127.0.0.1:{host.ports[0]}/plans/{plan['id']}"
    host.session.patch(plan_url, json={"spotText": SPOT_TEXT}).raise_for_status()
    host.session.patch(plan_url, json={"spotText": SPOT_TEXT * 100})
    socket = SocketClient(host, plan["channelId"])
    socket.socket.send(json.dumps({"type": "message", "text": MESSAGE_TEXT}))
    socket.socket.send(MESSAGE_TEXT)
    socket.send_text(MESSAGE_TEXT)
    socket.close()


def test_log_holds_no_token_code_spot_or_message_text(cluster, capfd):
    mailbox = Mailbox()
    smtp_server = Controller(mailbox, hostname="127.0.0.1", port=find_free_port())
    environment = {**cluster.servers[0].environment, "EMAIL_PORT": str(smtp_server.port)}
    host = cluster.sign_in_member()
    with ExitStack() as stack:
        smtp_server.start()
        stack.callback(smtp_server.stop)
        # Started inside the test, so that `capfd` receives its output.
        server = build_server({**environment, "PYTHONUNBUFFERED": "1"}).start()
        stack.callback(server.kill)
        host.ports = [server.port]

        code, token = sign_in_with_email(server.port, mailbox)
        with connect(f"ws://127.0.0.1:{server.port}/ws?token={token}") as socket:
            socket.recv()
        send_plan_and_messages(host)

    log = "".join(capfd.readouterr())
    secrets = [code, token, host.token, SPOT_TEXT, MESSAGE_TEXT]
    assert [secret for secret in secrets if secret in log] == []
