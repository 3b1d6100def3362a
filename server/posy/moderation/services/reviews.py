"""Decisions on verifications, new photos and flagged messages."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction

from posy.accounts import services as accounts_services
from posy.accounts.models import (
    Moderator,
    Photo,
    RejectionReason,
    User,
    Verification,
    VerificationStatus,
)
from posy.discovery.services import create_pending_matches
from posy.moderation.errors import AlreadyDecidedError
from posy.moderation.models import AuditAction
from posy.moderation.services.audit import record_audit_entry
from posy.moderation.services.decisions import Decision, apply_decision
from posy.moderation.services.locks import lock_member
from posy.moderation.services.notices import send_account_notice


def lock_pending_verification(verification: Verification) -> User:
    member = lock_member(verification.user_id)
    pending = member.verifications.filter(id=verification.id, status=VerificationStatus.PENDING)
    if not pending.exists():
        raise AlreadyDecidedError(f"verification_id={verification.id} is not pending.")
    return member


def lock_pending_photo(photo: Photo) -> User:
    member = lock_member(photo.user_id)
    if not member.photos.filter(id=photo.id, is_approved=False).exists():
        raise AlreadyDecidedError(f"photo_id={photo.id} is not in review.")
    return member


@transaction.atomic
def approve_verification(
    *, moderator: Moderator, verification: Verification, photo_ids: Collection[UUID]
) -> None:
    """`photo_ids` are the photos that the moderator saw. Later ones go to the photo queue."""
    member = lock_pending_verification(verification)
    accounts_services.approve_verification(
        verification=verification, reviewer=moderator, photo_ids=photo_ids
    )
    member.refresh_from_db()
    create_pending_matches(user=member)
    record_audit_entry(moderator=moderator, action=AuditAction.APPROVE_VERIFICATION, member=member)
    send_account_notice([member.id], "verificationApproved")


@transaction.atomic
def reject_verification(
    *, moderator: Moderator, verification: Verification, reason: RejectionReason
) -> None:
    member = lock_pending_verification(verification)
    accounts_services.reject_verification(
        verification=verification, reviewer=moderator, reason=reason
    )
    record_audit_entry(
        moderator=moderator,
        action=AuditAction.REJECT_VERIFICATION,
        member=member,
        detail=reason.label,
    )
    send_account_notice([member.id], "verificationRejected")


@transaction.atomic
def approve_photo(*, moderator: Moderator, photo: Photo) -> None:
    member = lock_pending_photo(photo)
    accounts_services.approve_photo(photo=photo)
    record_audit_entry(moderator=moderator, action=AuditAction.APPROVE_PHOTO, member=member)


@transaction.atomic
def reject_photo(*, moderator: Moderator, photo: Photo) -> None:
    member = lock_pending_photo(photo)
    accounts_services.reject_photo(photo=photo)
    record_audit_entry(moderator=moderator, action=AuditAction.REJECT_PHOTO, member=member)
    send_account_notice([member.id], "photoRejected")


@transaction.atomic
def decide_flagged_message(
    *, moderator: Moderator, sender_id: UUID, message_id: UUID, decision: Decision
) -> None:
    sender = lock_member(sender_id)
    flagged_message = sender.messages.filter(id=message_id, needs_review=True)
    if not flagged_message.exists():
        raise AlreadyDecidedError(f"message_id={message_id} is not flagged.")
    apply_decision(moderator=moderator, member_id=sender_id, decision=decision)
    flagged_message.update(needs_review=False)
    if decision.is_dismissal:
        record_audit_entry(
            moderator=moderator, action=AuditAction.DISMISS_MESSAGE_FLAG, member=sender
        )
