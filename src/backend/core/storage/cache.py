"""The engine's file cache, shared between workers through storage."""

import os
from collections.abc import Callable
from pathlib import Path
from uuid import UUID

from core.storage.backends import LocalStorage, get_storage
from core.storage.keys import get_cache_prefix
from core.storage.scratch import get_local_copies
from engine.cache import DirectoryCache, FileCache


class BucketCache:
    """Looks in this host's copies, then in the bucket, and stores a new entry in both."""

    def __init__(self, prefix: str) -> None:
        self.prefix = prefix

    def get_or_create(self, key: str, create: Callable[[Path], None]) -> Path:
        storage = get_storage()
        storage_key = f"{self.prefix}/{key}"

        def download_or_create(path: Path) -> None:
            try:
                storage.download_file(storage_key, path)
            except FileNotFoundError:
                create(path)
                storage.upload_file(path, storage_key)

        path = get_local_copies().get_or_create(storage_key, download_or_create)
        os.utime(path)
        return path


def get_file_cache(user_id: UUID) -> FileCache:
    storage = get_storage()
    prefix = get_cache_prefix(user_id)
    if isinstance(storage, LocalStorage):
        return DirectoryCache(Path(storage.path(prefix)))
    return BucketCache(prefix)
