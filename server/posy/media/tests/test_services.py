from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.helpers import create_upload
from posy.common.errors import ApiError
from posy.media.models import MediaFile
from posy.media.services import attach_media_file, copy_media_files, open_media_file
from posy.media.tasks import delete_unattached_uploads
from posy.media.user_data import delete_user_data, export_user_data


@pytest.fixture
def user(db):
    return UserFactory()


def test_upload_is_attached_only_once(user):
    upload = create_upload(user)
    attach_media_file(owner_id=user.id, media_id=upload.id, kind="photo")

    with pytest.raises(ApiError, match="is not an unattached own upload"):
        attach_media_file(owner_id=user.id, media_id=upload.id, kind="photo")


def test_cleanup_deletes_only_old_unattached_uploads(user):
    create_upload(user)
    attached = attach_media_file(owner_id=user.id, media_id=create_upload(user).id, kind="photo")
    with time_machine.travel(timezone.now() + timedelta(hours=25)):
        recent = create_upload(user)

        delete_unattached_uploads()

    assert set(MediaFile.objects.all()) == {attached, recent}


def test_deletion_removes_every_file_from_disk(user, settings, django_capture_on_commit_callbacks):
    create_upload(user, "photo")
    create_upload(user, "selfie")

    with django_capture_on_commit_callbacks(execute=True):
        delete_user_data(user=user)

    assert [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()] == []


def test_copy_outlives_the_account(user, django_capture_on_commit_callbacks):
    [copy] = copy_media_files(media_ids=[create_upload(user).id]).values()

    with django_capture_on_commit_callbacks(execute=True):
        delete_user_data(user=user)

    with open_media_file(media_id=copy.id) as file:
        assert file.read(3) == b"\xff\xd8\xff"


def test_export_lists_only_own_uploads(user):
    upload = create_upload(user)
    create_upload(UserFactory())

    assert [entry["id"] for entry in export_user_data(user=user)["uploads"]] == [str(upload.id)]
