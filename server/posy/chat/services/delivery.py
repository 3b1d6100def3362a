"""Numbers, stores and announces messages. Callers hold the channel's lock."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from posy.chat.audience import Audience
from posy.chat.models import Channel, ChannelKind, Message, MessageKind
from posy.chat.presenters import Payload, get_excerpt, get_mentioned_user_ids, present_message
from posy.chat.selectors import prefetch_message_details
from posy.common.realtime import publish_event
from posy.notifications.models import Category
from posy.notifications.services import push_notification

PayloadsByRecipient = Mapping[UUID, Payload]


def append_message(channel: Channel, message: Message) -> None:
    channel.last_sequence += 1
    channel.revision += 1
    channel.last_activity_at = message.created_at
    channel.save(update_fields=["last_sequence", "revision", "last_activity_at"])
    message.channel = channel
    message.sequence = channel.last_sequence
    message.revision = channel.revision
    message.save()


def publish_message(audience: Audience, event_type: str, message: Message) -> PayloadsByRecipient:
    """Send `message` to the members who may see it, serialized once per distinct view."""
    prefetch_message_details([message])
    mentioned_ids = get_mentioned_user_ids(message)
    recipient_ids_by_hidden_ids = defaultdict(list)
    for user_id, member in audience.members.items():
        if message.sender_id not in member.hidden_user_ids:
            recipient_ids_by_hidden_ids[member.hidden_user_ids & mentioned_ids].append(user_id)

    payloads: dict[UUID, Payload] = {}
    for hidden_ids, recipient_ids in recipient_ids_by_hidden_ids.items():
        payload = present_message(message, hidden_ids)
        publish_event(recipient_ids, event_type, {"message": payload})
        payloads |= dict.fromkeys(recipient_ids, payload)
    return payloads


def publish_new_message(audience: Audience, message: Message) -> PayloadsByRecipient:
    payloads = publish_message(audience, "message", message)
    if message.sender and message.kind != MessageKind.SYSTEM:
        channel = audience.channel
        notification = {"channelId": str(channel.id), "name": message.sender.first_name}
        if channel.kind == ChannelKind.GROUP:
            notification["title"] = channel.title
        if message.kind == MessageKind.TEXT:
            notification["text"] = get_excerpt(message.text)
        notifiable_ids = {
            user_id for user_id in payloads if audience.members[user_id].is_notifiable
        }
        push_notification(
            user_ids=notifiable_ids - {message.sender.id},
            category=Category.MESSAGES,
            kind=channel.kind + message.kind.title().replace("_", ""),
            payload=notification,
        )
    return payloads


def save_message_change(audience: Audience, message: Message) -> PayloadsByRecipient:
    """Save `message` under the channel's next revision, and announce it."""
    channel = audience.channel
    channel.revision += 1
    channel.save(update_fields=["revision"])
    message.revision = channel.revision
    message.save()
    return publish_message(audience, "message_update", message)
