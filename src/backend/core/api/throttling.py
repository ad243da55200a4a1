"""Request rate limits."""

import logging
from typing import Any

from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

logger = logging.getLogger(__name__)


class RequestThrottle(ScopedRateThrottle):
    """Limits each `throttle_scope` per user, or per address before sign-in."""

    def allow_request(self, request: Request, view: Any) -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError:
            # The limits on sign-in codes and credits are in PostgreSQL and still apply.
            logger.warning("Redis is unreachable; request rate limits are suspended")
            return True
