"""Who may call each operation, who receives each event, and what they may learn from it."""

import pytest

from config.app_modules import merge_app_declarations
from posy.plans.tests.factories import SPOT_TEXT
from tests.authorization.matrices import (
    CLIENT_EVENT_MATRIX,
    HTTP_MATRIX,
    OPERATIONS,
    get_base_name,
)
from tests.authorization.scenario import MESSAGE_TEXT

EXPECTED_OUTCOMES = HTTP_MATRIX | CLIENT_EVENT_MATRIX

# These frames go only to the socket that caused them. test_connections.py covers `ping`.
ANSWER_EVENTS = {"ready", "pong", "ack", "error"}
# The server event, the case that the owner runs to cause it, and everyone who receives it.
SERVER_EVENT_ROWS = [
    ("account", "acknowledgeWarning", {"owner"}),
    ("channel_removed", "removePlanMember", {"member"}),
    ("channel_update", "updatePlan", {"owner", "member"}),
    ("match", "createSwipe:admirer", {"owner", "admirer"}),
    ("message", "message", {"owner", "member"}),
    ("message_update", "reaction", {"owner", "member"}),
    ("notification", "message", {"member"}),
    ("plan_update", "updatePlan", {"owner", "member", "requester"}),
    ("playlist_update", "addPlaylistItem", {"owner", "member"}),
    ("read", "read:direct", {"owner", "member"}),
    ("typing", "typing", {"member"}),
    ("user_unavailable", "createBlock:member", {"owner", "member"}),
]


def list_leaves(value):
    if isinstance(value, dict):
        value = list(value.values())
    if isinstance(value, list):
        return [leaf for item in value for leaf in list_leaves(item)]
    return [value]


def contains_value(payload, value):
    """Match a string as a substring, and a number as a whole JSON value."""
    return any(
        value in leaf if isinstance(value, str) and isinstance(leaf, str) else value == leaf
        for leaf in list_leaves(payload)
    )


def list_private_values(user):
    verification = user.verifications.get()
    return [
        user.email,
        user.birth_date.isoformat(),
        user.lat,
        user.lng,
        user.location_geohash,
        str(verification.selfie_id),
        str(verification.id_document_id),
    ]


def get_recipients(results, value):
    return {
        recipient
        for result in results.values()
        for recipient, payload in result.payloads
        if contains_value(payload, value)
    }


def test_every_operation_has_a_row():
    assert {get_base_name(case) for case in HTTP_MATRIX} == set(OPERATIONS)


def test_every_client_event_has_a_row():
    covered = {get_base_name(case) for case in CLIENT_EVENT_MATRIX} | {"ping"}

    assert covered == set(merge_app_declarations("events", "CLIENT_EVENTS"))


def test_every_server_event_has_a_row():
    covered = {event_type for event_type, _, _ in SERVER_EVENT_ROWS} | ANSWER_EVENTS

    assert covered == set(merge_app_declarations("events", "SERVER_EVENTS"))


@pytest.mark.parametrize("case", EXPECTED_OUTCOMES)
def test_each_caller_gets_the_outcome_of_the_matrix(get_results, case):
    outcomes = {caller: result.outcome for caller, result in get_results(case).items()}

    assert outcomes == EXPECTED_OUTCOMES[case]


@pytest.mark.parametrize(("event_type", "case", "expected"), SERVER_EVENT_ROWS)
def test_server_event_reaches_only_its_audience(get_results, event_type, case, expected):
    _, *frames = get_results(case)["owner"].payloads

    assert {recipient for recipient, frame in frames if frame["type"] == event_type} == expected


@pytest.mark.parametrize("case", EXPECTED_OUTCOMES)
def test_private_values_reach_no_other_member(get_results, scenario, case):
    leaks = [
        (name, value, recipients)
        for name, user in scenario.users.items()
        for value in list_private_values(user)
        if (recipients := get_recipients(get_results(case), value) - {name})
    ]

    assert leaks == []


def test_leak_search_finds_her_own_values_in_her_own_account(get_results, scenario):
    owner = scenario.users["owner"]
    values = [owner.email, owner.birth_date.isoformat(), owner.lat, owner.lng]

    assert [get_recipients(get_results("getMe"), value) for value in values] == [{"owner"}] * 4


@pytest.mark.parametrize("secret", [SPOT_TEXT, MESSAGE_TEXT])
def test_spot_and_messages_reach_only_approved_members(get_results, secret):
    recipients = set().union(
        *(get_recipients(get_results(case), secret) for case in EXPECTED_OUTCOMES)
    )

    assert recipients == {"owner", "member"}


def test_blocked_member_receives_the_blockers_name_only_to_report_her(get_results, scenario):
    name = scenario.users["owner"].first_name

    cases = [
        case for case in EXPECTED_OUTCOMES if "blocked" in get_recipients(get_results(case), name)
    ]

    assert cases == ["listFormerMatches"]
