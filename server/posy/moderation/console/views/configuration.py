from uuid import UUID

from django.contrib import messages
from django.http import HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.utils import timezone
from django.views.decorators.http import require_POST

from posy.billing.models import Promotion
from posy.common.models import BlockedTerm
from posy.moderation.console.access import ConsoleRequest
from posy.moderation.console.forms import BlockedTermForm, PromotionForm
from posy.moderation.console.pages import render_page
from posy.moderation.services import configuration


def edit_blocked_terms(request: ConsoleRequest) -> HttpResponse:
    form = BlockedTermForm(request.POST or None)
    if form.is_valid():
        configuration.add_blocked_term(moderator=request.user, term=form.cleaned_data["term"])
        messages.success(request, f"“{form.cleaned_data['term']}” is blocked.")
        return redirect("console:blocked-terms")
    context = {"form": form, "terms": BlockedTerm.objects.order_by("term")}
    return render_page(request, "blocked_terms", "terms", context)


@require_POST
def remove_blocked_term(request: ConsoleRequest, term_id: UUID) -> HttpResponse:
    if blocked_term := BlockedTerm.objects.filter(id=term_id).first():
        configuration.remove_blocked_term(moderator=request.user, blocked_term=blocked_term)
        messages.success(request, f"“{blocked_term.term}” is no longer blocked.")
    return redirect("console:blocked-terms")


def show_promotions(request: ConsoleRequest) -> HttpResponse:
    promotions = Promotion.objects.order_by("-is_active", "-created_at")
    context = {"promotions": promotions, "now": timezone.now()}
    return render_page(request, "promotions", "promotions", context)


def edit_promotion(request: ConsoleRequest, promotion_id: UUID | None = None) -> HttpResponse:
    promotion = get_object_or_404(Promotion, id=promotion_id) if promotion_id else None
    form = PromotionForm(request.POST or None, instance=promotion)
    if form.is_valid():
        configuration.save_promotion(moderator=request.user, promotion=form.instance)
        messages.success(request, "The promotion was saved.")
        return redirect("console:promotions")
    context = {"form": form, "promotion_id": promotion_id}
    return render_page(request, "promotion_form", "promotions", context)


@require_POST
def delete_promotion(request: ConsoleRequest, promotion_id: UUID) -> HttpResponse:
    if promotion := Promotion.objects.filter(id=promotion_id).first():
        configuration.delete_promotion(moderator=request.user, promotion=promotion)
        messages.success(request, "The promotion was deleted.")
    return redirect("console:promotions")
