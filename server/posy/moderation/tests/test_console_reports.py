import pytest

from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.helpers import create_photos
from posy.common.models import BlockedTerm
from posy.discovery.tests.factories import create_mutual_match
from posy.moderation.console.queues import MESSAGES, PHOTOS
from posy.moderation.models import AuditEntry, Report
from posy.moderation.services.account_data import delete_account
from posy.moderation.tests.helpers import (
    create_message,
    file_report,
    get_notices,
    get_notification_kinds,
    post_report_decision,
)
from posy.plans.tests.factories import create_meetup

pytestmark = pytest.mark.django_db

MARKUP = "<b>bold</b>"


@pytest.fixture
def target():
    return UserFactory(first_name="Kim")


@pytest.fixture
def flagged_message(target):
    BlockedTerm.objects.create(term="gift card")
    channel_id = create_mutual_match(target, UserFactory()).channel_id
    return create_message(channel_id, target, "Send a Gift Card")


def test_auto_hidden_member_comes_before_an_older_report(console, target):
    file_report(UserFactory())
    for _ in range(3):
        file_report(target)

    assert console.get("/console/reports/next").url == f"/console/reports/{target.id}"


def test_member_text_is_escaped(console):
    reporter, target = UserFactory.create_batch(2, first_name=MARKUP, bio=MARKUP, city_name=MARKUP)
    create_message(create_mutual_match(reporter, target).channel_id, target, MARKUP)
    file_report(target, reporter, note=MARKUP)
    plan = create_meetup(target, title=MARKUP, description=MARKUP, area_name=MARKUP)
    file_report(target, reporter, plan_id=plan.id)

    page = console.get(f"/console/reports/{target.id}").text

    assert "&lt;b&gt;bold" in page
    assert MARKUP not in page


@pytest.mark.parametrize(("action", "expected"), [("dismiss", "dismissed"), ("ban", "actioned")])
def test_decision_closes_the_report(console, target, action, expected):
    post_report_decision(console, [file_report(target)], action)

    assert Report.objects.get().status == expected


def test_report_filed_after_the_page_loaded_stays_open(console, target):
    seen_report, late_report = file_report(target), file_report(target)

    post_report_decision(console, [seen_report], "dismiss")

    assert list(Report.objects.filter(status="open")) == [late_report]


def test_reporter_is_told_of_the_review(console, target, published_events, run_commit_hooks):
    report = file_report(target)

    with run_commit_hooks():
        post_report_decision(console, [report], "dismiss")

    assert get_notification_kinds(published_events, report.reporter) == ["reportReviewed"]


def test_target_receives_nothing_about_the_reporter(
    console, target, published_events, run_commit_hooks
):
    with run_commit_hooks():
        post_report_decision(console, [file_report(target)], "warning")

    frames = [item.frame for item in published_events if str(target.id) in item.user_ids]
    assert frames == [f'{{"type":"account","userId":"{target.id}"}}']


def test_decision_is_audited(console, target):
    post_report_decision(console, [file_report(target)], "suspension", duration_days=3)

    assert set(AuditEntry.objects.values_list("action", flat=True)) == {"suspend", "action_report"}


@pytest.mark.parametrize(
    ("action", "fields", "expected"),
    [
        ("ban", {"reason": ""}, "Choose a reason."),
        ("suspension", {}, "Choose how long the suspension lasts."),
        ("remove", {}, "Choose the content to remove."),
    ],
)
def test_incomplete_decision_is_explained(console, target, action, fields, expected):
    response = post_report_decision(console, [file_report(target)], action, **fields)

    assert get_notices(response) == [expected]


def test_report_of_a_deleted_member_can_be_dismissed(console, target):
    report = file_report(target)
    delete_account(user=target)

    post_report_decision(console, [report], "dismiss")

    assert Report.objects.get().status == "dismissed"


def test_removal_erases_the_message(console, target, flagged_message):
    post_report_decision(console, [file_report(target)], "remove", content_ids=flagged_message.id)

    flagged_message.refresh_from_db()
    assert flagged_message.text == ""


def test_removal_erases_the_message_of_a_deleted_member(console, target, flagged_message):
    report = file_report(target)
    delete_account(user=target)

    post_report_decision(console, [report], "remove", content_ids=flagged_message.id)

    flagged_message.refresh_from_db()
    assert flagged_message.text == ""


def test_removal_cancels_the_plan(console, target):
    plan = create_meetup(target)

    post_report_decision(console, [file_report(target)], "remove", content_ids=plan.id)

    plan.refresh_from_db()
    assert plan.state == "cancelled"


def test_removal_clears_the_bio(console, target):
    post_report_decision(console, [file_report(target)], "remove", content_ids="bio")

    target.refresh_from_db()
    assert target.bio == ""


def test_removal_deletes_only_the_chosen_photo(console, target):
    removed_photo, kept_photo = create_photos(target, 2, is_approved=True)

    post_report_decision(console, [file_report(target)], "remove", content_ids=removed_photo.id)

    target.refresh_from_db()
    assert target.public_photo_ids == [kept_photo.media_id]


def test_removal_ignores_another_members_content(console, target):
    plan = create_meetup()

    post_report_decision(console, [file_report(target)], "remove", content_ids=plan.id)

    plan.refresh_from_db()
    assert plan.state == "open"


def test_message_with_a_blocked_term_is_shown_for_review(console, flagged_message):
    assert "Send a Gift Card" in console.get("/console/messages/next", follow=True).text


def test_dismissed_message_leaves_the_queue_unchanged_in_the_chat(console, flagged_message):
    console.post(f"/console/messages/{flagged_message.id}", {"action": "dismiss"})

    flagged_message.refresh_from_db()
    assert (MESSAGES.get_statistics().item_count, flagged_message.text) == (0, "Send a Gift Card")


def test_approved_photo_becomes_public(console, target):
    [photo] = create_photos(target, 1)

    console.post(f"/console/photos/{photo.id}", {"action": "approve"})

    target.refresh_from_db()
    assert target.public_photo_ids == [photo.media_id]


def test_rejected_photo_is_deleted(console, target):
    [photo] = create_photos(target, 1)

    console.post(f"/console/photos/{photo.id}", {"action": "reject"})

    assert not target.photos.exists()


def test_photos_of_an_applicant_are_not_in_the_photo_queue():
    create_photos(UserFactory(state="pending_review"), 2)

    assert PHOTOS.get_statistics().item_count == 0
