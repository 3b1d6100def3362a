"""Blocked terms and promotions."""

from django.db import transaction

from posy.accounts.models import Moderator
from posy.billing.models import Promotion
from posy.common.blocked_terms import normalize_term
from posy.common.models import BlockedTerm
from posy.moderation.models import AuditAction
from posy.moderation.services.audit import record_audit_entry


@transaction.atomic
def add_blocked_term(*, moderator: Moderator, term: str) -> None:
    blocked_term, is_created = BlockedTerm.objects.get_or_create(term=normalize_term(term))
    if is_created:
        record_audit_entry(
            moderator=moderator, action=AuditAction.ADD_BLOCKED_TERM, detail=blocked_term.term
        )


@transaction.atomic
def remove_blocked_term(*, moderator: Moderator, blocked_term: BlockedTerm) -> None:
    blocked_term.delete()
    record_audit_entry(
        moderator=moderator, action=AuditAction.REMOVE_BLOCKED_TERM, detail=blocked_term.term
    )


@transaction.atomic
def save_promotion(*, moderator: Moderator, promotion: Promotion) -> None:
    promotion.save()
    record_audit_entry(
        moderator=moderator, action=AuditAction.SAVE_PROMOTION, detail=promotion.title
    )


@transaction.atomic
def delete_promotion(*, moderator: Moderator, promotion: Promotion) -> None:
    promotion.delete()
    record_audit_entry(
        moderator=moderator, action=AuditAction.DELETE_PROMOTION, detail=promotion.title
    )
