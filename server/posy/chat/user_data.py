from typing import Any

from django.db import transaction
from django.utils import timezone

from posy.accounts.models import User
from posy.chat import services
from posy.chat.audience import get_audience
from posy.chat.models import (
    ChannelKind,
    ChannelMember,
    DeletedContent,
    Message,
    MessageKind,
    PlaylistItem,
    Reaction,
    Vote,
)
from posy.chat.selectors import get_active_memberships
from posy.chat.services.deleted_content import purge_contents
from posy.media.services import delete_media_files


def export_user_data(*, user: User) -> dict[str, Any]:
    messages = user.messages.filter(removed_at=None).exclude(kind=MessageKind.SYSTEM)
    return {
        "chats": list(user.channel_memberships.values("channel_id", "is_muted", "created_at")),
        "messages": list(
            messages.order_by("created_at").values(
                "id", "channel_id", "kind", "text", "content", "media_file_id", "created_at"
            )
        ),
        "deleted_messages": list(
            DeletedContent.objects.filter(message__sender=user).values(
                "message_id", "text", "created_at"
            )
        ),
        "reactions": list(user.reactions.values("message_id", "emoji", "created_at")),
        "votes": list(user.votes.values("poll_id", "option_index", "created_at")),
        "songs": list(user.playlist_items.values("channel_id", "title", "url", "created_at")),
    }


@transaction.atomic
def delete_user_data(*, user: User) -> None:
    """Keep the text of her messages without a sender, and delete everything else."""
    memberships = ChannelMember.objects.filter(user=user)
    for membership in memberships.filter(left_at_sequence=None).select_related("channel"):
        if membership.channel.kind == ChannelKind.DIRECT:
            services.close_direct_channel(channel_id=membership.channel_id)
        else:
            services.remove_channel_member(
                audience=get_audience(membership.channel_id, lock=True), user_id=user.id
            )
    services.reset_histories(
        get_active_memberships().filter(channel_id__in=memberships.values("channel_id"))
    )
    memberships.delete()

    media_messages = Message.objects.filter(
        sender=user, kind__in=[MessageKind.PHOTO, MessageKind.VOICE], removed_at=None
    )
    media_ids = list(media_messages.values_list("media_file_id", flat=True))
    media_messages.update(
        media_file=None, content={}, reply_to=None, has_reactions=False, removed_at=timezone.now()
    )
    delete_media_files(media_ids=[media_id for media_id in media_ids if media_id])
    purge_contents(DeletedContent.objects.filter(message__sender=user))
    Message.objects.filter(sender=user).update(sender=None, needs_review=False)
    Reaction.objects.filter(user=user).delete()
    Vote.objects.filter(user=user).delete()
    PlaylistItem.objects.filter(user=user).delete()
