from django.http import HttpResponse

from posy.moderation.console.access import ConsoleRequest
from posy.moderation.console.forms import AuditEntryFilter
from posy.moderation.console.pages import get_page, render_page
from posy.moderation.console.selectors import get_audit_entries


def show_audit_log(request: ConsoleRequest) -> HttpResponse:
    entry_filter = AuditEntryFilter(request.GET, queryset=get_audit_entries())
    context = {"form": entry_filter.form, "page": get_page(request, entry_filter.qs)}
    return render_page(request, "audit_log", "audit", context)
