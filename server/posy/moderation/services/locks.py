from uuid import UUID

from posy.accounts.models import User


def lock_member(user_id: UUID) -> User:
    """Serialize reports and decisions about one member until the transaction ends.

    Unlike `accounts.selectors.lock_user`, it accepts a deleted member: her reports stay open.
    """
    return User.objects.select_for_update(no_key=True).get(id=user_id)
