from django.urls import path

from posy.chat.consumers import MemberConsumer

websocket_urlpatterns = [path("ws", MemberConsumer.as_asgi())]
