from typing import TYPE_CHECKING, cast

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from posy.common.errors import ApiError
from posy.common.requests import MemberRequest

# rest_framework.views imports this module through DEFAULT_PERMISSION_CLASSES.
if TYPE_CHECKING:
    from rest_framework.views import APIView


class IsUnrestricted(BasePermission):
    """Allows any signed-in member who is neither suspended nor banned."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not request.user.is_authenticated:
            return False
        user = cast(MemberRequest, request).user
        if user.is_restricted:
            raise ApiError("account_restricted", f"state={user.current_state}", status=403)
        return True


class CanBrowse(IsUnrestricted):
    """Allows members who are verified or in review."""

    message = "The account must be verified or pending review."
    code = "not_verified"

    def has_permission(self, request: Request, view: "APIView") -> bool:
        return (
            super().has_permission(request, view) and cast(MemberRequest, request).user.can_browse
        )


class IsVerified(IsUnrestricted):
    message = "The account must be verified."
    code = "not_verified"

    def has_permission(self, request: Request, view: "APIView") -> bool:
        return (
            super().has_permission(request, view) and cast(MemberRequest, request).user.is_verified
        )
