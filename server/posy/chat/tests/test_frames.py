import json
from uuid import uuid4

import pytest
from django.db import OperationalError

from posy.chat.frames import decode_frame, handle_event


@pytest.mark.parametrize(
    "frame",
    [
        None,
        "",
        "{",
        "[]",
        '"message"',
        '{"type": "unknown"}',
        '{"type": ["message"]}',
        pytest.param("[" * 30_000, id="deep nesting"),
        pytest.param('{"type": "read", "sequence": ' + "9" * 5000 + "}", id="huge number"),
    ],
)
def test_malformed_frame_gets_an_invalid_event_error(ana, frame):
    error = json.loads(handle_event(ana.id, decode_frame(frame)))

    assert (error["type"], error["code"], error["clientId"]) == ("error", "invalid_event", None)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"kind": "text"}, {"text": "required"}),
        ({"kind": "text", "text": " \n"}, {"text": "blank"}),
        ({"kind": "text", "text": "\ud800"}, {"text": "surrogate_characters_not_allowed"}),
        ({"kind": "photo"}, {"mediaId": "required"}),
        ({"kind": "system"}, {"kind": "invalid_choice"}),
        ({"kind": "spot", "spot": {"name": "A", "url": "http://example.com"}}, {"spot": "invalid"}),
        ({"kind": "voice", "mediaId": uuid4(), "waveform": [101]}, {"waveform": "max_value"}),
    ],
)
def test_invalid_field_is_named_in_the_error(group, ana, send_event, fields, expected):
    error = send_event(ana, "message", channelId=group.id, **fields)

    assert (error["code"], error["fields"]) == ("invalid_input", expected)


def test_error_echoes_the_client_id(ana, send_event):
    error = send_event(ana, "vote", clientId="not a uuid")

    assert (error["clientId"], error["isRetryable"]) == ("not a uuid", False)


def test_nul_character_is_removed_from_text(direct, ana, send_text):
    assert send_text(ana, direct, "Hi\x00")["message"]["text"] == "Hi"


def test_event_without_a_client_id_gets_no_ack(direct, ana):
    assert handle_event(ana.id, {"type": "typing", "channel_id": str(direct.id)}) is None


@pytest.mark.parametrize("failure", [OperationalError("connection refused"), KeyError("defect")])
def test_server_failure_gets_a_retryable_error(direct, ana, send_text, monkeypatch, failure):
    def raise_failure(*arguments):
        raise failure

    monkeypatch.setattr("posy.chat.services.posting.append_message", raise_failure)

    error = send_text(ana, direct)

    assert (error["code"], error["isRetryable"]) == ("service_unavailable", True)
