"""Turn the selected clips, a script and its takes into one variant's timeline."""

import uuid
from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from engine.footage.analysis.summary import MIN_FOCUS_CONFIDENCE, summarize_focus
from engine.script.types import Script
from engine.timeline.arithmetic import convert_frames_to_ms, convert_ms_to_frames
from engine.timeline.limits import FRAME_RATE, MAX_OVERLAY_LENGTH
from engine.timeline.planning.cuts import plan_slots
from engine.timeline.planning.framing import ShotContent, choose_framing
from engine.timeline.planning.openings import ALL_PRESETS, plan_openings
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
    talking_clips = distribute_talking_clips(request.clips, len(spans))

    def build_id(kind: str, index: int) -> str:
        name = f"{request.seed}/{variant_index}/{takes[0].id}/{kind}/{index}"
        return str(uuid.uuid5(uuid.NAMESPACE_OID, name))

    segments: list[Segment] = []
    voice_lines: list[VoiceLine] = []
    for index, (slot, shot) in enumerate(zip(slots, shots, strict=True)):
        line = slot.span.line
        if slot.offset == 0:
            for clip in talking_clips[len(voice_lines)]:
                segments.append(_build_talking_segment(build_id("segment", len(segments)), clip))
            line_id = build_id("line", len(voice_lines))
            segment_id = build_id("segment", len(segments))
            voice_lines.append(VoiceLine(line_id, segment_id, line.role, slot.span.take))

        segment = _build_voiceover_segment(build_id("segment", len(segments)), slot, shot, script)
        focus = summarize_focus(shot.clip.get_samples(segment.in_ms, segment.out_ms))
        content = ShotContent(focus, shot.clip.probe.aspect_ratio, line.shot_intent)
        presets = opening.motion_presets[index : index + 1] or ALL_PRESETS
        segments.append(choose_framing(segment, content, presets, segments, generator))
    return Timeline(tuple(segments), tuple(voice_lines), request.subtitle_style)


def _build_segment(segment_id: str, clip: SelectedClip, in_ms: int, out_ms: int) -> Segment:
    """Return a muted segment, with AI zoom on where the product was located."""
    focus = summarize_focus(clip.get_samples(in_ms, out_ms))
    segment = Segment(segment_id, clip.clip_id, in_ms, out_ms, follow_product=clip.follow_product)
    if focus.confidence >= MIN_FOCUS_CONFIDENCE:
        return replace(segment, focus_x=focus.x, focus_y=focus.y)
    if clip.follow_product:
        return replace(segment, focus_x=clip.analysis.focus_x, focus_y=clip.analysis.focus_y)
    return segment


def _build_talking_segment(segment_id: str, clip: SelectedClip) -> Segment:
    segment = _build_segment(segment_id, clip, clip.in_ms, clip.out_ms)
    return replace(segment, keep_original_sound=True, is_talking=True)


def _build_voiceover_segment(segment_id: str, slot: Slot, shot: Shot, script: Script) -> Segment:
    speed = SPEED_STEPS_PER_UNIT * len(shot.frames) // slot.frame_count / SPEED_STEPS_PER_UNIT
    in_ms = convert_frames_to_ms(shot.frames.start)
    out_ms = round((shot.frames.start + slot.frame_count * speed) * 1000 / FRAME_RATE)
    return replace(
        _build_segment(segment_id, shot.clip, in_ms, out_ms),
        speed=speed,
        keep_original_sound=shot.clip.is_audible and not shot.clip.has_speech,
        overlay_text=_get_overlay_text(slot, script)[:MAX_OVERLAY_LENGTH] or None,
    )


def _get_overlay_text(slot: Slot, script: Script) -> str:
    """The end card stays to the last frame; other overlays stay while their line is spoken."""
    line, words = slot.span.line, slot.span.take.words
    if line.role == "call_to_action":
        return script.end_card_text
    if slot.offset > max((convert_ms_to_frames(word.start_ms) for word in words), default=0):
        return ""
    return line.overlay_text or (line.text if line.role == "hook" else "")
