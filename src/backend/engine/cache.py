"""Cache of files derived from clips, such as mezzanine chunks and encoded segments."""

import fcntl
from collections.abc import Callable
from pathlib import Path
from typing import Protocol


class FileCache(Protocol):
    def get_or_create(self, key: str, create: Callable[[Path], None]) -> Path:
        """Return the local path of `key`, first calling `create(path)` if the entry is absent.

        `key` is a relative path that starts with `clips/<clip_id>/`. The path given to `create`
        has the key's suffix and does not exist yet.
        """


class DirectoryCache:
    """A `FileCache` in a local directory.

    An entry appears atomically, and has one creator at a time across threads and processes.
    """

    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def get_or_create(self, key: str, create: Callable[[Path], None]) -> Path:
        if Path(key).is_absolute() or ".." in Path(key).parts:
            raise ValueError(f"key must be a relative path without '..', got {key!r}")
        path = self.root_directory / key
        if path.exists():
            return path

        path.parent.mkdir(parents=True, exist_ok=True)
        lock_path = path.with_name(f".lock-{path.name}")
        with lock_path.open("w") as lock_file:
            fcntl.flock(lock_file, fcntl.LOCK_EX)
            if not path.exists():
                _create_atomically(path, create)
            # Safe once the entry exists: every later lock holder returns without creating it.
            lock_path.unlink(missing_ok=True)
        return path


def _create_atomically(path: Path, create: Callable[[Path], None]) -> None:
    partial_path = path.with_name(f".partial-{path.name}")
    # A killed process may have left this file behind.
    partial_path.unlink(missing_ok=True)
    try:
        create(partial_path)
        partial_path.replace(path)
    finally:
        partial_path.unlink(missing_ok=True)
