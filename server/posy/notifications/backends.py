"""Push backends. `settings.PUSH_BACKEND` names the class that delivers notifications."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from posy.common.realtime import publish_event


@dataclass(frozen=True)
class Notification:
    """`kind` selects the app's translated text, and `payload` fills its placeholders."""

    category: str
    kind: str
    payload: Mapping[str, str]


class PushBackend(Protocol):
    def send(self, user_ids: Sequence[UUID], notification: Notification) -> None:
        """Deliver `notification`. A vendor's backend finds the addresses in `DeviceToken`."""


class WebSocketPushBackend:
    """Reaches the devices on which the app is running."""

    def send(self, user_ids: Sequence[UUID], notification: Notification) -> None:
        publish_event(user_ids, "notification", vars(notification))


def get_push_backend() -> PushBackend:
    backend: PushBackend = import_string(settings.PUSH_BACKEND)()
    return backend
