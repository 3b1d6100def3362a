from rest_framework import serializers

from posy.notifications.models import Platform


class NotificationPreferencesSerializer(serializers.Serializer):
    matches = serializers.BooleanField()
    messages = serializers.BooleanField()
    plans = serializers.BooleanField()


class DeviceInputSerializer(serializers.Serializer):
    token = serializers.CharField(max_length=512)
    platform = serializers.ChoiceField(Platform.choices)
