from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from posy.chat import services
from posy.chat.audience import get_audience
from posy.media.services import create_media_file
from posy.media.tests.files import build_upload, build_wav


def create_group(host, *members, **fields):
    defaults = {
        "plan_id": uuid4(),
        "title": "Pancakes",
        "category": "brunch",
        "starts_at": timezone.now() + timedelta(days=3),
        "read_only_at": None,
    }
    channel = services.create_group_channel(host=host, **defaults | fields)
    for member in members:
        services.add_channel_member(audience=load_audience(channel), user_id=member.id)
    return channel


def load_audience(channel):
    return get_audience(channel.id, lock=False)


def post_text(channel, sender, text="Hello", **fields):
    return services.post_message(
        channel_id=channel.id, sender=sender, client_id=uuid4(), kind="text", text=text, **fields
    )


def post_poll(channel, sender, options=("Market", "River", "Home"), topic="general", **fields):
    """Post a poll whose `options` are texts, or datetimes for the topic `time`."""
    field_name = "starts_at" if topic == "time" else "text"
    poll = {"question": "What next?", "topic": topic, "options": [{field_name: o} for o in options]}
    return services.post_message(
        channel_id=channel.id, sender=sender, client_id=uuid4(), kind="poll", poll=poll | fields
    )


def upload_photo(owner):
    return create_media_file(owner_id=owner.id, kind="photo", upload=build_upload())


def upload_voice_note(owner):
    return create_media_file(owner_id=owner.id, kind="voice", upload=build_upload(build_wav(2)))


def post_photo(channel, sender):
    return services.post_message(
        channel_id=channel.id,
        sender=sender,
        client_id=uuid4(),
        kind="photo",
        media_id=upload_photo(sender).id,
    )
