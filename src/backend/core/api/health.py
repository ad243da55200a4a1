"""Health checks for a load balancer or process supervisor."""

import logging
from collections.abc import Callable

from django.core.cache import cache
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

from core.models import User
from core.storage.backends import get_storage

logger = logging.getLogger(__name__)


@require_safe
def check_liveness(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"status": "ok"})


@require_safe
def check_readiness(request: HttpRequest) -> JsonResponse:
    results = {
        "database": _is_reachable(User.objects.exists),
        "redis": _is_reachable(lambda: cache.get("health")),
        "storage": _is_reachable(get_storage().check_access),
    }
    return JsonResponse(results, status=200 if all(results.values()) else 503)


def _is_reachable(send_probe: Callable[[], object]) -> bool:
    try:
        send_probe()
    except Exception:
        logger.exception("Readiness probe failed")
        return False
    return True
