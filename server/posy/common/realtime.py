"""Publishes WebSocket events once the current transaction has committed."""

import json
import logging
from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from djangorestframework_camel_case.util import camelize
from redis import RedisError
from rest_framework.utils.encoders import JSONEncoder

from posy.common.event_broker import Envelope, get_event_broker

logger = logging.getLogger(__name__)


def encode_frame(event_type: str, payload: Mapping[str, Any]) -> str:
    return json.dumps(
        camelize({"type": event_type, **payload}), cls=JSONEncoder, separators=(",", ":")
    )


def publish_envelope(envelope: Envelope) -> None:
    try:
        get_event_broker().publish(envelope)
    except RedisError:
        # The write is committed and must not be reported as failed. A Redis outage also closes
        # every socket, and clients fetch what they missed when they reconnect.
        logger.exception("Publishing an event to user_count=%d failed", len(envelope.user_ids))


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
