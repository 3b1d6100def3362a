import pytest

from posy.accounts.tests.factories import UserFactory
from posy.plans.tests.factories import add_member, create_meetup


@pytest.mark.parametrize("member_count", [0, 4])
@pytest.mark.parametrize(
    ("caller", "request_line", "expected"),
    [
        ("outsider", "POST /join", 11),
        ("outsider", "POST /waitlist", 11),
        ("guest", "POST /confirm", 12),
        ("guest", "POST /leave", 13),
        ("host", "POST /requests/{requester.id}/approve", 17),
        ("host", "POST /requests/{requester.id}/decline", 9),
        ("host", "DELETE /members/{guest.id}", 16),
        ("host", "POST /cancel", 14),
    ],
)
def test_query_count_of_a_write_is_independent_of_member_count(
    api_client, django_assert_num_queries, member_count, caller, request_line, expected
):
    plan = create_meetup(capacity=8)
    for _ in range(member_count):
        add_member(plan)
    users = {
        "host": plan.host,
        "guest": add_member(plan),
        "requester": add_member(plan, status="requested"),
        "outsider": UserFactory(),
    }
    client = api_client(users[caller])
    method, path = request_line.format(**users).split()

    with django_assert_num_queries(expected):
        client.generic(method, f"/plans/{plan.id}{path}")
