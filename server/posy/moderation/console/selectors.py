from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet

from posy.accounts.models import User
from posy.moderation.models import AuditEntry, Report, ReportStatus
from posy.moderation.selectors import (
    find_active_restriction,
    get_removable_messages,
    list_available_sanctions,
)
from posy.moderation.services.decisions import BIO_CONTENT_ID

HISTORY_LENGTH = 10


@dataclass(frozen=True)
class RemovableContent:
    id: str
    label: str
    text: str = ""
    media_id: UUID | None = None
    is_reported: bool = False


def search_members(query: str) -> QuerySet[User]:
    """Match an id, a whole email address or the start of a first name."""
    try:
        return User.objects.filter(id=UUID(query))
    except ValueError:
        condition = Q(email=query.lower()) if "@" in query else Q(first_name__istartswith=query)
        return User.objects.filter(condition).order_by("-created_at")


def get_member_context(member: User) -> dict[str, Any]:
    """Return what the member card, the history card and the decision panel show."""
    decided_reports = member.received_reports.exclude(status=ReportStatus.OPEN)
    return {
        "member": member,
        "photos": list(member.photos.all()),
        "available_sanctions": list_available_sanctions(member),
        "restriction": find_active_restriction(member),
        "sanctions": member.sanctions.select_related("moderator").order_by("-created_at"),
        "decided_reports": decided_reports.defer("evidence").order_by("-created_at")[
            :HISTORY_LENGTH
        ],
        "block_count": member.blocks_received.count(),
        "filed_report_count": member.filed_reports.count(),
    }


def get_reported_object_ids(reports: Iterable[Report]) -> list[UUID]:
    return [object_id for report in reports if (object_id := report.message_id or report.plan_id)]


def list_removable_content(member: User, reported_ids: list[UUID]) -> list[RemovableContent]:
    """Return her messages and Plans among `reported_ids`, then her bio and photos."""
    messages = get_removable_messages(member, reported_ids)
    plans = member.hosted_plans.filter(id__in=reported_ids)
    return [
        *(
            RemovableContent(str(message.id), "Message", message.text, is_reported=True)
            for message in messages
        ),
        *(RemovableContent(str(plan.id), "Plan", plan.title, is_reported=True) for plan in plans),
        *([RemovableContent(BIO_CONTENT_ID, "Bio", member.bio)] if member.bio else []),
        *(
            RemovableContent(str(photo.id), f"Photo {number}", media_id=photo.media_id)
            for number, photo in enumerate(member.photos.all(), start=1)
        ),
    ]


def get_audit_entries() -> QuerySet[AuditEntry]:
    return AuditEntry.objects.select_related("moderator", "member").order_by("-created_at")
