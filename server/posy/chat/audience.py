"""A channel with its current members: the authorization and the recipients of every write."""

from dataclasses import dataclass
from uuid import UUID

from posy.accounts.models import User
from posy.chat.models import Channel
from posy.chat.selectors import get_active_memberships
from posy.common.errors import ApiError, NotFoundError


@dataclass(frozen=True)
class Audience:
    channel: Channel
    member_ids: list[UUID]
    muted_ids: set[UUID]


def get_audience(channel_id: UUID, *, lock: bool) -> Audience:
    """With `lock`, the channel's counters and members stay unchanged until commit."""
    channels = Channel.objects.select_for_update(no_key=True) if lock else Channel.objects.all()
    try:
        channel = channels.get(id=channel_id)
    except Channel.DoesNotExist as error:
        raise NotFoundError(f"channel_id={channel_id} does not exist.") from error
    memberships = get_active_memberships().filter(channel_id=channel_id)
    is_muted_by_id = dict(memberships.values_list("user_id", "is_muted"))
    muted_ids = {user_id for user_id, is_muted in is_muted_by_id.items() if is_muted}
    return Audience(channel, list(is_muted_by_id), muted_ids)


def get_audience_for_user(channel_id: UUID, user: User, *, lock: bool) -> Audience:
    audience = get_audience(channel_id, lock=lock)
    if user.id not in audience.member_ids:
        raise NotFoundError(f"channel_id={channel_id} does not exist.")
    return audience


def check_writable(channel: Channel) -> None:
    if channel.is_read_only:
        detail = f"channel_id={channel.id} is read-only since {channel.read_only_at}."
        raise ApiError("chat_read_only", detail, status=409)
