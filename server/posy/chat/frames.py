"""Turns one client frame into one service call and its `ack` or `error`."""

import json
import logging
from collections.abc import Callable
from typing import Any
from uuid import UUID

from djangorestframework_camel_case.util import underscoreize

from posy.accounts.selectors import USER_SUMMARIES
from posy.chat import services
from posy.chat.events import CLIENT_EVENTS
from posy.chat.presenters import Payload
from posy.common import rate_limits
from posy.common.errors import ApiError, convert_exception
from posy.common.realtime import batch_events, encode_frame

logger = logging.getLogger(__name__)

RETRYABLE_CODES = {"rate_limited", "service_unavailable"}

SERVICES_BY_EVENT_TYPE: dict[str, Callable[..., Payload | None]] = {
    "reaction": services.set_reaction,
    "vote": services.set_vote,
    "delete": services.delete_own_message,
    "read": services.mark_read,
    "typing": services.publish_typing,
}

# Shared instances, because building a serializer's fields costs more than validating a frame.
SERIALIZERS_BY_EVENT_TYPE = {name: serializer() for name, serializer in CLIENT_EVENTS.items()}


def decode_frame(frame: str | None) -> dict[str, Any]:
    """Return the frame's JSON object with snake_case keys, or `{}` for anything else."""
    try:
        event = underscoreize(json.loads(frame or ""))
    except (ValueError, RecursionError):
        return {}
    return event if isinstance(event, dict) else {}


def apply_event(user_id: UUID, event: dict[str, Any]) -> Payload | None:
    serializer = SERIALIZERS_BY_EVENT_TYPE.get(str(event.get("type")))
    if serializer is None:
        raise ApiError("invalid_event", "The frame is not a JSON object with a known type.")
    fields = serializer.run_validation(event)
    event_type = fields.pop("type")

    # The account's state can change while its socket is open.
    user = USER_SUMMARIES.get(id=user_id)
    if not user.is_verified:
        raise ApiError("not_verified", "The account must be verified.", status=403)
    if event_type == "message":
        return services.post_message(sender=user, **fields)
    rate_limits.enforce_rate_limit(rate_limits.CHAT_EVENTS, user_id)
    fields.pop("client_id", None)
    return SERVICES_BY_EVENT_TYPE[event_type](user=user, **fields)


def handle_event(user_id: UUID, event: dict[str, Any]) -> str | None:
    """Apply `event` and return the frame that answers it, if any. Never raises."""
    client_id = event.get("client_id") if isinstance(event.get("client_id"), str) else None
    try:
        with batch_events():
            message = apply_event(user_id, event)
    except Exception as error:
        api_error = convert_exception(error)
        if api_error is None:
            logger.exception("Handling a WebSocket event failed")
            api_error = ApiError("service_unavailable", "The server failed.", status=500)
        is_retryable = api_error.code in RETRYABLE_CODES
        return encode_frame(
            "error", {"client_id": client_id, "is_retryable": is_retryable, **api_error.to_body()}
        )
    return encode_frame("ack", {"client_id": client_id, "message": message}) if client_id else None
