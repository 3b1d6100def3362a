from typing import Any
from urllib.parse import parse_qs
from uuid import UUID

from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError

from posy.accounts.authentication import find_session_token
from posy.accounts.models import SessionToken
from posy.chat.frames import decode_frame, handle_event
from posy.chat.relay import CloseCode, event_relay
from posy.common.realtime import encode_frame

READY_FRAME = encode_frame("ready", {})
PONG_FRAME = encode_frame("pong", {})

# By default every socket shares one thread, in which one slow query would delay all of them.
find_session_token_async = database_sync_to_async(find_session_token, thread_sensitive=False)
handle_event_async = database_sync_to_async(handle_event, thread_sensitive=False)


class MemberConsumer(AsyncWebsocketConsumer):
    """One device's socket. docs/websocket.md describes the protocol."""

    user_id: UUID | None = None
    session_id = ""
    is_ready = False

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The inherited method also switches threads to clean up database connections, which
        # `database_sync_to_async` already does wherever one is used.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        # Only an accepted socket can be closed with a code that the client sees.
        await self.accept()
        session = await self.authenticate()
        if session is None:
            return
        self.user_id, self.session_id = session.user_id, str(session.id)
        # The second check catches a log-out or ban announced before the socket was added.
        if await event_relay.add_socket(str(self.user_id), self) and await self.authenticate():
            self.is_ready = True
            await self.send_frame(READY_FRAME)

    async def authenticate(self) -> SessionToken | None:
        """Return the usable session of the query string's token, or close the socket."""
        query = parse_qs(self.scope["query_string"].decode("latin-1"))
        try:
            session = await find_session_token_async(query.get("token", [""])[0])
        except OperationalError:
            await self.close(CloseCode.UNAVAILABLE)
            return None
        if session is None or session.user.is_restricted:
            await self.close(CloseCode.RESTRICTED if session else CloseCode.INVALID_SESSION)
            return None
        return session

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if not self.is_ready or self.user_id is None:
            return
        event = decode_frame(text_data)
        if event.get("type") == "ping":
            await self.send_frame(PONG_FRAME)
        elif response := await handle_event_async(self.user_id, event):
            await self.send_frame(response)

    async def send_frame(self, frame: str) -> None:
        await self.send(text_data=frame)

    async def close(self, code: int | None = None, reason: str | None = None) -> None:
        self.is_ready = False
        # autobahn accepts a plain int only.
        await super().close(code and int(code), reason)

    async def disconnect(self, code: int) -> None:
        event_relay.remove_socket(str(self.user_id), self)
