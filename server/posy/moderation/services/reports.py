from collections.abc import Collection
from datetime import timedelta
from typing import cast
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from posy.accounts.models import Moderator, User, UserState
from posy.chat.selectors import get_reportable_message
from posy.common.errors import NotFoundError
from posy.common.rate_limits import REPORTS, enforce_rate_limit
from posy.media.services import delete_media_files
from posy.moderation.errors import AlreadyDecidedError
from posy.moderation.evidence import Evidence, collect_evidence, list_evidence_media_ids
from posy.moderation.models import AuditAction, Reason, Report, ReportStatus
from posy.moderation.selectors import get_open_reports, get_target_for_user
from posy.moderation.services.audit import record_audit_entry
from posy.moderation.services.decisions import Decision, apply_decision
from posy.moderation.services.identity_bans import update_identity_ban
from posy.moderation.services.locks import lock_member
from posy.moderation.services.notices import send_account_notice
from posy.plans.selectors import get_plan_for_user

AUTO_HIDE_REPORTER_COUNT = 3
EVIDENCE_RETENTION = timedelta(days=90)


@transaction.atomic
def create_report(
    *,
    reporter: User,
    target_user_id: UUID,
    reason: str,
    note: str = "",
    message_id: UUID | None = None,
    plan_id: UUID | None = None,
) -> Report:
    target = get_target_for_user(user=reporter, target_id=target_user_id, lock=True)
    message = get_reportable_message(user=reporter, message_id=message_id) if message_id else None
    if message and message.sender_id != target.id:
        raise NotFoundError(f"target_user_id={target.id} did not send message_id={message_id}.")
    plan = get_plan_for_user(plan_id=plan_id, user=reporter).plan if plan_id else None
    if plan and plan.host_id != target.id:
        raise NotFoundError(f"target_user_id={target.id} does not host plan_id={plan_id}.")
    enforce_rate_limit(REPORTS, reporter.id)

    report = Report.objects.create(
        reporter=reporter,
        target=target,
        reason=reason,
        note=note,
        message_id=message_id,
        plan_id=plan_id,
        evidence=collect_evidence(reporter=reporter, target=target, message=message, plan=plan),
    )
    if get_open_reports(target).values("reporter").distinct().count() >= AUTO_HIDE_REPORTER_COUNT:
        User.objects.filter(id=target.id).update(is_auto_hidden=True)
    return report


@transaction.atomic
def decide_reports(
    *, moderator: Moderator, target_id: UUID, report_ids: Collection[UUID], decision: Decision
) -> None:
    """Close `report_ids`, the reports that the moderator saw. Later reports stay open."""
    target = lock_member(target_id)
    reports = list(get_open_reports(target).filter(id__in=report_ids))
    if not reports or len(reports) != len(set(report_ids)):
        raise AlreadyDecidedError(f"Not all of report_ids={list(report_ids)} are open.")

    apply_decision(moderator=moderator, member_id=target.id, decision=decision)
    Report.objects.filter(id__in=report_ids).update(
        status=ReportStatus.DISMISSED if decision.is_dismissal else ReportStatus.ACTIONED,
        reviewer=moderator,
        reviewed_at=timezone.now(),
    )
    if not get_open_reports(target).exists():
        User.objects.filter(id=target.id).update(is_auto_hidden=False)
    if target.state == UserState.DELETED:
        update_identity_ban(target)

    action = AuditAction.DISMISS_REPORT if decision.is_dismissal else AuditAction.ACTION_REPORT
    for report in reports:
        record_audit_entry(
            moderator=moderator, action=action, member=target, detail=Reason(report.reason).label
        )
    send_account_notice({report.reporter_id for report in reports}, "reportReviewed")


def delete_expired_evidence() -> None:
    expired_reports = Report.objects.filter(
        evidence__isnull=False, reviewed_at__lte=timezone.now() - EVIDENCE_RETENTION
    )
    for report_id, evidence in expired_reports.values_list("id", "evidence").iterator():
        with transaction.atomic():
            delete_media_files(media_ids=list_evidence_media_ids(cast(Evidence, evidence)))
            Report.objects.filter(id=report_id).update(evidence=None, note="")
