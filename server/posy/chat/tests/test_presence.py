from posy.chat.tests.factories import post_text


def test_read_lowers_the_unread_count(direct, ana, bea, send_event, get_summary):
    for _ in range(3):
        post_text(direct, bea)

    send_event(ana, "read", channelId=direct.id, sequence=2)

    assert get_summary(ana, direct)["unreadCount"] == 1


def test_read_marker_never_moves_back(direct, ana, bea, send_event, get_summary):
    post_text(direct, bea)
    post_text(direct, bea)
    send_event(ana, "read", channelId=direct.id, sequence=2)

    send_event(ana, "read", channelId=direct.id, sequence=1)

    assert get_summary(bea, direct)["peerReadSequence"] == 2


def test_read_marker_cannot_pass_the_last_message(direct, ana, bea, send_event, get_summary):
    send_event(ana, "read", channelId=direct.id, sequence=99)

    post_text(direct, bea)

    assert get_summary(ana, direct)["unreadCount"] == 1


def test_read_reaches_the_peer_of_a_direct_chat(direct, ana, bea, send_event, get_frames):
    post_text(direct, bea)

    send_event(ana, "read", channelId=direct.id, sequence=1)

    assert get_frames(bea) == [
        {"type": "read", "channelId": str(direct.id), "userId": str(ana.id), "sequence": 1}
    ]


def test_read_in_a_group_reaches_only_her_own_devices(group, ana, bea, send_event, get_frames):
    post_text(group, bea)

    send_event(ana, "read", channelId=group.id, sequence=1)

    assert (len(get_frames(ana, "read")), len(get_frames(bea, "read"))) == (1, 0)


def test_typing_reaches_the_other_members(group, ana, bea, cleo, send_event, get_frames):
    send_event(ana, "typing", channelId=group.id)

    assert [len(get_frames(user, "typing")) for user in (ana, bea, cleo)] == [0, 1, 1]


def test_stranger_cannot_announce_typing(direct, cleo, send_event):
    assert send_event(cleo, "typing", channelId=direct.id)["code"] == "not_found"
