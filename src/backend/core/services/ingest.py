"""Worker side of a new clip: analysis and mezzanine, then the preview."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from pathlib import Path

from django.db.models import Sum

from core.enums import IngestState, JobKind, JobState, Queue
from core.models import Clip, Job
from core.serialization import dump_dataclass
from core.services import clips, deletions
from core.services.clip_sources import build_clip_source, extend_cache_lifetime
from core.services.dispatch import wake_worker
from core.services.leases import Heartbeat, LeaseLostError, hold_lease
from core.services.scheduling import claim_next_clip, select_waiting_clips
from core.storage.backends import get_storage
from core.storage.cache import get_file_cache
from core.storage.keys import get_clip_prefix
from core.storage.scratch import create_scratch_directory
from engine.cache import FileCache
from engine.errors import EngineError
from engine.footage.ingest import ingest_clip
from engine.footage.preview import create_preview

# A preview reports no progress, and runs at a low priority beside renders.
PREVIEW_TIMEOUT = timedelta(minutes=20)
# While more of a user's footage than this waits for ingest, ingest skips the mezzanine. Ads use
# only a part of so much footage, and Create would wait for the conversion of all of it.
MAX_BACKLOG_DURATION_MS = 90_000


def ingest_next_clip() -> None:
    clip = claim_next_clip(Queue.INGEST)
    if clip is None:
        return
    source = build_clip_source(clip)
    with _handle_deletion(clip), Heartbeat(clip), create_scratch_directory() as directory:
        cache = None if _has_ingest_backlog(clip) else _open_cache(clip)
        try:
            result = ingest_clip(source, directory, cache)
        except EngineError as error:
            if error.code != "not_video":
                raise
            with hold_lease(clip):
                fail_ingest(clip)
            return
        prefix = _create_attempt_prefix(clip)
        thumbnail_key = _store_file(prefix, result.thumbnail_path)
        filmstrip_key = _store_file(prefix, result.filmstrip_path)
        with hold_lease(clip):
            deletions.cancel_deletion(prefix)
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
        create_preview(source, _open_cache(clip), path)
        prefix = _create_attempt_prefix(clip)
        preview_key = _store_file(prefix, path)
        with hold_lease(clip):
            deletions.cancel_deletion(prefix)
            clip.save_fields(preview_key=preview_key, lease_id=None)


def _has_ingest_backlog(clip: Clip) -> bool:
    waiting_clips = select_waiting_clips(Queue.INGEST).filter(user_id=clip.user_id)
    duration_ms: int = waiting_clips.aggregate(total=Sum("duration_ms", default=0))["total"]
    return duration_ms > MAX_BACKLOG_DURATION_MS


def _open_cache(clip: Clip) -> FileCache:
    extend_cache_lifetime(clip)
    return get_file_cache(clip.user_id)


@contextmanager
def _handle_deletion(clip: Clip) -> Iterator[None]:
    """Suppress `LeaseLostError`, and delete what the block stored if the clip was deleted."""
    try:
        with suppress(LeaseLostError):
            yield
    finally:
        if not Clip.objects.filter(id=clip.id, deleted_at=None).exists():
            clips.delete_clip_files(clip)


def _create_attempt_prefix(clip: Clip) -> str:
    """Return a storage directory that is deleted unless the attempt cancels the deletion."""
    prefix = f"{get_clip_prefix(clip.user_id, clip.upload_id)}/{clip.lease_id}"
    with hold_lease(clip):
        deletions.schedule_deletion(prefix, deletions.UNCOMMITTED_FILE_LIFETIME)
    return prefix


def _store_file(prefix: str, path: Path) -> str:
    key = f"{prefix}/{path.name}"
    get_storage().upload_file(path, key)
    return key


def _wake_waiting_jobs(clip: Clip) -> None:
    for job in Job.objects.filter(
        kind=JobKind.GENERATE, state=JobState.QUEUED, ad__project__clips__clip=clip
    ):
        wake_worker(job.queue)
