"""PostgreSQL locks, held until the outermost transaction ends."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import connection, transaction

from core.models import User


@contextmanager
def open_transaction(idle_timeout: timedelta) -> Iterator[None]:
    """PostgreSQL ends the transaction after `idle_timeout` without a query.

    A frozen process or an unreachable host would otherwise keep its locks for hours.
    """
    with transaction.atomic():
        with connection.cursor() as cursor:
            cursor.execute(
                "SELECT set_config('idle_in_transaction_session_timeout', %s, true)",
                [f"{idle_timeout.total_seconds():.0f}s"],
            )
        yield


@contextmanager
def lock_user(user_id: UUID) -> Iterator[User]:
    """Open a transaction that holds the user's row lock, and yield the current row.

    Every change to a user's credits, jobs and ads takes this lock first. That serialises them,
    and gives all transactions one lock order.
    """
    with open_transaction(settings.ROW_LOCK_IDLE_TIMEOUT):
        yield User.objects.select_for_update(no_key=True).get(id=user_id)


@contextmanager
def hold_advisory_lock(name: str) -> Iterator[None]:
    """Open a transaction that holds an advisory lock. Take it before `lock_user`, never after."""
    with open_transaction(settings.STALL_TIMEOUT):
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [name])
        yield
