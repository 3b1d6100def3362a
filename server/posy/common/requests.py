from typing import TYPE_CHECKING

from rest_framework.request import Request

if TYPE_CHECKING:
    from posy.accounts.models import SessionToken, User


class MemberRequest(Request):
    """The type of a request that passed token authentication. Used in annotations only."""

    user: "User"  # type: ignore[assignment]
    auth: "SessionToken"
