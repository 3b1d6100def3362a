from datetime import UTC, datetime, timedelta

import pytest

from posy.accounts.tests.factories import UserFactory
from posy.discovery.models import Swipe, SwipeQuota
from posy.discovery.tests.factories import SwipeFactory, post_swipe, set_used_quota

pytestmark = pytest.mark.django_db

NOW = datetime(2027, 1, 11, 20, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


def get_quota(client):
    return client.get("/discover").json()["quota"]


def change_time_zone(user, time_zone):
    user.time_zone = time_zone
    user.save()


def test_swipe_reports_the_remaining_quota_and_local_midnight(api_client):
    user = UserFactory(time_zone="America/Los_Angeles")

    response = post_swipe(api_client(user), UserFactory())

    assert response.json()["quota"] == {"remaining": 49, "resetsAt": "2027-01-12T08:00:00Z"}


def test_51st_swipe_returns_402(api_client):
    user = UserFactory()
    set_used_quota(user, 50)

    response = post_swipe(api_client(user), UserFactory())

    assert (response.status_code, response.json()["code"]) == (402, "swipe_limit_reached")
    assert not Swipe.objects.exists()


def test_duplicate_returns_200_when_the_quota_is_used(api_client):
    swipe = SwipeFactory()
    set_used_quota(swipe.from_user, 50)

    assert post_swipe(api_client(swipe.from_user), swipe.to_user).status_code == 200


def test_duplicate_costs_no_quota(api_client):
    swipe = SwipeFactory()

    response = post_swipe(api_client(swipe.from_user), swipe.to_user)

    assert response.json()["quota"]["remaining"] == 50


def test_undo_does_not_refund_the_quota(api_client):
    client, target = api_client(UserFactory()), UserFactory()
    post_swipe(client, target, "pass")

    client.delete(f"/swipes/{target.id}")

    assert SwipeQuota.objects.get().used == 1


def test_premium_member_has_no_limit(api_client):
    user = UserFactory()
    set_used_quota(user, 50)
    user.premium_until = NOW + timedelta(seconds=1)
    user.save()

    response = post_swipe(api_client(user), UserFactory())

    assert (response.status_code, response.json()["quota"]) == (201, None)


def test_limit_applies_once_premium_ends(api_client):
    user = UserFactory(premium_until=NOW)
    set_used_quota(user, 50)

    assert post_swipe(api_client(user), UserFactory()).status_code == 402


def test_quota_resets_at_local_midnight(api_client, time_machine):
    user = UserFactory(time_zone="Europe/Berlin")
    set_used_quota(user, 50)

    time_machine.move_to(datetime(2027, 1, 11, 23, tzinfo=UTC))

    assert get_quota(api_client(user)) == {"remaining": 50, "resetsAt": "2027-01-12T23:00:00Z"}


def test_time_zone_change_does_not_reset_the_quota(api_client):
    user = UserFactory(time_zone="Europe/Lisbon")
    set_used_quota(user, 50)

    change_time_zone(user, "Asia/Tokyo")

    assert get_quota(api_client(user)) == {"remaining": 0, "resetsAt": "2027-01-12T00:00:00Z"}


def test_earlier_time_zone_does_not_repeat_a_day(api_client, time_machine):
    user = UserFactory(time_zone="Europe/Lisbon")
    set_used_quota(user, 50)
    change_time_zone(user, "Atlantic/Azores")

    time_machine.move_to(datetime(2027, 1, 12, tzinfo=UTC))

    assert get_quota(api_client(user)) == {"remaining": 50, "resetsAt": "2027-01-13T01:00:00Z"}
