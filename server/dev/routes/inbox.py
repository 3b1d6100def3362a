from django.urls import path
from rest_framework.request import Request
from rest_framework.response import Response

from dev.inbox import read_inbox
from dev.views import DevView


class InboxView(DevView):
    def get(self, request: Request) -> Response:
        return Response(read_inbox(request.query_params.get("email", "").strip().lower()))


urlpatterns = [path("dev/inbox", InboxView.as_view())]
