from unittest.mock import Mock

from django.core.files.base import ContentFile

import pytest

from core.factories import ClipFactory
from core.models import ScheduledDeletion
from core.services.clip_sources import extend_cache_lifetime
from core.services.deletions import schedule_deletion
from core.storage.backends import LocalStorage, get_storage
from core.storage.cache import get_file_cache
from core.tasks.maintenance import delete_expired_data
from core.tests.helpers import list_stored_keys, run_cleanup_after, start_project, upload_file


@pytest.mark.parametrize(("hours", "file_count"), [(23, 1), (25, 0)])
def test_upload_is_deleted_after_a_day_without_activity(user, hours, file_count):
    upload_file(user, b"abc")

    run_cleanup_after(hours=hours)

    assert len(list_stored_keys()) == file_count


@pytest.mark.parametrize(("days", "file_count"), [(6, 1), (8, 0)])
def test_cache_entry_is_deleted_after_a_week_without_use(user, days, file_count):
    clip = ClipFactory(user=user)
    extend_cache_lifetime(clip)
    get_file_cache(user.id).get_or_create(f"clips/{clip.id}/entry", lambda path: path.touch())

    run_cleanup_after(days=days)

    assert len(list_stored_keys()) == file_count


def test_superseded_render_is_deleted_and_the_current_one_kept(client, ad, worker, renderer):
    get_storage().save(ad.output_key, ContentFile(b"old video"))
    client.post(f"/api/v1/ads/{ad.id}/render")
    worker.run_all()

    run_cleanup_after(hours=3)

    ad.refresh_from_db()
    assert list_stored_keys() == [ad.thumbnail_key, ad.output_key]


def test_deletion_is_repeated_after_a_storage_failure(monkeypatch):
    get_storage().save("first/file", ContentFile(b"abc"))
    schedule_deletion("first")
    with monkeypatch.context() as patch:
        patch.setattr(LocalStorage, "delete_directory", Mock(side_effect=OSError))
        delete_expired_data()

    delete_expired_data()

    assert list_stored_keys() == []


def test_cache_of_a_clip_in_weekly_use_is_deleted_after_a_month(user):
    clip = ClipFactory(user=user)
    get_file_cache(user.id).get_or_create(f"clips/{clip.id}/entry", lambda path: path.touch())

    for _ in range(7):
        extend_cache_lifetime(clip)
        run_cleanup_after(days=6)

    assert list_stored_keys() == []


def test_file_stored_after_a_deletion_is_deleted_without_a_message(worker):
    schedule_deletion("first")
    worker.run_all()
    get_storage().save("first/file", ContentFile(b"abc"))

    run_cleanup_after(minutes=21)

    assert (list_stored_keys(), ScheduledDeletion.objects.count()) == ([], 0)


def test_takes_of_an_interrupted_attempt_are_deleted(user, worker, synthesizer):
    synthesize_take = synthesizer.side_effect

    def fail_on_second_call(text, output_path):
        if synthesizer.call_count == 2:
            raise OSError
        return synthesize_take(text, output_path)

    synthesizer.side_effect = fail_on_second_call
    ad = start_project(user).ads.get()
    worker.run_all("default")

    run_cleanup_after(hours=2)

    assert list_stored_keys() == sorted(ad.takes.values_list("audio_key", flat=True))
