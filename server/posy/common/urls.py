from django.urls import path

from posy.common.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
