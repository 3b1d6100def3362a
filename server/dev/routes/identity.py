"""A stand-in for Apple's and Google's identity providers.

It signs real RS256 tokens, so that the release verification code runs in development.
"""

import hashlib
from datetime import timedelta
from functools import cache
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from django.conf import settings
from django.urls import path
from django.utils import timezone
from jwt.algorithms import RSAAlgorithm
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.views import DevView
from posy.accounts.identity_tokens import APPLE_ISSUER, GOOGLE_ISSUERS
from posy.common.validation import parse_input

KEY_ID = "dev"
TOKEN_LIFETIME = timedelta(minutes=10)


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def get_key_set() -> dict[str, Any]:
    key = RSAAlgorithm.to_jwk(get_signing_key().public_key(), as_dict=True)
    return {"keys": [{**key, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]}


def build_claims(provider: str, *, email: str, nonce: str = "") -> dict[str, Any]:
    claims = {
        "sub": hashlib.sha256(f"{provider}:{email.lower()}".encode()).hexdigest(),
        "email": email,
        "iat": timezone.now(),
        "exp": timezone.now() + TOKEN_LIFETIME,
    }
    if provider == "apple":
        return claims | {
            "iss": APPLE_ISSUER,
            "aud": settings.APPLE_CLIENT_IDS[0],
            "email_verified": "true",
            "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
        }
    # The `hd` claim marks a Workspace account, which may link to an email account.
    return claims | {
        "iss": GOOGLE_ISSUERS[0],
        "aud": settings.GOOGLE_CLIENT_IDS[0],
        "email_verified": True,
        "hd": email.rpartition("@")[2],
    }


def sign_claims(claims: dict[str, Any]) -> str:
    return jwt.encode(claims, jwt.Key.load(get_signing_key(), "RS256"), headers={"kid": KEY_ID})


class IdentityRequestSerializer(serializers.Serializer):
    email = serializers.EmailField()
    nonce = serializers.CharField(default="")


class IdentityTokenView(DevView):
    def post(self, request: Request, provider: str) -> Response:
        data = parse_input(IdentityRequestSerializer, request.data)
        return Response({"identity_token": sign_claims(build_claims(provider, **data))})


class KeySetView(DevView):
    def get(self, request: Request) -> Response:
        return Response(get_key_set())


urlpatterns = [
    path("dev/identity/keys", KeySetView.as_view()),
    path("dev/identity/apple", IdentityTokenView.as_view(), {"provider": "apple"}),
    path("dev/identity/google", IdentityTokenView.as_view(), {"provider": "google"}),
]
