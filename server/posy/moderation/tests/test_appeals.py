from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from posy.accounts.tests.factories import UserFactory
from posy.moderation.console.queues import APPEALS
from posy.moderation.services.appeals import create_appeal
from posy.moderation.tests.helpers import sanction_member

pytestmark = pytest.mark.django_db


@pytest.fixture
def member():
    return sanction_member(UserFactory(), "suspension")


@pytest.fixture
def appeal(member):
    return create_appeal(user=member, text="I am sorry.")


def test_restricted_member_has_no_appeal_at_first(api_client, member):
    assert api_client(member).get("/me/appeal").json() == {"appeal": None}


def test_new_appeal_is_open(api_client, member):
    response = api_client(member).post("/me/appeal", {"text": "I am sorry."})

    assert response.json()["appeal"]["status"] == "open"


def test_second_appeal_returns_409(api_client, member, appeal):
    response = api_client(member).post("/me/appeal", {"text": "Please."})

    assert (response.status_code, response.json()["code"]) == (409, "appeal_exists")


def test_unrestricted_member_cannot_appeal(api_client):
    response = api_client(UserFactory()).post("/me/appeal", {"text": "Please."})

    assert (response.status_code, response.json()["code"]) == (409, "not_restricted")


def test_blank_appeal_is_refused(api_client, member):
    response = api_client(member).post("/me/appeal", {"text": "  "})

    assert response.json()["fields"] == {"text": "blank"}


def test_accepted_appeal_reinstates_her(api_client, console, member, appeal):
    console.post(f"/console/appeals/{appeal.id}", {"action": "accept"})

    assert api_client(member).get("/me").json()["state"] == "verified"


def test_declined_appeal_is_shown_to_her(api_client, console, member, appeal):
    console.post(f"/console/appeals/{appeal.id}", {"action": "decline"})

    assert api_client(member).get("/me/appeal").json()["appeal"]["status"] == "declined"


def test_appeal_of_a_suspension_cannot_lift_a_later_ban(console, member, appeal):
    sanction_member(member, "ban")

    console.post(f"/console/appeals/{appeal.id}", {"action": "accept"})

    member.refresh_from_db()
    assert member.state == "banned"


def test_later_ban_can_be_appealed_again(api_client, member, appeal):
    sanction_member(member, "ban")

    assert api_client(member).post("/me/appeal", {"text": "Please."}).status_code == 201


def test_appeal_leaves_the_queue_when_the_suspension_ends(appeal):
    with time_machine.travel(timezone.now() + timedelta(days=7)):
        assert APPEALS.get_statistics().item_count == 0
