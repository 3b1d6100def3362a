"""A channel with its current members: the authorization and the recipients of every write."""

from dataclasses import dataclass
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef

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


@dataclass(frozen=True)
class Audience:
    channel: Channel
    # Maps each member to everyone who shares a block with her.
    hidden_ids_by_member: dict[UUID, frozenset[UUID]]
    # The members who have neither muted this chat nor switched message notifications off.
    notifiable_ids: set[UUID]

    @property
    def member_ids(self) -> list[UUID]:
        return list(self.hidden_ids_by_member)

    def get_viewer_ids(self, author_id: UUID | None) -> set[UUID]:
        """Return the members who may see what `author_id` does."""
        return {id_ for id_, hidden in self.hidden_ids_by_member.items() if author_id not in hidden}


def get_audience(channel_id: UUID, *, lock: bool) -> Audience:
    """With `lock`, the channel's counters and members stay unchanged until commit."""
    channels = Channel.objects.select_for_update(no_key=True) if lock else Channel.objects.all()
    try:
        channel = channels.get(id=channel_id)
    except Channel.DoesNotExist as error:
        raise NotFoundError(f"channel_id={channel_id} does not exist.") from error
    audience = Audience(channel, {}, set())
    rows = MEMBER_ROWS.filter(channel_id=channel_id)
    for user_id, is_muted, is_switched_on, blocked_ids, blocker_ids in rows:
        audience.hidden_ids_by_member[user_id] = frozenset(blocked_ids + blocker_ids)
        # `is_switched_on` is None for a member who has never changed her preferences.
        if not is_muted and is_switched_on is not False:
            audience.notifiable_ids.add(user_id)
    return audience


def get_audience_for_user(channel_id: UUID, user: User, *, lock: bool) -> Audience:
    audience = get_audience(channel_id, lock=lock)
    if user.id not in audience.member_ids:
        raise NotFoundError(f"channel_id={channel_id} does not exist.")
    return audience


def check_writable(channel: Channel) -> None:
    if channel.is_read_only:
        detail = f"channel_id={channel.id} is read-only since {channel.read_only_at}."
        raise ApiError("chat_read_only", detail, status=409)
