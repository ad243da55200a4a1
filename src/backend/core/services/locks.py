"""PostgreSQL locks, held until the outermost transaction ends."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import connection, transaction

from core.models import User


@contextmanager
def lock_user(user_id: UUID) -> Iterator[User]:
    """Open a transaction that holds the user's row lock, and yield the current row.

    Every change to a user's credits, jobs and ads takes this lock first. That serialises them,
    and gives all transactions one lock order.
    """
    with transaction.atomic():
        yield User.objects.select_for_update(no_key=True).get(id=user_id)


@contextmanager
def lock_name(name: str) -> Iterator[None]:
    """Open a transaction that holds an advisory lock. Take it before `lock_user`, never after."""
    with transaction.atomic():
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [name])
        yield
