from typing import Any, cast

from django.shortcuts import get_object_or_404
from django.urls import path
from rest_framework.request import Request
from rest_framework.response import Response

from dev.demo.members import TEST_LOGINS
from dev.member_factory import create_member
from dev.views import DevView
from posy.accounts.authentication import create_session_token
from posy.accounts.models import User
from posy.accounts.serializers import MeSerializer


def respond_with_session(user: User) -> Response:
    return Response({"token": create_session_token(user=user), "user": MeSerializer(user).data})


class MembersView(DevView):
    def post(self, request: Request) -> Response:
        """Create a member. The body holds the arguments of `create_member`."""
        user = create_member(**cast(dict[str, Any], request.data))
        user.refresh_from_db()
        return respond_with_session(user)


class SessionsView(DevView):
    def post(self, request: Request) -> Response:
        email = cast(dict[str, str], request.data)["email"]
        return respond_with_session(get_object_or_404(User, email=email))


class LoginsView(DevView):
    def get(self, request: Request) -> Response:
        return Response(TEST_LOGINS)


urlpatterns = [
    path("dev/members", MembersView.as_view()),
    path("dev/sessions", SessionsView.as_view()),
    path("dev/logins", LoginsView.as_view()),
]
