from django.apps import AppConfig


class MediaConfig(AppConfig):
    name = "posy.media"
