from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from posy.accounts.models import Block, User, UserState
from posy.common.errors import NotFoundError
from posy.moderation.models import Appeal, Report, ReportStatus, Sanction, SanctionKind


def get_target_for_user(*, user: User, target_id: UUID) -> User:
    """Return a member whom `user` may block or report.

    Blocks and sanctions are ignored: a refusal would tell `user` that she is blocked.
    """
    target = (
        User.objects.filter(id=target_id, verified_at__isnull=False)
        .exclude(id=user.id)
        .exclude(state=UserState.DELETED)
        .first()
    )
    if target is None:
        raise NotFoundError(f"user_id={target_id} does not exist.")
    return target


def get_blocks_made_by(user: User) -> QuerySet[Block]:
    return user.blocks_made.exclude(blocked__state=UserState.DELETED).select_related("blocked")


def get_open_reports(target: User) -> QuerySet[Report]:
    return target.received_reports.filter(status=ReportStatus.OPEN)


def get_active_restrictions() -> QuerySet[Sanction]:
    """Return the bans and suspensions in force. A member has at most one."""
    return Sanction.objects.filter(
        Q(kind=SanctionKind.BAN) | Q(ends_at__gt=timezone.now()), lifted_at=None
    )


def find_current_appeal(user: User) -> Appeal | None:
    return Appeal.objects.filter(sanction__in=get_active_restrictions().filter(user=user)).first()
