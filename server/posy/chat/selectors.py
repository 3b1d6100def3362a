from collections.abc import Collection, Sequence
from uuid import UUID

from django.db.models import (
    Count,
    IntegerField,
    OuterRef,
    Prefetch,
    Q,
    QuerySet,
    Subquery,
    prefetch_related_objects,
)

from posy.accounts.models import User
from posy.accounts.selectors import USER_SUMMARY_FIELDS, filter_visible_users
from posy.chat.models import (
    ChannelKind,
    ChannelMember,
    Message,
    MessageKind,
    PlaylistItem,
    Reaction,
    Vote,
)
from posy.common.errors import NotFoundError

MAX_UNREAD_COUNT = 100


class RowCount(Subquery):
    """Counts a sliced queryset, so that the scan stops at the slice's end."""

    template = "(SELECT count(*) FROM (%(subquery)s) AS counted_rows)"
    output_field = IntegerField()


def get_active_memberships() -> QuerySet[ChannelMember]:
    return ChannelMember.objects.filter(left_at_sequence=None)


def get_memberships_for_user(*, user: User) -> QuerySet[ChannelMember]:
    if not user.is_verified:
        return ChannelMember.objects.none()
    return get_active_memberships().filter(user=user).select_related("channel")


def get_membership_for_user(*, channel_id: UUID, user: User) -> ChannelMember:
    try:
        return get_memberships_for_user(user=user).get(channel_id=channel_id)
    except ChannelMember.DoesNotExist as error:
        raise NotFoundError(f"channel_id={channel_id} does not exist.") from error


def get_group_membership_for_user(*, channel_id: UUID, user: User) -> ChannelMember:
    membership = get_membership_for_user(channel_id=channel_id, user=user)
    if membership.channel.kind != ChannelKind.GROUP:
        raise NotFoundError(f"channel_id={channel_id} is not a group.")
    return membership


def get_direct_partner(*, channel_id: UUID, user: User) -> User:
    """Return the other member of the open direct chat `channel_id` of `user`."""
    membership = get_membership_for_user(channel_id=channel_id, user=user)
    partner = get_channel_users(channel_id=channel_id, viewer=user).exclude(id=user.id).first()
    if membership.channel.kind != ChannelKind.DIRECT or partner is None:
        raise NotFoundError(f"channel_id={channel_id} is not an open direct chat.")
    return partner


def get_channel_users(*, channel_id: UUID, viewer: User) -> QuerySet[User]:
    users = User.objects.filter(
        channel_memberships__channel_id=channel_id, channel_memberships__left_at_sequence=None
    )
    return filter_visible_users(users, viewer).order_by("channel_memberships__created_at")


def get_visible_messages(*, hidden_user_ids: Collection[UUID]) -> QuerySet[Message]:
    if not hidden_user_ids:
        return Message.objects.all()
    return Message.objects.exclude(sender_id__in=hidden_user_ids)


def prefetch_message_details(messages: Sequence[Message]) -> None:
    """Load what the payloads of `messages` need, with no query for a part that none has."""
    if replies := [message for message in messages if message.reply_to_id]:
        prefetch_related_objects(replies, "reply_to")
    quoted = [reply.reply_to for reply in replies if reply.reply_to]
    if unloaded := [m for m in [*messages, *quoted] if not Message.sender.is_cached(m)]:
        senders = User.objects.only(*USER_SUMMARY_FIELDS)
        prefetch_related_objects(unloaded, Prefetch("sender", senders))
    if reacted := [message for message in messages if message.has_reactions]:
        reactions = Reaction.objects.order_by("created_at")
        prefetch_related_objects(reacted, Prefetch("reactions", reactions))
    if polls := [m for m in messages if m.kind == MessageKind.POLL and not m.removed_at]:
        votes = Vote.objects.order_by("created_at")
        prefetch_related_objects(polls, Prefetch("poll__votes", votes))


def get_message_page(
    *, channel_id: UUID, hidden_user_ids: Collection[UUID], before: int | None, limit: int
) -> tuple[list[Message], int | None]:
    """Return the newest `limit` messages below sequence `before`, and the next `before`."""
    messages = get_visible_messages(hidden_user_ids=hidden_user_ids).filter(channel_id=channel_id)
    if before is not None:
        messages = messages.filter(sequence__lt=before)
    rows = list(messages.order_by("-sequence")[: limit + 1])
    page = rows[:limit]
    prefetch_message_details(page)
    return page, page[-1].sequence if len(rows) > limit else None


def get_message_changes(
    *, membership: ChannelMember, hidden_user_ids: Collection[UUID], after_revision: int, limit: int
) -> tuple[list[Message], int]:
    """Return messages changed after `after_revision`, and the revision that they complete."""
    channel = membership.channel
    messages = get_visible_messages(hidden_user_ids=hidden_user_ids).filter(
        channel=channel, revision__gt=after_revision, revision__lte=channel.revision
    )
    page = list(messages.order_by("revision")[:limit])
    prefetch_message_details(page)
    return page, page[-1].revision if len(page) == limit else channel.revision


def annotate_channel_summaries(
    memberships: QuerySet[ChannelMember], *, user: User, hidden_user_ids: Collection[UUID]
) -> QuerySet[ChannelMember]:
    """Add `last_message_id`, `unread_count` and `member_count` as `user` sees them."""
    messages = get_visible_messages(hidden_user_ids=hidden_user_ids).filter(
        channel_id=OuterRef("channel_id")
    )
    unread_messages = (
        messages.filter(sequence__gt=OuterRef("last_read_sequence"), removed_at=None)
        .exclude(kind=MessageKind.SYSTEM)
        .exclude(sender_id=user.id)
    )
    members = get_active_memberships().filter(channel_id=OuterRef("channel_id"))
    return memberships.annotate(
        last_message_id=Subquery(messages.order_by("-sequence").values("id")[:1]),
        unread_count=RowCount(unread_messages.order_by("sequence").values("id")[:MAX_UNREAD_COUNT]),
        member_count=Subquery(members.values("channel_id").annotate(n=Count("*")).values("n")),
    )


def get_peer_memberships(*, channel_ids: Collection[UUID], user: User) -> dict[UUID, ChannelMember]:
    """Map each of the direct chats `channel_ids` to the membership of the other member."""
    peers = (
        ChannelMember.objects.filter(channel_id__in=channel_ids)
        .exclude(user_id=user.id)
        .select_related("user")
        .only("channel_id", "last_read_sequence", *(f"user__{f}" for f in USER_SUMMARY_FIELDS))
    )
    return {peer.channel_id: peer for peer in peers}


def get_playlist_items(
    *, channel_id: UUID, hidden_user_ids: Collection[UUID]
) -> QuerySet[PlaylistItem]:
    return (
        PlaylistItem.objects.filter(channel_id=channel_id)
        .exclude(user_id__in=hidden_user_ids)
        .select_related("user")
        .order_by("-created_at")
    )


def get_reportable_message(*, user: User, message_id: UUID) -> Message:
    """Return a message of a chat that `user` is in, or was in when it was posted."""
    message = Message.objects.filter(id=message_id).first()
    if message is not None:
        memberships = ChannelMember.objects.filter(
            Q(left_at_sequence=None) | Q(left_at_sequence__gte=message.sequence),
            channel_id=message.channel_id,
            user=user,
        )
        if memberships.exists():
            return message
    raise NotFoundError(f"message_id={message_id} does not exist.")


def get_message_summary(message: Message) -> str:
    """Return all the text that the sender typed into `message`, one part per line."""
    parts = [message.text]
    if message.kind == MessageKind.SPOT and not message.removed_at:
        parts += [message.content["note"], message.content["url"]]
    if message.kind == MessageKind.POLL and not message.removed_at:
        parts += message.poll.options
    return "\n".join(part for part in parts if part)
