"""The five review queues, each in the order in which it is worked."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, F, Min, QuerySet
from django.template.defaultfilters import pluralize
from django.urls import reverse

from posy.accounts.models import Photo, User, UserState, Verification, VerificationStatus
from posy.chat.models import Message
from posy.chat.selectors import get_message_summary
from posy.moderation.models import Appeal, AppealStatus, Reason, ReportStatus
from posy.moderation.selectors import get_active_restrictions


@dataclass(frozen=True)
class QueueItem:
    id: UUID
    member: User
    summary: str
    waiting_since: datetime


@dataclass(frozen=True)
class QueueStatistics:
    item_count: int
    oldest_waiting_since: datetime | None


@dataclass(frozen=True)
class Queue:
    """`get_rows` annotates `waiting_since`. `describe_row` returns the member and a summary."""

    slug: str
    title: str
    description: str
    art_color: str
    get_rows: Callable[[], QuerySet[Any]]
    describe_row: Callable[[Any], tuple[User, str]]

    @property
    def url(self) -> str:
        return reverse("console:queue", args=[self.slug])

    @property
    def next_item_url(self) -> str:
        return reverse("console:next-item", args=[self.slug])

    def get_item_url(self, item_id: UUID) -> str:
        return reverse(f"console:review-{self.slug}", args=[item_id])

    def build_item(self, row: Any) -> QueueItem:
        member, summary = self.describe_row(row)
        return QueueItem(row.id, member, summary, row.waiting_since)

    def get_statistics(self) -> QueueStatistics:
        totals = self.get_rows().aggregate(
            item_count=Count("id"), oldest_waiting_since=Min("waiting_since")
        )
        return QueueStatistics(**totals)


def order_by_age(queryset: QuerySet[Any]) -> QuerySet[Any]:
    annotated: QuerySet[Any] = queryset.annotate(waiting_since=F("created_at"))
    return annotated.order_by("created_at", "id")


def get_pending_verifications() -> QuerySet[Verification]:
    pending = Verification.objects.filter(status=VerificationStatus.PENDING)
    return order_by_age(pending.select_related("user"))


def get_reported_members() -> QuerySet[Any]:
    """One row per member, so that one decision weighs all of her open reports."""
    return (
        User.objects.filter(received_reports__status=ReportStatus.OPEN)
        .annotate(
            waiting_since=Min("received_reports__created_at"),
            report_count=Count("received_reports"),
            reasons=ArrayAgg("received_reports__reason", distinct=True),
        )
        .order_by("-is_auto_hidden", "waiting_since", "id")
    )


def get_flagged_messages() -> QuerySet[Message]:
    flagged = Message.objects.filter(needs_review=True, sender__isnull=False)
    return order_by_age(flagged.select_related("sender", "poll"))


def get_pending_photos() -> QuerySet[Photo]:
    """The photos of a member who is not verified yet are reviewed with her verification."""
    pending = Photo.objects.filter(is_approved=False, user__state=UserState.VERIFIED)
    return order_by_age(pending.select_related("user"))


def get_open_appeals() -> QuerySet[Appeal]:
    appeals = Appeal.objects.filter(
        status=AppealStatus.OPEN, sanction__in=get_active_restrictions()
    )
    return order_by_age(appeals.select_related("sanction__user", "sanction__moderator"))


def describe_reported_member(member: Any) -> tuple[User, str]:
    reasons = ", ".join(Reason(reason).label for reason in member.reasons)
    return member, f"{member.report_count} report{pluralize(member.report_count)} · {reasons}"


VERIFICATIONS = Queue(
    slug="verifications",
    title="Verifications",
    description="New members who sent a selfie and an ID.",
    art_color="sky",
    get_rows=get_pending_verifications,
    describe_row=lambda verification: (verification.user, "Selfie and ID"),
)
REPORTS = Queue(
    slug="reports",
    title="Reports",
    description="Reported members. Those hidden from Discover come first.",
    art_color="rose",
    get_rows=get_reported_members,
    describe_row=describe_reported_member,
)
MESSAGES = Queue(
    slug="messages",
    title="Messages",
    description="Chat messages that contain a blocked term.",
    art_color="sun",
    get_rows=get_flagged_messages,
    describe_row=lambda message: (message.sender, get_message_summary(message)),
)
PHOTOS = Queue(
    slug="photos",
    title="Photos",
    description="New profile photos. Nobody else sees them until you approve.",
    art_color="mint",
    get_rows=get_pending_photos,
    describe_row=lambda photo: (photo.user, "New profile photo"),
)
APPEALS = Queue(
    slug="appeals",
    title="Appeals",
    description="Members who ask us to lift a suspension or a ban.",
    art_color="lilac",
    get_rows=get_open_appeals,
    describe_row=lambda appeal: (appeal.sanction.user, appeal.text),
)

QUEUES = {queue.slug: queue for queue in (VERIFICATIONS, REPORTS, MESSAGES, PHOTOS, APPEALS)}
