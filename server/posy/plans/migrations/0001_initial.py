import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_initial"),
        ("chat", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Plan",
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
                ("client_id", models.UUIDField()),
                ("title", models.TextField()),
                (
                    "category",
                    models.CharField(
                        choices=[
                            ("brunch", "Brunch"),
                            ("coffee", "Coffee"),
                            ("workout", "Workout"),
                            ("travel", "Travel"),
                            ("outdoors", "Outdoors"),
                            ("other", "Other"),
                        ],
                        max_length=16,
                    ),
                ),
                ("description", models.TextField(blank=True)),
                ("starts_at", models.DateTimeField(null=True)),
                ("ends_at", models.DateTimeField(null=True)),
                ("area_name", models.TextField()),
                ("spot_text", models.TextField(blank=True)),
                ("lat", models.FloatField(null=True)),
                ("lng", models.FloatField(null=True)),
                ("capacity", models.PositiveSmallIntegerField()),
                ("approved_count", models.PositiveSmallIntegerField(default=1)),
                ("auto_approve", models.BooleanField(default=False)),
                ("vibe_mode", models.BooleanField(default=False)),
                ("cancelled_at", models.DateTimeField(null=True)),
                (
                    "channel",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="chat.channel",
                    ),
                ),
                (
                    "host",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="hosted_plans",
                        to="accounts.user",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="PlanMember",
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
                    "role",
                    models.CharField(
                        choices=[("host", "Host"), ("member", "Member")],
                        default="member",
                        max_length=8,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("invited", "Invited"),
                            ("waitlisted", "Waitlisted"),
                            ("requested", "Requested"),
                            ("approved", "Approved"),
                            ("declined", "Declined"),
                            ("removed", "Removed"),
                            ("left", "Left"),
                        ],
                        max_length=16,
                    ),
                ),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("is_invited", models.BooleanField(default=False)),
                ("is_from_waitlist", models.BooleanField(default=False)),
                ("is_confirmed", models.BooleanField(default=False)),
                (
                    "plan",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="memberships",
                        to="plans.plan",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="plan_memberships",
                        to="accounts.user",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="plan",
            index=models.Index(
                condition=models.Q(("cancelled_at__isnull", True), ("vibe_mode", False)),
                fields=["starts_at", "id"],
                name="plan_meetup_start",
            ),
        ),
        migrations.AddIndex(
            model_name="plan",
            index=models.Index(
                condition=models.Q(("cancelled_at__isnull", True)),
                fields=["vibe_mode", "lat", "lng"],
                name="plan_position",
            ),
        ),
        migrations.AddConstraint(
            model_name="plan",
            constraint=models.UniqueConstraint(
                fields=("host", "client_id"), name="plan_host_client_id"
            ),
        ),
        migrations.AddConstraint(
            model_name="plan",
            constraint=models.CheckConstraint(
                condition=models.Q(("capacity__range", (2, 20))), name="plan_capacity_in_range"
            ),
        ),
        migrations.AddConstraint(
            model_name="plan",
            constraint=models.CheckConstraint(
                condition=models.Q(("approved_count__lte", models.F("capacity"))),
                name="plan_within_capacity",
            ),
        ),
        migrations.AddConstraint(
            model_name="plan",
            constraint=models.CheckConstraint(
                condition=models.Q(("ends_at__gt", models.F("starts_at"))),
                name="plan_ends_after_start",
            ),
        ),
        migrations.AddConstraint(
            model_name="plan",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("starts_at__isnull", False), ("vibe_mode", False)),
                    models.Q(
                        ("ends_at__isnull", True),
                        ("spot_text", ""),
                        ("starts_at__isnull", True),
                        ("vibe_mode", True),
                    ),
                    _connector="OR",
                ),
                name="plan_time_matches_mode",
            ),
        ),
        migrations.AddIndex(
            model_name="planmember",
            index=models.Index(fields=["user", "status"], name="plan_member_user_status"),
        ),
        migrations.AddConstraint(
            model_name="planmember",
            constraint=models.UniqueConstraint(fields=("plan", "user"), name="plan_member_pair"),
        ),
    ]
