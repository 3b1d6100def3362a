from typing import Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework.request import Request
from rest_framework.serializers import Serializer


def parse_input(serializer_class: type[Serializer], data: Any, **kwargs: Any) -> dict[str, Any]:
    """Return the validated `data`, or raise a ValidationError. `kwargs` go to the serializer."""
    serializer = serializer_class(data=data, **kwargs)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def get_query_params(request: Request) -> Any:
    """Return the request's camelCase query string as a QueryDict with snake_case keys."""
    return underscoreize(request.query_params)
