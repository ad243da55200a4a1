from contextlib import suppress
from uuid import uuid4

from django.db import transaction

import pytest

from core.services.dispatch import enqueue_task, is_queue_empty
from hookline.celery import app

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def worker():
    """Overrides the inline worker, so that messages reach Redis."""


@pytest.fixture
def broker_queue():
    with app.connection() as connection, connection.SimpleQueue(f"test-{uuid4()}") as queue:
        yield queue
        queue.queue.delete()


def test_committed_task_reaches_the_broker(broker_queue):
    with transaction.atomic():
        enqueue_task("example.task", broker_queue.queue.name, "id-1")

    message = broker_queue.get_nowait()
    message.ack()
    assert (message.headers["task"], message.payload[0]) == ("example.task", ["id-1"])


def test_rolled_back_task_is_not_sent(broker_queue):
    with suppress(RuntimeError), transaction.atomic():
        enqueue_task("example.task", broker_queue.queue.name)
        raise RuntimeError

    with pytest.raises(broker_queue.Empty):
        broker_queue.get_nowait()


def test_queue_is_empty_until_a_task_is_sent(broker_queue):
    was_empty = is_queue_empty(broker_queue.queue.name)

    enqueue_task("example.task", broker_queue.queue.name)

    assert (was_empty, is_queue_empty(broker_queue.queue.name)) == (True, False)
