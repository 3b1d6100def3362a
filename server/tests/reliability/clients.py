"""Clients that follow docs/websocket.md: they retry, fail over and synchronize."""

import itertools
import json
import threading
import time
from contextlib import suppress
from uuid import uuid4

import httpx
from websockets.exceptions import WebSocketException
from websockets.sync.client import connect

from tests.reliability.processes import wait_until

RETRY_DELAY_SECONDS = 0.1
ACK_TIMEOUT_SECONDS = 5


class HttpClient:
    """Tries `ports` in turn until one answers with a status below 500."""

    def __init__(self, token, ports):
        self.token = token
        self.ports = ports
        headers = {"Authorization": f"Bearer {token}", "X-Forwarded-Proto": "https"}
        self.session = httpx.Client(headers=headers, timeout=15)

    def send_request(self, method, path, body=None):
        for port in itertools.islice(itertools.cycle(self.ports), 600):
            with suppress(httpx.TransportError):
                response = self.session.request(method, f"http://127.0.0.1:{port}{path}", json=body)
                if response.status_code != 503:
                    return response.raise_for_status().json()
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"No server answered {method} {path}")


class SocketClient:
    """Keeps a socket open, records its events, and mirrors the chat `channel_id`."""

    def __init__(self, http_client, channel_id):
        self.http_client = http_client
        self.channel_id = channel_id
        self.events = []
        self.messages_by_id = {}
        self.cursor = 0
        self.socket = None
        self.is_open = True
        threading.Thread(target=self.keep_connected, daemon=True).start()
        wait_until(lambda: self.get_events("ready"))

    def keep_connected(self):
        for port in itertools.cycle(self.http_client.ports):
            if not self.is_open:
                return
            url = f"ws://127.0.0.1:{port}/ws?token={self.http_client.token}"
            with suppress(OSError, WebSocketException), connect(url) as self.socket:
                for frame in self.socket:
                    self.handle_event(json.loads(frame))
            time.sleep(RETRY_DELAY_SECONDS)

    def handle_event(self, event):
        message = event.get("message")
        if message and message["channelId"] == self.channel_id:
            self.messages_by_id[message["id"]] = message
            if message["revision"] > self.cursor + 1:
                self.fetch_changes()
            self.cursor = max(self.cursor, message["revision"])
        elif event["type"] == "ready":
            self.fetch_changes()
        self.events.append(event)

    def fetch_changes(self):
        has_more = True
        while has_more:
            path = f"/channels/{self.channel_id}/changes?afterRevision={self.cursor}"
            page = self.http_client.send_request("GET", path)
            self.messages_by_id |= {message["id"]: message for message in page["results"]}
            self.cursor, has_more = page["revision"], page["hasMore"]

    def get_events(self, event_type):
        return [event for event in self.events if event["type"] == event_type]

    def get_texts(self):
        messages = sorted(self.messages_by_id.values(), key=lambda message: message["sequence"])
        return [message["text"] for message in messages if message["kind"] == "text"]

    def send_text(self, text):
        """Send one message, again and again with one client id, until it is acknowledged."""
        client_id = str(uuid4())
        event = {"type": "message", "kind": "text", "channelId": self.channel_id, "text": text}

        def is_acknowledged():
            return any(ack["clientId"] == client_id for ack in self.get_events("ack"))

        def send_and_wait():
            with suppress(OSError, WebSocketException):
                self.socket.send(json.dumps({**event, "clientId": client_id}))
                wait_until(is_acknowledged, ACK_TIMEOUT_SECONDS)
            return is_acknowledged()

        wait_until(send_and_wait)

    def close(self):
        self.is_open = False
        self.socket.close()
