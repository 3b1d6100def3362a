"""Carries events from any process to every process that holds WebSockets.

A channel layer would cost one Redis command per recipient and cannot report that it dropped
messages. Here an event is one PUBLISH, and a broken subscription raises.
"""

import asyncio
import json
from collections.abc import AsyncIterator, Sequence
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from functools import cache
from typing import NamedTuple, Protocol

import redis
import redis.asyncio
from django.conf import settings

REDIS_TIMEOUT_SECONDS = 2
REDIS_PING_INTERVAL_SECONDS = 5


class Envelope(NamedTuple):
    """A frame for the sockets of `user_ids`. `frame=None` closes those sockets instead."""

    user_ids: list[str]
    frame: str | None
    session_id: str | None = None


class EventBroker(Protocol):
    def publish(self, envelopes: Sequence[Envelope]) -> None: ...

    def subscribe(self) -> AbstractAsyncContextManager[AsyncIterator[Envelope]]:
        """Yield every envelope published after entry, and raise if one may have been missed."""


class RedisEventBroker:
    def __init__(self, url: str) -> None:
        self.url = url
        self.client = redis.Redis.from_url(
            url, socket_timeout=REDIS_TIMEOUT_SECONDS, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
        )
        # Redis shares topics between its databases, so the name includes the database number.
        self.topic = f"posy.events.{self.client.get_connection_kwargs().get('db', 0)}"

    def publish(self, envelopes: Sequence[Envelope]) -> None:
        self.client.publish(self.topic, json.dumps(envelopes))

    @asynccontextmanager
    async def subscribe(self) -> AsyncIterator[AsyncIterator[Envelope]]:
        # from_url configures no retries. A silent reconnection would hide the missed events.
        client = redis.asyncio.Redis.from_url(
            self.url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
        )
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(self.topic)
            if await subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS) is None:
                raise redis.TimeoutError(f"SUBSCRIBE to topic={self.topic} was not confirmed")
            yield self._read_envelopes(subscription)

    async def _read_envelopes(
        self, subscription: redis.asyncio.client.PubSub
    ) -> AsyncIterator[Envelope]:
        while True:
            message = await subscription.get_message(timeout=REDIS_PING_INTERVAL_SECONDS)
            if message is None:
                await subscription.ping()
                message = await subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS)
            if message is None:
                raise redis.TimeoutError(f"PING on topic={self.topic} was not answered")
            if message["type"] == "message":
                for fields in json.loads(message["data"]):
                    yield Envelope(*fields)


class InMemoryEventBroker:
    """Serves a single process that runs without Redis."""

    def __init__(self) -> None:
        self.loops_by_queue: dict[asyncio.Queue[Envelope], asyncio.AbstractEventLoop] = {}

    def publish(self, envelopes: Sequence[Envelope]) -> None:
        for queue, loop in self.loops_by_queue.copy().items():
            for envelope in envelopes:
                loop.call_soon_threadsafe(queue.put_nowait, envelope)

    @asynccontextmanager
    async def subscribe(self) -> AsyncIterator[AsyncIterator[Envelope]]:
        queue: asyncio.Queue[Envelope] = asyncio.Queue()
        self.loops_by_queue[queue] = asyncio.get_running_loop()
        try:
            yield self._read_envelopes(queue)
        finally:
            del self.loops_by_queue[queue]

    async def _read_envelopes(self, queue: asyncio.Queue[Envelope]) -> AsyncIterator[Envelope]:
        while True:
            yield await queue.get()


@cache
def get_event_broker() -> EventBroker:
    return RedisEventBroker(settings.REDIS_URL) if settings.REDIS_URL else InMemoryEventBroker()
