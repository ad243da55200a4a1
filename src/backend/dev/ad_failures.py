"""Fails a user's next ads on request, at the point where they would start to render."""

from typing import TYPE_CHECKING, Any
from uuid import UUID

from django.core.cache import cache

from redis import RedisError

from core.enums import AdState
from engine.errors import EngineError

if TYPE_CHECKING:
    from core.models import Ad

REQUEST_LIFETIME_SEC = 3600


def request_failures(user_id: UUID, failure_count: int) -> None:
    cache.set(_get_cache_key(user_id), failure_count, REQUEST_LIFETIME_SEC)


def fail_ad_if_requested(
    instance: "Ad", update_fields: frozenset[str] | None, **kwargs: Any
) -> None:
    is_starting_render = "state" in (update_fields or ()) and instance.state == AdState.RENDERING
    if is_starting_render and not instance.has_video and _pop_failure(instance.project.user_id):
        raise EngineError("render_failed", "failure requested through /dev/ad-failures")


def _pop_failure(user_id: UUID) -> bool:
    try:
        return cache.decr(_get_cache_key(user_id)) >= 0
    except (ValueError, RedisError):
        return False


def _get_cache_key(user_id: UUID) -> str:
    return f"dev:ad-failures:{user_id}"
