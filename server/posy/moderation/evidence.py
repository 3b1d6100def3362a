"""The copy of reported content that a report keeps, whatever its author does afterwards."""

from typing import TypedDict
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from posy.accounts.models import User
from posy.chat.models import (
    DELETED_CONTENT_RETENTION,
    ChannelKind,
    ChannelMember,
    Message,
    MessageKind,
)
from posy.chat.selectors import get_message_summary
from posy.media.services import copy_media_files
from posy.plans.models import Plan

PRECEDING_MESSAGE_COUNT = 10
FOLLOWING_MESSAGE_COUNT = 3
DIRECT_CHAT_MESSAGE_COUNT = 20


class MessageEvidence(TypedDict):
    id: str
    sender_name: str
    is_from_target: bool
    is_deleted: bool
    kind: str
    text: str
    media_id: str | None
    sent_at: str


class PlanEvidence(TypedDict):
    title: str
    description: str
    area_name: str


class Evidence(TypedDict):
    first_name: str
    bio: str
    photo_ids: list[str]
    plan: PlanEvidence | None
    messages: list[MessageEvidence]


def get_reviewable_messages() -> QuerySet[Message]:
    """Return members' messages, with those that their senders deleted recently."""
    cutoff = timezone.now() - DELETED_CONTENT_RETENTION
    return (
        Message.objects.filter(Q(removed_at=None) | Q(deleted_content__created_at__gt=cutoff))
        .exclude(kind=MessageKind.SYSTEM)
        .select_related("sender", "poll", "deleted_content")
    )


def get_surrounding_messages(message: Message) -> list[Message]:
    sequence_range = (
        message.sequence - PRECEDING_MESSAGE_COUNT,
        message.sequence + FOLLOWING_MESSAGE_COUNT,
    )
    messages = get_reviewable_messages().filter(
        channel_id=message.channel_id, sequence__range=sequence_range
    )
    return list(messages.order_by("sequence"))


def get_latest_direct_messages(reporter: User, target: User) -> list[Message]:
    shared_channel_ids = ChannelMember.objects.filter(
        user=reporter, channel__kind=ChannelKind.DIRECT, channel__members__user=target
    ).values("channel_id")
    messages = get_reviewable_messages().filter(channel_id__in=shared_channel_ids)
    return list(messages.order_by("-sequence")[:DIRECT_CHAT_MESSAGE_COUNT])[::-1]


def get_message_media_id(message: Message) -> UUID | None:
    return message.deleted_content.media_file_id if message.removed_at else message.media_file_id


def describe_message(message: Message, *, target: User, media_id: UUID | None) -> MessageEvidence:
    is_deleted = message.removed_at is not None
    return {
        "id": str(message.id),
        "sender_name": message.sender.first_name if message.sender else "",
        "is_from_target": message.sender_id == target.id,
        "is_deleted": is_deleted,
        "kind": message.kind,
        "text": message.deleted_content.text if is_deleted else get_message_summary(message),
        "media_id": str(media_id) if media_id else None,
        "sent_at": message.created_at.isoformat(),
    }


def describe_plan(plan: Plan) -> PlanEvidence:
    return {"title": plan.title, "description": plan.description, "area_name": plan.area_name}


def collect_evidence(
    *, reporter: User, target: User, message: Message | None, plan: Plan | None
) -> Evidence:
    """Copy the target's media files, and return the evidence that refers to the copies."""
    photo_ids: list[UUID] = []
    messages: list[Message] = []
    if message:
        messages = get_surrounding_messages(message)
    elif plan is None:
        photo_ids = target.public_photo_ids
        messages = get_latest_direct_messages(reporter, target)

    message_media_ids = [get_message_media_id(item) for item in messages if item.sender == target]
    copies = copy_media_files(media_ids=filter(None, [*photo_ids, *message_media_ids]))
    copy_ids: dict[UUID | None, UUID] = {media_id: copy.id for media_id, copy in copies.items()}
    return {
        "first_name": target.first_name,
        "bio": target.bio,
        "photo_ids": [str(copy_ids[photo_id]) for photo_id in photo_ids],
        "plan": describe_plan(plan) if plan else None,
        "messages": [
            describe_message(item, target=target, media_id=copy_ids.get(get_message_media_id(item)))
            for item in messages
        ],
    }


def list_evidence_media_ids(evidence: Evidence) -> list[UUID]:
    message_media_ids = [message["media_id"] for message in evidence["messages"]]
    return [UUID(media_id) for media_id in [*evidence["photo_ids"], *message_media_ids] if media_id]
