from functools import partial
from typing import Any

from django.db import transaction

from posy.accounts.models import EmailCode, User, UserState
from posy.accounts.serializers import MeSerializer
from posy.accounts.tasks import revoke_apple_refresh_token
from posy.common.realtime import close_sockets


def export_user_data(*, user: User) -> dict[str, Any]:
    return {
        "profile": MeSerializer(user).data,
        "created_at": user.created_at,
        "guidelines_accepted_at": user.guidelines_accepted_at,
        "sign_in_providers": list(user.provider_identities.values("provider", "created_at")),
        "sessions": list(user.session_tokens.values("created_at")),
        "verifications": list(user.verifications.values("status", "reason", "created_at")),
    }


@transaction.atomic
def delete_user_data(*, user: User) -> None:
    """Empty the member's row, which stays because her messages reference it.

    Blocks stay too, so that her messages remain hidden from the members who blocked her.
    """
    for identity in user.provider_identities.exclude(refresh_token=""):
        transaction.on_commit(
            partial(revoke_apple_refresh_token.delay, identity.client_id, identity.refresh_token)
        )
    user.provider_identities.all().delete()
    user.session_tokens.all().delete()
    user.photos.all().delete()
    user.verifications.all().delete()
    if user.email:
        EmailCode.objects.filter(email=user.email).delete()

    # Saving a new instance under the same id resets every column, including any added later.
    User(id=user.id, created_at=user.created_at, state=UserState.DELETED).save(force_update=True)
    user.refresh_from_db()
    close_sockets(user.id)
