from datetime import timedelta
from unittest.mock import Mock

from django.db import OperationalError

import pytest

from core.factories import ClipFactory
from core.services import ingest
from core.services.recovery import recover_lost_work
from core.tests.helpers import (
    download_file,
    get_balance,
    list_stored_keys,
    run_cleanup_after,
    start_project,
)
from engine.errors import EngineError


def test_ingest_stores_a_thumbnail_and_a_filmstrip(client, worker, clip_url):
    worker.run_all("ingest")

    clip = client.get(clip_url).json()
    assert clip["ingest_state"] == "ready"
    assert download_file(clip["thumbnail_url"])[:2] == b"\xff\xd8"
    assert download_file(clip["filmstrip_url"])[:2] == b"\xff\xd8"


def test_background_queue_makes_the_preview(client, worker, clip_url):
    worker.run_all("ingest", "background")

    assert download_file(client.get(clip_url).json()["preview_url"])[4:8] == b"ftyp"


def test_ingest_caches_the_mezzanine_of_a_short_clip(worker, clip_url):
    worker.run_all("ingest")

    assert any("/mezzanine-" in key for key in list_stored_keys())


def test_ingest_caches_no_mezzanine_while_much_footage_waits(user, clip_url):
    ClipFactory(user=user, ingest_state="pending", duration_ms=91_000)

    ingest.ingest_next_clip()

    assert not any("/mezzanine-" in key for key in list_stored_keys())


def test_generation_waits_for_ingest(user, worker, clip_url):
    project = start_project(user, clip=user.clips.get())

    worker.run_all("default")

    assert project.ads.get().state == "queued"


@pytest.mark.usefixtures("synthesizer", "renderer")
def test_finished_ingest_wakes_the_waiting_generation(user, worker, clip_url):
    project = start_project(user, clip=user.clips.get())
    worker.run_all("default")

    worker.run_all("ingest", "default", "render")

    assert project.ads.get().state == "ready"


def test_undecodable_clip_fails_and_refunds_the_waiting_ad(user, worker, clip_url, monkeypatch):
    error = EngineError("not_video", "no frame decodes")
    monkeypatch.setattr(ingest, "ingest_clip", Mock(side_effect=error))
    project = start_project(user, clip=user.clips.get())

    worker.run_all()

    assert project.ads.get().error_code == "not_video"
    assert get_balance(user) == 100


def test_recovery_repeats_a_lost_ingest_message(client, worker, clip_url, settings):
    worker.messages.clear()
    settings.HEARTBEAT_TIMEOUT = timedelta(0)

    recover_lost_work()
    worker.run_all("ingest")

    assert client.get(clip_url).json()["ingest_state"] == "ready"


def test_clip_deleted_during_ingest_leaves_no_file(client, worker, clip_url, monkeypatch):
    ingest_clip = ingest.ingest_clip

    def ingest_and_delete(*arguments):
        result = ingest_clip(*arguments)
        client.delete(clip_url)
        worker.run_all()
        return result

    monkeypatch.setattr(ingest, "ingest_clip", ingest_and_delete)

    worker.run_all()

    assert list_stored_keys() == []


def test_failed_ingest_leaves_only_the_original(user, worker, clip_url, monkeypatch):
    monkeypatch.setattr(ingest, "dump_dataclass", Mock(side_effect=OperationalError))
    with pytest.raises(OperationalError):
        worker.run_all("ingest")

    run_cleanup_after(hours=2)

    keys = [key for key in list_stored_keys() if "/cache/" not in key]
    assert keys == [user.clips.get().storage_key]


def test_cleanup_keeps_the_files_of_an_ingested_clip(user, worker, clip_url):
    worker.run_all()

    run_cleanup_after(hours=2)

    clip = user.clips.get()
    assert {clip.thumbnail_key, clip.filmstrip_key, clip.preview_key} <= set(list_stored_keys())
