"""Requests to render an edited ad again."""

from uuid import UUID

from core.enums import ACTIVE_JOB_STATES, AdState, JobKind
from core.errors import ServiceError
from core.models import Ad, Clip, Job, User
from core.serialization import dump_dataclass
from core.services import ads, jobs, revoicing, takes, timelines
from core.services.locks import lock_user
from core.services.snapshots import TimelineSnapshot, build_timeline, create_snapshot
from engine.timeline.issues import find_timeline_issues


def request_render(user: User, ad_id: UUID, timeline_version: int | None = None) -> Job:
    with lock_user(user.id):
        ad = ads.get_editable_ad(user, ad_id)
        if timeline_version is not None:
            timelines.check_timeline_version(ad, timeline_version)
        snapshot = create_snapshot(ad)
        check_render_rules(ad, snapshot)

        _supersede_active_renders(ad)
        ads.restart_progress(ad, AdState.RENDERING)
        return revoicing.create_speech_job(
            ad, JobKind.RENDER, snapshot.texts, snapshot=dump_dataclass(snapshot)
        )


def check_render_rules(ad: Ad, snapshot: TimelineSnapshot) -> None:
    clips = Clip.objects.filter(id__in=snapshot.clip_ids, deleted_at=None).only("duration_ms")
    durations_ms = {str(clip.id): clip.duration_ms for clip in clips}
    timeline = build_timeline(snapshot)
    issues = find_timeline_issues(timeline, ad.project.target_length_sec, durations_ms)
    if issues:
        codes = ", ".join(dict.fromkeys(issue.code for issue in issues))
        raise ServiceError(issues[0].code, f"The timeline cannot be rendered: {codes}.")


def _supersede_active_renders(ad: Ad) -> None:
    """Ending a job revokes its lease, so an older render can never replace a newer one."""
    for job in ad.jobs.filter(kind=JobKind.RENDER, state__in=ACTIVE_JOB_STATES):
        jobs.end_job(job, "superseded")
        has_delivered_takes = takes.find_takes(ad, job.voice_id, job.texts).keys() == set(job.texts)
        if not has_delivered_takes:
            jobs.refund_job(job)
