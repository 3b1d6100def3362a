import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("media", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="photo",
            name="media",
            field=models.OneToOneField(
                on_delete=django.db.models.deletion.CASCADE, to="media.mediafile"
            ),
        ),
        migrations.AddIndex(
            model_name="user",
            index=models.Index(
                condition=models.Q(
                    ("is_auto_hidden", False), ("is_paused", False), ("state", "verified")
                ),
                fields=["lat", "lng"],
                include=("interest_mask", "id", "suspended_until"),
                name="user_discoverable_position",
            ),
        ),
        migrations.AddIndex(
            model_name="user",
            index=models.Index(
                condition=models.Q(
                    ("is_auto_hidden", False), ("is_paused", False), ("state", "verified")
                ),
                fields=["lat", "lng", "birth_date", "vibe", "verified_at"],
                include=("interest_mask", "id", "suspended_until"),
                name="user_discoverable",
            ),
        ),
        migrations.AddField(
            model_name="sessiontoken",
            name="user",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE,
                related_name="session_tokens",
                to="accounts.user",
            ),
        ),
        migrations.AddField(
            model_name="provideridentity",
            name="user",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE,
                related_name="provider_identities",
                to="accounts.user",
            ),
        ),
        migrations.AddField(
            model_name="photo",
            name="user",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE,
                related_name="photos",
                to="accounts.user",
            ),
        ),
        migrations.AddField(
            model_name="block",
            name="blocked",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE,
                related_name="blocks_received",
                to="accounts.user",
            ),
        ),
        migrations.AddField(
            model_name="block",
            name="blocker",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE,
                related_name="blocks_made",
                to="accounts.user",
            ),
        ),
        migrations.AddField(
            model_name="bannedidentity",
            name="user",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="banned_identities",
                to="accounts.user",
            ),
        ),
        migrations.AddField(
            model_name="verification",
            name="id_document",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="+",
                to="media.mediafile",
            ),
        ),
        migrations.AddField(
            model_name="verification",
            name="reviewer",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AddField(
            model_name="verification",
            name="selfie",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="+",
                to="media.mediafile",
            ),
        ),
        migrations.AddField(
            model_name="verification",
            name="user",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE,
                related_name="verifications",
                to="accounts.user",
            ),
        ),
        migrations.AddConstraint(
            model_name="provideridentity",
            constraint=models.UniqueConstraint(
                fields=("provider", "subject"), name="one_user_per_subject"
            ),
        ),
        migrations.AddIndex(
            model_name="photo",
            index=models.Index(
                condition=models.Q(("is_approved", False)),
                fields=["created_at"],
                name="unapproved_photos",
            ),
        ),
        migrations.AddConstraint(
            model_name="block",
            constraint=models.UniqueConstraint(
                fields=("blocker", "blocked"), name="one_block_per_pair"
            ),
        ),
        migrations.AddConstraint(
            model_name="block",
            constraint=models.CheckConstraint(
                condition=models.Q(("blocker", models.F("blocked")), _negated=True),
                name="no_self_block",
            ),
        ),
        migrations.AddConstraint(
            model_name="bannedidentity",
            constraint=models.UniqueConstraint(
                fields=("user", "digest"), name="one_digest_per_member"
            ),
        ),
        migrations.AddConstraint(
            model_name="verification",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "pending")),
                fields=("user",),
                name="one_pending_verification",
            ),
        ),
    ]
