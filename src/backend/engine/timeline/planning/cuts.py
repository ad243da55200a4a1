"""Divide each line's span into shots of 1 to 3 s, cut between words."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from engine.timeline.arithmetic import convert_ms_to_frames
from engine.timeline.cues import build_cues
from engine.timeline.limits import FRAME_RATE, MIN_SEGMENT_DURATION_MS, MIN_SPEED
from engine.timeline.planning.types import LineSpan, SelectedClip, Shot, Slot

MIN_SHOT_FRAMES = FRAME_RATE
MAX_SHOT_FRAMES = 3 * FRAME_RATE
# The pace of an ad that has more clips than it can show.
FAST_SHOT_FRAMES = 42
PACE_STEP_FRAMES = 4
# The end card takes longer to read than a subtitle.
END_CARD_LENGTH_FACTOR = 1.5

# Costs, on a scale where 1 is a shot of twice the preferred length.
MID_CUE_COST = 0.08
SLOW_MOTION_COST = 2
MID_WORD_COST = 20
SHORT_SHOT_COST = 50

Costs = NDArray[np.float64]


def plan_slots(
    spans: Sequence[LineSpan], clips: Sequence[SelectedClip], opening: Shot, preferred_frames: int
) -> list[Slot]:
    """Cut about every `preferred_frames`, or faster where that lets all of `clips` appear."""
    longest_frames = max(len(clip.frames) for clip in clips)

    def divide_spans(shot_frames: int) -> list[Slot]:
        costs = _compute_length_costs(shot_frames, longest_frames)
        opening_costs = _compute_length_costs(shot_frames, len(opening.frames))
        closing_costs = _compute_length_costs(shot_frames * END_CARD_LENGTH_FACTOR, longest_frames)
        hook, *body, call_to_action = spans
        return [
            *_divide_span(hook, opening_costs, costs),
            *(slot for span in body for slot in _divide_span(span, costs, costs)),
            *_divide_span(call_to_action, closing_costs, closing_costs),
        ]

    other_clips = [clip for clip in clips if clip is not opening.clip]
    for shot_frames in range(preferred_frames, MIN_SHOT_FRAMES // 2, -PACE_STEP_FRAMES):
        slots = divide_spans(shot_frames)
        if _can_show_all(other_clips, slots[1:]):
            return slots
    return divide_spans(FAST_SHOT_FRAMES)


def can_fill_slot(clip: SelectedClip, slot: Slot) -> bool:
    return len(clip.frames) >= slot.frame_count * MIN_SPEED


def _can_show_all(clips: Sequence[SelectedClip], slots: Sequence[Slot]) -> bool:
    sorted_clips = sorted(clips, key=lambda clip: len(clip.frames))
    sorted_slots = sorted(slots, key=lambda slot: slot.frame_count)
    return len(slots) >= len(clips) and all(map(can_fill_slot, sorted_clips, sorted_slots))


def _compute_length_costs(preferred_frames: float, source_frames: int) -> Costs:
    """Return the cost of each shot length, when `source_frames` of footage are available."""
    lengths = np.arange(MAX_SHOT_FRAMES + 1)
    costs: Costs = (lengths / preferred_frames - 1) ** 2
    costs += SLOW_MOTION_COST * np.maximum(lengths / source_frames - 1, 0)
    costs[:MIN_SHOT_FRAMES] += SHORT_SHOT_COST
    costs[: convert_ms_to_frames(MIN_SEGMENT_DURATION_MS)] = np.inf
    costs[lengths * MIN_SPEED > source_frames] = np.inf
    return costs


def _compute_cut_costs(span: LineSpan) -> Costs:
    """Return the cost of a cut before each frame. It is free where the subtitle changes too."""
    costs = np.zeros(span.frame_count + 1)
    for cue in build_cues(span.take.words):
        costs[_get_inner_frames(cue.start_ms, cue.end_ms)] = MID_CUE_COST
    for word in span.take.words:
        costs[_get_inner_frames(word.start_ms, word.end_ms)] = MID_WORD_COST
    return costs


def _get_inner_frames(start_ms: int, end_ms: int) -> slice:
    return slice(convert_ms_to_frames(start_ms) + 1, convert_ms_to_frames(end_ms))


def _divide_span(span: LineSpan, first_length_costs: Costs, length_costs: Costs) -> list[Slot]:
    """Find the cuts with the lowest total cost, by dynamic programming over frames."""
    cut_costs = _compute_cut_costs(span)
    total_costs = np.zeros(span.frame_count + 1)
    last_lengths = [0]
    for end in range(1, span.frame_count + 1):
        lengths = np.arange(1, min(end, MAX_SHOT_FRAMES) + 1)
        candidates = total_costs[end - lengths] + length_costs[lengths]
        if end <= MAX_SHOT_FRAMES:
            candidates[-1] = first_length_costs[end]
        total_costs[end] = candidates.min() + cut_costs[end]
        last_lengths.append(int(lengths[candidates.argmin()]))

    slots = []
    end = span.frame_count
    while end:
        slots.append(Slot(span, offset=end - last_lengths[end], frame_count=last_lengths[end]))
        end -= last_lengths[end]
    return slots[::-1]
