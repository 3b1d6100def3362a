from django.urls import path

from posy.notifications import views

urlpatterns = [
    path("me/devices", views.DeviceListView.as_view()),
    path("me/notification-preferences", views.NotificationPreferencesView.as_view()),
    path("me/notifications/test", views.TestNotificationView.as_view()),
]
