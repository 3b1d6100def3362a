"""The schemas of the WebSocket frames that chat receives and sends."""

from typing import Any

from rest_framework import serializers

from posy.chat.input_serializers import CounterField, PollInputSerializer, SpotInputSerializer
from posy.chat.models import MessageKind
from posy.chat.serializers import MessageSerializer
from posy.common import limits
from posy.common.fields import TextField
from posy.common.schema import ErrorSerializer

REQUIRED_FIELD_BY_KIND: dict[str, str | None] = {
    MessageKind.TEXT.value: "text",
    MessageKind.PHOTO.value: "media_id",
    MessageKind.VOICE.value: "media_id",
    MessageKind.POLL.value: "poll",
    MessageKind.SPOT.value: "spot",
    MessageKind.ICE_BREAKER.value: None,
}


class MessageClientEventSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["message"])
    client_id = serializers.UUIDField()
    channel_id = serializers.UUIDField()
    kind = serializers.ChoiceField(list(REQUIRED_FIELD_BY_KIND))
    reply_to_id = serializers.UUIDField(required=False, allow_null=True)
    text = TextField(max_graphemes=limits.MESSAGE_LENGTH, multiline=True, required=False)
    media_id = serializers.UUIDField(required=False)
    waveform = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=100),
        max_length=limits.WAVEFORM_SAMPLE_COUNT,
        required=False,
    )
    poll = PollInputSerializer(required=False)
    spot = SpotInputSerializer(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        field_name = REQUIRED_FIELD_BY_KIND[attrs["kind"]]
        if field_name and field_name not in attrs:
            detail = {field_name: f"This field is required for kind={attrs['kind']}."}
            raise serializers.ValidationError(detail, "required")
        return attrs


class ReactionClientEventSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["reaction"])
    client_id = serializers.UUIDField()
    message_id = serializers.UUIDField()
    emoji = serializers.ChoiceField(limits.REACTION_EMOJIS, allow_null=True)


class VoteClientEventSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["vote"])
    client_id = serializers.UUIDField()
    poll_id = serializers.UUIDField()
    option_index = serializers.IntegerField(min_value=0, max_value=limits.MAX_POLL_OPTION_COUNT - 1)


class DeleteClientEventSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["delete"])
    client_id = serializers.UUIDField()
    message_id = serializers.UUIDField()


class ReadClientEventSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["read"])
    client_id = serializers.UUIDField(required=False)
    channel_id = serializers.UUIDField()
    sequence = CounterField()


class TypingClientEventSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["typing"])
    client_id = serializers.UUIDField(required=False)
    channel_id = serializers.UUIDField()


class PingClientEventSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["ping"])


class ConnectionEventSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["ready", "pong"])


class AckEventSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["ack"])
    client_id = serializers.CharField()
    message = MessageSerializer(allow_null=True)


class ErrorEventSerializer(ErrorSerializer):
    type = serializers.ChoiceField(["error"])
    client_id = serializers.CharField(allow_null=True)
    is_retryable = serializers.BooleanField()


class MessageEventSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["message", "message_update"])
    message = MessageSerializer()


class TypingEventSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["typing"])
    channel_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    first_name = serializers.CharField()


class ReadEventSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["read"])
    channel_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    sequence = serializers.IntegerField()


class ChannelEventSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["channel_update", "channel_removed", "playlist_update"])
    channel_id = serializers.UUIDField()


CLIENT_EVENTS: dict[str, type[serializers.Serializer]] = {
    "message": MessageClientEventSerializer,
    "reaction": ReactionClientEventSerializer,
    "vote": VoteClientEventSerializer,
    "delete": DeleteClientEventSerializer,
    "read": ReadClientEventSerializer,
    "typing": TypingClientEventSerializer,
    "ping": PingClientEventSerializer,
}

SERVER_EVENTS = {
    "ready": ConnectionEventSerializer,
    "pong": ConnectionEventSerializer,
    "ack": AckEventSerializer,
    "error": ErrorEventSerializer,
    "message": MessageEventSerializer,
    "message_update": MessageEventSerializer,
    "typing": TypingEventSerializer,
    "read": ReadEventSerializer,
    "channel_update": ChannelEventSerializer,
    "channel_removed": ChannelEventSerializer,
    "playlist_update": ChannelEventSerializer,
}
