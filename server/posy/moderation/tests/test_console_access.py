import re
from base64 import b32decode
from io import StringIO
from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command
from django.test import Client
from django_otp.oath import totp

from posy.accounts.tests.factories import UserFactory
from posy.moderation.console.urls import urlpatterns
from posy.moderation.models import AuditEntry
from posy.moderation.services.moderators import create_moderator

pytestmark = pytest.mark.django_db

EMAIL = "helena@example.com"
PASSWORD = "correct horse battery"
PROTECTED_ROUTES = [
    str(pattern.pattern) for pattern in urlpatterns if pattern.name not in ("sign-in", "sign-out")
]


@pytest.fixture
def device():
    return create_moderator(email=EMAIL, name="Helena", password=PASSWORD)


def build_path(route):
    route = re.sub(r"\(\?P<slug>.*\)", "reports", route.strip("^$"))
    return "/console/" + re.sub(r"<uuid:\w+>", str(uuid4()), route)


def post_sign_in(client, key, *, password=PASSWORD, code_drift=0, query=""):
    credentials = {"email": EMAIL, "password": password, "code": totp(key, drift=code_drift)}
    return client.post(f"/console/sign-in{query}", credentials)


def is_signed_in(client):
    return client.get("/console/").status_code == 200


def run_create_moderator(monkeypatch, password):
    monkeypatch.setattr(
        "posy.moderation.management.commands.create_moderator.getpass", lambda prompt: password
    )
    output = StringIO()
    call_command("create_moderator", email=EMAIL, name="Helena", stdout=output)
    return output.getvalue()


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_route_refuses_a_session_without_totp(client, moderator, route):
    client.force_login(moderator)

    assert client.post(build_path(route)).url.startswith("/console/sign-in?next=")


def test_member_token_does_not_open_the_console(api_client):
    assert not is_signed_in(api_client(UserFactory()))


def test_console_session_does_not_open_the_member_api(console):
    assert console.get("/me").status_code == 401


def test_password_and_code_sign_in(client, device):
    post_sign_in(client, device.bin_key)

    assert is_signed_in(client)


def test_sign_in_is_audited(client, device):
    post_sign_in(client, device.bin_key)

    assert AuditEntry.objects.get().action == "sign_in"


@pytest.mark.parametrize("mistake", [{"password": "wrong"}, {"code_drift": 10}])
def test_one_wrong_factor_is_refused_with_the_same_text(client, device, mistake):
    response = post_sign_in(client, device.bin_key, **mistake)

    assert "The email, password or code is wrong." in response.text
    assert not is_signed_in(client)


def test_code_is_valid_once(client, device, time_machine):
    time_machine.move_to("2027-03-01T10:00:00Z", tick=False)
    post_sign_in(Client(), device.bin_key)

    post_sign_in(client, device.bin_key)

    assert not is_signed_in(client)


def test_attempt_11_is_rate_limited_even_with_right_credentials(client, device):
    for _ in range(10):
        post_sign_in(client, device.bin_key, password="wrong")

    assert post_sign_in(client, device.bin_key).status_code == 429


@pytest.mark.parametrize(
    ("next_url", "expected"),
    [("/console/reports", "/console/reports"), ("//other.example/", "/console/")],
)
def test_sign_in_redirects_to_local_pages_only(client, device, next_url, expected):
    assert post_sign_in(client, device.bin_key, query=f"?next={next_url}").url == expected


def test_sign_out_ends_the_session(console):
    console.post("/console/sign-out")

    assert not is_signed_in(console)


def test_deactivated_moderator_loses_her_session(console, moderator):
    moderator.is_active = False
    moderator.save()

    assert not is_signed_in(console)


def test_post_without_csrf_token_is_refused(console):
    console.handler.enforce_csrf_checks = True

    assert console.post("/console/blocked-terms", {"term": "spam"}).status_code == 403


@pytest.mark.parametrize("path", ["/console/", "/console/sign-in", "/delete-account", "/terms"])
def test_page_sends_a_content_security_policy(console, path):
    assert console.get(path)["Content-Security-Policy"].startswith("default-src 'self';")


def test_command_prints_a_key_that_signs_in(client, monkeypatch):
    key = b32decode(run_create_moderator(monkeypatch, PASSWORD).splitlines()[1])

    post_sign_in(client, key)

    assert is_signed_in(client)


def test_command_refuses_a_short_password(monkeypatch):
    with pytest.raises(CommandError, match="too short"):
        run_create_moderator(monkeypatch, "short")


def test_command_refuses_an_email_in_use(device, monkeypatch):
    with pytest.raises(CommandError, match="already exists"):
        run_create_moderator(monkeypatch, PASSWORD)
