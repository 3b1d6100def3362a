"""Console credentials for the preview page and for end-to-end tests."""

from uuid import uuid4

from django.shortcuts import get_object_or_404
from django.urls import path
from django_otp.oath import totp
from django_otp.plugins.otp_totp.models import TOTPDevice
from rest_framework.request import Request
from rest_framework.response import Response

from dev.demo.moderation import MODERATOR_EMAIL, MODERATOR_PASSWORD
from dev.views import DevView
from posy.moderation.services.moderators import create_moderator


def describe_credentials(device: TOTPDevice) -> dict[str, str]:
    code = f"{totp(device.bin_key):06}"
    return {"email": device.user.email, "password": MODERATOR_PASSWORD, "code": code}


class DemoModeratorView(DevView):
    def get(self, request: Request) -> Response:
        return Response(
            describe_credentials(get_object_or_404(TOTPDevice, user__email=MODERATOR_EMAIL))
        )


class ModeratorListView(DevView):
    """A code is valid once, so tests that run in parallel each need their own moderator."""

    def post(self, request: Request) -> Response:
        device = create_moderator(
            email=f"moderator-{uuid4().hex[:12]}@example.com",
            name="Rita",
            password=MODERATOR_PASSWORD,
        )
        return Response(describe_credentials(device), status=201)


urlpatterns = [
    path("dev/moderator", DemoModeratorView.as_view()),
    path("dev/moderators", ModeratorListView.as_view()),
]
