from django.db import transaction

from posy.accounts.models import User
from posy.accounts.selectors import lock_user
from posy.accounts.services import publish_account_change
from posy.billing.models import Purchase
from posy.billing.receipts import verify_receipt
from posy.billing.selectors import has_used_trial
from posy.common.errors import ApiError


@transaction.atomic
def redeem_receipt(*, user: User, token: str) -> User:
    """Extend `premium_until` to the receipt's expiry, and return the updated member."""
    receipt = verify_receipt(token)
    if receipt.user_id != user.id:
        raise ApiError("receipt_wrong_member", "receipt belongs to another member.", status=403)

    user = lock_user(user.id)
    if Purchase.objects.filter(transaction_id=receipt.transaction_id).exists():
        return user
    if receipt.is_trial and has_used_trial(user=user):
        raise ApiError("trial_used", "The member has already had a trial.", status=409)

    Purchase.objects.create(
        user=user,
        transaction_id=receipt.transaction_id,
        period=receipt.period,
        is_trial=receipt.is_trial,
        expires_at=receipt.expires_at,
    )
    if user.premium_until is None or user.premium_until < receipt.expires_at:
        user.premium_until = receipt.expires_at
        user.save(update_fields=["premium_until"])
        publish_account_change(user)
    return user
