import re
from importlib.util import find_spec

import pytest
from django.apps import apps
from django.core import mail

from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.helpers import (
    create_applicant,
    create_photos,
    create_upload,
    create_verification,
    request_code,
)
from posy.discovery.tests.factories import create_mutual_match
from posy.media.services import create_media_file
from posy.media.tests.files import build_mp4, build_upload
from posy.moderation.services.account_data import USER_DATA_MODULES
from posy.moderation.services.blocks import create_block
from posy.moderation.tests.helpers import (
    create_message,
    file_report,
    get_disconnected_ids,
    list_stored_files,
    sanction_member,
)
from posy.plans.tests.factories import create_meetup

pytestmark = pytest.mark.django_db


@pytest.fixture
def member():
    return UserFactory(email="ana@example.com")


def request_deletion_code(client, email="ana@example.com"):
    client.post("/delete-account", {"email": email})
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def confirm_deletion(client, code, email="ana@example.com"):
    return client.post("/delete-account/confirm", {"email": email, "code": code})


def test_every_user_data_module_takes_part():
    candidates = [f"{config.name}.user_data" for config in apps.get_app_configs()]
    expected = {name for name in candidates if name.startswith("posy.") and find_spec(name)}

    assert {module.__name__ for module in USER_DATA_MODULES.values()} == expected


def test_export_holds_her_messages(api_client, member):
    create_message(create_mutual_match(member, UserFactory()).channel_id, member, "See you at 8")

    export = api_client(member).get("/me/export").json()

    assert [message["text"] for message in export["chat"]["messages"]] == ["See you at 8"]


def test_export_holds_her_own_blocks_only(api_client, member):
    blocked = UserFactory()
    create_block(blocker=member, blocked_id=blocked.id)
    create_block(blocker=UserFactory(), blocked_id=member.id)

    export = api_client(member).get("/me/export").json()

    assert [block["blockedId"] for block in export["safety"]["blocks"]] == [str(blocked.id)]


def test_export_does_not_reveal_who_reported_her(api_client, member):
    report = file_report(member, note="She was rude to me")

    export = api_client(member).get("/me/export").content.decode()

    assert str(report.reporter_id) not in export
    assert "rude" not in export


@pytest.mark.parametrize("kind", ["suspension", "ban"])
def test_restricted_member_can_delete_her_account(api_client, member, kind):
    assert api_client(sanction_member(member, kind)).delete("/me").status_code == 204


def test_deletion_revokes_the_tokens_of_other_devices(api_client, member):
    other_device = api_client(member)

    api_client(member).delete("/me")

    assert other_device.get("/me").status_code == 401


def test_deletion_closes_her_sockets(api_client, member, published_events, run_commit_hooks):
    with run_commit_hooks():
        api_client(member).delete("/me")

    assert get_disconnected_ids(published_events) == {str(member.id)}


def test_deletion_removes_photos_and_voice_notes_from_disk(
    api_client, member, settings, run_commit_hooks
):
    channel_id = create_mutual_match(member, UserFactory()).channel_id
    create_photos(member, 2, is_approved=True)
    create_upload(member)
    voice_note = create_media_file(
        owner_id=member.id, kind="voice", upload=build_upload(build_mp4(5))
    )
    create_message(channel_id, member, kind="voice", media_id=voice_note.id)

    with run_commit_hooks():
        api_client(member).delete("/me")

    assert list_stored_files(settings) == []


def test_deletion_during_review_removes_selfie_and_id_from_disk(
    api_client, settings, run_commit_hooks
):
    applicant = create_applicant()
    create_verification(applicant)

    with run_commit_hooks():
        api_client(applicant).delete("/me")

    assert list_stored_files(settings) == []


def test_deletion_keeps_her_messages_without_a_sender(api_client, member):
    message = create_message(create_meetup(member).channel_id, member, "Hello")

    api_client(member).delete("/me")

    message.refresh_from_db()
    assert (message.text, message.sender) == ("Hello", None)


def test_deletion_cancels_her_upcoming_plans(api_client, member):
    plan = create_meetup(member)

    api_client(member).delete("/me")

    plan.refresh_from_db()
    assert plan.state == "cancelled"


def test_web_page_deletes_the_account_after_an_email_code(client, member):
    confirm_deletion(client, request_deletion_code(client, "Ana@Example.com"))

    member.refresh_from_db()
    assert member.state == "deleted"


def test_deletion_email_says_what_the_code_does(client, member):
    request_deletion_code(client)

    assert mail.outbox[-1].body.startswith("Enter this code to delete your Posy account")


def test_web_page_refuses_a_wrong_code(client, member):
    wrong_code = f"{(int(request_deletion_code(client)) + 1) % 1_000_000:06}"

    assert "Code invalid or expired" in confirm_deletion(client, wrong_code).text


def test_web_page_refuses_a_sign_in_code(api_client, client, member):
    response = confirm_deletion(client, request_code(api_client()))

    assert "Code invalid or expired" in response.text


@pytest.mark.parametrize("email", ["ana@example.com", "unknown@example.com"])
def test_web_page_asks_for_a_code_whether_or_not_the_account_exists(client, member, email):
    assert "Check your email" in client.post("/delete-account", {"email": email}).text


def test_web_page_tells_the_mailbox_owner_that_no_account_exists(client):
    response = confirm_deletion(client, request_deletion_code(client))

    assert "No account uses that email" in response.text


def test_web_page_explains_the_rate_limit(client):
    for _ in range(5):
        request_deletion_code(client)

    assert "too many codes" in client.post("/delete-account", {"email": "ana@example.com"}).text


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/child-safety", "/delete-account"])
def test_public_page_gives_the_contact_address(client, settings, path):
    settings.SUPPORT_EMAIL = "help@example.com"

    assert "mailto:help@example.com" in client.get(path).text
