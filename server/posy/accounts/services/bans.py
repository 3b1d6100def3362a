"""Keyed hashes of banned identities, which outlive the deletion of the account."""

from datetime import datetime

from django.utils import timezone
from django.utils.crypto import salted_hmac

from posy.accounts.models import BannedIdentity, User
from posy.common.errors import ApiError


def ban_identity(*, user: User, expires_at: datetime | None = None) -> None:
    """Ban her current sign-ins, and set `expires_at` on these and on those banned before."""
    digests = [
        compute_subject_digest(identity.provider, identity.subject)
        for identity in user.provider_identities.all()
    ]
    if user.email:
        digests.append(compute_email_digest(user.email))
    BannedIdentity.objects.bulk_create(
        [BannedIdentity(user=user, digest=digest) for digest in digests], ignore_conflicts=True
    )
    user.banned_identities.update(expires_at=expires_at)


def unban_identity(*, user: User) -> None:
    user.banned_identities.all().delete()


def check_not_banned(digest: str) -> None:
    bans = BannedIdentity.objects.filter(digest=digest).exclude(expires_at__lte=timezone.now())
    if bans.exists():
        raise ApiError("identity_banned", "The identity cannot create an account.", status=403)


def compute_email_digest(email: str) -> str:
    # `ana+new@example.com` reaches the mailbox of `ana@example.com`, so it shares the ban.
    local_part, _, domain = email.rpartition("@")
    return _compute_digest(f"email:{local_part.partition('+')[0]}@{domain}")


def compute_subject_digest(provider: str, subject: str) -> str:
    return _compute_digest(f"{provider}:{subject}")


def _compute_digest(identity: str) -> str:
    return salted_hmac("posy.accounts.ban", identity, algorithm="sha256").hexdigest()
