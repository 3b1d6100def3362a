from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.helpers import create_applicant, create_verification
from posy.discovery.tests.factories import create_mutual_match
from posy.media.models import MediaFile
from posy.moderation.errors import AlreadyDecidedError
from posy.moderation.services.sanctions import reinstate_member
from posy.moderation.tests.helpers import get_disconnected_ids, get_frames, sanction_member
from posy.plans.tests.factories import create_meetup

pytestmark = pytest.mark.django_db


@pytest.fixture
def member():
    return UserFactory(email="kim@example.com")


def test_warning_is_shown_with_its_reason(api_client, member):
    sanction_member(member, "warning")

    assert api_client(member).get("/me").json()["warning"] == {"reason": "harassment"}


def test_acknowledged_warning_is_not_shown_again(api_client, member):
    client = api_client(sanction_member(member, "warning"))

    client.post("/me/warning/acknowledge")

    assert client.get("/me").json()["warning"] is None


@pytest.mark.parametrize("kind", ["suspension", "ban"])
def test_restriction_closes_her_sockets(member, published_events, run_commit_hooks, kind):
    with run_commit_hooks():
        sanction_member(member, kind)

    assert get_disconnected_ids(published_events) == {str(member.id)}


@pytest.mark.parametrize("kind", ["warning", "suspension", "ban"])
def test_sanction_reaches_the_open_app(member, published_events, run_commit_hooks, kind):
    with run_commit_hooks():
        sanction_member(member, kind)

    assert len(get_frames(published_events, member, "account")) == 1


@time_machine.travel("2027-03-01T10:00:00Z", tick=False)
def test_suspension_shows_its_reason_and_end(api_client, member):
    sanction_member(member, "suspension", days=3)

    restriction = api_client(member).get("/me").json()["restriction"]

    assert restriction == {"reason": "harassment", "endsAt": "2027-03-04T10:00:00Z"}


def test_suspension_ends_without_a_job(api_client, member):
    client = api_client(sanction_member(member, "suspension", days=3))

    with time_machine.travel(timezone.now() + timedelta(days=3)):
        assert client.get("/discover").status_code == 200


def test_ban_ends_her_matches(member):
    match = create_mutual_match(member, UserFactory())

    sanction_member(member, "ban")

    match.refresh_from_db()
    assert match.state == "unmatched"


def test_ban_cancels_her_upcoming_plans(member):
    plan = create_meetup(member)

    sanction_member(member, "ban")

    plan.refresh_from_db()
    assert plan.state == "cancelled"


def test_ban_during_review_deletes_selfie_and_id():
    applicant = create_applicant()
    create_verification(applicant)

    sanction_member(applicant, "ban")

    assert not MediaFile.objects.filter(kind__in=["selfie", "id_document"]).exists()


def test_banned_member_cannot_be_suspended(member):
    sanction_member(member, "ban")

    with pytest.raises(AlreadyDecidedError):
        sanction_member(member, "suspension")


@pytest.mark.parametrize("kinds", [["suspension"], ["ban"], ["suspension", "ban"]])
def test_reinstatement_restores_the_verified_state(moderator, member, kinds):
    for kind in kinds:
        sanction_member(member, kind)

    reinstate_member(moderator=moderator, member_id=member.id)

    member.refresh_from_db()
    assert member.current_state == "verified"


def test_reinstatement_does_not_verify_an_applicant(moderator):
    applicant = create_applicant()
    create_verification(applicant)
    sanction_member(applicant, "ban")

    reinstate_member(moderator=moderator, member_id=applicant.id)

    applicant.refresh_from_db()
    assert applicant.state == "rejected"
