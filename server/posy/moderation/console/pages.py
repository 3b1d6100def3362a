"""Rendering and form handling that the console's views share."""

from collections.abc import Callable, Iterable
from functools import wraps
from typing import Any, TypeVar
from uuid import UUID

from django import forms
from django.contrib import messages
from django.core.exceptions import ValidationError
from django.core.paginator import Page, Paginator
from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import redirect, render

from posy.accounts.models import User
from posy.moderation.console.access import ConsoleRequest
from posy.moderation.console.claims import claim_item, get_colleague_claims
from posy.moderation.console.forms import NOTE_LENGTH, SUSPENSION_DURATIONS
from posy.moderation.console.queues import QUEUES, Queue
from posy.moderation.console.selectors import get_member_context, list_removable_content
from posy.moderation.errors import AlreadyDecidedError
from posy.moderation.models import Reason

FormT = TypeVar("FormT", bound=forms.Form)

PAGE_SIZE = 50
ALREADY_DECIDED_TEXT = "That one had already been decided, so nothing was changed."


def render_page(
    request: ConsoleRequest, template_name: str, section: str, context: dict[str, Any]
) -> HttpResponse:
    """`section` names the sidebar link that is marked as current."""
    queue_statistics = [(queue, queue.get_statistics()) for queue in QUEUES.values()]
    return render(
        request,
        f"console/{template_name}.html",
        {"section": section, "queue_statistics": queue_statistics, **context},
    )


def get_page(request: ConsoleRequest, queryset: QuerySet[Any]) -> Page:
    return Paginator(queryset, PAGE_SIZE).get_page(request.GET.get("page"))


def get_decision_context(member: User, reported_ids: Iterable[UUID] = ()) -> dict[str, Any]:
    return {
        "removable_content": list_removable_content(member, list(reported_ids)),
        "reasons": Reason.choices,
        "suspension_durations": SUSPENSION_DURATIONS,
        "note_length": NOTE_LENGTH,
    }


def parse_form(form_class: type[FormT], request: ConsoleRequest) -> FormT:
    form = form_class(request.POST)
    if not form.is_valid():
        raise ValidationError([error for errors in form.errors.values() for error in errors])
    return form


def render_review(
    request: ConsoleRequest, queue: Queue, row: Any, context: dict[str, Any]
) -> HttpResponse:
    item = queue.build_item(row)
    claim_item(request.user, item.id)
    return render_page(
        request,
        f"review_{queue.slug}",
        queue.slug,
        {
            "queue": queue,
            "item": item,
            "colleague": get_colleague_claims(request.user).get(item.id),
            **get_member_context(item.member),
            **context,
        },
    )


ReviewView = Callable[[ConsoleRequest, Any], HttpResponse]


def review_queue_item(queue: Queue) -> Callable[[ReviewView], Callable[..., HttpResponse]]:
    """Pass the view the queue row of the URL's `item_id`, and turn refusals into notices."""

    def decorate_view(view: ReviewView) -> Callable[..., HttpResponse]:
        @wraps(view)
        def wrapped_view(request: ConsoleRequest, item_id: UUID) -> HttpResponse:
            try:
                row = queue.get_rows().filter(id=item_id).first()
                if row is None:
                    raise AlreadyDecidedError(f"item_id={item_id} is not in queue={queue.slug}.")
                return view(request, row)
            except AlreadyDecidedError:
                messages.warning(request, ALREADY_DECIDED_TEXT)
                return redirect(queue.next_item_url)
            except ValidationError as error:
                messages.error(request, " ".join(error.messages))
                return redirect(request.path)

        return wrapped_view

    return decorate_view


def open_next_item(request: ConsoleRequest, queue: Queue, confirmation: str) -> HttpResponse:
    messages.success(request, confirmation)
    return redirect(queue.next_item_url)
