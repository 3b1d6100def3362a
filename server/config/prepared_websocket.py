"""Sends WebSocket messages through Autobahn's broadcast API, `sendPreparedMessage`.

A message for a group is then framed once, not once per socket. Daphne's `sendMessage` would also
apply the input size limit to the output, which JSON escaping can make several times larger.
"""

from functools import lru_cache

from autobahn.websocket.protocol import PreparedMessage
from daphne.ws_protocol import WebSocketProtocol


@lru_cache(maxsize=8)
def prepare_message(content: str | bytes, is_binary: bool) -> PreparedMessage:
    payload = content.encode() if isinstance(content, str) else content
    return PreparedMessage(payload, is_binary, applyMask=False, doNotCompress=True)


class PreparedWebSocketProtocol(WebSocketProtocol):
    def serverSend(self, content: str | bytes, binary: bool = False) -> None:  # noqa: N802
        # The application learns of a closing socket only when the handshake has ended.
        if self.state == self.STATE_OPEN:
            self.sendPreparedMessage(prepare_message(content, binary))
