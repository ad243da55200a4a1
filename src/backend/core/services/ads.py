"""Reading, approving, exporting, retrying and captioning an ad."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet, Subquery
from django.utils import timezone

from core import prices
from core.enums import ACTIVE_JOB_STATES, AdState, JobKind, LedgerReason
from core.errors import ConflictError
from core.models import Ad, Job, User
from core.services import clips, jobs, voices
from core.services.locks import lock_user


def get_ad(user: User, ad_id: UUID) -> Ad:
    return _select_ads(user).get(id=ad_id)


def get_ad_detail(user: User, ad_id: UUID) -> Ad:
    caption_jobs = Job.objects.filter(ad_id=ad_id, kind=JobKind.CAPTION).order_by("-created_at")
    ads = _select_ads(user).annotate(caption_state=Subquery(caption_jobs.values("state")[:1]))
    # The lock keeps a job from committing between the queries for the ad and for its timeline.
    with lock_user(user.id):
        return ads.prefetch_related("segments", "voice_lines__take").get(id=ad_id)


def get_editable_ad(user: User, ad_id: UUID) -> Ad:
    ad = get_ad(user, ad_id)
    if not ad.has_video:
        raise ConflictError("ad_not_ready", f"Ad {ad_id} has state {ad.state} and no video.")
    return ad


def update_ad(user: User, ad_id: UUID, values: dict[str, Any]) -> None:
    with lock_user(user.id):
        get_ad(user, ad_id).save_fields(**values)


def approve_script(user: User, ad_id: UUID) -> None:
    with lock_user(user.id):
        get_editable_ad(user, ad_id).save_fields(script_approved=True)


def export_ad(user: User, ad_id: UUID) -> Ad:
    with lock_user(user.id):
        ad = get_editable_ad(user, ad_id)
        if not ad.script_approved:
            raise ConflictError("script_not_approved", "The script must be approved first.")
        if ad.is_render_outdated:
            raise ConflictError("render_outdated", "The video is older than the timeline.")
        ad.save_fields(exported_at=timezone.now())
    return ad


def retry_ad(user: User, ad_id: UUID) -> Job:
    with lock_user(user.id):
        ad = get_ad(user, ad_id)
        if ad.state != AdState.FAILED:
            raise ConflictError("ad_not_failed", f"Ad {ad_id} has state {ad.state}.")
        voices.check_voice_is_usable(ad.voice)
        project_clips = clips.list_clips(user).filter(selections__project=ad.project)
        if not project_clips:
            raise ConflictError("clip_missing", "Every clip of the project has been deleted.")
        for clip in project_clips:
            clips.restart_interrupted_ingest(clip)

        restart_progress(ad, AdState.QUEUED)
        job = jobs.create_job(ad, JobKind.GENERATE)
        jobs.charge_job(job, LedgerReason.GENERATE, ad.project.credits_per_ad)
    return job


def restart_progress(ad: Ad, state: AdState) -> None:
    ad.save_fields(state=state, progress_percent=0, error_code=None, refunded_credits=0)


def request_caption(user: User, ad_id: UUID) -> Job:
    """A request made while a caption is being written joins that job and is free."""
    with lock_user(user.id):
        ad = get_editable_ad(user, ad_id)
        job = ad.jobs.filter(kind=JobKind.CAPTION, state__in=ACTIVE_JOB_STATES).first()
        if job is None:
            job = jobs.create_job(ad, JobKind.CAPTION)
            jobs.charge_job(job, LedgerReason.CAPTION, prices.CAPTION_CREDITS)
    return job


def _select_ads(user: User) -> QuerySet[Ad]:
    return Ad.objects.filter(project__user=user).select_related("project__product", "voice")
