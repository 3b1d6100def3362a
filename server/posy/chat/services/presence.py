"""Read markers and typing indicators."""

from uuid import UUID

from posy.accounts.models import User
from posy.chat.audience import check_writable, get_audience_for_user
from posy.chat.models import ChannelKind, ChannelMember
from posy.common.realtime import publish_event


def mark_read(*, user: User, channel_id: UUID, sequence: int) -> None:
    audience = get_audience_for_user(channel_id, user, lock=False)
    sequence = min(sequence, audience.channel.last_sequence)
    updated_count = ChannelMember.objects.filter(
        channel_id=channel_id, user=user, last_read_sequence__lt=sequence
    ).update(last_read_sequence=sequence)
    if updated_count:
        is_direct = audience.channel.kind == ChannelKind.DIRECT
        publish_event(
            audience.members if is_direct else [user.id],
            "read",
            {"channel_id": channel_id, "user_id": user.id, "sequence": sequence},
        )


def publish_typing(*, user: User, channel_id: UUID) -> None:
    audience = get_audience_for_user(channel_id, user, lock=False)
    check_writable(audience.channel)
    publish_event(
        audience.get_viewer_ids(user.id) - {user.id},
        "typing",
        {"channel_id": channel_id, "user_id": user.id, "first_name": user.first_name},
    )
