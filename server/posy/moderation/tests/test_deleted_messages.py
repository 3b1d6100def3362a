"""A message that its sender deleted is still evidence for 14 days."""

from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.helpers import create_upload
from posy.chat.services import delete_own_message
from posy.discovery.tests.factories import create_mutual_match
from posy.media.services import open_media_file
from posy.moderation.tests.helpers import create_message, file_report

pytestmark = pytest.mark.django_db


@pytest.fixture
def reporter():
    return UserFactory()


@pytest.fixture
def target():
    return UserFactory()


@pytest.fixture
def create_deleted_message(reporter, target, run_commit_hooks):
    channel_id = create_mutual_match(reporter, target).channel_id

    def create_and_delete(**fields):
        message = create_message(channel_id, target, "Insult", **fields)
        with run_commit_hooks():
            delete_own_message(user=target, message_id=message.id)
        return message

    return create_and_delete


def test_message_report_copies_the_deleted_text(reporter, target, create_deleted_message):
    report = file_report(target, reporter, message_id=create_deleted_message().id)

    [message] = report.evidence["messages"]
    assert (message["text"], message["is_deleted"]) == ("Insult", True)


@pytest.mark.parametrize(("elapsed_days", "expected"), [(13, ["Insult"]), (14, [])])
def test_profile_report_copies_the_deleted_text_for_14_days(
    reporter, target, create_deleted_message, elapsed_days, expected
):
    create_deleted_message()

    with time_machine.travel(timezone.now() + timedelta(days=elapsed_days)):
        report = file_report(target, reporter)

    assert [message["text"] for message in report.evidence["messages"]] == expected


def test_report_copies_the_deleted_photo(reporter, target, create_deleted_message):
    create_deleted_message(kind="photo", media_id=create_upload(target).id)

    report = file_report(target, reporter)

    with open_media_file(media_id=report.evidence["messages"][0]["media_id"]) as file:
        assert file.read(2) == b"\xff\xd8"


def test_console_marks_the_deleted_message(console, reporter, target, create_deleted_message):
    create_deleted_message()
    file_report(target, reporter)

    assert "Deleted by its sender" in console.get(f"/console/reports/{target.id}").text
