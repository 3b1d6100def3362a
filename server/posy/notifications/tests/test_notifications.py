import json

import pytest

from posy.accounts.models import SessionToken
from posy.accounts.tests.factories import UserFactory
from posy.notifications.models import DeviceToken, NotificationPreferences
from posy.notifications.services import send_notification, update_preferences
from posy.notifications.user_data import delete_user_data, export_user_data

PREFERENCES_PATH = "/me/notification-preferences"


class RecordingBackend:
    calls = []

    def send(self, user_ids, notification):
        self.calls.append((user_ids, notification.kind))


class FailingBackend:
    def send(self, user_ids, notification):
        raise ConnectionError("The vendor is unavailable.")


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def notify(user, django_capture_on_commit_callbacks):
    def send(category):
        with django_capture_on_commit_callbacks(execute=True):
            send_notification(user_ids=[user.id], category=category, kind="match", payload={})

    return send


def test_every_category_is_on_at_first(user, api_client):
    response = api_client(user).get(PREFERENCES_PATH)

    assert response.json() == {"matches": True, "messages": True, "plans": True}


def test_patch_keeps_the_other_switches(user, api_client):
    api_client(user).patch(PREFERENCES_PATH, {"plans": False})

    response = api_client(user).patch(PREFERENCES_PATH, {"matches": False})

    assert response.json() == {"matches": False, "messages": True, "plans": False}


@pytest.mark.parametrize(("category", "expected"), [("matches", 0), ("plans", 1), ("account", 1)])
def test_switch_silences_only_its_category(user, notify, published_events, category, expected):
    update_preferences(user=user, changes={"matches": False})

    notify(category)

    assert len(published_events) == expected


def test_backend_is_chosen_by_the_setting(user, notify, settings, monkeypatch):
    settings.PUSH_BACKEND = f"{__name__}.RecordingBackend"
    monkeypatch.setattr(RecordingBackend, "calls", [])

    notify("matches")

    assert RecordingBackend.calls == [([user.id], "match")]


def test_failing_backend_is_logged_instead_of_raised(notify, settings, caplog):
    settings.PUSH_BACKEND = f"{__name__}.FailingBackend"

    notify("matches")

    assert "The vendor is unavailable." in caplog.text


def test_test_notification_reaches_only_the_caller(
    user, api_client, published_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        api_client(user).post("/me/notifications/test")

    [envelope] = published_events
    assert (envelope.user_ids, json.loads(envelope.frame)["kind"]) == ([str(user.id)], "test")


def test_new_push_token_replaces_the_devices_old_one(user, api_client):
    client = api_client(user)
    client.post("/me/devices", {"token": "old", "platform": "ios"})

    client.post("/me/devices", {"token": "new", "platform": "ios"})

    assert DeviceToken.objects.get().token == "new"


def test_push_token_moves_to_the_next_member_of_the_phone(user, api_client):
    api_client(UserFactory()).post("/me/devices", {"token": "phone", "platform": "android"})

    api_client(user).post("/me/devices", {"token": "phone", "platform": "android"})

    assert DeviceToken.objects.get().user == user


def test_push_token_is_deleted_with_its_session(user, api_client):
    api_client(user).post("/me/devices", {"token": "phone", "platform": "ios"})

    SessionToken.objects.all().delete()

    assert not DeviceToken.objects.exists()


def test_export_omits_the_push_token(user, api_client):
    api_client(user).post("/me/devices", {"token": "phone", "platform": "ios"})

    [device] = export_user_data(user=user)["devices"]

    assert device.keys() == {"platform", "created_at"}


def test_deletion_removes_the_preferences(user):
    update_preferences(user=user, changes={"plans": False})

    delete_user_data(user=user)

    assert not NotificationPreferences.objects.exists()
