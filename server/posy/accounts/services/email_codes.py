import logging
import secrets
from datetime import timedelta

from django.contrib.auth.hashers import check_password, make_password
from django.db.models import F
from django.utils import timezone

from posy.accounts.emails import normalize_email, send_code_email
from posy.accounts.models import EmailCode, EmailCodePurpose, User
from posy.common import limits
from posy.common.errors import ApiError
from posy.common.rate_limits import (
    EMAIL_CODES_PER_CLIENT,
    EMAIL_CODES_PER_EMAIL,
    enforce_rate_limit,
)

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def request_email_code(
    *, email: str, language: str, client_address: str, purpose: str = EmailCodePurpose.SIGN_IN
) -> None:
    """Replace and send the code of `email`. `language` applies unless it is a member's address."""
    email = normalize_email(email)
    enforce_rate_limit(EMAIL_CODES_PER_CLIENT, client_address)
    enforce_rate_limit(EMAIL_CODES_PER_EMAIL, email)

    code = "".join(secrets.choice("0123456789") for _ in range(limits.EMAIL_CODE_LENGTH))
    EmailCode.objects.update_or_create(
        email=email,
        purpose=purpose,
        defaults={
            "code_hash": make_password(code),
            "expires_at": timezone.now() + CODE_LIFETIME,
            "attempt_count": 0,
        },
    )
    member_language = User.objects.filter(email=email).values_list("language", flat=True).first()
    try:
        send_code_email(
            email=email, code=code, purpose=purpose, language=member_language or language
        )
    except OSError as error:
        # The message of an SMTP error may hold the address, so only its type is logged.
        logger.error("Sending an email code failed: %s", type(error).__name__)
        raise ApiError("email_unavailable", "The SMTP request failed.", status=503) from error


def consume_email_code(*, email: str, code: str, purpose: str = EmailCodePurpose.SIGN_IN) -> None:
    """Delete the code if it matches, or raise `invalid_code`.

    Call this outside a transaction: a rollback would erase the failed attempt.
    """
    invalid_code = ApiError("invalid_code", "Code invalid or expired")
    email_code = EmailCode.objects.filter(
        email=normalize_email(email), purpose=purpose, expires_at__gt=timezone.now()
    ).first()
    if email_code is None:
        raise invalid_code

    # Each write is conditional, so concurrent requests share five attempts and one success.
    same_code = EmailCode.objects.filter(id=email_code.id, code_hash=email_code.code_hash)
    has_attempt = same_code.filter(attempt_count__lt=MAX_ATTEMPT_COUNT).update(
        attempt_count=F("attempt_count") + 1
    )
    if not has_attempt or not check_password(code, email_code.code_hash):
        raise invalid_code
    deleted_count, _ = same_code.delete()
    if not deleted_count:
        raise invalid_code
