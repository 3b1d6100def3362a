from dataclasses import dataclass

import pytest


@dataclass
class SentNotification:
    user_id: object
    kind: str
    payload: dict


@pytest.fixture
def notifications(monkeypatch):
    """Collect what the services hand to the notifications app, one entry per recipient."""
    sent = []

    def record_notification(*, user_ids, category, kind, payload):
        sent.extend(SentNotification(user_id, kind, payload) for user_id in user_ids)

    monkeypatch.setattr("posy.plans.services.notices.send_notification", record_notification)
    return sent
