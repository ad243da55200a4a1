"""Fixtures of the server's tests, which use real PostgreSQL and Redis servers."""

from datetime import timedelta
from importlib import import_module
from types import SimpleNamespace
from uuid import uuid4

import pytest

from core.services import dispatch
from core.tests.worker import InlineWorker
from hookline.celery import app


@pytest.fixture(autouse=True, scope="session")
def import_views():
    """Imported under `freeze_time`, the throttle class would keep the fake clock permanently."""
    import_module("core.api.urls")


@pytest.fixture(autouse=True)
def isolate_shared_state(settings, tmp_path_factory):
    """Give each test its own storage, scratch directory and Redis keys."""
    directory = tmp_path_factory.getbasetemp() / "server" / uuid4().hex
    settings.MEDIA_ROOT = directory / "media"
    settings.SCRATCH_DIRECTORY = directory / "scratch"
    settings.STORAGES = {"default": {"BACKEND": "core.storage.backends.LocalStorage"}}
    settings.CACHES = {
        alias: options | {"KEY_PREFIX": directory.name, "TIMEOUT": 3600}
        for alias, options in settings.CACHES.items()
    }
    # A heartbeat thread has its own connection, which cannot see a test's transaction.
    settings.HEARTBEAT_INTERVAL = timedelta(hours=1)
    settings.ROW_LOCK_IDLE_TIMEOUT = timedelta(hours=1)
    settings.RETRY_DELAYS_SEC = (0, 0)


@pytest.fixture(autouse=True)
def worker(monkeypatch):
    """Collect enqueued tasks in place of the broker. `worker.run_all()` runs them."""
    inline_worker = InlineWorker()
    monkeypatch.setattr(app, "send_task", inline_worker.receive_task)
    monkeypatch.setattr(dispatch, "transaction", SimpleNamespace(on_commit=lambda send: send()))
    monkeypatch.setattr(dispatch, "is_queue_empty", inline_worker.is_queue_empty)
    return inline_worker
