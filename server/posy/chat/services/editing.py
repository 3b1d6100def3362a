"""Changes messages that are already posted."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from posy.accounts.models import User
from posy.chat.audience import Audience, check_writable, get_audience
from posy.chat.models import Message, MessageKind, Poll, Reaction
from posy.chat.presenters import Payload
from posy.chat.services.deleted_content import retain_content
from posy.chat.services.delivery import PayloadsByRecipient, save_message_change
from posy.common.errors import NotFoundError
from posy.media.services import delete_media_files


def lock_message_for_user(user: User, **lookup: UUID) -> tuple[Audience, Message]:
    """Lock the channel of the member's message that matches `lookup`, if `user` may see it."""
    messages = Message.objects.filter(**lookup).exclude(kind=MessageKind.SYSTEM)
    if channel_id := messages.values_list("channel_id", flat=True).first():
        audience = get_audience(channel_id, lock=True)
        # Read again: the message may have changed while this transaction waited for the lock.
        message = messages.first()
        if message and user.id in audience.get_viewer_ids(message.sender_id):
            return audience, message
    raise NotFoundError("The message does not exist.")


@transaction.atomic
def set_reaction(*, user: User, message_id: UUID, emoji: str | None) -> Payload:
    audience, message = lock_message_for_user(user, id=message_id)
    if message.removed_at:
        raise NotFoundError("The message does not exist.")
    check_writable(audience.channel)
    Reaction.objects.filter(message=message, user=user).delete()
    if emoji is not None:
        Reaction.objects.create(message=message, user=user, emoji=emoji)
        message.has_reactions = True
    return save_message_change(audience, message)[user.id]


def erase_message(audience: Audience, message: Message) -> PayloadsByRecipient:
    media_id = message.media_file_id
    Reaction.objects.filter(message=message).delete()
    Poll.objects.filter(message=message).delete()
    message.removed_at = message.removed_at or timezone.now()
    message.text = ""
    message.content = {}
    message.media_file = None
    message.reply_to = None
    message.has_reactions = False
    message.needs_review = False
    payloads = save_message_change(audience, message)
    if media_id:
        delete_media_files(media_ids=[media_id])
    return payloads


@transaction.atomic
def delete_own_message(*, user: User, message_id: UUID) -> Payload:
    """Remove a message of `user` for everyone, also in a read-only chat."""
    audience, message = lock_message_for_user(user, id=message_id, sender_id=user.id)
    if not message.removed_at:
        retain_content(message)
    return erase_message(audience, message)[user.id]


@transaction.atomic
def remove_message(*, message_id: UUID) -> None:
    """Remove any member's message for everyone. The caller authorizes."""
    channel_id = Message.objects.values_list("channel_id", flat=True).get(id=message_id)
    audience = get_audience(channel_id, lock=True)
    erase_message(audience, Message.objects.get(id=message_id))
