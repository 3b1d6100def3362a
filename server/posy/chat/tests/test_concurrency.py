from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

import pytest
from django.db import connection

from posy.chat import services
from posy.chat.models import Message, Vote
from posy.chat.tests.factories import post_poll, post_text

pytestmark = pytest.mark.django_db(transaction=True)


def run_concurrently(*functions):
    barrier = Barrier(len(functions))

    def run(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))


def test_simultaneous_messages_get_consecutive_sequences(group, ana):
    messages = run_concurrently(*[lambda: post_text(group, ana)] * 4)

    assert sorted(message["sequence"] for message in messages) == [1, 2, 3, 4]


def test_simultaneous_retries_store_one_message(group, ana):
    fields = {"channel_id": group.id, "client_id": uuid4(), "kind": "text", "text": "Hello"}

    messages = run_concurrently(*[lambda: services.post_message(sender=ana, **fields)] * 4)

    assert [message["id"] for message in messages] == [Message.objects.get().id] * 4


def test_simultaneous_votes_of_one_member_count_once(group, ana):
    poll_id = post_poll(group, ana)["poll"]["id"]

    run_concurrently(
        lambda: services.set_vote(user=ana, poll_id=poll_id, option_index=0),
        lambda: services.set_vote(user=ana, poll_id=poll_id, option_index=1),
    )

    assert Vote.objects.count() == 1
