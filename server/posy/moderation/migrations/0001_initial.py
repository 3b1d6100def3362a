import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Sanction",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("warning", "Warning"),
                            ("suspension", "Suspension"),
                            ("ban", "Ban"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "reason",
                    models.CharField(
                        choices=[
                            ("harassment", "Harassment"),
                            ("hate", "Hate"),
                            ("inappropriate_content", "Inappropriate content"),
                            ("fake_profile", "Fake profile"),
                            ("safety", "Safety"),
                            ("other", "Other"),
                        ],
                        max_length=32,
                    ),
                ),
                ("note", models.TextField(blank=True, help_text="Visible to moderators only.")),
                (
                    "previous_state",
                    models.CharField(
                        help_text="The account state that reinstatement restores.", max_length=16
                    ),
                ),
                ("ends_at", models.DateTimeField(blank=True, null=True)),
                ("lifted_at", models.DateTimeField(blank=True, null=True)),
                (
                    "moderator",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="sanctions",
                        to="accounts.user",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Appeal",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("text", models.TextField()),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("open", "Open"),
                            ("accepted", "Accepted"),
                            ("declined", "Declined"),
                        ],
                        default="open",
                        max_length=16,
                    ),
                ),
                (
                    "sanction",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="appeal",
                        to="moderation.sanction",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="AuditEntry",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                (
                    "action",
                    models.CharField(
                        choices=[
                            ("sign_in", "Signed in"),
                            ("view_selfie", "Viewed a selfie"),
                            ("view_id_image", "Viewed an ID image"),
                            ("approve_verification", "Approved a verification"),
                            ("reject_verification", "Rejected a verification"),
                            ("approve_photo", "Approved a photo"),
                            ("reject_photo", "Rejected a photo"),
                            ("dismiss_report", "Dismissed a report"),
                            ("action_report", "Acted on a report"),
                            ("dismiss_message_flag", "Kept a flagged message"),
                            ("remove_content", "Removed content"),
                            ("warn", "Warned"),
                            ("suspend", "Suspended"),
                            ("ban", "Banned"),
                            ("reinstate", "Reinstated"),
                            ("accept_appeal", "Accepted an appeal"),
                            ("decline_appeal", "Declined an appeal"),
                            ("add_blocked_term", "Added a blocked term"),
                            ("remove_blocked_term", "Removed a blocked term"),
                            ("save_promotion", "Saved a promotion"),
                            ("delete_promotion", "Deleted a promotion"),
                        ],
                        max_length=32,
                    ),
                ),
                ("detail", models.TextField(blank=True)),
                (
                    "member",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.user",
                    ),
                ),
                (
                    "moderator",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [models.Index(fields=["-created_at"], name="audit_entry_newest")],
            },
        ),
        migrations.CreateModel(
            name="Report",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("message_id", models.UUIDField(blank=True, null=True)),
                ("plan_id", models.UUIDField(blank=True, null=True)),
                (
                    "reason",
                    models.CharField(
                        choices=[
                            ("harassment", "Harassment"),
                            ("hate", "Hate"),
                            ("inappropriate_content", "Inappropriate content"),
                            ("fake_profile", "Fake profile"),
                            ("safety", "Safety"),
                            ("other", "Other"),
                        ],
                        max_length=32,
                    ),
                ),
                ("note", models.TextField(blank=True)),
                ("evidence", models.JSONField(null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("open", "Open"),
                            ("actioned", "Actioned"),
                            ("dismissed", "Dismissed"),
                        ],
                        default="open",
                        max_length=16,
                    ),
                ),
                ("reviewed_at", models.DateTimeField(blank=True, null=True)),
                (
                    "reporter",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="filed_reports",
                        to="accounts.user",
                    ),
                ),
                (
                    "reviewer",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "target",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="received_reports",
                        to="accounts.user",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        condition=models.Q(("status", "open")),
                        fields=["target", "created_at"],
                        name="report_open",
                    ),
                    models.Index(
                        condition=models.Q(("evidence__isnull", False)),
                        fields=["reviewed_at"],
                        name="report_with_evidence",
                    ),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("reporter", models.F("target")), _negated=True),
                        name="report_target_is_not_reporter",
                    )
                ],
            },
        ),
        migrations.AddConstraint(
            model_name="sanction",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("ends_at__isnull", False), ("kind", "suspension")),
                    models.Q(
                        models.Q(("kind", "suspension"), _negated=True), ("ends_at__isnull", True)
                    ),
                    _connector="OR",
                ),
                name="sanction_ends_only_if_suspension",
            ),
        ),
        migrations.AddIndex(
            model_name="appeal",
            index=models.Index(
                condition=models.Q(("status", "open")), fields=["created_at"], name="appeal_open"
            ),
        ),
    ]
