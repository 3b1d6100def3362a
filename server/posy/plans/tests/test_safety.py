import pytest

from posy.accounts.models import Block
from posy.accounts.tests.factories import UserFactory
from posy.plans import services
from posy.plans.tests.factories import (
    add_member,
    create_meetup,
    create_vibe_group,
    get_chat_member_ids,
    get_notified_ids,
    get_status,
    move_to_past,
)
from posy.plans.user_data import delete_user_data, export_user_data

pytestmark = pytest.mark.django_db


def block_user(blocker, blocked):
    Block.objects.create(blocker=blocker, blocked=blocked)
    return services.apply_block(blocker=blocker, blocked=blocked)


def ban_user(user):
    user.state = "banned"
    user.save()
    services.withdraw_user(user=user)


def test_block_removes_the_member_from_the_blocker_plans():
    plan = create_meetup()
    member = add_member(plan)

    block_user(plan.host, member)

    assert (get_status(plan, member), get_chat_member_ids(plan)) == ("removed", {plan.host_id})


def test_blocking_a_host_leaves_her_plans():
    plan = create_meetup()
    member = add_member(plan)

    block_user(member, plan.host)

    assert get_status(plan, member) == "left"


def test_block_notifies_nobody(notifications):
    plan = create_meetup()

    block_user(plan.host, add_member(plan))

    assert notifications == []


@pytest.mark.parametrize("is_host_the_blocker", [True, False])
def test_block_hides_the_host_plans(api_client, is_host_the_blocker):
    plan = create_meetup()
    member = add_member(plan)
    block_user(*((plan.host, member) if is_host_the_blocker else (member, plan.host)))
    client = api_client(member)

    assert client.get(f"/plans/{plan.id}").status_code == 404
    assert client.get("/plans").json()["results"] == []


def test_block_keeps_both_in_a_third_member_plan_and_reports_it():
    plan = create_meetup()
    blocker, blocked = add_member(plan), add_member(plan)

    shared_plans = block_user(blocker, blocked)

    assert shared_plans == [plan]
    assert get_chat_member_ids(plan) == {plan.host_id, blocker.id, blocked.id}


@pytest.mark.parametrize("viewer_index", [0, 1])
def test_block_hides_each_avatar_from_the_other(api_client, viewer_index):
    plan = create_meetup()
    pair = [add_member(plan), add_member(plan)]
    block_user(*pair)

    members = api_client(pair[viewer_index]).get(f"/plans/{plan.id}").json()["members"]

    assert [member["id"] for member in members] == [str(plan.host_id), str(pair[viewer_index].id)]


def test_blocker_is_warned_before_she_joins(api_client):
    plan, blocker = create_meetup(), UserFactory()
    block_user(blocker, add_member(plan))

    assert api_client(blocker).get(f"/plans/{plan.id}").json()["hasBlockedMember"] is True


def test_blocked_member_is_not_warned(api_client):
    plan, blocked = create_meetup(), UserFactory()
    block_user(add_member(plan), blocked)

    assert api_client(blocked).get(f"/plans/{plan.id}").json()["hasBlockedMember"] is False


def test_blocked_member_gets_a_neutral_refusal(api_client):
    plan, blocked = create_meetup(), UserFactory()
    block_user(add_member(plan), blocked)

    response = api_client(blocked).post(f"/plans/{plan.id}/join")

    assert (response.status_code, response.json()["code"]) == (409, "plan_unavailable")


def test_request_from_before_a_block_cannot_be_approved(api_client):
    plan = create_meetup()
    blocked = add_member(plan, status="requested")
    block_user(add_member(plan), blocked)

    response = api_client(plan.host).post(f"/plans/{plan.id}/requests/{blocked.id}/approve")

    assert response.json()["code"] == "request_not_approvable"


def test_ban_cancels_upcoming_plans_with_notice(notifications):
    plan = create_meetup()
    member = add_member(plan)

    ban_user(plan.host)

    assert get_notified_ids(notifications, "plan_cancelled") == {member.id}


def test_member_reads_the_cancelled_plan_of_a_banned_host(api_client):
    plan = create_meetup()
    member = add_member(plan)
    ban_user(plan.host)

    detail = api_client(member).get(f"/plans/{plan.id}").json()

    assert (detail["state"], detail["host"]) == ("cancelled", None)


def test_ban_keeps_past_plans():
    plan = create_meetup()
    move_to_past(plan)

    ban_user(plan.host)

    plan.refresh_from_db()
    assert plan.state == "past"


def test_ban_passes_her_seat_to_the_waitlist():
    plan = create_meetup(capacity=2, auto_approve=True)
    member, waitlisted = add_member(plan), add_member(plan, status="waitlisted")

    ban_user(member)

    assert get_chat_member_ids(plan) == {plan.host_id, waitlisted.id}


def test_vibe_group_passes_to_the_longest_standing_member(api_client):
    group = create_vibe_group()
    first_member = add_member(group)
    add_member(group)

    ban_user(group.host)

    detail = api_client(first_member).get(f"/plans/{group.id}").json()
    assert (detail["myRole"], detail["approvedCount"]) == ("host", 2)


def test_new_host_does_not_inherit_a_member_whom_she_blocked():
    group = create_vibe_group()
    successor = add_member(group)
    block_user(successor, add_member(group))

    ban_user(group.host)

    assert get_chat_member_ids(group) == {successor.id}


def test_vibe_group_without_a_successor_closes():
    group = create_vibe_group()

    ban_user(group.host)

    group.refresh_from_db()
    assert group.state == "cancelled"


def test_deletion_removes_past_memberships():
    plan = create_meetup()
    member = add_member(plan)
    move_to_past(plan)

    delete_user_data(user=member)

    plan.refresh_from_db()
    assert (plan.approved_count, member.plan_memberships.count()) == (1, 0)


def test_deletion_erases_the_spot_and_pin_of_her_plans():
    plan = create_meetup(description="At my home")

    delete_user_data(user=plan.host)

    plan.refresh_from_db()
    assert (plan.description, plan.spot_text, plan.lat, plan.lng) == ("", "", None, None)


def test_export_holds_no_spot_of_a_plan_that_she_only_requested():
    plan = create_meetup()

    data = export_user_data(user=add_member(plan, status="requested"))

    assert [membership["status"] for membership in data["plan_memberships"]] == ["requested"]
    assert plan.spot_text not in str(data)


def test_removed_plan_is_cancelled_and_blanked():
    plan = create_meetup(description="Offensive text")

    services.remove_plan(plan_id=plan.id)

    plan.refresh_from_db()
    assert (plan.state, plan.description) == ("cancelled", "")
