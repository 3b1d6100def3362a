"""Maps a media file to its paths in Django's storage."""

from uuid import UUID

from posy.media.models import VERIFICATION_KINDS, MediaFile, MediaKind

VARIANTS_BY_KIND: dict[str, tuple[str, ...]] = {
    MediaKind.PHOTO: ("full", "thumbnail"),
    MediaKind.SELFIE: ("full",),
    MediaKind.ID_DOCUMENT: ("full",),
    MediaKind.VOICE: ("audio",),
}


def get_downloadable_path(media_id: UUID, variant: str) -> str:
    return f"downloadable/{media_id.hex[:2]}/{media_id}.{variant}"


def get_storage_path(media_file: MediaFile, variant: str) -> str:
    # The download view never reads this directory, so even a signed URL cannot reach it.
    if media_file.kind in VERIFICATION_KINDS:
        return f"verification/{media_file.id}.{variant}"
    return get_downloadable_path(media_file.id, variant)


def get_storage_paths(media_file: MediaFile) -> list[str]:
    return [get_storage_path(media_file, variant) for variant in VARIANTS_BY_KIND[media_file.kind]]
