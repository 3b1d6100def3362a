from types import SimpleNamespace

import pytest
from django.core.signals import request_finished, request_started
from django.db import close_old_connections

from posy.accounts.authentication import create_session_token
from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.helpers import create_photos, create_upload
from posy.chat.models import Channel
from posy.chat.tests.factories import post_poll
from posy.common import rate_limits
from posy.plans.models import MemberStatus
from posy.plans.tests.factories import add_member, create_meetup


@pytest.fixture(autouse=True)
def keep_connection_open():
    """The WSGI handler would otherwise close the connection that holds the test transaction."""
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    yield
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


@pytest.fixture(autouse=True)
def disable_rate_limits(settings):
    settings.DISABLED_RATE_LIMIT_SCOPES = [
        value.scope for value in vars(rate_limits).values() if type(value) is rate_limits.RateLimit
    ]


@pytest.fixture
def host(db):
    """A premium host, with the ids that let generated input reach past the lookups."""
    user = UserFactory(premium_until="2100-01-01T00:00Z")
    photo = create_photos(user, 3, is_approved=True)[0]
    plan = create_meetup(user)
    add_member(plan)
    applicant = add_member(plan, status=MemberStatus.REQUESTED)
    message = post_poll(Channel.objects.get(id=plan.channel_id), user, topic="spot")
    ids = {
        "channelId": plan.channel_id,
        "mediaId": create_upload(user).id,
        "messageId": message["id"],
        "photoId": photo.media_id,
        "planId": plan.id,
        "pollId": message["poll"]["id"],
        "replyToId": message["id"],
        "targetUserId": applicant.id,
        "toId": applicant.id,
        "userId": applicant.id,
    }
    return SimpleNamespace(
        id=user.id,
        token=create_session_token(user=user),
        ids={name: str(value) for name, value in ids.items()},
    )
