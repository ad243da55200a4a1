"""Runs a charging request at most once per key."""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from core.errors import UnprocessableError
from core.models import IdempotencyRecord, User
from core.models.base import BaseModel
from core.serialization import compute_digest
from core.services.locks import lock_user

RECORD_LIFETIME = timedelta(days=30)


def run_once(user: User, key: str, request: object, action: Callable[[], BaseModel]) -> UUID:
    """Return the id of the resource that `action` made. A refused request leaves `key` unused."""
    request_digest = compute_digest(request)
    with lock_user(user.id):
        record = user.idempotency_records.filter(key=key).first()
        if record is None:
            record = user.idempotency_records.create(
                key=key, request_digest=request_digest, resource_id=action().id
            )
    if record.request_digest != request_digest:
        raise UnprocessableError(
            "idempotency_key_reused", "This Idempotency-Key was used for a different request."
        )
    return record.resource_id


def delete_expired_records() -> None:
    IdempotencyRecord.objects.filter(created_at__lt=timezone.now() - RECORD_LIFETIME).delete()
