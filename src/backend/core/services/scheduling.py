"""Chooses the job that a free worker takes next."""

from django.db import transaction
from django.db.models import Exists, F, OuterRef, Q, Subquery
from django.utils import timezone

from core.enums import IngestState, JobKind, JobState
from core.models import Job, ProjectClip, QueueTurn
from core.services.leases import acquire_lease


def claim_next_job(queue: str) -> Job | None:
    """Serve users in turn, so that one user's batches cannot starve another's.

    Of one user's jobs, edits go before generation, and then the oldest goes first.
    """
    pending_clips = ProjectClip.objects.filter(
        project_id=OuterRef("ad__project_id"),
        clip__ingest_state=IngestState.PENDING,
        clip__deleted_at=None,
    )
    turns = QueueTurn.objects.filter(user_id=OuterRef("user_id"), queue=queue)
    last_served_at = Subquery(turns.values("updated_at"))
    is_generation = Q(kind=JobKind.GENERATE)
    candidates = (
        Job.objects.filter(queue=queue, state=JobState.QUEUED)
        .exclude(is_generation & Exists(pending_clips))
        .alias(last_served_at=last_served_at, is_generation=is_generation)
        .order_by(F("last_served_at").asc(nulls_first=True), "is_generation", "created_at")
        .select_related("ad__project__product", "voice")
    )
    with transaction.atomic():
        job = acquire_lease(candidates)
        if job is not None:
            job.save_fields(state=JobState.RUNNING, claimed_at=timezone.now())
            QueueTurn.objects.update_or_create(user_id=job.user_id, queue=queue)
    return job
