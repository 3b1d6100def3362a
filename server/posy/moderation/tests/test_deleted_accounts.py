"""Deleting an account does not evade a ban, a suspension or the review of a report."""

from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from posy.accounts.models import BannedIdentity
from posy.accounts.tasks import delete_expired_identity_bans
from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.helpers import sign_in_with_email
from posy.moderation.errors import AlreadyDecidedError
from posy.moderation.services.account_data import delete_account
from posy.moderation.services.sanctions import reinstate_member
from posy.moderation.tests.helpers import file_report, post_report_decision, sanction_member

pytestmark = pytest.mark.django_db


@pytest.fixture
def member():
    return UserFactory(email="kim@example.com")


@pytest.fixture
def get_sign_up_status(api_client):
    return lambda: sign_in_with_email(api_client(), "kim@example.com").status_code


@pytest.fixture
def open_report(member):
    """A report whose target has since deleted her account."""
    report = file_report(member)
    delete_account(user=member)
    return report


def test_member_in_good_standing_leaves_no_identity(member):
    delete_account(user=member)

    assert not BannedIdentity.objects.exists()


def test_ban_refuses_sign_up(member, get_sign_up_status):
    delete_account(user=sanction_member(member, "ban"))

    assert get_sign_up_status() == 403


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(6, 403), (7, 200)])
def test_suspension_refuses_sign_up_until_it_ends(
    member, get_sign_up_status, elapsed_days, expected_status
):
    delete_account(user=sanction_member(member, "suspension", days=7))

    with time_machine.travel(timezone.now() + timedelta(days=elapsed_days)):
        assert get_sign_up_status() == expected_status


def test_identity_is_deleted_after_the_suspension(member):
    delete_account(user=sanction_member(member, "suspension", days=7))

    with time_machine.travel(timezone.now() + timedelta(days=7)):
        delete_expired_identity_bans()

    assert not BannedIdentity.objects.exists()


def test_open_report_refuses_sign_up(open_report, get_sign_up_status):
    assert get_sign_up_status() == 403


@pytest.mark.parametrize(("action", "expected_status"), [("dismiss", 200), ("ban", 403)])
def test_decision_on_the_report_determines_sign_up(
    console, open_report, get_sign_up_status, action, expected_status
):
    post_report_decision(console, [open_report], action)

    assert get_sign_up_status() == expected_status


def test_ban_leaves_the_account_deleted(console, member, open_report):
    post_report_decision(console, [open_report], "ban")

    member.refresh_from_db()
    assert (member.state, member.sanctions.get().kind) == ("deleted", "ban")


def test_ban_after_deletion_outlasts_an_earlier_suspension(member, get_sign_up_status):
    delete_account(user=sanction_member(member, "suspension", days=7))

    sanction_member(member, "ban")

    with time_machine.travel(timezone.now() + timedelta(days=8)):
        assert get_sign_up_status() == 403


def test_dismissal_keeps_an_earlier_ban(console, member, get_sign_up_status):
    report = file_report(member)
    delete_account(user=sanction_member(member, "ban"))

    post_report_decision(console, [report], "dismiss")

    assert get_sign_up_status() == 403


@pytest.mark.parametrize("kind", ["warning", "suspension"])
def test_deleted_member_can_only_be_banned(member, open_report, kind):
    with pytest.raises(AlreadyDecidedError):
        sanction_member(member, kind)


def test_reinstatement_allows_sign_up(moderator, member, get_sign_up_status):
    delete_account(user=sanction_member(member, "ban"))

    reinstate_member(moderator=moderator, member_id=member.id)

    assert get_sign_up_status() == 200


def test_reinstating_an_alias_account_keeps_the_ban_of_the_address(
    moderator, member, get_sign_up_status
):
    alias_account = sanction_member(UserFactory(email="kim+2@example.com"), "ban")
    delete_account(user=sanction_member(member, "ban"))

    reinstate_member(moderator=moderator, member_id=alias_account.id)

    assert get_sign_up_status() == 403
