import pytest

from posy.accounts.models import Block
from posy.accounts.tests.factories import UserFactory
from posy.discovery.tests.factories import PremiumUserFactory, SwipeFactory

pytestmark = pytest.mark.django_db


def get_like_count(client):
    return client.get("/likes").json()["count"]


def test_free_member_receives_only_the_count(api_client):
    user = UserFactory()
    SwipeFactory.create_batch(2, to_user=user)

    assert api_client(user).get("/likes").json() == {"count": 2}


def test_premium_member_receives_profiles_newest_first(api_client):
    user = PremiumUserFactory()
    SwipeFactory(to_user=user, from_user__first_name="Maya")
    SwipeFactory(to_user=user, from_user__first_name="Inês")

    profiles = api_client(user).get("/likes").json()["results"]

    assert [profile["firstName"] for profile in profiles] == ["Inês", "Maya"]


def test_pass_is_not_counted(api_client):
    swipe = SwipeFactory(action="pass")

    assert get_like_count(api_client(swipe.to_user)) == 0


@pytest.mark.parametrize("action", ["like", "pass"])
def test_answered_like_is_not_counted(api_client, action):
    like = SwipeFactory()
    SwipeFactory(from_user=like.to_user, to_user=like.from_user, action=action)

    assert get_like_count(api_client(like.to_user)) == 0


@pytest.mark.parametrize(
    "fields", [{"state": "pending_review"}, {"is_paused": True}, {"is_auto_hidden": True}], ids=str
)
def test_like_of_an_undiscoverable_member_is_not_counted(api_client, fields):
    like = SwipeFactory(from_user=UserFactory(**fields))

    assert get_like_count(api_client(like.to_user)) == 0


def test_like_of_a_blocked_member_is_not_counted(api_client):
    like = SwipeFactory()
    Block.objects.create(blocker=like.to_user, blocked=like.from_user)

    assert get_like_count(api_client(like.to_user)) == 0


def test_cursor_returns_the_remaining_likes(api_client):
    user = PremiumUserFactory()
    oldest_like, *_ = SwipeFactory.create_batch(21, to_user=user)
    client = api_client(user)

    page = client.get("/likes", {"cursor": client.get("/likes").json()["next"]}).json()

    assert [profile["id"] for profile in page["results"]] == [str(oldest_like.from_user_id)]


@pytest.mark.parametrize("like_count", [1, 10])
def test_query_count_is_constant(api_client, django_assert_num_queries, like_count):
    user = PremiumUserFactory()
    SwipeFactory.create_batch(like_count, to_user=user)
    client = api_client(user)

    with django_assert_num_queries(3):
        client.get("/likes")
