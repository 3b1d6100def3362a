from rest_framework import serializers


class MatchEventSerializer(serializers.Serializer):
    channel_id = serializers.UUIDField()
    user_id = serializers.UUIDField(help_text="The other member.")


SERVER_EVENTS = {"match": MatchEventSerializer}
