import json
from datetime import timedelta
from urllib.parse import quote

import pytest
import schemathesis
from django.core.wsgi import get_wsgi_application
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from tests.fuzzing.inputs import (
    EXTREME_VALUES,
    FUZZING_SETTINGS,
    SCHEMA_PATH,
    generate_extreme_variants,
    roll_back_changes,
    use_known_ids,
)

CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]
SCHEMA = schemathesis.openapi.from_path(SCHEMA_PATH)
SCHEMA.app = get_wsgi_application()
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]

SAMPLES = {
    "string": "UTC",
    "email": "ana@example.com",
    "uri": "https://example.com/song",
    "date": "1995-06-15",
    "boolean": False,
}
PLAN = {
    "title": "Tea",
    "category": "coffee",
    "description": "",
    "areaName": "Graça",
    "spotText": "",
    "startsAt": (timezone.now() + timedelta(days=7)).isoformat(),
    "endsAt": None,
    "lat": 0,
    "lng": 0,
    "capacity": 4,
}


def parametrize_operations(operations):
    return pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.label)


def get_json_properties(operation):
    content = operation.definition.raw.get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return {}
    name = content["application/json"]["schema"]["$ref"].rpartition("/")[2]
    return SCHEMA.raw_schema["components"]["schemas"][name]["properties"]


def get_sample(schema):
    """Return a plausible value, so that one extreme field at a time decides the response."""
    if "enum" in schema:
        return schema["enum"][0]
    if schema.get("type") == "array":
        return [get_sample(schema["items"])]
    return SAMPLES.get(schema.get("format", schema.get("type")))


def build_path(operation, ids):
    return operation.path.format_map({"itemId": ids["planId"], **ids})


@parametrize_operations(OPERATIONS)
@FUZZING_SETTINGS
@given(data=st.data())
def test_generated_request_gets_a_documented_response(operation, host, data):
    modes = GenerationMode if operation.body or operation.query else [GenerationMode.POSITIVE]
    case = data.draw(st.one_of(operation.as_strategy(generation_mode=mode) for mode in modes))
    case.path_parameters = use_known_ids(case.path_parameters or {}, host.ids)
    if isinstance(case.body, dict):
        case.body = use_known_ids(case.body, host.ids)

    with roll_back_changes():
        response = case.call(headers={"Authorization": f"Bearer {host.token}"})

    case.validate_response(response, checks=CHECKS)


@parametrize_operations([operation for operation in OPERATIONS if get_json_properties(operation)])
def test_extreme_json_value_causes_no_server_error(operation, host, client):
    properties = get_json_properties(operation)
    valid_values = {**PLAN, **host.ids, "clientId": host.ids["planId"]}
    body = {name: valid_values.get(name, get_sample(schema)) for name, schema in properties.items()}

    def get_status_code(variant):
        with roll_back_changes():
            return client.generic(
                operation.method,
                build_path(operation, host.ids),
                json.dumps(variant),
                content_type="application/json",
                headers={"Authorization": f"Bearer {host.token}"},
            ).status_code

    assert max(map(get_status_code, generate_extreme_variants(body))) < 500


@parametrize_operations([operation for operation in OPERATIONS if operation.query])
def test_extreme_query_value_causes_no_server_error(operation, host, client):
    responses = [
        client.get(
            build_path(operation, host.ids),
            QUERY_STRING=f"tab=past&{parameter.name}={quote(str(value), errors='surrogatepass')}",
            headers={"Authorization": f"Bearer {host.token}"},
        )
        for parameter in operation.query
        for value in EXTREME_VALUES
    ]

    assert max(response.status_code for response in responses) < 500
