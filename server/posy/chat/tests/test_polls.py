from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from posy.chat import services
from posy.chat.tests.factories import create_group, load_audience, post_poll
from posy.common.errors import ApiError, NotFoundError

SATURDAY = datetime(2099, 5, 2, 10, tzinfo=UTC)
SUNDAY = datetime(2099, 5, 3, 10, tzinfo=UTC)


def get_vote_counts(message):
    return [option["voteCount"] for option in message["poll"]["options"]]


def build_options(*texts):
    return [{"text": text} for text in texts]


def test_only_the_last_vote_is_counted(group, ana, bea, send_event):
    poll_id = post_poll(group, ana)["poll"]["id"]
    send_event(bea, "vote", pollId=poll_id, optionIndex=0)

    ack = send_event(bea, "vote", pollId=poll_id, optionIndex=2)

    assert get_vote_counts(ack["message"]) == [0, 0, 1]


def test_results_reach_the_other_members(group, ana, bea, cleo, send_event, get_frames):
    poll_id = post_poll(group, ana)["poll"]["id"]

    send_event(bea, "vote", pollId=poll_id, optionIndex=1)

    [frame] = get_frames(cleo, "message_update")
    assert frame["message"]["poll"]["options"][1]["voterIds"] == [str(bea.id)]


def test_poll_closes_without_a_job(group, ana, send_event, time_machine):
    closes_at = timezone.now() + timedelta(hours=1)
    poll_id = post_poll(group, ana, closes_at=closes_at)["poll"]["id"]

    time_machine.move_to(closes_at)

    assert send_event(ana, "vote", pollId=poll_id, optionIndex=0)["code"] == "poll_closed"


def test_vote_for_a_missing_option_is_refused(group, ana, send_event):
    poll_id = post_poll(group, ana)["poll"]["id"]

    error = send_event(ana, "vote", pollId=poll_id, optionIndex=3)

    assert error["fields"] == {"optionIndex": "max_value"}


def test_removed_member_cannot_vote(group, ana, bea, send_event):
    poll_id = post_poll(group, ana)["poll"]["id"]
    services.remove_channel_member(audience=load_audience(group), user_id=bea.id)

    assert send_event(bea, "vote", pollId=poll_id, optionIndex=0)["code"] == "not_found"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"options": build_options("A")}, "min_length"),
        ({"options": build_options(*"ABCDEFG")}, "max_length"),
        ({"options": build_options("A", "A")}, "duplicate_option"),
        ({"options": build_options("A", "B"), "topic": "time"}, "required"),
        ({"options": build_options("A", "B"), "closesAt": "2020-01-01T00:00:00Z"}, "in_past"),
    ],
)
def test_invalid_poll_is_refused(group, ana, send_event, fields, expected):
    poll = {"question": "Which?", **fields}

    error = send_event(ana, "message", channelId=group.id, kind="poll", poll=poll)

    assert error["fields"] == {"poll": expected}


def test_time_options_are_returned_in_utc(group, ana, send_event):
    options = [{"startsAt": "2099-05-02T11:00:00+01:00"}, {"startsAt": "2099-05-03T10:00:00Z"}]
    poll = {"question": "When?", "topic": "time", "options": options}

    ack = send_event(ana, "message", channelId=group.id, kind="poll", poll=poll)

    assert ack["message"]["poll"]["options"][0]["startsAt"] == "2099-05-02T10:00:00Z"


def test_vibe_group_takes_no_plan_poll(ana):
    vibe_group = create_group(ana, starts_at=None)

    with pytest.raises(ApiError, match="topic=spot"):
        post_poll(vibe_group, ana, topic="spot")


@pytest.fixture
def time_poll_id(group, ana):
    return post_poll(group, ana, [SATURDAY, SUNDAY], topic="time")["poll"]["id"]


def test_closing_a_plan_poll_returns_the_winner(group, bea, time_poll_id):
    services.set_vote(user=bea, poll_id=time_poll_id, option_index=1)

    result = services.close_plan_poll(audience=load_audience(group), poll_id=time_poll_id)

    assert result == services.PollResult("time", "", SUNDAY)


def test_closing_a_plan_poll_announces_the_winner(group, bea, time_poll_id, commit, get_frames):
    services.set_vote(user=bea, poll_id=time_poll_id, option_index=1)

    with commit():
        services.close_plan_poll(audience=load_audience(group), poll_id=time_poll_id)

    assert get_frames(bea, "message_update")[0]["message"]["poll"]["appliedIndex"] == 1


def test_applied_poll_takes_no_vote(group, bea, time_poll_id, send_event):
    services.set_vote(user=bea, poll_id=time_poll_id, option_index=1)
    services.close_plan_poll(audience=load_audience(group), poll_id=time_poll_id)

    assert send_event(bea, "vote", pollId=time_poll_id, optionIndex=0)["code"] == "poll_closed"


def test_poll_without_votes_cannot_be_applied(group, time_poll_id):
    with pytest.raises(ApiError, match="no votes"):
        services.close_plan_poll(audience=load_audience(group), poll_id=time_poll_id)


def test_tied_poll_cannot_be_applied(group, ana, bea, time_poll_id):
    services.set_vote(user=ana, poll_id=time_poll_id, option_index=0)
    services.set_vote(user=bea, poll_id=time_poll_id, option_index=1)

    with pytest.raises(ApiError, match="no single winner"):
        services.close_plan_poll(audience=load_audience(group), poll_id=time_poll_id)


def test_poll_of_another_chat_cannot_be_applied(ana, time_poll_id):
    with pytest.raises(NotFoundError):
        services.close_plan_poll(audience=load_audience(create_group(ana)), poll_id=time_poll_id)
