"""Verifies the identity tokens that Apple and Google issue to the app."""

import hashlib
from dataclasses import dataclass
from functools import cache
from typing import Any

import jwt
from django.conf import settings

from posy.common.errors import ApiError

APPLE_ISSUER = "https://appleid.apple.com"
GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
JWKS_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30


@dataclass(frozen=True)
class IdentityClaims:
    subject: str
    client_id: str
    # None unless the provider is authoritative for the address, so that it may link accounts.
    trusted_email: str | None


def verify_apple_token(*, identity_token: str, nonce: str) -> IdentityClaims:
    claims = _decode_token(
        identity_token,
        jwks_url=settings.APPLE_JWKS_URL,
        issuers=(APPLE_ISSUER,),
        client_ids=settings.APPLE_CLIENT_IDS,
    )
    if claims.get("nonce") != hashlib.sha256(nonce.encode()).hexdigest():
        raise ApiError("invalid_identity_token", "The nonce claim does not match nonce.")
    trusted_email = claims.get("email") if _is_email_verified(claims) else None
    return IdentityClaims(claims["sub"], claims["aud"], trusted_email)


def verify_google_token(*, identity_token: str) -> IdentityClaims:
    claims = _decode_token(
        identity_token,
        jwks_url=settings.GOOGLE_JWKS_URL,
        issuers=GOOGLE_ISSUERS,
        client_ids=settings.GOOGLE_CLIENT_IDS,
    )
    email = claims.get("email", "")
    # Any other address may have changed owner since Google verified it.
    is_hosted_by_google = email.lower().endswith("@gmail.com") or (
        _is_email_verified(claims) and bool(claims.get("hd"))
    )
    return IdentityClaims(claims["sub"], claims["aud"], email if is_hosted_by_google else None)


def _is_email_verified(claims: dict[str, Any]) -> bool:
    # Apple sends this claim as a boolean or as a string.
    return claims.get("email_verified") in (True, "true")


@cache
def _get_jwks_client(jwks_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(jwks_url, timeout=JWKS_TIMEOUT_SECONDS)


def _decode_token(
    identity_token: str, *, jwks_url: str, issuers: tuple[str, ...], client_ids: list[str]
) -> dict[str, Any]:
    if not client_ids:
        raise ApiError("provider_unavailable", "No client id is configured.", status=503)
    try:
        signing_key = _get_jwks_client(jwks_url).get_signing_key_from_jwt(identity_token)
        return jwt.decode(
            identity_token,
            signing_key,
            algorithms=["RS256"],
            audience=client_ids,
            issuer=issuers,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "iss", "aud", "sub"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise ApiError("provider_unavailable", "The JWKS request failed.", status=503) from error
    except jwt.PyJWTError as error:
        raise ApiError("invalid_identity_token", f"identity_token is invalid: {error}") from error
