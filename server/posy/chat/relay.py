"""Forwards the broker's events to the WebSockets of this process."""

import asyncio
import logging
from enum import IntEnum
from typing import Protocol

from redis import RedisError

from posy.common.event_broker import Envelope, get_event_broker

logger = logging.getLogger(__name__)


class CloseCode(IntEnum):
    INVALID_SESSION = 4401
    RESTRICTED = 4403
    UNAVAILABLE = 4503


class Socket(Protocol):
    session_id: str

    async def send_frame(self, frame: str) -> None: ...

    async def close(self, code: int) -> None: ...


class EventRelay:
    """Holds one subscription while the process has sockets.

    A socket receives every event for its member from `add_socket` on, or is closed. Its client
    then reconnects and fetches what it missed.
    """

    def __init__(self) -> None:
        self.sockets_by_user_id: dict[str, list[Socket]] = {}
        self.task: asyncio.Task[None] | None = None
        self.subscription_settled = asyncio.Event()

    async def add_socket(self, user_id: str, socket: Socket) -> bool:
        """Return whether `socket` now receives events. Otherwise it has been closed."""
        self.sockets_by_user_id.setdefault(user_id, []).append(socket)
        if self.task is None:
            self.subscription_settled = asyncio.Event()
            self.task = asyncio.create_task(self.run_subscription(self.subscription_settled))
        await self.subscription_settled.wait()
        return socket in self.sockets_by_user_id.get(user_id, [])

    def remove_socket(self, user_id: str, socket: Socket) -> None:
        sockets = [other for other in self.sockets_by_user_id.pop(user_id, []) if other != socket]
        if sockets:
            self.sockets_by_user_id[user_id] = sockets
        if not self.sockets_by_user_id and self.task is not None:
            self.task.cancel()
            self.task = None

    async def run_subscription(self, settled: asyncio.Event) -> None:
        try:
            async with get_event_broker().subscribe() as envelopes:
                settled.set()
                async for envelope in envelopes:
                    await self.forward_envelope(envelope)
        except RedisError as error:
            logger.error("The event subscription failed, closing all sockets: %s", error)
            await self.close_all_sockets()
        except Exception:
            logger.exception("Forwarding an event failed, closing all sockets")
            await self.close_all_sockets()
        finally:
            settled.set()

    async def forward_envelope(self, envelope: Envelope) -> None:
        for user_id in envelope.user_ids:
            for socket in self.sockets_by_user_id.get(user_id, []):
                if envelope.frame is not None:
                    await socket.send_frame(envelope.frame)
                elif envelope.session_id in (None, socket.session_id):
                    await socket.close(CloseCode.INVALID_SESSION)

    async def close_all_sockets(self) -> None:
        sockets_by_user_id, self.sockets_by_user_id, self.task = self.sockets_by_user_id, {}, None
        for sockets in sockets_by_user_id.values():
            for socket in sockets:
                await socket.close(CloseCode.UNAVAILABLE)


event_relay = EventRelay()
