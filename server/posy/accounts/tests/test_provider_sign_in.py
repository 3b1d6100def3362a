import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from posy.accounts.models import User
from posy.accounts.services import ban_identity
from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.identity_tokens import KEY_ID, NONCE, build_claims, sign_claims
from posy.accounts.user_data import delete_user_data

pytestmark = pytest.mark.usefixtures("provider_server")
for_each_provider = pytest.mark.parametrize("provider", ["apple", "google"])


@pytest.fixture
def client(api_client):
    return api_client()


def post_token(client, provider, identity_token):
    body = {"identityToken": identity_token, "nonce": NONCE, "authorizationCode": "apple-code"}
    return client.post(f"/auth/{provider}", body)


def sign_in(client, provider, **overrides):
    return post_token(client, provider, sign_claims(build_claims(provider, **overrides)))


@for_each_provider
def test_valid_token_creates_an_account(client, provider):
    user = sign_in(client, provider).json()["user"]

    assert (user["email"], user["state"]) == ("ana@example.com", "onboarding")


@for_each_provider
def test_account_is_found_by_subject_after_an_email_change(client, provider):
    user_id = sign_in(client, provider).json()["user"]["id"]

    assert sign_in(client, provider, email="new@example.com").json()["user"]["id"] == user_id


@for_each_provider
@pytest.mark.parametrize(
    "overrides",
    [{"exp": 1}, {"exp": None}, {"aud": "other"}, {"iss": "https://example.com"}, {"sub": None}],
    ids=["expired", "no_expiry", "wrong_audience", "wrong_issuer", "no_subject"],
)
def test_token_with_an_invalid_claim_is_refused(client, provider, overrides):
    assert sign_in(client, provider, **overrides).json()["code"] == "invalid_identity_token"


@for_each_provider
def test_unsigned_token_is_refused(client, provider):
    token = jwt.encode(build_claims(provider), None, "none", headers={"kid": KEY_ID})

    assert post_token(client, provider, token).json()["code"] == "invalid_identity_token"


@for_each_provider
@pytest.mark.parametrize("key_id", [KEY_ID, "unknown"])
def test_token_signed_with_another_key_is_refused(client, provider, key_id):
    other_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    token = sign_claims(build_claims(provider), other_key, key_id)

    assert post_token(client, provider, token).json()["code"] == "invalid_identity_token"


@for_each_provider
def test_malformed_token_is_refused(client, provider):
    assert post_token(client, provider, "not.a.token").json()["code"] == "invalid_identity_token"


@pytest.mark.parametrize("nonce_claim", [None, NONCE, "0" * 64])
def test_apple_token_needs_the_digest_of_the_nonce(client, nonce_claim):
    assert sign_in(client, "apple", nonce=nonce_claim).json()["code"] == "invalid_identity_token"


def test_google_issuer_without_a_scheme_is_accepted(client):
    assert sign_in(client, "google", iss="accounts.google.com").status_code == 200


def test_unavailable_key_set_returns_503(client, settings):
    settings.GOOGLE_JWKS_URL = f"{settings.APPLE_AUTH_URL}/unavailable"

    assert sign_in(client, "google").status_code == 503


@pytest.mark.parametrize(
    ("provider", "email", "overrides", "is_linked"),
    [
        ("apple", "ana@example.com", {"email_verified": True}, True),
        ("apple", "Ana@Example.com", {"email_verified": "true"}, True),
        ("apple", "ana@example.com", {"email_verified": "false"}, False),
        ("google", "ana@gmail.com", {"hd": None}, True),
        ("google", "ana@example.com", {"hd": "example.com"}, True),
        ("google", "ana@example.com", {"hd": None}, False),
        ("google", "ana@example.com", {"email_verified": False}, False),
    ],
)
def test_only_a_trusted_address_links_accounts(client, provider, email, overrides, is_linked):
    member = UserFactory(email=email.lower())

    user = sign_in(client, provider, email=email, **overrides).json()["user"]

    assert (user["id"] == str(member.id)) is is_linked


def test_apple_token_without_an_address_creates_an_account(client):
    assert sign_in(client, "apple", email=None).json()["user"]["email"] is None


@for_each_provider
def test_banned_subject_cannot_return_after_deletion(client, provider):
    sign_in(client, provider)
    ban_identity(user=User.objects.get())
    delete_user_data(user=User.objects.get())

    assert sign_in(client, provider, email="new@example.com").json()["code"] == "identity_banned"


def test_apple_code_is_exchanged_with_a_signed_client_secret(
    client, provider_server, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        sign_in(client, "apple")

    form = provider_server.forms["/token"]
    secret = jwt.decode(
        form["client_secret"],
        jwt.Key.load(provider_server.apple_key.public_key(), "ES256"),
        audience="https://appleid.apple.com",
    )
    assert (form["code"], secret["iss"], secret["sub"]) == ("apple-code", "TEAM", "app.posy.test")


def test_deletion_revokes_the_apple_token(
    client, provider_server, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        sign_in(client, "apple")

    with django_capture_on_commit_callbacks(execute=True):
        delete_user_data(user=User.objects.get())

    assert provider_server.forms["/revoke"]["token"] == "apple-refresh-token"
