"""Creates messages."""

import random
from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid4

from django.db import IntegrityError, transaction

from posy.accounts.models import User
from posy.chat.audience import Audience, check_writable, get_audience_for_user
from posy.chat.models import Channel, ChannelKind, Message, MessageKind
from posy.chat.presenters import Payload
from posy.chat.selectors import get_message_summary, get_visible_messages
from posy.chat.services.delivery import append_message, publish_message, publish_new_message
from posy.chat.services.polls import build_poll
from posy.common import rate_limits
from posy.common.blocked_terms import contains_blocked_term
from posy.common.errors import ApiError
from posy.media.services import attach_media_file

ICE_BREAKER_COUNT = 40

COMMON_KINDS = {MessageKind.TEXT, MessageKind.PHOTO}
ALLOWED_KINDS = {
    ChannelKind.DIRECT: {*COMMON_KINDS, MessageKind.VOICE, MessageKind.PLAN},
    ChannelKind.GROUP: {*COMMON_KINDS, MessageKind.POLL, MessageKind.SPOT, MessageKind.ICE_BREAKER},
}


def draw_ice_breaker(channel: Channel) -> int:
    """Return the number of a prompt that `channel` has not used in the current round."""
    used = channel.used_ice_breakers
    is_round_complete = len(used) >= ICE_BREAKER_COUNT
    excluded = used[-1:] if is_round_complete else used
    number = random.choice([n for n in range(1, ICE_BREAKER_COUNT + 1) if n not in excluded])
    channel.used_ice_breakers = [number] if is_round_complete else [*used, number]
    channel.save(update_fields=["used_ice_breakers"])
    return number


def fill_content(
    message: Message, channel: Channel, sender: User, fields: Mapping[str, Any]
) -> None:
    """Set the values of `message` that depend on its kind."""
    match message.kind:
        case MessageKind.TEXT:
            message.text = fields["text"]
        case MessageKind.PHOTO:
            photo = attach_media_file(owner_id=sender.id, media_id=fields["media_id"], kind="photo")
            message.media_file = photo
            message.content = {"width": photo.width, "height": photo.height}
        case MessageKind.VOICE:
            voice = attach_media_file(owner_id=sender.id, media_id=fields["media_id"], kind="voice")
            message.media_file = voice
            waveform = fields.get("waveform", [])
            message.content = {"duration_ms": voice.duration_ms, "waveform": waveform}
        case MessageKind.POLL:
            message.text = fields["poll"]["question"]
            message.poll = build_poll(channel, fields["poll"])
        case MessageKind.SPOT:
            spot = fields["spot"]
            message.text = spot["name"]
            message.content = {"note": spot.get("note", ""), "url": spot.get("url", "")}
        case MessageKind.ICE_BREAKER:
            message.content = {"key": f"iceBreakers.{draw_ice_breaker(channel)}"}
        case MessageKind.PLAN:
            message.content = {"id": str(fields["plan_id"])}


def find_quoted_message(audience: Audience, sender: User, message_id: UUID) -> Message | None:
    """Return None for a message that `sender` cannot quote, so that a queued reply still posts."""
    messages = get_visible_messages(hidden_user_ids=audience.members[sender.id].hidden_user_ids)
    messages = messages.filter(channel=audience.channel).exclude(kind=MessageKind.SYSTEM)
    return messages.filter(id=message_id).first()


@transaction.atomic
def create_message(
    channel_id: UUID, sender: User, client_id: UUID, kind: str, fields: Mapping[str, Any]
) -> Payload:
    audience = get_audience_for_user(channel_id, sender, lock=True)
    channel = audience.channel
    check_writable(channel)
    if kind not in ALLOWED_KINDS[ChannelKind(channel.kind)]:
        raise ApiError("kind_not_allowed", f"A {channel.kind} chat does not take kind={kind}.")

    message = Message(sender=sender, client_id=client_id, kind=kind)
    fill_content(message, channel, sender, fields)
    if reply_to_id := fields.get("reply_to_id"):
        message.reply_to = find_quoted_message(audience, sender, reply_to_id)
    message.needs_review = contains_blocked_term(get_message_summary(message))
    append_message(channel, message)
    if kind == MessageKind.POLL:
        message.poll.save()
    return publish_new_message(audience, message)[sender.id]


def post_message(
    *, channel_id: UUID, sender: User, client_id: UUID, kind: str, **fields: Any
) -> Payload:
    """Post a message once per `client_id`, and return it as `sender` sees it."""
    try:
        rate_limits.enforce_rate_limit(rate_limits.MESSAGES, sender.id)
        return create_message(channel_id, sender, client_id, kind, fields)
    except (IntegrityError, ApiError):
        # A retry breaks the unique constraint, or is refused because its upload is now attached
        # or the chat has closed. Looking for it only here saves a query per new message.
        first_message = Message.objects.filter(sender=sender, client_id=client_id).first()
        if first_message is None:
            raise
    # The process that stored the message may have died before announcing it.
    audience = get_audience_for_user(first_message.channel_id, sender, lock=False)
    return publish_message(audience, "message", first_message)[sender.id]


def post_plan_card(*, channel_id: UUID, sender: User, plan_id: UUID) -> None:
    create_message(channel_id, sender, uuid4(), MessageKind.PLAN, {"plan_id": plan_id})


def post_system_message(
    *, audience: Audience, key: str, params: Mapping[str, str], subject: User | None = None
) -> None:
    """Post `systemMessages.<key>`. The placeholder `name` is read from `subject` when shown."""
    message = Message(
        sender=subject,
        client_id=uuid4(),
        kind=MessageKind.SYSTEM,
        content={"key": key, "params": {**params, "name": None} if subject else dict(params)},
    )
    append_message(audience.channel, message)
    publish_new_message(audience, message)
