from collections.abc import Collection
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from posy.accounts.models import Block, User, UserState
from posy.common.errors import NotFoundError

# The columns that `UserSummarySerializer` reads.
USER_SUMMARY_FIELDS = ("first_name", "public_photo_ids")
# Members with only those columns and the ones that `is_verified` reads.
USER_SUMMARIES = User.objects.only(*USER_SUMMARY_FIELDS, "state", "suspended_until")


def filter_visible_users(queryset: QuerySet[User], viewer: User) -> QuerySet[User]:
    """Keep the verified, unsuspended members who share no block with `viewer`."""
    return (
        queryset.filter(state=UserState.VERIFIED)
        .filter(Q(suspended_until=None) | Q(suspended_until__lte=timezone.now()))
        # As anti-joins these run after the cheaper filters; NOT IN would test every scanned row.
        .exclude(Exists(Block.objects.filter(blocker=viewer, blocked=OuterRef("id"))))
        .exclude(Exists(Block.objects.filter(blocker=OuterRef("id"), blocked=viewer)))
    )


def get_blocked_user_ids(user_id: UUID) -> set[UUID]:
    """Return the ids of the members who block, or are blocked by, `user_id`."""
    pairs = Block.objects.filter(Q(blocker_id=user_id) | Q(blocked_id=user_id))
    return {
        blocked_id if blocker_id == user_id else blocker_id
        for blocker_id, blocked_id in pairs.values_list("blocker_id", "blocked_id")
    }


def get_visible_summaries(user_ids: Collection[UUID], viewer: User) -> dict[UUID, User]:
    users = filter_visible_users(USER_SUMMARIES.filter(id__in=user_ids), viewer)
    return {user.id: user for user in users}


def get_profile_for_user(*, user_id: UUID, viewer: User) -> User:
    if user_id == viewer.id:
        return viewer
    profile = filter_visible_users(User.objects.filter(id=user_id), viewer).first()
    if profile is None:
        raise NotFoundError(f"user_id={user_id} does not exist.")
    return profile


def lock_user(user_id: UUID) -> User:
    """Reload and lock a member's row, which serializes the changes to her account."""
    # NO KEY UPDATE does not block inserts of rows that reference the member.
    user = User.objects.select_for_update(no_key=True).get(id=user_id)
    if user.state == UserState.DELETED:
        raise NotFoundError(f"user_id={user_id} is deleted.")
    return user
