from itertools import pairwise

import pytest

from engine.time_range import TimeRange
from engine.timeline.planning.tests.builders import (
    CALL_TO_ACTION,
    DETAIL_LINE,
    NAME_LINE,
    USE_LINE,
    build_clip,
    build_clips,
    find_line_segment,
    find_overlapping_segments,
    plan_ad,
)


@pytest.mark.parametrize("fault", [{"sharpness": 0.05}, {"exposure": 0.1}, {"shake": 0.9}])
def test_bad_range_is_avoided(fault):
    clip = build_clip(get_measurements=lambda time_ms: fault if 4000 <= time_ms <= 9000 else {})

    timeline = plan_ad([clip], target_length_sec=30)

    assert find_overlapping_segments(timeline, 4000, 9000) == []


def test_no_shot_spans_a_scene_cut():
    clip = build_clip(scene_cuts=(TimeRange(7000, 7250),))

    timeline = plan_ad([clip], target_length_sec=30)

    assert find_overlapping_segments(timeline, 7000, 7250) == []


@pytest.mark.parametrize(("clip_count", "target_length_sec"), [(10, 15), (20, 30)])
def test_every_clip_appears_where_the_length_allows(clip_count, target_length_sec):
    timeline = plan_ad(build_clips(clip_count), target_length_sec=target_length_sec)

    assert len({segment.clip_id for segment in timeline.segments}) == clip_count


def test_one_second_clip_appears_among_long_ones():
    timeline = plan_ad([*build_clips(3), build_clip("short", 1000)])

    assert "short" in {segment.clip_id for segment in timeline.segments}


def test_black_clip_is_left_out():
    black_clip = build_clip("black", get_measurements=lambda _: {"exposure": 0})

    timeline = plan_ad([black_clip, build_clip("lit")])

    assert {segment.clip_id for segment in timeline.segments} == {"lit"}


@pytest.mark.parametrize("seed", range(5))
def test_no_range_repeats_while_footage_lasts(seed):
    timeline = plan_ad([build_clip(duration_ms=18_000)], seed=seed)

    segments = sorted(timeline.segments, key=lambda segment: segment.in_ms)
    assert all(first.out_ms <= second.in_ms for first, second in pairwise(segments))


@pytest.mark.parametrize(
    ("line", "expected_clip_id"),
    [(NAME_LINE, "full"), (DETAIL_LINE, "close"), (USE_LINE, "action")],
)
def test_line_gets_the_clip_that_fits_its_intent(line, expected_clip_id):
    clips = [
        build_clip("close", get_measurements=lambda _: {"closeness": 1}),
        build_clip("action", get_measurements=lambda _: {"closeness": 0.3, "motion": 1}),
        build_clip("full", get_measurements=lambda _: {"closeness": 0.3, "focus_confidence": 0.8}),
    ]

    timeline = plan_ad(clips)

    assert find_line_segment(timeline, line).clip_id == expected_clip_id


def test_end_card_shows_the_late_part_of_a_clip():
    assert plan_ad([build_clip(duration_ms=60_000)]).segments[-1].in_ms > 30_000


@pytest.mark.parametrize("label", ["The pour", "POURING", " drips "])
def test_line_gets_the_clip_whose_label_shares_its_words(label):
    clips = [*build_clips(4), build_clip("labeled", label=label)]

    timeline = plan_ad(clips)

    assert find_line_segment(timeline, USE_LINE).clip_id == "labeled"


def test_shot_list_labels_go_to_the_lines_of_their_intent():
    labels = ["Packaging", "Detail", "In use", "Whole product"]
    clips = [build_clip(label, label=label) for label in labels]

    timeline = plan_ad(clips)

    lines = (NAME_LINE, DETAIL_LINE, USE_LINE, CALL_TO_ACTION)
    clip_ids = [find_line_segment(timeline, line).clip_id for line in lines]
    assert clip_ids == ["Whole product", "Detail", "In use", "Packaging"]


def test_segments_keep_original_sound_as_chosen_per_clip():
    timeline = plan_ad([build_clip("kept", keep_original_sound=True), build_clip("muted")])

    choices = {(segment.clip_id, segment.keep_original_sound) for segment in timeline.segments}
    assert choices == {("kept", True), ("muted", False)}
