"""Gives a row to one worker at a time, and takes it back from a worker that has died.

A worker acquires a lease, runs a `Heartbeat` while it works, and writes results only inside
`hold_lease`. A duplicate message finds the row leased, and a replaced worker cannot write.
"""

import logging
import threading
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Self, TypeVar

from django.conf import settings
from django.db import Error as DatabaseError
from django.db import connection
from django.db.models import QuerySet
from django.utils import timezone

from core.models import User
from core.models.base import LeasedModel
from core.services.locks import open_transaction

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
RECOVERY_BATCH_SIZE = 500

Row = TypeVar("Row", bound=LeasedModel)


class LeaseLostError(Exception):
    """The row was deleted, cancelled or given to another worker."""


def acquire_lease(queryset: QuerySet[Row]) -> Row | None:
    """Lease the first row of `queryset` that no worker holds."""
    with open_transaction(settings.ROW_LOCK_IDLE_TIMEOUT):
        row = queryset.filter(lease_id=None).select_for_update(of=("self",), no_key=True).first()
        if row is None:
            return None
        row.save_fields(
            lease_id=uuid.uuid4(), heartbeat_at=timezone.now(), attempt_count=row.attempt_count + 1
        )
        logger.info(
            "Attempt %d of %s %s holds lease %s",
            row.attempt_count,
            type(row).__name__,
            row.id,
            row.lease_id,
        )
    return row


@contextmanager
def hold_lease(row: LeasedModel) -> Iterator[None]:
    """Open a transaction that locks the owner and the row, or raise `LeaseLostError`."""
    with open_transaction(settings.ROW_LOCK_IDLE_TIMEOUT):
        User.objects.select_for_update(no_key=True).filter(id=row.user_id).first()
        if not _select_leased_row(row).select_for_update(no_key=True).exists():
            raise LeaseLostError
        yield


def release_stale_leases(queryset: QuerySet[Row]) -> list[Row]:
    """Return the rows whose worker or message is lost, ready to be enqueued again."""
    now = timezone.now()
    stale_rows = queryset.filter(heartbeat_at__lt=now - settings.HEARTBEAT_TIMEOUT)
    locked_rows = stale_rows.select_for_update(of=("self",), no_key=True, skip_locked=True)
    with open_transaction(settings.ROW_LOCK_IDLE_TIMEOUT):
        rows = list(locked_rows.order_by("heartbeat_at")[:RECOVERY_BATCH_SIZE])
        for row in rows:
            row.save_fields(lease_id=None, heartbeat_at=now)
    return rows


class Heartbeat:
    """Renews a lease from a thread, until the work ends or stalls for `stall_timeout`."""

    def __init__(self, row: LeasedModel, stall_timeout: timedelta | None = None) -> None:
        self._stall_timeout = stall_timeout or settings.STALL_TIMEOUT
        self._leased_row = _select_leased_row(row)
        self._progress_at = timezone.now()
        self._is_lease_lost = False
        self._stop_event = threading.Event()
        self._thread = threading.Thread(target=self._renew_until_stopped, daemon=True)

    def __enter__(self) -> Self:
        self._thread.start()
        return self

    def __exit__(self, error_type: object, error: BaseException | None, traceback: object) -> None:
        self._stop_event.set()
        self._thread.join()
        # Deleting a row also deletes the files that its work is using.
        if isinstance(error, FileNotFoundError) and not self._leased_row.exists():
            raise LeaseLostError from error

    def record_progress(self) -> None:
        """Restart the stall timeout, or raise `LeaseLostError` so that the work stops."""
        if self._is_lease_lost:
            raise LeaseLostError
        self._progress_at = timezone.now()

    def renew_lease(self) -> None:
        now = timezone.now()
        if now - self._progress_at < self._stall_timeout:
            self._is_lease_lost = self._leased_row.update(heartbeat_at=now) == 0

    def _renew_until_stopped(self) -> None:
        while not self._stop_event.wait(settings.HEARTBEAT_INTERVAL.total_seconds()):
            try:
                self.renew_lease()
            except DatabaseError:
                logger.warning("A heartbeat failed; reconnecting to the database")
                connection.close()
        connection.close()


def _select_leased_row(row: Row) -> QuerySet[Row]:
    return QuerySet(type(row)).filter(id=row.id, lease_id=row.lease_id)
