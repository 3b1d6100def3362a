from uuid import UUID

from django.db import transaction

from posy.accounts.models import User
from posy.chat.audience import Audience, check_writable, get_audience_for_user
from posy.chat.models import ChannelKind, PlaylistItem
from posy.chat.selectors import get_playlist_items
from posy.common import limits
from posy.common.errors import ApiError, NotFoundError
from posy.common.realtime import publish_event


def lock_group_for_user(channel_id: UUID, user: User) -> Audience:
    audience = get_audience_for_user(channel_id, user, lock=True)
    if audience.channel.kind != ChannelKind.GROUP:
        raise NotFoundError(f"channel_id={channel_id} is not a group.")
    return audience


@transaction.atomic
def add_playlist_item(
    *, channel_id: UUID, user: User, title: str, url: str
) -> tuple[PlaylistItem, bool]:
    """Return the item for `url` and whether it is new, so that a retry adds nothing."""
    audience = lock_group_for_user(channel_id, user)
    check_writable(audience.channel)
    hidden_user_ids = audience.members[user.id].hidden_user_ids
    items = get_playlist_items(channel_id=channel_id, hidden_user_ids=hidden_user_ids)
    if listed_item := items.filter(url=url).first():
        return listed_item, False
    if PlaylistItem.objects.filter(channel_id=channel_id).count() >= limits.MAX_SONG_COUNT:
        detail = f"channel_id={channel_id} holds the maximum of {limits.MAX_SONG_COUNT} songs."
        raise ApiError("playlist_full", detail, status=409)
    item = PlaylistItem.objects.create(channel_id=channel_id, user=user, title=title, url=url)
    publish_event(audience.get_viewer_ids(user.id), "playlist_update", {"channel_id": channel_id})
    return item, True


@transaction.atomic
def remove_playlist_item(*, channel_id: UUID, user: User, item_id: UUID) -> None:
    """Remove a song that `user` added, or any song if she is the host."""
    audience = lock_group_for_user(channel_id, user)
    items = PlaylistItem.objects.filter(channel_id=channel_id, id=item_id)
    if audience.channel.host_id != user.id:
        items = items.filter(user=user)
    deleted_count, _ = items.delete()
    if not deleted_count:
        raise NotFoundError(f"item_id={item_id} does not exist.")
    publish_event(audience.members, "playlist_update", {"channel_id": channel_id})
