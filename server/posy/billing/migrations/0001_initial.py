import uuid

import django.core.validators
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Promotion",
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
                ("title", models.CharField(max_length=60)),
                ("body", models.CharField(max_length=160)),
                ("action_label", models.CharField(max_length=30)),
                (
                    "url",
                    models.URLField(
                        max_length=500, validators=[django.core.validators.URLValidator(["https"])]
                    ),
                ),
                (
                    "art",
                    models.CharField(
                        choices=[
                            ("megaphone", "Megaphone"),
                            ("coffee", "Coffee"),
                            ("brunch", "Brunch"),
                            ("books", "Books"),
                            ("music", "Music"),
                            ("ticket", "Ticket"),
                            ("travel", "Travel"),
                            ("workout", "Workout"),
                        ],
                        default="megaphone",
                        max_length=16,
                    ),
                ),
                (
                    "language",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("en", "en"),
                            ("es", "es"),
                            ("pt", "pt"),
                            ("fr", "fr"),
                            ("de", "de"),
                            ("it", "it"),
                            ("nl", "nl"),
                            ("pl", "pl"),
                            ("tr", "tr"),
                            ("ar", "ar"),
                            ("hi", "hi"),
                            ("ja", "ja"),
                            ("ko", "ko"),
                        ],
                        help_text="Leave empty to show the ad in every language.",
                        max_length=2,
                    ),
                ),
                ("is_active", models.BooleanField(default=True)),
                ("ends_at", models.DateTimeField(blank=True, null=True)),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Purchase",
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
                ("transaction_id", models.CharField(max_length=128, unique=True)),
                (
                    "period",
                    models.CharField(
                        choices=[
                            ("weekly", "Weekly"),
                            ("monthly", "Monthly"),
                            ("annual", "Annual"),
                        ],
                        max_length=7,
                    ),
                ),
                ("is_trial", models.BooleanField()),
                ("expires_at", models.DateTimeField()),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="accounts.user",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(("is_trial", True)),
                        fields=("user",),
                        name="one_trial_per_member",
                    )
                ],
            },
        ),
    ]
