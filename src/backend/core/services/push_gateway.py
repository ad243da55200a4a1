"""Hands notifications to the operator's own gateway, which talks to APNs or FCM."""

import logging
from dataclasses import asdict

from django.conf import settings

import requests

from core.services.notifications import PushNotification

logger = logging.getLogger(__name__)

REQUEST_TIMEOUT_SEC = 5


def send_to_gateway(notification: PushNotification) -> None:
    """Raises on a failure that is worth another attempt."""
    if not settings.PUSH_GATEWAY_URL:
        return
    token = settings.PUSH_GATEWAY_TOKEN
    response = requests.post(
        settings.PUSH_GATEWAY_URL,
        json=asdict(notification),
        headers={"Authorization": f"Bearer {token}"} if token else {},
        timeout=REQUEST_TIMEOUT_SEC,
    )
    if 400 <= response.status_code < 500:
        logger.warning("The push gateway refused a notification with %d", response.status_code)
    else:
        response.raise_for_status()
