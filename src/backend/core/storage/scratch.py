"""This host's scratch directory: temporary files and local copies of stored files."""

import os
import shutil
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from django.conf import settings

from core.storage.backends import LocalStorage, get_storage
from engine.cache import DirectoryCache

COPY_MAX_AGE_SEC = 6 * 3600
PRUNE_INTERVAL_SEC = 60
PRUNE_MARKER_NAME = "last-pruned"


@contextmanager
def create_scratch_directory() -> Iterator[Path]:
    parent_directory = settings.SCRATCH_DIRECTORY / "temporary"
    parent_directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=parent_directory) as directory:
        yield Path(directory)


def get_local_copies() -> DirectoryCache:
    """Return the cache of files from the bucket, by storage key."""
    return DirectoryCache(settings.SCRATCH_DIRECTORY / "copies")


def get_local_path(key: str) -> Path:
    """Return a path from which the stored file can be read. Callers must not write to it."""
    storage = get_storage()
    if isinstance(storage, LocalStorage):
        return Path(storage.path(key))
    path = get_local_copies().get_or_create(key, lambda path: storage.download_file(key, path))
    os.utime(path)
    return path


def list_user_ids_with_copies() -> set[UUID]:
    return {UUID(path.name) for path in get_local_copies().root_directory.glob("users/*/")}


def delete_local_copies(prefix: str) -> None:
    shutil.rmtree(get_local_copies().root_directory / prefix, ignore_errors=True)


def is_pruning_due() -> bool:
    path = settings.SCRATCH_DIRECTORY / PRUNE_MARKER_NAME
    return not path.exists() or time.time() - path.stat().st_mtime > PRUNE_INTERVAL_SEC


def prune_scratch_directory() -> None:
    """Delete what killed processes left, the least recently used copies and empty directories.

    Anything used within the task time limit stays, because a running task may still read it.
    """
    now = time.time()
    in_use_after = now - settings.CELERY_TASK_TIME_LIMIT
    for path, status in _read_statuses(settings.SCRATCH_DIRECTORY.glob("temporary/*")):
        if status.st_mtime < in_use_after:
            shutil.rmtree(path, ignore_errors=True)

    total_size_bytes = 0
    copy_paths = filter(Path.is_file, get_local_copies().root_directory.rglob("*"))
    for path, status in _read_statuses(copy_paths):
        total_size_bytes += status.st_size
        is_over_limit = total_size_bytes > settings.SCRATCH_CACHE_MAX_BYTES
        if status.st_mtime < (in_use_after if is_over_limit else now - COPY_MAX_AGE_SEC):
            path.unlink(missing_ok=True)

    for path, status in _read_statuses(get_local_copies().root_directory.rglob("*/")):
        if status.st_mtime < in_use_after:
            # Raised for a directory that is not empty.
            with suppress(OSError):
                path.rmdir()

    settings.SCRATCH_DIRECTORY.mkdir(parents=True, exist_ok=True)
    (settings.SCRATCH_DIRECTORY / PRUNE_MARKER_NAME).touch()


def _read_statuses(paths: Iterator[Path]) -> list[tuple[Path, os.stat_result]]:
    """Return the paths that still exist, most recently modified first."""
    statuses = []
    for path in paths:
        with suppress(FileNotFoundError):
            statuses.append((path, path.stat()))
    return sorted(statuses, key=lambda item: item[1].st_mtime, reverse=True)
