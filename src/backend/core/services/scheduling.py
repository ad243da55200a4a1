"""Chooses the job or clip that a free worker takes next.

Workers serve users round-robin, so that one user's batches and uploads cannot starve another's.
"""

from contextlib import suppress

from django.db import transaction
from django.db.models import Case, Exists, OrderBy, OuterRef, Q, QuerySet, Subquery, When
from django.utils import timezone

from core.enums import AdState, IngestState, JobKind, JobState, Queue
from core.models import Clip, Job, ProjectClip, QueueTurn
from core.services.leases import MAX_ATTEMPT_COUNT, LeaseLostError, Row, acquire_lease, hold_lease


def select_waiting_jobs(queue: str) -> QuerySet[Job]:
    """Return the jobs that a worker of `queue` could start now."""
    pending_clips = ProjectClip.objects.filter(
        project_id=OuterRef("ad__project_id"),
        clip__ingest_state=IngestState.PENDING,
        clip__deleted_at=None,
    )
    return (
        Job.objects.filter(queue=queue, state=JobState.QUEUED)
        .exclude(retry_at__gt=timezone.now())
        .exclude(Q(kind=JobKind.GENERATE) & Exists(pending_clips))
    )


def select_waiting_clips(queue: str) -> QuerySet[Clip]:
    """Return the clips that wait for analysis on the ingest queue, or else for their preview."""
    return Clip.objects.filter(
        ingest_state=IngestState.PENDING if queue == Queue.INGEST else IngestState.READY,
        preview_key=None,
        deleted_at=None,
        lease_id=None,
        attempt_count__lt=MAX_ATTEMPT_COUNT,
    )


def claim_next_job(queue: str) -> Job | None:
    """Of one user's jobs, edits go before generation."""
    jobs = select_waiting_jobs(queue).select_related("ad__project__product", "voice")
    with transaction.atomic():
        job = acquire_lease(_order_round_robin(jobs, queue, has_priority=~Q(kind=JobKind.GENERATE)))
        if job is None:
            return None
        job.save_fields(state=JobState.RUNNING, claimed_at=timezone.now())
    _record_turn(job, queue)
    return job


def claim_next_clip(queue: str) -> Clip | None:
    """Of one user's clips, those that an ad waits for go first."""
    selections = ProjectClip.objects.filter(
        clip_id=OuterRef("id"), project__ads__state=AdState.QUEUED
    )
    clips = select_waiting_clips(queue).defer("analysis")
    clip = acquire_lease(_order_round_robin(clips, queue, has_priority=Q(Exists(selections))))
    if clip is not None:
        _record_turn(clip, queue)
    return clip


def _order_round_robin(rows: QuerySet[Row], queue: str, has_priority: Q) -> QuerySet[Row]:
    turns = QueueTurn.objects.filter(user_id=OuterRef("user_id"), queue=queue)
    least_recently_served_first = OrderBy(Subquery(turns.values("updated_at")), nulls_first=True)
    priority_first = Case(When(has_priority, then=0), default=1)
    return rows.order_by(least_recently_served_first, priority_first, "created_at")


def _record_turn(row: Job | Clip, queue: str) -> None:
    """Locks the user first. Inside the claim's transaction, it could deadlock with a deletion."""
    with suppress(LeaseLostError), hold_lease(row):
        QueueTurn.objects.update_or_create(user_id=row.user_id, queue=queue)
