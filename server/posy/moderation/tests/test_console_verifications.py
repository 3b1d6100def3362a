import pytest

from posy.accounts.tests.factories import ModeratorFactory, UserFactory
from posy.accounts.tests.helpers import create_applicant, create_photos, create_verification
from posy.discovery.models import Match
from posy.discovery.tests.factories import SwipeFactory
from posy.moderation.models import AuditEntry
from posy.moderation.tests.helpers import (
    create_console_client,
    get_notices,
    get_notification_kinds,
    list_stored_files,
)

pytestmark = pytest.mark.django_db

APPROVAL = {"action": "approve"}
REJECTION = {"action": "reject", "reason": "id_unreadable"}


@pytest.fixture
def verification():
    return create_verification(create_applicant())


def get_review_path(verification):
    return f"/console/verifications/{verification.id}"


def get_state(verification):
    verification.user.refresh_from_db()
    return verification.user.state


def test_page_shows_the_stated_birth_date(console, verification):
    assert "15 June 1995" in console.get(get_review_path(verification)).text


def test_approval_verifies_the_member(console, verification):
    console.post(get_review_path(verification), APPROVAL)

    assert get_state(verification) == "verified"


def test_rejection_shows_her_the_reason(api_client, console, verification):
    console.post(get_review_path(verification), REJECTION)

    me = api_client(verification.user).get("/me").json()
    assert me["verification"]["reason"] == "id_unreadable"


def test_rejection_without_a_reason_changes_nothing(console, verification):
    console.post(get_review_path(verification), {"action": "reject"})

    assert get_state(verification) == "pending_review"


@pytest.mark.parametrize("decision", [APPROVAL, REJECTION])
def test_decision_deletes_selfie_and_id_from_disk(console, settings, run_commit_hooks, decision):
    applicant = create_applicant()
    expected_files = list_stored_files(settings)
    verification = create_verification(applicant)

    with run_commit_hooks():
        console.post(get_review_path(verification), decision)

    assert sorted(list_stored_files(settings)) == sorted(expected_files)


def test_approval_leaves_a_photo_that_the_moderator_did_not_see(console, verification):
    photo_ids = ",".join(str(photo.id) for photo in verification.user.photos.all())
    late_photos = create_photos(verification.user, 1)

    console.post(get_review_path(verification), {**APPROVAL, "photo_ids": photo_ids})

    assert list(verification.user.photos.filter(is_approved=False)) == late_photos


def test_approval_forms_the_matches_that_waited_for_it(console, verification):
    other_user = UserFactory()
    SwipeFactory(from_user=verification.user, to_user=other_user)
    SwipeFactory(from_user=other_user, to_user=verification.user)

    console.post(get_review_path(verification), APPROVAL)

    assert Match.objects.count() == 1


def test_approval_notifies_her(console, verification, published_events, run_commit_hooks):
    with run_commit_hooks():
        console.post(get_review_path(verification), APPROVAL)

    assert get_notification_kinds(published_events, verification.user) == ["verificationApproved"]


def test_decision_opens_the_next_item(console, verification):
    next_verification = create_verification(create_applicant())

    response = console.post(get_review_path(verification), APPROVAL, follow=True)

    assert response.request["PATH_INFO"] == get_review_path(next_verification)


def test_second_moderator_is_told_that_the_item_is_decided(console, verification):
    create_console_client(ModeratorFactory()).post(get_review_path(verification), APPROVAL)

    response = console.post(get_review_path(verification), REJECTION, follow=True)

    assert get_notices(response) == ["That one had already been decided, so nothing was changed."]


def test_next_item_skips_one_that_a_colleague_has_open(console, verification):
    next_verification = create_verification(create_applicant())
    create_console_client(ModeratorFactory()).get(get_review_path(verification))

    response = console.get("/console/verifications/next")

    assert response.url == get_review_path(next_verification)


def test_skip_opens_the_following_item(console, verification):
    next_verification = create_verification(create_applicant())

    response = console.get(f"/console/verifications/next?after={verification.id}")

    assert response.url == get_review_path(next_verification)


@pytest.mark.parametrize("image", ["selfie", "id"])
def test_image_is_never_cached(console, verification, image):
    response = console.get(f"{get_review_path(verification)}/{image}")

    assert response.getvalue().startswith(b"\xff\xd8")
    assert "no-store" in response["Cache-Control"]


def test_each_view_of_an_id_image_is_audited(console, moderator, verification):
    for _ in range(2):
        console.get(f"{get_review_path(verification)}/id").getvalue()

    entries = AuditEntry.objects.values_list("action", "moderator", "member")
    assert list(entries) == [("view_id_image", moderator.id, verification.user_id)] * 2


def test_id_image_is_not_found_after_the_decision(console, verification):
    console.post(get_review_path(verification), APPROVAL)

    assert console.get(f"{get_review_path(verification)}/id").status_code == 404
