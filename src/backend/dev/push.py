"""Stand-in for the push gateway: keeps notifications for /dev/push-notifications."""

from dataclasses import asdict
from typing import Any

from django.core.cache import cache

from core.serialization import compute_digest
from core.services.locks import hold_advisory_lock
from core.services.notifications import PushNotification

NOTIFICATION_LIFETIME_SEC = 3600


def store_notification(notification: PushNotification) -> None:
    cache_key = _get_cache_key(notification.token)
    with hold_advisory_lock(cache_key):
        notifications = [*list_notifications(notification.token), asdict(notification)]
        cache.set(cache_key, notifications, NOTIFICATION_LIFETIME_SEC)


def list_notifications(token: str) -> list[dict[str, Any]]:
    return cache.get(_get_cache_key(token), [])


def _get_cache_key(token: str) -> str:
    return f"dev:push-notifications:{compute_digest(token)}"
