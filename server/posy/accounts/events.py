from rest_framework import serializers


class AccountEventSerializer(serializers.Serializer):
    """The member's own account changed. The app refetches `/me`."""

    user_id = serializers.UUIDField()


SERVER_EVENTS = {"account": AccountEventSerializer}
