from functools import cache
from zoneinfo import available_timezones

from rest_framework import serializers

from posy.accounts.catalog import INTERESTS, LANGUAGES, Vibe, decode_interests, encode_interests
from posy.common import limits
from posy.common.fields import LatitudeField, LongitudeField, TextField

EMAIL_MAX_LENGTH = 254

get_time_zones = cache(available_timezones)


def validate_true(value: bool) -> None:
    if not value:
        raise serializers.ValidationError("The value must be true.", code="required")


class SignInSerializer(serializers.Serializer):
    language = serializers.ChoiceField(
        LANGUAGES, default="en", help_text="Applies to a new account only."
    )


class EmailCodeInputSerializer(SignInSerializer):
    email = serializers.EmailField(max_length=EMAIL_MAX_LENGTH)


class EmailSignInSerializer(EmailCodeInputSerializer):
    code = serializers.CharField()


class GoogleSignInSerializer(SignInSerializer):
    identity_token = serializers.CharField()


class AppleSignInSerializer(SignInSerializer):
    identity_token = serializers.CharField()
    nonce = serializers.CharField(help_text="The raw value. The token holds its SHA-256 digest.")
    authorization_code = serializers.CharField(allow_null=True, default=None)


class ProfileUpdateSerializer(serializers.Serializer):
    """Used with `partial=True`."""

    first_name = TextField(max_graphemes=limits.FIRST_NAME_LENGTH, public=True)
    birth_date = serializers.DateField()
    is_woman_confirmed = serializers.BooleanField(validators=[validate_true])
    has_accepted_guidelines = serializers.BooleanField(validators=[validate_true])
    interests = serializers.ListField(
        child=serializers.ChoiceField(INTERESTS),
        min_length=limits.MIN_INTEREST_COUNT,
        max_length=limits.MAX_INTEREST_COUNT,
    )
    vibe = serializers.ChoiceField(Vibe.choices)
    bio = TextField(max_graphemes=limits.BIO_LENGTH, multiline=True, public=True, allow_blank=True)
    language = serializers.ChoiceField(LANGUAGES)
    time_zone = serializers.CharField(help_text="An IANA name, such as Europe/Lisbon.")
    is_paused = serializers.BooleanField()

    def validate_interests(self, interests: list[str]) -> list[str]:
        if len(set(interests)) != len(interests):
            raise serializers.ValidationError("interests holds a duplicate.")
        # Catalog order makes the list comparable with the stored one.
        return decode_interests(encode_interests(interests))

    def validate_time_zone(self, time_zone: str) -> str:
        if time_zone not in get_time_zones():
            raise serializers.ValidationError("time_zone is not an IANA name.")
        return time_zone


class LocationSerializer(serializers.Serializer):
    lat = LatitudeField()
    lng = LongitudeField()
    city_name = TextField(max_graphemes=limits.CITY_NAME_LENGTH, allow_blank=True, default="")


class NewPhotoSerializer(serializers.Serializer):
    media_id = serializers.UUIDField()


class PhotoOrderSerializer(serializers.Serializer):
    photo_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=limits.MAX_PHOTO_COUNT
    )


class NewVerificationSerializer(serializers.Serializer):
    selfie_id = serializers.UUIDField()
    id_document_id = serializers.UUIDField()
