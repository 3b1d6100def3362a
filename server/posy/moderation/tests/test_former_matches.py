from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from posy.accounts.tests.factories import UserFactory
from posy.discovery.tests.factories import create_mutual_match
from posy.moderation.services.account_data import delete_account
from posy.moderation.services.blocks import create_block
from posy.moderation.tests.helpers import sanction_member

pytestmark = pytest.mark.django_db


@pytest.fixture
def member():
    return UserFactory(first_name="Ana")


@pytest.fixture
def friend(member):
    friend = UserFactory(first_name="Kim")
    create_mutual_match(member, friend)
    return friend


@pytest.fixture
def list_former_matches(api_client):
    return lambda user: api_client(user).get("/reports/former-matches").json()["results"]


def test_active_match_is_not_listed(list_former_matches, member, friend):
    assert list_former_matches(member) == []


def test_each_side_of_an_unmatch_lists_the_other(api_client, list_former_matches, member, friend):
    api_client(friend).delete(f"/matches/{member.id}")

    names = [list_former_matches(user)[0]["firstName"] for user in (member, friend)]
    assert names == ["Kim", "Ana"]


@pytest.mark.parametrize("cause", ["unmatch", "block", "ban"])
def test_entry_is_the_same_for_every_cause(api_client, list_former_matches, member, friend, cause):
    end_match_by_cause = {
        "unmatch": lambda: api_client(friend).delete(f"/matches/{member.id}"),
        "block": lambda: create_block(blocker=friend, blocked_id=member.id),
        "ban": lambda: sanction_member(friend, "ban"),
    }

    with time_machine.travel("2027-03-01T10:00:00Z", tick=False):
        end_match_by_cause[cause]()
        entries = list_former_matches(member)

    expected = {"userId": str(friend.id), "firstName": "Kim", "endedAt": "2027-03-01T10:00:00Z"}
    assert entries == [expected]


def test_block_after_an_unmatch_leaves_the_entry_unchanged(
    api_client, list_former_matches, member, friend
):
    api_client(friend).delete(f"/matches/{member.id}")
    expected = list_former_matches(member)

    create_block(blocker=friend, blocked_id=member.id)

    assert list_former_matches(member) == expected


def test_deleted_member_is_not_listed(list_former_matches, member, friend):
    delete_account(user=friend)

    assert list_former_matches(member) == []


def test_match_leaves_the_list_after_90_days(list_former_matches, member, friend):
    create_block(blocker=friend, blocked_id=member.id)

    with time_machine.travel(timezone.now() + timedelta(days=90)):
        assert list_former_matches(member) == []
