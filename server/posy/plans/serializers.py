"""Output serializers take the requesting member as `context["viewer"]`."""

from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from posy.accounts.serializers import ProfileSerializer, UserSummarySerializer
from posy.common import limits
from posy.common.fields import LatitudeField, LongitudeField, TextField
from posy.common.geo import get_distance_km, round_distance_km
from posy.plans.models import MemberRole, MemberStatus, Plan, PlanCategory, PlanState
from posy.plans.selectors import MyPlansTab

# One instance serves every row, since building a serializer copies its fields.
USER_SUMMARY = UserSummarySerializer()


class PlanQuerySerializer(serializers.Serializer):
    vibe_mode = serializers.BooleanField(default=False)
    radius_km = serializers.IntegerField(
        min_value=1, max_value=limits.MAX_RADIUS_KM, default=limits.DEFAULT_RADIUS_KM
    )
    category = serializers.ListField(
        child=serializers.ChoiceField(PlanCategory.choices), required=False
    )
    starts_after = serializers.DateTimeField(required=False)
    starts_before = serializers.DateTimeField(required=False)


class MyPlansQuerySerializer(serializers.Serializer):
    tab = serializers.ChoiceField(
        MyPlansTab.choices, help_text="`upcoming` holds the meetups in which she has a seat."
    )


class PlanChangesSerializer(serializers.Serializer):
    title = TextField(max_graphemes=limits.PLAN_TITLE_LENGTH, public=True)
    category = serializers.ChoiceField(PlanCategory.choices)
    description = TextField(
        max_graphemes=limits.PLAN_DESCRIPTION_LENGTH,
        multiline=True,
        public=True,
        allow_blank=True,
        required=False,
    )
    starts_at = serializers.DateTimeField(allow_null=True, required=False)
    ends_at = serializers.DateTimeField(allow_null=True, required=False)
    area_name = TextField(max_graphemes=limits.AREA_NAME_LENGTH, public=True)
    spot_text = TextField(
        max_graphemes=limits.SPOT_LENGTH, public=True, allow_blank=True, required=False
    )
    lat = LatitudeField(required=False, help_text="Defaults to the host's.")
    lng = LongitudeField(required=False, help_text="Defaults to the host's.")
    capacity = serializers.IntegerField(
        min_value=limits.PLAN_CAPACITY_MIN, max_value=limits.PLAN_CAPACITY_MAX
    )
    auto_approve = serializers.BooleanField(required=False)


class NewPlanSerializer(PlanChangesSerializer):
    client_id = serializers.UUIDField(help_text="Requests with one value create one Plan.")
    vibe_mode = serializers.BooleanField(required=False)
    copied_plan_id = serializers.UUIDField(
        required=False, help_text="A past Plan whose members are invited."
    )
    direct_channel_id = serializers.UUIDField(
        required=False, help_text="A direct chat that receives a Plan card and an invitation."
    )


class PinSerializer(serializers.Serializer):
    lat = serializers.FloatField()
    lng = serializers.FloatField()


class PlanSerializer(serializers.Serializer):
    """A Plan as a list shows it. It has no field for the exact spot."""

    id = serializers.UUIDField()
    title = serializers.CharField()
    category = serializers.ChoiceField(PlanCategory.choices)
    starts_at = serializers.DateTimeField(allow_null=True)
    ends_at = serializers.DateTimeField(allow_null=True)
    area_name = serializers.CharField()
    pin = serializers.SerializerMethodField()
    distance_km = serializers.SerializerMethodField()
    capacity = serializers.IntegerField()
    approved_count = serializers.IntegerField()
    auto_approve = serializers.BooleanField()
    vibe_mode = serializers.BooleanField()
    state = serializers.ChoiceField(PlanState.choices)
    members = serializers.SerializerMethodField(help_text="Host first. At most 3 in a list.")
    my_status = serializers.ChoiceField(MemberStatus.choices, allow_null=True)
    my_role = serializers.SerializerMethodField()
    is_confirmed = serializers.BooleanField()
    request_count = serializers.IntegerField(help_text="0 for everyone but the host.")

    @extend_schema_field(UserSummarySerializer(many=True))
    def get_members(self, plan: Any) -> list[dict[str, Any]]:
        return [USER_SUMMARY.to_representation(item.user) for item in plan.visible_memberships]

    @extend_schema_field(PinSerializer(allow_null=True))
    def get_pin(self, plan: Plan) -> dict[str, float] | None:
        # A Vibe group's position is its founder's location.
        if plan.vibe_mode or plan.lat is None or plan.lng is None:
            return None
        return {"lat": plan.lat, "lng": plan.lng}

    def get_distance_km(self, plan: Plan) -> int | None:
        viewer = self.context["viewer"]
        if plan.lat is None or plan.lng is None or viewer.lat is None:
            return None
        return round_distance_km(get_distance_km(viewer.lat, viewer.lng, plan.lat, plan.lng))

    @extend_schema_field(serializers.ChoiceField(MemberRole.choices, allow_null=True))
    def get_my_role(self, plan: Any) -> str | None:
        if plan.my_status != MemberStatus.APPROVED:
            return None
        return MemberRole.HOST if plan.host_id == self.context["viewer"].id else MemberRole.MEMBER


class PlanHostSerializer(UserSummarySerializer):
    hosted_count = serializers.IntegerField()


class PlanDetailSerializer(PlanSerializer):
    description = serializers.CharField()
    host = serializers.SerializerMethodField()
    has_spot = serializers.SerializerMethodField()
    spot_text = serializers.SerializerMethodField(help_text="Null unless she is approved.")
    channel_id = serializers.SerializerMethodField(help_text="Null unless she is approved.")
    confirmed_user_ids = serializers.SerializerMethodField(
        help_text="Empty unless she is approved."
    )
    waitlist_count = serializers.SerializerMethodField()
    waitlist_position = serializers.SerializerMethodField(help_text="Starts at 1.")
    has_blocked_member = serializers.BooleanField(
        help_text="Whether a member whom she has blocked has a seat."
    )

    @extend_schema_field(PlanHostSerializer(allow_null=True))
    def get_host(self, plan: Any) -> dict[str, Any] | None:
        for membership in plan.visible_memberships:
            if membership.role == MemberRole.HOST:
                summary = USER_SUMMARY.to_representation(membership.user)
                return {**summary, "hosted_count": plan.hosted_count}
        return None

    def get_has_spot(self, plan: Plan) -> bool:
        return bool(plan.spot_text)

    def get_spot_text(self, plan: Any) -> str | None:
        return (plan.spot_text or None) if plan.my_status == MemberStatus.APPROVED else None

    def get_channel_id(self, plan: Any) -> UUID | None:
        return plan.channel_id if plan.my_status == MemberStatus.APPROVED else None

    def get_confirmed_user_ids(self, plan: Any) -> list[UUID]:
        if plan.my_status != MemberStatus.APPROVED:
            return []
        return [member.user_id for member in plan.visible_memberships if member.is_confirmed]

    def get_waitlist_count(self, plan: Any) -> int:
        return len(plan.waitlist_ids)

    def get_waitlist_position(self, plan: Any) -> int | None:
        viewer_id = self.context["viewer"].id
        return plan.waitlist_ids.index(viewer_id) + 1 if viewer_id in plan.waitlist_ids else None


class JoinRequestSerializer(serializers.Serializer):
    profile = ProfileSerializer(source="user")
    requested_at = serializers.DateTimeField(source="updated_at")
    is_from_waitlist = serializers.BooleanField()


class PersonMetSerializer(serializers.Serializer):
    profile = ProfileSerializer(source="*")
    is_liked = serializers.BooleanField()
    direct_channel_id = serializers.UUIDField(allow_null=True, help_text="Set after a match.")
