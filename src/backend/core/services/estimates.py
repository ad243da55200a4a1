"""Estimates when a project's running ads will be finished."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from statistics import median
from typing import cast
from uuid import UUID

from django.core.cache import caches
from django.db.models import F, Sum
from django.utils import timezone

from core.enums import (
    ACTIVE_JOB_STATES,
    UNFINISHED_AD_STATES,
    VIDEO_JOB_KINDS,
    JobKind,
    JobState,
    Queue,
)
from core.models import Job, Project

PREPARATION_SEC = 5
DEFAULT_RENDER_SEC_PER_VIDEO_SEC = 0.6
SPEED_SAMPLE_COUNT = 15


@dataclass(frozen=True)
class _QueueState:
    remaining_video_sec_by_user: dict[UUID, float]
    wait_sec_per_video_sec: float


def estimate_finish_time(project: Project) -> datetime | None:
    ads = [ad for ad in project.ads.all() if ad.state in UNFINISHED_AD_STATES]
    if not ads:
        return None
    # The query's time grows with the queue, so polls share one cached result.
    queue = cast(_QueueState, caches["process"].get_or_set("queue-state", _read_queue_state))
    other_video_sec = dict(queue.remaining_video_sec_by_user)
    # The cached state may be older than this project.
    own_video_sec = max(
        other_video_sec.pop(project.user_id, 0),
        sum(project.target_length_sec * (100 - ad.progress_percent) / 100 for ad in ads),
    )
    # Workers serve users in turn, so another user delays this one by at most an equal share.
    video_sec = own_video_sec + sum(min(own_video_sec, sec) for sec in other_video_sec.values())
    remaining_sec = PREPARATION_SEC + video_sec * queue.wait_sec_per_video_sec
    return timezone.now() + timedelta(seconds=remaining_sec)


def _read_queue_state() -> _QueueState:
    jobs = Job.objects.filter(state__in=ACTIVE_JOB_STATES, kind__in=VIDEO_JOB_KINDS)
    remaining_fraction = (100 - F("ad__progress_percent")) / 100.0
    video_sec = Sum(F("ad__project__target_length_sec") * remaining_fraction)
    rows = jobs.values_list("user_id").annotate(video_sec=video_sec)
    return _QueueState(dict(rows), _read_wait_sec_per_video_sec())


def _read_wait_sec_per_video_sec() -> float:
    finished_jobs = Job.objects.filter(kind=JobKind.GENERATE, state=JobState.SUCCEEDED)
    samples = finished_jobs.order_by("-updated_at").values_list(
        F("updated_at") - F("claimed_at"), "ad__project__target_length_sec"
    )[:SPEED_SAMPLE_COUNT]
    ratios = [elapsed.total_seconds() / length_sec for elapsed, length_sec in samples]
    worker_count = Job.objects.filter(queue=Queue.RENDER, state=JobState.RUNNING).count()
    return median(ratios or [DEFAULT_RENDER_SEC_PER_VIDEO_SEC]) / max(1, worker_count)
