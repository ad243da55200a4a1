"""Worker side of generation up to the render: script, takes and timeline."""

from dataclasses import asdict
from typing import cast

from core.enums import AdState, IngestState
from core.errors import ServiceError
from core.models import Ad, Clip, Job, Project
from core.serialization import load_dataclass
from core.services import rendering, speaking, timelines
from core.services.leases import MAX_ATTEMPT_COUNT, Heartbeat, hold_lease
from core.services.progress import StageProgress
from core.services.scripting import get_or_write_script
from core.services.snapshots import convert_take, create_snapshot
from engine.footage.types import ClipAnalysis, ClipProbe
from engine.timeline.planning.planner import plan_timeline
from engine.timeline.planning.types import PlanRequest, SelectedClip
from engine.timeline.types import TextStyleName, Timeline


def prepare_ad(job: Job, heartbeat: Heartbeat) -> None:
    """Each ad is prepared alone, so the first renders while the others are still being voiced."""
    ad = job.ad
    StageProgress(job, heartbeat, AdState.SCRIPTING).report_progress(0)
    request = _build_plan_request(ad.project)
    script = get_or_write_script(job, request)

    texts = [line.text for line in script.lines]
    takes = speaking.get_or_create_takes(
        job, texts, StageProgress(job, heartbeat, AdState.VOICING).report_progress
    )
    line_takes = [convert_take(takes[text]) for text in texts]
    timeline = plan_timeline(request, ad.index, script, line_takes)

    with hold_lease(job):
        ad = Ad.objects.get(id=ad.id)
        _save_planned_timeline(ad, timeline)
        rendering.queue_render(job, create_snapshot(ad))


def _build_plan_request(project: Project) -> PlanRequest:
    selections = project.clips.select_related("clip").filter(
        clip__deleted_at=None, clip__ingest_state=IngestState.READY
    )
    if not selections:
        is_interrupted = project.clips.filter(clip__attempt_count__gte=MAX_ATTEMPT_COUNT).exists()
        error_code = "worker_lost" if is_interrupted else "not_video"
        raise ServiceError(error_code, f"No clip of project {project.id} could be analysed.")
    clips = tuple(
        SelectedClip(
            clip_id=str(selection.clip_id),
            probe=load_dataclass(ClipProbe, selection.clip.probe),
            analysis=load_dataclass(ClipAnalysis, selection.clip.analysis),
            in_ms=selection.in_ms,
            out_ms=selection.out_ms,
            label=selection.clip.label,
            keep_original_sound=selection.keep_original_sound,
            is_talking=selection.is_talking,
            follow_product=selection.follow_product,
        )
        for selection in selections
    )
    subtitle_style = cast(TextStyleName, project.subtitle_style)
    return PlanRequest(
        clips=clips,
        variant_count=project.variant_count,
        target_length_sec=project.target_length_sec,
        subtitle_style=subtitle_style if project.include_subtitles else None,
        seed=project.id.int % 2**31,
    )


def _save_planned_timeline(ad: Ad, timeline: Timeline) -> None:
    ad.save_fields(
        state=AdState.RENDERING,
        script_approved=False,
        subtitle_style=timeline.subtitle_style,
        timeline_version=ad.timeline_version + 1,
        thumbnail_key=Clip.objects.get(id=timeline.segments[0].clip_id).thumbnail_key,
    )
    line_values = [
        {"id": line.id, "segment_id": line.segment_id, "role": line.role, "text": line.take.text}
        for line in timeline.voice_lines
    ]
    timelines.replace_timeline(ad, [asdict(segment) for segment in timeline.segments], line_values)
