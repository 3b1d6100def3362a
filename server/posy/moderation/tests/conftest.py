from functools import partial

import pytest

from posy.accounts.tests.factories import ModeratorFactory
from posy.moderation.tests.helpers import create_console_client


@pytest.fixture
def moderator(db):
    return ModeratorFactory()


@pytest.fixture
def console(moderator):
    return create_console_client(moderator)


@pytest.fixture
def run_commit_hooks(django_capture_on_commit_callbacks):
    """A context manager that runs the `on_commit` callbacks registered inside it."""
    return partial(django_capture_on_commit_callbacks, execute=True)
