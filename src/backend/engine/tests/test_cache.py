from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from engine.cache import DirectoryCache

KEY = "clips/1/chunk.txt"


def test_existing_entry_is_not_created_again(tmp_path):
    cache = DirectoryCache(tmp_path)
    cache.get_or_create(KEY, lambda path: path.write_text("first"))

    path = cache.get_or_create(KEY, lambda path: path.write_text("second"))

    assert path.read_text() == "first"


def test_concurrent_callers_create_an_entry_once(tmp_path):
    barrier = Barrier(8)
    creator_indices = []

    def request_entry(index):
        def create_entry(path):
            creator_indices.append(index)
            path.write_bytes(bytes(1_000_000))

        barrier.wait()
        return DirectoryCache(tmp_path).get_or_create(KEY, create_entry)

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(request_entry, range(8)))

    assert len(creator_indices) == 1


def test_failed_creation_leaves_no_entry(tmp_path):
    def fail_midway(path):
        path.write_text("partial")
        raise OSError("disk is full")

    with pytest.raises(OSError, match="disk is full"):
        DirectoryCache(tmp_path).get_or_create(KEY, fail_midway)

    assert not (tmp_path / KEY).exists()


def test_key_outside_the_root_directory_is_refused(tmp_path):
    with pytest.raises(ValueError, match="relative path"):
        DirectoryCache(tmp_path / "cache").get_or_create("../entry", lambda path: path.touch())
