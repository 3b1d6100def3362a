from django.db import models
from django.db.models import Q

from posy.common.models import BaseModel


class MediaKind(models.TextChoices):
    PHOTO = "photo"
    SELFIE = "selfie"
    ID_DOCUMENT = "id_document"
    VOICE = "voice"


VERIFICATION_KINDS = (MediaKind.SELFIE, MediaKind.ID_DOCUMENT)


class MediaFile(BaseModel):
    """An upload. Its files are stored under paths derived from `id`."""

    owner = models.ForeignKey(
        "accounts.User", null=True, on_delete=models.PROTECT, related_name="media_files"
    )
    kind = models.CharField(max_length=16, choices=MediaKind.choices)
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
    duration_ms = models.PositiveIntegerField(null=True)
    is_attached = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["created_at"], condition=Q(is_attached=False), name="unattached_media"
            )
        ]

    def __str__(self) -> str:
        return f"{self.kind} {self.id}"
