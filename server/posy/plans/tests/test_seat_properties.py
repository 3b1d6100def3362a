"""Random action sequences, seeded by the hypothesis profile in conftest.py."""

from contextlib import suppress

from hypothesis import given, settings
from hypothesis import strategies as st
from hypothesis.extra.django import TestCase

from posy.accounts.tests.factories import UserFactory
from posy.common.errors import ApiError
from posy.common.rate_limits import get_rate_limiter
from posy.plans import services
from posy.plans.tests.factories import create_meetup, get_chat_member_ids

USER_COUNT = 6
MEMBER_ACTIONS = {
    "join": services.join_plan,
    "waitlist": services.join_waitlist,
    "leave": services.leave_plan,
}
HOST_ACTIONS = {
    "approve": services.approve_join_request,
    "decline": services.decline_join_request,
    "remove": services.remove_member,
}

user_indexes = st.integers(0, USER_COUNT - 1)
capacities = st.integers(2, 4)
# Joins and approvals are listed twice, so that most sequences fill the Plan.
steps = st.one_of(
    st.tuples(st.sampled_from(["join", "waitlist", "waitlist", "leave"]), user_indexes),
    st.tuples(
        st.sampled_from(["waitlist", "approve", "approve", "decline", "remove"]), user_indexes
    ),
    st.tuples(
        st.just("edit"),
        st.fixed_dictionaries({"capacity": capacities, "auto_approve": st.booleans()}),
    ),
)


def run_step(plan, users, action, argument):
    if action == "edit":
        services.update_plan(host=plan.host, plan_id=plan.id, changes=argument)
    elif action in MEMBER_ACTIONS:
        MEMBER_ACTIONS[action](user=users[argument], plan_id=plan.id)
    else:
        HOST_ACTIONS[action](host=plan.host, plan_id=plan.id, user_id=users[argument].id)


def assert_invariants(plan):
    plan.refresh_from_db(fields=["capacity", "approved_count"])
    memberships = list(plan.memberships.all())
    approved_ids = {item.user_id for item in memberships if item.status == "approved"}

    assert len(approved_ids) == plan.approved_count <= plan.capacity
    assert plan.state == ("full" if len(approved_ids) == plan.capacity else "open")
    assert plan.host_id in approved_ids
    assert get_chat_member_ids(plan) == approved_ids
    if any(item.status == "waitlisted" for item in memberships):
        assert plan.free_seat_count <= sum(item.is_from_waitlist for item in memberships)


class SeatPropertyTest(TestCase):
    @settings(max_examples=20)
    @given(capacities, st.booleans(), st.lists(steps, min_size=20, max_size=30))
    def test_seats_stay_consistent(self, capacity, auto_approve, sequence):
        get_rate_limiter().storage.reset()
        plan = create_meetup(capacity=capacity, auto_approve=auto_approve)
        users = UserFactory.create_batch(USER_COUNT)

        for action, argument in sequence:
            # A refusal is a valid outcome. A constraint violation is not, and fails the test.
            with suppress(ApiError):
                run_step(plan, users, action, argument)
            assert_invariants(plan)
