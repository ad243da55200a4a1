"""Chooses the job or clip that a free worker takes next.

Workers serve users in turn, so that one user's batches and uploads cannot starve another's.
"""

from django.db import transaction
from django.db.models import Exists, F, OrderBy, OuterRef, Q, QuerySet, Subquery
from django.utils import timezone

from core.enums import AdState, IngestState, JobKind, JobState, Queue
from core.models import Clip, Job, ProjectClip, QueueTurn
from core.services.leases import MAX_ATTEMPT_COUNT, Row, acquire_lease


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


@transaction.atomic
def claim_next_job(queue: str) -> Job | None:
    """Of one user's jobs, edits go before generation."""
    jobs = select_waiting_jobs(queue).select_related("ad__project__product", "voice")
    job = _claim_in_turn(jobs, queue, is_urgent=~Q(kind=JobKind.GENERATE))
    if job is not None:
        job.save_fields(state=JobState.RUNNING, claimed_at=timezone.now())
    return job


@transaction.atomic
def claim_next_clip(queue: str) -> Clip | None:
    """Of one user's clips, those that an ad waits for go first."""
    selections = ProjectClip.objects.filter(
        clip_id=OuterRef("id"), project__ads__state=AdState.QUEUED
    )
    clips = select_waiting_clips(queue).defer("analysis")
    return _claim_in_turn(clips, queue, is_urgent=Q(Exists(selections)))


def _claim_in_turn(rows: QuerySet[Row], queue: str, is_urgent: Q) -> Row | None:
    turns = QueueTurn.objects.filter(user_id=OuterRef("user_id"), queue=queue)
    longest_unserved_first = OrderBy(Subquery(turns.values("updated_at")), nulls_first=True)
    row = acquire_lease(
        rows.alias(is_urgent=is_urgent).order_by(
            longest_unserved_first, F("is_urgent").desc(), "created_at"
        )
    )
    if row is not None:
        QueueTurn.objects.update_or_create(user_id=row.user_id, queue=queue)
    return row
