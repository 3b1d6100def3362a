"""Builds identity tokens with the claims that Apple and Google document."""

import hashlib
import time

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

CLIENT_ID = "app.posy.test"
KEY_ID = "test"
NONCE = "raw-nonce"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
KEY_SET = {"keys": [RSAAlgorithm.to_jwk(PRIVATE_KEY.public_key(), as_dict=True) | {"kid": KEY_ID}]}

CLAIMS_BY_PROVIDER = {
    "apple": {
        "iss": "https://appleid.apple.com",
        "email_verified": "true",
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
    },
    "google": {"iss": "https://accounts.google.com", "email_verified": True, "hd": "example.com"},
}


def build_claims(provider: str, **overrides) -> dict:
    """Build valid claims. An override of None removes its claim."""
    claims = {
        "sub": "subject",
        "aud": CLIENT_ID,
        "exp": int(time.time()) + 600,
        "email": "ana@example.com",
        **CLAIMS_BY_PROVIDER[provider],
        **overrides,
    }
    return {name: value for name, value in claims.items() if value is not None}


def sign_claims(claims: dict, private_key=PRIVATE_KEY, key_id: str = KEY_ID) -> str:
    return jwt.encode(claims, jwt.Key.load(private_key, "RS256"), headers={"kid": key_id})
