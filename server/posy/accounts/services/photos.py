from uuid import UUID

from django.db import transaction

from posy.accounts.models import Photo, User, UserState
from posy.accounts.selectors import lock_user
from posy.accounts.services.profiles import publish_account_change
from posy.common import limits
from posy.common.errors import ApiError, NotFoundError
from posy.media.models import MediaKind
from posy.media.services import attach_media_file, delete_media_files


@transaction.atomic
def add_photo(*, user: User, media_id: UUID) -> User:
    """Append an upload to the profile. A repeated request changes nothing."""
    user = lock_user(user.id)
    photos = list(user.photos.all())
    if any(photo.media_id == media_id for photo in photos):
        return user
    if len(photos) >= limits.MAX_PHOTO_COUNT:
        raise ApiError("too_many_photos", f"photo_count={len(photos)} is the maximum.", status=409)
    media_file = attach_media_file(owner_id=user.id, media_id=media_id, kind=MediaKind.PHOTO)
    user.photos.create(media=media_file, order=photos[-1].order + 1 if photos else 0)
    return user


@transaction.atomic
def reorder_photos(*, user: User, photo_ids: list[UUID]) -> User:
    user = lock_user(user.id)
    photos = list(user.photos.all())
    if sorted(photo_ids) != sorted(photo.id for photo in photos):
        raise ApiError("photos_changed", "photo_ids must list every own photo once.", status=409)
    for photo in photos:
        photo.order = photo_ids.index(photo.id)
    Photo.objects.bulk_update(photos, ["order"])
    update_public_photo_ids(user)
    return user


@transaction.atomic
def remove_photo(*, user: User, photo_id: UUID) -> User:
    user = lock_user(user.id)
    photos = {photo.id: photo for photo in user.photos.all()}
    photo = photos.pop(photo_id, None)
    if photo is None:
        raise NotFoundError(f"photo_id={photo_id} does not exist.")
    if photo.is_approved and not any(other.is_approved for other in photos.values()):
        raise ApiError("last_approved_photo", "No other photo is approved.", status=409)
    # In the other two states, submitting a verification checks the count.
    is_submitted = user.state not in (UserState.ONBOARDING, UserState.REJECTED)
    if is_submitted and len(photos) < limits.MIN_PHOTO_COUNT:
        raise ApiError("too_few_photos", f"photo_count={len(photos)} would remain.", status=409)
    _delete_photo(user, photo)
    return user


@transaction.atomic
def approve_photo(*, photo: Photo) -> None:
    user = lock_user(photo.user_id)
    user.photos.filter(id=photo.id).update(is_approved=True)
    update_public_photo_ids(user)
    publish_account_change(user)


@transaction.atomic
def reject_photo(*, photo: Photo) -> None:
    """Delete a photo, approved or not, whatever count remains."""
    user = lock_user(photo.user_id)
    _delete_photo(user, photo)
    publish_account_change(user)


def update_public_photo_ids(user: User) -> None:
    """Copy the approved photos' media ids to the member's row, which the caller has locked."""
    media_ids = list(user.photos.filter(is_approved=True).values_list("media_id", flat=True))
    if media_ids != user.public_photo_ids:
        user.public_photo_ids = media_ids
        user.save(update_fields=["public_photo_ids"])


def _delete_photo(user: User, photo: Photo) -> None:
    # The Photo row is deleted by cascade.
    delete_media_files(media_ids=[photo.media_id])
    update_public_photo_ids(user)
