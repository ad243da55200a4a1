"""Worker side of a render: from a timeline snapshot to a stored video."""

import logging
from datetime import timedelta

from django.conf import settings

from core.enums import AdState, Queue
from core.models import Ad, Clip, Job
from core.serialization import dump_dataclass, load_dataclass
from core.services import deletions, jobs, notifications, render_requests, speaking, voice_lines
from core.services.clip_sources import build_clip_source, extend_cache_lifetime
from core.services.leases import Heartbeat, hold_lease
from core.services.progress import StageProgress
from core.services.snapshots import TimelineSnapshot, build_timeline, load_takes
from core.storage.backends import get_storage
from core.storage.cache import get_file_cache
from core.storage.keys import get_ad_prefix, get_parent_prefix
from core.storage.scratch import create_scratch_directory, get_local_path
from engine.render.ad import render_ad
from engine.render.thumbnail import create_thumbnail
from engine.timeline.checks import compute_checks

logger = logging.getLogger(__name__)

VIDEO_FILE_NAME = "video.mp4"
THUMBNAIL_FILE_NAME = "thumbnail.jpg"


def prepare_rerender(job: Job, heartbeat: Heartbeat) -> None:
    """Speak the snapshot's unvoiced lines, check that they fit, and queue the render."""
    takes = speaking.get_or_create_takes(job, job.texts, lambda _: heartbeat.record_progress())
    snapshot = load_dataclass(TimelineSnapshot, job.snapshot).attach_takes(takes)
    render_requests.check_render_rules(job.ad, snapshot)
    with hold_lease(job):
        voice_lines.refresh_voice_lines(Ad.objects.get(id=job.ad_id))
        queue_render(job, snapshot)


def queue_render(job: Job, snapshot: TimelineSnapshot) -> None:
    jobs.requeue_job(job, queue=Queue.RENDER, snapshot=dump_dataclass(snapshot), attempt_count=0)


def render_video(job: Job, heartbeat: Heartbeat) -> None:
    snapshot = load_dataclass(TimelineSnapshot, job.snapshot)
    clips = list(Clip.objects.filter(id__in=snapshot.clip_ids).defer("analysis"))
    # Each attempt writes new files, so the last good video is never touched.
    prefix = f"{get_ad_prefix(job.user_id, job.ad_id)}/renders/{job.lease_id}"
    with hold_lease(job):
        deletions.schedule_deletion(prefix, deletions.UNCOMMITTED_FILE_LIFETIME)
        for clip in clips:
            extend_cache_lifetime(clip)

    takes = load_takes(snapshot)
    with create_scratch_directory() as directory:
        result = render_ad(
            build_timeline(snapshot),
            {str(clip.id): build_clip_source(clip) for clip in clips},
            {take_id: get_local_path(take.audio_key) for take_id, take in takes.items()},
            get_file_cache(job.user_id),
            directory / VIDEO_FILE_NAME,
            on_progress=StageProgress(job, heartbeat, AdState.RENDERING).report_progress,
            stall_timeout_sec=settings.RENDER_STALL_TIMEOUT_SEC,
        )
        create_thumbnail(directory / VIDEO_FILE_NAME, directory / THUMBNAIL_FILE_NAME)
        for name in (VIDEO_FILE_NAME, THUMBNAIL_FILE_NAME):
            get_storage().upload_file(directory / name, f"{prefix}/{name}")

    with hold_lease(job):
        _publish_video(Ad.objects.get(id=job.ad_id), snapshot, prefix)
        jobs.end_job(job)
    logger.info(
        "Rendered ad %s: %d segments encoded, %d from the cache",
        job.ad_id,
        result.encoded_segment_count,
        result.cached_segment_count,
    )


def _publish_video(ad: Ad, snapshot: TimelineSnapshot, prefix: str) -> None:
    deletions.cancel_deletion(prefix)
    if ad.output_key:
        signed_url_lifetime = timedelta(seconds=2 * settings.SIGNED_URL_WINDOW_SEC)
        deletions.schedule_deletion(get_parent_prefix(ad.output_key), signed_url_lifetime)
    checks = compute_checks(build_timeline(snapshot))
    ad.save_fields(
        state=AdState.READY,
        progress_percent=100,
        output_key=f"{prefix}/{VIDEO_FILE_NAME}",
        thumbnail_key=f"{prefix}/{THUMBNAIL_FILE_NAME}",
        duration_ms=checks.duration_ms,
        checks=dump_dataclass(checks),
        render_version=ad.render_version + 1,
        rendered_timeline_version=snapshot.timeline_version,
        rendered_timeline_digest=snapshot.digest,
        rendered_snapshot=dump_dataclass(snapshot),
    )
    notifications.schedule_notification(ad)
