"""Daphne buffers a whole request body before Django sees it. These classes bound that body."""

import json
from typing import Any

from daphne.http_protocol import HTTPFactory, WebRequest

from posy.common.limits import JSON_BYTES, PHOTO_BYTES

# The margin holds the multipart boundaries and the other form fields.
MULTIPART_BYTES = PHOTO_BYTES + JSON_BYTES
# Closing with unread input resets the connection, and the client could lose the response.
DISCARD_TIMEOUT_SECONDS = 10


def build_refusal(max_bytes: int) -> bytes:
    error = {"code": "payload_too_large", "detail": f"The body exceeds {max_bytes} bytes."}
    body = json.dumps(error)
    return (
        "HTTP/1.1 413 Content Too Large\r\n"
        "Content-Type: application/json\r\n"
        f"Content-Length: {len(body)}\r\n"
        f"Connection: close\r\n\r\n{body}"
    ).encode()


class BoundedWebRequest(WebRequest):
    """Answers 413 as soon as a body is known to be too large, and discards the rest of it."""

    channel: Any

    def __init__(self, channel: Any, *args: Any) -> None:
        # Django parses forms itself. Twisted's parser needs many times the body's size.
        super().__init__(channel, *args, parsePOSTFormSubmission=False)
        self.received_bytes = 0
        self.max_bytes = JSON_BYTES
        self.is_refused = False

    def gotLength(self, length: int | None) -> None:  # noqa: N802
        super().gotLength(length)
        # Nagle's algorithm would hold back small responses and WebSocket frames by up to 40 ms.
        self.channel.transport.setTcpNoDelay(True)
        if (self.getHeader("content-type") or "").lower().startswith("multipart/form-data"):
            self.max_bytes = MULTIPART_BYTES
        if length is not None and length > self.max_bytes:
            self.refuse_body()

    def handleContentChunk(self, data: bytes) -> None:  # noqa: N802
        if self.is_refused:
            return
        self.received_bytes += len(data)
        if self.received_bytes > self.max_bytes:
            self.refuse_body()
        else:
            super().handleContentChunk(data)

    def requestReceived(self, command: bytes, path: bytes, version: bytes) -> None:  # noqa: N802
        if self.is_refused:
            self.channel.loseConnection()
        else:
            super().requestReceived(command, path, version)

    def refuse_body(self) -> None:
        self.is_refused = True
        transport = self.channel.transport
        transport.write(build_refusal(self.max_bytes))
        self.channel.callLater(DISCARD_TIMEOUT_SECONDS, transport.abortConnection)


class BoundedHTTPFactory(HTTPFactory):
    def buildProtocol(self, addr: Any) -> Any:  # noqa: N802
        protocol = super().buildProtocol(addr)
        protocol.requestFactory = BoundedWebRequest
        return protocol
