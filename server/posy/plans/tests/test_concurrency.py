"""Each call runs in its own thread, connection and transaction."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier
from uuid import uuid4

import pytest
from django.db import connection

from posy.accounts.tests.factories import UserFactory
from posy.common.errors import ApiError
from posy.plans import services
from posy.plans.models import Plan
from posy.plans.tests.factories import add_member, create_meetup

pytestmark = pytest.mark.django_db(transaction=True)


def run_concurrently(calls):
    """Start all `calls` at once, and return "ok" or the error code of each, sorted."""
    barrier = Barrier(len(calls))

    def run_call(call):
        connection.ensure_connection()
        barrier.wait(timeout=10)
        try:
            call()
        except ApiError as error:
            return error.code
        finally:
            connection.close()
        return "ok"

    with ThreadPoolExecutor(len(calls)) as executor:
        return sorted(executor.map(run_call, calls))


def count_approved(plan):
    return plan.memberships.filter(status="approved").count()


def test_one_seat_and_five_simultaneous_joins_approve_one():
    plan = create_meetup(capacity=2, auto_approve=True)
    users = UserFactory.create_batch(5)

    results = run_concurrently(
        [partial(services.join_plan, user=user, plan_id=plan.id) for user in users]
    )

    assert (results, count_approved(plan)) == (["ok", *["plan_full"] * 4], 2)


def test_one_seat_and_five_simultaneous_approvals_approve_one():
    plan = create_meetup(capacity=2)
    users = [add_member(plan, status="requested") for _ in range(5)]
    approve = partial(services.approve_join_request, host=plan.host, plan_id=plan.id)

    results = run_concurrently([partial(approve, user_id=user.id) for user in users])

    assert (results, count_approved(plan)) == (["ok", *["plan_full"] * 4], 2)


def test_simultaneous_join_and_capacity_cut_allow_only_one():
    plan = create_meetup(capacity=3, auto_approve=True)
    add_member(plan)

    results = run_concurrently(
        [
            partial(services.join_plan, user=UserFactory(), plan_id=plan.id),
            partial(services.update_plan, host=plan.host, plan_id=plan.id, changes={"capacity": 2}),
        ]
    )

    assert results in (["ok", "plan_full"], ["invalid_input", "ok"])


def test_simultaneous_retries_create_one_plan():
    draft = {"title": "Chat", "category": "other", "area_name": "Graça", "capacity": 5}
    create = partial(
        services.create_plan,
        host=UserFactory(),
        client_id=uuid4(),
        draft={**draft, "vibe_mode": True},
    )

    results = run_concurrently([create] * 3)

    assert (results, Plan.objects.count()) == (["ok"] * 3, 1)
