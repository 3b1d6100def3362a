from typing import Any

from posy.accounts.models import User
from posy.billing.models import Purchase


def export_user_data(*, user: User) -> dict[str, Any]:
    purchases = Purchase.objects.filter(user=user).order_by("created_at")
    return {"purchases": list(purchases.values("period", "is_trial", "created_at", "expires_at"))}


def delete_user_data(*, user: User) -> None:
    Purchase.objects.filter(user=user).delete()
