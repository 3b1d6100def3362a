from django.urls import path

from posy.media import views

urlpatterns = [
    path("media", views.UploadView.as_view()),
    path("media/<uuid:media_id>/<slug:variant>", views.download_media),
]
