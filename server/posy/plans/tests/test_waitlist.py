from datetime import timedelta

import pytest
import time_machine

from posy.accounts.models import Block
from posy.accounts.tests.factories import UserFactory
from posy.plans import services
from posy.plans.tests.factories import add_member, create_meetup, get_notified_ids, get_status

pytestmark = pytest.mark.django_db


def create_full_plan(*, capacity=2, waitlist_size=2, **fields):
    plan = create_meetup(capacity=capacity, **fields)
    members = [add_member(plan) for _ in range(capacity - 1)]
    waitlist = [add_member(plan, status="waitlisted") for _ in range(waitlist_size)]
    return plan, members, waitlist


def get_statuses(plan, users):
    return [get_status(plan, user) for user in users]


def test_waitlist_reports_the_position(api_client):
    plan, _, _ = create_full_plan()

    response = api_client(UserFactory()).post(f"/plans/{plan.id}/waitlist")

    assert (response.json()["myStatus"], response.json()["waitlistPosition"]) == ("waitlisted", 3)


def test_repeated_waitlist_call_keeps_the_position(api_client):
    plan, _, waitlist = create_full_plan()

    response = api_client(waitlist[0]).post(f"/plans/{plan.id}/waitlist")

    assert response.json()["waitlistPosition"] == 1


def test_waitlist_call_joins_when_a_seat_is_free(api_client):
    plan = create_meetup()

    response = api_client(UserFactory()).post(f"/plans/{plan.id}/waitlist")

    assert response.json()["myStatus"] == "requested"


def test_free_seat_goes_to_the_first_member_of_an_auto_approve_plan():
    plan, members, waitlist = create_full_plan(auto_approve=True)

    services.leave_plan(user=members[0], plan_id=plan.id)

    assert get_statuses(plan, waitlist) == ["approved", "waitlisted"]


def test_free_seat_turns_the_first_member_into_a_request():
    plan, members, waitlist = create_full_plan()

    services.leave_plan(user=members[0], plan_id=plan.id)

    assert get_statuses(plan, waitlist) == ["requested", "waitlisted"]


def test_promoted_member_is_notified(notifications):
    plan, members, waitlist = create_full_plan()

    services.leave_plan(user=members[0], plan_id=plan.id)

    assert get_notified_ids(notifications, "plan_waitlist_requested") == {waitlist[0].id}


def test_declining_a_promoted_member_promotes_the_next():
    plan, members, waitlist = create_full_plan()
    services.leave_plan(user=members[0], plan_id=plan.id)

    services.decline_join_request(host=plan.host, plan_id=plan.id, user_id=waitlist[0].id)

    assert get_statuses(plan, waitlist) == ["declined", "requested"]


def test_one_free_seat_promotes_one_member_across_edits():
    plan, members, waitlist = create_full_plan()
    services.leave_plan(user=members[0], plan_id=plan.id)

    services.update_plan(host=plan.host, plan_id=plan.id, changes={"title": "Waffles"})

    assert get_statuses(plan, waitlist) == ["requested", "waitlisted"]


def test_raised_capacity_promotes_one_member_per_seat():
    plan, _, waitlist = create_full_plan(waitlist_size=3, auto_approve=True)

    services.update_plan(host=plan.host, plan_id=plan.id, changes={"capacity": 4})

    assert get_statuses(plan, waitlist) == ["approved", "approved", "waitlisted"]


def test_member_blocked_by_an_attendee_is_skipped():
    plan, members, waitlist = create_full_plan(capacity=3, auto_approve=True)
    Block.objects.create(blocker=members[1], blocked=waitlist[0])

    services.leave_plan(user=members[0], plan_id=plan.id)

    assert get_statuses(plan, waitlist) == ["left", "approved"]


def test_nobody_is_promoted_after_the_start():
    plan, members, waitlist = create_full_plan(auto_approve=True)

    with time_machine.travel(plan.starts_at + timedelta(minutes=1)):
        services.leave_plan(user=members[0], plan_id=plan.id)

    assert get_statuses(plan, waitlist) == ["waitlisted", "waitlisted"]
