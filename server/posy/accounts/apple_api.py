"""Apple's REST API, which Posy calls only to revoke a sign-in at account deletion."""

from datetime import timedelta

import httpx
import jwt
from django.conf import settings
from django.utils import timezone

from posy.accounts.identity_tokens import APPLE_ISSUER

REQUEST_TIMEOUT_SECONDS = 10
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


def is_apple_api_configured() -> bool:
    return bool(settings.APPLE_PRIVATE_KEY)


def fetch_refresh_token(*, client_id: str, authorization_code: str) -> str:
    fields = {"grant_type": "authorization_code", "code": authorization_code}
    return str(_post_form("token", client_id, fields).json()["refresh_token"])


def revoke_refresh_token(*, client_id: str, refresh_token: str) -> None:
    _post_form("revoke", client_id, {"token": refresh_token, "token_type_hint": "refresh_token"})


def _post_form(path: str, client_id: str, fields: dict[str, str]) -> httpx.Response:
    response = httpx.post(
        f"{settings.APPLE_AUTH_URL}/{path}",
        data={"client_id": client_id, "client_secret": _sign_client_secret(client_id), **fields},
        timeout=REQUEST_TIMEOUT_SECONDS,
    )
    return response.raise_for_status()


def _sign_client_secret(client_id: str) -> str:
    now = timezone.now()
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "sub": client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(settings.APPLE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, key, headers={"kid": settings.APPLE_KEY_ID})
