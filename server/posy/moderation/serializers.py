from rest_framework import serializers

from posy.common import limits
from posy.common.fields import TextField
from posy.moderation.models import AppealStatus, Reason


class ReportInputSerializer(serializers.Serializer):
    target_user_id = serializers.UUIDField()
    message_id = serializers.UUIDField(required=False, allow_null=True)
    plan_id = serializers.UUIDField(required=False, allow_null=True)
    reason = serializers.ChoiceField(Reason.choices)
    note = TextField(
        max_graphemes=limits.REPORT_NOTE_LENGTH, multiline=True, required=False, allow_blank=True
    )


class ReportSerializer(serializers.Serializer):
    id = serializers.UUIDField()


class FormerMatchSerializer(serializers.Serializer):
    """Holds no photo, because the other member may have blocked the caller."""

    user_id = serializers.UUIDField(source="other_id")
    first_name = serializers.CharField(source="other_first_name")
    ended_at = serializers.DateTimeField()


class BlockInputSerializer(serializers.Serializer):
    user_id = serializers.UUIDField()


class BlockedUserSerializer(serializers.Serializer):
    """Holds no photo, because the blocked member may have blocked the caller too."""

    id = serializers.UUIDField()
    first_name = serializers.CharField()


class BlockSerializer(serializers.Serializer):
    user = BlockedUserSerializer(source="blocked")
    created_at = serializers.DateTimeField()


class SharedPlanSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()


class BlockResultSerializer(serializers.Serializer):
    shared_plans = SharedPlanSerializer(many=True)


class AppealInputSerializer(serializers.Serializer):
    text = TextField(max_graphemes=limits.APPEAL_LENGTH, multiline=True)


class AppealSerializer(serializers.Serializer):
    status = serializers.ChoiceField(AppealStatus.choices)
    text = serializers.CharField()
    created_at = serializers.DateTimeField()


class CurrentAppealSerializer(serializers.Serializer):
    appeal = AppealSerializer(allow_null=True)
