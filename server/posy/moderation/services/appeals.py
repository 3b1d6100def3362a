from django.db import transaction

from posy.accounts.models import Moderator, User
from posy.common.errors import ApiError
from posy.moderation.errors import AlreadyDecidedError
from posy.moderation.models import Appeal, AppealStatus, AuditAction
from posy.moderation.selectors import find_active_restriction, find_current_appeal
from posy.moderation.services.audit import record_audit_entry
from posy.moderation.services.locks import lock_member
from posy.moderation.services.sanctions import reinstate_member


@transaction.atomic
def create_appeal(*, user: User, text: str) -> Appeal:
    lock_member(user.id)
    sanction = find_active_restriction(user)
    if sanction is None:
        raise ApiError("not_restricted", "No ban or suspension is in force.", status=409)
    appeal, is_created = Appeal.objects.get_or_create(sanction=sanction, defaults={"text": text})
    if not is_created:
        raise ApiError("appeal_exists", f"sanction_id={sanction.id} has an appeal.", status=409)
    return appeal


def lock_open_appeal(appeal: Appeal) -> User:
    """Lock and return the appellant, provided that `appeal` still awaits a decision."""
    member = lock_member(appeal.sanction.user_id)
    current_appeal = find_current_appeal(member)
    if current_appeal != appeal or current_appeal.status != AppealStatus.OPEN:
        raise AlreadyDecidedError(f"appeal_id={appeal.id} is not open.")
    return member


@transaction.atomic
def accept_appeal(*, moderator: Moderator, appeal: Appeal) -> None:
    member = lock_open_appeal(appeal)
    record_audit_entry(moderator=moderator, action=AuditAction.ACCEPT_APPEAL, member=member)
    reinstate_member(moderator=moderator, member_id=member.id)


@transaction.atomic
def decline_appeal(*, moderator: Moderator, appeal: Appeal) -> None:
    member = lock_open_appeal(appeal)
    appeal.status = AppealStatus.DECLINED
    appeal.save(update_fields=["status"])
    record_audit_entry(moderator=moderator, action=AuditAction.DECLINE_APPEAL, member=member)
