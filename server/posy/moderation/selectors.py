from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from django.db.models import Case, F, Q, QuerySet, When
from django.utils import timezone

from posy.accounts.models import Block, User, UserState
from posy.chat.models import Message
from posy.common.errors import NotFoundError
from posy.discovery.models import Match
from posy.discovery.selectors import list_matches
from posy.moderation.models import Appeal, Report, ReportStatus, Sanction, SanctionKind

FORMER_MATCH_REPORTING_PERIOD = timedelta(days=90)


def get_target_for_user(*, user: User, target_id: UUID, lock: bool = False) -> User:
    """Return a member whom `user` may block or report.

    Blocks and sanctions are ignored: a refusal would tell `user` that she is blocked.
    """
    users = User.objects.select_for_update(no_key=True) if lock else User.objects.all()
    target = (
        users.filter(id=target_id, verified_at__isnull=False)
        .exclude(id=user.id)
        .exclude(state=UserState.DELETED)
        .first()
    )
    if target is None:
        raise NotFoundError(f"user_id={target_id} does not exist.")
    return target


def get_blocks_made_by(user: User) -> QuerySet[Block]:
    return user.blocks_made.exclude(blocked__state=UserState.DELETED).select_related("blocked")


def get_former_matches(user: User) -> QuerySet[Match]:
    """Return her recently ended matches, with `other_id` and `other_first_name`.

    A member who blocked her is listed like one who unmatched, so that neither hides abuse.
    """

    def select_other_field(name: str) -> Case:
        return Case(When(user_a=user, then=F(f"user_b__{name}")), default=F(f"user_a__{name}"))

    return (
        list_matches(user_id=user.id)
        .annotate(
            other_id=select_other_field("id"),
            other_first_name=select_other_field("first_name"),
            other_state=select_other_field("state"),
        )
        .filter(ended_at__gt=timezone.now() - FORMER_MATCH_REPORTING_PERIOD)
        .exclude(other_state=UserState.DELETED)
    )


def get_open_reports(target: User) -> QuerySet[Report]:
    return target.received_reports.filter(status=ReportStatus.OPEN)


def get_removable_messages(member: User, message_ids: Collection[UUID | str]) -> QuerySet[Message]:
    """Her messages stay in their chats, without a sender, after she deletes her account."""
    sender = None if member.state == UserState.DELETED else member
    return Message.objects.filter(id__in=message_ids, sender=sender, removed_at=None)


def get_active_restrictions() -> QuerySet[Sanction]:
    """Return the bans and suspensions in force. A member has at most one."""
    return Sanction.objects.filter(
        Q(kind=SanctionKind.BAN) | Q(ends_at__gt=timezone.now()), lifted_at=None
    )


def find_active_restriction(user: User) -> Sanction | None:
    return get_active_restrictions().filter(user=user).first()


def list_available_sanctions(member: User) -> list[SanctionKind]:
    if member.state == UserState.BANNED:
        return []
    if member.state != UserState.DELETED:
        return list(SanctionKind)
    # Only a ban affects a deleted member, and only while her identity is still on record.
    is_banned = get_active_restrictions().filter(user=member, kind=SanctionKind.BAN).exists()
    return [SanctionKind.BAN] if member.banned_identities.exists() and not is_banned else []


def find_current_appeal(user: User) -> Appeal | None:
    return Appeal.objects.filter(sanction__in=get_active_restrictions().filter(user=user)).first()
