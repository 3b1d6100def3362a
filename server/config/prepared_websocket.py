"""Frames an outgoing WebSocket message once, however many sockets receive it.

Daphne frames it per socket. It also applies the input size limit to the output, which JSON
escaping can make several times larger than the message that a member sent.
"""

from functools import lru_cache
from typing import Any

from autobahn.websocket.protocol import PreparedMessage
from daphne.ws_protocol import WebSocketProtocol


@lru_cache(maxsize=8)
def build_frame(content: str | bytes, is_binary: bool) -> bytes:
    payload = content.encode() if isinstance(content, str) else content
    message = PreparedMessage(payload, is_binary, applyMask=False, doNotCompress=True)
    return bytes(message.payloadHybi)


class PreparedWebSocketProtocol(WebSocketProtocol):
    transport: Any

    def serverSend(self, content: str | bytes, binary: bool = False) -> None:  # noqa: N802
        # The application learns of a closing socket only when the handshake has ended.
        if self.state == self.STATE_OPEN:
            # `sendPreparedMessage` does the same, but also formats a debug log entry per call.
            self.transport.write(build_frame(content, binary))
