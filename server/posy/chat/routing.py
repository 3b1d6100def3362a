from django.urls import path

from posy.chat.consumers import MemberConsumer

# Django's stubs describe HTTP views only.
websocket_urlpatterns = [path("ws", MemberConsumer.as_asgi())]  # type: ignore[arg-type]
