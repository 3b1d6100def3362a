from django.urls import path

from posy.accounts import auth_views, views

urlpatterns = [
    path("auth/email/code", auth_views.EmailCodeView.as_view()),
    path("auth/email/verify", auth_views.EmailSignInView.as_view()),
    path("auth/apple", auth_views.AppleSignInView.as_view()),
    path("auth/google", auth_views.GoogleSignInView.as_view()),
    path("auth/logout", auth_views.LogOutView.as_view()),
    # posy.moderation routes /me, because it adds DELETE to MeView.
    path("me/location", views.LocationView.as_view()),
    path("me/photos", views.PhotoListView.as_view()),
    path("me/photos/<uuid:photo_id>", views.PhotoView.as_view()),
    path("me/verification", views.VerificationView.as_view()),
    path("users/<uuid:user_id>", views.ProfileView.as_view()),
]
