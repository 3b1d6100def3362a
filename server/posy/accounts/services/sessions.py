from dataclasses import dataclass

from django.db import IntegrityError, transaction

from posy.accounts.apple_api import is_apple_api_configured
from posy.accounts.authentication import create_session_token
from posy.accounts.emails import normalize_email
from posy.accounts.identity_tokens import IdentityClaims, verify_apple_token, verify_google_token
from posy.accounts.models import IdentityProvider, ProviderIdentity, SessionToken, User
from posy.accounts.services.bans import (
    check_not_banned,
    compute_email_digest,
    compute_subject_digest,
)
from posy.accounts.services.email_codes import consume_email_code
from posy.accounts.tasks import store_apple_refresh_token
from posy.common.realtime import close_sockets


@dataclass(frozen=True)
class Session:
    token: str
    user: User


def sign_in_with_email(*, email: str, code: str, language: str) -> Session:
    consume_email_code(email=email, code=code)
    return _create_session(_get_or_create_user(email, language))


def sign_in_with_apple(
    *, identity_token: str, nonce: str, authorization_code: str | None, language: str
) -> Session:
    claims = verify_apple_token(identity_token=identity_token, nonce=nonce)
    identity = _get_or_create_identity(IdentityProvider.APPLE, claims, language)
    if authorization_code and is_apple_api_configured():
        arguments = (str(identity.id), claims.client_id, authorization_code)
        # With `robust`, a broker outage is logged and the sign-in still succeeds.
        transaction.on_commit(lambda: store_apple_refresh_token.delay(*arguments), robust=True)
    return _create_session(identity.user)


def sign_in_with_google(*, identity_token: str, language: str) -> Session:
    claims = verify_google_token(identity_token=identity_token)
    return _create_session(_get_or_create_identity(IdentityProvider.GOOGLE, claims, language).user)


def end_session(*, session_token: SessionToken) -> None:
    """Sign one device out. Its push token is deleted by cascade."""
    SessionToken.objects.filter(id=session_token.id).delete()
    close_sockets(session_token.user_id, session_token.id)


def _create_session(user: User) -> Session:
    return Session(token=create_session_token(user=user), user=user)


def _get_or_create_user(email: str | None, language: str) -> User:
    if not email:
        return User.objects.create(language=language)
    email = normalize_email(email)
    # A banned member can still sign in to her own account, to appeal, export or delete it.
    if not User.objects.filter(email=email).exists():
        check_not_banned(compute_email_digest(email))
    user, _ = User.objects.get_or_create(email=email, defaults={"language": language})
    return user


def _get_or_create_identity(
    provider: str, claims: IdentityClaims, language: str
) -> ProviderIdentity:
    identities = ProviderIdentity.objects.filter(provider=provider, subject=claims.subject)
    if identity := identities.select_related("user").first():
        return identity
    check_not_banned(compute_subject_digest(provider, claims.subject))
    try:
        with transaction.atomic():
            user = _get_or_create_user(claims.trusted_email, language)
            return identities.create(user=user, provider=provider, subject=claims.subject)
    except IntegrityError:
        # A concurrent first sign-in with the same subject committed first.
        return identities.get()
