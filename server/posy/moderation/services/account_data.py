"""Export and deletion of everything that the apps hold about a member."""

from typing import Any

from django.db import transaction
from django.utils import timezone

from posy.accounts import user_data as accounts_data
from posy.accounts.emails import normalize_email
from posy.accounts.models import EmailCodePurpose, User
from posy.accounts.services import consume_email_code
from posy.billing import user_data as billing_data
from posy.chat import user_data as chat_data
from posy.common.rate_limits import RateLimit, enforce_rate_limit
from posy.discovery import user_data as discovery_data
from posy.media import user_data as media_data
from posy.moderation import user_data as moderation_data
from posy.moderation.services.locks import lock_member
from posy.notifications import user_data as notifications_data
from posy.plans import user_data as plans_data

EXPORTS = RateLimit("export", "10/hour")

# Highest layer first: an app's deletion still needs the rows of the apps below it.
USER_DATA_MODULES = {
    "safety": moderation_data,
    "plans": plans_data,
    "discovery": discovery_data,
    "billing": billing_data,
    "chat": chat_data,
    "notifications": notifications_data,
    "account": accounts_data,
    "media": media_data,
}


def export_account(*, user: User) -> dict[str, Any]:
    enforce_rate_limit(EXPORTS, user.id)
    sections = {
        name: module.export_user_data(user=user)
        for name, module in reversed(USER_DATA_MODULES.items())
    }
    return {"exported_at": timezone.now(), **sections}


@transaction.atomic
def delete_account(*, user: User) -> None:
    member = lock_member(user.id)
    for module in USER_DATA_MODULES.values():
        module.delete_user_data(user=member)


def delete_account_by_email(*, email: str, code: str) -> bool:
    """Consume the deletion code, and return whether `email` had an account to delete."""
    consume_email_code(email=email, code=code, purpose=EmailCodePurpose.DELETE_ACCOUNT)
    user = User.objects.filter(email=normalize_email(email)).first()
    if user:
        delete_account(user=user)
    return user is not None
