from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.helpers import create_photos, create_upload
from posy.chat.services import delete_own_message
from posy.discovery.tests.factories import create_mutual_match
from posy.media.services import open_media_file
from posy.moderation.models import Report
from posy.moderation.services.account_data import delete_account
from posy.moderation.services.blocks import create_block
from posy.moderation.tasks import delete_expired_report_evidence
from posy.moderation.tests.helpers import (
    create_message,
    file_report,
    list_stored_files,
    post_report,
    post_report_decision,
)
from posy.plans.tests.factories import create_meetup

pytestmark = pytest.mark.django_db


@pytest.fixture
def reporter():
    return UserFactory()


@pytest.fixture
def target():
    return UserFactory(first_name="Kim")


@pytest.fixture
def channel_id(reporter, target):
    return create_mutual_match(reporter, target).channel_id


def get_evidence_texts(report):
    return [message["text"] for message in report.evidence["messages"]]


def get_discover_ids(client):
    return [profile["id"] for profile in client.get("/discover").json()["results"]]


def test_report_stores_reason_and_note(api_client, reporter, target):
    response = post_report(api_client(reporter), target, note="Rude bio")

    report = Report.objects.get(id=response.json()["id"])
    assert (report.reason, report.note, report.status) == ("hate", "Rude bio", "open")


@pytest.mark.parametrize(("length", "expected_status"), [(500, 201), (501, 400)])
def test_note_is_limited_to_500_graphemes(api_client, reporter, target, length, expected_status):
    response = post_report(api_client(reporter), target, note="👩‍👩‍👧" * length)

    assert response.status_code == expected_status


def test_unknown_reason_is_refused(api_client, reporter, target):
    response = post_report(api_client(reporter), target, reason="boring")

    assert response.json()["fields"] == {"reason": "invalid_choice"}


def test_member_cannot_report_herself(api_client, reporter):
    assert post_report(api_client(reporter), reporter).status_code == 404


def test_report_21_of_a_day_returns_429(api_client, reporter, target):
    for _ in range(20):
        file_report(target, reporter)

    assert post_report(api_client(reporter), target).status_code == 429


@pytest.mark.parametrize("photo_count", [1, 6])
def test_query_count_is_independent_of_the_photo_count(
    reporter, target, django_assert_num_queries, photo_count
):
    create_photos(target, photo_count, is_approved=True)

    with django_assert_num_queries(8):
        file_report(target, reporter)


def test_message_report_copies_the_surrounding_messages(reporter, target, channel_id):
    create_message(channel_id, reporter, "Before")
    message = create_message(channel_id, target, "Insult")
    create_message(channel_id, reporter, "After")

    report = file_report(target, reporter, message_id=message.id)

    assert get_evidence_texts(report) == ["Before", "Insult", "After"]


def test_profile_report_copies_the_direct_chat(reporter, target, channel_id):
    create_message(channel_id, target, "Insult")

    assert get_evidence_texts(file_report(target, reporter)) == ["Insult"]


def test_plan_report_copies_the_plan_without_its_spot(reporter, target):
    plan = create_meetup(target, title="Party", description="Bring cash")

    report = file_report(target, reporter, plan_id=plan.id)

    expected = {"title": "Party", "description": "Bring cash", "area_name": "Alfama"}
    assert report.evidence["plan"] == expected


def test_plan_cannot_be_attributed_to_another_member(api_client, reporter, target):
    response = post_report(api_client(reporter), target, planId=str(create_meetup().id))

    assert response.status_code == 404


def test_message_of_another_chat_cannot_be_reported(api_client, target, channel_id):
    message = create_message(channel_id, target)

    response = post_report(api_client(UserFactory()), target, messageId=str(message.id))

    assert response.status_code == 404


def test_message_cannot_be_attributed_to_another_member(api_client, reporter, target, channel_id):
    message = create_message(channel_id, reporter)

    response = post_report(api_client(reporter), target, messageId=str(message.id))

    assert response.status_code == 404


def test_message_can_be_reported_after_its_sender_blocks(api_client, reporter, target, channel_id):
    message = create_message(channel_id, target)
    create_block(blocker=target, blocked_id=reporter.id)

    response = post_report(api_client(reporter), target, messageId=str(message.id))

    assert response.status_code == 201


def test_reported_photo_outlives_its_message(reporter, target, channel_id, run_commit_hooks):
    message = create_message(channel_id, target, kind="photo", media_id=create_upload(target).id)
    report = file_report(target, reporter, message_id=message.id)

    with run_commit_hooks():
        delete_own_message(user=target, message_id=message.id)

    with open_media_file(media_id=report.evidence["messages"][0]["media_id"]) as file:
        assert file.read(2) == b"\xff\xd8"


def test_profile_photos_outlive_the_account(target, run_commit_hooks):
    create_photos(target, 1, is_approved=True)
    report = file_report(target)

    with run_commit_hooks():
        delete_account(user=target)

    with open_media_file(media_id=report.evidence["photo_ids"][0]) as file:
        assert file.read(2) == b"\xff\xd8"


@pytest.mark.parametrize(("days", "expected_file_count"), [(89, 4), (90, 2)])
def test_evidence_files_are_deleted_90_days_after_review(
    console, settings, target, run_commit_hooks, days, expected_file_count
):
    create_photos(target, 1, is_approved=True)
    post_report_decision(console, [file_report(target)], "dismiss")

    with time_machine.travel(timezone.now() + timedelta(days=days)), run_commit_hooks():
        delete_expired_report_evidence()

    assert len(list_stored_files(settings)) == expected_file_count


def test_evidence_text_is_deleted_90_days_after_review(console, target):
    post_report_decision(console, [file_report(target, note="Rude")], "dismiss")

    with time_machine.travel(timezone.now() + timedelta(days=90)):
        delete_expired_report_evidence()

    assert Report.objects.values_list("evidence", "note").get() == (None, "")


def test_three_reporters_hide_the_target_from_discover(api_client, target):
    for _ in range(3):
        file_report(target)

    assert str(target.id) not in get_discover_ids(api_client(UserFactory()))


def test_three_reports_by_two_members_do_not_hide_the_target(api_client, reporter, target):
    file_report(target, reporter)
    file_report(target, reporter)
    file_report(target)

    assert str(target.id) in get_discover_ids(api_client(UserFactory()))


def test_dismissal_ends_the_auto_hide(api_client, console, target):
    reports = [file_report(target) for _ in range(3)]

    post_report_decision(console, reports, "dismiss")

    assert str(target.id) in get_discover_ids(api_client(UserFactory()))


def test_auto_hide_lasts_while_a_report_is_unreviewed(console, target):
    reports = [file_report(target) for _ in range(4)]

    post_report_decision(console, reports[:3], "dismiss")

    target.refresh_from_db()
    assert target.is_auto_hidden
