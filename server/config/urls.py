from django.urls import include, path

urlpatterns = [
    path("", include("posy.moderation.urls")),
    path("", include("posy.common.urls")),
    path("", include("posy.media.urls")),
    path("", include("posy.accounts.urls")),
    path("", include("posy.notifications.urls")),
    path("", include("posy.chat.urls")),
    path("", include("posy.billing.urls")),
    path("", include("posy.discovery.urls")),
    path("", include("posy.plans.urls")),
]

handler404 = "posy.common.views.respond_not_found"
handler500 = "posy.common.views.respond_server_error"
