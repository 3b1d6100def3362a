"""The one error shape of the API: `{code, detail, fields?}`."""

import logging
from typing import Any

import redis
from django.core.exceptions import SuspiciousOperation
from django.db import OperationalError
from django.http import Http404
from rest_framework import exceptions
from rest_framework.response import Response

logger = logging.getLogger(__name__)

CONNECTION_ERRORS = (OperationalError, redis.ConnectionError, redis.TimeoutError)


class ApiError(Exception):
    """A refusal. `fields` maps an input field name to its error code."""

    def __init__(
        self,
        code: str,
        detail: str,
        *,
        status: int = 400,
        fields: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.status = status
        self.fields = fields
        self.headers = headers

    def to_body(self) -> dict[str, Any]:
        # `detail` can quote input with a lone surrogate, which UTF-8 cannot encode.
        detail = self.detail.encode(errors="backslashreplace").decode()
        body: dict[str, Any] = {"code": self.code, "detail": detail}
        if self.fields:
            body["fields"] = self.fields
        return body


class NotFoundError(ApiError):
    """Raised alike for a missing object and for one that the caller may not see."""

    def __init__(self, detail: str = "The object does not exist.") -> None:
        super().__init__("not_found", detail, status=404)


def get_first_error(detail: Any) -> exceptions.ErrorDetail:
    """Return the first leaf of a nested DRF validation `detail`."""
    if isinstance(detail, exceptions.ErrorDetail):
        return detail
    children = detail.values() if isinstance(detail, dict) else detail
    return get_first_error(next(child for child in children if child))


def convert_validation_error(error: exceptions.ValidationError) -> ApiError:
    details = error.detail if isinstance(error.detail, dict) else {"non_field_errors": error.detail}
    first_errors = {str(name): get_first_error(detail) for name, detail in details.items()}
    return ApiError(
        "invalid_input",
        " ".join(f"{name}: {message}" for name, message in first_errors.items()),
        fields={name: str(message.code) for name, message in first_errors.items()},
    )


def convert_exception(error: Exception) -> ApiError | None:
    """Return the refusal that `error` stands for, or None if it is a defect."""
    match error:
        case ApiError():
            return error
        case exceptions.ValidationError():
            return convert_validation_error(error)
        case Http404():
            return NotFoundError()
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            headers = {"WWW-Authenticate": "Bearer"}
            return ApiError("not_authenticated", str(error), status=401, headers=headers)
        case exceptions.APIException():
            first_error = get_first_error(error.detail)
            return ApiError(str(first_error.code), str(first_error), status=error.status_code)
        case SuspiciousOperation():
            return ApiError("invalid_input", str(error))
    if isinstance(error, CONNECTION_ERRORS):
        logger.error("PostgreSQL or Redis is unavailable: %s", type(error).__name__)
        return ApiError("service_unavailable", "PostgreSQL or Redis is unavailable.", status=503)
    return None


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    api_error = convert_exception(error)
    if api_error is None:
        return None
    return Response(api_error.to_body(), status=api_error.status, headers=api_error.headers)
