"""A channel with its current members: the authorization and the recipients of every write."""

from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef
from django.utils.functional import cached_property

from posy.accounts.models import Block, User
from posy.chat.models import Channel
from posy.chat.selectors import get_active_memberships
from posy.common.errors import ApiError, NotFoundError

# Building a queryset costs more than running this one, so it is built once.
MEMBER_ROWS = get_active_memberships().values_list(
    "user_id",
    "is_muted",
    "user__notification_preferences__messages",
    ArraySubquery(Block.objects.filter(blocker_id=OuterRef("user_id")).values("blocked_id")),
    ArraySubquery(Block.objects.filter(blocked_id=OuterRef("user_id")).values("blocker_id")),
)


class Recipient(NamedTuple):
    # Everyone who shares a block with her.
    hidden_user_ids: frozenset[UUID]
    # False if she has muted this chat or switched message notifications off.
    is_notifiable: bool


@dataclass
class Audience:
    channel: Channel

    @cached_property
    def members(self) -> dict[UUID, Recipient]:
        rows = MEMBER_ROWS.filter(channel_id=self.channel.id)
        return {
            # `is_enabled` is None for a member who has never changed her preferences.
            user_id: Recipient(
                frozenset(blocked_ids + blocker_ids), not is_muted and is_enabled is not False
            )
            for user_id, is_muted, is_enabled, blocked_ids, blocker_ids in rows
        }

    def invalidate_members(self) -> None:
        vars(self).pop("members", None)

    def get_viewer_ids(self, author_id: UUID | None) -> set[UUID]:
        """Return the members who may see what `author_id` does."""
        return {
            user_id
            for user_id, member in self.members.items()
            if author_id not in member.hidden_user_ids
        }


def get_audience(channel_id: UUID, *, lock: bool) -> Audience:
    """With `lock`, only the caller changes the channel's counters and members until commit."""
    channels = Channel.objects.select_for_update(no_key=True) if lock else Channel.objects.all()
    try:
        return Audience(channels.get(id=channel_id))
    except Channel.DoesNotExist as error:
        raise NotFoundError(f"channel_id={channel_id} does not exist.") from error


def get_audience_for_user(channel_id: UUID, user: User, *, lock: bool) -> Audience:
    audience = get_audience(channel_id, lock=lock)
    if user.id not in audience.members:
        raise NotFoundError(f"channel_id={channel_id} does not exist.")
    return audience


def check_writable(channel: Channel) -> None:
    if channel.is_read_only:
        detail = f"channel_id={channel.id} is read-only since {channel.read_only_at}."
        raise ApiError("chat_read_only", detail, status=409)
