"""The `Idempotency-Key` header of requests that charge credits."""

from collections.abc import Callable
from uuid import UUID

from drf_spectacular.utils import OpenApiParameter

from core.api.base import ApiView
from core.errors import ServiceError
from core.models.base import BaseModel
from core.services import idempotency

KEY_MAX_LENGTH = 255

IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(
    "Idempotency-Key",
    {"type": "string", "maxLength": KEY_MAX_LENGTH},
    OpenApiParameter.HEADER,
    description="A repeat with the same key returns the same resource and charges nothing.",
)


def run_idempotently(view: ApiView, action: Callable[[], BaseModel]) -> UUID:
    """Run `action` unless the request is a repeat, and return the id of its resource."""
    key = view.request.headers.get(IDEMPOTENCY_KEY_PARAMETER.name)
    if not key:
        return action().id
    if len(key) > KEY_MAX_LENGTH or not key.isprintable():
        raise ServiceError(
            "invalid_request",
            f"Idempotency-Key must be at most {KEY_MAX_LENGTH} printable characters.",
        )
    return idempotency.run_once(view.user, key, [view.request.path, view.request.data], action)
