from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from posy.accounts.input_serializers import (
    AppleSignInSerializer,
    EmailCodeInputSerializer,
    EmailSignInSerializer,
    GoogleSignInSerializer,
)
from posy.accounts.serializers import SessionSerializer
from posy.accounts.services import email_codes, sessions
from posy.common.rate_limits import get_client_address
from posy.common.requests import MemberRequest
from posy.common.validation import parse_input


class AnonymousView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]


class EmailCodeView(AnonymousView):
    @extend_schema(
        operation_id="requestEmailCode", request=EmailCodeInputSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        data = parse_input(EmailCodeInputSerializer, request.data)
        email_codes.request_email_code(client_address=get_client_address(request), **data)
        return Response(status=204)


class EmailSignInView(AnonymousView):
    @extend_schema(
        operation_id="signInWithEmail", request=EmailSignInSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        session = sessions.sign_in_with_email(**parse_input(EmailSignInSerializer, request.data))
        return Response(SessionSerializer(session).data)


class AppleSignInView(AnonymousView):
    @extend_schema(
        operation_id="signInWithApple", request=AppleSignInSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        session = sessions.sign_in_with_apple(**parse_input(AppleSignInSerializer, request.data))
        return Response(SessionSerializer(session).data)


class GoogleSignInView(AnonymousView):
    @extend_schema(
        operation_id="signInWithGoogle", request=GoogleSignInSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        session = sessions.sign_in_with_google(**parse_input(GoogleSignInSerializer, request.data))
        return Response(SessionSerializer(session).data)


class LogOutView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="logOut", request=None, responses={204: None})
    def post(self, request: MemberRequest) -> Response:
        sessions.end_session(session_token=request.auth)
        return Response(status=204)
