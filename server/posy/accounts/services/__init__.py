"""The account services that other Django apps call."""

from posy.accounts.services.bans import ban_identity, unban_identity
from posy.accounts.services.email_codes import consume_email_code, request_email_code
from posy.accounts.services.photos import approve_photo, reject_photo
from posy.accounts.services.profiles import publish_account_change
from posy.accounts.services.verifications import approve_verification, reject_verification

__all__ = [
    "approve_photo",
    "approve_verification",
    "ban_identity",
    "consume_email_code",
    "publish_account_change",
    "reject_photo",
    "reject_verification",
    "request_email_code",
    "unban_identity",
]
