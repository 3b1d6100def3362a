import time
from uuid import UUID

from django.core.files.storage import default_storage
from django.http import Http404, HttpRequest, HttpResponse
from django.utils.cache import patch_cache_control
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from posy.common.permissions import IsUnrestricted
from posy.common.rate_limits import UPLOADS, enforce_rate_limit
from posy.common.requests import MemberRequest
from posy.common.validation import parse_input
from posy.media.ranges import build_range_response
from posy.media.serializers import MediaFileSerializer, UploadSerializer
from posy.media.services import create_media_file
from posy.media.signing import is_signature_valid
from posy.media.storage import get_downloadable_path
from posy.media.voice import detect_container_format


class UploadView(APIView):
    parser_classes = [MultiPartParser]
    permission_classes = [IsUnrestricted]

    @extend_schema(
        operation_id="uploadMedia", request=UploadSerializer, responses={201: MediaFileSerializer}
    )
    def post(self, request: MemberRequest) -> Response:
        enforce_rate_limit(UPLOADS, request.user.id)
        data = parse_input(UploadSerializer, request.data)
        media_file = create_media_file(
            owner_id=request.user.id, kind=data["kind"], upload=data["file"]
        )
        return Response(MediaFileSerializer(media_file).data, status=201)


@require_safe
def download_media(request: HttpRequest, media_id: UUID, variant: str) -> HttpResponse:
    """Serve a file to any holder of its signed URL, without a database query."""
    try:
        expires = int(request.GET.get("expires", ""))
    except ValueError as error:
        raise Http404 from error
    if not is_signature_valid(media_id, variant, expires, request.GET.get("signature", "")):
        raise Http404
    try:
        with default_storage.open(get_downloadable_path(media_id, variant)) as file:
            content = file.read()
    except FileNotFoundError as error:
        raise Http404 from error

    is_audio = variant == "audio"
    content_type = f"audio/{detect_container_format(content)}" if is_audio else "image/jpeg"
    response = build_range_response(content, content_type, request.headers.get("Range", ""))
    patch_cache_control(response, private=True, immutable=True, max_age=expires - int(time.time()))
    return response
