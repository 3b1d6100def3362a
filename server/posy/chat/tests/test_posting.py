import json
from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from posy.accounts.models import User
from posy.accounts.tests.factories import UserFactory
from posy.chat import services
from posy.chat.models import Message
from posy.chat.tests.factories import (
    create_group,
    load_audience,
    post_text,
    upload_photo,
    upload_voice_note,
)
from posy.common.models import BlockedTerm

FAMILY_EMOJI = "👩‍👩‍👧‍👦"


def test_message_reaches_every_member(group, ana, bea, cleo, send_text, get_frames):
    ack = send_text(ana, group)

    expected = [{"type": "message", "message": ack["message"]}]
    assert [get_frames(user, "message") for user in (ana, bea, cleo)] == [expected] * 3


def test_message_is_serialized_once_for_the_group(group, ana, send_text, published_events):
    send_text(ana, group)

    assert [json.loads(e.frame)["type"] for e in published_events] == ["message", "notification"]


def test_client_id_sent_twice_gives_one_message_and_two_acks(direct, ana, send_text):
    client_id = str(uuid4())

    acks = [send_text(ana, direct, clientId=client_id) for _ in range(2)]

    assert [(ack["type"], ack["clientId"]) for ack in acks] == [("ack", client_id)] * 2
    assert [ack["message"]["id"] for ack in acks] == [str(Message.objects.get().id)] * 2


def test_retry_leaves_no_gap_in_the_sequence(direct, ana, send_text):
    client_id = uuid4()
    send_text(ana, direct, clientId=client_id)
    send_text(ana, direct, clientId=client_id)

    assert send_text(ana, direct)["message"]["sequence"] == 2


def test_retry_announces_a_message_whose_event_was_lost(direct, ana, bea, send_text, get_frames):
    stored = post_text(direct, ana)

    send_text(ana, direct, clientId=stored["client_id"])

    assert [frame["type"] for frame in get_frames(bea)] == ["message"]


def test_retry_of_a_photo_is_acknowledged(direct, ana, send_event):
    event = {"clientId": uuid4(), "channelId": direct.id, "mediaId": upload_photo(ana).id}
    first_ack = send_event(ana, "message", kind="photo", **event)

    assert send_event(ana, "message", kind="photo", **event) == first_ack


def test_two_members_may_use_the_same_client_id(direct, ana, bea, send_text):
    client_id = uuid4()
    send_text(ana, direct, "From Ana", clientId=client_id)

    assert send_text(bea, direct, "From Bea", clientId=client_id)["message"]["text"] == "From Bea"


def test_order_ignores_the_senders_clock(direct, ana, bea, send_text, get_history):
    send_text(ana, direct, "First")
    send_text(bea, direct, "Second", createdAt=timezone.now() - timedelta(minutes=5))

    assert [message["text"] for message in get_history(ana, direct)] == ["Second", "First"]


def test_photo_carries_its_size_and_a_working_url(direct, ana, send_event, api_client):
    media_id = upload_photo(ana).id

    ack = send_event(ana, "message", channelId=direct.id, kind="photo", mediaId=media_id)

    photo = ack["message"]["photo"]
    assert (photo["width"], photo["height"]) == (40, 30)
    assert api_client().get(photo["url"]).status_code == 200


def test_voice_note_carries_the_measured_duration(direct, ana, send_event):
    fields = {"kind": "voice", "mediaId": upload_voice_note(ana).id, "waveform": [0, 100]}

    voice = send_event(ana, "message", channelId=direct.id, **fields)["message"]["voice"]

    assert (voice["durationMs"], voice["waveform"]) == (2000, [0, 100])


def test_upload_of_another_member_is_refused(direct, ana, bea, send_event):
    media_id = upload_photo(bea).id

    error = send_event(ana, "message", channelId=direct.id, kind="photo", mediaId=media_id)

    assert error["code"] == "invalid_media"


def test_spot_suggestion_carries_its_fields(group, ana, send_event):
    spot = {"name": "Café Janis", "note": "Big tables", "url": "https://example.com/janis"}

    ack = send_event(ana, "message", channelId=group.id, kind="spot", spot=spot)

    assert ack["message"]["spot"] == spot


def test_direct_chat_refuses_a_group_kind(direct, ana, send_event):
    error = send_event(ana, "message", channelId=direct.id, kind="ice_breaker")

    assert error["code"] == "kind_not_allowed"


def draw_ice_breaker_keys(channel, sender, count):
    messages = [
        services.post_message(
            channel_id=channel.id, sender=sender, client_id=uuid4(), kind="ice_breaker"
        )
        for _ in range(count)
    ]
    return [message["ice_breaker"]["key"] for message in messages]


def test_ice_breakers_do_not_repeat_until_all_are_used(group, ana):
    keys = draw_ice_breaker_keys(group, ana, 40)

    assert set(keys) == {f"iceBreakers.{number}" for number in range(1, 41)}


def test_next_round_of_ice_breakers_does_not_start_with_the_last_one(group, ana):
    keys = draw_ice_breaker_keys(group, ana, 41)

    assert keys[40] != keys[39]


def test_reply_quotes_the_original(direct, ana, bea, send_text):
    original = post_text(direct, bea, "Sunday?")

    quote = send_text(ana, direct, replyToId=original["id"])["message"]["replyTo"]

    assert (quote["senderName"], quote["text"], quote["sequence"]) == ("Bea", "Sunday?", 1)


def test_reply_cannot_quote_another_chat(direct, group, ana, bea, send_text):
    private = post_text(direct, bea, "Between us")

    assert send_text(ana, group, replyToId=private["id"])["message"]["replyTo"] is None


def test_plan_card_names_the_plan(direct, ana, bea, get_history):
    plan_id = uuid4()

    services.post_plan_card(channel_id=direct.id, sender=ana, plan_id=plan_id)

    assert get_history(bea, direct)[0]["plan"] == {"id": str(plan_id)}


def test_system_message_names_its_subject(group, ana, bea, get_history):
    services.post_system_message(
        audience=load_audience(group), key="joined", params={}, subject=bea
    )

    [message] = get_history(ana, group)
    assert message["system"] == {"key": "joined", "params": {"name": "Bea"}}
    assert message["sender"] is None


def test_blocked_term_queues_the_message_for_review(direct, ana, send_text):
    BlockedTerm.objects.create(term="scam")

    send_text(ana, direct, "A SCAM offer")

    assert Message.objects.get().needs_review


def test_blocked_term_in_a_poll_option_queues_the_message(group, ana, send_event):
    BlockedTerm.objects.create(term="scam")
    poll = {"question": "Which?", "options": [{"text": "Tea"}, {"text": "A scam"}]}

    send_event(ana, "message", channelId=group.id, kind="poll", poll=poll)

    assert Message.objects.get().needs_review


@pytest.mark.parametrize(("length", "expected"), [(2000, "ack"), (2001, "error")])
def test_length_counts_graphemes(direct, ana, send_text, length, expected):
    assert send_text(ana, direct, FAMILY_EMOJI * length)["type"] == expected


def test_stranger_gets_the_same_error_as_for_a_missing_chat(direct, cleo, send_text):
    assert send_text(cleo, direct)["code"] == "not_found"


def test_removed_member_cannot_post(group, bea, send_text):
    services.remove_channel_member(audience=load_audience(group), user_id=bea.id)

    assert send_text(bea, group)["code"] == "not_found"


def test_closed_direct_chat_takes_no_message(direct, ana, send_text):
    services.close_direct_channel(channel_id=direct.id)

    assert send_text(ana, direct)["code"] == "not_found"


def test_suspended_member_cannot_post(direct, ana, send_text):
    User.objects.filter(id=ana.id).update(suspended_until=timezone.now() + timedelta(days=1))

    assert send_text(ana, direct)["code"] == "not_verified"


def test_chat_becomes_read_only_without_a_job(ana, send_text, time_machine):
    channel = create_group(ana, read_only_at=timezone.now() + timedelta(days=7))

    time_machine.move_to(timezone.now() + timedelta(days=7))

    assert send_text(ana, channel)["code"] == "chat_read_only"


def test_message_121_in_a_minute_gets_a_retryable_error(direct, ana, send_text):
    for _ in range(120):
        post_text(direct, ana)

    error = send_text(ana, direct)

    assert (error["code"], error["isRetryable"]) == ("rate_limited", True)


@pytest.mark.parametrize("member_count", [1, 19])
def test_query_count_is_independent_of_group_size(
    ana, send_text, django_assert_num_queries, member_count
):
    channel = create_group(ana, *UserFactory.create_batch(member_count))

    # Includes the test transaction's SAVEPOINT and RELEASE.
    with django_assert_num_queries(8):
        send_text(ana, channel)
