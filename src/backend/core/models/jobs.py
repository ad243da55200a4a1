"""Background work on an ad."""

from django.contrib.postgres.fields import ArrayField
from django.db import models

from core.enums import ACTIVE_JOB_STATES, JobKind, JobState, Queue
from core.models.accounts import User
from core.models.ads import Ad
from core.models.base import BaseModel, LeasedModel
from core.models.voices import Voice


class Job(LeasedModel):
    """One request for work. This table is the work queue; broker messages only wake workers."""

    user = models.ForeignKey(User, models.CASCADE, related_name="jobs")
    ad = models.ForeignKey(Ad, models.CASCADE, related_name="jobs")
    kind = models.CharField(choices=JobKind)
    # Generation and re-render jobs move to the render queue once their lines are spoken.
    queue = models.CharField(choices=Queue)
    state = models.CharField(choices=JobState, default=JobState.QUEUED)
    error_code = models.CharField(null=True)
    credits_charged = models.PositiveIntegerField(default=0)
    claimed_at = models.DateTimeField(null=True)
    # After a failed attempt, no worker takes the job before this time.
    retry_at = models.DateTimeField(null=True)

    voice = models.ForeignKey(Voice, models.RESTRICT, related_name="jobs")
    # The texts that the job speaks in `voice`.
    texts = ArrayField(models.CharField(), default=list)
    # What to render, as `core.services.snapshots.TimelineSnapshot`.
    snapshot = models.JSONField(null=True)

    class Meta:
        indexes = [
            models.Index(
                name="job_active",
                fields=["queue", "created_at"],
                condition=models.Q(state__in=ACTIVE_JOB_STATES),
            ),
            models.Index(
                name="job_recent_generation",
                fields=["-updated_at"],
                condition=models.Q(kind=JobKind.GENERATE, state=JobState.SUCCEEDED),
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                name="one_active_generation_per_ad",
                fields=["ad"],
                condition=models.Q(kind=JobKind.GENERATE, state__in=ACTIVE_JOB_STATES),
            )
        ]


class QueueTurn(BaseModel):
    """`updated_at` is when a worker of `queue` last took one of the user's jobs or clips."""

    user = models.ForeignKey(User, models.CASCADE, related_name="queue_turns")
    queue = models.CharField(choices=Queue)

    class Meta:
        constraints = [models.UniqueConstraint(name="queue_turn_unique", fields=["user", "queue"])]
