import pytest

from posy.accounts.tests.factories import UserFactory
from posy.chat import selectors, services
from posy.chat.models import Message
from posy.chat.tests.factories import create_group, load_audience, post_text
from posy.common.errors import NotFoundError


def list_channels(client, **query):
    return client.get("/channels", query).json()


def test_latest_activity_comes_first(direct, group, ana, api_client):
    post_text(direct, ana)

    channels = list_channels(api_client(ana))["results"]

    assert [channel["kind"] for channel in channels] == ["direct", "group"]


def test_new_direct_chat_has_a_peer_and_no_message(direct, ana, get_summary):
    summary = get_summary(ana, direct)

    assert (summary["peer"]["firstName"], summary["lastMessage"]) == ("Bea", None)


def test_group_carries_its_plan(group, ana, bea, get_summary):
    summary = get_summary(bea, group)

    assert (summary["plan"]["title"], summary["plan"]["hostId"]) == ("Pancakes", str(ana.id))
    assert summary["memberCount"] == 3


def test_cursor_reaches_every_chat(ana, api_client):
    channel_ids = {str(create_group(ana).id) for _ in range(21)}

    first = list_channels(api_client(ana))
    second = list_channels(api_client(ana), cursor=first["next"])

    assert {channel["id"] for channel in first["results"] + second["results"]} == channel_ids


def test_member_in_review_has_no_chats(db, api_client):
    client = api_client(UserFactory(state="pending_review"))

    assert list_channels(client) == {"results": [], "next": None}


def test_unread_count_skips_own_system_and_removed_messages(group, ana, bea, get_summary):
    post_text(group, bea)
    post_text(group, ana)
    services.post_system_message(
        audience=load_audience(group), key="joined", params={}, subject=bea
    )
    services.remove_message(message_id=post_text(group, bea)["id"])

    assert get_summary(ana, group)["unreadCount"] == 1


def test_unread_count_stops_at_100(direct, ana, bea, get_summary):
    for _ in range(101):
        post_text(direct, bea)

    assert get_summary(ana, direct)["unreadCount"] == 100


def test_new_member_has_nothing_unread(ana, bea, get_summary):
    channel = create_group(ana)
    post_text(channel, ana)

    services.add_channel_member(audience=load_audience(channel), user_id=bea.id)

    assert get_summary(bea, channel)["unreadCount"] == 0


def test_removal_from_a_group_with_3_unread_drops_the_badge_by_3(
    direct, group, ana, bea, api_client
):
    for channel in (direct, group, group, group):
        post_text(channel, ana)

    services.remove_channel_member(audience=load_audience(group), user_id=bea.id)

    assert [c["unreadCount"] for c in list_channels(api_client(bea))["results"]] == [1]


def test_removal_tells_her_and_updates_the_others(group, ana, bea, commit, get_frames):
    with commit():
        services.remove_channel_member(audience=load_audience(group), user_id=bea.id)

    assert get_frames(bea) == [{"type": "channel_removed", "channelId": str(group.id)}]
    assert get_frames(ana) == [{"type": "channel_update", "channelId": str(group.id)}]


def test_closed_direct_chat_disappears_for_both(direct, ana, bea, api_client):
    services.close_direct_channel(channel_id=direct.id)

    assert [list_channels(api_client(user))["results"] for user in (ana, bea)] == [[], []]


def test_closed_direct_chat_can_still_be_reported(direct, ana, bea):
    message = post_text(direct, bea)
    services.close_direct_channel(channel_id=direct.id)

    reported = selectors.get_reportable_message(user=ana, message_id=message["id"])

    assert reported == Message.objects.get()


def test_message_posted_after_her_removal_cannot_be_reported(group, ana, bea):
    services.remove_channel_member(audience=load_audience(group), user_id=bea.id)
    message = post_text(group, ana)

    with pytest.raises(NotFoundError):
        selectors.get_reportable_message(user=bea, message_id=message["id"])


def test_mute_applies_to_the_caller_only(group, ana, bea, api_client, get_summary):
    response = api_client(ana).patch(f"/channels/{group.id}", {"isMuted": True})

    assert (response.json()["isMuted"], get_summary(bea, group)["isMuted"]) == (True, False)


def test_member_list_marks_the_host(group, bea, cleo, api_client):
    services.remove_channel_member(audience=load_audience(group), user_id=cleo.id)

    members = api_client(bea).get(f"/channels/{group.id}/members").json()["results"]

    assert [(m["firstName"], m["isHost"]) for m in members] == [("Ana", True), ("Bea", False)]


@pytest.mark.parametrize("count", [1, 5])
def test_list_query_count_is_independent_of_page_size(
    ana, api_client, django_assert_num_queries, count
):
    for peer in UserFactory.create_batch(count):
        post_text(services.create_direct_channel(user_a=ana, user_b=peer), peer)
        post_text(create_group(ana, peer), peer)
    client = api_client(ana)

    with django_assert_num_queries(6):
        list_channels(client)


@pytest.mark.parametrize("member_count", [1, 10])
def test_member_query_count_is_independent_of_group_size(
    ana, api_client, django_assert_num_queries, member_count
):
    channel = create_group(ana, *UserFactory.create_batch(member_count))
    client = api_client(ana)

    with django_assert_num_queries(3):
        client.get(f"/channels/{channel.id}/members")
