import json

import pytest

from posy.accounts.models import User
from posy.accounts.services import approve_verification, reject_verification
from posy.accounts.tests.factories import ModeratorFactory, UserFactory
from posy.accounts.tests.helpers import (
    create_applicant,
    create_photos,
    create_upload,
    create_verification,
)
from posy.common.errors import ApiError


@pytest.fixture
def user(db):
    return create_applicant()


def build_body(user):
    return {
        "selfieId": create_upload(user, "selfie").id,
        "idDocumentId": create_upload(user, "id_document").id,
    }


def approve(verification, photo_ids=()):
    return approve_verification(
        verification=verification, reviewer=ModeratorFactory(), photo_ids=photo_ids
    )


def reject(verification):
    return reject_verification(
        verification=verification, reviewer=ModeratorFactory(), reason="id_unreadable"
    )


def test_submission_puts_the_account_in_review(api_client, user):
    response = api_client(user).post("/me/verification", build_body(user))

    assert response.json()["state"] == "pending_review"


def test_repeated_request_costs_one_attempt(api_client, user):
    client, body = api_client(user), build_body(user)
    client.post("/me/verification", body)

    assert client.post("/me/verification", body).json()["verification"]["attemptsLeft"] == 3


def test_incomplete_profile_is_refused_with_its_missing_fields(api_client):
    user = User.objects.create(first_name="Ana")

    response = api_client(user).post("/me/verification", build_body(user))

    assert set(response.json()["fields"]) == {
        *("birthDate", "isWomanConfirmed", "photos", "interests"),
        *("vibe", "hasAcceptedGuidelines", "location"),
    }


def test_uploads_of_another_member_are_refused(api_client, user):
    response = api_client(user).post("/me/verification", build_body(UserFactory()))

    assert response.json()["code"] == "invalid_media"


@pytest.mark.parametrize("state", ["pending_review", "verified"])
def test_submitted_account_takes_no_submission(api_client, state):
    user = UserFactory(state=state)

    response = api_client(user).post("/me/verification", build_body(user))

    assert response.json()["code"] == "already_submitted"


def test_rejection_shows_its_reason_and_the_attempts_left(api_client, user):
    reject(create_verification(user))

    assert api_client(user).get("/me").json()["verification"] == {
        "status": "rejected",
        "reason": "id_unreadable",
        "attemptsLeft": 3,
    }


@pytest.mark.parametrize(("rejection_count", "expected_status"), [(3, 200), (4, 409)])
def test_four_submissions_are_allowed(api_client, user, rejection_count, expected_status):
    for _ in range(rejection_count):
        reject(create_verification(user))

    response = api_client(user).post("/me/verification", build_body(user))

    assert response.status_code == expected_status


def test_approval_verifies_the_member(api_client, user):
    approve(create_verification(user))

    assert api_client(user).get("/me").json()["state"] == "verified"


def test_approval_covers_only_the_photos_that_the_moderator_saw(user):
    verification = create_verification(user)
    reviewed_photo_ids = [photo.id for photo in user.photos.all()]
    create_photos(user, 1)

    approve(verification, photo_ids=reviewed_photo_ids)

    assert [photo.is_approved for photo in user.photos.all()] == [True, True, False]


@pytest.mark.parametrize("decide", [approve, reject])
def test_decision_deletes_the_documents_from_disk(
    user, decide, settings, django_capture_on_commit_callbacks
):
    verification = create_verification(user)

    with django_capture_on_commit_callbacks(execute=True):
        decide(verification)

    assert list((settings.MEDIA_ROOT / "verification").iterdir()) == []


def test_second_decision_is_refused(user):
    verification = create_verification(user)
    reject(verification)

    with pytest.raises(ApiError, match="is not pending"):
        approve(verification)


def test_approval_does_not_lift_a_ban(user):
    verification = create_verification(user)
    User.objects.update(state="banned")

    assert approve(verification).state == "banned"


def test_approval_notifies_the_open_app(user, published_events, django_capture_on_commit_callbacks):
    verification = create_verification(user)

    with django_capture_on_commit_callbacks(execute=True):
        approve(verification)

    [envelope] = published_events
    assert envelope.user_ids == [str(user.id)]
    assert json.loads(envelope.frame)["type"] == "account"
