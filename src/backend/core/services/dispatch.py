"""Sends tasks to the workers by name, so that the API process never imports their code."""

import logging

from django.db import transaction

from kombu.exceptions import OperationalError

from core.enums import Queue
from hookline.celery import app

logger = logging.getLogger(__name__)


def enqueue_task(task_name: str, queue: Queue | str, *ids: object, delay_sec: int = 0) -> None:
    """Send the task when the current transaction commits.

    A lost message loses no work: `core.services.recovery` finds it in PostgreSQL.
    """

    def send_message() -> None:
        try:
            app.send_task(
                task_name,
                args=[str(value) for value in ids],
                queue=str(queue),
                countdown=delay_sec or None,
                ignore_result=True,
            )
        except OperationalError:
            logger.warning("The broker is unreachable; %s is left to recovery", task_name)

    transaction.on_commit(send_message)
