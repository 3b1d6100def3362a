"""Events and notifications about a Plan. Neither ever holds the exact spot."""

from collections.abc import Iterable
from uuid import UUID

from posy.accounts.models import User
from posy.common.realtime import publish_event
from posy.notifications.services import send_notification
from posy.plans.models import ACTIVE_STATUSES, Plan


def publish_plan_update(plan: Plan, *, former_user_ids: Iterable[UUID] = ()) -> None:
    recipient_ids = {*get_active_user_ids(plan), *former_user_ids}
    publish_event(list(recipient_ids), "plan_update", {"plan_id": str(plan.id)})


def notify_users(plan: Plan, user_ids: list[UUID], kind: str, *, actor: User | None = None) -> None:
    payload = {"planId": str(plan.id), "title": plan.title}
    if actor:
        payload["name"] = actor.first_name
    send_notification(user_ids=user_ids, category="plans", kind=kind, payload=payload)


def get_active_user_ids(plan: Plan) -> list[UUID]:
    memberships = plan.memberships.filter(status__in=ACTIVE_STATUSES)
    return list(memberships.values_list("user_id", flat=True))
