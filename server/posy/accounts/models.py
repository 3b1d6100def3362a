from datetime import date
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from posy.accounts.ages import compute_age
from posy.accounts.catalog import Vibe, decode_interests, encode_interests
from posy.accounts.indexes import DISCOVER_INDEXES
from posy.common.models import BaseModel
from posy.media.models import MediaFile


class UserState(models.TextChoices):
    ONBOARDING = "onboarding"
    PENDING_REVIEW = "pending_review"
    VERIFIED = "verified"
    REJECTED = "rejected"
    SUSPENDED = "suspended"
    BANNED = "banned"
    DELETED = "deleted"


class User(BaseModel):
    """A member. Discover scans this table by index only, so it has no often-written column."""

    # Null when Apple or Google gave no trusted address, and after deletion.
    email = models.EmailField(null=True, unique=True)  # noqa: DJ001
    # Never `suspended`: a suspension is `suspended_until`, so it ends without a job.
    state = models.CharField(max_length=16, choices=UserState.choices, default=UserState.ONBOARDING)
    first_name = models.TextField(blank=True)
    birth_date = models.DateField(null=True)
    is_woman_confirmed = models.BooleanField(default=False)
    guidelines_accepted_at = models.DateTimeField(null=True)
    bio = models.TextField(blank=True)
    vibe = models.CharField(max_length=16, choices=Vibe.choices, blank=True)
    interest_mask = models.BigIntegerField(default=0)
    # Media ids of the approved photos in order, so that a profile renders without a join.
    public_photo_ids = ArrayField(models.UUIDField(), default=list)
    language = models.CharField(max_length=2, default="en")
    time_zone = models.CharField(max_length=64, default="UTC")

    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    location_geohash = models.CharField(max_length=6, blank=True)
    city_name = models.TextField(blank=True)

    verified_at = models.DateTimeField(null=True)
    premium_until = models.DateTimeField(null=True)
    is_paused = models.BooleanField(default=False)
    is_auto_hidden = models.BooleanField(default=False)
    suspended_until = models.DateTimeField(null=True)
    restriction_reason = models.CharField(max_length=32, blank=True)
    pending_warning_reason = models.CharField(max_length=32, blank=True)

    # DRF's permission classes read this attribute of `request.user`.
    is_authenticated = True

    class Meta:
        indexes = DISCOVER_INDEXES

    def __str__(self) -> str:
        return str(self.id)

    @property
    def current_state(self) -> str:
        """`state`, or `suspended` while a suspension lasts."""
        is_suspended = self.suspended_until is not None and self.suspended_until > timezone.now()
        if is_suspended and self.state not in (UserState.BANNED, UserState.DELETED):
            return UserState.SUSPENDED
        return self.state

    @property
    def is_verified(self) -> bool:
        return self.current_state == UserState.VERIFIED

    @property
    def can_browse(self) -> bool:
        return self.current_state in (UserState.VERIFIED, UserState.PENDING_REVIEW)

    @property
    def is_restricted(self) -> bool:
        return self.current_state in (UserState.SUSPENDED, UserState.BANNED)

    @property
    def is_premium(self) -> bool:
        return self.premium_until is not None and self.premium_until > timezone.now()

    @property
    def local_date(self) -> date:
        return timezone.localdate(timezone=ZoneInfo(self.time_zone))

    @property
    def age(self) -> int | None:
        return compute_age(self.birth_date, self.local_date) if self.birth_date else None

    @property
    def interests(self) -> list[str]:
        return decode_interests(self.interest_mask)

    @interests.setter
    def interests(self, interests: list[str]) -> None:
        self.interest_mask = encode_interests(interests)


class Moderator(AbstractBaseUser, BaseModel):
    email = models.EmailField(unique=True)
    name = models.CharField(max_length=80)
    is_active = models.BooleanField(default=True)

    objects = BaseUserManager["Moderator"]()

    USERNAME_FIELD = "email"


class SessionToken(BaseModel):
    """One signed-in device. Only the SHA-256 digest of its bearer token is stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="session_tokens")
    digest = models.CharField(max_length=64, unique=True)

    def __str__(self) -> str:
        return str(self.id)


class EmailCodePurpose(models.TextChoices):
    SIGN_IN = "sign_in"
    DELETE_ACCOUNT = "delete_account"


class EmailCode(BaseModel):
    email = models.EmailField()
    purpose = models.CharField(max_length=16, choices=EmailCodePurpose.choices)
    code_hash = models.CharField(max_length=128)
    expires_at = models.DateTimeField(db_index=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["email", "purpose"], name="one_code_per_email")
        ]

    def __str__(self) -> str:
        return str(self.id)


class IdentityProvider(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class ProviderIdentity(BaseModel):
    """An Apple or Google account that signs in to `user`."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="provider_identities")
    provider = models.CharField(max_length=8, choices=IdentityProvider.choices)
    subject = models.CharField(max_length=255)
    # Apple only: the two values that revoking the sign-in at account deletion requires.
    client_id = models.CharField(max_length=255, blank=True)
    refresh_token = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["provider", "subject"], name="one_user_per_subject")
        ]

    def __str__(self) -> str:
        return str(self.id)


class Photo(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="photos")
    media = models.OneToOneField(MediaFile, on_delete=models.CASCADE)
    order = models.PositiveSmallIntegerField()
    is_approved = models.BooleanField(default=False)

    class Meta:
        ordering = ["order"]
        indexes = [
            models.Index(
                fields=["created_at"], condition=Q(is_approved=False), name="unapproved_photos"
            )
        ]

    def __str__(self) -> str:
        return str(self.id)


class VerificationStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class RejectionReason(models.TextChoices):
    SELFIE_UNCLEAR = "selfie_unclear", "The selfie is unclear"
    ID_UNREADABLE = "id_unreadable", "The ID is unreadable"
    IDENTITY_MISMATCH = "identity_mismatch", "The faces do not match"
    BIRTH_DATE_MISMATCH = "birth_date_mismatch", "The birth date does not match"
    PHOTOS_UNSUITABLE = "photos_unsuitable", "The profile photos are unsuitable"
    NOT_ELIGIBLE = "not_eligible", "Not eligible for Posy"


class Verification(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="verifications")
    selfie = models.ForeignKey(MediaFile, null=True, on_delete=models.SET_NULL, related_name="+")
    id_document = models.ForeignKey(
        MediaFile, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    status = models.CharField(
        max_length=16, choices=VerificationStatus.choices, default=VerificationStatus.PENDING
    )
    reviewer = models.ForeignKey(Moderator, null=True, on_delete=models.PROTECT, related_name="+")
    reason = models.CharField(max_length=32, choices=RejectionReason.choices, blank=True)
    decided_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user"], condition=Q(status="pending"), name="one_pending_verification"
            )
        ]

    def __str__(self) -> str:
        return str(self.id)


class Block(BaseModel):
    blocker = models.ForeignKey(User, on_delete=models.CASCADE, related_name="blocks_made")
    blocked = models.ForeignKey(User, on_delete=models.CASCADE, related_name="blocks_received")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "blocked"], name="one_block_per_pair"),
            models.CheckConstraint(condition=~Q(blocker=F("blocked")), name="no_self_block"),
        ]

    def __str__(self) -> str:
        return str(self.id)


class BannedIdentity(BaseModel):
    """A keyed hash of an email address or provider subject that cannot create an account."""

    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="banned_identities", db_index=False
    )
    digest = models.CharField(max_length=64, db_index=True)
    # Null without an end.
    expires_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "digest"], name="one_digest_per_member")
        ]

    def __str__(self) -> str:
        return str(self.id)
