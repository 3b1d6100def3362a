from typing import Any

from django.urls import path

from posy.chat.consumers import MemberConsumer

# Django's stubs describe HTTP views only.
websocket_urlpatterns: list[Any] = [path("ws", MemberConsumer.as_asgi())]  # type: ignore[arg-type]
