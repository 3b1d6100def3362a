"""The moderator's test login, and something to decide in each console queue."""

from datetime import timedelta
from uuid import uuid4

from django.db.models import F, QuerySet

from dev.demo.discovery import create_like
from dev.demo.id_cards import personalize_id_card
from dev.demo.members import DemoMembers
from dev.member_factory import create_image, create_member
from posy.accounts.models import Moderator, Photo, User, UserState, Verification, VerificationStatus
from posy.chat.models import Message
from posy.chat.services import post_message
from posy.discovery.selectors import filter_pair_matches
from posy.media.models import MediaKind
from posy.moderation.models import Appeal, Reason, Report, SanctionKind
from posy.moderation.services.appeals import create_appeal
from posy.moderation.services.configuration import add_blocked_term
from posy.moderation.services.decisions import Decision, apply_decision
from posy.moderation.services.moderators import create_moderator
from posy.moderation.services.reports import create_report, decide_reports

MODERATOR_EMAIL = "moderator@example.com"
MODERATOR_PASSWORD = "posy-demo-password"
BLOCKED_TERMS = ("cash app", "crypto signals", "escort", "gift card", "nudes", "sugar daddy")


def backdate_rows(queryset: QuerySet, *, hours: float) -> None:
    queryset.update(created_at=F("created_at") - timedelta(hours=hours))


def create_conversation(user: User, other_user: User, texts: list[str]) -> Message:
    """Match the two, post `texts` in turns starting with `user`, and return the last message."""
    create_like(user, other_user)
    create_like(other_user, user)
    channel_id = filter_pair_matches(user.id, other_user.id).get().channel_id
    for index, text in enumerate(texts):
        sender = other_user if index % 2 else user
        post_message(
            channel_id=channel_id, sender=sender, client_id=uuid4(), kind="text", text=text
        )
    messages = Message.objects.filter(channel_id=channel_id).order_by("sequence")
    for message_number, message in enumerate(messages):
        backdate_rows(messages.filter(id=message.id), hours=6 - message_number / 20)
    return messages.latest("sequence")


def load_verifications() -> None:
    for first_name, age, portrait_number, hours, bio in [
        ("Wanda", 44, 62, 3, "Nurse, night owl, and new to this side of the river."),
        ("Tess", 26, 63, 1, "Here for a master's degree, staying for the custard tarts."),
    ]:
        applicant = create_member(
            state=UserState.PENDING_REVIEW,
            email=f"{first_name.lower()}@example.com",
            first_name=first_name,
            age=age,
            portrait_number=portrait_number,
            bio=bio,
        )
        backdate_rows(Verification.objects.filter(user=applicant), hours=hours)
    for verification in Verification.objects.filter(status=VerificationStatus.PENDING):
        personalize_id_card(verification)


def load_reports(members: DemoMembers, moderator: Moderator) -> None:
    seller = create_member(
        email="kim@example.com",
        first_name="Kim",
        age=33,
        portrait_number=60,
        interests=("travel", "wine", "yoga"),
        bio="Financially free at 33. Ask me how!",
    )
    warning = Decision(
        sanction_kind=SanctionKind.WARNING, reason=Reason.OTHER, note="Advertising in a group."
    )
    apply_decision(moderator=moderator, member_id=seller.id, decision=warning)
    backdate_rows(seller.sanctions.all(), hours=12 * 24)
    backdate_rows(User.objects.filter(id=seller.id), hours=40 * 24)

    recipient = members.get_by_name("Rosa")
    message = create_conversation(
        seller,
        recipient,
        [
            "Hi Rosa! Love your photos. How long have you been in Lisbon?",
            "Thanks! Two years now. Coffee next week?",
            "Sure! First, do you invest? I run a private group.",
            "Not really my thing, sorry.",
            "Send me a 200 € gift card and I'll add you. Don't be the only one left out.",
        ],
    )
    create_report(
        reporter=recipient,
        target_user_id=seller.id,
        message_id=message.id,
        reason=Reason.SAFETY,
        note="She keeps asking me for money.",
    )
    for reporter_name, target, reason, note in [
        ("Mina", seller, Reason.FAKE_PROFILE, "I think she is only here to sell something."),
        ("Eun", seller, Reason.OTHER, ""),
        ("Lea", members.get_by_name("Filipa"), Reason.FAKE_PROFILE, "No face in two photos."),
    ]:
        reporter = members.get_by_name(reporter_name)
        create_report(reporter=reporter, target_user_id=target.id, reason=reason, note=note)
    backdate_rows(Report.objects.all(), hours=5)


def load_photos(members: DemoMembers) -> None:
    for first_name, file_name in [("Tara", "scene-06.jpg"), ("Maeve", "scene-12.jpg")]:
        user = members.get_by_name(first_name)
        media_file = create_image(owner_id=user.id, kind=MediaKind.PHOTO, file_name=file_name)
        photo = user.photos.create(media=media_file, order=user.photos.count())
        backdate_rows(Photo.objects.filter(id=photo.id), hours=0.6)


def load_appeal(members: DemoMembers, moderator: Moderator) -> None:
    appellant = create_member(
        email="vera@example.com", first_name="Vera", age=38, portrait_number=64
    )
    reporter = members.get_by_name("Sunita")
    message = create_conversation(
        appellant,
        reporter,
        [
            "I waited for forty minutes. Where were you?",
            "I'm so sorry, my son was ill and I had no signal.",
            "Liar. You're pathetic, and I'll tell everyone here what you're like.",
        ],
    )
    report = create_report(
        reporter=reporter,
        target_user_id=appellant.id,
        message_id=message.id,
        reason=Reason.HARASSMENT,
    )
    decide_reports(
        moderator=moderator,
        target_id=appellant.id,
        report_ids=[report.id],
        decision=Decision(
            sanction_kind=SanctionKind.SUSPENSION,
            reason=Reason.HARASSMENT,
            suspension_duration=timedelta(days=7),
        ),
    )
    create_appeal(
        user=appellant,
        text="I was upset and wrote something that I regret. It won't happen again.",
    )
    backdate_rows(Report.objects.filter(id=report.id), hours=5)
    backdate_rows(Appeal.objects.all(), hours=2)


def load_demo_data(members: DemoMembers) -> None:
    device = create_moderator(email=MODERATOR_EMAIL, name="Helena", password=MODERATOR_PASSWORD)
    for term in BLOCKED_TERMS:
        add_blocked_term(moderator=device.user, term=term)
    load_verifications()
    load_reports(members, device.user)
    load_photos(members)
    load_appeal(members, device.user)
