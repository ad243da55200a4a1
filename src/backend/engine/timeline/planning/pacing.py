"""Fit the spoken lines to the ad's length, by dropping lines or adding pauses."""

from collections.abc import Sequence
from dataclasses import replace

from engine.errors import EngineError
from engine.script.types import Script
from engine.timeline.arithmetic import convert_ms_to_frames, count_take_frames
from engine.timeline.limits import FRAME_RATE, LENGTH_TOLERANCE_PERCENT
from engine.timeline.planning.cuts import MAX_SHOT_FRAMES, MIN_SHOT_FRAMES
from engine.timeline.planning.types import LineSpan, PlanRequest
from engine.timeline.types import Take

# A body line is worth running over the target by this much.
ACCEPTED_EXCESS_PERCENT = 10
# The end card stays this long after the last word, where the length allows.
END_HOLD_FRAMES = 18


def plan_spans(request: PlanRequest, script: Script, takes: Sequence[Take]) -> list[LineSpan]:
    """Return spans that, with the talking clips, last the target length or slightly more."""
    talking_frames = sum(
        convert_ms_to_frames(clip.out_ms - clip.in_ms) for clip in request.clips if clip.has_speech
    )
    spans = [
        LineSpan(line, take, max(MIN_SHOT_FRAMES, count_take_frames(take.duration_ms)))
        for line, take in zip(script.lines, takes, strict=True)
    ]

    def count_remaining_frames(excess_percent: int) -> int:
        limit = request.target_length_sec * FRAME_RATE * (100 + excess_percent) // 100
        return limit - talking_frames - sum(span.frame_count for span in spans)

    while len(spans) > 3 and count_remaining_frames(ACCEPTED_EXCESS_PERCENT) < 0:
        del spans[-2]
    # The first body line names the product, so it goes only when the ad would be invalid.
    if len(spans) == 3 and count_remaining_frames(LENGTH_TOLERANCE_PERCENT) < 0:
        del spans[1]
    if count_remaining_frames(LENGTH_TOLERANCE_PERCENT) < 0:
        code = "talking_too_long" if talking_frames else "script_too_long"
        raise EngineError(code, f"speech exceeds target_length_sec {request.target_length_sec}")

    hold_frames = min(END_HOLD_FRAMES, count_remaining_frames(ACCEPTED_EXCESS_PERCENT))
    if spans[-1].frame_count <= MAX_SHOT_FRAMES - END_HOLD_FRAMES // 3:
        # A shorter hold keeps the end card on one shot.
        hold_frames = min(hold_frames, MAX_SHOT_FRAMES - spans[-1].frame_count)
    spans[-1] = _extend_span(spans[-1], max(0, hold_frames))
    return _distribute_pauses(spans, max(0, count_remaining_frames(0)))


def _distribute_pauses(spans: list[LineSpan], pause_frames: int) -> list[LineSpan]:
    """Divide `pause_frames` evenly among the body lines, or add them to the hook without any."""
    hook, *body, call_to_action = spans
    if not body:
        return [_extend_span(hook, pause_frames), call_to_action]
    frames_per_line, remainder = divmod(pause_frames, len(body))
    extended_body = [
        _extend_span(span, frames_per_line + (1 if index < remainder else 0))
        for index, span in enumerate(body)
    ]
    return [hook, *extended_body, call_to_action]


def _extend_span(span: LineSpan, frame_count: int) -> LineSpan:
    return replace(span, frame_count=span.frame_count + frame_count)
