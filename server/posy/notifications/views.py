from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from posy.common.permissions import IsUnrestricted
from posy.common.requests import MemberRequest
from posy.common.validation import parse_input
from posy.notifications import selectors, services
from posy.notifications.models import Category
from posy.notifications.serializers import DeviceInputSerializer, NotificationPreferencesSerializer


class NotificationPreferencesView(APIView):
    permission_classes = [IsUnrestricted]

    @extend_schema(
        operation_id="getNotificationPreferences", responses=NotificationPreferencesSerializer
    )
    def get(self, request: MemberRequest) -> Response:
        preferences = selectors.get_preferences(user=request.user)
        return Response(NotificationPreferencesSerializer(preferences).data)

    @extend_schema(
        operation_id="updateNotificationPreferences",
        request=NotificationPreferencesSerializer,
        responses=NotificationPreferencesSerializer,
    )
    def patch(self, request: MemberRequest) -> Response:
        changes = parse_input(NotificationPreferencesSerializer, request.data, partial=True)
        preferences = services.update_preferences(user=request.user, changes=changes)
        return Response(NotificationPreferencesSerializer(preferences).data)


class DeviceListView(APIView):
    permission_classes = [IsUnrestricted]

    @extend_schema(
        operation_id="registerDevice", request=DeviceInputSerializer, responses={204: None}
    )
    def post(self, request: MemberRequest) -> Response:
        device = parse_input(DeviceInputSerializer, request.data)
        services.register_device(session=request.auth, **device)
        return Response(status=204)


class TestNotificationView(APIView):
    permission_classes = [IsUnrestricted]

    @extend_schema(operation_id="sendTestNotification", request=None, responses={204: None})
    def post(self, request: MemberRequest) -> Response:
        services.send_notification(
            user_ids=[request.user.id], category=Category.ACCOUNT, kind="test", payload={}
        )
        return Response(status=204)
