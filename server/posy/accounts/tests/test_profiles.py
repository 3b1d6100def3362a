from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from posy.accounts.ages import compute_age
from posy.accounts.catalog import INTERESTS
from posy.accounts.models import Block, User
from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.helpers import create_photos
from posy.common.models import BlockedTerm

pytestmark = pytest.mark.django_db

FAMILY_EMOJI = "👩\u200d👩\u200d👧\u200d👦"


@pytest.fixture
def client(api_client):
    return api_client(User.objects.create(email="ana@example.com"))


@pytest.mark.parametrize(
    ("now", "expected_detail"),
    [
        (datetime(2027, 1, 12, 7, 30, tzinfo=UTC), "You must be 18+"),
        (datetime(2027, 1, 12, 8, 0, tzinfo=UTC), None),
    ],
    ids=["23:30_local", "midnight_local"],
)
def test_age_uses_the_local_date(client, now, expected_detail):
    with time_machine.travel(now, tick=False):
        response = client.patch(
            "/me", {"birthDate": "2009-01-12", "timeZone": "America/Los_Angeles"}
        )

    assert response.json().get("detail") == expected_detail


@pytest.mark.parametrize(("today", "expected"), [(date(2026, 2, 28), 17), (date(2026, 3, 1), 18)])
def test_29_february_birthday_counts_from_1_march(today, expected):
    assert compute_age(date(2008, 2, 29), today) == expected


@pytest.mark.parametrize(
    ("state", "expected_status"), [("rejected", 200), ("pending_review", 400), ("verified", 400)]
)
def test_birth_date_is_locked_from_submission(api_client, state, expected_status):
    response = api_client(UserFactory(state=state)).patch("/me", {"birthDate": "1962-05-04"})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("emoji_count", "expected_status"), [(300, 200), (301, 400)])
def test_bio_length_counts_graphemes(client, emoji_count, expected_status):
    assert client.patch("/me", {"bio": FAMILY_EMOJI * emoji_count}).status_code == expected_status


@pytest.mark.parametrize(("name", "expected"), [("Ana\u202e", "Ana"), ("ليلى", "ليلى")])
def test_name_loses_only_control_characters(client, name, expected):
    assert client.patch("/me", {"firstName": name}).json()["firstName"] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("firstName", " ", "blank"),
        ("firstName", "a" * 41, "too_long"),
        ("birthDate", "1900-01-01", "invalid_birth_date"),
        ("birthDate", "9999-01-01", "under_age"),
        ("isWomanConfirmed", False, "required"),
        ("hasAcceptedGuidelines", False, "required"),
        ("interests", INTERESTS[:2], "min_length"),
        ("interests", INTERESTS[:11], "max_length"),
        ("interests", ["tea", "tea", "tea"], "invalid"),
        ("interests", ["tea", "art", "unknown"], "invalid_choice"),
        ("vibe", "unknown", "invalid_choice"),
        ("language", "xx", "invalid_choice"),
        ("timeZone", "Europe/Unknown", "invalid"),
    ],
)
def test_invalid_value_is_refused_with_its_field(client, field, value, expected_code):
    assert client.patch("/me", {field: value}).json()["fields"] == {field: expected_code}


@pytest.mark.parametrize("field", ["firstName", "bio"])
def test_blocked_term_is_refused(client, field):
    BlockedTerm.objects.create(term="spam")

    assert client.patch("/me", {field: "Spam"}).json()["fields"] == {field: "blocked_term"}


def test_server_owned_fields_are_ignored(client):
    user = client.patch("/me", {"state": "verified", "premiumUntil": "2099-01-01T00:00Z"}).json()

    assert (user["state"], user["isPremium"]) == ("onboarding", False)


@pytest.mark.parametrize(("body", "expected"), [({"language": "es"}, 200), ({"bio": "Hi"}, 403)])
def test_banned_member_changes_only_device_settings(api_client, body, expected):
    assert api_client(UserFactory(state="banned")).patch("/me", body).status_code == expected


def test_unchanged_values_write_nothing(api_client):
    client = api_client(UserFactory())

    with CaptureQueriesContext(connection) as queries:
        client.patch("/me", {"language": "en", "interests": ["books", "coffee", "hiking"]})
        client.put("/me/location", {"lat": 38.721, "lng": -9.139, "cityName": "Lisbon"})

    assert [query for query in queries if query["sql"].startswith("UPDATE")] == []


def test_location_is_stored_rounded(client):
    client.put("/me/location", {"lat": 38.722252, "lng": -9.139337})

    stored = User.objects.values_list("lat", "lng", "location_geohash").get()
    assert stored == (38.72, -9.14, "eycs20")


def test_21st_location_change_is_refused(client):
    for lat in range(20):
        client.put("/me/location", {"lat": lat, "lng": 0})

    assert client.put("/me/location", {"lat": 50, "lng": 0}).status_code == 429


def test_me_describes_a_suspension(api_client):
    user = UserFactory(suspended_until=datetime(2099, 1, 1, tzinfo=UTC), restriction_reason="hate")

    me = api_client(user).get("/me").json()

    assert me["state"] == "suspended"
    assert me["restriction"] == {"reason": "hate", "endsAt": "2099-01-01T00:00:00Z"}


def test_me_takes_three_queries(api_client, django_assert_num_queries):
    user = UserFactory()
    create_photos(user, 6)
    client = api_client(user)

    with django_assert_num_queries(3):
        client.get("/me")


@time_machine.travel(datetime(2027, 1, 11, tzinfo=UTC))
def test_profile_holds_no_birth_date_or_coordinates(api_client):
    other = UserFactory(lat=38.74, interests=["coffee", "tea", "art"])

    assert api_client(UserFactory()).get(f"/users/{other.id}").json() == {
        "id": str(other.id),
        "firstName": "Ana",
        "age": 31,
        "bio": "New in town.",
        "vibe": "chill",
        "interests": ["coffee", "tea", "art"],
        "sharedInterests": ["coffee"],
        "photos": [],
        "distanceKm": 3,
    }


@pytest.mark.parametrize("state", ["onboarding", "pending_review", "rejected", "banned", "deleted"])
def test_unverified_profile_is_not_found(api_client, state):
    assert api_client(UserFactory()).get(f"/users/{UserFactory(state=state).id}").status_code == 404


@pytest.mark.parametrize(("remaining_hours", "expected_status"), [(1, 404), (-1, 200)])
def test_profile_is_hidden_while_suspended(api_client, remaining_hours, expected_status):
    other = UserFactory(suspended_until=timezone.now() + timedelta(hours=remaining_hours))

    assert api_client(UserFactory()).get(f"/users/{other.id}").status_code == expected_status


def test_block_hides_profiles_in_both_directions(api_client):
    blocker, blocked = UserFactory.create_batch(2)
    Block.objects.create(blocker=blocker, blocked=blocked)

    assert api_client(blocker).get(f"/users/{blocked.id}").status_code == 404
    assert api_client(blocked).get(f"/users/{blocker.id}").status_code == 404
