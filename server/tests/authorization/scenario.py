"""One host with a Plan, its chat and a direct chat, and a member in each relation to her."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import uuid4

import pygeohash
from django.utils import timezone

from posy.accounts.authentication import create_session_token
from posy.accounts.models import User, UserState
from posy.accounts.tests.factories import ModeratorFactory, UserFactory
from posy.chat.services import add_playlist_item, set_vote
from posy.chat.tests.factories import post_poll, post_text
from posy.discovery.tests.factories import SwipeFactory, create_mutual_match
from posy.media.models import MediaFile
from posy.moderation.services.account_data import delete_account
from posy.moderation.services.blocks import create_block
from posy.moderation.tests.helpers import file_report
from posy.plans.models import MemberStatus
from posy.plans.services import remove_member
from posy.plans.tests.factories import add_member, create_meetup, move_to_past

MEMBER_NAMES = ("owner", "member", "removed", "blocked", "stranger", "requester", "admirer")
# These callers are the owner in another state, so that only the state can cause a refusal.
OWNER_STATES = ("onboarding", "rejected", "suspended", "banned", "deleted")
MESSAGE_TEXT = "The door code is 4711"


@dataclass(frozen=True)
class Scenario:
    users: dict[str, User]
    tokens: dict[str, str]
    ids: dict[str, str]

    def prepare_caller(self, caller):
        """Apply the caller's account state, and return the name of the member who acts."""
        if caller == "pending_review":
            # A member in review never has a Plan or a chat.
            self.update_user("stranger", state=caller, verified_at=None)
            return "stranger"
        if caller in ("suspended", "banned"):
            self.restrict_owner(is_ban=caller == "banned")
        elif caller == "deleted":
            delete_account(user=self.users["owner"])
        elif caller in OWNER_STATES:
            self.update_user("owner", state=UserState(caller))
        return "owner" if caller in OWNER_STATES else caller

    def restrict_owner(self, *, is_ban):
        """Unlike the ban service, this leaves her Plan and her chats in place."""
        ends_at = None if is_ban else timezone.now() + timedelta(days=1)
        self.users["owner"].sanctions.create(
            moderator=ModeratorFactory(), kind="ban" if is_ban else "suspension", ends_at=ends_at
        )
        self.update_user("owner", state="banned" if is_ban else "verified", suspended_until=ends_at)

    def update_user(self, name, **fields):
        User.objects.filter(id=self.users[name].id).update(**fields)


def create_media_row(owner, kind):
    return MediaFile.objects.create(owner=owner, kind=kind, width=300, height=400)


def create_user(name, index):
    """Each private value is unique to the member, so that a leak names its source."""
    lat, lng = round(38.61 + index / 100, 2), round(-9.21 - index / 100, 2)
    user = UserFactory(
        first_name=f"{name.capitalize()}ina",
        email=f"{name}@example.com",
        birth_date=date(1980 + index, 3, 17),
        lat=lat,
        lng=lng,
        location_geohash=pygeohash.encode(lat, lng, precision=6),
        premium_until=timezone.now() + timedelta(days=30),
    )
    user.verifications.create(
        status="approved",
        selfie=create_media_row(user, "selfie"),
        id_document=create_media_row(user, "id_document"),
    )
    return user


def create_plan_with_guests(users):
    # The pin is public, so it must differ from every member's coordinates.
    plan = create_meetup(users["owner"], lat=38.71, lng=-9.13)
    for name in ("member", "removed", "blocked"):
        add_member(plan, users[name])
    add_member(plan, users["requester"], MemberStatus.REQUESTED)
    remove_member(host=users["owner"], plan_id=plan.id, user_id=users["removed"].id)
    return plan


def create_scenario():
    users = {name: create_user(name, index) for index, name in enumerate(MEMBER_NAMES)}
    owner = users["owner"]
    direct_channel = create_mutual_match(owner, users["member"]).channel
    create_mutual_match(owner, users["blocked"])
    SwipeFactory(from_user=users["admirer"], to_user=owner)
    plan, past_plan = create_plan_with_guests(users), create_plan_with_guests(users)
    create_block(blocker=owner, blocked_id=users["blocked"].id)
    move_to_past(past_plan)
    file_report(users["member"], owner)

    post_text(direct_channel, users["member"])
    post_text(plan.channel, users["member"])
    poll_message = post_poll(plan.channel, owner, topic="spot")
    set_vote(user=users["member"], poll_id=poll_message["poll"]["id"], option_index=1)
    song, _ = add_playlist_item(
        channel_id=plan.channel_id, user=owner, title="Song", url="https://example.com/song"
    )
    photos = [
        owner.photos.create(media=create_media_row(owner, "photo"), order=order, is_approved=True)
        for order in range(3)
    ]
    ids = {
        **{name: user.id for name, user in users.items()},
        "plan": plan.id,
        "past_plan": past_plan.id,
        "group": plan.channel_id,
        "direct": direct_channel.id,
        "group_message": post_text(plan.channel, owner, MESSAGE_TEXT)["id"],
        "direct_message": post_text(direct_channel, owner, MESSAGE_TEXT)["id"],
        "poll": poll_message["poll"]["id"],
        "song": song.id,
        **{f"photo_{photo.order}": photo.id for photo in photos},
        **{
            f"{kind}_upload": create_media_row(owner, kind).id
            for kind in ("photo", "selfie", "id_document")
        },
        "unused": uuid4(),
    }
    return Scenario(
        users=users,
        tokens={name: create_session_token(user=user) for name, user in users.items()},
        ids={name: str(value) for name, value in ids.items()},
    )
