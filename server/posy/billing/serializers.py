from rest_framework import serializers

from posy.billing.models import Period, PromotionArt

MAX_RECEIPT_LENGTH = 4096


class ReceiptSerializer(serializers.Serializer):
    receipt = serializers.CharField(max_length=MAX_RECEIPT_LENGTH)


class SubscriptionSerializer(serializers.Serializer):
    premium_until = serializers.DateTimeField(allow_null=True, help_text="Null for a free member.")
    period = serializers.ChoiceField(Period.choices, allow_null=True)
    is_trial = serializers.BooleanField()
    is_trial_eligible = serializers.BooleanField()


class PromotionSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    body = serializers.CharField()
    action_label = serializers.CharField()
    url = serializers.URLField()
    art = serializers.ChoiceField(PromotionArt.choices)
