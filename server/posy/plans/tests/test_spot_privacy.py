import json

import pytest

from posy.accounts.tests.factories import UserFactory
from posy.chat.models import Message
from posy.plans import services
from posy.plans.tests.factories import SPOT_TEXT, add_member, create_meetup

pytestmark = pytest.mark.django_db

UNAPPROVED_STATUSES = ["invited", "waitlisted", "requested", "declined", "removed", "left"]


def test_non_member_sees_the_area_but_not_the_spot(api_client):
    plan = create_meetup()

    detail = api_client(UserFactory()).get(f"/plans/{plan.id}").json()

    assert (detail["areaName"], detail["spotText"], detail["channelId"]) == ("Alfama", None, None)


def test_approved_member_sees_the_spot(api_client):
    plan = create_meetup()

    assert api_client(add_member(plan)).get(f"/plans/{plan.id}").json()["spotText"] == SPOT_TEXT


@pytest.mark.parametrize("status", UNAPPROVED_STATUSES)
def test_no_response_to_an_unapproved_member_holds_the_spot(api_client, status):
    plan = create_meetup()
    client = api_client(add_member(plan, status=status))

    responses = [
        client.get("/plans"),
        client.get("/me/plans?tab=joined"),
        client.get(f"/plans/{plan.id}"),
        client.post(f"/plans/{plan.id}/join"),
    ]

    assert not any(SPOT_TEXT in response.content.decode() for response in responses)


def test_no_event_notification_or_message_holds_a_new_spot(
    published_events, django_capture_on_commit_callbacks
):
    plan = create_meetup()
    add_member(plan)
    add_member(plan, status="requested")

    with django_capture_on_commit_callbacks(execute=True):
        services.update_plan(host=plan.host, plan_id=plan.id, changes={"spot_text": "Rua Nova 7"})

    frames = " ".join(envelope.frame for envelope in published_events)
    assert "plan_updated" in frames
    assert "Rua Nova" not in frames + json.dumps(list(Message.objects.values("text", "content")))


def test_plan_update_reaches_the_group_and_the_removed_member(
    published_events, django_capture_on_commit_callbacks
):
    plan = create_meetup()
    member = add_member(plan)
    add_member(plan, status="left")

    with django_capture_on_commit_callbacks(execute=True):
        services.remove_member(host=plan.host, plan_id=plan.id, user_id=member.id)

    expected_frame = {"type": "plan_update", "planId": str(plan.id)}
    [envelope] = [item for item in published_events if json.loads(item.frame) == expected_frame]
    assert set(envelope.user_ids) == {str(plan.host_id), str(member.id)}
