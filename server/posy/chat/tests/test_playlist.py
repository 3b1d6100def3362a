import pytest

from posy.chat import services
from posy.chat.models import PlaylistItem

SONG = {"title": "Barco Negro", "url": "https://music.example/barco-negro"}


def add_songs(channel, user, count):
    return PlaylistItem.objects.bulk_create(
        PlaylistItem(channel=channel, user=user, title="Song", url=f"https://music.example/{index}")
        for index in range(count)
    )


def test_added_song_is_listed_with_its_member(group, ana, bea, api_client):
    response = api_client(bea).post(f"/channels/{group.id}/playlist", SONG)

    [item] = api_client(ana).get(f"/channels/{group.id}/playlist").json()["results"]
    assert (response.status_code, response.json()) == (201, item)
    assert (item["title"], item["addedBy"]["firstName"]) == ("Barco Negro", "Bea")


def test_added_song_is_announced(group, ana, bea, commit, get_frames):
    with commit():
        services.add_playlist_item(channel_id=group.id, user=bea, **SONG)

    assert get_frames(ana) == [{"type": "playlist_update", "channelId": str(group.id)}]


def test_listed_url_is_not_added_again(group, ana, bea, api_client):
    services.add_playlist_item(channel_id=group.id, user=ana, **SONG)

    response = api_client(bea).post(f"/channels/{group.id}/playlist", SONG)

    assert (response.status_code, PlaylistItem.objects.count()) == (200, 1)


@pytest.mark.parametrize("url", ["http://music.example", "javascript:alert(1)", "https://", "[::"])
def test_url_must_be_https(group, ana, api_client, url):
    response = api_client(ana).post(f"/channels/{group.id}/playlist", {**SONG, "url": url})

    assert response.json()["fields"] == {"url": "invalid"}


def test_song_101_is_refused(group, ana, api_client):
    add_songs(group, ana, 100)

    response = api_client(ana).post(f"/channels/{group.id}/playlist", SONG)

    assert (response.status_code, response.json()["code"]) == (409, "playlist_full")


def test_direct_chat_has_no_playlist(direct, ana, api_client):
    assert api_client(ana).post(f"/channels/{direct.id}/playlist", SONG).status_code == 404


@pytest.mark.parametrize(("caller", "expected"), [("bea", 204), ("ana", 204), ("cleo", 404)])
def test_only_its_member_and_the_host_remove_a_song(
    request, group, bea, api_client, caller, expected
):
    [item] = add_songs(group, bea, 1)
    client = api_client(request.getfixturevalue(caller))

    assert client.delete(f"/channels/{group.id}/playlist/{item.id}").status_code == expected


@pytest.mark.parametrize("count", [1, 20])
def test_query_count_is_independent_of_length(
    group, ana, api_client, django_assert_num_queries, count
):
    add_songs(group, ana, count)
    client = api_client(ana)

    with django_assert_num_queries(4):
        client.get(f"/channels/{group.id}/playlist")
