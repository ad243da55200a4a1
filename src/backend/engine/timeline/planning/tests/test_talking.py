import pytest

from engine.errors import EngineError
from engine.timeline.arithmetic import compute_duration_ms, schedule_lines, schedule_segments
from engine.timeline.planning.talking import get_talking_duration_ms
from engine.timeline.planning.tests.builders import build_clip, plan_ad


def build_talking_clip(out_ms=8250):
    return build_clip("talk", in_ms=1010, out_ms=out_ms, keep_original_sound=True, is_talking=True)


def test_talking_clip_plays_once_and_whole():
    timeline = plan_ad([build_talking_clip(), build_clip()], target_length_sec=30)

    assert [
        (segment.in_ms, segment.out_ms, segment.speed, segment.is_talking)
        for segment in timeline.segments
        if segment.clip_id == "talk"
    ] == [(1010, 8250, 1, True)]


def test_voiceover_resumes_when_the_talking_clip_ends():
    timeline = plan_ad([build_talking_clip(), build_clip()], target_length_sec=30)

    (talking,) = (item for item in schedule_segments(timeline) if item.segment.is_talking)
    name_line, next_line = schedule_lines(timeline)[1:3]
    assert name_line.end_frame <= talking.start_frame
    assert next_line.start_frame == talking.end_frame


def test_talking_counts_towards_the_target_length():
    timeline = plan_ad([build_talking_clip(), build_clip()], target_length_sec=30)

    assert compute_duration_ms(timeline) == 30_000


def test_only_clip_is_muted_under_the_voiceover():
    timeline = plan_ad([build_talking_clip()])

    assert sum(segment.keep_original_sound for segment in timeline.segments) == 1


def test_talking_flag_without_original_sound_is_ignored():
    assert get_talking_duration_ms([build_clip(is_talking=True)], 15) == 0


def test_talking_that_leaves_no_time_for_the_voiceover_is_refused():
    with pytest.raises(EngineError, match="talking_too_long"):
        get_talking_duration_ms([build_talking_clip(out_ms=12_011)], 15)
