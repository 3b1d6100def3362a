from django.db import models
from django.db.models import F, Q

from posy.accounts.models import User
from posy.chat.models import Channel
from posy.common import limits
from posy.common.models import BaseModel


class SwipeAction(models.TextChoices):
    LIKE = "like"
    PASS = "pass"


class Swipe(BaseModel):
    from_user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    to_user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    action = models.CharField(max_length=4, choices=SwipeAction)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["from_user", "to_user"], name="swipe_unique_pair"),
            models.CheckConstraint(condition=~Q(from_user=F("to_user")), name="swipe_not_self"),
        )
        indexes = (
            models.Index(fields=["to_user", "action", "-created_at"], name="swipe_received"),
        )


class SwipeQuota(models.Model):
    """A free member's current quota day. The row is reused for each following day."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    day = models.DateField()
    used = models.PositiveSmallIntegerField(default=0)
    # Fixed when the day starts, so that a change of time zone applies from the next reset.
    resets_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.user_id} {self.day}"

    @property
    def remaining(self) -> int:
        return max(0, limits.DAILY_SWIPE_COUNT - self.used)


class MatchState(models.TextChoices):
    ACTIVE = "active"
    UNMATCHED = "unmatched"
    BLOCKED = "blocked"


class Match(BaseModel):
    """A mutual like. `user_a` has the lower id, so that a pair has one representation."""

    user_a = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    user_b = models.ForeignKey(User, models.CASCADE, related_name="+")
    state = models.CharField(max_length=9, choices=MatchState, default=MatchState.ACTIVE)
    channel = models.OneToOneField(Channel, models.PROTECT, related_name="+")
    ended_at = models.DateTimeField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["user_a", "user_b"], name="match_unique_pair"),
            models.CheckConstraint(condition=Q(user_a__lt=F("user_b")), name="match_ordered_pair"),
        )
