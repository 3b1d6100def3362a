import json
from datetime import datetime, time, timedelta
from pathlib import Path
from typing import Any, cast
from uuid import uuid4
from zoneinfo import ZoneInfo

from django.utils import timezone

from dev.demo.members import DemoMembers
from dev.plan_schedule import reschedule_plan
from posy.plans import services
from posy.plans.models import Plan

LISBON_TIME_ZONE = ZoneInfo("Europe/Lisbon")
WEEKDAY_INDEXES = {"saturday": 5, "sunday": 6}
DRAFT_FIELDS = services.PlanDraft.__annotations__.keys()


def load_demo_data(members: DemoMembers) -> None:
    data = json.loads((Path(__file__).parent / "plans.json").read_text("utf-8"))
    for entry in data["vibe_groups"]:
        create_demo_plan(members, {**entry, "vibe_mode": True})
    for entry in data["meetups"]:
        create_demo_meetup(members, entry)


def create_demo_meetup(members: DemoMembers, entry: dict[str, Any]) -> None:
    starts_at = get_start(entry["day"], entry["time"])
    # Members cannot join a Plan that has started, so a past one is moved after they have joined.
    initial_start = max(starts_at, timezone.now() + timedelta(minutes=10))
    ends_at = initial_start + timedelta(hours=entry["hours"]) if entry["hours"] else None
    plan = create_demo_plan(members, {**entry, "starts_at": initial_start, "ends_at": ends_at})
    for name in entry.get("confirmed", []):
        services.confirm_attendance(user=members.get_by_name(name), plan_id=plan.id)
    reschedule_plan(plan, starts_at)
    if entry.get("is_cancelled"):
        services.cancel_plan(host=plan.host, plan_id=plan.id)


def create_demo_plan(members: DemoMembers, entry: dict[str, Any]) -> Plan:
    host = members.get_by_name(entry["host"])
    draft = {name: value for name, value in entry.items() if name in DRAFT_FIELDS}
    aggregate, _ = services.create_plan(
        host=host, client_id=uuid4(), draft=cast(services.PlanDraft, draft)
    )
    plan = aggregate.plan
    for user in map(members.get_by_name, entry["members"]):
        services.join_plan(user=user, plan_id=plan.id)
        services.approve_join_request(host=host, plan_id=plan.id, user_id=user.id)
    for user in map(members.get_by_name, entry.get("requests", [])):
        services.join_plan(user=user, plan_id=plan.id)
    for user in map(members.get_by_name, entry.get("waitlist", [])):
        services.join_waitlist(user=user, plan_id=plan.id)
    return plan


def get_start(day: int | str, local_time: str) -> datetime:
    """`day` is an offset from today, or the name of the next such weekday."""
    today = timezone.localdate(timezone=LISBON_TIME_ZONE)
    offset = day if isinstance(day, int) else (WEEKDAY_INDEXES[day] - today.weekday() - 1) % 7 + 1
    return datetime.combine(
        today + timedelta(days=offset), time.fromisoformat(local_time), LISBON_TIME_ZONE
    )
