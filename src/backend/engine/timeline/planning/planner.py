"""Turn the selected clips, a script and its takes into one variant's timeline."""

import uuid
from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from engine.footage.analysis.summary import MIN_FOCUS_CONFIDENCE, summarize_focus
from engine.script.types import Script
from engine.timeline.arithmetic import convert_frames_to_ms
from engine.timeline.limits import FRAME_RATE
from engine.timeline.planning.cuts import plan_slots
from engine.timeline.planning.framing import ShotContent, choose_framings
from engine.timeline.planning.openings import Opening, plan_openings
from engine.timeline.planning.overlays import choose_overlay_position, get_overlay_text
from engine.timeline.planning.pacing import plan_spans
from engine.timeline.planning.shots import select_shots
from engine.timeline.planning.talking import distribute_talking_clips, list_voiceover_clips
from engine.timeline.planning.types import PlanRequest, SelectedClip, Shot, Slot
from engine.timeline.types import Segment, Take, Timeline, VoiceLine

# The preferred shot length of each variant, so that their rhythms differ.
VARIANT_SHOT_FRAMES = (60, 52, 68, 56, 64)
SPEED_STEPS_PER_UNIT = 20


def plan_timeline(
    request: PlanRequest, variant_index: int, script: Script, takes: Sequence[Take]
) -> Timeline:
    """Plan one variant from one take per script line. Equal arguments give equal timelines.

    Body lines that do not fit the length are left out. Raises `EngineError` with code
    talking_too_long or script_too_long when even the hook and the call to action do not fit.
    """
    generator = np.random.default_rng([abs(request.seed), variant_index])
    clips = list_voiceover_clips(request.clips)
    opening = plan_openings(request)[variant_index]
    spans = plan_spans(request, script, takes)
    shot_frames = VARIANT_SHOT_FRAMES[variant_index % len(VARIANT_SHOT_FRAMES)]
    slots = plan_slots(spans, clips, opening.shot, shot_frames)
    shots = select_shots(slots, clips, opening.shot, generator)
    voiceover_segments = _build_voiceover_segments(slots, shots, script, opening, generator)
    talking_clips = distribute_talking_clips(request.clips, len(spans))

    def build_id(kind: str, index: int) -> str:
        name = f"{request.seed}/{variant_index}/{takes[0].id}/{kind}/{index}"
        return str(uuid.uuid5(uuid.NAMESPACE_OID, name))

    segments: list[Segment] = []
    voice_lines: list[VoiceLine] = []
    for slot, segment in zip(slots, voiceover_segments, strict=True):
        if slot.offset == 0:
            for clip in talking_clips[len(voice_lines)]:
                segment_id = build_id("segment", len(segments))
                segments.append(replace(_build_talking_segment(clip), id=segment_id))
            line_id = build_id("line", len(voice_lines))
            segment_id = build_id("segment", len(segments))
            voice_lines.append(VoiceLine(line_id, segment_id, slot.span.line.role, slot.span.take))
        segments.append(replace(segment, id=build_id("segment", len(segments))))
    return Timeline(tuple(segments), tuple(voice_lines), request.subtitle_style)


def _build_voiceover_segments(
    slots: Sequence[Slot],
    shots: Sequence[Shot],
    script: Script,
    opening: Opening,
    generator: np.random.Generator,
) -> list[Segment]:
    """Return one framed segment per slot, with its overlay positioned."""
    unframed_segments, contents = [], []
    for slot, shot in zip(slots, shots, strict=True):
        segment = _build_voiceover_segment(slot, shot, script)
        focus = summarize_focus(shot.clip.get_samples(segment.in_ms, segment.out_ms))
        unframed_segments.append(segment)
        contents.append(
            ShotContent(focus, shot.clip.probe.aspect_ratio, slot.span.line.shot_intent)
        )

    framed_segments = choose_framings(
        unframed_segments, contents, opening.motion_presets, generator
    )
    segments: list[Segment] = []
    for segment, content in zip(framed_segments, contents, strict=True):
        position = choose_overlay_position(segment, content, segments[-1] if segments else None)
        segments.append(replace(segment, overlay_position=position))
    return segments


def _build_segment(clip: SelectedClip, in_ms: int, out_ms: int) -> Segment:
    """Return a muted segment without an id, with AI zoom on where the product was located."""
    focus = summarize_focus(clip.get_samples(in_ms, out_ms))
    segment = Segment("", clip.clip_id, in_ms, out_ms, follow_product=clip.follow_product)
    if focus.confidence >= MIN_FOCUS_CONFIDENCE:
        return replace(segment, focus_x=focus.x, focus_y=focus.y)
    if clip.follow_product:
        return replace(segment, focus_x=clip.analysis.focus_x, focus_y=clip.analysis.focus_y)
    return segment


def _build_talking_segment(clip: SelectedClip) -> Segment:
    segment = _build_segment(clip, clip.in_ms, clip.out_ms)
    return replace(segment, keep_original_sound=True, is_talking=True)


def _build_voiceover_segment(slot: Slot, shot: Shot, script: Script) -> Segment:
    speed = SPEED_STEPS_PER_UNIT * len(shot.frames) // slot.frame_count / SPEED_STEPS_PER_UNIT
    in_ms = convert_frames_to_ms(shot.frames.start)
    out_ms = round((shot.frames.start + slot.frame_count * speed) * 1000 / FRAME_RATE)
    return replace(
        _build_segment(shot.clip, in_ms, out_ms),
        speed=speed,
        keep_original_sound=shot.clip.is_audible and not shot.clip.has_speech,
        overlay_text=get_overlay_text(slot, script),
    )
