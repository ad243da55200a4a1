"""Creating, listing and deleting projects."""

from typing import Any
from uuid import UUID

from django.db.models import Prefetch, QuerySet

from core import prices
from core.enums import ACTIVE_JOB_STATES, IngestState, JobKind, LedgerReason, VoiceKind
from core.errors import ServiceError
from core.models import Ad, Project, ProjectClip, User
from core.serialization import dump_dataclass
from core.services import credits, jobs, voices
from core.services.clips import get_clip, restart_interrupted_ingest
from core.services.deletions import schedule_deletion
from core.services.locks import lock_user
from core.storage.keys import get_ad_prefix
from engine.timeline.limits import MIN_SEGMENT_DURATION_MS
from engine.timeline.planning.talking import check_talking_duration

# A phone reports a clip's duration up to this much longer than the server measures it.
TRIM_TOLERANCE_MS = 1000


def list_projects(user: User) -> QuerySet[Project]:
    selections = ProjectClip.objects.filter(clip__deleted_at=None).select_related("clip")
    return user.projects.select_related("product", "voice").prefetch_related(
        Prefetch("ads", Ad.objects.defer("script", "checks", "caption", "rendered_snapshot")),
        Prefetch("clips", selections.defer("clip__analysis", "clip__probe")),
    )


def get_project(user: User, project_id: UUID) -> Project:
    return list_projects(user).get(id=project_id)


def create_project(
    user: User, product_id: UUID, voice_id: UUID, clips: list[dict[str, Any]], **options: Any
) -> Project:
    """Charge for the ads and create their jobs, in one transaction."""
    with lock_user(user.id):
        product = user.products.get(id=product_id)
        voice = voices.get_voice_including_deleted(user, voice_id)
        voices.check_voice_is_usable(voice)
        project = Project(user=user, product=product, voice=voice, **options)
        project.product_details = dump_dataclass(product.details)
        project.credits_charged = project.variant_count * prices.compute_ad_credits(
            project.target_length_sec, is_cloned_voice=voice.kind == VoiceKind.CLONE
        )
        project.save()
        selections = [
            _create_selection(project, order, values) for order, values in enumerate(clips)
        ]
        talking_duration_ms = sum(
            item.out_ms - item.in_ms for item in selections if item.is_talking
        )
        check_talking_duration(talking_duration_ms, project.target_length_sec)

        charge_project(project)
        for index in range(project.variant_count):
            ad = project.ads.create(index=index, voice=voice)
            jobs.create_job(ad, JobKind.GENERATE, credits_charged=project.credits_per_ad)
    return project


def charge_project(project: Project) -> None:
    credits.charge_credits(
        project.user_id,
        project.credits_charged,
        LedgerReason.GENERATE,
        project.id,
        job_kind=JobKind.GENERATE,
        item_count=project.variant_count,
        product_name=project.product.display_name,
    )


def delete_project(user: User, project_id: UUID) -> None:
    with lock_user(user.id):
        project = user.projects.get(id=project_id)
        for job in user.jobs.filter(ad__project=project, state__in=ACTIVE_JOB_STATES):
            jobs.refund_job(job)
        for ad in project.ads.all():
            schedule_deletion(get_ad_prefix(user.id, ad.id))
        project.delete()


def _create_selection(project: Project, order: int, values: dict[str, Any]) -> ProjectClip:
    clip = get_clip(project.user, values["clip_id"])
    restart_interrupted_ingest(clip)
    if clip.ingest_state == IngestState.FAILED:
        raise ServiceError("not_video", f"Clip {clip.id} has no decodable frames.")

    in_ms, out_ms = values["in_ms"], min(values["out_ms"], clip.duration_ms)
    if out_ms - in_ms < MIN_SEGMENT_DURATION_MS or values["out_ms"] > out_ms + TRIM_TOLERANCE_MS:
        raise ServiceError(
            "invalid_trim",
            f"in_ms and out_ms of clip {clip.id} must span at least {MIN_SEGMENT_DURATION_MS} ms "
            f"of its {clip.duration_ms} ms.",
        )
    is_talking = values.get("is_talking", False) and values.get("keep_original_sound", False)
    values = values | {"out_ms": out_ms, "is_talking": is_talking and clip.has_audio}
    return project.clips.create(order=order, **values)
