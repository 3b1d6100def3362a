"""Builds chat payloads as one viewer may see them. `serializers.py` declares their schemas.

`hidden_user_ids` holds the members who share a block with the viewer. Messages must have passed
through `selectors.prefetch_message_details`.
"""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from posy.accounts.models import User
from posy.accounts.serializers import UserSummarySerializer
from posy.chat import selectors
from posy.chat.models import (
    Channel,
    ChannelKind,
    ChannelMember,
    Message,
    MessageKind,
    Poll,
    PollTopic,
    Reaction,
)
from posy.common.text import GRAPHEME
from posy.media.signing import get_media_url

Payload = dict[str, Any]

EXCERPT_LENGTH = 120

# One shared instance, because building a serializer's fields costs more than using them.
present_user = UserSummarySerializer().to_representation


def get_excerpt(text: str) -> str:
    if len(text) <= EXCERPT_LENGTH:
        return text
    graphemes = GRAPHEME.findall(text)
    return "".join(graphemes[:EXCERPT_LENGTH]) + ("…" if len(graphemes) > EXCERPT_LENGTH else "")


def get_reactions(message: Message) -> list[Reaction]:
    return list(message.reactions.all()) if message.has_reactions else []


def get_mentioned_user_ids(message: Message) -> set[UUID]:
    """Return the members whose blocks can change the payload of `message`."""
    user_ids = {message.sender_id, *(reaction.user_id for reaction in get_reactions(message))}
    if message.reply_to:
        user_ids.add(message.reply_to.sender_id)
    if message.kind == MessageKind.POLL and not message.removed_at:
        user_ids.update(vote.user_id for vote in message.poll.votes.all())
    return {user_id for user_id in user_ids if user_id}


def present_quote(quoted: Message | None, hidden_user_ids: Collection[UUID]) -> Payload | None:
    if quoted is None or quoted.removed_at or quoted.sender_id in hidden_user_ids:
        return None
    return {
        "id": quoted.id,
        "sequence": quoted.sequence,
        "kind": quoted.kind,
        "sender_name": quoted.sender.first_name if quoted.sender else None,
        "text": get_excerpt(quoted.text),
    }


def present_poll(poll: Poll, question: str, hidden_user_ids: Collection[UUID]) -> Payload:
    options = []
    for index, option in enumerate(poll.options):
        voter_ids = [vote.user_id for vote in poll.votes.all() if vote.option_index == index]
        options.append(
            {
                "text": "" if poll.topic == PollTopic.TIME else option,
                "starts_at": option if poll.topic == PollTopic.TIME else None,
                # Hidden votes count, so that every member sees the result that the host applies.
                "vote_count": len(voter_ids),
                "voter_ids": [user_id for user_id in voter_ids if user_id not in hidden_user_ids],
            }
        )
    return {
        "id": poll.id,
        "question": question,
        "topic": poll.topic,
        "closes_at": poll.closes_at,
        "applied_index": poll.applied_index,
        "options": options,
    }


def present_content(message: Message, hidden_user_ids: Collection[UUID]) -> Payload:
    """Return the key that the kind of `message` adds to its payload."""
    content, media_id = message.content, message.media_file_id
    match message.kind:
        case MessageKind.PHOTO if media_id:
            urls = {
                "url": get_media_url(media_id, "full"),
                "thumbnail_url": get_media_url(media_id, "thumbnail"),
            }
            return {"photo": {**urls, **content}}
        case MessageKind.VOICE if media_id:
            return {"voice": {"url": get_media_url(media_id, "audio"), **content}}
        case MessageKind.POLL:
            return {"poll": present_poll(message.poll, message.text, hidden_user_ids)}
        case MessageKind.SPOT:
            return {"spot": {"name": message.text, **content}}
        case MessageKind.ICE_BREAKER | MessageKind.PLAN:
            return {message.kind: content}
        case MessageKind.SYSTEM:
            params = content["params"]
            if message.sender:
                params = {**params, "name": message.sender.first_name}
            return {"system": {"key": content["key"], "params": params}}
    return {}


def present_message(message: Message, hidden_user_ids: Collection[UUID]) -> Payload:
    sender = None if message.kind == MessageKind.SYSTEM else message.sender
    return {
        "id": message.id,
        "channel_id": message.channel_id,
        "client_id": message.client_id,
        "sequence": message.sequence,
        "revision": message.revision,
        "kind": message.kind,
        "sender": present_user(sender) if sender else None,
        "text": message.text if message.kind == MessageKind.TEXT else "",
        "reply_to": present_quote(message.reply_to, hidden_user_ids),
        "reactions": [
            {"user_id": reaction.user_id, "emoji": reaction.emoji}
            for reaction in get_reactions(message)
            if reaction.user_id not in hidden_user_ids
        ],
        "is_removed": message.removed_at is not None,
        "created_at": message.created_at,
        **({} if message.removed_at else present_content(message, hidden_user_ids)),
    }


def present_plan(channel: Channel) -> Payload:
    return {
        "id": channel.plan_id,
        "title": channel.title,
        "category": channel.category,
        "starts_at": channel.starts_at,
        "host_id": channel.host_id,
    }


def present_channels(
    memberships: Sequence[Any], *, user: User, hidden_user_ids: Collection[UUID]
) -> list[Payload]:
    """`memberships` come from `selectors.annotate_channel_summaries`."""
    last_messages = Message.objects.in_bulk([m.last_message_id for m in memberships])
    selectors.prefetch_message_details(list(last_messages.values()))
    peers: dict[UUID, ChannelMember] = selectors.get_peer_memberships(
        channel_ids=[m.channel_id for m in memberships if m.channel.kind == ChannelKind.DIRECT],
        user=user,
    )
    payloads = []
    for membership in memberships:
        channel, peer = membership.channel, peers.get(membership.channel_id)
        last_message = last_messages.get(membership.last_message_id)
        payloads.append(
            {
                "id": channel.id,
                "kind": channel.kind,
                "peer": peer and present_user(peer.user),
                "plan": present_plan(channel) if channel.kind == ChannelKind.GROUP else None,
                "member_count": membership.member_count,
                "last_message": last_message and present_message(last_message, hidden_user_ids),
                "revision": channel.revision,
                "history_version": membership.history_version,
                "last_read_sequence": membership.last_read_sequence,
                "peer_read_sequence": peer and peer.last_read_sequence,
                "unread_count": membership.unread_count,
                "is_muted": membership.is_muted,
                "read_only_at": channel.read_only_at,
                "created_at": channel.created_at,
            }
        )
    return payloads
