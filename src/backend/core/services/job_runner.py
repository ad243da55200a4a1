"""Worker side of every job: claims one, runs its step, and handles its failure."""

import logging
import os
from contextlib import suppress

from django.conf import settings

import billiard

from core.enums import JobKind, Queue
from core.errors import ServiceError
from core.models import Ad, Job, User
from core.services import captioning, generation, jobs, rendering, speaking
from core.services.deletions import schedule_deletion
from core.services.leases import MAX_ATTEMPT_COUNT, Heartbeat, LeaseLostError, hold_lease
from core.services.scheduling import claim_next_job
from core.storage.keys import get_ad_prefix, get_user_prefix
from engine.errors import EngineError

logger = logging.getLogger(__name__)


def run_next_job(queue: str) -> None:
    job = claim_next_job(queue)
    if job is None:
        return
    try:
        with Heartbeat(job) as heartbeat:
            _run_step(job, heartbeat)
    except LeaseLostError:
        logger.info("Job %s was cancelled or given to another worker", job.id)
    except (EngineError, ServiceError) as error:
        logger.warning("Attempt %d of job %s failed: %s", job.attempt_count, job.id, error)
        # An OSError, such as a full disk or a refused connection, may not happen again.
        is_transient = isinstance(error.__cause__, OSError) or error.code == "render_stalled"
        try:
            _end_attempt(job, error.code, is_transient=is_transient)
        finally:
            if error.code == "render_stalled":
                _exit_pool_process()
    except Exception:
        logger.exception("Attempt %d of job %s raised an exception", job.attempt_count, job.id)
        _end_attempt(job, "internal_error", is_transient=True)
    _delete_orphaned_files(job)


def _run_step(job: Job, heartbeat: Heartbeat) -> None:
    if job.queue == Queue.RENDER:
        rendering.render_video(job, heartbeat)
    elif job.kind == JobKind.GENERATE:
        generation.prepare_ad(job, heartbeat)
    elif job.kind == JobKind.RENDER:
        rendering.prepare_rerender(job, heartbeat)
    elif job.kind == JobKind.CAPTION:
        captioning.generate_caption(job)
    else:
        speaking.speak_lines(job, heartbeat)


def _end_attempt(job: Job, error_code: str, *, is_transient: bool) -> None:
    with suppress(LeaseLostError), hold_lease(job):
        if is_transient and job.attempt_count < MAX_ATTEMPT_COUNT:
            jobs.requeue_job(job, settings.RETRY_DELAYS_SEC[job.attempt_count - 1])
        else:
            jobs.fail_job(job, error_code)


def _exit_pool_process() -> None:
    """Only an exit frees a stalled thread's memory and cache locks. Celery starts a new process."""
    if billiard.current_process().daemon:
        os._exit(os.EX_SOFTWARE)


def _delete_orphaned_files(job: Job) -> None:
    """Delete what the job stored after its project or account had been deleted."""
    if not User.objects.filter(id=job.user_id).exists():
        schedule_deletion(get_user_prefix(job.user_id))
    elif not Ad.objects.filter(id=job.ad_id).exists():
        schedule_deletion(get_ad_prefix(job.user_id, job.ad_id))
