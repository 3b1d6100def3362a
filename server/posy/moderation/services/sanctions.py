"""Warnings, suspensions and bans. `member` must be locked with `lock_member`."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from posy.accounts.models import (
    Moderator,
    RejectionReason,
    User,
    UserState,
    VerificationStatus,
)
from posy.accounts.services import (
    ban_identity,
    publish_account_change,
    reject_verification,
    unban_identity,
)
from posy.common.realtime import close_sockets
from posy.discovery.services import end_all_matches
from posy.moderation.errors import AlreadyDecidedError
from posy.moderation.models import (
    Appeal,
    AppealStatus,
    AuditAction,
    Reason,
    Sanction,
    SanctionKind,
)
from posy.moderation.selectors import (
    find_active_restriction,
    get_active_restrictions,
    list_available_sanctions,
)
from posy.moderation.services.audit import record_audit_entry
from posy.moderation.services.identity_bans import update_identity_ban
from posy.moderation.services.locks import lock_member
from posy.moderation.services.notices import send_account_notice
from posy.plans.services import withdraw_user

AUDIT_ACTIONS = {
    SanctionKind.WARNING: AuditAction.WARN,
    SanctionKind.SUSPENSION: AuditAction.SUSPEND,
    SanctionKind.BAN: AuditAction.BAN,
}


def record_sanction(
    moderator: Moderator,
    member: User,
    kind: SanctionKind,
    reason: str,
    note: str,
    ends_at: datetime | None = None,
) -> None:
    if kind not in list_available_sanctions(member):
        raise AlreadyDecidedError(f"kind={kind} is unavailable for state={member.state}.")
    if kind != SanctionKind.WARNING:
        # The new restriction replaces a running suspension.
        get_active_restrictions().filter(user=member).update(lifted_at=timezone.now())
    Sanction.objects.create(
        user=member,
        moderator=moderator,
        kind=kind,
        reason=reason,
        note=note,
        previous_state=member.state,
        ends_at=ends_at,
    )
    record_audit_entry(
        moderator=moderator, action=AUDIT_ACTIONS[kind], member=member, detail=Reason(reason).label
    )


def warn_member(*, moderator: Moderator, member: User, reason: str, note: str) -> None:
    record_sanction(moderator, member, SanctionKind.WARNING, reason, note)
    member.pending_warning_reason = reason
    member.save(update_fields=["pending_warning_reason"])
    publish_account_change(member)


def suspend_member(
    *, moderator: Moderator, member: User, reason: str, note: str, duration: timedelta
) -> None:
    ends_at = timezone.now() + duration
    record_sanction(moderator, member, SanctionKind.SUSPENSION, reason, note, ends_at)
    member.suspended_until = ends_at
    member.restriction_reason = reason
    member.save(update_fields=["suspended_until", "restriction_reason"])
    publish_account_change(member)
    close_sockets(member.id)


def ban_member(*, moderator: Moderator, member: User, reason: str, note: str) -> None:
    # Otherwise her ID image would stay on disk, and an approval would lift the ban.
    for verification in member.verifications.filter(status=VerificationStatus.PENDING):
        reject_verification(
            verification=verification, reviewer=moderator, reason=RejectionReason.NOT_ELIGIBLE
        )
        member.refresh_from_db()

    record_sanction(moderator, member, SanctionKind.BAN, reason, note)
    ban_identity(user=member)
    if member.state == UserState.DELETED:
        return
    member.state = UserState.BANNED
    member.suspended_until = None
    member.restriction_reason = reason
    member.save(update_fields=["state", "suspended_until", "restriction_reason"])
    withdraw_user(user=member)
    end_all_matches(user=member)
    publish_account_change(member)
    close_sockets(member.id)


@transaction.atomic
def reinstate_member(*, moderator: Moderator, member_id: UUID) -> None:
    """Lift the ban or suspension in force. Ended matches and cancelled Plans stay so."""
    member = lock_member(member_id)
    sanction = find_active_restriction(member)
    if sanction is None:
        raise AlreadyDecidedError(f"user_id={member_id} has no ban or suspension in force.")
    sanction.lifted_at = timezone.now()
    sanction.save(update_fields=["lifted_at"])
    Appeal.objects.filter(sanction=sanction, status=AppealStatus.OPEN).update(
        status=AppealStatus.ACCEPTED
    )

    if member.state == UserState.BANNED:
        member.state = sanction.previous_state
    member.suspended_until = None
    member.restriction_reason = ""
    member.save(update_fields=["state", "suspended_until", "restriction_reason"])
    if member.state == UserState.DELETED:
        update_identity_ban(member)
    else:
        unban_identity(user=member)
    record_audit_entry(moderator=moderator, action=AuditAction.REINSTATE, member=member)
    publish_account_change(member)
    send_account_notice([member.id], "reinstated")


def acknowledge_warning(*, user: User) -> None:
    User.objects.filter(id=user.id).update(pending_warning_reason="")
    publish_account_change(user)
