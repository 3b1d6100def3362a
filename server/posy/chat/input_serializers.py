from typing import Any

from django.core.validators import URLValidator
from rest_framework import serializers

from posy.chat.models import PollTopic
from posy.common import limits
from posy.common.fields import TextField

# The upper bound of PostgreSQL's `integer`.
MAX_COUNTER_VALUE = 2**31 - 1
MAX_PAGE_SIZE = 100


class CounterField(serializers.IntegerField):
    """A sequence or revision number."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=MAX_COUNTER_VALUE, **kwargs)


class HttpsUrlField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=limits.URL_LENGTH, **kwargs)
        self.validators.append(URLValidator(schemes=["https"]))


class PollOptionInputSerializer(serializers.Serializer):
    text = TextField(max_graphemes=limits.POLL_OPTION_LENGTH, required=False)
    starts_at = serializers.DateTimeField(required=False)


class PollInputSerializer(serializers.Serializer):
    question = TextField(max_graphemes=limits.POLL_QUESTION_LENGTH)
    topic = serializers.ChoiceField(PollTopic.choices, default=PollTopic.GENERAL)
    options = serializers.ListField(
        child=PollOptionInputSerializer(),
        min_length=limits.MIN_POLL_OPTION_COUNT,
        max_length=limits.MAX_POLL_OPTION_COUNT,
    )
    closes_at = serializers.DateTimeField(required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        field_name = "starts_at" if attrs["topic"] == PollTopic.TIME else "text"
        values = [option.get(field_name) for option in attrs["options"]]
        if None in values:
            raise serializers.ValidationError(f"Each option needs {field_name}.", "required")
        if len(set(values)) < len(values):
            raise serializers.ValidationError("The options must differ.", "duplicate_option")
        return attrs


class SpotInputSerializer(serializers.Serializer):
    name = TextField(max_graphemes=limits.SPOT_NAME_LENGTH)
    note = TextField(max_graphemes=limits.SPOT_NOTE_LENGTH, required=False, allow_blank=True)
    url = HttpsUrlField(required=False, allow_blank=True)


class ChannelInputSerializer(serializers.Serializer):
    is_muted = serializers.BooleanField()


class PlaylistItemInputSerializer(serializers.Serializer):
    title = TextField(max_graphemes=limits.SONG_TITLE_LENGTH, public=True)
    url = HttpsUrlField()


class MessagePageQuerySerializer(serializers.Serializer):
    before = CounterField(required=False)
    limit = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE, default=30)


class MessageChangesQuerySerializer(serializers.Serializer):
    after_revision = CounterField()
