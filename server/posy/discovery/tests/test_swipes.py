import pytest

from posy.accounts.models import Block
from posy.accounts.tests.factories import UserFactory
from posy.discovery.models import Swipe
from posy.discovery.tests.factories import SwipeFactory, create_mutual_match, post_swipe

pytestmark = pytest.mark.django_db


def test_swipe_returns_201_and_is_stored(api_client):
    user, target = UserFactory.create_batch(2)

    response = post_swipe(api_client(user), target, "pass")

    assert response.status_code == 201
    assert Swipe.objects.values_list("from_user", "to_user", "action").get() == (
        user.id,
        target.id,
        "pass",
    )


def test_duplicate_swipe_returns_200(api_client):
    swipe = SwipeFactory()

    response = post_swipe(api_client(swipe.from_user), swipe.to_user)

    assert (response.status_code, Swipe.objects.count()) == (200, 1)


def test_like_replaces_a_pass(api_client):
    swipe = SwipeFactory(action="pass")

    post_swipe(api_client(swipe.from_user), swipe.to_user, "like")

    assert Swipe.objects.get().action == "like"


def test_pass_does_not_replace_a_like(api_client):
    swipe = SwipeFactory(action="like")

    post_swipe(api_client(swipe.from_user), swipe.to_user, "pass")

    assert Swipe.objects.get().action == "like"


def test_swipe_on_herself_returns_404(api_client):
    user = UserFactory()

    assert post_swipe(api_client(user), user).status_code == 404


def test_swipe_on_an_unknown_member_returns_404(api_client):
    assert post_swipe(api_client(UserFactory()), UserFactory.build()).status_code == 404


def test_swipe_on_an_unverified_member_returns_404(api_client):
    target = UserFactory(state="pending_review")

    assert post_swipe(api_client(UserFactory()), target).status_code == 404


def test_swipe_on_a_blocker_returns_404(api_client):
    user, blocker = UserFactory.create_batch(2)
    Block.objects.create(blocker=blocker, blocked=user)

    assert post_swipe(api_client(user), blocker).status_code == 404


def test_paused_member_can_be_liked(api_client):
    assert post_swipe(api_client(UserFactory()), UserFactory(is_paused=True)).status_code == 201


def test_undo_deletes_the_last_pass(api_client):
    swipe = SwipeFactory(action="pass")

    response = api_client(swipe.from_user).delete(f"/swipes/{swipe.to_user_id}")

    assert (response.status_code, Swipe.objects.count()) == (204, 0)


def test_replayed_undo_returns_204(api_client):
    user, target = UserFactory.create_batch(2)

    assert api_client(user).delete(f"/swipes/{target.id}").status_code == 204


def test_undo_refuses_a_like(api_client):
    swipe = SwipeFactory(action="like")

    response = api_client(swipe.from_user).delete(f"/swipes/{swipe.to_user_id}")

    assert (response.status_code, response.json()["code"]) == (409, "undo_unavailable")


def test_undo_refuses_an_earlier_pass(api_client):
    swipe = SwipeFactory(action="pass")
    SwipeFactory(from_user=swipe.from_user, action="pass")

    assert api_client(swipe.from_user).delete(f"/swipes/{swipe.to_user_id}").status_code == 409


def test_relationship_does_not_reveal_a_received_like(api_client):
    swipe = SwipeFactory()

    response = api_client(swipe.to_user).get(f"/swipes/{swipe.from_user_id}")

    assert response.json() == {"action": None, "channelId": None}


def test_relationship_holds_the_channel_of_a_match(api_client):
    user, other_user = UserFactory.create_batch(2)
    match = create_mutual_match(user, other_user)

    response = api_client(user).get(f"/swipes/{other_user.id}")

    assert response.json() == {"action": "like", "channelId": str(match.channel_id)}
