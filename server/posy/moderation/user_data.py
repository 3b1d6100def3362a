from typing import Any

from posy.accounts.models import User
from posy.moderation.models import Appeal
from posy.moderation.services.identity_bans import update_identity_ban


def export_user_data(*, user: User) -> dict[str, Any]:
    """Reports about her are left out, because they would identify their authors."""
    return {
        "blocks": list(user.blocks_made.values("blocked_id", "created_at")),
        "filed_reports": list(user.filed_reports.values("reason", "note", "status", "created_at")),
        "sanctions": list(user.sanctions.values("kind", "reason", "ends_at", "created_at")),
        "appeals": list(
            Appeal.objects.filter(sanction__user=user).values("text", "status", "created_at")
        ),
    }


def delete_user_data(*, user: User) -> None:
    """Reports stay, and lose their evidence and note when the retention period ends."""
    update_identity_ban(user)
    Appeal.objects.filter(sanction__user=user).delete()
    user.sanctions.update(note="")
