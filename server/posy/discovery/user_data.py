from typing import Any

from django.db.models import Q

from posy.accounts.models import User
from posy.discovery.models import MatchState, Swipe, SwipeQuota
from posy.discovery.selectors import list_matches
from posy.discovery.services import end_all_matches


def export_user_data(*, user: User) -> dict[str, Any]:
    """Omits received likes and why a match ended: both are other members' private actions."""
    swipes = Swipe.objects.filter(from_user=user).order_by("created_at")
    return {
        "swipes": list(swipes.values("to_user_id", "action", "created_at")),
        "matches": [
            {
                "user_id": match.user_b_id if match.user_a_id == user.id else match.user_a_id,
                "is_active": match.state == MatchState.ACTIVE,
                "created_at": match.created_at,
            }
            for match in list_matches(user_id=user.id).order_by("created_at")
        ],
    }


def delete_user_data(*, user: User) -> None:
    end_all_matches(user=user)
    Swipe.objects.filter(Q(from_user=user) | Q(to_user=user)).delete()
    SwipeQuota.objects.filter(user=user).delete()
