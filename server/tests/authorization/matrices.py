"""Reads the matrices, and runs one of their cells without leaving a trace in the database."""

import json
from dataclasses import dataclass
from pathlib import Path
from string import Template

import yaml
from django.conf import settings
from django.db import transaction
from django.test import TestCase
from rest_framework.test import APIClient

from posy.chat.frames import decode_frame, handle_event
from posy.common.rate_limits import get_rate_limiter
from posy.media.tests.files import build_upload
from tests.authorization import cases


def read_matrix(file_name):
    """Return `{case: {caller: expected outcome}}`."""
    lines = Path(__file__).with_name(file_name).read_text().splitlines()
    header, *rows = [line.split() for line in lines if line and not line.startswith("#")]
    return {row[0]: dict(zip(header[1:], row[1:], strict=True)) for row in rows}


def read_operations():
    """Return `{operationId: (method, path template)}`."""
    schema = yaml.load((settings.BASE_DIR / "openapi.yaml").read_text(), yaml.CSafeLoader)
    return {
        operation["operationId"]: (method, path)
        for path, operations in schema["paths"].items()
        for method, operation in operations.items()
    }


HTTP_MATRIX = read_matrix("http_matrix.txt")
CLIENT_EVENT_MATRIX = read_matrix("client_event_matrix.txt")
OPERATIONS = read_operations()


@dataclass(frozen=True)
class Result:
    """`payloads` pairs the name of each recipient with a response or frame that she received."""

    outcome: str
    payloads: list[tuple[str, object]]


def get_base_name(case):
    return case.partition(":")[0]


def substitute_ids(value, scenario):
    return json.loads(Template(json.dumps(value)).substitute(scenario.ids))


def send_request(scenario, case, actor):
    method, path_template = OPERATIONS[get_base_name(case)]
    path = path_template.format(**cases.DEFAULT_PATH_IDS | cases.PATH_IDS.get(case, {}))
    url = substitute_ids(f"{path}?{cases.QUERY_STRINGS.get(case, '')}", scenario)
    client = APIClient()
    if actor != "anonymous":
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {scenario.tokens[actor]}")
    if case == "uploadMedia":
        response = client.post(url, {"kind": "photo", "file": build_upload()}, format="multipart")
    else:
        response = getattr(client, method)(url, substitute_ids(cases.BODIES.get(case), scenario))
    return str(response.status_code), response.json() if response.content else None


def send_client_event(scenario, case, actor):
    frame = {"type": get_base_name(case), "clientId": "$unused", **cases.CLIENT_FRAMES[case]}
    event = decode_frame(json.dumps(substitute_ids(frame, scenario)))
    response = json.loads(handle_event(scenario.users[actor].id, event))
    return response.get("code", response["type"]), response


def run_cell(scenario, published_events, case, caller):
    send = send_request if case in HTTP_MATRIX else send_client_event
    published_events.clear()
    get_rate_limiter().storage.reset()
    with transaction.atomic():
        actor = scenario.prepare_caller(caller)
        with TestCase.captureOnCommitCallbacks(execute=True):
            outcome, response = send(scenario, case, actor)
        transaction.set_rollback(True)
    frames = [
        (name, json.loads(envelope.frame))
        for envelope in published_events
        for name in scenario.users
        if envelope.frame and scenario.ids[name] in envelope.user_ids
    ]
    return Result(outcome, [(actor, response), *frames])
