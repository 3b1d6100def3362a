import math
import time
from dataclasses import dataclass
from functools import cache

from django.conf import settings
from limits import parse
from limits.storage import storage_from_string
from limits.strategies import MovingWindowRateLimiter
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from posy.common.errors import ApiError


@dataclass(frozen=True)
class RateLimit:
    """`rate` uses the notation of the `limits` package, such as "5/hour"."""

    scope: str
    rate: str


EMAIL_CODES_PER_EMAIL = RateLimit("email_code", "5/hour")
EMAIL_CODES_PER_CLIENT = RateLimit("email_code_client", "30/hour")
MESSAGES = RateLimit("message", "120/minute")
CHAT_EVENTS = RateLimit("chat_event", "600/minute")
UPLOADS = RateLimit("upload", "100/hour")
NEW_PLANS = RateLimit("new_plan", "10/day")
JOIN_REQUESTS = RateLimit("join_request", "40/day")
REPORTS = RateLimit("report", "20/day")
LOCATION_CHANGES = RateLimit("location_change", "20/day")


@cache
def get_rate_limiter() -> MovingWindowRateLimiter:
    storage = storage_from_string(settings.RATE_LIMIT_STORAGE_URL, socket_timeout=3)
    return MovingWindowRateLimiter(storage)


def enforce_rate_limit(rate_limit: RateLimit, key: object) -> None:
    """Count one use by `key`, or raise a 429 when `rate_limit` is used up."""
    if rate_limit.scope in settings.DISABLED_RATE_LIMIT_SCOPES:
        return
    limiter = get_rate_limiter()
    item = parse(rate_limit.rate)
    if limiter.hit(item, rate_limit.scope, str(key)):
        return
    reset_time = limiter.get_window_stats(item, rate_limit.scope, str(key)).reset_time
    raise ApiError(
        "rate_limited",
        f"The limit of {rate_limit.rate} for scope={rate_limit.scope} is reached.",
        status=429,
        headers={"Retry-After": str(max(1, math.ceil(reset_time - time.time())))},
    )


def get_client_address(request: Request) -> str:
    """Return the client's IP address, trusting `X-Forwarded-For` for NUM_PROXIES hops only."""
    return BaseThrottle().get_ident(request)
