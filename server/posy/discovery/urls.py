from django.urls import path

from posy.discovery import views

urlpatterns = [
    path("discover", views.DiscoverView.as_view()),
    path("swipes", views.SwipeListView.as_view()),
    path("swipes/<uuid:user_id>", views.SwipeDetailView.as_view()),
    path("likes", views.LikeListView.as_view()),
    path("matches/<uuid:user_id>", views.MatchDetailView.as_view()),
]
