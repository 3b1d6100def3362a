"""Creating, editing and cancelling a Plan."""

from datetime import datetime
from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from posy.accounts.models import User
from posy.chat.selectors import get_direct_partner
from posy.chat.services import (
    close_plan_poll,
    create_group_channel,
    post_plan_card,
    post_system_message,
    update_group_channel,
)
from posy.common.errors import ApiError
from posy.common.rate_limits import NEW_PLANS, enforce_rate_limit
from posy.plans.aggregates import PlanAggregate
from posy.plans.models import MemberRole, MemberStatus, Plan, PlanMember
from posy.plans.selectors import get_people_met, get_plan_for_host
from posy.plans.services.guards import require_not_closed, require_valid_fields
from posy.plans.services.notices import notify_guests, notify_users, publish_plan_update
from posy.plans.services.seats import promote_waitlist

# Members are notified of a change to one of these fields, and of no other.
NOTIFIED_FIELDS = frozenset({"starts_at", "ends_at", "area_name", "spot_text"})
# The group chat copies these fields, or derives `read_only_at` from them.
CHANNEL_FIELDS = frozenset({"title", "category", "starts_at", "ends_at"})


class PlanChanges(TypedDict, total=False):
    title: str
    category: str
    description: str
    starts_at: datetime | None
    ends_at: datetime | None
    area_name: str
    spot_text: str
    lat: float
    lng: float
    capacity: int
    auto_approve: bool


class PlanDraft(PlanChanges, total=False):
    vibe_mode: bool


@transaction.atomic
def create_plan(
    *,
    host: User,
    client_id: UUID,
    draft: PlanDraft,
    copied_plan_id: UUID | None = None,
    direct_channel_id: UUID | None = None,
) -> tuple[PlanAggregate, bool]:
    """Return the Plan and whether this call created it.

    The members of `copied_plan_id` and the friend in `direct_channel_id` are invited.
    """
    # Locking the host serializes concurrent retries of one `client_id`.
    User.objects.select_for_update(no_key=True).only("id").get(id=host.id)
    existing_plan = Plan.objects.filter(host=host, client_id=client_id).first()
    if existing_plan:
        return PlanAggregate(existing_plan), False

    plan = Plan(host=host, client_id=client_id, **{"lat": host.lat, "lng": host.lng, **draft})
    require_valid_fields(plan, is_start_new=True)
    invitees = _get_invitees(host, copied_plan_id, direct_channel_id)
    enforce_rate_limit(NEW_PLANS, host.id)

    plan.channel = create_group_channel(
        plan_id=plan.id,
        host=host,
        title=plan.title,
        category=plan.category,
        starts_at=plan.starts_at,
        read_only_at=plan.chat_read_only_at,
    )
    plan.save()
    plan.memberships.create(user=host, role=MemberRole.HOST, status=MemberStatus.APPROVED)
    _invite_users(plan, invitees)
    if direct_channel_id:
        post_plan_card(channel_id=direct_channel_id, sender=host, plan_id=plan.id)
    aggregate = PlanAggregate(plan)
    publish_plan_update(aggregate)
    return aggregate, True


@transaction.atomic
def update_plan(*, host: User, plan_id: UUID, changes: PlanChanges) -> PlanAggregate:
    aggregate = get_plan_for_host(plan_id=plan_id, host=host, lock=True)
    plan = aggregate.plan
    require_not_closed(plan)
    _apply_changes(aggregate, changes)
    return aggregate


@transaction.atomic
def apply_plan_poll(*, host: User, plan_id: UUID, poll_id: UUID) -> PlanAggregate:
    """Close a plan poll and make its winner the Plan's time or spot."""
    aggregate = get_plan_for_host(plan_id=plan_id, host=host, lock=True)
    plan = aggregate.plan
    require_not_closed(plan)
    if plan.starts_at is None:
        raise ApiError("not_for_vibe_group", f"plan_id={plan.id} has no time or spot.", status=409)

    winner = close_plan_poll(audience=aggregate.audience, poll_id=poll_id)
    if winner.starts_at is None:
        _apply_changes(aggregate, {"spot_text": winner.text})
        return aggregate
    if winner.starts_at <= timezone.now():
        raise ApiError("start_in_past", f"starts_at={winner.starts_at} has passed.", status=409)
    shift = winner.starts_at - plan.starts_at
    ends_at = plan.ends_at + shift if plan.ends_at else None
    _apply_changes(aggregate, {"starts_at": winner.starts_at, "ends_at": ends_at})
    return aggregate


@transaction.atomic
def cancel_plan(*, host: User, plan_id: UUID) -> PlanAggregate:
    aggregate = get_plan_for_host(plan_id=plan_id, host=host, lock=True)
    plan = aggregate.plan
    if not plan.cancelled_at:
        require_not_closed(plan)
        cancel_locked_plan(aggregate)
    return aggregate


def cancel_locked_plan(aggregate: PlanAggregate) -> None:
    plan = aggregate.plan
    plan.cancelled_at = timezone.now()
    plan.save(update_fields=["cancelled_at"])
    update_plan_channel(aggregate)
    kind = "vibe_group_closed" if plan.vibe_mode else "plan_cancelled"
    post_system_message(audience=aggregate.audience, key=kind, params={})
    notify_guests(aggregate, kind)
    publish_plan_update(aggregate)


def update_plan_channel(aggregate: PlanAggregate) -> None:
    plan = aggregate.plan
    update_group_channel(
        audience=aggregate.audience,
        host_id=plan.host_id,
        title=plan.title,
        category=plan.category,
        starts_at=plan.starts_at,
        read_only_at=plan.chat_read_only_at,
    )


def _apply_changes(aggregate: PlanAggregate, changes: PlanChanges) -> None:
    plan = aggregate.plan
    new_values = {name: value for name, value in changes.items() if getattr(plan, name) != value}
    if not new_values:
        return
    for name, value in new_values.items():
        setattr(plan, name, value)
    require_valid_fields(plan, is_start_new="starts_at" in new_values)
    plan.save(update_fields=new_values.keys())
    if new_values.keys() & CHANNEL_FIELDS:
        update_plan_channel(aggregate)

    if plan.starts_at and "starts_at" in new_values:
        _reset_confirmations(aggregate)
        params = {"startsAt": plan.starts_at.isoformat()}
        post_system_message(audience=aggregate.audience, key="plan_time_changed", params=params)
    if new_values.keys() & {"area_name", "spot_text"}:
        post_system_message(audience=aggregate.audience, key="plan_spot_changed", params={})
    if new_values.keys() & NOTIFIED_FIELDS:
        notify_guests(aggregate, "plan_updated")
    promote_waitlist(aggregate)
    publish_plan_update(aggregate)


def _reset_confirmations(aggregate: PlanAggregate) -> None:
    aggregate.plan.memberships.update(is_confirmed=False)
    for membership in aggregate.memberships.values():
        membership.is_confirmed = False


def _get_invitees(
    host: User, copied_plan_id: UUID | None, direct_channel_id: UUID | None
) -> set[User]:
    invitees: set[User] = set()
    if copied_plan_id:
        invitees.update(get_people_met(plan_id=copied_plan_id, user=host))
    if direct_channel_id:
        invitees.add(get_direct_partner(channel_id=direct_channel_id, user=host))
    return invitees


def _invite_users(plan: Plan, users: set[User]) -> None:
    PlanMember.objects.bulk_create(
        PlanMember(plan=plan, user=user, status=MemberStatus.INVITED, is_invited=True)
        for user in users
    )
    notify_users(plan, [user.id for user in users], "plan_invited", actor=plan.host)
