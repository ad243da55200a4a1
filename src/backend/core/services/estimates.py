"""Estimates when a project's running ads will be finished."""

from datetime import datetime, timedelta
from functools import cached_property
from statistics import median
from uuid import UUID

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


class FinishEstimator:
    """Reads the state of the render queue at most once, however many projects it estimates."""

    def estimate_finish_time(self, project: Project) -> datetime | None:
        if not any(ad.state in UNFINISHED_AD_STATES for ad in project.ads.all()):
            return None
        # Workers serve users in turn, so another user delays this one by at most an equal share.
        own_video_sec = self._remaining_video_sec_by_user.get(project.user_id, 0)
        video_sec = sum(
            min(own_video_sec, other_video_sec)
            for other_video_sec in self._remaining_video_sec_by_user.values()
        )
        remaining_sec = PREPARATION_SEC + video_sec * self._wait_sec_per_video_sec
        return timezone.now() + timedelta(seconds=remaining_sec)

    @cached_property
    def _remaining_video_sec_by_user(self) -> dict[UUID, float]:
        jobs = Job.objects.filter(state__in=ACTIVE_JOB_STATES, kind__in=VIDEO_JOB_KINDS)
        remaining_fraction = (100 - F("ad__progress_percent")) / 100.0
        video_sec = Sum(F("ad__project__target_length_sec") * remaining_fraction)
        return dict(jobs.values_list("user_id").annotate(video_sec=video_sec))

    @cached_property
    def _wait_sec_per_video_sec(self) -> float:
        finished_jobs = Job.objects.filter(kind=JobKind.GENERATE, state=JobState.SUCCEEDED)
        samples = finished_jobs.order_by("-updated_at").values_list(
            F("updated_at") - F("claimed_at"), "ad__project__target_length_sec"
        )[:SPEED_SAMPLE_COUNT]
        ratios = [elapsed.total_seconds() / length_sec for elapsed, length_sec in samples]
        worker_count = Job.objects.filter(queue=Queue.RENDER, state=JobState.RUNNING).count()
        return median(ratios or [DEFAULT_RENDER_SEC_PER_VIDEO_SEC]) / max(1, worker_count)
