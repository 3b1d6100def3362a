import pytest

from posy.chat import services
from posy.chat.tests.factories import load_audience, post_poll, post_text


def get_sequences(response):
    return [message["sequence"] for message in response.json()["results"]]


def post_texts(channel, sender, count):
    return [post_text(channel, sender) for _ in range(count)]


def test_pages_cover_the_history_once(direct, ana, api_client):
    post_texts(direct, ana, 4)
    path = f"/channels/{direct.id}/messages"

    first = api_client(ana).get(path, {"limit": 2})
    second = api_client(ana).get(path, {"limit": 2, "before": first.json()["next"]})

    assert (get_sequences(first), get_sequences(second)) == ([4, 3], [2, 1])
    assert second.json()["next"] is None


def test_client_that_holds_10_and_receives_14_can_fetch_11_to_13(direct, ana, api_client):
    post_texts(direct, ana, 14)

    response = api_client(ana).get(f"/channels/{direct.id}/changes", {"afterRevision": 10})

    assert get_sequences(response) == [11, 12, 13, 14]


def test_changes_include_edits_of_old_messages(direct, ana, bea, api_client):
    first, second, _ = post_texts(direct, ana, 3)
    services.set_reaction(user=bea, message_id=second["id"], emoji="👍")
    services.remove_message(message_id=first["id"])

    response = api_client(ana).get(f"/channels/{direct.id}/changes", {"afterRevision": 3})

    assert (get_sequences(response), response.json()["revision"]) == ([2, 1], 5)


def test_changes_continue_after_a_full_page(direct, ana, api_client):
    post_texts(direct, ana, 101)
    path = f"/channels/{direct.id}/changes"

    first = api_client(ana).get(path, {"afterRevision": 0}).json()
    second = api_client(ana).get(path, {"afterRevision": first["revision"]})

    assert (first["hasMore"], second.json()["hasMore"]) == (True, False)
    assert get_sequences(second) == [101]


def test_history_and_event_describe_a_message_alike(group, ana, send_text, get_history):
    ack = send_text(ana, group, replyToId=post_text(group, ana)["id"])

    assert get_history(ana, group)[0] == ack["message"]


def test_new_member_reads_the_earlier_messages(group, ana, bea, get_history):
    services.remove_channel_member(audience=load_audience(group), user_id=bea.id)
    post_text(group, ana, "While you were away")

    services.add_channel_member(audience=load_audience(group), user_id=bea.id)

    assert get_history(bea, group)[0]["text"] == "While you were away"


@pytest.mark.parametrize("suffix", ["", "/messages", "/changes?afterRevision=0", "/members"])
def test_stranger_gets_404(direct, cleo, api_client, suffix):
    assert api_client(cleo).get(f"/channels/{direct.id}{suffix}").status_code == 404


@pytest.mark.parametrize("query", ["limit=101", "before=-1", "before=99999999999999999999"])
def test_out_of_range_query_gets_400(direct, ana, api_client, query):
    assert api_client(ana).get(f"/channels/{direct.id}/messages?{query}").status_code == 400


@pytest.mark.parametrize("suffix", ["messages", "changes?afterRevision=0"])
@pytest.mark.parametrize("count", [1, 6])
def test_query_count_is_independent_of_page_size(
    group, ana, bea, api_client, django_assert_num_queries, suffix, count
):
    for _ in range(count):
        poll_message = post_poll(group, ana)
        services.set_vote(user=bea, poll_id=poll_message["poll"]["id"], option_index=0)
        reply = post_text(group, bea, reply_to_id=poll_message["id"])
        services.set_reaction(user=ana, message_id=reply["id"], emoji="👍")
    client = api_client(ana)

    with django_assert_num_queries(9):
        client.get(f"/channels/{group.id}/{suffix}")
