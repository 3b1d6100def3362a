from django.core.validators import URLValidator
from django.db import models

from posy.accounts.catalog import LANGUAGES
from posy.accounts.models import User
from posy.common import limits
from posy.common.models import BaseModel


class Period(models.TextChoices):
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    ANNUAL = "annual"


class Purchase(BaseModel):
    """One verified receipt: a trial or one paid period."""

    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    transaction_id = models.CharField(max_length=128, unique=True)
    period = models.CharField(max_length=7, choices=Period)
    is_trial = models.BooleanField()
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user"], condition=models.Q(is_trial=True), name="one_trial_per_member"
            )
        ]

    def __str__(self) -> str:
        return self.transaction_id


class PromotionArt(models.TextChoices):
    """Illustrations that the app bundles."""

    MEGAPHONE = "megaphone"
    COFFEE = "coffee"
    BRUNCH = "brunch"
    BOOKS = "books"
    MUSIC = "music"
    TICKET = "ticket"
    TRAVEL = "travel"
    WORKOUT = "workout"


class Promotion(BaseModel):
    """An in-house ad for free members."""

    title = models.CharField(max_length=60)
    body = models.CharField(max_length=160)
    action_label = models.CharField(max_length=30)
    url = models.URLField(max_length=limits.URL_LENGTH, validators=[URLValidator(["https"])])
    art = models.CharField(max_length=16, choices=PromotionArt, default=PromotionArt.MEGAPHONE)
    language = models.CharField(
        max_length=2,
        choices=[(language, language) for language in LANGUAGES],
        blank=True,
        help_text="Leave empty to show the ad in every language.",
    )
    is_active = models.BooleanField(default=True)
    ends_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return self.title
