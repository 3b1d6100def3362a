"""Events and notifications about a Plan. Neither ever holds the exact spot."""

from uuid import UUID

from posy.accounts.models import User
from posy.common.realtime import publish_event
from posy.notifications.services import send_notification
from posy.plans.aggregates import PlanAggregate
from posy.plans.models import ACTIVE_STATUSES, Plan


def publish_plan_update(aggregate: PlanAggregate) -> None:
    """Tell everyone who has an active membership, or had one when `aggregate` was loaded."""
    recipient_ids = {*aggregate.initial_user_ids, *aggregate.get_user_ids(ACTIVE_STATUSES)}
    publish_event(recipient_ids, "plan_update", {"plan_id": str(aggregate.plan.id)})


def notify_users(plan: Plan, user_ids: list[UUID], kind: str, *, actor: User | None = None) -> None:
    payload = {"planId": str(plan.id), "title": plan.title}
    if actor:
        payload["name"] = actor.first_name
    send_notification(user_ids=user_ids, category="plans", kind=kind, payload=payload)


def notify_guests(aggregate: PlanAggregate, kind: str) -> None:
    plan, user_ids = aggregate.plan, aggregate.get_user_ids(ACTIVE_STATUSES)
    notify_users(plan, [user_id for user_id in user_ids if user_id != plan.host_id], kind)
