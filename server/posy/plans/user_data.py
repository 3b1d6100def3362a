from typing import Any

from django.db import transaction
from django.db.models import F

from posy.accounts.models import User
from posy.plans.models import MemberStatus, Plan
from posy.plans.services.safety import end_active_membership, lock_plans, withdraw_user


def export_user_data(*, user: User) -> dict[str, Any]:
    hosted_plans = user.hosted_plans.order_by("created_at").values(
        "id",
        "title",
        "category",
        "description",
        "starts_at",
        "ends_at",
        "area_name",
        "spot_text",
        "lat",
        "lng",
        "capacity",
        "auto_approve",
        "vibe_mode",
        "cancelled_at",
        "created_at",
    )
    memberships = user.plan_memberships.order_by("created_at").values(
        "plan_id", "role", "status", "is_confirmed", "updated_at", title=F("plan__title")
    )
    return {"hosted_plans": list(hosted_plans), "plan_memberships": list(memberships)}


@transaction.atomic
def delete_user_data(*, user: User) -> None:
    withdraw_user(user=user)
    for aggregate in lock_plans(Plan.objects.filter(memberships__user=user)):
        end_active_membership(aggregate, user.id, MemberStatus.LEFT)
    user.plan_memberships.all().delete()
    # Her guests keep these Plans in their history. The pin may be her own location.
    user.hosted_plans.update(description="", spot_text="", lat=None, lng=None)
