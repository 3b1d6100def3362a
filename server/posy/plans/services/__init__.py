from posy.plans.services.hosting import (
    PlanChanges,
    PlanDraft,
    apply_plan_poll,
    cancel_plan,
    create_plan,
    update_plan,
)
from posy.plans.services.memberships import (
    approve_join_request,
    confirm_attendance,
    decline_join_request,
    join_plan,
    join_waitlist,
    leave_plan,
    remove_member,
)
from posy.plans.services.safety import apply_block, remove_plan, withdraw_user

__all__ = [
    "PlanChanges",
    "PlanDraft",
    "apply_block",
    "apply_plan_poll",
    "approve_join_request",
    "cancel_plan",
    "confirm_attendance",
    "create_plan",
    "decline_join_request",
    "join_plan",
    "join_waitlist",
    "leave_plan",
    "remove_member",
    "remove_plan",
    "update_plan",
    "withdraw_user",
]
