"""Ana and Bea share a block, in either direction, inside a group with Cleo."""

import pytest

from posy.accounts.models import Block
from posy.chat import services
from posy.chat.tests.factories import load_audience, post_poll, post_text


@pytest.fixture(autouse=True, params=["ana_blocks_bea", "bea_blocks_ana"])
def block(request, ana, bea):
    blocker, blocked = (ana, bea) if request.param == "ana_blocks_bea" else (bea, ana)
    return Block.objects.create(blocker=blocker, blocked=blocked)


def test_message_sends_no_event_or_notification(group, ana, bea, cleo, send_text, get_frames):
    send_text(bea, group)

    assert get_frames(ana) == []
    assert [frame["type"] for frame in get_frames(cleo)] == ["message", "notification"]


def test_message_is_absent_from_history(group, ana, bea, get_history):
    post_text(group, bea)

    assert get_history(ana, group) == []


def test_message_gives_no_preview_or_unread_count(group, ana, bea, cleo, get_summary):
    post_text(group, cleo, "Visible")
    post_text(group, bea, "Hidden")

    summary = get_summary(ana, group)

    assert (summary["lastMessage"]["text"], summary["unreadCount"]) == ("Visible", 1)


def test_changes_move_the_cursor_past_a_hidden_message(group, ana, bea, api_client):
    post_text(group, bea)

    changes = api_client(ana).get(f"/channels/{group.id}/changes?afterRevision=0").json()

    assert (changes["results"], changes["revision"], changes["hasMore"]) == ([], 1, False)


def test_quote_is_hidden_in_the_reply_of_a_third_member(
    group, ana, bea, cleo, send_text, get_frames
):
    send_text(cleo, group, replyToId=post_text(group, bea, "Hidden")["id"])

    assert get_frames(ana, "message")[0]["message"]["replyTo"] is None
    assert get_frames(bea, "message")[0]["message"]["replyTo"]["text"] == "Hidden"


def test_reaction_is_hidden(group, ana, bea, cleo, send_event, get_frames):
    send_event(bea, "reaction", messageId=post_text(group, cleo)["id"], emoji="👍")

    assert get_frames(ana, "message_update")[0]["message"]["reactions"] == []


def test_vote_is_counted_without_the_voter(group, ana, bea, cleo, send_event, get_frames):
    send_event(bea, "vote", pollId=post_poll(group, cleo)["poll"]["id"], optionIndex=0)

    option = get_frames(ana, "message_update")[0]["message"]["poll"]["options"][0]
    assert (option["voteCount"], option["voterIds"]) == (1, [])


def test_hidden_message_takes_no_reaction(group, ana, bea, send_event):
    message = post_text(group, bea)

    assert send_event(ana, "reaction", messageId=message["id"], emoji="👍")["code"] == "not_found"


def test_typing_is_hidden(group, ana, bea, send_event, get_frames):
    send_event(bea, "typing", channelId=group.id)

    assert get_frames(ana) == []


def test_system_message_about_her_is_hidden(group, ana, bea, get_history):
    services.post_system_message(
        audience=load_audience(group), key="joined", params={}, subject=bea
    )

    assert get_history(ana, group) == []


def test_member_list_omits_her(group, ana, api_client):
    members = api_client(ana).get(f"/channels/{group.id}/members").json()["results"]

    assert [member["firstName"] for member in members] == ["Ana", "Cleo"]


def test_playlist_omits_her_songs(group, ana, bea, api_client):
    services.add_playlist_item(channel_id=group.id, user=bea, title="Song", url="https://a.example")

    assert api_client(ana).get(f"/channels/{group.id}/playlist").json() == {"results": []}


def test_history_reset_affects_only_the_two(group, ana, bea, cleo, get_summary):
    services.reset_shared_histories(user_id=ana.id, other_user_id=bea.id)

    assert [get_summary(user, group)["historyVersion"] for user in (ana, bea, cleo)] == [1, 1, 0]
