from datetime import timedelta

import pytest
import time_machine

from posy.accounts.tests.factories import UserFactory
from posy.plans import services
from posy.plans.tests.factories import (
    add_member,
    create_meetup,
    get_chat_member_ids,
    get_notified_ids,
    get_status,
)

pytestmark = pytest.mark.django_db


def test_join_makes_a_request(api_client):
    plan = create_meetup()

    response = api_client(UserFactory()).post(f"/plans/{plan.id}/join")

    assert (response.json()["myStatus"], response.json()["approvedCount"]) == ("requested", 1)


def test_request_notifies_the_host(notifications):
    plan = create_meetup()

    services.join_plan(user=UserFactory(), plan_id=plan.id)

    assert get_notified_ids(notifications, "plan_join_requested") == {plan.host_id}


def test_auto_approve_join_enters_the_chat():
    plan, user = create_meetup(auto_approve=True), UserFactory()

    services.join_plan(user=user, plan_id=plan.id)

    assert get_chat_member_ids(plan) == {plan.host_id, user.id}


def test_invited_member_needs_no_approval(api_client):
    plan = create_meetup()
    user = add_member(plan, status="invited")
    plan.memberships.filter(user=user).update(is_invited=True)

    response = api_client(user).post(f"/plans/{plan.id}/join")

    assert response.json()["myStatus"] == "approved"


def test_repeated_join_takes_one_seat(api_client):
    plan, client = create_meetup(auto_approve=True), api_client(UserFactory())
    client.post(f"/plans/{plan.id}/join")

    response = client.post(f"/plans/{plan.id}/join")

    assert (response.status_code, response.json()["approvedCount"]) == (200, 2)


def test_unverified_member_gets_no_membership(api_client):
    plan = create_meetup()

    response = api_client(UserFactory(state="pending_review")).post(f"/plans/{plan.id}/join")

    assert (response.status_code, response.json()["code"]) == (403, "not_verified")
    assert plan.memberships.count() == 1


def test_join_returns_409_when_plan_is_full(api_client):
    plan = create_meetup(capacity=2)
    add_member(plan)

    response = api_client(UserFactory()).post(f"/plans/{plan.id}/join")

    assert (response.status_code, response.json()["code"]) == (409, "plan_full")


def test_joining_closes_at_the_start_time(api_client):
    plan = create_meetup()

    with time_machine.travel(plan.starts_at + timedelta(seconds=1)):
        response = api_client(UserFactory()).post(f"/plans/{plan.id}/join")

    assert response.json()["code"] == "plan_started"


def test_cancelled_plan_refuses_requests(api_client):
    plan = create_meetup()
    services.cancel_plan(host=plan.host, plan_id=plan.id)

    response = api_client(UserFactory()).post(f"/plans/{plan.id}/join")

    assert response.json()["code"] == "plan_closed"


@pytest.mark.parametrize("action", ["join", "waitlist"])
@pytest.mark.parametrize("status", ["declined", "removed"])
def test_refused_member_cannot_ask_again(api_client, status, action):
    plan = create_meetup()
    user = add_member(plan, status=status)

    response = api_client(user).post(f"/plans/{plan.id}/{action}")

    assert response.json()["code"] == "plan_unavailable"


def test_leaving_does_not_clear_a_refusal():
    plan = create_meetup()
    user = add_member(plan, status="declined")

    services.leave_plan(user=user, plan_id=plan.id)

    assert get_status(plan, user) == "declined"


def test_member_who_left_may_ask_again(api_client):
    plan = create_meetup()
    user = add_member(plan, status="left")

    response = api_client(user).post(f"/plans/{plan.id}/join")

    assert response.json()["myStatus"] == "requested"


def test_last_approval_makes_the_plan_full(api_client):
    plan = create_meetup(capacity=3)
    add_member(plan)
    user = add_member(plan, status="requested")

    response = api_client(plan.host).post(f"/plans/{plan.id}/requests/{user.id}/approve")

    assert response.json()["state"] == "full"


def test_approval_is_refused_when_plan_is_full(api_client):
    plan = create_meetup(capacity=2)
    user = add_member(plan, status="requested")
    add_member(plan)

    response = api_client(plan.host).post(f"/plans/{plan.id}/requests/{user.id}/approve")

    assert response.json()["code"] == "plan_full"


def test_withdrawn_request_cannot_be_approved(api_client):
    plan = create_meetup()
    user = add_member(plan, status="requested")
    api_client(user).post(f"/plans/{plan.id}/leave")

    response = api_client(plan.host).post(f"/plans/{plan.id}/requests/{user.id}/approve")

    assert response.json()["code"] == "request_not_pending"


@pytest.mark.parametrize("decision", ["approve", "decline"])
def test_only_the_host_decides_requests(api_client, decision):
    plan = create_meetup()
    user = add_member(plan, status="requested")

    response = api_client(add_member(plan)).post(f"/plans/{plan.id}/requests/{user.id}/{decision}")

    assert response.status_code == 404


def test_host_sees_requests_oldest_first(api_client):
    plan = create_meetup()
    for name in ("Maya", "Sofia"):
        add_member(plan, UserFactory(first_name=name), status="requested")

    results = api_client(plan.host).get(f"/plans/{plan.id}/requests").json()["results"]

    assert [request["profile"]["firstName"] for request in results] == ["Maya", "Sofia"]


def test_member_cannot_list_requests(api_client):
    plan = create_meetup()

    assert api_client(add_member(plan)).get(f"/plans/{plan.id}/requests").status_code == 404


def test_leaving_reopens_a_full_plan(api_client):
    plan = create_meetup(capacity=2)

    api_client(add_member(plan)).post(f"/plans/{plan.id}/leave")

    plan.refresh_from_db()
    assert plan.state == "open"


def test_host_cannot_leave(api_client):
    plan = create_meetup()

    response = api_client(plan.host).post(f"/plans/{plan.id}/leave")

    assert response.json()["code"] == "host_cannot_leave"


def test_removed_member_loses_the_chat(api_client):
    plan = create_meetup()
    user = add_member(plan)

    api_client(plan.host).delete(f"/plans/{plan.id}/members/{user.id}")

    assert get_chat_member_ids(plan) == {plan.host_id}


def test_host_cannot_remove_herself(api_client):
    plan = create_meetup()

    response = api_client(plan.host).delete(f"/plans/{plan.id}/members/{plan.host_id}")

    assert response.status_code == 404


def test_confirmation_shows_to_the_group(api_client):
    plan = create_meetup()
    user = add_member(plan)

    api_client(user).post(f"/plans/{plan.id}/confirm")

    detail = api_client(plan.host).get(f"/plans/{plan.id}").json()
    assert detail["confirmedUserIds"] == [str(user.id)]


def test_pending_member_cannot_confirm(api_client):
    plan = create_meetup()

    response = api_client(add_member(plan, status="requested")).post(f"/plans/{plan.id}/confirm")

    assert response.json()["code"] == "not_attending"


def test_forty_first_request_of_a_day_is_refused(api_client):
    plan, user = create_meetup(), UserFactory()
    for _ in range(40):
        services.join_plan(user=user, plan_id=plan.id)
        services.leave_plan(user=user, plan_id=plan.id)

    assert api_client(user).post(f"/plans/{plan.id}/join").status_code == 429
