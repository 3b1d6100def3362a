import json
from datetime import UTC, datetime
from uuid import UUID

import pytest
import redis
from django.db import transaction
from djangorestframework_camel_case.util import camelize

from posy.common.camel_case import camelize_keys
from posy.common.event_broker import InMemoryEventBroker
from posy.common.realtime import batch_events, encode_frame, publish_event

USER_ID = UUID(int=1)


@pytest.fixture
def batches(transactional_db, monkeypatch):
    """Collect the list of envelopes of each call to the broker."""
    calls = []
    monkeypatch.setattr(InMemoryEventBroker, "publish", lambda _, batch: calls.append(batch))
    return calls


def test_frame_has_camel_case_keys_and_utc_instants():
    frame = encode_frame("example", {"starts_at": datetime(2027, 1, 11, tzinfo=UTC)})

    assert json.loads(frame) == {"type": "example", "startsAt": "2027-01-11T00:00:00Z"}


def test_camelize_keys_agrees_with_the_library():
    data = {"user_ids": [{"first_name": "a_b"}], "line_2": ({"is_muted": None},), "id": 1}

    assert camelize_keys(data) == camelize(data)


def test_event_waits_for_the_commit(batches):
    with transaction.atomic():
        publish_event([USER_ID], "account")
        count_before_commit = len(batches)

    assert (count_before_commit, len(batches)) == (0, 1)


def test_rolled_back_event_is_not_published(batches):
    with transaction.atomic():
        publish_event([USER_ID], "account")
        transaction.set_rollback(True)

    assert batches == []


def test_batched_events_are_published_together(batches):
    with batch_events():
        publish_event([USER_ID], "message")
        publish_event([USER_ID], "notification")

    assert [len(batch) for batch in batches] == [2]


def test_redis_outage_is_logged_instead_of_raised(transactional_db, monkeypatch, caplog):
    def refuse_connection(*arguments):
        raise redis.ConnectionError("Connection refused")

    monkeypatch.setattr(InMemoryEventBroker, "publish", refuse_connection)

    publish_event([USER_ID], "account")

    assert "event_count=1" in caplog.text
