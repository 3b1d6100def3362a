from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from django.db import models
from django.db.models import Exists, OuterRef, Q, QuerySet, Subquery, Value
from django.db.models.functions import Coalesce
from django.utils import timezone

from posy.accounts.models import Block, User
from posy.accounts.selectors import filter_visible_users, get_visible_summaries
from posy.common.errors import ApiError, NotFoundError
from posy.common.geo_queries import build_bounding_box, build_distance_km
from posy.discovery.models import Match, MatchState, Swipe, SwipeAction
from posy.plans.aggregates import PlanAggregate
from posy.plans.models import (
    PAST_DELAY,
    PENDING_STATUSES,
    MemberStatus,
    Plan,
    PlanMember,
    PlanState,
)
from posy.plans.rosters import MembershipRow, Roster, load_rosters, load_visible_users

# Vibe groups have no start, and sort after every meetup.
VIBE_GROUP_SORT_TIME = datetime(9000, 1, 1, tzinfo=UTC)


class MyPlansTab(models.TextChoices):
    HOSTING = "hosting"
    JOINED = "joined"
    PAST = "past"
    UPCOMING = "upcoming"


@dataclass
class PlanDetail(Roster):
    hosted_count: int = 0
    has_blocked_member: bool = False


def get_plan_for_user(*, plan_id: UUID, user: User, lock: bool = False) -> PlanAggregate:
    aggregate = PlanAggregate(_get_plan(Plan.objects.all(), plan_id, lock=lock))
    # A block ends the membership, so a membership outlasts only a host's sanction or deletion.
    if user.id in aggregate.initial_user_ids or get_visible_summaries(
        [aggregate.plan.host_id], user
    ):
        return aggregate
    raise NotFoundError(f"plan_id={plan_id} does not exist.")


def get_plan_for_host(*, plan_id: UUID, host: User, lock: bool = False) -> PlanAggregate:
    return PlanAggregate(_get_plan(Plan.objects.filter(host=host), plan_id, lock=lock))


def get_plan_detail(*, aggregate: PlanAggregate, user: User) -> PlanDetail:
    rows = [
        MembershipRow(membership.user_id, membership.status, membership.is_confirmed)
        for membership in aggregate.get_memberships(MemberStatus.values)
    ]
    detail = PlanDetail(aggregate.plan, user, rows)
    load_visible_users([detail], user)
    detail.hosted_count = Plan.objects.filter(
        host_id=detail.plan.host_id, starts_at__lte=timezone.now(), cancelled_at=None
    ).count()
    if hidden_ids := set(detail.member_ids) - detail.visible_users.keys():
        detail.has_blocked_member = user.blocks_made.filter(blocked_id__in=hidden_ids).exists()
    return detail


def get_nearby_plans(*, user: User, vibe_mode: bool, radius_km: int) -> QuerySet[Plan]:
    """Return the joinable Plans within `radius_km`, annotated with `distance`.

    Pass each page through `load_listed_rosters`, which hides those of invisible hosts.
    """
    if user.lat is None or user.lng is None:
        raise ApiError("location_required", f"user_id={user.id} has no location.", status=409)
    plans = (
        Plan.objects.filter(vibe_mode=vibe_mode, cancelled_at=None)
        .filter(build_bounding_box(user.lat, user.lng, radius_km))
        .annotate(distance=build_distance_km(user.lat, user.lng))
        .filter(distance__lte=radius_km)
    )
    if not vibe_mode:
        plans = plans.filter(starts_at__gt=timezone.now())
    return plans


def load_listed_rosters(*, plans: list[Plan], user: User, member_limit: int) -> list[Roster]:
    # Checking hosts before paging would look up one member per Plan in the whole radius.
    rosters = load_rosters(plans, user, member_limit=member_limit)
    return [roster for roster in rosters if roster.host is not None]


def get_my_plans(*, user: User, tab: str) -> QuerySet[Plan]:
    """Return one tab of My Plans, annotated with `sort_time`."""
    is_approved = Q(memberships__status=MemberStatus.APPROVED)
    is_pending = Q(memberships__status__in=PENDING_STATUSES)
    is_joinable = Q(vibe_mode=True) | Q(starts_at__gt=timezone.now())
    is_closed = _is_closed()
    conditions: dict[str, Q] = {
        MyPlansTab.HOSTING: Q(host=user) & ~is_closed,
        MyPlansTab.JOINED: ~Q(host=user) & ~is_closed & (is_approved | is_pending & is_joinable),
        MyPlansTab.PAST: is_approved & is_closed,
        MyPlansTab.UPCOMING: is_approved & Q(cancelled_at=None, starts_at__gt=timezone.now()),
    }
    return Plan.objects.filter(Q(memberships__user=user) & conditions[tab]).annotate(
        sort_time=Coalesce("starts_at", "cancelled_at", Value(VIBE_GROUP_SORT_TIME))
    )


def get_join_requests(*, plan_id: UUID, host: User) -> QuerySet[PlanMember]:
    plan = _get_plan(Plan.objects.filter(host=host), plan_id)
    visible_requester = filter_visible_users(User.objects.filter(id=OuterRef("user")), host)
    requests = plan.memberships.filter(Exists(visible_requester), status=MemberStatus.REQUESTED)
    return requests.select_related("user")


def get_people_met(*, plan_id: UUID, user: User) -> QuerySet[User]:
    """Return the other members of a past Plan, with `is_liked` and `direct_channel_id`."""
    attended_plans = Plan.objects.filter(
        memberships__user=user, memberships__status=MemberStatus.APPROVED
    )
    plan = _get_plan(attended_plans, plan_id)
    if plan.state != PlanState.PAST:
        raise ApiError("plan_not_past", f"plan_id={plan.id} has state={plan.state}.", status=409)

    attendees = User.objects.filter(
        plan_memberships__plan=plan, plan_memberships__status=MemberStatus.APPROVED
    ).exclude(id=user.id)
    likes = Swipe.objects.filter(from_user=user, to_user=OuterRef("id"), action=SwipeAction.LIKE)
    matches = Match.objects.filter(
        Q(user_a=user, user_b=OuterRef("id")) | Q(user_a=OuterRef("id"), user_b=user),
        state=MatchState.ACTIVE,
    )
    return (
        filter_visible_users(attendees, user)
        .annotate(is_liked=Exists(likes), direct_channel_id=Subquery(matches.values("channel_id")))
        .order_by("plan_memberships__updated_at")
    )


def get_shared_plans(*, user: User, other_user: User) -> QuerySet[Plan]:
    """Return the Plans that are not over and in which both members hold a seat."""
    return (
        Plan.objects.filter(~_is_closed())
        .filter(memberships__user=user, memberships__status=MemberStatus.APPROVED)
        .filter(memberships__user=other_user, memberships__status=MemberStatus.APPROVED)
        .order_by("starts_at", "id")
    )


def can_attend_plan(*, aggregate: PlanAggregate, user: User) -> bool:
    """Return whether `user` is verified and blocked by none of the approved members."""
    attendee_ids = aggregate.get_user_ids([MemberStatus.APPROVED])
    blocks = Block.objects.filter(blocker_id__in=attendee_ids, blocked=user)
    return user.is_verified and not blocks.exists()


def _get_plan(plans: QuerySet[Plan], plan_id: UUID, *, lock: bool = False) -> Plan:
    try:
        return (plans.select_for_update(no_key=True) if lock else plans).get(id=plan_id)
    except Plan.DoesNotExist as error:
        raise NotFoundError(f"plan_id={plan_id} does not exist.") from error


def _is_closed() -> Q:
    """The SQL form of `Plan.is_closed`."""
    cutoff = timezone.now() - PAST_DELAY
    return (
        Q(cancelled_at__isnull=False)
        | Q(ends_at__lte=cutoff)
        | Q(ends_at=None, starts_at__lte=cutoff)
    )
