"""What other members receive about a member. No serializer here runs a query."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from posy.accounts.catalog import Vibe, decode_interests
from posy.accounts.models import User
from posy.common.geo import get_distance_km, round_distance_km
from posy.media.signing import get_media_url


class UserSummarySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    first_name = serializers.CharField(help_text="Empty for a deleted member.")
    avatar_url = serializers.SerializerMethodField()

    def get_avatar_url(self, user: User) -> str | None:
        if not user.public_photo_ids:
            return None
        return get_media_url(user.public_photo_ids[0], "thumbnail")


class PublicPhotoSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    url = serializers.CharField()
    thumbnail_url = serializers.CharField()


class ProfileSerializer(serializers.Serializer):
    """Requires the requesting member as `context["viewer"]`."""

    id = serializers.UUIDField()
    first_name = serializers.CharField()
    age = serializers.IntegerField()
    bio = serializers.CharField()
    vibe = serializers.ChoiceField(Vibe.choices)
    interests = serializers.ListField(child=serializers.CharField())
    shared_interests = serializers.SerializerMethodField()
    photos = serializers.SerializerMethodField()
    distance_km = serializers.SerializerMethodField()

    def get_shared_interests(self, user: User) -> list[str]:
        return decode_interests(user.interest_mask & self.context["viewer"].interest_mask)

    @extend_schema_field(PublicPhotoSerializer(many=True))
    def get_photos(self, user: User) -> list[dict[str, Any]]:
        return [
            {
                "id": str(media_id),
                "url": get_media_url(media_id, "full"),
                "thumbnail_url": get_media_url(media_id, "thumbnail"),
            }
            for media_id in user.public_photo_ids
        ]

    def get_distance_km(self, user: User) -> int | None:
        viewer: User = self.context["viewer"]
        if user.lat is None or user.lng is None or viewer.lat is None or viewer.lng is None:
            return None
        return round_distance_km(get_distance_km(viewer.lat, viewer.lng, user.lat, user.lng))
