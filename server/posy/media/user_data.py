from typing import TYPE_CHECKING, Any

from posy.media.models import MediaFile
from posy.media.serializers import MediaFileSerializer
from posy.media.services import delete_media_files

if TYPE_CHECKING:
    from posy.accounts.models import User


def export_user_data(*, user: "User") -> dict[str, Any]:
    uploads = [
        {"kind": upload.kind, "created_at": upload.created_at, **MediaFileSerializer(upload).data}
        for upload in MediaFile.objects.filter(owner=user).order_by("created_at")
    ]
    return {"uploads": uploads}


def delete_user_data(*, user: "User") -> None:
    delete_media_files(media_ids=MediaFile.objects.filter(owner=user).values_list("id", flat=True))
