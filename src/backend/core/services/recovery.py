"""Finds work whose worker died or whose message was lost, and enqueues it again."""

from contextlib import suppress

from core.enums import ACTIVE_JOB_STATES, IngestState
from core.models import Clip, Job
from core.services import clips, ingest, notifications, voice_enrolment
from core.services.job_runner import retry_or_fail_job
from core.services.leases import (
    MAX_ATTEMPT_COUNT,
    LeaseLostError,
    hold_lease,
    release_stale_leases,
)


def recover_lost_work() -> None:
    _recover_clips()
    _recover_jobs()
    voice_enrolment.recover_lost_clones()
    notifications.recover_unsent_notifications()


def _recover_jobs() -> None:
    for job in release_stale_leases(Job.objects.filter(state__in=ACTIVE_JOB_STATES)):
        with suppress(LeaseLostError), hold_lease(job):
            job.refresh_from_db()
            if job.state in ACTIVE_JOB_STATES:
                retry_or_fail_job(job, "worker_lost")


def _recover_clips() -> None:
    unfinished_clips = Clip.objects.filter(preview_key=None, deleted_at=None).defer("analysis")
    for clip in release_stale_leases(unfinished_clips.filter(ingest_state=IngestState.PENDING)):
        if clip.attempt_count < MAX_ATTEMPT_COUNT:
            clips.enqueue_processing(clip)
        else:
            ingest.fail_ingest(clip)

    clips_without_preview = unfinished_clips.filter(
        ingest_state=IngestState.READY, attempt_count__lt=MAX_ATTEMPT_COUNT
    )
    for clip in release_stale_leases(clips_without_preview):
        clips.enqueue_processing(clip)
