from collections.abc import Iterable, Mapping
from uuid import UUID

from django.db import transaction

from posy.accounts.models import SessionToken, User
from posy.notifications.backends import Notification, get_push_backend
from posy.notifications.models import DeviceToken, NotificationPreferences
from posy.notifications.selectors import get_opted_out_user_ids


def send_notification(
    *, user_ids: Iterable[UUID], category: str, kind: str, payload: Mapping[str, str]
) -> None:
    """Notify, after commit, those of `user_ids` who have not switched `category` off."""
    candidate_ids = list(user_ids)
    opted_out_ids = get_opted_out_user_ids(user_ids=candidate_ids, category=category)
    recipient_ids = [user_id for user_id in candidate_ids if user_id not in opted_out_ids]
    push_notification(user_ids=recipient_ids, category=category, kind=kind, payload=payload)


def push_notification(
    *, user_ids: Iterable[UUID], category: str, kind: str, payload: Mapping[str, str]
) -> None:
    """Notify all of `user_ids` after commit. The caller has applied their preferences."""
    if recipient_ids := list(user_ids):
        notification = Notification(category, kind, payload)
        # robust: a failing backend is logged and does not fail the committed request.
        transaction.on_commit(
            lambda: get_push_backend().send(recipient_ids, notification), robust=True
        )


def update_preferences(*, user: User, changes: Mapping[str, bool]) -> NotificationPreferences:
    preferences, _ = NotificationPreferences.objects.update_or_create(user=user, defaults=changes)
    return preferences


@transaction.atomic
def register_device(*, session: SessionToken, token: str, platform: str) -> None:
    """Bind `token` to `session`, replacing the session's earlier token and the token's owner."""
    # The lock orders two simultaneous registrations of one device.
    SessionToken.objects.select_for_update(no_key=True).filter(id=session.id).first()
    DeviceToken.objects.filter(session=session).exclude(token=token).delete()
    DeviceToken.objects.update_or_create(
        token=token, defaults={"session": session, "user_id": session.user_id, "platform": platform}
    )
