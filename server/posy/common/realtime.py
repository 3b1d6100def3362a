"""Publishes WebSocket events once the current transaction has committed."""

import json
import logging
from collections.abc import Iterable, Iterator, Mapping
from contextlib import contextmanager
from contextvars import ContextVar
from typing import Any
from uuid import UUID

from django.db import transaction
from redis import RedisError
from rest_framework.utils.encoders import JSONEncoder

from posy.common.camel_case import camelize_keys
from posy.common.event_broker import Envelope, get_event_broker

logger = logging.getLogger(__name__)

current_batch: ContextVar[list[Envelope] | None] = ContextVar("current_batch", default=None)


def encode_frame(event_type: str, payload: Mapping[str, Any]) -> str:
    return json.dumps(
        camelize_keys({"type": event_type, **payload}), cls=JSONEncoder, separators=(",", ":")
    )


def send_to_broker(envelopes: list[Envelope]) -> None:
    try:
        get_event_broker().publish(envelopes)
    except RedisError:
        # The write is committed and must not be reported as failed. A Redis outage also closes
        # every socket, and clients fetch what they missed when they reconnect.
        logger.exception("Publishing event_count=%d events failed", len(envelopes))


def publish_envelope(envelope: Envelope) -> None:
    batch = current_batch.get()
    if batch is None:
        send_to_broker([envelope])
    else:
        batch.append(envelope)


@contextmanager
def batch_events() -> Iterator[None]:
    """Send the block's events to the broker in one call."""
    batch: list[Envelope] = []
    token = current_batch.set(batch)
    try:
        yield
    finally:
        current_batch.reset(token)
        if batch:
            send_to_broker(batch)


def publish_event(
    user_ids: Iterable[UUID], event_type: str, payload: Mapping[str, Any] | None = None
) -> None:
    """Send `{type: event_type, ...payload}` to every socket of `user_ids`."""
    recipient_ids = [str(user_id) for user_id in user_ids]
    if recipient_ids:
        envelope = Envelope(recipient_ids, encode_frame(event_type, payload or {}))
        transaction.on_commit(lambda: publish_envelope(envelope))


def close_sockets(user_id: UUID, session_id: UUID | str | None = None) -> None:
    """Close the sockets of `user_id`, or only those opened with `session_id`."""
    envelope = Envelope([str(user_id)], None, None if session_id is None else str(session_id))
    transaction.on_commit(lambda: publish_envelope(envelope))
