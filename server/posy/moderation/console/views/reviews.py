"""One view per queue: GET shows the item, POST decides it and opens the next."""

from typing import cast
from uuid import UUID

from django.http import FileResponse, Http404, HttpResponse
from django.shortcuts import get_object_or_404

from posy.accounts.models import Photo, RejectionReason, User, Verification
from posy.chat.models import Message
from posy.common.limits import MAX_VERIFICATION_COUNT
from posy.media.services import open_media_file
from posy.moderation.console import queues
from posy.moderation.console.access import ConsoleRequest
from posy.moderation.console.forms import (
    ApprovalForm,
    DecisionForm,
    RejectionForm,
    ReportDecisionForm,
)
from posy.moderation.console.pages import (
    get_decision_context,
    open_next_item,
    parse_form,
    render_review,
    review_queue_item,
)
from posy.moderation.console.selectors import get_reported_object_ids
from posy.moderation.evidence import describe_message, get_surrounding_messages
from posy.moderation.models import Appeal, AuditAction, Report, ReportStatus, SanctionKind
from posy.moderation.selectors import get_open_reports
from posy.moderation.services import appeals, reviews
from posy.moderation.services.audit import record_audit_entry
from posy.moderation.services.decisions import Decision
from posy.moderation.services.reports import decide_reports

SANCTION_PARTICIPLES = {
    SanctionKind.WARNING: "warned",
    SanctionKind.SUSPENSION: "suspended",
    SanctionKind.BAN: "banned",
}
APPEAL_REPORT_COUNT = 5


def describe_decision(member: User, decision: Decision) -> str:
    if decision.sanction_kind:
        name = member.first_name or "The member"
        return f"{name} was {SANCTION_PARTICIPLES[decision.sanction_kind]}."
    return "Dismissed." if decision.is_dismissal else "The content was removed."


@review_queue_item(queues.VERIFICATIONS)
def review_verification(request: ConsoleRequest, verification: Verification) -> HttpResponse:
    member = verification.user
    match request.POST.get("action"):
        case "approve":
            photo_ids = parse_form(ApprovalForm, request).cleaned_data["photo_ids"]
            reviews.approve_verification(
                moderator=request.user, verification=verification, photo_ids=photo_ids
            )
            confirmation = f"{member.first_name} is verified. Her selfie and ID were deleted."
            return open_next_item(request, queues.VERIFICATIONS, confirmation)
        case "reject":
            reason = parse_form(RejectionForm, request).cleaned_data["reason"]
            reviews.reject_verification(
                moderator=request.user, verification=verification, reason=reason
            )
            confirmation = f"{member.first_name} was rejected. Her selfie and ID were deleted."
            return open_next_item(request, queues.VERIFICATIONS, confirmation)

    earlier_attempts = list(member.verifications.exclude(id=verification.id).order_by("created_at"))
    context = {
        "reasons": RejectionReason.choices,
        "earlier_attempts": earlier_attempts,
        "attempt_number": len(earlier_attempts) + 1,
        "max_attempt_count": MAX_VERIFICATION_COUNT,
    }
    return render_review(request, queues.VERIFICATIONS, verification, context)


def serve_verification_image(request: ConsoleRequest, item_id: UUID, kind: str) -> FileResponse:
    verification = get_object_or_404(queues.get_pending_verifications(), id=item_id)
    is_selfie = kind == "selfie"
    media_id = verification.selfie_id if is_selfie else verification.id_document_id
    if media_id is None:
        raise Http404
    record_audit_entry(
        moderator=request.user,
        action=AuditAction.VIEW_SELFIE if is_selfie else AuditAction.VIEW_ID_IMAGE,
        member=verification.user,
    )
    return FileResponse(open_media_file(media_id=media_id), content_type="image/jpeg")


@review_queue_item(queues.REPORTS)
def review_reports(request: ConsoleRequest, member: User) -> HttpResponse:
    if request.method == "POST":
        form = parse_form(ReportDecisionForm, request)
        decision = form.build_decision()
        decide_reports(
            moderator=request.user,
            target_id=member.id,
            report_ids=form.cleaned_data["report_ids"],
            decision=decision,
        )
        return open_next_item(request, queues.REPORTS, describe_decision(member, decision))

    reports = list(get_open_reports(member).select_related("reporter").order_by("created_at"))
    context = {
        "reports": reports,
        "report_ids": ",".join(str(report.id) for report in reports),
        "suggested_reason": reports[0].reason if reports else "",
        **get_decision_context(member, get_reported_object_ids(reports)),
    }
    return render_review(request, queues.REPORTS, member, context)


@review_queue_item(queues.MESSAGES)
def review_message(request: ConsoleRequest, message: Message) -> HttpResponse:
    sender = cast(User, message.sender)
    if request.method == "POST":
        decision = parse_form(DecisionForm, request).build_decision()
        reviews.decide_flagged_message(
            moderator=request.user, sender_id=sender.id, message_id=message.id, decision=decision
        )
        return open_next_item(request, queues.MESSAGES, describe_decision(sender, decision))

    context = {
        "chat_messages": [
            describe_message(item, target=sender, media_id=None)
            for item in get_surrounding_messages(message)
        ],
        **get_decision_context(sender, [message.id]),
    }
    return render_review(request, queues.MESSAGES, message, context)


@review_queue_item(queues.PHOTOS)
def review_photo(request: ConsoleRequest, photo: Photo) -> HttpResponse:
    match request.POST.get("action"):
        case "approve":
            reviews.approve_photo(moderator=request.user, photo=photo)
            return open_next_item(request, queues.PHOTOS, "The photo was approved.")
        case "reject":
            reviews.reject_photo(moderator=request.user, photo=photo)
            return open_next_item(request, queues.PHOTOS, "The photo was rejected and deleted.")
    return render_review(request, queues.PHOTOS, photo, {"photo": photo})


@review_queue_item(queues.APPEALS)
def review_appeal(request: ConsoleRequest, appeal: Appeal) -> HttpResponse:
    member = appeal.sanction.user
    match request.POST.get("action"):
        case "accept":
            appeals.accept_appeal(moderator=request.user, appeal=appeal)
            return open_next_item(request, queues.APPEALS, f"{member.first_name} was reinstated.")
        case "decline":
            appeals.decline_appeal(moderator=request.user, appeal=appeal)
            return open_next_item(request, queues.APPEALS, "The appeal was declined.")

    actioned_reports = Report.objects.filter(target=member, status=ReportStatus.ACTIONED)
    reports = actioned_reports.select_related("reporter").order_by("-reviewed_at")
    context = {"appeal": appeal, "reports": reports[:APPEAL_REPORT_COUNT]}
    return render_review(request, queues.APPEALS, appeal, context)
