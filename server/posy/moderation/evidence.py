"""The copy of reported content that a report keeps, whatever its author does afterwards."""

from typing import TypedDict
from uuid import UUID

from posy.accounts.models import User
from posy.chat.models import ChannelKind, ChannelMember, Message, MessageKind
from posy.chat.selectors import get_message_summary
from posy.media.models import MediaFile
from posy.media.services import copy_media_files
from posy.plans.models import Plan

PRECEDING_MESSAGE_COUNT = 10
FOLLOWING_MESSAGE_COUNT = 3
DIRECT_CHAT_MESSAGE_COUNT = 20


class MessageEvidence(TypedDict):
    id: str
    sender_name: str
    is_from_target: bool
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


def get_surrounding_messages(message: Message) -> list[Message]:
    sequence_range = (
        message.sequence - PRECEDING_MESSAGE_COUNT,
        message.sequence + FOLLOWING_MESSAGE_COUNT,
    )
    return list(
        Message.objects.filter(
            channel_id=message.channel_id, sequence__range=sequence_range, removed_at=None
        )
        .exclude(kind=MessageKind.SYSTEM)
        .select_related("sender", "poll")
        .order_by("sequence")
    )


def get_latest_direct_messages(reporter: User, target: User) -> list[Message]:
    shared_channel_ids = ChannelMember.objects.filter(
        user=reporter, channel__kind=ChannelKind.DIRECT, channel__members__user=target
    ).values("channel_id")
    newest_first = (
        Message.objects.filter(channel_id__in=shared_channel_ids, removed_at=None)
        .exclude(kind=MessageKind.SYSTEM)
        .select_related("sender", "poll")
        .order_by("-sequence")
    )
    return list(newest_first[:DIRECT_CHAT_MESSAGE_COUNT])[::-1]


def describe_message(message: Message, *, target: User, media_id: UUID | None) -> MessageEvidence:
    return {
        "id": str(message.id),
        "sender_name": message.sender.first_name if message.sender else "",
        "is_from_target": message.sender_id == target.id,
        "kind": message.kind,
        "text": get_message_summary(message),
        "media_id": str(media_id) if media_id else None,
        "sent_at": message.created_at.isoformat(),
    }


def describe_plan(plan: Plan) -> PlanEvidence:
    return {"title": plan.title, "description": plan.description, "area_name": plan.area_name}


def collect_evidence(
    *, reporter: User, target: User, message: Message | None, plan: Plan | None
) -> tuple[Evidence, list[MediaFile]]:
    """Return the evidence, and the copies of the target's media files that it refers to."""
    photo_ids: list[UUID] = []
    messages: list[Message] = []
    if message:
        messages = get_surrounding_messages(message)
    elif plan is None:
        photo_ids = target.public_photo_ids
        messages = get_latest_direct_messages(reporter, target)

    message_media_ids = [
        item.media_file_id for item in messages if item.media_file_id and item.sender == target
    ]
    copies = copy_media_files(media_ids=photo_ids + message_media_ids)
    copy_ids: dict[UUID | None, UUID] = {media_id: copy.id for media_id, copy in copies.items()}
    evidence: Evidence = {
        "first_name": target.first_name,
        "bio": target.bio,
        "photo_ids": [str(copy_ids[photo_id]) for photo_id in photo_ids],
        "plan": describe_plan(plan) if plan else None,
        "messages": [
            describe_message(item, target=target, media_id=copy_ids.get(item.media_file_id))
            for item in messages
        ],
    }
    return evidence, list(copies.values())
