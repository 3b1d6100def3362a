"""Sample identity cards that match their holder, so that a demo verification can be approved."""

from io import BytesIO

from django.core.files.base import ContentFile
from PIL import Image, ImageDraw, ImageFont

from dev.member_factory import IMAGE_DIRECTORY
from posy.accounts.models import Verification
from posy.media.models import MediaKind
from posy.media.services import (
    attach_media_file,
    create_media_file,
    delete_media_files,
    open_media_file,
)

# Pixel positions in id-card.jpg.
PORTRAIT_ORIGIN, PORTRAIT_SIZE = (96, 216), (240, 320)
TEXT_BOX = (370, 216, 880, 420)


def draw_id_card(portrait: Image.Image, text: str) -> ContentFile:
    card = Image.open(IMAGE_DIRECTORY / "id-card.jpg")
    card.paste(portrait.resize(PORTRAIT_SIZE), PORTRAIT_ORIGIN)
    canvas = ImageDraw.Draw(card)
    canvas.rectangle(TEXT_BOX, fill="white")
    canvas.multiline_text(TEXT_BOX[:2], text, "black", ImageFont.load_default(42), spacing=28)
    output = BytesIO()
    card.save(output, "JPEG", quality=90)
    return ContentFile(output.getvalue())


def personalize_id_card(verification: Verification) -> None:
    user, selfie_id, sample_id = (
        verification.user,
        verification.selfie_id,
        verification.id_document_id,
    )
    if selfie_id is None or sample_id is None:
        raise ValueError(f"verification_id={verification.id} has no files.")
    with open_media_file(media_id=selfie_id) as selfie:
        text = f"{user.first_name.upper()} SAMPLE\nBorn {user.birth_date:%d.%m.%Y}"
        upload = draw_id_card(Image.open(selfie), text)
    kind = MediaKind.ID_DOCUMENT
    card = create_media_file(owner_id=user.id, kind=kind, upload=upload)
    verification.id_document = attach_media_file(owner_id=user.id, media_id=card.id, kind=kind)
    verification.save(update_fields=["id_document"])
    delete_media_files(media_ids=[sample_id])
