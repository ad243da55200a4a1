"""Worker side of a new clip: analysis, then the preview with its mezzanine chunks."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from pathlib import Path

from django.db.models import QuerySet

from core.enums import IngestState, JobKind, JobState, Queue
from core.models import Clip, Job
from core.serialization import dump_dataclass
from core.services import clips
from core.services.clip_sources import build_clip_source, extend_cache_lifetime
from core.services.dispatch import wake_worker
from core.services.leases import Heartbeat, LeaseLostError, hold_lease
from core.services.scheduling import claim_next_clip
from core.storage.backends import get_storage
from core.storage.cache import get_file_cache
from core.storage.keys import get_clip_prefix
from core.storage.scratch import create_scratch_directory
from engine.errors import EngineError
from engine.footage import ingest, preview

# A preview reports no progress, and runs at a low priority beside renders.
PREVIEW_TIMEOUT = timedelta(minutes=20)


def ingest_next_clip() -> None:
    clip = claim_next_clip(Queue.INGEST)
    if clip is None:
        return
    source = build_clip_source(clip)
    with _handle_deletion(clip), Heartbeat(clip), create_scratch_directory() as directory:
        try:
            result = ingest.ingest_clip(source.get_path(), source.probe, directory)
        except EngineError as error:
            if error.code != "not_video":
                raise
            with hold_lease(clip):
                fail_ingest(clip)
            return
        thumbnail_key = _store_file(clip, result.thumbnail_path)
        filmstrip_key = _store_file(clip, result.filmstrip_path)
        with hold_lease(clip):
            clip.save_fields(
                ingest_state=IngestState.READY,
                analysis=dump_dataclass(result.analysis),
                focus_x=result.analysis.focus_x,
                focus_y=result.analysis.focus_y,
                focus_confidence=result.analysis.focus_confidence,
                is_product_cropped=result.analysis.is_product_cropped,
                thumbnail_key=thumbnail_key,
                filmstrip_key=filmstrip_key,
                filmstrip_frame_count=result.filmstrip_frame_count,
                lease_id=None,
                attempt_count=0,
            )
            _wake_waiting_jobs(clip)
            wake_worker(Queue.BACKGROUND)


def fail_ingest(clip: Clip) -> None:
    clip.save_fields(ingest_state=IngestState.FAILED, lease_id=None)
    _wake_waiting_jobs(clip)


def create_next_preview() -> None:
    clip = claim_next_clip(Queue.BACKGROUND)
    if clip is None:
        return
    source = build_clip_source(clip)
    heartbeat = Heartbeat(clip, PREVIEW_TIMEOUT)
    with _handle_deletion(clip), heartbeat, create_scratch_directory() as directory:
        path = directory / "preview.mp4"
        extend_cache_lifetime(clip)
        preview.create_preview(source, get_file_cache(clip.user_id), path)
        preview_key = _store_file(clip, path)
        with hold_lease(clip):
            clip.save_fields(preview_key=preview_key, lease_id=None)


def _select_clip(clip_id: str) -> QuerySet[Clip]:
    return Clip.objects.filter(id=clip_id, deleted_at=None)


@contextmanager
def _handle_deletion(clip: Clip) -> Iterator[None]:
    """Delete what the block stored if the clip was deleted meanwhile."""
    try:
        with suppress(LeaseLostError):
            yield
    finally:
        if not _select_clip(str(clip.id)).exists():
            clips.delete_clip_files(clip)


def _store_file(clip: Clip, path: Path) -> str:
    key = f"{get_clip_prefix(clip.user_id, clip.upload_id)}/{path.name}"
    get_storage().upload_file(path, key)
    return key


def _wake_waiting_jobs(clip: Clip) -> None:
    for job in Job.objects.filter(
        kind=JobKind.GENERATE, state=JobState.QUEUED, ad__project__clips__clip=clip
    ):
        wake_worker(job.queue)
