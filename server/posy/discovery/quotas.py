"""The free member's daily swipe quota."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone

from posy.accounts.models import User
from posy.common import limits
from posy.common.errors import ApiError
from posy.discovery.models import SwipeQuota


def get_swipe_quota(*, user: User) -> SwipeQuota | None:
    """Return the current day's quota, which is unsaved on a new day, or None with Premium."""
    if user.is_premium:
        return None
    stored_quota = SwipeQuota.objects.filter(user=user).first()
    if stored_quota and stored_quota.resets_at > timezone.now():
        return stored_quota

    day = user.local_date
    if stored_quota:
        # A move to an earlier time zone must not grant a second quota for the same date.
        day = max(day, stored_quota.day + timedelta(days=1))
    resets_at = datetime.combine(day + timedelta(days=1), time.min, ZoneInfo(user.time_zone))
    return SwipeQuota(user=user, day=day, used=0, resets_at=resets_at)


def consume_swipe_quota(*, user: User) -> SwipeQuota | None:
    """Count one swipe. The caller holds the lock on `user`'s row."""
    quota = get_swipe_quota(user=user)
    if quota is None:
        return None
    if quota.remaining == 0:
        detail = f"The daily quota of {limits.DAILY_SWIPE_COUNT} swipes is used."
        raise ApiError("swipe_limit_reached", detail, status=402)
    quota.used += 1
    quota.save()
    return quota
