import json
from uuid import uuid4

import httpx
import pytest
import schemathesis
import yaml
from hypothesis import given
from hypothesis import strategies as st

from posy.chat.events import CLIENT_EVENTS
from posy.chat.frames import decode_frame, handle_event
from tests.fuzzing.inputs import (
    FUZZING_SETTINGS,
    SCHEMA_PATH,
    generate_extreme_variants,
    roll_back_changes,
    use_known_ids,
)

EVENT_TYPES = [event_type for event_type in CLIENT_EVENTS if event_type != "ping"]
EVENTS = [
    {"type": "message", "kind": "text", "channelId": "", "replyToId": "", "text": "Hello"},
    {"type": "message", "kind": "photo", "channelId": "", "mediaId": "", "waveform": [1]},
    {
        "type": "message",
        "kind": "spot",
        "channelId": "",
        "spot": {"name": "Café", "note": "", "url": "https://example.com"},
    },
    {
        "type": "message",
        "kind": "poll",
        "channelId": "",
        "poll": {
            "question": "When?",
            "topic": "time",
            "closesAt": None,
            "options": [{"startsAt": "2100-01-01T10:00Z"}, {"startsAt": "2100-01-01T11:00Z"}],
        },
    },
    {"type": "reaction", "messageId": "", "emoji": "👍"},
    {"type": "vote", "pollId": "", "optionIndex": 0},
    {"type": "delete", "messageId": ""},
    {"type": "read", "channelId": "", "sequence": 1},
    {"type": "typing", "channelId": ""},
]


def describe_json_body(schema):
    return {
        "required": True,
        "description": "",
        "content": {"application/json": {"schema": schema}},
    }


def describe_event(event_type):
    def get_reference(name):
        return {"$ref": f"#/components/schemas/{name}"}

    response = {"anyOf": [get_reference("AckEvent"), get_reference("ErrorEvent")]}
    request = get_reference(f"{event_type.title()}ClientEventRequest")
    return {
        "post": {
            "requestBody": describe_json_body(request),
            "responses": {"200": describe_json_body(response)},
        }
    }


# Schemathesis generates and validates operations only, so each event is described as one.
SCHEMA = schemathesis.openapi.from_dict(
    yaml.safe_load(SCHEMA_PATH.read_text("utf-8"))
    | {"paths": {f"/{event_type}": describe_event(event_type) for event_type in EVENT_TYPES}}
)


def send_event(host, event):
    with roll_back_changes():
        return handle_event(host.id, decode_frame(json.dumps(event))).encode()


def build_response(frame):
    request = httpx.Request("POST", "http://localhost/ws")
    headers = {"content-type": ["application/json"]}
    return schemathesis.Response(200, headers, frame, request, elapsed=0, verify=False)


def is_server_failure(response):
    return json.loads(response).get("code") == "service_unavailable"


@pytest.mark.parametrize("event_type", EVENT_TYPES)
@FUZZING_SETTINGS
@given(data=st.data())
def test_generated_event_gets_a_documented_response(event_type, host, data):
    operation = SCHEMA[f"/{event_type}"]["POST"]
    event = use_known_ids(data.draw(operation.as_strategy()).body, host.ids)

    response = send_event(host, {**event, "clientId": str(uuid4())})

    assert not is_server_failure(response)
    assert operation.is_valid_response(build_response(response))


@pytest.mark.parametrize("event", EVENTS, ids=lambda event: event.get("kind", event["type"]))
def test_extreme_value_causes_no_server_failure(event, host):
    variants = generate_extreme_variants(use_known_ids(event, host.ids))

    failures = [
        variant
        for variant in variants
        if isinstance(variant, dict)
        and is_server_failure(send_event(host, {**variant, "clientId": str(uuid4())}))
    ]

    assert failures == []
