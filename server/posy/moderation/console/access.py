from django.http import HttpRequest
from django.views.decorators.cache import never_cache
from django_otp.decorators import otp_required

from posy.accounts.models import Moderator
from posy.moderation.headers import View, add_content_security_policy


class ConsoleRequest(HttpRequest):
    """The type of a request that passed `require_moderator`. Used in annotations only."""

    user: Moderator


def require_moderator(view: View) -> View:
    """Require a session with password and TOTP, and keep the response out of every cache."""
    return add_content_security_policy(never_cache(otp_required(view)))
