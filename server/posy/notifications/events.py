from rest_framework import serializers

from posy.notifications.models import Category


class NotificationEventSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["notification"])
    category = serializers.ChoiceField(Category.choices)
    kind = serializers.CharField()
    payload = serializers.DictField(child=serializers.CharField())


SERVER_EVENTS = {"notification": NotificationEventSerializer}
