from django.http import HttpResponse
from django.shortcuts import redirect

from posy.moderation.console.access import ConsoleRequest
from posy.moderation.console.claims import find_next_item_id, get_colleague_claims
from posy.moderation.console.pages import get_page, render_page
from posy.moderation.console.queues import QUEUES
from posy.moderation.console.selectors import get_audit_entries

RECENT_ENTRY_COUNT = 8


def show_overview(request: ConsoleRequest) -> HttpResponse:
    context = {"entries": get_audit_entries()[:RECENT_ENTRY_COUNT]}
    return render_page(request, "overview", "overview", context)


def show_queue(request: ConsoleRequest, slug: str) -> HttpResponse:
    queue = QUEUES[slug]
    page = get_page(request, queue.get_rows())
    claims = get_colleague_claims(request.user)
    rows = [(queue.build_item(row), queue.get_item_url(row.id), claims.get(row.id)) for row in page]
    return render_page(request, "queue", slug, {"queue": queue, "page": page, "rows": rows})


def redirect_to_next_item(request: ConsoleRequest, slug: str) -> HttpResponse:
    queue = QUEUES[slug]
    item_id = find_next_item_id(queue, request.user, request.GET.get("after", ""))
    return redirect(queue.get_item_url(item_id) if item_id else queue.url)
