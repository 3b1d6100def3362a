import socket
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from email import message_from_bytes, policy
from types import SimpleNamespace

import pytest
import time_machine
from aiosmtpd.controller import Controller
from django.core import mail
from django.db import connection
from django.utils import timezone
from rest_framework.test import APIClient

from posy.accounts.catalog import LANGUAGES
from posy.accounts.models import EmailCode, SessionToken, User
from posy.accounts.services import request_email_code
from posy.accounts.tasks import delete_expired_email_codes
from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.helpers import request_code, sign_in_with_email, verify_code


@pytest.fixture
def client(api_client):
    return api_client()


@pytest.fixture
def smtp_server(settings):
    server = SimpleNamespace(messages=[], reply="250 OK")

    class Handler:
        async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
            server.messages.append(message_from_bytes(envelope.content, policy=policy.default))
            return server.reply

    with socket.create_server(("127.0.0.1", 0)) as probe:
        settings.EMAIL_HOST, settings.EMAIL_PORT = probe.getsockname()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    controller = Controller(Handler(), hostname=settings.EMAIL_HOST, port=settings.EMAIL_PORT)
    controller.start()
    yield server
    controller.stop()


def test_code_received_over_smtp_signs_in(client, smtp_server):
    client.post("/auth/email/code", {"email": "ana@example.com"})
    code = smtp_server.messages[0]["Subject"].removesuffix(" is your Posy code")

    assert verify_code(client, code).json()["user"]["state"] == "onboarding"


def test_smtp_failure_returns_503(client, smtp_server):
    smtp_server.reply = "451 Try again later"

    response = client.post("/auth/email/code", {"email": "ana@example.com"})

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


def test_token_authenticates_the_member(client):
    token = sign_in_with_email(client).json()["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == "ana@example.com"


def test_addresses_that_differ_in_case_and_spaces_share_an_account(client):
    sign_in_with_email(client, "Ana@Example.com ")
    sign_in_with_email(client, "ana@example.com")

    assert list(User.objects.values_list("email", flat=True)) == ["ana@example.com"]


def test_known_and_unknown_addresses_get_the_same_response(client):
    known, unknown = (
        client.post("/auth/email/code", {"email": email})
        for email in (UserFactory().email, "unknown@example.com")
    )

    assert (
        (known.status_code, known.content) == (unknown.status_code, unknown.content) == (204, b"")
    )


def test_code_is_stored_hashed(client):
    code = request_code(client)

    assert code not in EmailCode.objects.get().code_hash


def test_token_is_stored_hashed(client):
    token = sign_in_with_email(client).json()["token"]

    assert token not in SessionToken.objects.get().digest


def test_wrong_code_is_refused(client):
    request_code(client)

    response = verify_code(client, "wrong")

    assert response.json() == {"code": "invalid_code", "detail": "Code invalid or expired"}


def test_code_is_single_use(client):
    code = request_code(client)
    verify_code(client, code)

    assert verify_code(client, code).status_code == 400


def test_newer_code_replaces_the_older_one(client):
    older_code = request_code(client)
    request_code(client)

    assert verify_code(client, older_code).status_code == 400


def test_deletion_code_does_not_sign_in(client):
    request_email_code(
        email="ana@example.com", language="en", client_address="client", purpose="delete_account"
    )

    assert verify_code(client, mail.outbox[0].subject[:6]).status_code == 400


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(595, 200), (600, 400)])
def test_code_expires_after_10_minutes(client, elapsed_seconds, expected_status):
    code = request_code(client)

    with time_machine.travel(timezone.now() + timedelta(seconds=elapsed_seconds)):
        assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, failure_count, expected_status):
    code = request_code(client)
    for _ in range(failure_count):
        verify_code(client, "wrong")

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_consume_a_code_once():
    code = request_code(APIClient())

    def get_verify_status(_index):
        try:
            return verify_code(APIClient(), code).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(4) as executor:
        assert sorted(executor.map(get_verify_status, range(4))) == [200, 400, 400, 400]


def test_sixth_code_for_an_address_is_refused(client):
    for _ in range(5):
        request_code(client)

    assert client.post("/auth/email/code", {"email": "ANA@example.com"}).status_code == 429


def test_31st_code_for_a_client_is_refused(client):
    for index in range(30):
        request_code(client, f"member{index}@example.com")

    assert client.post("/auth/email/code", {"email": "ana@example.com"}).status_code == 429


def test_cleanup_deletes_only_expired_codes(client):
    request_code(client, "expired@example.com")
    with time_machine.travel(timezone.now() + timedelta(minutes=11)):
        request_code(client, "current@example.com")

        delete_expired_email_codes()

    assert EmailCode.objects.get().email == "current@example.com"


def test_email_uses_the_language_of_the_member(client):
    code = request_code(client, UserFactory(language="es").email)

    assert mail.outbox[0].subject == f"{code} es tu código de Posy"


def test_each_language_has_its_own_email(client):
    for language in LANGUAGES:
        client.post("/auth/email/code", {"email": f"{language}@example.com", "language": language})

    assert len({message.body.splitlines()[0] for message in mail.outbox}) == 13


def test_logout_ends_only_the_session_of_that_device(api_client):
    user = UserFactory()
    phone, tablet = api_client(user), api_client(user)

    phone.post("/auth/logout")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)
