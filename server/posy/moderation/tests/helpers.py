import json
from datetime import timedelta
from uuid import uuid4

from django.test import Client
from django_otp import DEVICE_ID_SESSION_KEY
from django_otp.plugins.otp_totp.models import TOTPDevice

from posy.accounts.tests.factories import ModeratorFactory, UserFactory
from posy.chat.models import Message
from posy.chat.services import post_message
from posy.moderation.models import SanctionKind
from posy.moderation.services.decisions import Decision, apply_decision
from posy.moderation.services.reports import create_report


def create_console_client(moderator):
    client = Client()
    client.force_login(moderator)
    session = client.session
    session[DEVICE_ID_SESSION_KEY] = TOTPDevice.objects.create(user=moderator).persistent_id
    session.save()
    return client


def create_message(channel_id, sender, text="Hello", **fields):
    client_id = uuid4()
    fields = fields or {"kind": "text", "text": text}
    post_message(channel_id=channel_id, sender=sender, client_id=client_id, **fields)
    return Message.objects.get(client_id=client_id)


def file_report(target, reporter=None, reason="harassment", **fields):
    return create_report(
        reporter=reporter or UserFactory(), target_user_id=target.id, reason=reason, **fields
    )


def post_report(client, target, **fields):
    return client.post("/reports", {"targetUserId": str(target.id), "reason": "hate", **fields})


def post_report_decision(console, reports, action, **fields):
    report_ids = ",".join(str(report.id) for report in reports)
    return console.post(
        f"/console/reports/{reports[0].target_id}",
        {"action": action, "report_ids": report_ids, "reason": "harassment", **fields},
        follow=True,
    )


def sanction_member(member, kind, days=7):
    decision = Decision(
        sanction_kind=SanctionKind(kind),
        reason="harassment",
        suspension_duration=timedelta(days=days),
    )
    apply_decision(moderator=ModeratorFactory(), member_id=member.id, decision=decision)
    member.refresh_from_db()
    return member


def get_frames(envelopes, user, event_type):
    frames = [
        json.loads(envelope.frame)
        for envelope in envelopes
        if envelope.frame and str(user.id) in envelope.user_ids
    ]
    return [frame for frame in frames if frame["type"] == event_type]


def get_notification_kinds(envelopes, user):
    return [frame["kind"] for frame in get_frames(envelopes, user, "notification")]


def get_disconnected_ids(envelopes):
    return {envelope.user_ids[0] for envelope in envelopes if envelope.frame is None}


def get_notices(response):
    return [str(message) for message in response.context["messages"]]


def list_stored_files(settings):
    return [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]
