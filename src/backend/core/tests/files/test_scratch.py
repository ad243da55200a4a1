import os
import time

from core.storage.scratch import get_local_copies, prune_scratch_directory


def create_copy(key, age_minutes):
    path = get_local_copies().get_or_create(key, lambda path: path.write_bytes(bytes(10)))
    os.utime(path, (time.time() - 60 * age_minutes,) * 2)
    return path


def test_prune_deletes_the_least_recently_used_copies_over_the_limit(settings):
    settings.SCRATCH_CACHE_MAX_BYTES = 15
    paths = [create_copy("newer", age_minutes=30), create_copy("older", age_minutes=40)]

    prune_scratch_directory()

    assert [path.exists() for path in paths] == [True, False]


def test_prune_keeps_a_copy_that_a_task_may_be_reading(settings):
    settings.SCRATCH_CACHE_MAX_BYTES = 0
    path = create_copy("recent", age_minutes=1)

    prune_scratch_directory()

    assert path.exists()


def test_prune_deletes_the_directory_of_a_killed_task(settings):
    directory = settings.SCRATCH_DIRECTORY / "temporary" / "abandoned"
    directory.mkdir(parents=True)
    os.utime(directory, (0, 0))

    prune_scratch_directory()

    assert not directory.exists()


def test_prune_deletes_an_old_empty_directory():
    directory = get_local_copies().root_directory / "users" / "first"
    directory.mkdir(parents=True)
    os.utime(directory, (0, 0))

    prune_scratch_directory()

    assert not directory.exists()
