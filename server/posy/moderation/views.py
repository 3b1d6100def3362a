from uuid import UUID

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from posy.accounts.views import MeView
from posy.common.pagination import CURSOR_PARAMETER, get_page_serializer, paginate
from posy.common.permissions import IsUnrestricted
from posy.common.requests import MemberRequest
from posy.common.validation import parse_input
from posy.moderation.selectors import find_current_appeal, get_blocks_made_by, get_former_matches
from posy.moderation.serializers import (
    AppealInputSerializer,
    BlockInputSerializer,
    BlockResultSerializer,
    BlockSerializer,
    CurrentAppealSerializer,
    FormerMatchSerializer,
    ReportInputSerializer,
    ReportSerializer,
)
from posy.moderation.services.account_data import delete_account, export_account
from posy.moderation.services.appeals import create_appeal
from posy.moderation.services.blocks import create_block, delete_block
from posy.moderation.services.reports import create_report
from posy.moderation.services.sanctions import acknowledge_warning

BlockPageSerializer = get_page_serializer(BlockSerializer)
FormerMatchPageSerializer = get_page_serializer(FormerMatchSerializer)


class ReportListView(APIView):
    @extend_schema(
        operation_id="createReport",
        request=ReportInputSerializer,
        responses={201: ReportSerializer},
    )
    def post(self, request: MemberRequest) -> Response:
        data = parse_input(ReportInputSerializer, request.data)
        report = create_report(reporter=request.user, **data)
        return Response(ReportSerializer(report).data, status=201)


class FormerMatchListView(APIView):
    @extend_schema(
        operation_id="listFormerMatches",
        parameters=[CURSOR_PARAMETER],
        responses=FormerMatchPageSerializer,
    )
    def get(self, request: MemberRequest) -> Response:
        """List the members whose chat with the caller closed, so that she can report them."""
        matches, next_cursor = paginate(
            request, get_former_matches(request.user), ordering=("-ended_at",)
        )
        return Response(FormerMatchPageSerializer({"results": matches, "next": next_cursor}).data)


class BlockListView(APIView):
    permission_classes = [IsUnrestricted]

    @extend_schema(
        operation_id="listBlocks", parameters=[CURSOR_PARAMETER], responses=BlockPageSerializer
    )
    def get(self, request: MemberRequest) -> Response:
        blocks, next_cursor = paginate(
            request, get_blocks_made_by(request.user), ordering=("-created_at",)
        )
        return Response(BlockPageSerializer({"results": blocks, "next": next_cursor}).data)

    @extend_schema(
        operation_id="createBlock", request=BlockInputSerializer, responses=BlockResultSerializer
    )
    def post(self, request: MemberRequest) -> Response:
        data = parse_input(BlockInputSerializer, request.data)
        shared_plans = create_block(blocker=request.user, blocked_id=data["user_id"])
        return Response(BlockResultSerializer({"shared_plans": shared_plans}).data)


class BlockDetailView(APIView):
    permission_classes = [IsUnrestricted]

    @extend_schema(operation_id="deleteBlock", responses={204: None})
    def delete(self, request: MemberRequest, user_id: UUID) -> Response:
        delete_block(blocker=request.user, blocked_id=user_id)
        return Response(status=204)


class WarningAcknowledgementView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="acknowledgeWarning", request=None, responses={204: None})
    def post(self, request: MemberRequest) -> Response:
        acknowledge_warning(user=request.user)
        return Response(status=204)


class AppealView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getAppeal", responses=CurrentAppealSerializer)
    def get(self, request: MemberRequest) -> Response:
        appeal = find_current_appeal(request.user)
        return Response(CurrentAppealSerializer({"appeal": appeal}).data)

    @extend_schema(
        operation_id="createAppeal",
        request=AppealInputSerializer,
        responses={201: CurrentAppealSerializer},
    )
    def post(self, request: MemberRequest) -> Response:
        data = parse_input(AppealInputSerializer, request.data)
        appeal = create_appeal(user=request.user, text=data["text"])
        return Response(CurrentAppealSerializer({"appeal": appeal}).data, status=201)


class ExportView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="exportAccount", responses=OpenApiTypes.OBJECT)
    def get(self, request: MemberRequest) -> Response:
        return Response(export_account(user=request.user), headers={"Cache-Control": "no-store"})


# DELETE spans every app, so this layer serves the whole /me path.
class AccountView(MeView):
    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: MemberRequest) -> Response:
        delete_account(user=request.user)
        return Response(status=204)
