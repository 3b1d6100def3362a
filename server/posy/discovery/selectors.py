from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from posy.accounts.models import User
from posy.accounts.selectors import filter_visible_users
from posy.common.errors import NotFoundError
from posy.discovery.models import Match, MatchState, Swipe, SwipeAction


@dataclass(frozen=True)
class Relationship:
    action: str | None
    channel_id: UUID | None


def get_discoverable_users(*, viewer: User) -> QuerySet[User]:
    """Return the members who may appear in `viewer`'s Discover stack and Liked You."""
    return filter_visible_users(User.objects.filter(is_paused=False, is_auto_hidden=False), viewer)


def is_visible(*, user_id: UUID, viewer: User) -> bool:
    return filter_visible_users(User.objects.filter(id=user_id), viewer).exists()


def list_unanswered_likes(*, user: User) -> QuerySet[Swipe]:
    """Return the likes that `user` received from members whom she has not swiped."""
    sender = get_discoverable_users(viewer=user).filter(id=OuterRef("from_user_id"))
    own_swipe = Swipe.objects.filter(from_user=user, to_user=OuterRef("from_user_id"))
    return Swipe.objects.filter(
        Exists(sender), ~Exists(own_swipe), to_user=user, action=SwipeAction.LIKE
    )


def list_matches(*, user_id: UUID) -> QuerySet[Match]:
    return Match.objects.filter(Q(user_a_id=user_id) | Q(user_b_id=user_id))


def filter_pair_matches(user_id: UUID, other_user_id: UUID) -> QuerySet[Match]:
    user_a_id, user_b_id = sorted([user_id, other_user_id])
    return Match.objects.filter(user_a_id=user_a_id, user_b_id=user_b_id)


def get_active_match(*, user_id: UUID, other_user_id: UUID) -> Match | None:
    return filter_pair_matches(user_id, other_user_id).filter(state=MatchState.ACTIVE).first()


def get_relationship_for_user(*, user: User, other_user_id: UUID) -> Relationship:
    if not is_visible(user_id=other_user_id, viewer=user):
        raise NotFoundError(f"user_id={other_user_id} does not exist.")
    swipe = Swipe.objects.filter(from_user=user, to_user_id=other_user_id).first()
    match = get_active_match(user_id=user.id, other_user_id=other_user_id)
    return Relationship(
        action=swipe.action if swipe else None, channel_id=match.channel_id if match else None
    )
