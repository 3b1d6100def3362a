from rest_framework import serializers


class UserUnavailableEventSerializer(serializers.Serializer):
    """Sent alike after a block, an unmatch, a ban and a deletion, so it reveals no cause."""

    user_id = serializers.UUIDField()


SERVER_EVENTS = {"user_unavailable": UserUnavailableEventSerializer}
