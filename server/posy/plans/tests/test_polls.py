from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from posy.chat.models import Poll
from posy.chat.services import post_message, set_vote
from posy.plans.tests.factories import add_member, create_meetup

pytestmark = pytest.mark.django_db

SPOT_OPTIONS = [{"text": "The kiosk"}, {"text": "The rooftop"}]


def create_poll_won_by_last_option(plan, topic, options):
    post_message(
        channel_id=plan.channel_id,
        sender=plan.host,
        client_id=uuid4(),
        kind="poll",
        poll={"question": "Which one?", "topic": topic, "options": options},
    )
    poll = Poll.objects.get()
    set_vote(user=plan.host, poll_id=poll.id, option_index=len(options) - 1)
    return poll


def create_time_poll(plan, winning_start):
    options = [{"starts_at": plan.starts_at}, {"starts_at": winning_start}]
    return create_poll_won_by_last_option(plan, "time", options)


def test_spot_poll_sets_the_spot(api_client):
    plan = create_meetup()
    poll = create_poll_won_by_last_option(plan, "spot", SPOT_OPTIONS)

    response = api_client(plan.host).post(f"/plans/{plan.id}/polls/{poll.id}/apply")

    assert response.json()["spotText"] == "The rooftop"


def test_time_poll_moves_the_plan_and_keeps_its_duration(api_client):
    starts_at = timezone.now() + timedelta(days=3)
    plan = create_meetup(starts_at=starts_at, ends_at=starts_at + timedelta(hours=2))
    winning_start = starts_at + timedelta(days=1)
    poll = create_time_poll(plan, winning_start)

    api_client(plan.host).post(f"/plans/{plan.id}/polls/{poll.id}/apply")

    plan.refresh_from_db()
    assert (plan.starts_at, plan.ends_at) == (winning_start, winning_start + timedelta(hours=2))


def test_winning_time_that_has_passed_leaves_the_poll_open(api_client):
    plan = create_meetup()
    poll = create_time_poll(plan, timezone.now() + timedelta(hours=1))

    with time_machine.travel(timezone.now() + timedelta(hours=2)):
        response = api_client(plan.host).post(f"/plans/{plan.id}/polls/{poll.id}/apply")

    poll.refresh_from_db()
    assert (response.json()["code"], poll.closes_at) == ("start_in_past", None)


def test_member_cannot_apply_a_poll(api_client):
    plan = create_meetup()
    poll = create_poll_won_by_last_option(plan, "spot", SPOT_OPTIONS)

    response = api_client(add_member(plan)).post(f"/plans/{plan.id}/polls/{poll.id}/apply")

    assert response.status_code == 404
