import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from engine.time_range import TimeRange
from engine.timeline.arithmetic import count_segment_frames
from engine.timeline.issues import find_timeline_issues
from engine.timeline.planning.tests.builders import (
    DETAIL_LINE,
    LONG_LINE,
    NAME_LINE,
    USE_LINE,
    build_clip,
    build_clips,
    plan_variants,
)

TARGET_LENGTHS_SEC = [15, 30, 45, 60]
deterministic_settings = settings(max_examples=12, derandomize=True, deadline=None, database=None)


@st.composite
def draw_clip(draw, clip_id, min_trim_ms):
    duration_ms = draw(st.integers(max(1000, min_trim_ms), 4000) | st.integers(4000, 180_000))
    in_ms = draw(st.integers(0, duration_ms - min_trim_ms))
    blur_start_ms = draw(st.integers(0, duration_ms))
    cut_ms = draw(st.integers(0, duration_ms))
    return build_clip(
        clip_id,
        duration_ms,
        in_ms=in_ms,
        out_ms=draw(st.integers(in_ms + min_trim_ms, duration_ms)),
        label=draw(st.sampled_from(["", "The pour", "Lid"])),
        scene_cuts=(TimeRange(cut_ms, cut_ms + 250),),
        get_measurements=lambda time_ms: {"sharpness": float(time_ms < blur_start_ms)},
    )


@st.composite
def draw_project(draw, min_trim_ms=500):
    clip_ids = [f"clip-{index}" for index in range(draw(st.integers(1, 6)))]
    lines = st.sampled_from([NAME_LINE, DETAIL_LINE, USE_LINE, LONG_LINE])
    return {
        "clips": [draw(draw_clip(clip_id, min_trim_ms)) for clip_id in clip_ids],
        "variant_count": draw(st.integers(1, 5)),
        "target_length_sec": draw(st.sampled_from(TARGET_LENGTHS_SEC)),
        "body": draw(st.lists(lines, max_size=20)),
        "seed": draw(st.integers(0, 2**32)),
    }


def list_segments(timelines):
    return [segment for timeline in timelines for segment in timeline.segments]


def list_issues(timelines, clips, target_length_sec):
    durations_ms = {clip.clip_id: clip.probe.duration_ms for clip in clips}
    return [
        issue
        for timeline in timelines
        for issue in find_timeline_issues(timeline, target_length_sec, durations_ms)
    ]


@deterministic_settings
@given(draw_project())
def test_every_planned_timeline_can_be_rendered(project):
    timelines = plan_variants(**project)

    assert list_issues(timelines, project["clips"], project["target_length_sec"]) == []


@deterministic_settings
@given(draw_project())
def test_segments_stay_inside_the_trims(project):
    clips = {clip.clip_id: clip for clip in project["clips"]}

    timelines = plan_variants(**project)

    for segment in list_segments(timelines):
        clip = clips[segment.clip_id]
        assert clip.in_ms <= segment.in_ms < segment.out_ms <= clip.out_ms


@deterministic_settings
@given(draw_project())
def test_segments_play_at_half_to_full_speed(project):
    timelines = plan_variants(**project)

    assert all(0.5 <= segment.speed <= 1 for segment in list_segments(timelines))


@deterministic_settings
@given(draw_project(min_trim_ms=2000))
def test_shots_last_one_to_three_seconds(project):
    timelines = plan_variants(**project)

    for timeline in timelines:
        assert all(30 <= count_segment_frames(segment) <= 90 for segment in timeline.segments)


@deterministic_settings
@given(draw_project())
def test_variants_differ_in_their_sequence_of_camera_moves(project):
    timelines = plan_variants(**project)

    sequences = {
        tuple(segment.motion_preset for segment in timeline.segments[:2]) for timeline in timelines
    }
    assert len(sequences) == project["variant_count"]


@pytest.mark.parametrize("target_length_sec", TARGET_LENGTHS_SEC)
@pytest.mark.parametrize(("clip_count", "duration_ms"), [(1, 1000), (20, 180_000)])
def test_least_and_most_footage_give_valid_differing_ads(
    clip_count, duration_ms, target_length_sec
):
    clips = build_clips(clip_count, duration_ms)

    timelines = plan_variants(clips, target_length_sec=target_length_sec)

    openings = [timeline.segments[0] for timeline in timelines]
    assert list_issues(timelines, clips, target_length_sec) == []
    assert len({(segment.clip_id, segment.in_ms) for segment in openings}) == 5
