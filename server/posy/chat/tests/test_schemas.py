"""The presenters build plain dicts, so these tests hold them to the declared serializers."""

from uuid import uuid4

import pytest
from djangorestframework_camel_case.util import underscoreize
from rest_framework.serializers import ListSerializer, Serializer

from posy.chat import services
from posy.chat.serializers import ChannelSerializer, MessageSerializer
from posy.chat.tests.factories import (
    load_audience,
    post_photo,
    post_poll,
    post_text,
    upload_voice_note,
)


def assert_matches_schema(value, field):
    if value is None:
        assert field.allow_null, field.field_name
    elif isinstance(field, ListSerializer):
        for item in value:
            assert_matches_schema(item, field.child)
    elif isinstance(field, Serializer):
        required_names = {name for name, child in field.fields.items() if child.required}
        assert required_names <= value.keys() <= field.fields.keys()
        for name, item in value.items():
            if not field.fields[name].read_only:
                assert_matches_schema(item, field.fields[name])
    elif value != "":
        field.run_validation(value)


@pytest.fixture(autouse=True)
def post_every_kind(direct, group, ana, bea):
    def post(channel, kind, **fields):
        services.post_message(
            channel_id=channel.id, sender=ana, client_id=uuid4(), kind=kind, **fields
        )

    photo = post_photo(direct, ana)
    services.set_reaction(user=bea, message_id=photo["id"], emoji="👍")
    post_text(direct, bea, reply_to_id=photo["id"])
    post(direct, "voice", media_id=upload_voice_note(ana).id, waveform=[1])
    services.post_plan_card(channel_id=direct.id, sender=ana, plan_id=uuid4())
    services.set_vote(user=bea, poll_id=post_poll(group, ana)["poll"]["id"], option_index=0)
    post(group, "spot", spot={"name": "Café Janis"})
    post(group, "ice_breaker")
    services.post_system_message(
        audience=load_audience(group), key="joined", params={}, subject=bea
    )


def test_messages_of_every_kind_match_their_schema(direct, group, ana, get_history):
    messages = underscoreize(get_history(ana, direct) + get_history(ana, group))

    assert len({message["kind"] for message in messages}) == 8
    assert_matches_schema(messages, MessageSerializer(many=True))


def test_channels_match_their_schema(ana, api_client):
    channels = underscoreize(api_client(ana).get("/channels").json()["results"])

    assert len(channels) == 2
    assert_matches_schema(channels, ChannelSerializer(many=True))
