"""Finds work whose worker died or whose message was lost, and enqueues it again."""

from contextlib import suppress

from django.db.models import QuerySet

from core.enums import IngestState, JobState, Queue
from core.models import Clip, Job
from core.services import dispatch, ingest, jobs, notifications, scheduling, voice_enrolment
from core.services.leases import (
    MAX_ATTEMPT_COUNT,
    RECOVERY_BATCH_SIZE,
    LeaseLostError,
    hold_lease,
    release_stale_leases,
)


def recover_lost_work() -> None:
    _recover_clips()
    _recover_jobs()
    for queue in (Queue.INGEST, Queue.BACKGROUND):
        _replace_lost_messages(queue, scheduling.select_waiting_clips(queue))
    for queue in (Queue.INTERACTIVE, Queue.DEFAULT, Queue.RENDER):
        _replace_lost_messages(queue, scheduling.select_waiting_jobs(queue))
    voice_enrolment.recover_lost_clones()
    notifications.recover_unsent_notifications()


def _recover_clips() -> None:
    unfinished_clips = Clip.objects.filter(preview_key=None, deleted_at=None).defer("analysis")
    release_stale_leases(unfinished_clips.exclude(lease_id=None))
    for clip in unfinished_clips.filter(
        ingest_state=IngestState.PENDING, lease_id=None, attempt_count__gte=MAX_ATTEMPT_COUNT
    ):
        with suppress(LeaseLostError), hold_lease(clip):
            ingest.fail_ingest(clip)


def _recover_jobs() -> None:
    for job in release_stale_leases(Job.objects.filter(state=JobState.RUNNING)):
        with suppress(LeaseLostError), hold_lease(job):
            job.refresh_from_db()
            if job.state != JobState.RUNNING:
                continue
            if job.attempt_count < MAX_ATTEMPT_COUNT:
                jobs.requeue_job(job)
            else:
                jobs.fail_job(job, "worker_lost")


def _replace_lost_messages(queue: Queue, waiting_rows: QuerySet) -> None:
    """Any message serves any waiting row, so a backlog or a stopped worker needs no new ones."""
    if dispatch.is_queue_empty(queue):
        for _ in range(waiting_rows[:RECOVERY_BATCH_SIZE].count()):
            dispatch.wake_worker(queue)
