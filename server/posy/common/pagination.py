"""Cursor pages in the shape `{results, next}`."""

from functools import cache
from typing import Any, TypeVar
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError
from django.db.models import Model, QuerySet
from drf_spectacular.utils import OpenApiParameter
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request

from posy.common.errors import ApiError

ModelT = TypeVar("ModelT", bound=Model)

CURSOR_PARAMETER = OpenApiParameter("cursor", str, description="`next` of the previous page.")


def paginate(
    request: Request,
    queryset: QuerySet[ModelT],
    *,
    ordering: tuple[str, ...],
    page_size: int = 30,
) -> tuple[list[ModelT], str | None]:
    """Return the rows of the page that the request's `cursor` selects, and the next cursor."""
    paginator = CursorPagination()
    paginator.ordering = ordering
    paginator.page_size = page_size
    try:
        rows = paginator.paginate_queryset(queryset, request) or []
    except (NotFound, ValidationError, ValueError) as error:
        raise ApiError(
            "invalid_input", "cursor: The value is malformed.", fields={"cursor": "invalid"}
        ) from error
    next_url = paginator.get_next_link()
    return rows, parse_qs(urlsplit(next_url).query)["cursor"][0] if next_url else None


@cache
def get_page_serializer(item_class: type[serializers.Serializer]) -> type[serializers.Serializer]:
    """Return the serializer of a `{results, next}` page of `item_class`."""
    fields: dict[str, Any] = {
        "results": item_class(many=True),
        "next": serializers.CharField(allow_null=True),
    }
    name = item_class.__name__.removesuffix("Serializer")
    return type(f"{name}PageSerializer", (serializers.Serializer,), fields)
