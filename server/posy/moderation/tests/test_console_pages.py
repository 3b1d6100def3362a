import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.helpers import create_applicant, create_photos, create_verification
from posy.billing.models import Promotion
from posy.common.models import BlockedTerm
from posy.discovery.tests.factories import create_mutual_match
from posy.moderation.console.queues import QUEUES
from posy.moderation.models import AuditEntry
from posy.moderation.services.appeals import create_appeal
from posy.moderation.tests.helpers import create_message, file_report, sanction_member

pytestmark = pytest.mark.django_db

PROMOTION = {
    "title": "Pottery night",
    "body": "Two places for one.",
    "action_label": "Book",
    "url": "https://example.com/pottery",
    "art": "ticket",
    "is_active": "on",
}


def add_item_to_each_queue():
    member = UserFactory()
    BlockedTerm.objects.get_or_create(term="spam")
    create_verification(create_applicant())
    file_report(member)
    create_message(create_mutual_match(member, UserFactory()).channel_id, member, "spam")
    create_photos(member, 1)
    create_appeal(user=sanction_member(UserFactory(), "ban"), text="Please.")


def count_queries(console, path):
    with CaptureQueriesContext(connection) as queries:
        console.get(path)
    return len(queries)


@pytest.mark.parametrize("slug", QUEUES)
def test_empty_queue_says_so(console, slug):
    assert "All caught up" in console.get(f"/console/{slug}/next", follow=True).text


@pytest.mark.parametrize("slug", QUEUES)
def test_queue_opens_its_review_page(console, slug):
    add_item_to_each_queue()

    response = console.get(f"/console/{slug}/next", follow=True)

    assert response.templates[0].name == f"console/review_{slug}.html"


@pytest.mark.parametrize("slug", [*QUEUES, "audit-log"])
def test_query_count_is_independent_of_the_row_count(console, slug):
    add_item_to_each_queue()
    expected = count_queries(console, f"/console/{slug}")
    add_item_to_each_queue()

    assert count_queries(console, f"/console/{slug}") == expected


def test_overview_counts_a_member_with_two_reports_once(console):
    member = UserFactory()
    file_report(member)
    file_report(member)

    statistics = dict(console.get("/console/").context["queue_statistics"])

    assert statistics[QUEUES["reports"]].item_count == 1


def test_overview_shows_the_longest_wait(console, time_machine):
    time_machine.move_to("2027-01-01T10:00:00Z")
    file_report(UserFactory())
    time_machine.move_to("2027-01-01T13:05:00Z")

    assert "Longest wait: 3\xa0hours" in console.get("/console/").text


@pytest.mark.parametrize("query", ["lú", "Lucia@Example.com", "{id}"])
def test_search_finds_a_member(console, query):
    UserFactory()
    member = UserFactory(first_name="Lúcia", email="lucia@example.com")

    response = console.get("/console/members", {"query": query.format(id=member.id)})

    assert list(response.context["members"]) == [member]


def test_member_page_suspends_without_a_report(console):
    member = UserFactory()
    decision = {"action": "suspension", "reason": "safety", "duration_days": 1}

    console.post(f"/console/members/{member.id}", decision)

    member.refresh_from_db()
    assert member.current_state == "suspended"


def test_member_page_reinstates(console):
    member = sanction_member(UserFactory(), "ban")

    response = console.post(f"/console/members/{member.id}", {"action": "reinstate"}, follow=True)

    assert response.context["member"].state == "verified"


def test_added_term_is_refused_in_a_bio(api_client, console):
    console.post("/console/blocked-terms", {"term": "Gift  CARD"})

    response = api_client(UserFactory()).patch("/me", {"bio": "Send a gift card"})

    assert response.json()["fields"] == {"bio": "blocked_term"}


def test_invisible_term_is_refused(console):
    console.post("/console/blocked-terms", {"term": "\u200b"})

    assert not BlockedTerm.objects.exists()


def test_term_can_be_removed(console):
    term = BlockedTerm.objects.create(term="spam")

    console.post(f"/console/blocked-terms/{term.id}/remove")

    assert not BlockedTerm.objects.exists()


def test_new_promotion_reaches_free_members(api_client, console):
    console.post("/console/promotions/new", PROMOTION)

    assert "Pottery night" in api_client(UserFactory()).get("/promotions").text


def test_promotion_link_must_be_https(console):
    response = console.post("/console/promotions/new", {**PROMOTION, "url": "http://example.com"})

    assert response.context["form"].errors == {"url": ["Enter a link that starts with https://"]}


def test_promotion_can_be_deleted(console):
    console.post("/console/promotions/new", PROMOTION)

    console.post(f"/console/promotions/{Promotion.objects.get().id}/delete")

    assert not Promotion.objects.exists()


def test_audit_log_filters_by_action(console, moderator):
    AuditEntry.objects.create(moderator=moderator, action="sign_in")
    expected = AuditEntry.objects.create(moderator=moderator, action="ban")

    assert list(console.get("/console/audit-log?action=ban").context["page"]) == [expected]
