from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from posy.chat import services
from posy.chat.models import Channel, DeletedContent, Message
from posy.chat.tasks import purge_expired_deleted_contents
from posy.chat.tests.factories import post_photo, post_poll, post_text
from posy.media.models import MediaFile


def test_reaction_reaches_the_other_member(direct, ana, bea, send_event, get_frames):
    message = post_text(direct, ana)

    send_event(bea, "reaction", messageId=message["id"], emoji="🎉")

    [frame] = get_frames(ana, "message_update")
    assert frame["message"]["reactions"] == [{"userId": str(bea.id), "emoji": "🎉"}]


def test_second_reaction_replaces_the_first(direct, ana, bea, send_event):
    message = post_text(direct, ana)
    send_event(bea, "reaction", messageId=message["id"], emoji="🎉")

    ack = send_event(bea, "reaction", messageId=message["id"], emoji="👍")

    assert [reaction["emoji"] for reaction in ack["message"]["reactions"]] == ["👍"]


def test_null_emoji_removes_the_reaction(direct, ana, bea, send_event):
    message = post_text(direct, ana)
    send_event(bea, "reaction", messageId=message["id"], emoji="🎉")

    ack = send_event(bea, "reaction", messageId=message["id"], emoji=None)

    assert ack["message"]["reactions"] == []


def test_edit_takes_a_new_revision_and_keeps_its_sequence(direct, ana, send_event):
    first = post_text(direct, ana)
    post_text(direct, ana)

    edited = send_event(ana, "reaction", messageId=first["id"], emoji="👍")["message"]

    assert (edited["sequence"], edited["revision"]) == (1, 3)


def test_stranger_cannot_react(direct, ana, cleo, send_event):
    message = post_text(direct, ana)

    assert send_event(cleo, "reaction", messageId=message["id"], emoji="👍")["code"] == "not_found"


def test_removed_message_takes_no_reaction(direct, ana, send_event):
    message = post_text(direct, ana)
    services.remove_message(message_id=message["id"])

    assert send_event(ana, "reaction", messageId=message["id"], emoji="👍")["code"] == "not_found"


def test_delete_empties_the_message_for_everyone(direct, ana, bea, send_event, get_history):
    message = post_text(direct, ana, "Oops")

    send_event(ana, "delete", messageId=message["id"])

    assert [(m["isRemoved"], m["text"]) for m in get_history(bea, direct)] == [(True, "")]


def test_delete_can_be_repeated(direct, ana, send_event):
    message = post_text(direct, ana)
    send_event(ana, "delete", messageId=message["id"])

    assert send_event(ana, "delete", messageId=message["id"])["type"] == "ack"


def test_delete_refuses_the_message_of_another_member(direct, ana, bea, send_event):
    message = post_text(direct, ana)

    assert send_event(bea, "delete", messageId=message["id"])["code"] == "not_found"


def test_delete_removes_the_photo(direct, ana, send_event):
    message = post_photo(direct, ana)

    ack = send_event(ana, "delete", messageId=message["id"])

    assert "photo" not in ack["message"]
    assert not MediaFile.objects.filter(owner=ana).exists()


@pytest.mark.parametrize(("elapsed_days", "expected_counts"), [(13, (1, 1)), (14, (0, 0))])
def test_deleted_content_is_purged_after_14_days(
    direct, ana, send_event, elapsed_days, expected_counts
):
    send_event(ana, "delete", messageId=post_photo(direct, ana)["id"])

    with time_machine.travel(timezone.now() + timedelta(days=elapsed_days)):
        purge_expired_deleted_contents()

    assert (DeletedContent.objects.count(), MediaFile.objects.count()) == expected_counts


def test_delete_removes_the_poll(group, ana, send_event):
    message = post_poll(group, ana)

    assert "poll" not in send_event(ana, "delete", messageId=message["id"])["message"]


def test_delete_removes_the_text_from_quotes(direct, ana, bea, send_event, get_history):
    original = post_text(direct, ana, "Oops")
    post_text(direct, bea, reply_to_id=original["id"])

    send_event(ana, "delete", messageId=original["id"])

    assert get_history(bea, direct)[0]["replyTo"] is None


def test_delete_works_in_a_read_only_chat(group, ana, send_event):
    message = post_text(group, ana)
    Channel.objects.update(read_only_at=timezone.now() - timedelta(seconds=1))

    assert send_event(ana, "delete", messageId=message["id"])["type"] == "ack"


def test_removal_by_a_moderator_leaves_the_review_queue(direct, ana):
    message = post_text(direct, ana)
    Message.objects.update(needs_review=True)

    services.remove_message(message_id=message["id"])

    assert not Message.objects.get().needs_review
