from collections.abc import Iterable
from uuid import UUID

from posy.notifications.services import send_notification


def send_account_notice(user_ids: Iterable[UUID], kind: str) -> None:
    """`kind` is the suffix of the app's translation key `notifications.<kind>`."""
    send_notification(user_ids=list(user_ids), category="account", kind=kind, payload={})
