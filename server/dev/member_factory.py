"""Builds complete members, photos included, for demo data and end-to-end tests."""

from collections.abc import Sequence
from datetime import date, timedelta
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

import pygeohash
from django.core.files import File
from django.utils import timezone

from posy.accounts.models import Photo, User, UserState, Verification, VerificationStatus
from posy.media.models import MediaFile, MediaKind
from posy.media.services import attach_media_file, create_media_file

IMAGE_DIRECTORY = Path(__file__).parent / "demo" / "images"
LISBON_LAT, LISBON_LNG = 38.72, -9.14
# The interests that scene-01.jpg to scene-16.jpg illustrate.
SCENE_INTERESTS = (
    *("camping", "books", "coffee", "brunch", "yoga", "surfing", "art", "live_music"),
    *("cycling", "wine", "gardening", "dogs", "travel", "photography", "baking", "beach"),
)


def create_image(*, owner_id: UUID, kind: str, file_name: str) -> MediaFile:
    with (IMAGE_DIRECTORY / file_name).open("rb") as image_file:
        media_file = create_media_file(owner_id=owner_id, kind=kind, upload=File(image_file))
    return attach_media_file(owner_id=owner_id, media_id=media_file.id, kind=kind)


def get_scene_file_names(interests: Sequence[str]) -> list[str]:
    indexes = [SCENE_INTERESTS.index(name) for name in interests if name in SCENE_INTERESTS]
    return [
        f"scene-{index + 1:02}.jpg" for index in indexes[:2] or [SCENE_INTERESTS.index("beach")]
    ]


def add_photos(user: User, file_names: Sequence[str]) -> None:
    is_approved = user.verified_at is not None
    for order, file_name in enumerate(file_names):
        media_file = create_image(owner_id=user.id, kind=MediaKind.PHOTO, file_name=file_name)
        Photo.objects.create(user=user, media=media_file, order=order, is_approved=is_approved)
        if is_approved:
            user.public_photo_ids.append(media_file.id)
    user.save(update_fields=["public_photo_ids"])


def add_verification(user: User, portrait_file_name: str) -> None:
    verification = Verification(user=user)
    if user.state == UserState.PENDING_REVIEW:
        verification.selfie = create_image(
            owner_id=user.id, kind=MediaKind.SELFIE, file_name=portrait_file_name
        )
        verification.id_document = create_image(
            owner_id=user.id, kind=MediaKind.ID_DOCUMENT, file_name="id-card.jpg"
        )
    elif user.state == UserState.REJECTED:
        verification.status, verification.reason = VerificationStatus.REJECTED, "selfie_unclear"
    else:
        verification.status = VerificationStatus.APPROVED
    verification.save()


def create_member(
    *,
    state: str = UserState.VERIFIED,
    age: int = 30,
    interests: Sequence[str] = ("coffee", "hiking", "books"),
    is_premium: bool = False,
    portrait_number: int = 1,
    **user_fields: Any,
) -> User:
    """Create a member in `state`. `user_fields` override any column of `User`."""
    user_fields.setdefault("email", f"member-{uuid4().hex[:12]}@example.com")
    if state == UserState.ONBOARDING:
        return User.objects.create(**user_fields)

    now = timezone.now()
    defaults = {
        "state": state,
        "first_name": "Maya",
        "birth_date": date(now.year - age, 1, 1),
        "is_woman_confirmed": True,
        "guidelines_accepted_at": now,
        "bio": "New in town and always up for a walk.",
        "vibe": "chill",
        "lat": LISBON_LAT,
        "lng": LISBON_LNG,
        "city_name": "Lisbon",
        "time_zone": "Europe/Lisbon",
        "verified_at": None if state in (UserState.PENDING_REVIEW, UserState.REJECTED) else now,
        "premium_until": now + timedelta(days=365) if is_premium else None,
    }
    if state == UserState.SUSPENDED:
        defaults |= {"state": UserState.VERIFIED, "suspended_until": now + timedelta(days=7)}
    if state in (UserState.SUSPENDED, UserState.BANNED):
        defaults["restriction_reason"] = "harassment"

    user = User(**defaults | user_fields)
    user.interests = list(interests)
    if user.lat is not None and user.lng is not None:
        user.location_geohash = pygeohash.encode(user.lat, user.lng, precision=6)
    user.save()

    portrait_file_name = f"portrait-{portrait_number:02}.jpg"
    add_photos(user, [portrait_file_name, *get_scene_file_names(interests)])
    add_verification(user, portrait_file_name)
    return user
