"""The effects of blocks, bans, deletions and moderator decisions on Plans."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet

from posy.accounts.models import User
from posy.accounts.selectors import filter_visible_users, get_blocked_user_ids
from posy.chat.services import post_system_message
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
    for plan in lock_plans(hosted_plans):
        if plan.host_id == blocker.id:
            end_active_membership(plan, blocked.id, MemberStatus.REMOVED)
        else:
            end_active_membership(plan, blocker.id, MemberStatus.LEFT)
    return list(get_shared_plans(user=blocker, other_user=blocked))


@transaction.atomic
def withdraw_user(*, user: User) -> None:
    """Cancel or hand over what a banned or deleted member hosts, and free her seats."""
    for plan in lock_plans(_get_active_plans(user)):
        if plan.is_joining_closed:
            continue
        if plan.host_id != user.id:
            end_active_membership(plan, user.id, MemberStatus.LEFT)
        elif plan.vibe_mode:
            _transfer_vibe_group(plan)
        else:
            cancel_locked_plan(plan)


@transaction.atomic
def remove_plan(*, plan_id: UUID) -> None:
    """Take a Plan down on a moderator's decision."""
    plan = Plan.objects.select_for_update(no_key=True).get(id=plan_id)
    plan.description = plan.spot_text = ""
    plan.save(update_fields=["description", "spot_text"])
    if not plan.is_closed:
        cancel_locked_plan(plan)


def lock_plans(plans: QuerySet[Plan]) -> QuerySet[Plan]:
    """Lock in id order, so that two transactions over the same Plans cannot deadlock."""
    return plans.select_for_update(no_key=True, of=("self",)).order_by("id")


def end_active_membership(plan: Plan, user_id: UUID, status: MemberStatus) -> None:
    membership = plan.memberships.filter(user_id=user_id, status__in=ACTIVE_STATUSES).first()
    if membership:
        end_membership(plan, membership, status)


def _get_active_plans(user: User) -> QuerySet[Plan]:
    return Plan.objects.filter(memberships__user=user, memberships__status__in=ACTIVE_STATUSES)


def _transfer_vibe_group(plan: Plan) -> None:
    former_host_id = plan.host_id
    candidates = plan.memberships.filter(
        role=MemberRole.MEMBER,
        status=MemberStatus.APPROVED,
        user__in=filter_visible_users(User.objects.all(), plan.host),
    )
    successor = candidates.order_by("updated_at", "id").first()
    if successor is None:
        cancel_locked_plan(plan)
        return

    plan.memberships.filter(user_id=former_host_id).update(role=MemberRole.MEMBER)
    successor.role = MemberRole.HOST
    successor.save(update_fields=["role"])
    plan.host = successor.user
    plan.save(update_fields=["host"])
    update_plan_channel(plan)

    # Nobody stays in a group whose host she has blocked or was blocked by.
    blocked_memberships = plan.memberships.filter(user_id__in=get_blocked_user_ids(plan.host_id))
    for user_id in blocked_memberships.values_list("user_id", flat=True):
        end_active_membership(plan, user_id, MemberStatus.LEFT)
    end_active_membership(plan, former_host_id, MemberStatus.LEFT)
    post_system_message(
        channel_id=plan.channel_id, key="host_changed", params={}, subject=plan.host
    )
    notify_users(plan, [plan.host_id], "vibe_group_transferred")
    publish_plan_update(plan)
