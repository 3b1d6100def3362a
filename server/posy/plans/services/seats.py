"""Status transitions of memberships. Every caller holds the Plan's row lock."""

from django.utils import timezone

from posy.chat.services import add_channel_member, post_system_message, remove_channel_member
from posy.plans.aggregates import PlanAggregate
from posy.plans.models import MemberStatus, PlanMember
from posy.plans.selectors import can_attend_plan
from posy.plans.services.notices import notify_users, publish_plan_update


def set_member_status(
    aggregate: PlanAggregate, membership: PlanMember, status: MemberStatus
) -> None:
    """Save `status`, and keep `approved_count` and the group chat in step with it."""
    plan = aggregate.plan
    was_approved = membership.status == MemberStatus.APPROVED
    is_approved = status == MemberStatus.APPROVED

    membership.is_from_waitlist = (
        membership.status == MemberStatus.WAITLISTED and status == MemberStatus.REQUESTED
    )
    membership.status = status
    membership.is_confirmed = False
    membership.updated_at = timezone.now()
    membership.save()
    aggregate.memberships[membership.user_id] = membership

    if is_approved and not was_approved:
        plan.approved_count += 1
        plan.save(update_fields=["approved_count"])
        add_channel_member(audience=aggregate.audience, user_id=membership.user_id)
        _post_member_message(aggregate, membership, "member_joined")
    elif was_approved and not is_approved:
        plan.approved_count -= 1
        plan.save(update_fields=["approved_count"])
        remove_channel_member(audience=aggregate.audience, user_id=membership.user_id)
        # A removal reads like a departure, so that the group cannot infer a block.
        _post_member_message(aggregate, membership, "member_left")


def submit_join(aggregate: PlanAggregate, membership: PlanMember) -> None:
    """Run the ordinary join flow for a Plan that has a free seat, and notify the host."""
    plan = aggregate.plan
    if plan.auto_approve or membership.is_invited:
        set_member_status(aggregate, membership, MemberStatus.APPROVED)
        notify_users(plan, [plan.host_id], "plan_member_joined", actor=membership.user)
    else:
        set_member_status(aggregate, membership, MemberStatus.REQUESTED)
        notify_users(plan, [plan.host_id], "plan_join_requested", actor=membership.user)


def end_membership(aggregate: PlanAggregate, membership: PlanMember, status: MemberStatus) -> None:
    set_member_status(aggregate, membership, status)
    promote_waitlist(aggregate)
    publish_plan_update(aggregate)


def promote_waitlist(aggregate: PlanAggregate) -> None:
    """Pass one waitlisted member per free seat to the join flow, longest waiting first."""
    plan = aggregate.plan
    if plan.is_joining_closed:
        return
    # A promoted member whose request is undecided already accounts for one free seat.
    undecided_count = sum(item.is_from_waitlist for item in aggregate.memberships.values())
    offer_count = plan.free_seat_count - undecided_count
    for membership in aggregate.get_memberships([MemberStatus.WAITLISTED]):
        if offer_count <= 0:
            break
        if not can_attend_plan(aggregate=aggregate, user=membership.user):
            set_member_status(aggregate, membership, MemberStatus.LEFT)
            continue
        submit_join(aggregate, membership)
        is_approved = membership.status == MemberStatus.APPROVED
        kind = "plan_waitlist_approved" if is_approved else "plan_waitlist_requested"
        notify_users(plan, [membership.user_id], kind)
        offer_count -= 1


def _post_member_message(aggregate: PlanAggregate, membership: PlanMember, key: str) -> None:
    if not aggregate.plan.is_closed:
        post_system_message(
            audience=aggregate.audience, key=key, params={}, subject=membership.user
        )
