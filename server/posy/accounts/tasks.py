from datetime import timedelta

import httpx
from celery import shared_task
from django.utils import timezone

from posy.accounts import apple_api
from posy.accounts.models import BannedIdentity, EmailCode, ProviderIdentity

BEAT_SCHEDULE = {
    "delete-expired-email-codes": {
        "task": "posy.accounts.tasks.delete_expired_email_codes",
        "schedule": timedelta(minutes=10),
    },
    "delete-expired-identity-bans": {
        "task": "posy.accounts.tasks.delete_expired_identity_bans",
        "schedule": timedelta(hours=6),
    },
}


@shared_task
def delete_expired_email_codes() -> None:
    EmailCode.objects.filter(expires_at__lte=timezone.now()).delete()


@shared_task
def delete_expired_identity_bans() -> None:
    BannedIdentity.objects.filter(expires_at__lte=timezone.now()).delete()


# An authorization code is valid for five minutes, so the retries end within that time.
@shared_task(autoretry_for=(httpx.HTTPError,), retry_backoff=5, max_retries=4)
def store_apple_refresh_token(identity_id: str, client_id: str, authorization_code: str) -> None:
    refresh_token = apple_api.fetch_refresh_token(
        client_id=client_id, authorization_code=authorization_code
    )
    identities = ProviderIdentity.objects.filter(id=identity_id)
    is_stored = identities.update(client_id=client_id, refresh_token=refresh_token)
    if not is_stored:
        # The account was deleted while this task waited.
        revoke_apple_refresh_token.delay(client_id, refresh_token)


@shared_task(autoretry_for=(httpx.HTTPError,), retry_backoff=30, max_retries=10)
def revoke_apple_refresh_token(client_id: str, refresh_token: str) -> None:
    """Take the token itself, because its row is deleted with the account."""
    apple_api.revoke_refresh_token(client_id=client_id, refresh_token=refresh_token)
