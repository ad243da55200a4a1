"""Sends tasks to the workers by name, so that the API process never imports their code."""

import logging
from typing import Any

from django.db import transaction

from kombu.exceptions import OperationalError

from core.enums import Queue
from hookline.celery import app

logger = logging.getLogger(__name__)

CLIP_TASK_NAME_BY_QUEUE: dict[str, str] = {
    Queue.INGEST: "core.tasks.clips.ingest_next_clip",
    Queue.BACKGROUND: "core.tasks.clips.create_next_preview",
}


def wake_worker(queue: str, delay_sec: int = 0) -> None:
    """Have a worker of `queue` take one waiting job or clip. The worker chooses which."""
    if queue in CLIP_TASK_NAME_BY_QUEUE:
        enqueue_task(CLIP_TASK_NAME_BY_QUEUE[queue], queue, delay_sec=delay_sec)
    else:
        enqueue_task("core.tasks.jobs.run_next_job", queue, queue, delay_sec=delay_sec)


def is_queue_empty(queue: str) -> bool:
    with app.connection_for_read() as connection:
        channel: Any = connection.default_channel
        return channel.queue_declare(str(queue)).message_count == 0


def enqueue_task(
    task_name: str, queue: Queue | str, *arguments: object, delay_sec: int = 0
) -> None:
    """Send the task when the current transaction commits.

    A lost message loses no work: `core.services.recovery` finds it in PostgreSQL.
    """

    def send_message() -> None:
        try:
            app.send_task(
                task_name,
                args=[str(argument) for argument in arguments],
                queue=str(queue),
                countdown=delay_sec or None,
                ignore_result=True,
            )
        except OperationalError:
            logger.warning("The broker is unreachable; %s is left to recovery", task_name)

    transaction.on_commit(send_message)
