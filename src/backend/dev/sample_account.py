"""Fills an account with finished projects. Its rows share the files of a few sample clips."""

from itertools import cycle, islice
from pathlib import Path
from typing import Any
from uuid import uuid4

from django.db import transaction

from core.enums import AdState, ClipSource, IngestState, LedgerReason
from core.models import Ad, Clip, Product, Project, ProjectClip, Segment, User
from core.prices import compute_ad_credits
from core.serialization import dump_dataclass
from core.services import credits
from core.services.projects import charge_project
from core.services.voices import select_studio_voices
from core.storage.backends import get_storage
from core.storage.keys import get_user_prefix
from engine.footage import types as footage
from engine.footage.ingest import ingest_clip
from engine.footage.probe import probe_clip

CLIPS_PER_PRODUCT = 10
TARGET_LENGTH_SEC = 15
SEGMENT_COUNT = 5
HOOK_BY_ANGLE = {"close_up": "Take a closer look.", "gift": "Need a gift they will use?"}


class Sample:
    """An analysed video file."""

    def __init__(self, path: Path, output_directory: Path) -> None:
        self.path = path
        self.probe = probe_clip(path)
        source = footage.ClipSource(path.stem, self.probe, lambda: path)
        self.result = ingest_clip(source, output_directory)


@transaction.atomic
def fill_account(user: User, samples: list[Sample], project_count: int, clip_count: int) -> None:
    clips = _create_clips(user, samples, clip_count)
    project_clips = list(islice(cycle(clips), project_count))
    projects = Project.objects.bulk_create(_build_projects(project_clips))
    selections = ProjectClip.objects.bulk_create(
        ProjectClip(project=project, clip=clip, order=0, in_ms=0, out_ms=clip.duration_ms)
        for project, clip in zip(projects, project_clips, strict=True)
    )
    # A re-render deletes the previous video's directory, so ads do not share a clip's file.
    _create_ads(selections, video_key=_store_file(user, samples[0].path))
    _charge_projects(user, projects)


def _create_clips(user: User, samples: list[Sample], clip_count: int) -> list[Clip]:
    sample_values = cycle([_store_sample(user, sample) for sample in samples[:clip_count]])
    products = Product.objects.bulk_create(
        Product(user=user, name=f"Stoneware Mug {index // CLIPS_PER_PRODUCT + 1}", price_text="$24")
        for index in range(0, clip_count, CLIPS_PER_PRODUCT)
    )
    return Clip.objects.bulk_create(
        Clip(user=user, product=products[index // CLIPS_PER_PRODUCT], upload_id=uuid4(), **values)
        for index, values in enumerate(islice(sample_values, clip_count))
    )


def _store_sample(user: User, sample: Sample) -> dict[str, Any]:
    video_key = _store_file(user, sample.path)
    return {
        "source": ClipSource.IMPORTED,
        "size_bytes": sample.path.stat().st_size,
        "duration_ms": sample.probe.duration_ms,
        "width": sample.probe.width,
        "height": sample.probe.height,
        "has_audio": sample.probe.has_audio,
        "probe": dump_dataclass(sample.probe),
        "ingest_state": IngestState.READY,
        "analysis": dump_dataclass(sample.result.analysis),
        "storage_key": video_key,
        "preview_key": video_key,
        "thumbnail_key": _store_file(user, sample.result.thumbnail_path),
        "filmstrip_key": _store_file(user, sample.result.filmstrip_path),
        "filmstrip_frame_count": sample.result.filmstrip_frame_count,
    }


def _store_file(user: User, path: Path) -> str:
    key = f"{get_user_prefix(user.id)}/samples/{uuid4()}/{path.name}"
    get_storage().upload_file(path, key)
    return key


def _build_projects(clips: list[Clip]) -> list[Project]:
    voice = select_studio_voices().earliest("created_at")
    ad_credits = compute_ad_credits(TARGET_LENGTH_SEC, is_cloned_voice=False)
    return [
        Project(
            user=clip.user,
            product=clip.product,
            product_details=dump_dataclass(clip.product.details),
            voice=voice,
            target_length_sec=TARGET_LENGTH_SEC,
            variant_count=len(HOOK_BY_ANGLE),
            credits_charged=len(HOOK_BY_ANGLE) * ad_credits,
        )
        for clip in clips
    ]


def _create_ads(selections: list[ProjectClip], video_key: str) -> None:
    ads, segments = [], []
    for selection in selections:
        out_ms = min(selection.out_ms, TARGET_LENGTH_SEC * 1000 // SEGMENT_COUNT)
        for index, (angle, hook) in enumerate(HOOK_BY_ANGLE.items()):
            ad = Ad(
                project=selection.project,
                voice=selection.project.voice,
                index=index,
                angle=angle,
                hook=hook,
                state=AdState.READY,
                progress_percent=100,
                render_version=1,
                output_key=video_key,
                thumbnail_key=selection.clip.thumbnail_key,
                duration_ms=out_ms * SEGMENT_COUNT,
            )
            ads.append(ad)
            segments += [
                Segment(ad=ad, clip=selection.clip, order=order, in_ms=0, out_ms=out_ms)
                for order in range(SEGMENT_COUNT)
            ]
    Ad.objects.bulk_create(ads)
    Segment.objects.bulk_create(segments)


def _charge_projects(user: User, projects: list[Project]) -> None:
    """Give the history one entry per project, and leave the balance unchanged."""
    total_credits = sum(project.credits_charged for project in projects)
    credits.grant_credits(user.id, total_credits, LedgerReason.PURCHASE, uuid4())
    for project in projects:
        charge_project(project)
