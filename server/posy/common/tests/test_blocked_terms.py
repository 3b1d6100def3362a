from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from posy.common.blocked_terms import contains_blocked_term
from posy.common.models import BlockedTerm

pytestmark = pytest.mark.django_db


def test_added_term_applies_at_once():
    contains_blocked_term("a scam")

    BlockedTerm.objects.create(term="scam")

    assert contains_blocked_term("a scam")


def test_deleted_term_stops_applying_at_once():
    term = BlockedTerm.objects.create(term="scam")
    contains_blocked_term("a scam")

    term.delete()

    assert not contains_blocked_term("a scam")


def test_term_added_by_another_process_applies_after_the_cache_timeout():
    contains_blocked_term("a scam")
    # `bulk_create` sends no signal.
    BlockedTerm.objects.bulk_create([BlockedTerm(term="scam")])

    with time_machine.travel(timezone.now() + timedelta(seconds=11)):
        assert contains_blocked_term("a scam")
