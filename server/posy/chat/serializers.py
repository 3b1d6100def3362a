"""The schemas of chat's responses. `presenters.py` builds the messages and channels."""

from rest_framework import serializers

from posy.accounts.models import User
from posy.accounts.serializers import UserSummarySerializer
from posy.chat.models import ChannelKind, MessageKind, PollTopic


class QuoteSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    kind = serializers.ChoiceField(MessageKind.choices)
    sender_name = serializers.CharField(allow_null=True)
    text = serializers.CharField()


class ReactionSerializer(serializers.Serializer):
    user_id = serializers.UUIDField()
    emoji = serializers.CharField()


class MessagePhotoSerializer(serializers.Serializer):
    url = serializers.CharField()
    thumbnail_url = serializers.CharField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()


class VoiceNoteSerializer(serializers.Serializer):
    url = serializers.CharField()
    duration_ms = serializers.IntegerField()
    waveform = serializers.ListField(child=serializers.IntegerField())


class PollOptionSerializer(serializers.Serializer):
    text = serializers.CharField()
    starts_at = serializers.DateTimeField(allow_null=True)
    vote_count = serializers.IntegerField()
    voter_ids = serializers.ListField(child=serializers.UUIDField())


class PollSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    question = serializers.CharField()
    topic = serializers.ChoiceField(PollTopic.choices)
    closes_at = serializers.DateTimeField(allow_null=True)
    applied_index = serializers.IntegerField(allow_null=True)
    options = PollOptionSerializer(many=True)


class SpotSerializer(serializers.Serializer):
    name = serializers.CharField()
    note = serializers.CharField()
    url = serializers.CharField()


class IceBreakerSerializer(serializers.Serializer):
    key = serializers.CharField()


class PlanReferenceSerializer(serializers.Serializer):
    id = serializers.UUIDField()


class SystemTextSerializer(serializers.Serializer):
    key = serializers.CharField()
    params = serializers.DictField(child=serializers.CharField(allow_null=True))


class MessageSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    channel_id = serializers.UUIDField()
    client_id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    revision = serializers.IntegerField()
    kind = serializers.ChoiceField(MessageKind.choices)
    sender = UserSummarySerializer(allow_null=True)
    text = serializers.CharField()
    reply_to = QuoteSerializer(allow_null=True)
    reactions = ReactionSerializer(many=True)
    is_removed = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    photo = MessagePhotoSerializer(required=False)
    voice = VoiceNoteSerializer(required=False)
    poll = PollSerializer(required=False)
    spot = SpotSerializer(required=False)
    ice_breaker = IceBreakerSerializer(required=False)
    plan = PlanReferenceSerializer(required=False)
    system = SystemTextSerializer(required=False)


class MessagePageSerializer(serializers.Serializer):
    results = MessageSerializer(many=True)
    next = serializers.IntegerField(allow_null=True)
    revision = serializers.IntegerField()
    history_version = serializers.IntegerField()


class MessageChangesSerializer(serializers.Serializer):
    results = MessageSerializer(many=True)
    revision = serializers.IntegerField()
    has_more = serializers.BooleanField()
    history_version = serializers.IntegerField()


class ChannelPlanSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    category = serializers.CharField()
    starts_at = serializers.DateTimeField(allow_null=True)
    host_id = serializers.UUIDField(allow_null=True)


class ChannelSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(ChannelKind.choices)
    peer = UserSummarySerializer(allow_null=True)
    plan = ChannelPlanSerializer(allow_null=True)
    member_count = serializers.IntegerField()
    last_message = MessageSerializer(allow_null=True)
    revision = serializers.IntegerField()
    history_version = serializers.IntegerField()
    last_read_sequence = serializers.IntegerField()
    peer_read_sequence = serializers.IntegerField(allow_null=True)
    unread_count = serializers.IntegerField()
    is_muted = serializers.BooleanField()
    read_only_at = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()


class ChannelMemberSerializer(UserSummarySerializer):
    """Requires the channel's `host_id` in its context."""

    is_host = serializers.SerializerMethodField()

    def get_is_host(self, user: User) -> bool:
        return bool(user.id == self.context["host_id"])


class ChannelMemberListSerializer(serializers.Serializer):
    results = ChannelMemberSerializer(many=True)


class PlaylistItemSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    url = serializers.CharField()
    added_by = UserSummarySerializer(source="user")
    created_at = serializers.DateTimeField()


class PlaylistSerializer(serializers.Serializer):
    results = PlaylistItemSerializer(many=True)
