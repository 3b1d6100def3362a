import pytest
from django.core.cache import cache
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from posy.accounts.authentication import create_session_token
from posy.common.blocked_terms import clear_term_cache
from posy.common.rate_limits import get_rate_limiter

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_storage(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    settings.INBOX_ROOT = tmp_path / "inbox"
    cache.clear()
    clear_term_cache()
    get_rate_limiter().storage.reset()


@pytest.fixture
def api_client(db):
    """Return a function that builds a client signed in as `user`, or an anonymous one."""

    def build_client(user=None):
        client = APIClient()
        if user is not None:
            client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session_token(user=user)}")
        return client

    return build_client


@pytest.fixture
def published_events(monkeypatch):
    """Collect each `Envelope` that is published after a commit."""
    envelopes = []
    monkeypatch.setattr("posy.common.realtime.publish_envelope", envelopes.append)
    return envelopes
