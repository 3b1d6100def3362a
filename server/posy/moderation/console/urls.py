from typing import Any

from django.urls import URLPattern, path, re_path

from posy.moderation.console.access import require_moderator
from posy.moderation.console.queues import QUEUES
from posy.moderation.console.views import audit, configuration, members, queues, reviews, sessions
from posy.moderation.headers import View

QUEUE_SLUG = f"(?P<slug>{'|'.join(QUEUES)})"


def protect_path(route: str, view: View, name: str, **kwargs: Any) -> URLPattern:
    return path(route, require_moderator(view), kwargs, name=name)


app_name = "console"
urlpatterns = [
    path("sign-in", sessions.sign_in, name="sign-in"),
    path("sign-out", sessions.sign_out, name="sign-out"),
    protect_path("", queues.show_overview, "overview"),
    re_path(f"^{QUEUE_SLUG}$", require_moderator(queues.show_queue), name="queue"),
    re_path(
        f"^{QUEUE_SLUG}/next$", require_moderator(queues.redirect_to_next_item), name="next-item"
    ),
    protect_path(
        "verifications/<uuid:item_id>", reviews.review_verification, "review-verifications"
    ),
    protect_path(
        "verifications/<uuid:item_id>/selfie",
        reviews.serve_verification_image,
        "selfie",
        kind="selfie",
    ),
    protect_path(
        "verifications/<uuid:item_id>/id",
        reviews.serve_verification_image,
        "id-image",
        kind="id_document",
    ),
    protect_path("reports/<uuid:item_id>", reviews.review_reports, "review-reports"),
    protect_path("messages/<uuid:item_id>", reviews.review_message, "review-messages"),
    protect_path("photos/<uuid:item_id>", reviews.review_photo, "review-photos"),
    protect_path("appeals/<uuid:item_id>", reviews.review_appeal, "review-appeals"),
    protect_path("members", members.show_member_search, "members"),
    protect_path("members/<uuid:member_id>", members.review_member, "member"),
    protect_path("blocked-terms", configuration.edit_blocked_terms, "blocked-terms"),
    protect_path(
        "blocked-terms/<uuid:term_id>/remove",
        configuration.remove_blocked_term,
        "remove-blocked-term",
    ),
    protect_path("promotions", configuration.show_promotions, "promotions"),
    protect_path("promotions/new", configuration.edit_promotion, "new-promotion"),
    protect_path("promotions/<uuid:promotion_id>", configuration.edit_promotion, "promotion"),
    protect_path(
        "promotions/<uuid:promotion_id>/delete", configuration.delete_promotion, "delete-promotion"
    ),
    protect_path("audit-log", audit.show_audit_log, "audit-log"),
]
