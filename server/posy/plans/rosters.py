"""A Plan's people as one viewer may see them.

Three flat queries serve a whole page. Building the same values as correlated subqueries
costs the ORM several times more than PostgreSQL takes to answer them.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q

from posy.accounts.models import User
from posy.accounts.selectors import get_visible_summaries
from posy.plans.models import ACTIVE_STATUSES, MemberRole, MemberStatus, Plan, PlanMember


class MembershipRow(NamedTuple):
    user_id: UUID
    status: str
    is_confirmed: bool


@dataclass
class Roster:
    plan: Plan
    viewer: User
    # At least the active memberships and the viewer's own, longest-standing first.
    rows: list[MembershipRow]
    member_limit: int | None = None
    # Filled by `load_visible_users`.
    visible_users: dict[UUID, User] = field(default_factory=dict)

    @cached_property
    def own_row(self) -> MembershipRow | None:
        return next((row for row in self.rows if row.user_id == self.viewer.id), None)

    @property
    def my_status(self) -> str | None:
        return self.own_row.status if self.own_row else None

    @property
    def has_seat(self) -> bool:
        return self.my_status == MemberStatus.APPROVED

    @property
    def my_role(self) -> MemberRole | None:
        if self.plan.host_id == self.viewer.id:
            return MemberRole.HOST
        return MemberRole.MEMBER if self.has_seat else None

    @property
    def is_confirmed(self) -> bool:
        return self.own_row is not None and self.own_row.is_confirmed

    @property
    def host(self) -> User | None:
        return self.visible_users.get(self.plan.host_id)

    @property
    def member_ids(self) -> list[UUID]:
        """The first `member_limit` approved members, host first, visible or not."""
        approved_ids = self.get_user_ids(MemberStatus.APPROVED)
        approved_ids.sort(key=lambda user_id: user_id != self.plan.host_id)
        return approved_ids[: self.member_limit]

    @property
    def members(self) -> list[User]:
        return self.get_visible_users(self.member_ids)

    @property
    def requester_ids(self) -> list[UUID]:
        is_host = self.my_role == MemberRole.HOST
        return self.get_user_ids(MemberStatus.REQUESTED) if is_host else []

    @property
    def request_count(self) -> int:
        return len(self.get_visible_users(self.requester_ids))

    @property
    def confirmed_user_ids(self) -> list[UUID]:
        if not self.has_seat:
            return []
        confirmed_ids = [row.user_id for row in self.rows if row.is_confirmed]
        return [user.id for user in self.get_visible_users(confirmed_ids)]

    @property
    def waitlist_count(self) -> int:
        return len(self.get_user_ids(MemberStatus.WAITLISTED))

    @property
    def waitlist_position(self) -> int | None:
        if self.my_status != MemberStatus.WAITLISTED:
            return None
        return self.get_user_ids(MemberStatus.WAITLISTED).index(self.viewer.id) + 1

    def get_user_ids(self, status: MemberStatus) -> list[UUID]:
        return [row.user_id for row in self.rows if row.status == status]

    def get_visible_users(self, user_ids: list[UUID]) -> list[User]:
        return [self.visible_users[key] for key in user_ids if key in self.visible_users]


def load_visible_users(rosters: Sequence[Roster], viewer: User) -> None:
    user_ids = {key for roster in rosters for key in (*roster.member_ids, *roster.requester_ids)}
    visible_users = get_visible_summaries(user_ids, viewer)
    for roster in rosters:
        roster.visible_users = visible_users


def load_rosters(plans: Sequence[Plan], viewer: User, *, member_limit: int) -> list[Roster]:
    memberships = PlanMember.objects.filter(
        Q(status__in=ACTIVE_STATUSES) | Q(user_id=viewer.id),
        plan_id__in=[plan.id for plan in plans],
    ).order_by("updated_at", "id")
    rows_by_plan = defaultdict(list)
    for plan_id, *values in memberships.values_list("plan_id", *MembershipRow._fields):
        rows_by_plan[plan_id].append(MembershipRow(*values))

    rosters = [Roster(plan, viewer, rows_by_plan[plan.id], member_limit) for plan in plans]
    load_visible_users(rosters, viewer)
    return rosters
