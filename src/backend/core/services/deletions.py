"""Deletes stored files through a table, so that a storage outage cannot leave any behind."""

import logging
from datetime import timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from core.enums import Queue
from core.models import ScheduledDeletion
from core.services.dispatch import enqueue_task
from core.storage.backends import get_storage
from core.storage.scratch import delete_local_copies

logger = logging.getLogger(__name__)

# For files that are about to be written: the deletion is cancelled once a row refers to them.
UNCOMMITTED_FILE_LIFETIME = timedelta(hours=1)


def schedule_deletion(prefix: str, delay: timedelta = timedelta(0)) -> None:
    """Delete the storage directory `prefix` after `delay`, replacing any earlier schedule."""
    ScheduledDeletion.objects.bulk_create(
        [ScheduledDeletion(prefix=prefix, due_at=timezone.now() + delay)],
        update_conflicts=True,
        unique_fields=["prefix"],
        update_fields=["due_at"],
    )
    if not delay:
        enqueue_task("core.tasks.maintenance.delete_due_files", Queue.DEFAULT)


def cancel_deletion(prefix: str) -> None:
    ScheduledDeletion.objects.filter(prefix=prefix).delete()


def delete_due_files() -> None:
    due_deletions = ScheduledDeletion.objects.filter(due_at__lte=timezone.now())
    for prefix in due_deletions.values_list("prefix", flat=True):
        try:
            with transaction.atomic():
                if due_deletions.filter(prefix=prefix).select_for_update(skip_locked=True).exists():
                    _delete_directory(prefix)
        except Exception:
            logger.exception("Deleting %s failed and stays scheduled", prefix)


def _delete_directory(prefix: str) -> None:
    get_storage().delete_directory(prefix)
    delete_local_copies(prefix)
    ScheduledDeletion.objects.filter(Q(prefix=prefix) | Q(prefix__startswith=f"{prefix}/")).delete()
