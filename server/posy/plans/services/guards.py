"""Preconditions on a Plan's state and values, raised as API errors."""

from datetime import datetime, timedelta

from django.utils import timezone

from posy.common.errors import ApiError
from posy.common.limits import PLAN_MAX_DAYS_AHEAD
from posy.plans.models import Plan


def require_not_closed(plan: Plan) -> None:
    if plan.is_closed:
        raise ApiError("plan_closed", f"plan_id={plan.id} has state={plan.state}.", status=409)


def require_joining_open(plan: Plan) -> None:
    require_not_closed(plan)
    if plan.is_joining_closed:
        raise ApiError(
            "plan_started", f"plan_id={plan.id} started at {plan.starts_at}.", status=409
        )


def require_free_seat(plan: Plan) -> None:
    if not plan.free_seat_count:
        raise ApiError(
            "plan_full", f"plan_id={plan.id} has reached capacity={plan.capacity}.", status=409
        )


def require_valid_fields(plan: Plan, *, is_start_new: bool) -> None:
    """Check the rules that span fields. An unchanged start may lie in the past."""
    field_errors = (
        _get_vibe_errors(plan) if plan.vibe_mode else _get_time_errors(plan, is_start_new)
    )
    if plan.capacity < plan.approved_count:
        field_errors["capacity"] = "capacity_below_approved"
    if field_errors:
        raise ApiError("invalid_input", f"Invalid fields: {field_errors}.", fields=field_errors)


def _get_vibe_errors(plan: Plan) -> dict[str, str]:
    meetup_fields = ("starts_at", "ends_at", "spot_text")
    return {name: "not_for_vibe_group" for name in meetup_fields if getattr(plan, name)}


def _get_time_errors(plan: Plan, is_start_new: bool) -> dict[str, str]:
    if plan.starts_at is None:
        return {"starts_at": "required"}
    field_errors = {}
    if is_start_new and plan.starts_at <= timezone.now():
        field_errors["starts_at"] = "start_in_past"
    elif _is_too_far_ahead(plan.starts_at):
        field_errors["starts_at"] = "too_far_ahead"
    if plan.ends_at and plan.ends_at <= plan.starts_at:
        field_errors["ends_at"] = "end_before_start"
    elif plan.ends_at and _is_too_far_ahead(plan.ends_at):
        field_errors["ends_at"] = "too_far_ahead"
    return field_errors


def _is_too_far_ahead(instant: datetime) -> bool:
    return instant > timezone.now() + timedelta(days=PLAN_MAX_DAYS_AHEAD)
