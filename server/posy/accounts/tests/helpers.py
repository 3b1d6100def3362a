import re

from django.core import mail

from posy.accounts.models import Photo, User, UserState, Verification
from posy.accounts.services.photos import add_photo, update_public_photo_ids
from posy.accounts.services.verifications import submit_verification
from posy.accounts.tests.factories import UserFactory
from posy.media.models import MediaFile
from posy.media.services import create_media_file
from posy.media.tests.files import build_upload


def request_code(client, email="ana@example.com") -> str:
    client.post("/auth/email/code", {"email": email})
    return re.search(r"\d{6}", mail.outbox[-1].subject).group()


def verify_code(client, code, email="ana@example.com"):
    return client.post("/auth/email/verify", {"email": email, "code": code})


def sign_in_with_email(client, email="ana@example.com"):
    return verify_code(client, request_code(client, email), email)


def create_upload(user: User, kind: str = "photo") -> MediaFile:
    return create_media_file(owner_id=user.id, kind=kind, upload=build_upload())


def create_photos(user: User, photo_count: int, *, is_approved: bool = False) -> list[Photo]:
    media_ids = [create_upload(user).id for _ in range(photo_count)]
    for media_id in media_ids:
        add_photo(user=user, media_id=media_id)
    photos = Photo.objects.filter(media_id__in=media_ids)
    photos.update(is_approved=is_approved)
    update_public_photo_ids(user)
    return list(photos)


def create_applicant(**fields) -> User:
    """Create a member whose profile is complete, and who has not submitted a verification."""
    user = UserFactory(state=UserState.ONBOARDING, verified_at=None, **fields)
    create_photos(user, 2)
    return user


def create_verification(user: User) -> Verification:
    submit_verification(
        user=user,
        selfie_id=create_upload(user, "selfie").id,
        id_document_id=create_upload(user, "id_document").id,
    )
    return user.verifications.get(status="pending")
