from posy.accounts.models import Moderator, User
from posy.moderation.models import AuditAction, AuditEntry


def record_audit_entry(
    *, moderator: Moderator, action: AuditAction, member: User | None = None, detail: str = ""
) -> None:
    """`detail` must hold no text by a member, because entries outlive her account."""
    AuditEntry.objects.create(moderator=moderator, action=action, member=member, detail=detail)
