"""What members and hosts do with seats. Repeating any of these calls changes nothing."""

from uuid import UUID

from django.db import transaction

from posy.accounts.models import User
from posy.chat.services import post_system_message
from posy.common.errors import ApiError, NotFoundError
from posy.common.rate_limits import JOIN_REQUESTS, enforce_rate_limit
from posy.plans.aggregates import PlanAggregate
from posy.plans.models import ACTIVE_STATUSES, MemberStatus, PlanMember
from posy.plans.selectors import can_attend_plan, get_plan_for_host, get_plan_for_user
from posy.plans.services.guards import require_free_seat, require_joining_open, require_not_closed
from posy.plans.services.notices import notify_users, publish_plan_update
from posy.plans.services.seats import end_membership, set_member_status, submit_join


@transaction.atomic
def join_plan(*, user: User, plan_id: UUID) -> PlanAggregate:
    aggregate = get_plan_for_user(plan_id=plan_id, user=user, lock=True)
    plan = aggregate.plan
    membership = aggregate.get_or_build_membership(user)
    if membership.status in (MemberStatus.REQUESTED, MemberStatus.APPROVED):
        return aggregate
    _require_eligible(aggregate, membership)
    require_free_seat(plan)
    enforce_rate_limit(JOIN_REQUESTS, user.id)
    submit_join(aggregate, membership)
    publish_plan_update(aggregate)
    return aggregate


@transaction.atomic
def join_waitlist(*, user: User, plan_id: UUID) -> PlanAggregate:
    """Queue `user`, or run the join flow if a seat has opened since she saw the Plan."""
    aggregate = get_plan_for_user(plan_id=plan_id, user=user, lock=True)
    plan = aggregate.plan
    membership = aggregate.get_or_build_membership(user)
    if membership.status in ACTIVE_STATUSES and membership.status != MemberStatus.INVITED:
        return aggregate
    _require_eligible(aggregate, membership)
    enforce_rate_limit(JOIN_REQUESTS, user.id)
    if plan.free_seat_count:
        submit_join(aggregate, membership)
    else:
        set_member_status(aggregate, membership, MemberStatus.WAITLISTED)
    publish_plan_update(aggregate)
    return aggregate


@transaction.atomic
def leave_plan(*, user: User, plan_id: UUID) -> None:
    """Give up a seat, a request, a waitlist position or an invitation."""
    aggregate = get_plan_for_user(plan_id=plan_id, user=user, lock=True)
    plan = aggregate.plan
    if plan.host_id == user.id:
        raise ApiError("host_cannot_leave", f"The host cannot leave plan_id={plan.id}.", status=409)
    membership = aggregate.get_or_build_membership(user)
    if membership.status not in ACTIVE_STATUSES:
        return
    if membership.status == MemberStatus.APPROVED and not plan.is_joining_closed:
        notify_users(plan, [plan.host_id], "plan_member_left", actor=user)
    end_membership(aggregate, membership, MemberStatus.LEFT)


@transaction.atomic
def confirm_attendance(*, user: User, plan_id: UUID) -> PlanAggregate:
    aggregate = get_plan_for_user(plan_id=plan_id, user=user, lock=True)
    plan = aggregate.plan
    require_not_closed(plan)
    membership = aggregate.get_or_build_membership(user)
    if membership.status != MemberStatus.APPROVED or plan.vibe_mode:
        raise ApiError(
            "not_attending", f"The caller has no meetup seat in plan_id={plan.id}.", status=409
        )
    if not membership.is_confirmed:
        membership.is_confirmed = True
        membership.save(update_fields=["is_confirmed"])
        post_system_message(
            audience=aggregate.audience, key="member_confirmed", params={}, subject=user
        )
        publish_plan_update(aggregate)
    return aggregate


@transaction.atomic
def approve_join_request(*, host: User, plan_id: UUID, user_id: UUID) -> PlanAggregate:
    aggregate = get_plan_for_host(plan_id=plan_id, host=host, lock=True)
    plan = aggregate.plan
    membership = _get_guest_membership(aggregate, user_id)
    if membership.status == MemberStatus.APPROVED:
        return aggregate
    _require_requested(membership)
    require_joining_open(plan)
    require_free_seat(plan)
    if not can_attend_plan(aggregate=aggregate, user=membership.user):
        raise ApiError(
            "request_not_approvable",
            f"user_id={user_id} cannot join plan_id={plan.id}.",
            status=409,
        )
    set_member_status(aggregate, membership, MemberStatus.APPROVED)
    notify_users(plan, [user_id], "plan_request_approved")
    publish_plan_update(aggregate)
    return aggregate


@transaction.atomic
def decline_join_request(*, host: User, plan_id: UUID, user_id: UUID) -> PlanAggregate:
    aggregate = get_plan_for_host(plan_id=plan_id, host=host, lock=True)
    plan = aggregate.plan
    membership = _get_guest_membership(aggregate, user_id)
    if membership.status == MemberStatus.DECLINED:
        return aggregate
    _require_requested(membership)
    notify_users(plan, [user_id], "plan_request_declined")
    end_membership(aggregate, membership, MemberStatus.DECLINED)
    return aggregate


@transaction.atomic
def remove_member(*, host: User, plan_id: UUID, user_id: UUID) -> PlanAggregate:
    aggregate = get_plan_for_host(plan_id=plan_id, host=host, lock=True)
    plan = aggregate.plan
    membership = _get_guest_membership(aggregate, user_id)
    if membership.status == MemberStatus.APPROVED:
        notify_users(plan, [user_id], "plan_member_removed")
        end_membership(aggregate, membership, MemberStatus.REMOVED)
    return aggregate


def _get_guest_membership(aggregate: PlanAggregate, user_id: UUID) -> PlanMember:
    if user_id == aggregate.plan.host_id or user_id not in aggregate.memberships:
        raise NotFoundError(f"user_id={user_id} is not a guest of plan_id={aggregate.plan.id}.")
    return aggregate.memberships[user_id]


def _require_eligible(aggregate: PlanAggregate, membership: PlanMember) -> None:
    plan = aggregate.plan
    require_joining_open(plan)
    was_refused = membership.status in (MemberStatus.DECLINED, MemberStatus.REMOVED)
    # One code serves both causes, so that a blocked member cannot infer the block.
    if was_refused or not can_attend_plan(aggregate=aggregate, user=membership.user):
        raise ApiError("plan_unavailable", f"The caller cannot join plan_id={plan.id}.", status=409)


def _require_requested(membership: PlanMember) -> None:
    if membership.status != MemberStatus.REQUESTED:
        raise ApiError(
            "request_not_pending",
            f"user_id={membership.user_id} has no pending request.",
            status=409,
        )
