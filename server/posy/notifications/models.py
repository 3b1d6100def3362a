from django.db import models

from posy.accounts.models import SessionToken, User
from posy.common.models import BaseModel


class Category(models.TextChoices):
    MATCHES = "matches"
    MESSAGES = "messages"
    PLANS = "plans"
    ACCOUNT = "account"


class Platform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class NotificationPreferences(models.Model):
    """One switch per category except `account`. A member without a row has all switched on."""

    user = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="notification_preferences"
    )
    matches = models.BooleanField(default=True)
    messages = models.BooleanField(default=True)
    plans = models.BooleanField(default=True)

    def __str__(self) -> str:
        return f"NotificationPreferences(user_id={self.user_id})"


class DeviceToken(BaseModel):
    """The push address of one signed-in device. It is deleted with its session."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_tokens")
    session = models.OneToOneField(
        SessionToken, on_delete=models.CASCADE, related_name="device_token"
    )
    token = models.CharField(max_length=512, unique=True)
    platform = models.CharField(max_length=16, choices=Platform)
