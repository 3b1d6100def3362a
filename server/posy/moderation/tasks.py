from datetime import timedelta

from celery import shared_task
from django.core.management import call_command

from posy.moderation.services.reports import delete_expired_evidence

BEAT_SCHEDULE = {
    "delete-expired-report-evidence": {
        "task": "posy.moderation.tasks.delete_expired_report_evidence",
        "schedule": timedelta(hours=6),
    },
    "delete-expired-console-sessions": {
        "task": "posy.moderation.tasks.delete_expired_console_sessions",
        "schedule": timedelta(days=1),
    },
}


@shared_task
def delete_expired_report_evidence() -> None:
    delete_expired_evidence()


@shared_task
def delete_expired_console_sessions() -> None:
    call_command("clearsessions")
