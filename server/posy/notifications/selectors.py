from collections.abc import Iterable
from uuid import UUID

from posy.accounts.models import User
from posy.notifications.models import Category, NotificationPreferences


def get_preferences(*, user: User) -> NotificationPreferences:
    stored = NotificationPreferences.objects.filter(user=user).first()
    return stored or NotificationPreferences(user=user)


def get_opted_out_user_ids(*, user_ids: Iterable[UUID], category: str) -> set[UUID]:
    if category == Category.ACCOUNT:
        return set()
    opted_out = NotificationPreferences.objects.filter(user_id__in=user_ids, **{category: False})
    return set(opted_out.values_list("user_id", flat=True))
