"""Signed, expiring paths for media files."""

import time
from uuid import UUID

from django.utils.crypto import constant_time_compare, salted_hmac

# The expiry is rounded to this period, so a URL stays equal, and cached, within it.
EXPIRY_PERIOD_SECONDS = 24 * 60 * 60


def compute_signature(media_id: UUID, variant: str, expires: int) -> str:
    message = f"{media_id}:{variant}:{expires}"
    return salted_hmac("posy.media.url", message, algorithm="sha256").hexdigest()[:32]


def get_media_url(media_id: UUID, variant: str) -> str:
    expires = (int(time.time()) // EXPIRY_PERIOD_SECONDS + 2) * EXPIRY_PERIOD_SECONDS
    signature = compute_signature(media_id, variant, expires)
    return f"/media/{media_id}/{variant}?expires={expires}&signature={signature}"


def is_signature_valid(media_id: UUID, variant: str, expires: int, signature: str) -> bool:
    expected = compute_signature(media_id, variant, expires)
    return expires > time.time() and constant_time_compare(signature, expected)
