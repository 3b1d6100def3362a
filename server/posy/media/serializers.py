from rest_framework import serializers

from posy.media.models import VERIFICATION_KINDS, MediaFile, MediaKind
from posy.media.signing import get_media_url


class UploadSerializer(serializers.Serializer):
    file = serializers.FileField()
    kind = serializers.ChoiceField(MediaKind.choices)


class MediaFileSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    url = serializers.SerializerMethodField(help_text="Null for a selfie or an ID document.")
    thumbnail_url = serializers.SerializerMethodField()
    width = serializers.IntegerField(allow_null=True)
    height = serializers.IntegerField(allow_null=True)
    duration_ms = serializers.IntegerField(allow_null=True)

    def get_url(self, media_file: MediaFile) -> str | None:
        if media_file.kind in VERIFICATION_KINDS:
            return None
        variant = "audio" if media_file.kind == MediaKind.VOICE else "full"
        return get_media_url(media_file.id, variant)

    def get_thumbnail_url(self, media_file: MediaFile) -> str | None:
        if media_file.kind != MediaKind.PHOTO:
            return None
        return get_media_url(media_file.id, "thumbnail")
