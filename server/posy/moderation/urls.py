from django.urls import include, path
from django.views.generic import RedirectView

from posy.moderation import views
from posy.moderation.public import views as public_views

urlpatterns = [
    path("reports", views.ReportListView.as_view()),
    path("reports/former-matches", views.FormerMatchListView.as_view()),
    path("blocks", views.BlockListView.as_view()),
    path("blocks/<uuid:user_id>", views.BlockDetailView.as_view()),
    path("me", views.AccountView.as_view()),
    path("me/appeal", views.AppealView.as_view()),
    path("me/export", views.ExportView.as_view()),
    path("me/warning/acknowledge", views.WarningAcknowledgementView.as_view()),
    path("console", RedirectView.as_view(pattern_name="console:overview")),
    path("console/", include("posy.moderation.console.urls")),
    path("delete-account", public_views.request_deletion_code, name="delete-account"),
    path("delete-account/confirm", public_views.confirm_deletion, name="confirm-deletion"),
    path("terms", public_views.show_policy, {"name": "terms"}, name="terms"),
    path("privacy", public_views.show_policy, {"name": "privacy"}, name="privacy"),
    path("child-safety", public_views.show_policy, {"name": "child_safety"}, name="child-safety"),
]
