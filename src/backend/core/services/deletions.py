"""Deletes stored files through a table, so that a storage outage cannot leave any behind."""

import logging
from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from core.enums import Queue
from core.models import ScheduledDeletion
from core.services.dispatch import enqueue_task
from core.services.locks import open_transaction
from core.storage.backends import get_storage
from core.storage.scratch import delete_local_copies

logger = logging.getLogger(__name__)

# For files that are about to be written: the deletion is cancelled once a row refers to them.
UNCOMMITTED_FILE_LIFETIME = timedelta(hours=1)


def schedule_deletion(prefix: str, delay: timedelta = timedelta(0)) -> None:
    """Delete the storage directory `prefix` after `delay`, replacing any earlier schedule.

    Without a delay, `prefix` must never be used again: a task that is still running may write to
    it, so the deletion is repeated after the task time limit.
    """
    ScheduledDeletion.objects.bulk_create(
        [ScheduledDeletion(prefix=prefix, due_at=timezone.now() + delay)],
        update_conflicts=True,
        unique_fields=["prefix"],
        update_fields=["due_at", "updated_at"],
    )
    if not delay:
        enqueue_task("core.tasks.maintenance.delete_due_files", Queue.DEFAULT)


def cancel_deletion(prefix: str) -> None:
    ScheduledDeletion.objects.filter(prefix=prefix).delete()


def delete_due_files() -> None:
    due_deletions = ScheduledDeletion.objects.filter(due_at__lte=timezone.now())
    for prefix in due_deletions.values_list("prefix", flat=True):
        try:
            with open_transaction(settings.STALL_TIMEOUT):
                unlocked_deletions = due_deletions.select_for_update(skip_locked=True)
                if deletion := unlocked_deletions.filter(prefix=prefix).first():
                    _delete_directory(deletion)
        except Exception:
            logger.exception("Deleting %s failed and stays scheduled", prefix)


def _delete_directory(deletion: ScheduledDeletion) -> None:
    last_write_at = deletion.updated_at + timedelta(seconds=settings.CELERY_TASK_TIME_LIMIT)
    get_storage().delete_directory(deletion.prefix)
    delete_local_copies(deletion.prefix)
    if deletion.due_at < last_write_at:
        # `update` keeps `updated_at`, which is the time of scheduling.
        ScheduledDeletion.objects.filter(id=deletion.id).update(due_at=last_write_at)
    else:
        deletion.delete()
        ScheduledDeletion.objects.filter(prefix__startswith=f"{deletion.prefix}/").delete()
