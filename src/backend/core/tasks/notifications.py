"""The task that sends push notifications."""

from core.services import notifications
from hookline.celery import app


@app.task
def send_notification(ad_id: str) -> None:
    notifications.send_notification(ad_id)
