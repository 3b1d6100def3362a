from collections.abc import Collection
from uuid import UUID

from django.utils.functional import cached_property

from posy.accounts.models import User
from posy.chat.audience import Audience, get_audience
from posy.plans.models import ACTIVE_STATUSES, Plan, PlanMember


class PlanAggregate:
    """A Plan with all its memberships and its chat, each read once per request.

    Services hold the Plan's row lock and change these instances, so they stay current.
    """

    def __init__(self, plan: Plan) -> None:
        self.plan = plan
        self.memberships = {item.user_id: item for item in plan.memberships.all()}
        self.initial_user_ids = self.get_user_ids(ACTIVE_STATUSES)

    @cached_property
    def audience(self) -> Audience:
        """The group chat, locked on first use."""
        return get_audience(self.plan.channel_id, lock=True)

    def get_memberships(self, statuses: Collection[str]) -> list[PlanMember]:
        """Return the memberships that have one of `statuses`, longest-standing first."""
        memberships = [item for item in self.memberships.values() if item.status in statuses]
        return sorted(memberships, key=lambda item: (item.updated_at, item.id))

    def get_user_ids(self, statuses: Collection[str]) -> list[UUID]:
        return [membership.user_id for membership in self.get_memberships(statuses)]

    def get_or_build_membership(self, user: User) -> PlanMember:
        """Return the stored membership, or an unsaved one without a status."""
        membership = self.memberships.get(user.id) or PlanMember(plan=self.plan)
        membership.user = user
        return membership
