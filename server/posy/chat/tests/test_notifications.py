from posy.chat import services
from posy.chat.tests.factories import load_audience
from posy.notifications.services import update_preferences


def test_direct_text_notifies_with_name_and_text(direct, ana, bea, send_text, get_frames):
    send_text(ana, direct, "Sunday?")

    assert get_frames(bea, "notification") == [
        {
            "type": "notification",
            "category": "messages",
            "kind": "directText",
            "payload": {"channelId": str(direct.id), "name": "Ana", "text": "Sunday?"},
        }
    ]


def test_kind_names_the_chat_and_the_message(group, ana, bea, send_event, get_frames):
    send_event(ana, "message", channelId=group.id, kind="ice_breaker")

    assert get_frames(bea, "notification")[0]["kind"] == "groupIceBreaker"


def test_spot_suggestion_is_not_named(group, ana, bea, send_event, get_frames):
    send_event(ana, "message", channelId=group.id, kind="spot", spot={"name": "Café Janis"})

    [frame] = get_frames(bea, "notification")
    assert frame["payload"] == {"channelId": str(group.id), "name": "Ana", "title": "Pancakes"}


def test_long_text_is_cut_between_graphemes(direct, ana, bea, send_text, get_frames):
    send_text(ana, direct, "🇵🇹" * 121)

    assert get_frames(bea, "notification")[0]["payload"]["text"] == "🇵🇹" * 120 + "…"


def test_sender_is_not_notified(direct, ana, send_text, get_frames):
    send_text(ana, direct)

    assert get_frames(ana, "notification") == []


def test_muted_chat_delivers_without_notifying(group, ana, bea, send_text, get_frames):
    services.set_channel_muted(channel_id=group.id, user=bea, is_muted=True)

    send_text(ana, group)

    assert [frame["type"] for frame in get_frames(bea)] == ["message"]


def test_switched_off_category_delivers_without_notifying(group, ana, bea, send_text, get_frames):
    update_preferences(user=bea, changes={"messages": False})

    send_text(ana, group)

    assert [frame["type"] for frame in get_frames(bea)] == ["message"]


def test_system_message_does_not_notify(group, ana, bea, commit, get_frames):
    with commit():
        services.post_system_message(
            audience=load_audience(group), key="joined", params={}, subject=bea
        )

    assert [frame["type"] for frame in get_frames(ana)] == ["message"]
