from uuid import UUID

from django.contrib import messages
from django.core.exceptions import ValidationError
from django.http import HttpResponse
from django.shortcuts import get_object_or_404, redirect

from posy.accounts.models import User
from posy.moderation.console.access import ConsoleRequest
from posy.moderation.console.forms import DecisionForm, MemberSearchForm
from posy.moderation.console.pages import (
    ALREADY_DECIDED_TEXT,
    PAGE_SIZE,
    get_decision_context,
    parse_form,
    render_page,
)
from posy.moderation.console.selectors import (
    HISTORY_LENGTH,
    get_audit_entries,
    get_member_context,
    search_members,
)
from posy.moderation.console.views.reviews import describe_decision
from posy.moderation.errors import AlreadyDecidedError
from posy.moderation.selectors import get_open_reports
from posy.moderation.services.decisions import apply_decision
from posy.moderation.services.sanctions import reinstate_member


def show_member_search(request: ConsoleRequest) -> HttpResponse:
    form = MemberSearchForm(request.GET)
    query = form.cleaned_data["query"] if form.is_valid() else ""
    members = search_members(query)[:PAGE_SIZE] if query else []
    context = {"form": form, "query": query, "members": members, "page_size": PAGE_SIZE}
    return render_page(request, "member_search", "members", context)


def submit_member_decision(request: ConsoleRequest, member: User) -> str:
    """Apply the posted decision, and return its confirmation."""
    if request.POST.get("action") == "reinstate":
        reinstate_member(moderator=request.user, member_id=member.id)
        return f"{member.first_name or 'The member'} was reinstated."
    decision = parse_form(DecisionForm, request).build_decision()
    apply_decision(moderator=request.user, member_id=member.id, decision=decision)
    return describe_decision(member, decision)


def review_member(request: ConsoleRequest, member_id: UUID) -> HttpResponse:
    member = get_object_or_404(User, id=member_id)
    if request.method == "POST":
        try:
            messages.success(request, submit_member_decision(request, member))
        except AlreadyDecidedError:
            messages.warning(request, ALREADY_DECIDED_TEXT)
        except ValidationError as error:
            messages.error(request, " ".join(error.messages))
        return redirect(request.path)

    context = {
        "open_report_count": get_open_reports(member).count(),
        "entries": get_audit_entries().filter(member=member)[:HISTORY_LENGTH],
        **get_member_context(member),
        **get_decision_context(member),
    }
    return render_page(request, "member", "members", context)
