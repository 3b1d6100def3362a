"""What members receive about each other, which costs no query, and about themselves."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from posy.accounts.catalog import LANGUAGES, Vibe, decode_interests
from posy.accounts.models import Photo, RejectionReason, User, UserState, VerificationStatus
from posy.common import limits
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


class OwnPhotoSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    url = serializers.SerializerMethodField()
    thumbnail_url = serializers.SerializerMethodField()
    is_approved = serializers.BooleanField()

    def get_url(self, photo: Photo) -> str:
        return get_media_url(photo.media_id, "full")

    def get_thumbnail_url(self, photo: Photo) -> str:
        return get_media_url(photo.media_id, "thumbnail")


class OwnVerificationSerializer(serializers.Serializer):
    status = serializers.ChoiceField(VerificationStatus.choices)
    reason = serializers.ChoiceField(RejectionReason.choices, allow_null=True)
    attempts_left = serializers.IntegerField()


class RestrictionSerializer(serializers.Serializer):
    reason = serializers.CharField()
    ends_at = serializers.DateTimeField(allow_null=True, help_text="Null for a ban.")


class WarningSerializer(serializers.Serializer):
    reason = serializers.CharField()


class MeSerializer(serializers.Serializer):
    """A member's own account."""

    id = serializers.UUIDField()
    email = serializers.EmailField(allow_null=True)
    state = serializers.ChoiceField(UserState.choices, source="current_state")
    first_name = serializers.CharField()
    birth_date = serializers.DateField(allow_null=True)
    age = serializers.IntegerField(allow_null=True)
    is_woman_confirmed = serializers.BooleanField()
    has_accepted_guidelines = serializers.SerializerMethodField()
    bio = serializers.CharField()
    vibe = serializers.ChoiceField(Vibe.choices, allow_blank=True)
    interests = serializers.ListField(child=serializers.CharField())
    photos = OwnPhotoSerializer(many=True)
    language = serializers.ChoiceField(LANGUAGES)
    time_zone = serializers.CharField()
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    city_name = serializers.CharField()
    is_paused = serializers.BooleanField()
    is_premium = serializers.BooleanField()
    premium_until = serializers.DateTimeField(allow_null=True)
    verification = serializers.SerializerMethodField()
    restriction = serializers.SerializerMethodField()
    warning = serializers.SerializerMethodField()

    def get_has_accepted_guidelines(self, user: User) -> bool:
        return user.guidelines_accepted_at is not None

    @extend_schema_field(OwnVerificationSerializer(allow_null=True))
    def get_verification(self, user: User) -> dict[str, Any] | None:
        submissions = list(user.verifications.order_by("created_at").values("status", "reason"))
        if not submissions:
            return None
        return {
            "status": submissions[-1]["status"],
            "reason": submissions[-1]["reason"] or None,
            "attempts_left": limits.MAX_VERIFICATION_COUNT - len(submissions),
        }

    @extend_schema_field(RestrictionSerializer(allow_null=True))
    def get_restriction(self, user: User) -> dict[str, Any] | None:
        if not user.is_restricted:
            return None
        ends_at = None if user.state == UserState.BANNED else user.suspended_until
        return {"reason": user.restriction_reason, "ends_at": ends_at}

    @extend_schema_field(WarningSerializer(allow_null=True))
    def get_warning(self, user: User) -> dict[str, str] | None:
        return {"reason": user.pending_warning_reason} if user.pending_warning_reason else None


class SessionSerializer(serializers.Serializer):
    token = serializers.CharField()
    user = MeSerializer()
