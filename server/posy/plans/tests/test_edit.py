from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from posy.chat.models import Channel
from posy.plans import services
from posy.plans.tests.factories import (
    add_member,
    create_meetup,
    create_vibe_group,
    get_notified_ids,
    move_to_past,
)

pytestmark = pytest.mark.django_db


def test_capacity_below_the_approved_count_is_refused(api_client):
    plan = create_meetup()
    add_member(plan)
    add_member(plan)

    response = api_client(plan.host).patch(f"/plans/{plan.id}", {"capacity": 2})

    assert response.json()["fields"] == {"capacity": "capacity_below_approved"}


def test_capacity_equal_to_the_approved_count_makes_the_plan_full(api_client):
    plan = create_meetup()
    add_member(plan)

    response = api_client(plan.host).patch(f"/plans/{plan.id}", {"capacity": 2})

    assert response.json()["state"] == "full"


def test_start_after_the_stored_end_is_refused(api_client):
    plan = create_meetup(ends_at=timezone.now() + timedelta(days=4))
    starts_at = plan.ends_at + timedelta(hours=1)

    response = api_client(plan.host).patch(f"/plans/{plan.id}", {"startsAt": starts_at})

    assert response.json()["fields"] == {"endsAt": "end_before_start"}


def test_started_plan_accepts_an_edit_that_repeats_its_start(api_client):
    plan = create_meetup()
    body = {"startsAt": plan.starts_at, "spotText": "Moved next door"}

    with time_machine.travel(plan.starts_at + timedelta(minutes=10)):
        response = api_client(plan.host).patch(f"/plans/{plan.id}", body)

    assert response.json()["spotText"] == "Moved next door"


def test_member_cannot_edit(api_client):
    plan = create_meetup()

    response = api_client(add_member(plan)).patch(f"/plans/{plan.id}", {"title": "Mine"})

    assert response.status_code == 404


def test_past_plan_cannot_be_edited(api_client):
    plan = create_meetup()
    move_to_past(plan)

    response = api_client(plan.host).patch(f"/plans/{plan.id}", {"title": "Later"})

    assert response.json()["code"] == "plan_closed"


def test_new_time_notifies_the_guests(notifications):
    plan = create_meetup()
    member = add_member(plan)
    changes = {"starts_at": plan.starts_at + timedelta(hours=1)}

    services.update_plan(host=plan.host, plan_id=plan.id, changes=changes)

    assert get_notified_ids(notifications, "plan_updated") == {member.id}


def test_new_description_notifies_nobody(notifications):
    plan = create_meetup()
    add_member(plan)

    services.update_plan(host=plan.host, plan_id=plan.id, changes={"description": "Bring cash"})

    assert notifications == []


def test_new_time_clears_confirmations():
    plan = create_meetup()
    services.confirm_attendance(user=add_member(plan), plan_id=plan.id)
    changes = {"starts_at": plan.starts_at + timedelta(hours=1)}

    services.update_plan(host=plan.host, plan_id=plan.id, changes=changes)

    assert not plan.memberships.filter(is_confirmed=True).exists()


def test_new_title_reaches_the_group_chat():
    plan = create_meetup()

    services.update_plan(host=plan.host, plan_id=plan.id, changes={"title": "Waffles"})

    assert Channel.objects.get(id=plan.channel_id).title == "Waffles"


def test_cancelling_notifies_members_and_pending_members(api_client, notifications):
    plan = create_meetup()
    expected = {add_member(plan, status=status).id for status in ("approved", "requested")}
    add_member(plan, status="left")

    api_client(plan.host).post(f"/plans/{plan.id}/cancel")

    assert get_notified_ids(notifications, "plan_cancelled") == expected


def test_repeated_cancel_notifies_once(notifications):
    plan = create_meetup()
    add_member(plan)
    services.cancel_plan(host=plan.host, plan_id=plan.id)

    services.cancel_plan(host=plan.host, plan_id=plan.id)

    assert len(notifications) == 1


@pytest.mark.parametrize(
    ("duration_hours", "elapsed_minutes", "expected"),
    [(None, 359, "open"), (None, 360, "past"), (2, 479, "open"), (2, 480, "past")],
)
def test_plan_is_past_six_hours_after_its_last_instant(duration_hours, elapsed_minutes, expected):
    starts_at = timezone.now().replace(microsecond=0) + timedelta(days=1)
    ends_at = starts_at + timedelta(hours=duration_hours) if duration_hours else None
    plan = create_meetup(starts_at=starts_at, ends_at=ends_at)

    with time_machine.travel(starts_at + timedelta(minutes=elapsed_minutes), tick=False):
        assert plan.state == expected


def test_chat_is_read_only_seven_days_after_the_plan_is_past():
    plan = create_meetup()

    assert plan.channel.read_only_at == plan.starts_at + timedelta(days=7, hours=6)


def test_vibe_group_is_never_past():
    plan = create_vibe_group()

    with time_machine.travel(timezone.now() + timedelta(days=3650)):
        assert plan.state == "open"
