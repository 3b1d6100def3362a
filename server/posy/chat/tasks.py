from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from posy.chat.models import DELETED_CONTENT_RETENTION, DeletedContent
from posy.chat.services.deleted_content import purge_contents

BEAT_SCHEDULE = {
    "purge-expired-deleted-contents": {
        "task": "posy.chat.tasks.purge_expired_deleted_contents",
        "schedule": timedelta(hours=1),
    },
}


@shared_task
def purge_expired_deleted_contents() -> None:
    cutoff = timezone.now() - DELETED_CONTENT_RETENTION
    purge_contents(DeletedContent.objects.filter(created_at__lte=cutoff))
