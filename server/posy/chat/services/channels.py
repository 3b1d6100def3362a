"""Creates chats and changes their members.

Plans and matches call these inside their own transactions, where a savepoint would only add two
round trips. An `audience` comes from `get_audience` with `lock=True`.
"""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet

from posy.accounts.models import User
from posy.chat.audience import Audience, get_audience
from posy.chat.models import Channel, ChannelKind, ChannelMember
from posy.chat.selectors import get_active_memberships, get_membership_for_user
from posy.common.realtime import publish_event


def publish_channel_update(user_ids: Iterable[UUID], channel_id: UUID) -> None:
    publish_event(user_ids, "channel_update", {"channel_id": channel_id})


@transaction.atomic(savepoint=False)
def create_channel(channel: Channel, users: list[User]) -> Channel:
    channel.save()
    ChannelMember.objects.bulk_create(ChannelMember(channel=channel, user=user) for user in users)
    publish_channel_update([user.id for user in users], channel.id)
    return channel


def create_direct_channel(*, user_a: User, user_b: User) -> Channel:
    return create_channel(Channel(kind=ChannelKind.DIRECT), [user_a, user_b])


def create_group_channel(
    *,
    plan_id: UUID,
    host: User,
    title: str,
    category: str,
    starts_at: datetime | None,
    read_only_at: datetime | None,
) -> Channel:
    channel = Channel(
        kind=ChannelKind.GROUP,
        plan_id=plan_id,
        host=host,
        title=title,
        category=category,
        starts_at=starts_at,
        read_only_at=read_only_at,
    )
    return create_channel(channel, [host])


def update_group_channel(
    *,
    audience: Audience,
    host_id: UUID,
    title: str,
    category: str,
    starts_at: datetime | None,
    read_only_at: datetime | None,
) -> None:
    channel = audience.channel
    channel.host_id = host_id
    channel.title = title
    channel.category = category
    channel.starts_at = starts_at
    channel.read_only_at = read_only_at
    channel.save(update_fields=["host", "title", "category", "starts_at", "read_only_at"])
    publish_channel_update(audience.members, channel.id)


def add_channel_member(*, audience: Audience, user_id: UUID) -> None:
    """Give a new or returning member the whole history, with nothing unread."""
    channel = audience.channel
    ChannelMember.objects.bulk_create(
        [ChannelMember(channel=channel, user_id=user_id, last_read_sequence=channel.last_sequence)],
        update_conflicts=True,
        unique_fields=["channel", "user"],
        update_fields=["last_read_sequence", "left_at_sequence", "created_at"],
    )
    audience.invalidate_members()
    publish_channel_update(audience.members, channel.id)


def end_memberships(channel: Channel, user_ids: list[UUID]) -> None:
    memberships = get_active_memberships().filter(channel=channel, user_id__in=user_ids)
    memberships.update(left_at_sequence=channel.last_sequence)
    publish_event(user_ids, "channel_removed", {"channel_id": channel.id})


def remove_channel_member(*, audience: Audience, user_id: UUID) -> None:
    end_memberships(audience.channel, [user_id])
    audience.invalidate_members()
    publish_channel_update(audience.members, audience.channel.id)


@transaction.atomic(savepoint=False)
def close_direct_channel(*, channel_id: UUID) -> None:
    """End the access of both members. The messages stay, so that either can report them."""
    audience = get_audience(channel_id, lock=True)
    end_memberships(audience.channel, list(audience.members))


def set_channel_muted(*, channel_id: UUID, user: User, is_muted: bool) -> None:
    membership = get_membership_for_user(channel_id=channel_id, user=user)
    membership.is_muted = is_muted
    membership.save(update_fields=["is_muted"])
    publish_channel_update([user.id], channel_id)


def reset_histories(memberships: QuerySet[ChannelMember]) -> None:
    """Make the devices behind `memberships` discard their cached copy of each chat."""
    rows = list(memberships.values_list("user_id", "channel_id"))
    if rows:
        memberships.update(history_version=F("history_version") + 1)
    for user_id, channel_id in rows:
        publish_channel_update([user_id], channel_id)


@transaction.atomic(savepoint=False)
def reset_shared_histories(*, user_id: UUID, other_user_id: UUID) -> None:
    """Call after a block or unblock, which changes the old messages that the two may see."""
    shared_channel_ids = ChannelMember.objects.filter(
        user_id=user_id, channel__members__user_id=other_user_id
    ).values("channel_id")
    reset_histories(
        get_active_memberships().filter(
            channel_id__in=shared_channel_ids, user_id__in=[user_id, other_user_id]
        )
    )
