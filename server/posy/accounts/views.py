from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from posy.accounts.input_serializers import (
    LocationSerializer,
    NewPhotoSerializer,
    NewVerificationSerializer,
    PhotoOrderSerializer,
    ProfileUpdateSerializer,
)
from posy.accounts.selectors import get_profile_for_user
from posy.accounts.serializers import MeSerializer, ProfileSerializer
from posy.accounts.services import photos, profiles, verifications
from posy.common.permissions import IsUnrestricted
from posy.common.requests import MemberRequest
from posy.common.validation import parse_input


class MeView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getMe", responses=MeSerializer)
    def get(self, request: MemberRequest) -> Response:
        return Response(MeSerializer(request.user).data)

    @extend_schema(operation_id="updateMe", request=ProfileUpdateSerializer, responses=MeSerializer)
    def patch(self, request: MemberRequest) -> Response:
        changes = parse_input(ProfileUpdateSerializer, request.data, partial=True)
        user = profiles.update_profile(user=request.user, changes=changes)
        return Response(MeSerializer(user).data)


class LocationView(APIView):
    permission_classes = [IsUnrestricted]

    @extend_schema(
        operation_id="updateLocation", request=LocationSerializer, responses=MeSerializer
    )
    def put(self, request: MemberRequest) -> Response:
        data = parse_input(LocationSerializer, request.data)
        return Response(MeSerializer(profiles.update_location(user=request.user, **data)).data)


class PhotoListView(APIView):
    permission_classes = [IsUnrestricted]

    @extend_schema(operation_id="addPhoto", request=NewPhotoSerializer, responses=MeSerializer)
    def post(self, request: MemberRequest) -> Response:
        data = parse_input(NewPhotoSerializer, request.data)
        return Response(MeSerializer(photos.add_photo(user=request.user, **data)).data)

    @extend_schema(
        operation_id="reorderPhotos", request=PhotoOrderSerializer, responses=MeSerializer
    )
    def put(self, request: MemberRequest) -> Response:
        data = parse_input(PhotoOrderSerializer, request.data)
        return Response(MeSerializer(photos.reorder_photos(user=request.user, **data)).data)


class PhotoView(APIView):
    permission_classes = [IsUnrestricted]

    @extend_schema(operation_id="removePhoto", responses={200: MeSerializer})
    def delete(self, request: MemberRequest, photo_id: UUID) -> Response:
        user = photos.remove_photo(user=request.user, photo_id=photo_id)
        return Response(MeSerializer(user).data)


class VerificationView(APIView):
    permission_classes = [IsUnrestricted]

    @extend_schema(
        operation_id="submitVerification", request=NewVerificationSerializer, responses=MeSerializer
    )
    def post(self, request: MemberRequest) -> Response:
        data = parse_input(NewVerificationSerializer, request.data)
        user = verifications.submit_verification(user=request.user, **data)
        return Response(MeSerializer(user).data)


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: MemberRequest, user_id: UUID) -> Response:
        profile = get_profile_for_user(user_id=user_id, viewer=request.user)
        return Response(ProfileSerializer(profile, context={"viewer": request.user}).data)
