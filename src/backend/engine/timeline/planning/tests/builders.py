"""Clips, scripts and takes for planner tests, without any media."""

from engine.footage.types import ClipAnalysis, ClipProbe, FrameSample
from engine.script.types import Script, ScriptLine
from engine.timeline.planning.planner import plan_timeline
from engine.timeline.planning.types import PlanRequest, SelectedClip
from engine.timeline.types import Take, WordTiming

WORD_DURATION_MS = 370
HOOK = ScriptLine("Still drinking cold tea?", "hook", "hook", overlay_text="Cold tea again?")
NAME_LINE = ScriptLine("Meet the Ember Flask.", "body", "product")
DETAIL_LINE = ScriptLine("The lid is solid bamboo.", "body", "detail")
USE_LINE = ScriptLine("It pours without a drip.", "body", "use")
LONG_LINE = ScriptLine("It keeps tea hot from the first train to the last meeting.", "body", "use")
CALL_TO_ACTION = ScriptLine("Tap the link for yours.", "call_to_action", "closing")
END_CARD_TEXT = "Ember Flask\n$24\nShop now"


def build_clip(
    clip_id="clip",
    duration_ms=20_000,
    *,
    size=(1080, 1920),
    get_measurements=lambda time_ms: {},
    scene_cuts=(),
    **choices,
):
    """`get_measurements` returns the FrameSample fields that differ from a good frame."""
    samples = tuple(
        FrameSample(time_ms, **get_measurements(time_ms))
        for time_ms in range(0, duration_ms, max(250, duration_ms // 90))
    )
    return SelectedClip(
        clip_id=clip_id,
        probe=ClipProbe(duration_ms, *size, has_audio=True),
        analysis=ClipAnalysis(samples, scene_cuts),
        **{"in_ms": 0, "out_ms": duration_ms, **choices},
    )


def build_clips(clip_count, duration_ms=20_000):
    return [build_clip(f"clip-{index}", duration_ms) for index in range(clip_count)]


def build_take(take_id, text):
    words = tuple(
        WordTiming(word, 40 + index * WORD_DURATION_MS, 40 + (index + 1) * WORD_DURATION_MS)
        for index, word in enumerate(text.split())
    )
    return Take(take_id, text, words[-1].end_ms + 200, words)


def plan_variants(
    clips, variant_count=5, target_length_sec=15, body=(NAME_LINE, DETAIL_LINE, USE_LINE), seed=0
):
    request = PlanRequest(tuple(clips), variant_count, target_length_sec, "pop", seed)
    script = Script("close_up", (HOOK, *body, CALL_TO_ACTION), END_CARD_TEXT)
    takes = [build_take(f"take-{index}", line.text) for index, line in enumerate(script.lines)]
    return [plan_timeline(request, index, script, takes) for index in range(variant_count)]


def plan_ad(clips, **options):
    return plan_variants(clips, variant_count=1, **options)[0]


def find_line_segment(timeline, line):
    """Return the segment with which `line` starts."""
    segments = {segment.id: segment for segment in timeline.segments}
    return next(
        segments[voice_line.segment_id]
        for voice_line in timeline.voice_lines
        if voice_line.take.text == line.text
    )


def find_overlapping_segments(timeline, start_ms, end_ms):
    return [
        segment
        for segment in timeline.segments
        if segment.in_ms < end_ms and start_ms < segment.out_ms
    ]
