import pytest

from posy.accounts.tests.factories import UserFactory


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("{", (400, "parse_error")),
        ("[" * 30_000 + "]" * 30_000, (400, "parse_error")),
        ("[]", (400, "invalid_input")),
        ('{"email": "' + "a" * 70_000 + '"}', (413, "payload_too_large")),
    ],
    ids=["truncated", "deeply nested", "not an object", "too large"],
)
def test_malformed_json_body_is_refused(api_client, body, expected):
    response = api_client().post("/auth/email/code", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == expected


def test_invalid_field_is_named_in_camel_case(api_client):
    response = api_client(UserFactory()).patch("/me", {"firstName": "a" * 41})

    assert response.json()["fields"] == {"firstName": "too_long"}


def test_missing_token_returns_401(api_client):
    response = api_client().get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_unknown_path_returns_the_error_shape(api_client):
    response = api_client().get("/unknown")

    assert response.json() == {"code": "not_found", "detail": "No route matches the path."}
