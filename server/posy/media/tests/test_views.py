from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from posy.accounts.tests.factories import UserFactory
from posy.common.rate_limits import UPLOADS, enforce_rate_limit
from posy.media.signing import get_media_url
from posy.media.tests.files import build_image, build_mp4, build_upload, build_wav


@pytest.fixture
def user(db):
    return UserFactory(state="onboarding")


@pytest.fixture
def post_upload(api_client, user):
    client = api_client(user)

    def post(kind="photo", content=None):
        body = {"file": build_upload(content), "kind": kind}
        return client.post("/media", body, format="multipart")

    return post


def test_heic_labelled_as_jpg_is_served_as_jpeg(client, post_upload):
    url = post_upload(content=build_image((64, 64), "HEIF")).json()["url"]

    response = client.get(url)

    assert (response["Content-Type"], response.content[:3]) == ("image/jpeg", b"\xff\xd8\xff")


@pytest.mark.parametrize("kind", ["selfie", "id_document"])
def test_verification_upload_has_no_url(post_upload, kind):
    body = post_upload(kind).json()

    assert (body["url"], body["thumbnailUrl"]) == (None, None)


@pytest.mark.parametrize("kind", ["selfie", "id_document"])
def test_signed_url_cannot_reach_a_verification_upload(client, post_upload, kind):
    media_id = post_upload(kind).json()["id"]

    assert client.get(get_media_url(media_id, "full")).status_code == 404


@pytest.mark.parametrize(("kind", "megabytes"), [("photo", 15), ("voice", 3)])
def test_oversized_file_is_refused(post_upload, kind, megabytes):
    response = post_upload(kind, bytes(megabytes * 1024 * 1024 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_101st_upload_is_refused(post_upload, user):
    for _ in range(100):
        enforce_rate_limit(UPLOADS, user.id)

    assert post_upload().status_code == 429


def test_upload_requires_a_session(api_client):
    body = {"file": build_upload(), "kind": "photo"}

    assert api_client().post("/media", body, format="multipart").status_code == 401


@pytest.mark.parametrize(
    ("original", "replacement"),
    [("signature=", "signature=0"), ("expires=", "expires=9"), ("expires=", "expires=x")],
)
def test_altered_url_is_not_found(client, post_upload, original, replacement):
    url = post_upload().json()["url"]

    assert client.get(url.replace(original, replacement)).status_code == 404


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23, 200), (48, 404)])
def test_url_expires(client, post_upload, elapsed_hours, expected_status):
    url = post_upload().json()["url"]

    with time_machine.travel(timezone.now() + timedelta(hours=elapsed_hours)):
        assert client.get(url).status_code == expected_status


@pytest.mark.parametrize(
    ("content", "expected"), [(build_mp4(1), "mp4"), (build_wav(1), "wav")], ids=["mp4", "wav"]
)
def test_voice_note_is_served_with_its_content_type(client, post_upload, content, expected):
    url = post_upload("voice", content).json()["url"]

    assert client.get(url)["Content-Type"] == f"audio/{expected}"


@pytest.mark.parametrize(
    ("range_header", "expected"),
    [
        ("bytes=0-1", (206, "bytes 0-1/8044", 2)),
        ("bytes=8000-", (206, "bytes 8000-8043/8044", 44)),
        ("bytes=8000-9999", (206, "bytes 8000-8043/8044", 44)),
        ("bytes=-4", (206, "bytes 8040-8043/8044", 4)),
        ("bytes=8044-", (416, "bytes */8044", 0)),
        ("bytes=0-1,4-5", (200, None, 8044)),
    ],
)
def test_range_selects_bytes(client, post_upload, range_header, expected):
    url = post_upload("voice", build_wav(1)).json()["url"]

    response = client.get(url, headers={"Range": range_header})

    assert (response.status_code, response.get("Content-Range"), len(response.content)) == expected
