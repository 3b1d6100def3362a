from collections.abc import Iterable
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from posy.accounts.models import Moderator, User, UserState, Verification, VerificationStatus
from posy.accounts.selectors import lock_user
from posy.accounts.services.photos import update_public_photo_ids
from posy.accounts.services.profiles import publish_account_change
from posy.common import limits
from posy.common.errors import ApiError
from posy.media.models import MediaKind
from posy.media.services import attach_media_file, delete_media_files


@transaction.atomic
def submit_verification(*, user: User, selfie_id: UUID, id_document_id: UUID) -> User:
    """Put the account in review. A repeated request changes nothing."""
    user = lock_user(user.id)
    if user.verifications.filter(selfie_id=selfie_id).exists():
        return user
    if user.state not in (UserState.ONBOARDING, UserState.REJECTED):
        raise ApiError("already_submitted", f"state={user.state} takes no submission.", status=409)
    if user.verifications.count() >= limits.MAX_VERIFICATION_COUNT:
        raise ApiError(
            "no_attempts_left",
            f"All {limits.MAX_VERIFICATION_COUNT} submissions are used.",
            status=409,
        )
    _check_profile_complete(user)

    user.verifications.create(
        selfie=attach_media_file(owner_id=user.id, media_id=selfie_id, kind=MediaKind.SELFIE),
        id_document=attach_media_file(
            owner_id=user.id, media_id=id_document_id, kind=MediaKind.ID_DOCUMENT
        ),
    )
    user.state = UserState.PENDING_REVIEW
    user.save(update_fields=["state"])
    return user


@transaction.atomic
def approve_verification(
    *, verification: Verification, reviewer: Moderator, photo_ids: Iterable[UUID]
) -> User:
    """Verify the member, and approve `photo_ids`: the photos that `reviewer` saw."""
    user = lock_user(verification.user_id)
    _record_decision(verification, reviewer, VerificationStatus.APPROVED)
    user.photos.filter(id__in=photo_ids).update(is_approved=True)
    update_public_photo_ids(user)
    user.verified_at = timezone.now()
    _end_review(user, UserState.VERIFIED)
    return user


@transaction.atomic
def reject_verification(*, verification: Verification, reviewer: Moderator, reason: str) -> User:
    user = lock_user(verification.user_id)
    _record_decision(verification, reviewer, VerificationStatus.REJECTED, reason)
    _end_review(user, UserState.REJECTED)
    return user


def _check_profile_complete(user: User) -> None:
    is_present_by_field = {
        "first_name": bool(user.first_name),
        "birth_date": user.birth_date is not None,
        "is_woman_confirmed": user.is_woman_confirmed,
        "photos": user.photos.count() >= limits.MIN_PHOTO_COUNT,
        "interests": len(user.interests) >= limits.MIN_INTEREST_COUNT,
        "vibe": bool(user.vibe),
        "has_accepted_guidelines": user.guidelines_accepted_at is not None,
        "location": user.lat is not None,
    }
    missing = [name for name, is_present in is_present_by_field.items() if not is_present]
    if missing:
        raise ApiError(
            "profile_incomplete",
            f"The profile lacks {', '.join(missing)}.",
            status=409,
            fields=dict.fromkeys(missing, "required"),
        )


def _record_decision(
    verification: Verification, reviewer: Moderator, status: str, reason: str = ""
) -> None:
    pending = Verification.objects.filter(id=verification.id, status=VerificationStatus.PENDING)
    if not pending.update(
        status=status, reviewer=reviewer, reason=reason, decided_at=timezone.now()
    ):
        raise ApiError("already_decided", f"{verification.id} is not pending.", status=409)
    media_ids = (verification.selfie_id, verification.id_document_id)
    delete_media_files(media_ids=[media_id for media_id in media_ids if media_id])
    verification.refresh_from_db()


def _end_review(user: User, state: str) -> None:
    # A ban that arrived during the review outranks its result.
    if user.state == UserState.PENDING_REVIEW:
        user.state = state
    user.save(update_fields=["state", "verified_at"])
    publish_account_change(user)
