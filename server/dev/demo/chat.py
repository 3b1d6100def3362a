"""Plays the conversations of chats.json, in which `age` counts minutes before now."""

import json
import math
import wave
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from typing import Any
from uuid import uuid4

from django.core.files import File
from django.db.models import F, QuerySet
from django.utils import timezone
from django.utils.text import slugify

from dev.demo.members import DemoMembers
from dev.member_factory import IMAGE_DIRECTORY
from posy.accounts.models import User
from posy.chat import services
from posy.chat.models import Channel, ChannelMember, Message
from posy.discovery.selectors import filter_pair_matches
from posy.media.services import create_media_file
from posy.plans.models import Plan

Entry = dict[str, Any]

CHANNEL_AGE = timedelta(days=3)
SAMPLE_RATE = 8000
WAVEFORM = [round(55 + 40 * math.sin(index * 0.9) * math.cos(index * 0.23)) for index in range(40)]


def load_demo_data(members: DemoMembers) -> None:
    backdate_channels(Channel.objects.all(), CHANNEL_AGE)
    for chat in json.loads((Path(__file__).parent / "chats.json").read_text("utf-8")):
        load_chat(members, chat)


def backdate_channels(channels: QuerySet[Channel], age: timedelta) -> None:
    channels.update(created_at=F("created_at") - age, last_activity_at=F("last_activity_at") - age)
    Message.objects.filter(channel__in=channels).update(created_at=F("created_at") - age)


def load_chat(members: DemoMembers, chat: Entry) -> None:
    if "plan" in chat:
        channel = Plan.objects.get(title=chat["plan"]).channel
    else:
        user, other_user = map(members.get_by_name, chat["friends"])
        channel = filter_pair_matches(user.id, other_user.id).get().channel
    channels = Channel.objects.filter(id=channel.id)
    backdate_channels(channels, timedelta(minutes=chat["messages"][0]["age"]))

    for entry in chat["messages"]:
        message = post_entry(members, channel, entry)
        created_at = timezone.now() - timedelta(minutes=entry["age"])
        Message.objects.filter(id=message.id).update(created_at=created_at)
        channels.update(last_activity_at=created_at)
    for song in chat.get("playlist", []):
        services.add_playlist_item(
            channel_id=channel.id,
            user=members.get_by_name(song["from"]),
            title=song["title"],
            url=f"https://music.example/{slugify(song['title'])}",
        )
    for membership in ChannelMember.objects.filter(channel=channel).select_related("user"):
        unread_count = chat.get("unread", {}).get(membership.user.first_name, 0)
        membership.last_read_sequence = message.sequence - unread_count
        membership.save()


def post_entry(members: DemoMembers, channel: Channel, entry: Entry) -> Message:
    sender = members.get_by_name(entry["from"])
    fields = build_message_fields(sender, entry)
    if entry.get("reply"):
        fields["reply_to_id"] = channel.messages.latest("sequence").id
    payload = services.post_message(
        channel_id=channel.id, sender=sender, client_id=uuid4(), **fields
    )
    if "ice_breaker" in entry:
        # The answers that follow belong to this prompt, not to the randomly drawn one.
        content = {"key": f"iceBreakers.{entry['ice_breaker']}"}
        Message.objects.filter(id=payload["id"]).update(content=content)
        Channel.objects.filter(id=channel.id).update(used_ice_breakers=[entry["ice_breaker"]])
    for name, emoji in entry.get("reactions", {}).items():
        services.set_reaction(user=members.get_by_name(name), message_id=payload["id"], emoji=emoji)
    for name, option_index in entry.get("poll", {}).get("votes", {}).items():
        voter = members.get_by_name(name)
        services.set_vote(user=voter, poll_id=payload["poll"]["id"], option_index=option_index)
    return Message.objects.get(id=payload["id"])


def build_message_fields(sender: User, entry: Entry) -> Entry:
    match entry:
        case {"photo": file_name}:
            with (IMAGE_DIRECTORY / file_name).open("rb") as image_file:
                photo = create_media_file(owner_id=sender.id, kind="photo", upload=File(image_file))
            return {"kind": "photo", "media_id": photo.id}
        case {"voice": seconds}:
            voice = create_media_file(owner_id=sender.id, kind="voice", upload=build_tune(seconds))
            return {"kind": "voice", "media_id": voice.id, "waveform": WAVEFORM}
        case {"poll": poll}:
            hours = poll.get("closes_in_hours")
            poll_fields = {
                "question": poll["question"],
                "topic": poll.get("topic", "general"),
                "options": [{"text": text} for text in poll["options"]],
                "closes_at": timezone.now() + timedelta(hours=hours) if hours else None,
            }
            return {"kind": "poll", "poll": poll_fields}
        case {"spot": spot}:
            return {"kind": "spot", "spot": spot}
        case {"plan": title}:
            return {"kind": "plan", "plan_id": Plan.objects.get(title=title).id}
        case {"ice_breaker": _}:
            return {"kind": "ice_breaker"}
    return {"kind": "text", "text": entry["text"]}


def build_tune(seconds: int) -> File:
    """Return a WAV file of quiet, fading notes, as a stand-in for speech."""
    frequencies = (262, 330, 392, 330)
    samples = bytes(
        round(128 + 20 * (1 - phase) * math.sin(math.tau * frequencies[second % 4] * phase))
        for second in range(seconds)
        for phase in (index / SAMPLE_RATE for index in range(SAMPLE_RATE))
    )
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 1, SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(samples)
    output.seek(0)
    return File(output)
