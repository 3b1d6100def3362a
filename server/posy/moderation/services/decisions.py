"""What a moderator can do about a member: remove her content, sanction her, or neither."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction

from posy.accounts.models import Moderator, User
from posy.accounts.services import publish_account_change, reject_photo
from posy.chat.services import remove_message
from posy.moderation.models import AuditAction, SanctionKind
from posy.moderation.selectors import get_removable_messages
from posy.moderation.services.audit import record_audit_entry
from posy.moderation.services.locks import lock_member
from posy.moderation.services.notices import send_account_notice
from posy.moderation.services.sanctions import ban_member, suspend_member, warn_member
from posy.plans.services import remove_plan

BIO_CONTENT_ID = "bio"


@dataclass(frozen=True)
class Decision:
    """`content_ids` holds ids of the member's messages, Plans and photos, or BIO_CONTENT_ID."""

    content_ids: Collection[str] = ()
    sanction_kind: SanctionKind | None = None
    reason: str = ""
    note: str = ""
    suspension_duration: timedelta = timedelta()

    @property
    def is_dismissal(self) -> bool:
        return self.sanction_kind is None and not self.content_ids


@transaction.atomic
def apply_decision(*, moderator: Moderator, member_id: UUID, decision: Decision) -> None:
    member = lock_member(member_id)
    remove_content(moderator=moderator, member=member, content_ids=decision.content_ids)
    match decision.sanction_kind:
        case SanctionKind.WARNING:
            warn_member(
                moderator=moderator, member=member, reason=decision.reason, note=decision.note
            )
        case SanctionKind.SUSPENSION:
            suspend_member(
                moderator=moderator,
                member=member,
                reason=decision.reason,
                note=decision.note,
                duration=decision.suspension_duration,
            )
        case SanctionKind.BAN:
            ban_member(
                moderator=moderator, member=member, reason=decision.reason, note=decision.note
            )


def remove_content(*, moderator: Moderator, member: User, content_ids: Collection[str]) -> None:
    object_ids = [content_id for content_id in content_ids if content_id != BIO_CONTENT_ID]
    removed_labels = []
    for message in get_removable_messages(member, object_ids):
        remove_message(message_id=message.id)
        removed_labels.append("Message")
    for plan in member.hosted_plans.filter(id__in=object_ids):
        remove_plan(plan_id=plan.id)
        removed_labels.append("Plan")
    for photo in member.photos.filter(id__in=object_ids):
        reject_photo(photo=photo)
        removed_labels.append("Photo")
    if BIO_CONTENT_ID in content_ids:
        User.objects.filter(id=member.id).update(bio="")
        publish_account_change(member)
        removed_labels.append("Bio")

    if removed_labels:
        record_audit_entry(
            moderator=moderator,
            action=AuditAction.REMOVE_CONTENT,
            member=member,
            detail=", ".join(removed_labels),
        )
        send_account_notice([member.id], "contentRemoved")
