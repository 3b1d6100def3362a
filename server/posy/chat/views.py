from uuid import UUID

from django.db.models import F
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from posy.accounts.models import User
from posy.accounts.selectors import USER_SUMMARY_FIELDS, get_blocked_user_ids
from posy.chat import input_serializers, selectors, serializers, services
from posy.chat.presenters import Payload, present_channels, present_message
from posy.common.errors import NotFoundError
from posy.common.pagination import CURSOR_PARAMETER, get_page_serializer, paginate
from posy.common.permissions import IsVerified
from posy.common.requests import MemberRequest
from posy.common.validation import get_query_params, parse_input

CHANNEL_PAGE_SIZE = 20


def get_channel_payload(channel_id: UUID, user: User) -> Payload:
    hidden_user_ids = get_blocked_user_ids(user.id)
    memberships = selectors.annotate_channel_summaries(
        selectors.get_memberships_for_user(user=user).filter(channel_id=channel_id),
        user=user,
        hidden_user_ids=hidden_user_ids,
    )
    if not memberships:
        raise NotFoundError(f"channel_id={channel_id} does not exist.")
    return present_channels(list(memberships), user=user, hidden_user_ids=hidden_user_ids)[0]


class ChannelListView(APIView):
    @extend_schema(
        operation_id="listChannels",
        parameters=[CURSOR_PARAMETER],
        responses=get_page_serializer(serializers.ChannelSerializer),
    )
    def get(self, request: MemberRequest) -> Response:
        user = request.user
        hidden_user_ids = get_blocked_user_ids(user.id)
        memberships = selectors.annotate_channel_summaries(
            selectors.get_memberships_for_user(user=user),
            user=user,
            hidden_user_ids=hidden_user_ids,
        )
        page, next_cursor = paginate(
            request,
            memberships.annotate(last_activity_at=F("channel__last_activity_at")),
            ordering=("-last_activity_at", "id"),
            page_size=CHANNEL_PAGE_SIZE,
        )
        results = present_channels(page, user=user, hidden_user_ids=hidden_user_ids)
        return Response({"results": results, "next": next_cursor})


class ChannelView(APIView):
    @extend_schema(operation_id="getChannel", responses=serializers.ChannelSerializer)
    def get(self, request: MemberRequest, channel_id: UUID) -> Response:
        return Response(get_channel_payload(channel_id, request.user))

    @extend_schema(
        operation_id="updateChannel",
        request=input_serializers.ChannelInputSerializer,
        responses=serializers.ChannelSerializer,
    )
    def patch(self, request: MemberRequest, channel_id: UUID) -> Response:
        changes = parse_input(input_serializers.ChannelInputSerializer, request.data)
        services.set_channel_muted(channel_id=channel_id, user=request.user, **changes)
        return Response(get_channel_payload(channel_id, request.user))


class MessageListView(APIView):
    @extend_schema(
        operation_id="listMessages",
        parameters=[input_serializers.MessagePageQuerySerializer],
        responses=serializers.MessagePageSerializer,
    )
    def get(self, request: MemberRequest, channel_id: UUID) -> Response:
        query = parse_input(input_serializers.MessagePageQuerySerializer, get_query_params(request))
        # Read before the messages, so that the page holds every change up to this revision.
        membership = selectors.get_membership_for_user(channel_id=channel_id, user=request.user)
        hidden_user_ids = get_blocked_user_ids(request.user.id)
        messages, next_before = selectors.get_message_page(
            channel_id=channel_id,
            hidden_user_ids=hidden_user_ids,
            before=query.get("before"),
            limit=query["limit"],
        )
        return Response(
            {
                "results": [present_message(message, hidden_user_ids) for message in messages],
                "next": next_before,
                "revision": membership.channel.revision,
                "history_version": membership.history_version,
            }
        )


class MessageChangesView(APIView):
    @extend_schema(
        operation_id="listMessageChanges",
        parameters=[input_serializers.MessageChangesQuerySerializer],
        responses=serializers.MessageChangesSerializer,
    )
    def get(self, request: MemberRequest, channel_id: UUID) -> Response:
        query = parse_input(
            input_serializers.MessageChangesQuerySerializer, get_query_params(request)
        )
        membership = selectors.get_membership_for_user(channel_id=channel_id, user=request.user)
        hidden_user_ids = get_blocked_user_ids(request.user.id)
        messages, revision = selectors.get_message_changes(
            membership=membership,
            hidden_user_ids=hidden_user_ids,
            after_revision=query["after_revision"],
            limit=input_serializers.MAX_PAGE_SIZE,
        )
        return Response(
            {
                "results": [present_message(message, hidden_user_ids) for message in messages],
                "revision": revision,
                "has_more": revision < membership.channel.revision,
                "history_version": membership.history_version,
            }
        )


class ChannelMemberListView(APIView):
    @extend_schema(
        operation_id="listChannelMembers", responses=serializers.ChannelMemberListSerializer
    )
    def get(self, request: MemberRequest, channel_id: UUID) -> Response:
        membership = selectors.get_membership_for_user(channel_id=channel_id, user=request.user)
        users = selectors.get_channel_users(channel_id=channel_id, viewer=request.user)
        serializer = serializers.ChannelMemberListSerializer(
            {"results": users.only(*USER_SUMMARY_FIELDS)},
            context={"host_id": membership.channel.host_id},
        )
        return Response(serializer.data)


class PlaylistView(APIView):
    permission_classes = [IsVerified]

    @extend_schema(operation_id="getPlaylist", responses=serializers.PlaylistSerializer)
    def get(self, request: MemberRequest, channel_id: UUID) -> Response:
        selectors.get_group_membership_for_user(channel_id=channel_id, user=request.user)
        items = selectors.get_playlist_items(
            channel_id=channel_id, hidden_user_ids=get_blocked_user_ids(request.user.id)
        )
        return Response(serializers.PlaylistSerializer({"results": items}).data)

    @extend_schema(
        operation_id="addPlaylistItem",
        request=input_serializers.PlaylistItemInputSerializer,
        responses={
            200: serializers.PlaylistItemSerializer,
            201: serializers.PlaylistItemSerializer,
        },
    )
    def post(self, request: MemberRequest, channel_id: UUID) -> Response:
        song = parse_input(input_serializers.PlaylistItemInputSerializer, request.data)
        item, is_new = services.add_playlist_item(channel_id=channel_id, user=request.user, **song)
        return Response(serializers.PlaylistItemSerializer(item).data, 201 if is_new else 200)


class PlaylistItemView(APIView):
    permission_classes = [IsVerified]

    @extend_schema(operation_id="removePlaylistItem", responses={204: None})
    def delete(self, request: MemberRequest, channel_id: UUID, item_id: UUID) -> Response:
        services.remove_playlist_item(channel_id=channel_id, user=request.user, item_id=item_id)
        return Response(status=204)
