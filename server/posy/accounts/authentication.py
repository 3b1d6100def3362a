import hashlib
import secrets

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from posy.accounts.models import SessionToken, User


def compute_token_digest(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_session_token(*, user: User) -> str:
    token = secrets.token_urlsafe(32)
    SessionToken.objects.create(user=user, digest=compute_token_digest(token))
    return token


def find_session_token(token: str) -> SessionToken | None:
    try:
        return SessionToken.objects.select_related("user").get(digest=compute_token_digest(token))
    except SessionToken.DoesNotExist:
        return None


class SessionTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, SessionToken]:
        session_token = find_session_token(key)
        if session_token is None:
            raise AuthenticationFailed("The bearer token is unknown or revoked.")
        return session_token.user, session_token
