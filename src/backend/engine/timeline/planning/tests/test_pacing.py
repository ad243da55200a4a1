from itertools import pairwise

from engine.timeline.arithmetic import (
    compute_duration_ms,
    convert_ms_to_frames,
    schedule_lines,
    schedule_segments,
)
from engine.timeline.planning.tests.builders import LONG_LINE, NAME_LINE, build_clips, plan_ad


def test_short_script_is_spread_evenly_after_the_hook():
    timeline = plan_ad(build_clips(3), target_length_sec=30)

    lines = schedule_lines(timeline)
    pauses = [second.start_frame - first.end_frame for first, second in pairwise(lines)]
    assert pauses == [0, 197, 196, 196]


def test_short_script_gives_exactly_the_target_length():
    timeline = plan_ad(build_clips(3), target_length_sec=45)

    assert compute_duration_ms(timeline) == 45_000


def test_takes_that_are_too_long_lose_the_last_body_lines():
    timeline = plan_ad(build_clips(3), body=[NAME_LINE, *[LONG_LINE] * 5])

    take_ids = [line.take.id for line in timeline.voice_lines]
    assert take_ids == ["take-0", "take-1", "take-2", "take-3", "take-7"]


def test_no_cut_falls_inside_a_word():
    timeline = plan_ad(build_clips(3), target_length_sec=30, body=[NAME_LINE, *[LONG_LINE] * 5])

    cut_frames = {scheduled.start_frame for scheduled in schedule_segments(timeline)}
    word_frames = {
        scheduled.start_frame + frame
        for scheduled in schedule_lines(timeline)
        for word in scheduled.line.take.words
        for frame in range(
            convert_ms_to_frames(word.start_ms) + 1, convert_ms_to_frames(word.end_ms)
        )
    }
    assert cut_frames & word_frames == set()
