import json
from uuid import uuid4

import pytest

from posy.accounts.tests.factories import UserFactory
from posy.chat import services
from posy.chat.frames import decode_frame, handle_event
from posy.chat.tests.factories import create_group


@pytest.fixture
def ana(db):
    return UserFactory(first_name="Ana")


@pytest.fixture
def bea(db):
    return UserFactory(first_name="Bea")


@pytest.fixture
def cleo(db):
    return UserFactory(first_name="Cleo")


@pytest.fixture
def direct(ana, bea):
    return services.create_direct_channel(user_a=ana, user_b=bea)


@pytest.fixture
def group(ana, bea, cleo):
    """A meetup's chat, hosted by Ana."""
    return create_group(ana, bea, cleo)


@pytest.fixture
def commit(django_capture_on_commit_callbacks, published_events):
    """Return a context manager whose block publishes its events, as a commit would."""
    return lambda: django_capture_on_commit_callbacks(execute=True)


@pytest.fixture
def send_event(commit):
    """Return a function that handles a client frame of `user` and returns the answer."""

    def send(user, event_type, **fields):
        frame = json.dumps({"type": event_type, "clientId": uuid4(), **fields}, default=str)
        with commit():
            response = handle_event(user.id, decode_frame(frame))
        return response and json.loads(response)

    return send


@pytest.fixture
def send_text(send_event):
    def send(user, channel, text="Hello", **fields):
        return send_event(user, "message", channelId=channel.id, kind="text", text=text, **fields)

    return send


@pytest.fixture
def get_frames(published_events):
    """Return a function that lists the frames published to `user`, optionally of one type."""

    def get(user, event_type=None):
        frames = [json.loads(e.frame) for e in published_events if str(user.id) in e.user_ids]
        return [frame for frame in frames if event_type in (None, frame["type"])]

    return get


@pytest.fixture
def get_history(api_client):
    """Return a function that lists a chat's newest messages as `user` sees them."""
    return lambda user, channel: (
        api_client(user).get(f"/channels/{channel.id}/messages").json()["results"]
    )


@pytest.fixture
def get_summary(api_client):
    return lambda user, channel: api_client(user).get(f"/channels/{channel.id}").json()
