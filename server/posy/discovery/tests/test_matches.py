import json

import pytest

from posy.accounts.models import Block
from posy.accounts.tests.factories import UserFactory
from posy.chat.models import Channel
from posy.discovery.models import Match, Swipe
from posy.discovery.services import create_pending_matches
from posy.discovery.tests.factories import SwipeFactory, create_mutual_match, post_swipe
from posy.discovery.user_data import delete_user_data, export_user_data

pytestmark = pytest.mark.django_db


def get_frames(envelopes, event_type):
    """Return `(recipient id, frame)` for each published event of `event_type`."""
    return [
        (user_id, frame)
        for envelope in envelopes
        if (frame := json.loads(envelope.frame))["type"] == event_type
        for user_id in envelope.user_ids
    ]


def get_channel_ids(client):
    return [channel["id"] for channel in client.get("/channels").json()["results"]]


def test_one_sided_like_creates_no_chat(api_client):
    response = post_swipe(api_client(UserFactory()), UserFactory())

    assert response.json()["match"] is None
    assert not Channel.objects.exists()


def test_second_liker_receives_the_match(api_client):
    like = SwipeFactory(from_user__first_name="Maya")
    client = api_client(like.to_user)

    match = post_swipe(client, like.from_user).json()["match"]

    assert match["user"]["firstName"] == "Maya"
    assert get_channel_ids(client) == [match["channelId"]]


def test_only_the_first_liker_is_notified(
    api_client, published_events, django_capture_on_commit_callbacks
):
    like = SwipeFactory(to_user__first_name="Maya")

    with django_capture_on_commit_callbacks(execute=True):
        post_swipe(api_client(like.to_user), like.from_user)

    [(recipient_id, frame)] = get_frames(published_events, "notification")
    assert recipient_id == str(like.from_user_id)
    assert (frame["kind"], frame["payload"]["name"]) == ("match", "Maya")


def test_both_members_receive_the_match_event(published_events, django_capture_on_commit_callbacks):
    user, other_user = UserFactory.create_batch(2)

    with django_capture_on_commit_callbacks(execute=True):
        create_mutual_match(user, other_user)

    assert {
        recipient_id: frame["userId"]
        for recipient_id, frame in get_frames(published_events, "match")
    } == {str(user.id): str(other_user.id), str(other_user.id): str(user.id)}


def test_replayed_like_reports_the_match_again(api_client):
    user, other_user = UserFactory.create_batch(2)
    match = create_mutual_match(user, other_user)

    response = post_swipe(api_client(user), other_user)

    assert response.json()["match"]["channelId"] == str(match.channel_id)


def test_passing_on_a_liker_creates_no_match(api_client):
    like = SwipeFactory()

    post_swipe(api_client(like.to_user), like.from_user, "pass")

    assert not Match.objects.exists()


def test_pending_member_forms_no_match(api_client):
    like = SwipeFactory(to_user__state="pending_review")

    post_swipe(api_client(like.to_user), like.from_user)

    assert not Match.objects.exists()


def test_pending_matches_form_from_mutual_likes_only():
    user, mutual_liker = UserFactory.create_batch(2)
    SwipeFactory(from_user=user, to_user=mutual_liker)
    SwipeFactory(from_user=mutual_liker, to_user=user)
    SwipeFactory(from_user=user)
    SwipeFactory(to_user=user)

    create_pending_matches(user=user)

    assert set(Match.objects.values_list("user_a", "user_b").get()) == {user.id, mutual_liker.id}


def test_pending_matches_skip_a_blocked_pair():
    like = SwipeFactory()
    SwipeFactory(from_user=like.to_user, to_user=like.from_user)
    Block.objects.create(blocker=like.to_user, blocked=like.from_user)

    create_pending_matches(user=like.from_user)

    assert not Match.objects.exists()


def test_unmatch_closes_the_chat_for_both(api_client):
    user, other_user = UserFactory.create_batch(2)
    create_mutual_match(user, other_user)

    api_client(user).delete(f"/matches/{other_user.id}")

    assert Match.objects.get().state == "unmatched"
    assert get_channel_ids(api_client(user)) == get_channel_ids(api_client(other_user)) == []


def test_like_after_an_unmatch_does_not_restore_the_match(api_client):
    user, other_user = UserFactory.create_batch(2)
    create_mutual_match(user, other_user)
    api_client(user).delete(f"/matches/{other_user.id}")

    response = post_swipe(api_client(other_user), user)

    assert response.json()["match"] is None


def test_export_omits_received_likes():
    like = SwipeFactory()

    assert export_user_data(user=like.to_user) == {"swipes": [], "matches": []}


def test_deletion_removes_swipes_and_ends_matches():
    user, other_user = UserFactory.create_batch(2)
    create_mutual_match(user, other_user)

    delete_user_data(user=user)

    assert (Swipe.objects.count(), Match.objects.get().state) == (0, "unmatched")
