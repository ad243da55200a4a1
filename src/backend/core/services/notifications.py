"""Tells a user's devices that a render has ended."""

from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

from core.enums import UNFINISHED_AD_STATES, Queue
from core.models import Ad, DeviceSession
from core.services import dispatch
from core.services.locks import hold_advisory_lock

RETRY_PERIOD = timedelta(minutes=30)


@dataclass(frozen=True)
class PushNotification:
    """`id` is the same on each delivery attempt, so a receiver can drop repeats."""

    id: str
    token: str
    title: str
    body: str
    data: dict[str, str]


def schedule_notification(ad: Ad) -> None:
    ad.save_fields(notification_due_at=timezone.now())
    _enqueue_notification(ad, Queue.DEFAULT)


def send_notification(ad_id: str) -> None:
    """If the sender raises, the notification stays due and recovery enqueues it again."""
    with hold_advisory_lock(f"notification:{ad_id}"):
        ad = Ad.objects.select_related("project__product").filter(id=ad_id).first()
        if ad is None or ad.notification_due_at is None:
            return
        if ad.state not in UNFINISHED_AD_STATES:
            _send_to_devices(ad, f"{ad.id}:{ad.notification_due_at.timestamp()}")
        sent_ad = Ad.objects.filter(id=ad_id, notification_due_at=ad.notification_due_at)
        sent_ad.update(notification_due_at=None)


def recover_unsent_notifications() -> None:
    """Uses the background queue, where a gateway that times out delays no ad."""
    if not dispatch.is_queue_empty(Queue.BACKGROUND):
        return
    now = timezone.now()
    due_range = (now - RETRY_PERIOD, now - settings.HEARTBEAT_TIMEOUT)
    for ad in Ad.objects.filter(notification_due_at__range=due_range).only("id"):
        _enqueue_notification(ad, Queue.BACKGROUND)


def _enqueue_notification(ad: Ad, queue: Queue) -> None:
    dispatch.enqueue_task("core.tasks.notifications.send_notification", queue, ad.id)


def _send_to_devices(ad: Ad, notification_id: str) -> None:
    send_push = import_string(settings.PUSH_SENDER)
    data = {"project_id": str(ad.project_id), "ad_id": str(ad.id)}
    title, body = _build_title_and_body(ad)
    for session in DeviceSession.objects.filter(user_id=ad.project.user_id):
        if session.push_token:
            send_push(PushNotification(notification_id, session.push_token, title, body, data))


def _build_title_and_body(ad: Ad) -> tuple[str, str]:
    product_name = ad.project.product.display_name
    if ad.error_code is None:
        return f"Your ad for {product_name} is ready", ad.hook
    if ad.has_video:
        return f"We couldn't update your ad for {product_name}", "Your edits are saved. Try again."
    return f"We couldn't make an ad for {product_name}", "Your credits are back. Tap to retry."
