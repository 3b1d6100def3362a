from posy.chat.services.channels import (
    add_channel_member,
    close_direct_channel,
    create_direct_channel,
    create_group_channel,
    remove_channel_member,
    reset_histories,
    reset_shared_histories,
    set_channel_muted,
    update_group_channel,
)
from posy.chat.services.editing import delete_own_message, remove_message, set_reaction
from posy.chat.services.playlist import add_playlist_item, remove_playlist_item
from posy.chat.services.polls import PollResult, close_plan_poll, set_vote
from posy.chat.services.posting import post_message, post_plan_card, post_system_message
from posy.chat.services.presence import mark_read, publish_typing

__all__ = [
    "PollResult",
    "add_channel_member",
    "add_playlist_item",
    "close_direct_channel",
    "close_plan_poll",
    "create_direct_channel",
    "create_group_channel",
    "delete_own_message",
    "mark_read",
    "post_message",
    "post_plan_card",
    "post_system_message",
    "publish_typing",
    "remove_channel_member",
    "remove_message",
    "remove_playlist_item",
    "reset_histories",
    "reset_shared_histories",
    "set_channel_muted",
    "set_reaction",
    "set_vote",
    "update_group_channel",
]
