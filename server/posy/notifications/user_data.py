from typing import Any

from posy.accounts.models import User
from posy.notifications.models import DeviceToken, NotificationPreferences
from posy.notifications.selectors import get_preferences
from posy.notifications.serializers import NotificationPreferencesSerializer


def export_user_data(*, user: User) -> dict[str, Any]:
    preferences = get_preferences(user=user)
    return {
        "notification_preferences": NotificationPreferencesSerializer(preferences).data,
        "devices": list(DeviceToken.objects.filter(user=user).values("platform", "created_at")),
    }


def delete_user_data(*, user: User) -> None:
    NotificationPreferences.objects.filter(user=user).delete()
    DeviceToken.objects.filter(user=user).delete()
