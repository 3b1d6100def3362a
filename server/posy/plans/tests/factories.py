"""Builds Plans through the services, so that counts and group chats are consistent."""

from datetime import timedelta
from uuid import uuid4

from django.db import transaction
from django.utils import timezone

from posy.accounts.tests.factories import UserFactory
from posy.chat.models import ChannelMember
from posy.plans.aggregates import PlanAggregate
from posy.plans.models import MemberStatus, PlanMember
from posy.plans.services import create_plan
from posy.plans.services.seats import set_member_status

SPOT_TEXT = "Rua Secreta 12"


def create_meetup(host=None, **fields):
    draft = {
        "title": "Pancakes and new faces",
        "category": "brunch",
        "starts_at": timezone.now() + timedelta(days=3),
        "area_name": "Alfama",
        "spot_text": SPOT_TEXT,
        "capacity": 6,
        **fields,
    }
    aggregate, _ = create_plan(host=host or UserFactory(), client_id=uuid4(), draft=draft)
    return aggregate.plan


def create_vibe_group(host=None, **fields):
    defaults = {"title": "Slow readers club", "category": "other", "starts_at": None}
    return create_meetup(host, **{**defaults, **fields}, spot_text="", vibe_mode=True)


def add_member(plan, user=None, status=MemberStatus.APPROVED):
    """Give `user` a membership with `status`, bypassing the join rules, and return her."""
    user = user or UserFactory()
    plan.refresh_from_db()
    with transaction.atomic():
        set_member_status(PlanAggregate(plan), PlanMember(plan=plan, user=user), status)
    return user


def move_to_past(plan):
    plan.starts_at = timezone.now() - timedelta(days=2)
    plan.ends_at = None
    plan.save(update_fields=["starts_at", "ends_at"])


def get_status(plan, user):
    return plan.memberships.get(user=user).status


def get_notified_ids(notifications, kind):
    return {notification.user_id for notification in notifications if notification.kind == kind}


def get_chat_member_ids(plan):
    members = ChannelMember.objects.filter(channel_id=plan.channel_id, left_at_sequence=None)
    return set(members.values_list("user_id", flat=True))
