from dataclasses import dataclass
from datetime import datetime

from django.db.models import Q, QuerySet
from django.utils import timezone

from posy.accounts.models import User
from posy.billing.models import Promotion, Purchase
from posy.common.errors import ApiError

MAX_PROMOTION_COUNT = 20


@dataclass(frozen=True)
class Subscription:
    premium_until: datetime | None
    period: str | None
    is_trial: bool
    is_trial_eligible: bool


def require_premium(*, user: User, feature: str) -> None:
    if not user.is_premium:
        raise ApiError("premium_required", f"feature={feature} requires Premium.", status=402)


def has_used_trial(*, user: User) -> bool:
    return Purchase.objects.filter(user=user, is_trial=True).exists()


def get_subscription(*, user: User) -> Subscription:
    current_purchase = (
        Purchase.objects.filter(user=user, expires_at__gt=timezone.now())
        .order_by("expires_at")
        .last()
    )
    return Subscription(
        premium_until=user.premium_until if user.is_premium else None,
        period=current_purchase.period if current_purchase else None,
        is_trial=current_purchase is not None and current_purchase.is_trial,
        is_trial_eligible=not has_used_trial(user=user),
    )


def list_promotions(*, user: User) -> QuerySet[Promotion]:
    if user.is_premium:
        return Promotion.objects.none()
    return (
        Promotion.objects.filter(is_active=True, language__in=["", user.language])
        .filter(Q(ends_at=None) | Q(ends_at__gt=timezone.now()))
        .order_by("-created_at")[:MAX_PROMOTION_COUNT]
    )
