"""Swipes and matches. Every write for a pair of members holds the locks on both User rows."""

from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from posy.accounts.models import User
from posy.accounts.selectors import filter_visible_users
from posy.chat.services import close_direct_channel, create_direct_channel
from posy.common.errors import ApiError, NotFoundError
from posy.common.realtime import publish_event
from posy.discovery.models import Match, MatchState, Swipe, SwipeAction, SwipeQuota
from posy.discovery.quotas import consume_swipe_quota, get_swipe_quota
from posy.discovery.selectors import filter_pair_matches, get_active_match, is_visible, list_matches
from posy.notifications.services import send_notification


@dataclass(frozen=True)
class SwipeResult:
    is_created: bool
    quota: SwipeQuota | None
    match: Match | None
    target: User


def lock_pair(user_id: UUID, other_user_id: UUID) -> dict[UUID, User]:
    """Lock both members and return them by id. Locking in id order prevents deadlocks."""
    users = User.objects.filter(id__in=[user_id, other_user_id]).order_by("id")
    return {user.id: user for user in users.select_for_update(no_key=True)}


def notify_match(*, match: Match, recipient: User, other_user: User) -> None:
    send_notification(
        user_ids=[recipient.id],
        category="matches",
        kind="match",
        payload={"name": other_user.first_name, "channelId": str(match.channel_id)},
    )


def create_match(*, user: User, other_user: User) -> Match | None:
    """Match two members who like each other, unless they have matched before."""
    if filter_pair_matches(user.id, other_user.id).exists():
        return None
    user_a, user_b = sorted([user, other_user], key=lambda member: member.id)
    channel = create_direct_channel(user_a=user_a, user_b=user_b)
    publish_event([user_a.id], "match", {"channel_id": channel.id, "user_id": user_b.id})
    publish_event([user_b.id], "match", {"channel_id": channel.id, "user_id": user_a.id})
    return Match.objects.create(user_a=user_a, user_b=user_b, channel=channel)


@transaction.atomic
def create_swipe(*, user: User, target_id: UUID, action: str) -> SwipeResult:
    """Record a swipe. A like replaces an earlier pass; any other repeat changes nothing."""
    users_by_id = lock_pair(user.id, target_id)
    if target_id == user.id or target_id not in users_by_id:
        raise NotFoundError(f"user_id={target_id} does not exist.")
    user, target = users_by_id[user.id], users_by_id[target_id]

    pair_swipes = Swipe.objects.filter(
        Q(from_user=user, to_user=target) | Q(from_user=target, to_user=user)
    )
    actions_by_sender = dict(pair_swipes.values_list("from_user_id", "action"))
    previous_action = actions_by_sender.get(user.id)
    if previous_action in (action, SwipeAction.LIKE):
        # The first response may have been lost, so the repeat reports the match again.
        match = get_active_match(user_id=user.id, other_user_id=target.id)
        visible_match = match if match and is_visible(user_id=target.id, viewer=user) else None
        return SwipeResult(False, get_swipe_quota(user=user), visible_match, target)

    if not is_visible(user_id=target.id, viewer=user):
        raise NotFoundError(f"user_id={target_id} does not exist.")
    quota = consume_swipe_quota(user=user)
    if previous_action:
        pair_swipes.filter(from_user=user).update(action=action, created_at=timezone.now())
    else:
        Swipe.objects.create(from_user=user, to_user=target, action=action)

    is_mutual_like = action == actions_by_sender.get(target.id) == SwipeAction.LIKE
    match = None
    if is_mutual_like and user.is_verified:
        match = create_match(user=user, other_user=target)
    if match:
        notify_match(match=match, recipient=target, other_user=user)
    return SwipeResult(True, quota, match, target)


@transaction.atomic
def undo_pass(*, user: User, target_id: UUID) -> None:
    """Delete `user`'s last pass, without a refund of quota. A repeated call changes nothing."""
    lock_pair(user.id, target_id)
    swipe = Swipe.objects.filter(from_user=user, to_user_id=target_id).first()
    if swipe is None:
        return
    later_passes = Swipe.objects.filter(
        from_user=user, action=SwipeAction.PASS, created_at__gt=swipe.created_at
    )
    if swipe.action != SwipeAction.PASS or later_passes.exists():
        detail = f"The swipe on user_id={target_id} is not the last pass."
        raise ApiError("undo_unavailable", detail, status=409)
    swipe.delete()


@transaction.atomic
def create_pending_matches(*, user: User) -> None:
    """Create the matches that mutual likes could not form while `user` was in review."""
    likes = Swipe.objects.filter(action=SwipeAction.LIKE)
    mutual_likers = filter_visible_users(User.objects.all(), user).filter(
        Exists(likes.filter(from_user=OuterRef("id"), to_user=user)),
        id__in=likes.filter(from_user=user).values("to_user_id"),
    )
    for other_user in mutual_likers.order_by("id").select_for_update(no_key=True):
        match = create_match(user=user, other_user=other_user)
        if match:
            notify_match(match=match, recipient=user, other_user=other_user)
            notify_match(match=match, recipient=other_user, other_user=user)


def close_match(match: Match, state: str) -> None:
    match.state = state
    match.ended_at = timezone.now()
    match.save(update_fields=["state", "ended_at"])
    close_direct_channel(channel_id=match.channel_id)
    # A block sends this event itself, whether or not the two had matched.
    if state == MatchState.UNMATCHED:
        publish_event([match.user_a_id], "user_unavailable", {"user_id": match.user_b_id})
        publish_event([match.user_b_id], "user_unavailable", {"user_id": match.user_a_id})


@transaction.atomic(savepoint=False)
def end_match(*, user_id: UUID, other_user_id: UUID, state: str) -> None:
    """End the pair's match and close its chat. Without an active match, nothing changes."""
    lock_pair(user_id, other_user_id)
    match = get_active_match(user_id=user_id, other_user_id=other_user_id)
    if match:
        close_match(match, state)


@transaction.atomic
def end_all_matches(*, user: User) -> None:
    matches = list_matches(user_id=user.id).filter(state=MatchState.ACTIVE)
    for match in matches.order_by("id").select_for_update():
        close_match(match, MatchState.UNMATCHED)
