from posy.chat import services
from posy.chat.models import DeletedContent
from posy.chat.tests.factories import load_audience, post_photo, post_text
from posy.chat.user_data import delete_user_data, export_user_data
from posy.media.models import MediaFile


def test_export_holds_only_her_own_messages(direct, ana, bea):
    post_text(direct, ana, "Mine")
    post_text(direct, bea, "Hers")

    assert [message["text"] for message in export_user_data(user=ana)["messages"]] == ["Mine"]


def test_her_text_stays_without_a_sender(group, ana, bea, get_history):
    post_text(group, bea, "See you")

    delete_user_data(user=bea)

    assert [(m["text"], m["sender"]) for m in get_history(ana, group)] == [("See you", None)]


def test_her_unread_message_is_cleared_by_reading(group, ana, bea, send_event, get_summary):
    post_text(group, bea)
    delete_user_data(user=bea)
    count_before = get_summary(ana, group)["unreadCount"]

    send_event(ana, "read", channelId=group.id, sequence=1)

    assert (count_before, get_summary(ana, group)["unreadCount"]) == (1, 0)


def test_her_photos_are_removed(group, ana, bea, get_history):
    post_photo(group, bea)

    delete_user_data(user=bea)

    assert get_history(ana, group)[0]["isRemoved"]
    assert not MediaFile.objects.exists()


def test_content_of_her_deleted_messages_is_purged(group, bea):
    services.delete_own_message(user=bea, message_id=post_photo(group, bea)["id"])

    delete_user_data(user=bea)

    assert (DeletedContent.objects.count(), MediaFile.objects.count()) == (0, 0)


def test_her_name_leaves_system_messages(group, ana, bea, get_history):
    services.post_system_message(
        audience=load_audience(group), key="joined", params={}, subject=bea
    )

    delete_user_data(user=bea)

    assert get_history(ana, group)[0]["system"]["params"] == {"name": None}


def test_her_reactions_are_removed(group, ana, bea, get_history):
    services.set_reaction(user=bea, message_id=post_text(group, ana)["id"], emoji="👍")

    delete_user_data(user=bea)

    assert get_history(ana, group)[0]["reactions"] == []


def test_other_members_discard_their_cached_history(group, ana, bea, get_summary):
    delete_user_data(user=bea)

    assert get_summary(ana, group)["historyVersion"] == 1


def test_her_direct_chats_close(direct, ana, bea, api_client):
    delete_user_data(user=bea)

    assert api_client(ana).get("/channels").json()["results"] == []
