"""Verifies store receipts: JSON Web Tokens signed with the store's Ed25519 key."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import jwt
from django.conf import settings
from rest_framework import serializers

from posy.billing.models import Period
from posy.common.errors import ApiError

RECEIPT_ALGORITHM = "EdDSA"
RECEIPT_AUDIENCE = "posy"


@dataclass(frozen=True)
class Receipt:
    user_id: UUID
    transaction_id: str
    period: str
    is_trial: bool
    expires_at: datetime


class ReceiptClaimsSerializer(serializers.Serializer):
    sub = serializers.UUIDField(source="user_id")
    jti = serializers.CharField(source="transaction_id", max_length=128)
    period = serializers.ChoiceField(Period.choices)
    is_trial = serializers.BooleanField()
    # Not `exp`: a receipt for a period that has ended is still genuine.
    expires_at = serializers.DateTimeField()


def verify_receipt(token: str) -> Receipt:
    if not settings.RECEIPT_PUBLIC_KEY:
        raise ApiError("billing_unavailable", "RECEIPT_PUBLIC_KEY is not set.", status=503)
    key = jwt.Key.load(settings.RECEIPT_PUBLIC_KEY, RECEIPT_ALGORITHM)
    try:
        claims = jwt.decode(token, key, algorithms=[RECEIPT_ALGORITHM], audience=RECEIPT_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise ApiError("receipt_invalid", "receipt failed verification.") from error

    serializer = ReceiptClaimsSerializer(data=claims)
    if not serializer.is_valid():
        raise ApiError("receipt_invalid", f"receipt has invalid claims: {list(serializer.errors)}")
    return Receipt(**serializer.validated_data)
