import uuid
from datetime import UTC, datetime

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from posy.accounts.tests.factories import UserFactory
from posy.billing.models import Purchase

STORE_KEY = Ed25519PrivateKey.generate()


@pytest.fixture(autouse=True)
def configure_store(settings, time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 12, tzinfo=UTC), tick=False)
    settings.RECEIPT_PUBLIC_KEY = (
        STORE_KEY.public_key()
        .public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        .decode()
    )


def sign_receipt(user, *, key=STORE_KEY, algorithm="EdDSA", **overrides):
    claims = {
        "aud": "posy",
        "sub": str(user.id),
        "jti": str(uuid.uuid4()),
        "period": "monthly",
        "is_trial": False,
        "expires_at": "2027-02-11T12:00:00Z",
        **overrides,
    }
    return jwt.encode(claims, key and jwt.Key.load(key, algorithm), algorithm=algorithm)


def post_receipt(client, receipt):
    return client.post("/subscription/receipts", {"receipt": receipt})


def get_premium_until(user):
    user.refresh_from_db()
    return user.premium_until


def test_receipt_sets_premium_until(api_client):
    user = UserFactory()

    response = post_receipt(api_client(user), sign_receipt(user))

    assert response.json() == {
        "premiumUntil": "2027-02-11T12:00:00Z",
        "period": "monthly",
        "isTrial": False,
        "isTrialEligible": True,
    }
    assert get_premium_until(user) == datetime(2027, 2, 11, 12, tzinfo=UTC)


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"key": Ed25519PrivateKey.generate()}, id="other key"),
        pytest.param({"key": None, "algorithm": "none"}, id="unsigned"),
        pytest.param({"aud": "another-app"}, id="other audience"),
        pytest.param({"period": "lifetime"}, id="unknown period"),
    ],
)
def test_forged_receipt_is_refused(api_client, overrides):
    user = UserFactory()

    response = post_receipt(api_client(user), sign_receipt(user, **overrides))

    assert (response.status_code, response.json()["code"]) == (400, "receipt_invalid")
    assert get_premium_until(user) is None


def test_malformed_receipt_is_refused(api_client):
    response = post_receipt(api_client(UserFactory()), "not a receipt ✓")

    assert (response.status_code, response.json()["code"]) == (400, "receipt_invalid")


def test_receipt_of_another_member_is_refused(api_client):
    buyer, user = UserFactory.create_batch(2)

    response = post_receipt(api_client(user), sign_receipt(buyer))

    assert (response.status_code, response.json()["code"]) == (403, "receipt_wrong_member")
    assert get_premium_until(user) is None


def test_second_trial_is_refused(api_client):
    user = UserFactory()
    client = api_client(user)
    post_receipt(client, sign_receipt(user, is_trial=True, expires_at="2027-01-18T12:00:00Z"))

    response = post_receipt(client, sign_receipt(user, is_trial=True))

    assert (response.status_code, response.json()["code"]) == (409, "trial_used")
    assert get_premium_until(user) == datetime(2027, 1, 18, 12, tzinfo=UTC)


def test_replayed_trial_receipt_succeeds_and_adds_no_time(api_client):
    user = UserFactory()
    client = api_client(user)
    receipt = sign_receipt(user, is_trial=True)
    post_receipt(client, receipt)

    response = post_receipt(client, receipt)

    assert response.json()["premiumUntil"] == "2027-02-11T12:00:00Z"
    assert Purchase.objects.count() == 1


def test_older_receipt_does_not_shorten_premium(api_client):
    user = UserFactory(premium_until=datetime(2028, 1, 1, tzinfo=UTC))

    post_receipt(api_client(user), sign_receipt(user))

    assert get_premium_until(user) == datetime(2028, 1, 1, tzinfo=UTC)


def test_expired_receipt_grants_no_premium(api_client):
    user = UserFactory()

    response = post_receipt(api_client(user), sign_receipt(user, expires_at="2027-01-01T00:00:00Z"))

    assert response.json()["premiumUntil"] is None


def test_suspended_member_can_redeem_a_receipt(api_client):
    user = UserFactory(suspended_until=datetime(2027, 1, 12, tzinfo=UTC))

    assert post_receipt(api_client(user), sign_receipt(user)).status_code == 200


def test_receipt_returns_503_without_a_public_key(api_client, settings):
    settings.RECEIPT_PUBLIC_KEY = ""
    user = UserFactory()

    response = post_receipt(api_client(user), sign_receipt(user))

    assert (response.status_code, response.json()["code"]) == (503, "billing_unavailable")


def test_subscription_reports_an_ended_trial(api_client, time_machine):
    user = UserFactory()
    client = api_client(user)
    post_receipt(client, sign_receipt(user, is_trial=True))
    time_machine.move_to(datetime(2027, 2, 11, 12, tzinfo=UTC))

    assert client.get("/subscription").json() == {
        "premiumUntil": None,
        "period": None,
        "isTrial": False,
        "isTrialEligible": False,
    }
