from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import connection

from posy.accounts.tests.factories import UserFactory
from posy.discovery.models import Match, Swipe, SwipeQuota
from posy.discovery.tests.factories import post_swipe, set_used_quota

pytestmark = pytest.mark.django_db(transaction=True)


def post_likes_concurrently(clients_and_targets):
    """Return the sorted status codes."""
    barrier = Barrier(len(clients_and_targets))

    def post_like(client_and_target):
        barrier.wait()
        try:
            return post_swipe(*client_and_target).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(len(clients_and_targets)) as executor:
        return sorted(executor.map(post_like, clients_and_targets))


def test_simultaneous_likes_create_one_match(api_client):
    user, other_user = UserFactory.create_batch(2)

    post_likes_concurrently([(api_client(user), other_user), (api_client(other_user), user)])

    assert Match.objects.count() == 1


def test_concurrent_swipes_stop_at_the_quota(api_client):
    user = UserFactory()
    set_used_quota(user, 48)

    status_codes = post_likes_concurrently([(api_client(user), UserFactory()) for _ in range(5)])

    assert status_codes == [201, 201, 402, 402, 402]
    assert Swipe.objects.count() == 2


def test_concurrent_duplicates_count_once(api_client):
    user, target = UserFactory.create_batch(2)

    status_codes = post_likes_concurrently([(api_client(user), target) for _ in range(3)])

    assert status_codes == [200, 200, 201]
    assert SwipeQuota.objects.get().used == 1
