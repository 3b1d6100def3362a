from datetime import datetime

from django.db import transaction

from posy.plans.aggregates import PlanAggregate
from posy.plans.models import Plan
from posy.plans.services.hosting import update_plan_channel


@transaction.atomic
def reschedule_plan(plan: Plan, starts_at: datetime) -> None:
    """Move a meetup to any time, the past included, keeping its duration."""
    if plan.starts_at and plan.ends_at:
        plan.ends_at += starts_at - plan.starts_at
    plan.starts_at = starts_at
    plan.save(update_fields=["starts_at", "ends_at"])
    update_plan_channel(PlanAggregate(plan))
