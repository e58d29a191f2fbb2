import logging
import math
from collections.abc import Callable

from django.conf import settings
from django_ratelimit.core import get_usage
from redis import RedisError
from rest_framework.request import Request

from panebook.accounts.errors import RateLimitedError, SignInUnavailableError

logger = logging.getLogger(__name__)

CODE_REQUEST_RATE_PER_EMAIL = "30/h"


def check_ip_rate(request: Request) -> None:
    """Count request against AUTH_IP_RATE_LIMIT. Each path has its own count."""
    _check_rate(request, "ip", settings.AUTH_IP_RATE_LIMIT)


def check_email_rate(request: Request, email: str) -> None:
    """Count a code request for email, so that many addresses together cannot flood one inbox."""
    _check_rate(request, lambda group, request: email, CODE_REQUEST_RATE_PER_EMAIL)


def _check_rate(request: Request, key: str | Callable[[str, Request], str], rate: str) -> None:
    try:
        usage = get_usage(request, group=request.path, key=key, rate=rate, increment=True)
    except RedisError as error:
        logger.warning("Reading a rate limit failed: %r", error)
        raise SignInUnavailableError from error
    if usage["should_limit"]:
        raise RateLimitedError(remaining_minutes=max(math.ceil(usage["time_left"] / 60), 1))
