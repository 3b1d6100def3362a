import pytest

from posy.accounts.models import Block
from posy.accounts.tests.factories import UserFactory
from posy.discovery.services import create_swipe
from posy.plans.tests.factories import add_member, create_meetup, move_to_past

pytestmark = pytest.mark.django_db


@pytest.fixture
def past_plan():
    plan = create_meetup()
    move_to_past(plan)
    return plan


def fetch_people(client, plan):
    return client.get(f"/plans/{plan.id}/people").json()["results"]


def test_lists_the_other_members_who_had_a_seat(api_client, past_plan):
    member = add_member(past_plan)
    add_member(past_plan, status="left")

    people = fetch_people(api_client(member), past_plan)

    assert [person["profile"]["id"] for person in people] == [str(past_plan.host_id)]


def test_omits_a_blocked_member(api_client, past_plan):
    Block.objects.create(blocker=add_member(past_plan), blocked=past_plan.host)

    assert fetch_people(api_client(past_plan.host), past_plan) == []


def test_shows_her_own_like(api_client, past_plan):
    member = add_member(past_plan)
    create_swipe(user=member, target_id=past_plan.host_id, action="like")

    assert fetch_people(api_client(member), past_plan)[0]["isLiked"] is True


def test_hides_a_like_that_she_received(api_client, past_plan):
    member = add_member(past_plan)
    create_swipe(user=past_plan.host, target_id=member.id, action="like")

    [person] = fetch_people(api_client(member), past_plan)

    assert (person["isLiked"], person["directChannelId"]) == (False, None)


def test_mutual_like_links_the_direct_chat(api_client, past_plan):
    member = add_member(past_plan)
    create_swipe(user=past_plan.host, target_id=member.id, action="like")
    create_swipe(user=member, target_id=past_plan.host_id, action="like")

    assert fetch_people(api_client(member), past_plan)[0]["directChannelId"] is not None


def test_is_refused_before_the_plan_is_past(api_client):
    plan = create_meetup()

    assert api_client(plan.host).get(f"/plans/{plan.id}/people").json()["code"] == "plan_not_past"


def test_is_hidden_from_a_non_member(api_client, past_plan):
    assert api_client(UserFactory()).get(f"/plans/{past_plan.id}/people").status_code == 404
