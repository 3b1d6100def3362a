"""The effects of blocks, bans, deletions and moderator decisions on Plans."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet

from posy.accounts.models import User
from posy.accounts.selectors import filter_visible_users, get_blocked_user_ids
from posy.chat.services import post_system_message
from posy.plans.aggregates import PlanAggregate
from posy.plans.models import ACTIVE_STATUSES, MemberRole, MemberStatus, Plan
from posy.plans.selectors import get_shared_plans
from posy.plans.services.hosting import cancel_locked_plan, update_plan_channel
from posy.plans.services.notices import notify_users, publish_plan_update
from posy.plans.services.seats import end_membership


@transaction.atomic(savepoint=False)
def apply_block(*, blocker: User, blocked: User) -> list[Plan]:
    """Take each out of the other's Plans, unnotified, and return the Plans they still share."""
    hosted_plans = Plan.objects.filter(
        Q(host=blocker, memberships__user=blocked) | Q(host=blocked, memberships__user=blocker),
        memberships__status__in=ACTIVE_STATUSES,
    )
    for aggregate in lock_plans(hosted_plans):
        if aggregate.plan.host_id == blocker.id:
            end_active_membership(aggregate, blocked.id, MemberStatus.REMOVED)
        else:
            end_active_membership(aggregate, blocker.id, MemberStatus.LEFT)
    return list(get_shared_plans(user=blocker, other_user=blocked))


@transaction.atomic
def withdraw_user(*, user: User) -> None:
    """Cancel or hand over what a banned or deleted member hosts, and free her seats."""
    for aggregate in lock_plans(_get_active_plans(user)):
        plan = aggregate.plan
        if plan.is_joining_closed:
            continue
        if plan.host_id != user.id:
            end_active_membership(aggregate, user.id, MemberStatus.LEFT)
        elif plan.vibe_mode:
            _transfer_vibe_group(aggregate)
        else:
            cancel_locked_plan(aggregate)


@transaction.atomic
def remove_plan(*, plan_id: UUID) -> None:
    """Take a Plan down on a moderator's decision."""
    plan = Plan.objects.select_for_update(no_key=True).get(id=plan_id)
    plan.description = plan.spot_text = ""
    plan.save(update_fields=["description", "spot_text"])
    if not plan.is_closed:
        cancel_locked_plan(PlanAggregate(plan))


def lock_plans(plans: QuerySet[Plan]) -> list[PlanAggregate]:
    """Lock in id order, so that two transactions over the same Plans cannot deadlock."""
    locked_plans = plans.select_for_update(no_key=True, of=("self",)).order_by("id")
    return [PlanAggregate(plan) for plan in locked_plans]


def end_active_membership(aggregate: PlanAggregate, user_id: UUID, status: MemberStatus) -> None:
    membership = aggregate.memberships.get(user_id)
    if membership and membership.status in ACTIVE_STATUSES:
        end_membership(aggregate, membership, status)


def _get_active_plans(user: User) -> QuerySet[Plan]:
    return Plan.objects.filter(memberships__user=user, memberships__status__in=ACTIVE_STATUSES)


def _transfer_vibe_group(aggregate: PlanAggregate) -> None:
    plan = aggregate.plan
    former_host_id = plan.host_id
    member_ids = aggregate.get_user_ids([MemberStatus.APPROVED])
    guests = User.objects.filter(id__in=member_ids).exclude(id=former_host_id)
    candidates = filter_visible_users(guests, plan.host)
    successor = min(candidates, key=lambda user: member_ids.index(user.id), default=None)
    if successor is None:
        cancel_locked_plan(aggregate)
        return

    for user_id, role in [(former_host_id, MemberRole.MEMBER), (successor.id, MemberRole.HOST)]:
        aggregate.memberships[user_id].role = role
        aggregate.memberships[user_id].save(update_fields=["role"])
    plan.host = successor
    plan.save(update_fields=["host"])
    update_plan_channel(aggregate)

    # Nobody stays in a group whose host she has blocked or was blocked by.
    for user_id in get_blocked_user_ids(plan.host_id):
        end_active_membership(aggregate, user_id, MemberStatus.LEFT)
    end_active_membership(aggregate, former_host_id, MemberStatus.LEFT)
    post_system_message(
        audience=aggregate.audience, key="host_changed", params={}, subject=plan.host
    )
    notify_users(plan, [plan.host_id], "vibe_group_transferred")
    publish_plan_update(aggregate)
