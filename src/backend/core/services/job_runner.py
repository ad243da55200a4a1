"""Worker side of every job: claims one, runs its step, and handles its failure."""

import logging
from contextlib import suppress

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

RETRY_DELAY_SEC = 3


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
        logger.warning("Job %s failed: %s", job.id, error)
        with suppress(LeaseLostError), hold_lease(job):
            jobs.fail_job(job, error.code)
    except Exception:
        logger.exception("Attempt %d of job %s raised an exception", job.attempt_count, job.id)
        with suppress(LeaseLostError), hold_lease(job):
            retry_or_fail_job(job, "internal_error", RETRY_DELAY_SEC * job.attempt_count)
    _delete_orphaned_files(job)


def retry_or_fail_job(job: Job, error_code: str, delay_sec: int = 0) -> None:
    if job.attempt_count < MAX_ATTEMPT_COUNT:
        jobs.requeue_job(job, delay_sec)
    else:
        jobs.fail_job(job, error_code)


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


def _delete_orphaned_files(job: Job) -> None:
    """Delete what the job stored after its project or account had been deleted."""
    if not User.objects.filter(id=job.user_id).exists():
        schedule_deletion(get_user_prefix(job.user_id))
    elif not Ad.objects.filter(id=job.ad_id).exists():
        schedule_deletion(get_ad_prefix(job.user_id, job.ad_id))
