from collections.abc import Iterable
from datetime import timedelta
from typing import IO
from uuid import UUID

from django.core.files import File
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from posy.common import limits
from posy.common.errors import ApiError, NotFoundError
from posy.media.images import process_image
from posy.media.models import MediaFile, MediaKind
from posy.media.storage import VARIANTS_BY_KIND, get_storage_path, get_storage_paths
from posy.media.voice import process_voice_note

UNATTACHED_LIFETIME = timedelta(hours=24)


def create_media_file(*, owner_id: UUID | None, kind: str, upload: File) -> MediaFile:
    max_bytes = limits.VOICE_BYTES if kind == MediaKind.VOICE else limits.PHOTO_BYTES
    if upload.size > max_bytes:
        raise ApiError("file_too_large", f"size={upload.size} exceeds {max_bytes}.", status=413)

    media_file = MediaFile(owner_id=owner_id, kind=kind)
    if kind == MediaKind.VOICE:
        voice_note = process_voice_note(upload)
        media_file.duration_ms = voice_note.duration_ms
        contents = {"audio": voice_note.audio}
    else:
        image = process_image(upload)
        media_file.width, media_file.height = image.width, image.height
        contents = {"full": image.full, "thumbnail": image.thumbnail}

    # The row comes first, so that the cleanup task finds the files of an interrupted upload.
    media_file.save()
    for variant in VARIANTS_BY_KIND[kind]:
        default_storage.save(get_storage_path(media_file, variant), ContentFile(contents[variant]))
    return media_file


def attach_media_file(*, owner_id: UUID, media_id: UUID, kind: str) -> MediaFile:
    """Claim an upload of `owner_id` for one photo, verification or message."""
    uploads = MediaFile.objects.filter(id=media_id, owner_id=owner_id, kind=kind)
    if not uploads.filter(is_attached=False).update(is_attached=True):
        raise ApiError(
            "invalid_media", f"media_id={media_id} is not an unattached own upload of kind={kind}."
        )
    return uploads.get()


def open_media_file(*, media_id: UUID, variant: str = "full") -> IO[bytes]:
    """Open a file of any kind. The caller authorizes the reader."""
    media_file = MediaFile.objects.filter(id=media_id).first()
    if media_file is None or variant not in VARIANTS_BY_KIND[media_file.kind]:
        raise NotFoundError(f"media_id={media_id} has no variant={variant}.")
    return default_storage.open(get_storage_path(media_file, variant))


def copy_media_files(*, media_ids: Iterable[UUID]) -> dict[UUID, MediaFile]:
    """Return ownerless copies by original id. They outlive the deletion of the owner's account."""
    copies = {}
    for original in MediaFile.objects.filter(id__in=list(media_ids)):
        copy = copies[original.id] = MediaFile(
            kind=original.kind,
            width=original.width,
            height=original.height,
            duration_ms=original.duration_ms,
            is_attached=True,
        )
        for variant in VARIANTS_BY_KIND[original.kind]:
            with default_storage.open(get_storage_path(original, variant)) as source:
                default_storage.save(get_storage_path(copy, variant), source)
    MediaFile.objects.bulk_create(copies.values())
    return copies


def delete_media_files(*, media_ids: Iterable[UUID]) -> None:
    """Delete the rows now, and their files once the transaction has committed."""
    media_files = MediaFile.objects.filter(id__in=list(media_ids))
    paths = [path for media_file in media_files for path in get_storage_paths(media_file)]
    media_files.delete()

    def delete_paths() -> None:
        for path in paths:
            default_storage.delete(path)

    transaction.on_commit(delete_paths)


@transaction.atomic
def delete_unattached_media_files() -> None:
    expired = MediaFile.objects.filter(
        is_attached=False, created_at__lt=timezone.now() - UNATTACHED_LIFETIME
    )
    delete_media_files(media_ids=expired.select_for_update().values_list("id", flat=True))
