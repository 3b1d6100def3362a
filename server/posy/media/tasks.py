from datetime import timedelta

from celery import shared_task

from posy.media.services import delete_unattached_media_files

BEAT_SCHEDULE = {
    "delete-unattached-uploads": {
        "task": "posy.media.tasks.delete_unattached_uploads",
        "schedule": timedelta(hours=1),
    },
}


@shared_task
def delete_unattached_uploads() -> None:
    delete_unattached_media_files()
