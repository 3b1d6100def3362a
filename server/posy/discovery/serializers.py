from typing import Any
from uuid import UUID

from rest_framework import serializers
from rest_framework.fields import empty

from posy.accounts.catalog import INTERESTS, Vibe
from posy.accounts.serializers import ProfileSerializer
from posy.common import limits
from posy.discovery.models import SwipeAction
from posy.discovery.ranking import Rank


class RankField(serializers.RegexField):
    """A Discover cursor, as `sharedCount.distanceM.id`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^[0-9]{1,2}\.[0-9]{1,6}\.[0-9a-f]{32}$", **kwargs)

    def run_validation(self, data: Any = empty) -> Rank:
        shared_count, distance_m, user_id = super().run_validation(data).split(".")
        return Rank(int(shared_count), int(distance_m), UUID(user_id))

    def to_representation(self, value: Any) -> str:
        return f"{value.shared_count}.{value.distance_m}.{value.id.hex}"


class DiscoverQuerySerializer(serializers.Serializer):
    radius_km = serializers.IntegerField(
        min_value=1, max_value=limits.MAX_RADIUS_KM, default=limits.DEFAULT_RADIUS_KM
    )
    min_age = serializers.IntegerField(
        min_value=limits.MIN_AGE, max_value=limits.MAX_AGE, required=False
    )
    max_age = serializers.IntegerField(
        min_value=limits.MIN_AGE, max_value=limits.MAX_AGE, required=False
    )
    interests = serializers.ListField(
        child=serializers.ChoiceField(INTERESTS),
        max_length=limits.MAX_INTEREST_COUNT,
        required=False,
        help_text="Premium. Keeps members who have any of these.",
    )
    vibes = serializers.ListField(
        child=serializers.ChoiceField(Vibe.choices),
        max_length=len(Vibe.choices),
        required=False,
        help_text="Premium.",
    )
    verified_recently = serializers.BooleanField(default=False, help_text="Premium.")
    cursor = RankField(required=False, help_text="`next` of the previous page.")


class SwipeQuotaSerializer(serializers.Serializer):
    remaining = serializers.IntegerField()
    resets_at = serializers.DateTimeField()


class DiscoverPageSerializer(serializers.Serializer):
    results = ProfileSerializer(many=True)
    next = RankField(allow_null=True)
    quota = SwipeQuotaSerializer(allow_null=True, help_text="Null for a premium member.")


class SwipeSerializer(serializers.Serializer):
    to_id = serializers.UUIDField()
    action = serializers.ChoiceField(SwipeAction.choices)


class MatchSerializer(serializers.Serializer):
    channel_id = serializers.UUIDField()
    user = ProfileSerializer()


class SwipeResultSerializer(serializers.Serializer):
    match = MatchSerializer(allow_null=True)
    quota = SwipeQuotaSerializer(allow_null=True, help_text="Null for a premium member.")


class RelationshipSerializer(serializers.Serializer):
    action = serializers.ChoiceField(
        SwipeAction.choices, allow_null=True, help_text="The requesting member's own swipe."
    )
    channel_id = serializers.UUIDField(allow_null=True, help_text="Set for an active match.")


class LikePageSerializer(serializers.Serializer):
    """A free member receives `count` only."""

    count = serializers.IntegerField()
    results = ProfileSerializer(many=True, required=False)
    next = serializers.CharField(allow_null=True, required=False)

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        # DRF would otherwise add a null for an absent nullable field.
        data = super().to_representation(instance)
        return {name: data[name] for name in instance}
