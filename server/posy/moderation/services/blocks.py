from uuid import UUID

from django.db import transaction

from posy.accounts.models import Block, User
from posy.chat.services import reset_shared_histories
from posy.common.realtime import publish_event
from posy.discovery.models import MatchState
from posy.discovery.services import end_match
from posy.moderation.selectors import get_target_for_user
from posy.plans.models import Plan
from posy.plans.services import apply_block


@transaction.atomic
def create_block(*, blocker: User, blocked_id: UUID) -> list[Plan]:
    """Separate the two members, and return the third members' Plans that they still share."""
    blocked = get_target_for_user(user=blocker, target_id=blocked_id)
    Block.objects.bulk_create([Block(blocker=blocker, blocked=blocked)], ignore_conflicts=True)
    end_match(user_id=blocker.id, other_user_id=blocked.id, state=MatchState.BLOCKED)
    shared_plans = apply_block(blocker=blocker, blocked=blocked)
    reset_shared_histories(user_id=blocker.id, other_user_id=blocked.id)
    publish_event([blocker.id], "user_unavailable", {"user_id": blocked.id})
    publish_event([blocked.id], "user_unavailable", {"user_id": blocker.id})
    return shared_plans


@transaction.atomic
def delete_block(*, blocker: User, blocked_id: UUID) -> None:
    """Make the two members visible to each other again. Their match stays ended."""
    deleted_count, _ = blocker.blocks_made.filter(blocked_id=blocked_id).delete()
    if deleted_count:
        reset_shared_histories(user_id=blocker.id, other_user_id=blocked_id)
