from posy.accounts.models import User
from posy.accounts.services import ban_identity, unban_identity
from posy.moderation.selectors import find_active_restriction, get_open_reports


def update_identity_ban(member: User) -> None:
    """Refuse new accounts to a deleted member while a report is open or a restriction lasts.

    Call it before the deletion erases her sign-ins, and after each later decision about her.
    """
    if get_open_reports(member).exists():
        ban_identity(user=member)
    elif restriction := find_active_restriction(member):
        ban_identity(user=member, expires_at=restriction.ends_at)
    else:
        unban_identity(user=member)
