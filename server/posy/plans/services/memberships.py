"""What members and hosts do with seats. Repeating any of these calls changes nothing."""

from uuid import UUID

from django.db import transaction

from posy.accounts.models import User
from posy.chat.services import post_system_message
from posy.common.errors import ApiError, NotFoundError
from posy.common.rate_limits import JOIN_REQUESTS, enforce_rate_limit
from posy.plans.models import ACTIVE_STATUSES, MemberStatus, Plan, PlanMember
from posy.plans.selectors import can_attend_plan, get_plan_for_host, get_plan_for_user
from posy.plans.services.guards import require_free_seat, require_joining_open, require_not_closed
from posy.plans.services.notices import notify_users, publish_plan_update
from posy.plans.services.seats import end_membership, set_member_status, submit_join


@transaction.atomic
def join_plan(*, user: User, plan_id: UUID) -> None:
    plan = get_plan_for_user(plan_id=plan_id, user=user, lock=True)
    membership = _get_or_build_membership(plan, user)
    if membership.status in (MemberStatus.REQUESTED, MemberStatus.APPROVED):
        return
    _require_eligible(plan, membership)
    require_free_seat(plan)
    enforce_rate_limit(JOIN_REQUESTS, user.id)
    submit_join(plan, membership)
    publish_plan_update(plan)


@transaction.atomic
def join_waitlist(*, user: User, plan_id: UUID) -> None:
    """Queue `user`, or run the join flow if a seat has opened since she saw the Plan."""
    plan = get_plan_for_user(plan_id=plan_id, user=user, lock=True)
    membership = _get_or_build_membership(plan, user)
    if membership.status in ACTIVE_STATUSES and membership.status != MemberStatus.INVITED:
        return
    _require_eligible(plan, membership)
    enforce_rate_limit(JOIN_REQUESTS, user.id)
    if plan.free_seat_count:
        submit_join(plan, membership)
    else:
        set_member_status(plan, membership, MemberStatus.WAITLISTED)
    publish_plan_update(plan)


@transaction.atomic
def leave_plan(*, user: User, plan_id: UUID) -> None:
    """Give up a seat, a request, a waitlist position or an invitation."""
    plan = get_plan_for_user(plan_id=plan_id, user=user, lock=True)
    if plan.host_id == user.id:
        raise ApiError("host_cannot_leave", f"The host cannot leave plan_id={plan.id}.", status=409)
    membership = _get_or_build_membership(plan, user)
    if membership.status not in ACTIVE_STATUSES:
        return
    if membership.status == MemberStatus.APPROVED and not plan.is_joining_closed:
        notify_users(plan, [plan.host_id], "plan_member_left", actor=user)
    end_membership(plan, membership, MemberStatus.LEFT)


@transaction.atomic
def confirm_attendance(*, user: User, plan_id: UUID) -> None:
    plan = get_plan_for_user(plan_id=plan_id, user=user, lock=True)
    require_not_closed(plan)
    membership = _get_or_build_membership(plan, user)
    if membership.status != MemberStatus.APPROVED or plan.vibe_mode:
        raise ApiError(
            "not_attending", f"The caller has no meetup seat in plan_id={plan.id}.", status=409
        )
    if not membership.is_confirmed:
        membership.is_confirmed = True
        membership.save(update_fields=["is_confirmed"])
        post_system_message(
            channel_id=plan.channel_id, key="member_confirmed", params={}, subject=user
        )
        publish_plan_update(plan)


@transaction.atomic
def approve_join_request(*, host: User, plan_id: UUID, user_id: UUID) -> None:
    plan = get_plan_for_host(plan_id=plan_id, host=host, lock=True)
    membership = _get_guest_membership(plan, user_id)
    if membership.status == MemberStatus.APPROVED:
        return
    _require_requested(membership)
    require_joining_open(plan)
    require_free_seat(plan)
    if not can_attend_plan(plan=plan, user=membership.user):
        raise ApiError(
            "request_not_approvable",
            f"user_id={user_id} cannot join plan_id={plan.id}.",
            status=409,
        )
    set_member_status(plan, membership, MemberStatus.APPROVED)
    notify_users(plan, [user_id], "plan_request_approved")
    publish_plan_update(plan)


@transaction.atomic
def decline_join_request(*, host: User, plan_id: UUID, user_id: UUID) -> None:
    plan = get_plan_for_host(plan_id=plan_id, host=host, lock=True)
    membership = _get_guest_membership(plan, user_id)
    if membership.status == MemberStatus.DECLINED:
        return
    _require_requested(membership)
    notify_users(plan, [user_id], "plan_request_declined")
    end_membership(plan, membership, MemberStatus.DECLINED)


@transaction.atomic
def remove_member(*, host: User, plan_id: UUID, user_id: UUID) -> None:
    plan = get_plan_for_host(plan_id=plan_id, host=host, lock=True)
    membership = _get_guest_membership(plan, user_id)
    if membership.status == MemberStatus.APPROVED:
        notify_users(plan, [user_id], "plan_member_removed")
        end_membership(plan, membership, MemberStatus.REMOVED)


def _get_or_build_membership(plan: Plan, user: User) -> PlanMember:
    """Return the stored membership, or an unsaved one without a status."""
    return user.plan_memberships.filter(plan=plan).first() or PlanMember(plan=plan, user=user)


def _get_guest_membership(plan: Plan, user_id: UUID) -> PlanMember:
    guests = plan.memberships.exclude(user_id=plan.host_id).select_related("user")
    membership = guests.filter(user_id=user_id).first()
    if membership is None:
        raise NotFoundError(f"user_id={user_id} is not a guest of plan_id={plan.id}.")
    return membership


def _require_eligible(plan: Plan, membership: PlanMember) -> None:
    require_joining_open(plan)
    was_refused = membership.status in (MemberStatus.DECLINED, MemberStatus.REMOVED)
    # One code serves both causes, so that a blocked member cannot infer the block.
    if was_refused or not can_attend_plan(plan=plan, user=membership.user):
        raise ApiError("plan_unavailable", f"The caller cannot join plan_id={plan.id}.", status=409)


def _require_requested(membership: PlanMember) -> None:
    if membership.status != MemberStatus.REQUESTED:
        raise ApiError(
            "request_not_pending",
            f"user_id={membership.user_id} has no pending request.",
            status=409,
        )
