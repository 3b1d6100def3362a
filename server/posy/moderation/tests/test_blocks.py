import pytest

from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.helpers import create_photos
from posy.discovery.tests.factories import create_mutual_match
from posy.moderation.services.blocks import create_block
from posy.moderation.tests.helpers import get_frames, get_notification_kinds
from posy.plans.tests.factories import add_member, create_meetup, get_status

pytestmark = pytest.mark.django_db

SAVEPOINT_QUERY_COUNT = 2


@pytest.fixture
def blocker():
    return UserFactory()


@pytest.fixture
def blocked():
    return UserFactory(first_name="Kim")


@pytest.fixture
def post_block(api_client, blocker, blocked):
    return lambda: api_client(blocker).post("/blocks", {"userId": str(blocked.id)})


def test_block_ends_the_match(post_block, blocker, blocked):
    match = create_mutual_match(blocker, blocked)

    post_block()

    match.refresh_from_db()
    assert match.state == "blocked"


def test_block_of_a_match_runs_11_queries(blocker, blocked, django_assert_num_queries):
    create_mutual_match(blocker, blocked)

    with django_assert_num_queries(11 + SAVEPOINT_QUERY_COUNT):
        create_block(blocker=blocker, blocked_id=blocked.id)


def test_block_removes_her_from_the_blockers_plan(post_block, blocker, blocked):
    plan = create_meetup(blocker)
    add_member(plan, blocked)

    post_block()

    assert get_status(plan, blocked) == "removed"


def test_block_returns_the_plans_that_both_still_attend(post_block, blocker, blocked):
    plan = create_meetup(title="Picnic")
    add_member(plan, blocker)
    add_member(plan, blocked)

    assert post_block().json() == {"sharedPlans": [{"id": str(plan.id), "title": "Picnic"}]}


def test_block_tells_both_apps_to_drop_the_other_member(
    post_block, blocker, blocked, published_events, run_commit_hooks
):
    with run_commit_hooks():
        post_block()

    dropped_ids = [
        get_frames(published_events, user, "user_unavailable")[0]["userId"]
        for user in (blocker, blocked)
    ]
    assert dropped_ids == [str(blocked.id), str(blocker.id)]


def test_blocked_member_is_not_notified(
    post_block, blocker, blocked, published_events, run_commit_hooks
):
    create_mutual_match(blocker, blocked)
    add_member(create_meetup(blocker), blocked)

    with run_commit_hooks():
        post_block()

    assert get_notification_kinds(published_events, blocked) == []


def test_repeated_block_stores_one_row(post_block, blocker):
    post_block()
    post_block()

    assert blocker.blocks_made.count() == 1


def test_blocking_back_succeeds_so_that_the_first_block_stays_unknown(post_block, blocker, blocked):
    create_block(blocker=blocked, blocked_id=blocker.id)

    assert post_block().status_code == 200


def test_member_in_review_cannot_be_found_by_blocking(api_client, blocker):
    applicant = UserFactory(state="pending_review", verified_at=None)

    response = api_client(blocker).post("/blocks", {"userId": str(applicant.id)})

    assert response.status_code == 404


def test_list_holds_only_her_own_blocks(api_client, blocker, blocked):
    create_block(blocker=blocker, blocked_id=blocked.id)
    create_block(blocker=UserFactory(), blocked_id=blocker.id)

    results = api_client(blocker).get("/blocks").json()["results"]

    assert [block["user"]["firstName"] for block in results] == ["Kim"]


def test_blocking_back_does_not_disclose_the_blockers_photo(api_client, blocker, blocked):
    create_photos(blocker, 1, is_approved=True)
    create_block(blocker=blocker, blocked_id=blocked.id)
    create_block(blocker=blocked, blocked_id=blocker.id)

    assert "/media/" not in api_client(blocked).get("/blocks").text


@pytest.mark.parametrize("block_count", [1, 10])
def test_list_runs_two_queries(api_client, blocker, django_assert_num_queries, block_count):
    for user in UserFactory.create_batch(block_count):
        create_block(blocker=blocker, blocked_id=user.id)
    client = api_client(blocker)

    with django_assert_num_queries(2):
        client.get("/blocks")


def test_unblock_shows_the_profile_again(api_client, blocker, blocked):
    create_block(blocker=blocker, blocked_id=blocked.id)
    client = api_client(blocker)

    client.delete(f"/blocks/{blocked.id}")

    assert client.get(f"/users/{blocked.id}").status_code == 200


def test_unblock_does_not_restore_the_match(api_client, blocker, blocked):
    match = create_mutual_match(blocker, blocked)
    create_block(blocker=blocker, blocked_id=blocked.id)

    api_client(blocker).delete(f"/blocks/{blocked.id}")

    match.refresh_from_db()
    assert match.state == "blocked"


def test_blocked_member_cannot_lift_the_block(api_client, blocker, blocked):
    create_block(blocker=blocker, blocked_id=blocked.id)

    api_client(blocked).delete(f"/blocks/{blocker.id}")

    assert blocker.blocks_made.count() == 1
