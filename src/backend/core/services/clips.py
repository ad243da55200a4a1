"""The clip library."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from core.enums import UNFINISHED_AD_STATES, AdState, IngestState, Queue, UploadKind
from core.errors import ConflictError
from core.models import Ad, Clip, Job, Product, Upload, User
from core.serialization import dump_dataclass
from core.services import deletions, uploads
from core.services.dispatch import wake_worker
from core.services.leases import MAX_ATTEMPT_COUNT
from core.services.locks import lock_user
from core.storage.backends import get_storage
from core.storage.keys import get_clip_cache_prefix, get_clip_prefix
from engine.footage.probe import probe_clip


@dataclass(frozen=True)
class ClipUsage:
    unfinished_ad_count: int
    unfinished_project_id: UUID | None
    finished_ad_count: int


def list_clips(user: User) -> QuerySet[Clip]:
    # The product's user is redundant, and lets PostgreSQL page through the products' index.
    return _select_clips().filter(user=user, product__user=user)


def get_clip(user: User, clip_id: UUID) -> Clip:
    return list_clips(user).get(id=clip_id)


def list_ad_clips(ad: Ad) -> QuerySet[Clip]:
    clip_ids = {segment.clip_id for segment in ad.segments.all()}
    clip_ids.update(ad.project.clips.values_list("clip_id", flat=True))
    return _select_clips().filter(id__in=clip_ids).order_by("created_at")


def create_clip(user: User, values: dict[str, Any]) -> Clip:
    """Turn a complete upload into a clip. A repeat gets the same clip or the same error."""
    upload_id = values["upload_id"]
    with uploads.consume_upload(user, upload_id):
        existing_clip = Clip.objects.filter(Q(id=values.get("id")) | Q(upload_id=upload_id)).first()
        if existing_clip:
            return get_clip(user, existing_clip.id)
        if not user.products.filter(id=values["product_id"]).exists():
            raise Product.DoesNotExist
        clip = _store_clip(uploads.get_complete_upload(user, upload_id, UploadKind.CLIP), values)
        wake_worker(Queue.INGEST)
        return clip


def update_clip(user: User, clip_id: UUID, values: dict[str, Any]) -> Clip:
    with lock_user(user.id):
        clip = get_clip(user, clip_id)
        clip.save_fields(**values)
    return clip


def restart_interrupted_ingest(clip: Clip) -> None:
    """Restart an ingest that failed through the server's fault, and not the file's."""
    if clip.ingest_state == IngestState.FAILED and clip.attempt_count >= MAX_ATTEMPT_COUNT:
        clip.save_fields(ingest_state=IngestState.PENDING, attempt_count=0)
        wake_worker(Queue.INGEST)


def get_clip_usage(clip: Clip) -> ClipUsage:
    in_timeline = Q(id__in=clip.segments.values("ad_id"))
    in_selection = Q(project_id__in=clip.selections.values("project_id"), render_version=0)
    # A running render still reads a clip that has since been edited out of the timeline.
    renders = Job.objects.filter(
        user_id=clip.user_id, snapshot__segments__contains=[{"clip_id": str(clip.id)}]
    )
    in_render = Q(id__in=renders.values("ad_id"))
    ads = Ad.objects.filter(in_timeline | in_selection | in_render, project__user_id=clip.user_id)
    unfinished_ads = ads.filter(state__in=UNFINISHED_AD_STATES)
    project_ids = list(unfinished_ads.values_list("project_id", flat=True))
    return ClipUsage(
        unfinished_ad_count=len(project_ids),
        unfinished_project_id=project_ids[0] if project_ids else None,
        finished_ad_count=ads.filter(state=AdState.READY).count(),
    )


def delete_clip(user: User, clip_id: UUID) -> None:
    with lock_user(user.id):
        clip = get_clip(user, clip_id)
        ad_count = get_clip_usage(clip).unfinished_ad_count
        if ad_count:
            raise ConflictError("clip_in_use", f"{ad_count} unfinished ads use clip {clip_id}.")
        clip.save_fields(deleted_at=timezone.now(), lease_id=None, analysis=None, label="")
        delete_clip_files(clip)


def delete_clip_files(clip: Clip) -> None:
    deletions.schedule_deletion(get_clip_prefix(clip.user_id, clip.upload_id))
    deletions.schedule_deletion(get_clip_cache_prefix(clip.user_id, clip.id))


def _select_clips() -> QuerySet[Clip]:
    return Clip.objects.filter(deleted_at=None).select_related("product").defer("analysis")


def _store_clip(upload: Upload, values: dict[str, Any]) -> Clip:
    # Players need a video suffix; the server's readers detect the container from its content.
    storage_key = f"{get_clip_prefix(upload.user_id, upload.id)}/original.mp4"
    with uploads.assemble_upload(upload) as path:
        probe = probe_clip(path)
        get_storage().upload_file(path, storage_key)
    # The lock raises User.DoesNotExist if the account was deleted during the assembly.
    with lock_user(upload.user_id):
        return Clip.objects.create(
            **values,
            user_id=upload.user_id,
            storage_key=storage_key,
            size_bytes=upload.size_bytes,
            duration_ms=probe.duration_ms,
            width=probe.width,
            height=probe.height,
            has_audio=probe.has_audio,
            probe=dump_dataclass(probe),
        )
