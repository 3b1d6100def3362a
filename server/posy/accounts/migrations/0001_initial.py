import uuid

import django.contrib.postgres.fields
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Moderator",
            fields=[
                ("password", models.CharField(max_length=128, verbose_name="password")),
                (
                    "last_login",
                    models.DateTimeField(blank=True, null=True, verbose_name="last login"),
                ),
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
                ("email", models.EmailField(max_length=254, unique=True)),
                ("name", models.CharField(max_length=80)),
                ("is_active", models.BooleanField(default=True)),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="BannedIdentity",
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
                ("digest", models.CharField(db_index=True, max_length=64)),
                ("expires_at", models.DateTimeField(null=True)),
            ],
        ),
        migrations.CreateModel(
            name="Block",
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
            ],
        ),
        migrations.CreateModel(
            name="Photo",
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
                ("order", models.PositiveSmallIntegerField()),
                ("is_approved", models.BooleanField(default=False)),
            ],
            options={
                "ordering": ["order"],
            },
        ),
        migrations.CreateModel(
            name="ProviderIdentity",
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
                    "provider",
                    models.CharField(
                        choices=[("apple", "Apple"), ("google", "Google")], max_length=8
                    ),
                ),
                ("subject", models.CharField(max_length=255)),
                ("client_id", models.CharField(blank=True, max_length=255)),
                ("refresh_token", models.TextField(blank=True)),
            ],
        ),
        migrations.CreateModel(
            name="SessionToken",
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
                ("digest", models.CharField(max_length=64, unique=True)),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="User",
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
                ("email", models.EmailField(max_length=254, null=True, unique=True)),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("onboarding", "Onboarding"),
                            ("pending_review", "Pending Review"),
                            ("verified", "Verified"),
                            ("rejected", "Rejected"),
                            ("suspended", "Suspended"),
                            ("banned", "Banned"),
                            ("deleted", "Deleted"),
                        ],
                        default="onboarding",
                        max_length=16,
                    ),
                ),
                ("first_name", models.TextField(blank=True)),
                ("birth_date", models.DateField(null=True)),
                ("is_woman_confirmed", models.BooleanField(default=False)),
                ("guidelines_accepted_at", models.DateTimeField(null=True)),
                ("bio", models.TextField(blank=True)),
                (
                    "vibe",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("chill", "Chill"),
                            ("adventurous", "Adventurous"),
                            ("creative", "Creative"),
                            ("social", "Social"),
                            ("cosy", "Cosy"),
                            ("active", "Active"),
                            ("curious", "Curious"),
                            ("driven", "Driven"),
                        ],
                        max_length=16,
                    ),
                ),
                ("interest_mask", models.BigIntegerField(default=0)),
                (
                    "public_photo_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), default=list, size=None
                    ),
                ),
                ("language", models.CharField(default="en", max_length=2)),
                ("time_zone", models.CharField(default="UTC", max_length=64)),
                ("lat", models.FloatField(null=True)),
                ("lng", models.FloatField(null=True)),
                ("location_geohash", models.CharField(blank=True, max_length=6)),
                ("city_name", models.TextField(blank=True)),
                ("verified_at", models.DateTimeField(null=True)),
                ("premium_until", models.DateTimeField(null=True)),
                ("is_paused", models.BooleanField(default=False)),
                ("is_auto_hidden", models.BooleanField(default=False)),
                ("suspended_until", models.DateTimeField(null=True)),
                ("restriction_reason", models.CharField(blank=True, max_length=32)),
                ("pending_warning_reason", models.CharField(blank=True, max_length=32)),
            ],
        ),
        migrations.CreateModel(
            name="Verification",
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
                    "status",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("approved", "Approved"),
                            ("rejected", "Rejected"),
                        ],
                        default="pending",
                        max_length=16,
                    ),
                ),
                (
                    "reason",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("selfie_unclear", "The selfie is unclear"),
                            ("id_unreadable", "The ID is unreadable"),
                            ("identity_mismatch", "The faces do not match"),
                            ("birth_date_mismatch", "The birth date does not match"),
                            ("photos_unsuitable", "The profile photos are unsuitable"),
                            ("not_eligible", "Not eligible for Posy"),
                        ],
                        max_length=32,
                    ),
                ),
                ("decided_at", models.DateTimeField(null=True)),
            ],
        ),
        migrations.CreateModel(
            name="EmailCode",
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
                ("email", models.EmailField(max_length=254)),
                (
                    "purpose",
                    models.CharField(
                        choices=[("sign_in", "Sign In"), ("delete_account", "Delete Account")],
                        max_length=16,
                    ),
                ),
                ("code_hash", models.CharField(max_length=128)),
                ("expires_at", models.DateTimeField(db_index=True)),
                ("attempt_count", models.PositiveSmallIntegerField(default=0)),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("email", "purpose"), name="one_code_per_email")
                ],
            },
        ),
    ]
