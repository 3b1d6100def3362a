from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from posy.accounts.tests.factories import UserFactory
from posy.plans import services
from posy.plans.tests.factories import add_member, create_meetup, create_vibe_group, move_to_past

pytestmark = pytest.mark.django_db


def get_start(days):
    return timezone.now() + timedelta(days=days)


def fetch_titles(client, path="/plans", **query):
    return [plan["title"] for plan in client.get(path, query).json()["results"]]


@pytest.fixture
def viewer():
    return UserFactory()


@pytest.fixture
def client(api_client, viewer):
    return api_client(viewer)


def test_meetups_are_ordered_by_start(client):
    create_meetup(title="Later", starts_at=get_start(5))
    create_meetup(title="Sooner", starts_at=get_start(1))
    create_vibe_group()

    assert fetch_titles(client) == ["Sooner", "Later"]


def test_vibe_groups_are_ordered_by_distance(client):
    create_vibe_group(title="Far", lat=38.82)
    create_vibe_group(title="Near", lat=38.73)
    create_meetup()

    assert fetch_titles(client, vibeMode="true") == ["Near", "Far"]


def test_cancelled_and_started_plans_are_not_listed(client):
    cancelled_plan = create_meetup()
    services.cancel_plan(host=cancelled_plan.host, plan_id=cancelled_plan.id)
    move_to_past(create_meetup())

    assert fetch_titles(client) == []


@pytest.mark.parametrize(
    ("query", "expected"), [({}, ["24 km"]), ({"radiusKm": 27}, ["24 km", "26 km"])]
)
def test_radius_bounds_the_list(client, query, expected):
    create_meetup(title="24 km", lat=38.72, lng=-9.41)
    create_meetup(title="26 km", lat=38.95, lng=-9.14)

    assert fetch_titles(client, **query) == expected


def test_radius_spans_the_antimeridian(api_client):
    create_meetup(title="Taveuni", lat=-16.8, lng=-179.98)

    assert fetch_titles(api_client(UserFactory(lat=-16.8, lng=179.98))) == ["Taveuni"]


def test_category_filter_accepts_several(client):
    for category in ("brunch", "coffee", "travel"):
        create_meetup(title=category, category=category)

    assert fetch_titles(client, category=["brunch", "travel"]) == ["brunch", "travel"]


def test_date_filter_bounds_the_start(client):
    for days in (1, 3, 5):
        create_meetup(title=f"Day {days}", starts_at=get_start(days))

    titles = fetch_titles(client, startsAfter=get_start(2), startsBefore=get_start(4))

    assert titles == ["Day 3"]


def test_malformed_date_filter_is_refused(client):
    assert client.get("/plans", {"startsAfter": "soon"}).json()["fields"] == {
        "startsAfter": "invalid"
    }


@pytest.mark.parametrize(
    ("create", "query"), [(create_meetup, {}), (create_vibe_group, {"vibeMode": "true"})]
)
def test_pages_hold_each_plan_once(client, monkeypatch, create, query):
    monkeypatch.setattr("posy.plans.views.PLAN_PAGE_SIZE", 3)
    for index in range(5):
        create(title=str(index), lat=38.73 + index // 2 / 100)
    first_page = client.get("/plans", query).json()

    titles = fetch_titles(client, cursor=first_page["next"], **query)

    assert sorted([plan["title"] for plan in first_page["results"]] + titles) == list("01234")


def test_card_shows_the_host_and_two_members(client):
    plan = create_meetup(UserFactory(first_name="Host"))
    for name in ("First", "Second", "Third"):
        add_member(plan, UserFactory(first_name=name))

    members = client.get("/plans").json()["results"][0]["members"]

    assert [member["firstName"] for member in members] == ["Host", "First", "Second"]


def test_member_in_review_can_browse(api_client):
    create_meetup(title="Brunch")

    assert fetch_titles(api_client(UserFactory(state="pending_review"))) == ["Brunch"]


def test_plans_of_a_suspended_host_are_not_listed(client):
    create_meetup(UserFactory(suspended_until=get_start(1)))

    assert fetch_titles(client) == []


@pytest.mark.parametrize(
    ("tab", "expected"),
    [
        ("hosting", ["Hosted"]),
        ("joined", ["Joined", "Requested", "Group"]),
        ("past", ["Cancelled", "Past"]),
        ("upcoming", ["Hosted", "Joined"]),
    ],
)
def test_my_plans_tabs(client, viewer, tab, expected):
    create_meetup(viewer, title="Hosted")
    add_member(create_vibe_group(title="Group"), viewer)
    add_member(create_meetup(title="Joined"), viewer)
    add_member(create_meetup(title="Requested"), viewer, status="requested")
    add_member(create_meetup(title="Left"), viewer, status="left")
    add_member(create_meetup(title="Foreign"))
    move_to_past(create_meetup(viewer, title="Past"))
    services.cancel_plan(host=viewer, plan_id=create_meetup(viewer, title="Cancelled").id)

    assert fetch_titles(client, "/me/plans", tab=tab) == expected


def test_running_plan_stays_in_joined_until_it_is_past(client, viewer):
    plan = create_meetup(title="Trip", starts_at=get_start(1), ends_at=get_start(3))
    add_member(plan, viewer)

    with time_machine.travel(get_start(3) + timedelta(hours=5)):
        assert fetch_titles(client, "/me/plans", tab="joined") == ["Trip"]


def test_request_count_reaches_only_the_host(api_client, client):
    plan = create_meetup()
    add_member(plan, status="requested")

    host_count = api_client(plan.host).get(f"/plans/{plan.id}").json()["requestCount"]

    assert (host_count, client.get(f"/plans/{plan.id}").json()["requestCount"]) == (1, 0)


@pytest.mark.parametrize("size", [1, 4])
@pytest.mark.parametrize(
    ("path", "expected"),
    [("/plans", 4), ("/me/plans?tab=hosting", 4), ("/plans/{id}", 5), ("/plans/{id}/requests", 3)],
)
def test_query_count_is_constant(client, viewer, django_assert_num_queries, path, expected, size):
    for _ in range(size):
        plan = create_meetup(viewer)
    for _ in range(size):
        add_member(plan)
        add_member(plan, status="requested")

    with django_assert_num_queries(expected):
        client.get(path.format(id=plan.id))


def test_hosted_count_holds_only_plans_that_took_place(client):
    plan = create_meetup()
    move_to_past(create_meetup(plan.host))
    create_vibe_group(plan.host)

    assert client.get(f"/plans/{plan.id}").json()["host"]["hostedCount"] == 1
