"""Keeps outgoing email on disk, where the server and a Celery worker both reach it."""

import hashlib
import json
from collections.abc import Sequence
from pathlib import Path

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

MESSAGE_COUNT = 10


def get_inbox_path() -> Path:
    """Return the inbox file of the current database, so that test runs do not share one."""
    database_digest = hashlib.sha256(str(settings.DATABASES["default"]["NAME"]).encode())
    return Path(settings.INBOX_ROOT) / f"{database_digest.hexdigest()[:16]}.jsonl"


def read_inbox(email: str) -> list[dict[str, str]]:
    """Return the newest messages to `email`, or to anyone if `email` is empty."""
    path = get_inbox_path()
    lines = path.read_text().splitlines() if path.exists() else []
    messages = [json.loads(line) for line in reversed(lines)]
    return [message for message in messages if email in ("", message["to"])][:MESSAGE_COUNT]


class InboxEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        path = get_inbox_path()
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("a") as inbox_file:
            for message in email_messages:
                entry = {"to": message.to[0], "subject": message.subject, "body": message.body}
                inbox_file.write(json.dumps(entry) + "\n")
        return len(email_messages)
