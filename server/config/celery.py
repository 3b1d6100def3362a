import os

from celery import Celery, signals
from celery.beat import Service

from config.app_modules import merge_app_declarations

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("posy")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@signals.beat_init.connect
def load_beat_schedule(sender: Service, **kwargs: object) -> None:
    sender.scheduler.merge_inplace(merge_app_declarations("tasks", "BEAT_SCHEDULE"))
