"""Which item each moderator has open, so that colleagues are sent to different items.

A claim is advisory. The row lock of each decision is what lets only one moderator decide.
"""

from uuid import UUID

from django.core.cache import cache

from posy.accounts.models import Moderator
from posy.moderation.console.queues import Queue

CLAIM_TIMEOUT_SECONDS = 5 * 60
CANDIDATE_COUNT = 500


def get_claim_key(moderator: Moderator) -> str:
    return f"console-claim:{moderator.id}"


def claim_item(moderator: Moderator, item_id: UUID) -> None:
    cache.set(get_claim_key(moderator), item_id, CLAIM_TIMEOUT_SECONDS)


def get_colleague_claims(moderator: Moderator) -> dict[UUID, Moderator]:
    colleagues = Moderator.objects.filter(is_active=True).exclude(id=moderator.id)
    colleagues_by_key = {get_claim_key(colleague): colleague for colleague in colleagues}
    item_ids_by_key = cache.get_many(colleagues_by_key)
    return {item_id: colleagues_by_key[key] for key, item_id in item_ids_by_key.items()}


def find_next_item_id(queue: Queue, moderator: Moderator, skipped_id: str = "") -> UUID | None:
    """Return the first item that no colleague has open, starting after `skipped_id`."""
    item_ids: list[UUID] = list(queue.get_rows().values_list("id", flat=True)[:CANDIDATE_COUNT])
    positions = {str(item_id): index for index, item_id in enumerate(item_ids)}
    start_index = positions.get(skipped_id, -1) + 1
    claims = get_colleague_claims(moderator)
    return next((item_id for item_id in item_ids[start_index:] if item_id not in claims), None)
