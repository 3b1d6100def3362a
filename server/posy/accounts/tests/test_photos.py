import pytest

from posy.accounts.services import approve_photo, reject_photo
from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.helpers import create_photos, create_upload
from posy.media.models import MediaFile


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def client(api_client, user):
    return api_client(user)


@pytest.fixture
def get_public_media_ids(api_client, user):
    viewer = api_client(UserFactory())
    return lambda: [photo["id"] for photo in viewer.get(f"/users/{user.id}").json()["photos"]]


def post_photo(client, upload):
    return client.post("/me/photos", {"mediaId": upload.id})


def test_new_photo_is_in_review_for_its_owner(client, user):
    photos = post_photo(client, create_upload(user)).json()["photos"]

    assert [photo["isApproved"] for photo in photos] == [False]


def test_others_see_only_approved_photos(user, get_public_media_ids):
    _, approved = create_photos(user, 2)

    approve_photo(photo=approved)

    assert get_public_media_ids() == [str(approved.media_id)]


def test_rejected_photo_leaves_the_public_profile(user, get_public_media_ids):
    rejected, kept = create_photos(user, 2, is_approved=True)

    reject_photo(photo=rejected)

    assert get_public_media_ids() == [str(kept.media_id)]


def test_repeated_request_adds_one_photo(client, user):
    upload = create_upload(user)
    post_photo(client, upload)

    assert len(post_photo(client, upload).json()["photos"]) == 1


def test_upload_of_another_member_is_refused(client):
    assert post_photo(client, create_upload(UserFactory())).json()["code"] == "invalid_media"


def test_id_document_cannot_become_a_photo(client, user):
    assert post_photo(client, create_upload(user, "id_document")).json()["code"] == "invalid_media"


def test_seventh_photo_is_refused(client, user):
    create_photos(user, 6)

    assert post_photo(client, create_upload(user)).json()["code"] == "too_many_photos"


def test_reordering_changes_the_public_order(client, user, get_public_media_ids):
    first, second = create_photos(user, 2, is_approved=True)

    client.put("/me/photos", {"photoIds": [second.id, first.id]})

    assert get_public_media_ids() == [str(second.media_id), str(first.media_id)]


def test_order_must_list_every_photo(client, user):
    first, _ = create_photos(user, 2)

    response = client.put("/me/photos", {"photoIds": [first.id, first.id]})

    assert response.json()["code"] == "photos_changed"


def test_removing_a_photo_deletes_its_media(client, user):
    photo, *_ = create_photos(user, 3, is_approved=True)

    client.delete(f"/me/photos/{photo.id}")

    assert not MediaFile.objects.filter(id=photo.media_id).exists()


def test_last_approved_photo_cannot_be_removed(client, user):
    [approved] = create_photos(user, 1, is_approved=True)
    create_photos(user, 2)

    assert client.delete(f"/me/photos/{approved.id}").json()["code"] == "last_approved_photo"


@pytest.mark.parametrize(("state", "expected_status"), [("onboarding", 200), ("verified", 409)])
def test_submitted_profile_keeps_two_photos(api_client, state, expected_status):
    user = UserFactory(state=state)
    photo, _ = create_photos(user, 2)

    assert api_client(user).delete(f"/me/photos/{photo.id}").status_code == expected_status


def test_photo_of_another_member_is_not_found(client):
    photo, *_ = create_photos(UserFactory(), 3)

    assert client.delete(f"/me/photos/{photo.id}").status_code == 404
