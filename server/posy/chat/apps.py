from django.apps import AppConfig


class ChatConfig(AppConfig):
    name = "posy.chat"
