from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from posy.accounts.models import Block
from posy.accounts.tests.factories import UserFactory
from posy.chat.models import Message
from posy.chat.services import create_direct_channel
from posy.common.models import BlockedTerm
from posy.plans.models import Plan
from posy.plans.tests.factories import (
    add_member,
    create_meetup,
    get_chat_member_ids,
    get_notified_ids,
    get_status,
    move_to_past,
)

pytestmark = pytest.mark.django_db


def get_instant(**offset):
    return (timezone.now() + timedelta(**offset)).isoformat()


def build_body(**fields):
    return {
        "clientId": str(uuid4()),
        "title": "Coffee before work",
        "category": "coffee",
        "startsAt": get_instant(days=2),
        "areaName": "Estrela",
        "capacity": 4,
        **fields,
    }


def test_host_takes_the_first_seat(api_client):
    response = api_client(UserFactory()).post("/plans", build_body())

    assert response.status_code == 201
    assert (response.json()["approvedCount"], response.json()["myRole"]) == (1, "host")


def test_host_is_in_the_group_chat():
    plan = create_meetup()

    assert get_chat_member_ids(plan) == {plan.host_id}


def test_repeated_client_id_returns_the_same_plan(api_client):
    client, body = api_client(UserFactory()), build_body()
    first_response = client.post("/plans", body)

    response = client.post("/plans", body)

    assert (response.status_code, response.json()["id"]) == (200, first_response.json()["id"])


def test_unverified_member_cannot_create(api_client):
    response = api_client(UserFactory(state="pending_review")).post("/plans", build_body())

    assert (response.status_code, response.json()["code"]) == (403, "not_verified")


def test_pin_is_stored_rounded(api_client):
    api_client(UserFactory()).post("/plans", build_body(lat=38.71234, lng=-9.13678))

    assert Plan.objects.values_list("lat", "lng").get() == (38.71, -9.14)


def test_pin_defaults_to_the_host_location(api_client):
    response = api_client(UserFactory(lat=52.52, lng=13.4)).post("/plans", build_body())

    assert response.json()["pin"] == {"lat": 52.52, "lng": 13.4}


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"startsAt": "2020-01-01T10:00:00Z"}, {"startsAt": "start_in_past"}),
        ({"startsAt": None}, {"startsAt": "required"}),
        ({"startsAt": "9999-12-31T23:00:00Z"}, {"startsAt": "too_far_ahead"}),
        ({"endsAt": "2020-01-01T10:00:00Z"}, {"endsAt": "end_before_start"}),
        ({"endsAt": "9999-12-31T23:00:00Z"}, {"endsAt": "too_far_ahead"}),
        ({"capacity": 1}, {"capacity": "min_value"}),
        ({"capacity": 21}, {"capacity": "max_value"}),
        ({"title": "x" * 81}, {"title": "too_long"}),
        ({"description": "x" * 1001}, {"description": "too_long"}),
        ({"category": "karaoke"}, {"category": "invalid_choice"}),
        ({"vibeMode": True}, {"startsAt": "not_for_vibe_group"}),
    ],
)
def test_invalid_field_is_named(api_client, fields, expected):
    response = api_client(UserFactory()).post("/plans", build_body(**fields))

    assert (response.status_code, response.json()["fields"]) == (400, expected)


def test_blocked_term_is_refused(api_client):
    BlockedTerm.objects.create(term="crypto")

    response = api_client(UserFactory()).post("/plans", build_body(title="Crypto brunch"))

    assert response.json()["fields"] == {"title": "blocked_term"}


def test_vibe_group_has_no_pin(api_client):
    response = api_client(UserFactory()).post("/plans", build_body(vibeMode=True, startsAt=None))

    assert (response.status_code, response.json()["pin"]) == (201, None)


def test_eleventh_plan_of_a_day_is_refused(api_client):
    host = UserFactory()
    for _ in range(10):
        create_meetup(host)

    response = api_client(host).post("/plans", build_body())

    assert response.status_code == 429


def test_plan_from_a_direct_chat_posts_a_card(api_client):
    host = UserFactory()
    channel = create_direct_channel(user_a=host, user_b=UserFactory())

    api_client(host).post("/plans", build_body(directChannelId=str(channel.id)))

    assert Message.objects.filter(channel=channel, kind="plan").count() == 1


def test_plan_from_a_direct_chat_invites_the_friend(api_client):
    host, friend = UserFactory.create_batch(2)
    channel = create_direct_channel(user_a=host, user_b=friend)

    api_client(host).post("/plans", build_body(directChannelId=str(channel.id)))

    assert get_status(Plan.objects.get(), friend) == "invited"


def test_plan_from_a_foreign_chat_is_not_created(api_client):
    channel = create_direct_channel(user_a=UserFactory(), user_b=UserFactory())

    response = api_client(UserFactory()).post("/plans", build_body(directChannelId=str(channel.id)))

    assert (response.status_code, Plan.objects.count()) == (404, 0)


def test_plan_again_invites_the_members_who_had_a_seat(api_client, notifications):
    past_plan = create_meetup()
    new_host, member = add_member(past_plan), add_member(past_plan)
    add_member(past_plan, status="declined")
    move_to_past(past_plan)

    api_client(new_host).post("/plans", build_body(copiedPlanId=str(past_plan.id)))

    assert get_notified_ids(notifications, "plan_invited") == {past_plan.host_id, member.id}


def test_plan_again_skips_a_member_who_blocked_the_host(api_client, notifications):
    past_plan = create_meetup()
    new_host = add_member(past_plan)
    Block.objects.create(blocker=add_member(past_plan), blocked=new_host)
    move_to_past(past_plan)

    api_client(new_host).post("/plans", build_body(copiedPlanId=str(past_plan.id)))

    assert get_notified_ids(notifications, "plan_invited") == {past_plan.host_id}


def test_plan_again_is_refused_to_a_non_member(api_client):
    past_plan = create_meetup()
    move_to_past(past_plan)

    response = api_client(UserFactory()).post("/plans", build_body(copiedPlanId=str(past_plan.id)))

    assert response.status_code == 404
