from django.conf import settings
from django.db import models
from django.db.models import F, Q

from posy.common.models import BaseModel


class Reason(models.TextChoices):
    """Why a member is reported or sanctioned. The app translates the key."""

    HARASSMENT = "harassment", "Harassment"
    HATE = "hate", "Hate"
    INAPPROPRIATE_CONTENT = "inappropriate_content", "Inappropriate content"
    FAKE_PROFILE = "fake_profile", "Fake profile"
    SAFETY = "safety", "Safety"
    OTHER = "other", "Other"


class ReportStatus(models.TextChoices):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Report(BaseModel):
    reporter = models.ForeignKey("accounts.User", models.CASCADE, related_name="filed_reports")
    target = models.ForeignKey("accounts.User", models.CASCADE, related_name="received_reports")
    # Not foreign keys: a report outlives the message or Plan that it refers to.
    message_id = models.UUIDField(null=True, blank=True)
    plan_id = models.UUIDField(null=True, blank=True)
    reason = models.CharField(max_length=32, choices=Reason)
    note = models.TextField(blank=True)
    # The output of evidence.collect_evidence, or null after the retention period.
    evidence = models.JSONField(null=True)
    status = models.CharField(max_length=16, choices=ReportStatus, default=ReportStatus.OPEN)
    reviewer = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, blank=True, related_name="+"
    )
    reviewed_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=~Q(reporter=F("target")), name="report_target_is_not_reporter"
            ),
        )
        indexes = (
            models.Index(
                fields=["target", "created_at"], condition=Q(status="open"), name="report_open"
            ),
            models.Index(
                fields=["reviewed_at"],
                condition=Q(evidence__isnull=False),
                name="report_with_evidence",
            ),
        )


class SanctionKind(models.TextChoices):
    WARNING = "warning"
    SUSPENSION = "suspension"
    BAN = "ban"


class Sanction(BaseModel):
    user = models.ForeignKey("accounts.User", models.CASCADE, related_name="sanctions")
    moderator = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="+")
    kind = models.CharField(max_length=16, choices=SanctionKind)
    reason = models.CharField(max_length=32, choices=Reason)
    note = models.TextField(blank=True, help_text="Visible to moderators only.")
    previous_state = models.CharField(
        max_length=16, help_text="The account state that reinstatement restores."
    )
    ends_at = models.DateTimeField(null=True, blank=True)
    lifted_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=Q(kind="suspension", ends_at__isnull=False)
                | (~Q(kind="suspension") & Q(ends_at__isnull=True)),
                name="sanction_ends_only_if_suspension",
            ),
        )


class AppealStatus(models.TextChoices):
    OPEN = "open"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Appeal(BaseModel):
    sanction = models.OneToOneField(Sanction, models.CASCADE, related_name="appeal")
    text = models.TextField()
    status = models.CharField(max_length=16, choices=AppealStatus, default=AppealStatus.OPEN)

    class Meta:
        indexes = (
            models.Index(fields=["created_at"], condition=Q(status="open"), name="appeal_open"),
        )


class AuditAction(models.TextChoices):
    SIGN_IN = "sign_in", "Signed in"
    VIEW_SELFIE = "view_selfie", "Viewed a selfie"
    VIEW_ID_IMAGE = "view_id_image", "Viewed an ID image"
    APPROVE_VERIFICATION = "approve_verification", "Approved a verification"
    REJECT_VERIFICATION = "reject_verification", "Rejected a verification"
    APPROVE_PHOTO = "approve_photo", "Approved a photo"
    REJECT_PHOTO = "reject_photo", "Rejected a photo"
    DISMISS_REPORT = "dismiss_report", "Dismissed a report"
    ACTION_REPORT = "action_report", "Acted on a report"
    DISMISS_MESSAGE_FLAG = "dismiss_message_flag", "Kept a flagged message"
    REMOVE_CONTENT = "remove_content", "Removed content"
    WARN = "warn", "Warned"
    SUSPEND = "suspend", "Suspended"
    BAN = "ban", "Banned"
    REINSTATE = "reinstate", "Reinstated"
    ACCEPT_APPEAL = "accept_appeal", "Accepted an appeal"
    DECLINE_APPEAL = "decline_appeal", "Declined an appeal"
    ADD_BLOCKED_TERM = "add_blocked_term", "Added a blocked term"
    REMOVE_BLOCKED_TERM = "remove_blocked_term", "Removed a blocked term"
    SAVE_PROMOTION = "save_promotion", "Saved a promotion"
    DELETE_PROMOTION = "delete_promotion", "Deleted a promotion"


class AuditEntry(BaseModel):
    moderator = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="+")
    action = models.CharField(max_length=32, choices=AuditAction)
    member = models.ForeignKey(
        "accounts.User", models.PROTECT, null=True, blank=True, related_name="+"
    )
    detail = models.TextField(blank=True)

    class Meta:
        indexes = (models.Index(fields=["-created_at"], name="audit_entry_newest"),)
