from datetime import UTC, date, datetime, timedelta

import pytest
from django.utils import timezone

from posy.accounts.models import Block
from posy.accounts.tests.factories import UserFactory
from posy.discovery.tests.factories import PremiumUserFactory, SwipeFactory

pytestmark = pytest.mark.django_db


def get_names(client, **query):
    return [profile["firstName"] for profile in client.get("/discover", query).json()["results"]]


def test_order_is_shared_interests_then_distance(api_client):
    UserFactory(first_name="One near", interests=["coffee", "yoga", "art"])
    UserFactory(first_name="Three far", lat=38.9)
    UserFactory(first_name="Three near", lat=38.73)
    UserFactory(first_name="None", interests=["film", "yoga", "art"])

    assert get_names(api_client(UserFactory())) == ["Three near", "Three far", "One near", "None"]


def test_profile_holds_a_rounded_distance_and_no_private_field(api_client):
    UserFactory(lat=38.74)

    [profile] = api_client(UserFactory()).get("/discover").json()["results"]

    assert profile["distanceKm"] == 3
    assert not {"lat", "lng", "birthDate", "email"} & set(profile)


@pytest.mark.parametrize(
    "fields",
    [
        {"state": "onboarding"},
        {"state": "pending_review"},
        {"state": "rejected"},
        {"state": "banned"},
        {"state": "deleted"},
        {"suspended_until": datetime(2100, 1, 1, tzinfo=UTC)},
        {"is_paused": True},
        {"is_auto_hidden": True},
        {"lat": None, "lng": None},
    ],
    ids=str,
)
def test_undiscoverable_member_is_excluded(api_client, fields):
    UserFactory(**fields)

    assert get_names(api_client(UserFactory())) == []


@pytest.mark.parametrize("action", ["like", "pass"])
def test_swiped_member_is_excluded(api_client, action):
    swipe = SwipeFactory(action=action)

    assert get_names(api_client(swipe.from_user)) == []


def test_block_excludes_in_both_directions(api_client):
    blocker, blocked = UserFactory.create_batch(2)
    Block.objects.create(blocker=blocker, blocked=blocked)

    assert (get_names(api_client(blocker)), get_names(api_client(blocked))) == ([], [])


def test_pending_member_can_browse(api_client):
    UserFactory(first_name="Maya")

    assert get_names(api_client(UserFactory(state="pending_review"))) == ["Maya"]


def test_default_radius_is_25_km(api_client):
    UserFactory(first_name="24.5 km", lat=38.94)
    UserFactory(first_name="25.6 km", lat=38.95)

    assert get_names(api_client(UserFactory())) == ["24.5 km"]


@pytest.mark.parametrize("lng", [179.99, -179.99])
def test_radius_crosses_the_180th_meridian(api_client, lng):
    UserFactory(first_name="Mere", lat=-16.8, lng=-lng)

    assert get_names(api_client(UserFactory(lat=-16.8, lng=lng))) == ["Mere"]


def test_radius_crosses_the_pole(api_client):
    UserFactory(first_name="Siv", lat=89.95, lng=-170)

    assert get_names(api_client(UserFactory(lat=89.95, lng=10))) == ["Siv"]


def test_age_filter_includes_both_limits(api_client, time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 12, tzinfo=UTC))
    UserFactory(first_name="24", birth_date=date(2002, 1, 12))
    UserFactory(first_name="25", birth_date=date(2002, 1, 11))
    UserFactory(first_name="30", birth_date=date(1996, 1, 12), lat=38.73)
    UserFactory(first_name="31", birth_date=date(1996, 1, 11))

    assert get_names(api_client(UserFactory()), minAge=25, maxAge=30) == ["25", "30"]


def test_age_filter_works_on_29_february(api_client, time_machine):
    time_machine.move_to(datetime(2028, 2, 29, 12, tzinfo=UTC))
    UserFactory(first_name="25", birth_date=date(2003, 2, 28))
    UserFactory(first_name="24", birth_date=date(2003, 3, 1))

    assert get_names(api_client(UserFactory()), minAge=25) == ["25"]


def test_interest_filter_keeps_members_with_any_of_the_interests(api_client):
    UserFactory(first_name="Yoga", interests=["yoga", "art", "film"])
    UserFactory(first_name="Coffee")

    assert get_names(api_client(PremiumUserFactory()), interests=["yoga", "wine"]) == ["Yoga"]


def test_vibe_filter_keeps_the_chosen_vibes(api_client):
    UserFactory(first_name="Cosy", vibe="cosy")
    UserFactory(first_name="Chill", vibe="chill")

    assert get_names(api_client(PremiumUserFactory()), vibes=["cosy", "social"]) == ["Cosy"]


def test_verified_recently_means_within_30_days(api_client):
    UserFactory(first_name="29 days", verified_at=timezone.now() - timedelta(days=29))
    UserFactory(first_name="31 days", verified_at=timezone.now() - timedelta(days=31))

    assert get_names(api_client(PremiumUserFactory()), verifiedRecently=True) == ["29 days"]


@pytest.mark.parametrize("query", ["interests=yoga", "vibes=cosy", "verifiedRecently=true"])
def test_premium_filter_returns_402_for_a_free_member(api_client, query):
    response = api_client(UserFactory()).get(f"/discover?{query}")

    assert (response.status_code, response.json()["code"]) == (402, "premium_required")


@pytest.mark.parametrize("query", ["radiusKm=101", "minAge=17", "vibes=loud", "cursor=1.2.3"])
def test_invalid_query_returns_400(api_client, query):
    response = api_client(UserFactory()).get(f"/discover?{query}")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_input")


def test_member_without_a_location_gets_409(api_client):
    response = api_client(UserFactory(lat=None, lng=None)).get("/discover")

    assert (response.status_code, response.json()["code"]) == (409, "location_required")


def test_cursor_continues_without_repeats(api_client):
    expected_ids = sorted(str(user.id) for user in UserFactory.create_batch(21))
    client = api_client(UserFactory())
    first_page = client.get("/discover").json()

    last_page = client.get("/discover", {"cursor": first_page["next"]}).json()

    profiles = first_page["results"] + last_page["results"]
    assert [profile["id"] for profile in profiles] == expected_ids
    assert last_page["next"] is None


@pytest.mark.parametrize("member_count", [1, 25])
def test_query_count_is_constant(api_client, django_assert_num_queries, member_count):
    UserFactory.create_batch(member_count)
    client = api_client(UserFactory())

    with django_assert_num_queries(5):
        client.get("/discover")
