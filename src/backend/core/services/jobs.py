"""The life cycle of a job and of its charge. Writers hold the user's lock."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.utils import timezone

from core.enums import AdState, JobKind, JobState, LedgerReason, Queue
from core.models import Ad, Job, User
from core.services import credits, notifications, voice_lines
from core.services.dispatch import wake_worker

FIRST_QUEUE_BY_KIND = {
    JobKind.GENERATE: Queue.DEFAULT,
    JobKind.PRONUNCIATION: Queue.DEFAULT,
    JobKind.RENDER: Queue.INTERACTIVE,
    JobKind.REVOICE: Queue.INTERACTIVE,
    JobKind.VOICE_CHANGE: Queue.INTERACTIVE,
    JobKind.CAPTION: Queue.INTERACTIVE,
}


def get_job(user: User, job_id: UUID) -> Job:
    return user.jobs.select_related("ad__project__product").get(id=job_id)


def create_job(ad: Ad, kind: JobKind, **values: Any) -> Job:
    job = ad.jobs.create(
        user_id=ad.project.user_id,
        kind=kind,
        queue=FIRST_QUEUE_BY_KIND[kind],
        voice_id=ad.voice_id,
        **values,
    )
    if job.state == JobState.QUEUED:
        wake_worker(job.queue)
    return job


def charge_job(job: Job, reason: LedgerReason, unit_credits: int, item_count: int = 1) -> None:
    if item_count:
        job.save_fields(credits_charged=unit_credits * item_count)
        details = _build_ledger_details(job) | {"item_count": item_count}
        credits.charge_credits(job.user_id, job.credits_charged, reason, job.id, **details)


def refund_job(job: Job) -> None:
    if job.credits_charged:
        credits.grant_credits(
            job.user_id,
            job.credits_charged,
            LedgerReason.REFUND,
            job.id,
            **_build_ledger_details(job),
        )


def requeue_job(job: Job, delay_sec: int = 0, **values: Any) -> None:
    retry_at = timezone.now() + timedelta(seconds=delay_sec) if delay_sec else None
    job.save_fields(state=JobState.QUEUED, lease_id=None, retry_at=retry_at, **values)
    wake_worker(job.queue, delay_sec)


def end_job(job: Job, error_code: str | None = None) -> None:
    state = JobState.FAILED if error_code else JobState.SUCCEEDED
    job.save_fields(state=state, error_code=error_code, lease_id=None, snapshot=None)


def fail_job(job: Job, error_code: str) -> None:
    """End an active job, refund it, and leave its ad in a state that the user can act on."""
    end_job(job, error_code)
    refund_job(job)

    ad = Ad.objects.get(id=job.ad_id)
    match job.kind:
        case JobKind.GENERATE:
            ad.save_fields(
                state=AdState.FAILED,
                error_code=error_code,
                refunded_credits=job.credits_charged,
                thumbnail_key=None,
            )
            notifications.schedule_notification(ad)
        case JobKind.RENDER:
            ad.save_fields(
                state=AdState.READY,
                error_code=error_code,
                refunded_credits=job.credits_charged,
                progress_percent=100,
            )
            notifications.schedule_notification(ad)
        case JobKind.REVOICE:
            voice_lines.restore_previous_texts(ad, job.texts)
        case JobKind.VOICE_CHANGE if ad.voice_id == job.voice_id:
            voice_lines.restore_previous_voice(ad)
    voice_lines.refresh_voice_lines(ad)


def _build_ledger_details(job: Job) -> dict[str, Any]:
    return {"job_kind": job.kind, "product_name": job.ad.project.product.display_name}
