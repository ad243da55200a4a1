from itertools import combinations, pairwise

import pytest

from engine.timeline.motion import compute_crop
from engine.timeline.planning.tests.builders import build_clip, plan_ad

OFF_CENTER_PRODUCT = {
    "focus_x": 0.75,
    "focus_y": 0.55,
    "focus_confidence": 0.8,
    "product_width": 0.22,
    "product_height": 0.6,
}


def build_landscape_clip(**choices):
    return build_clip(
        duration_ms=5000,
        size=(1920, 1080),
        get_measurements=lambda _: OFF_CENTER_PRODUCT,
        **choices,
    )


def list_crops(timeline):
    return [
        compute_crop(segment, 16 / 9, progress)
        for segment in timeline.segments
        for progress in (0, 1)
    ]


def test_repeated_range_gets_other_framing():
    timeline = plan_ad([build_clip(duration_ms=5000)])

    repeats = [
        (first.zoom, first.motion_preset) == (second.zoom, second.motion_preset)
        for first, second in combinations(timeline.segments, 2)
        if first.in_ms < second.out_ms and second.in_ms < first.out_ms
    ]
    assert set(repeats) == {False}


def test_consecutive_shots_of_one_clip_differ_in_zoom():
    timeline = plan_ad([build_clip(duration_ms=60_000)])

    assert all(first.zoom != second.zoom for first, second in pairwise(timeline.segments))


@pytest.mark.parametrize("seed", range(3))
def test_end_card_keeps_the_full_frame_when_footage_repeats(seed):
    timeline = plan_ad([build_clip(duration_ms=9000)], seed=seed)

    assert timeline.segments[-1].zoom == 1


def test_ai_zoom_aims_at_the_located_product():
    timeline = plan_ad([build_landscape_clip()])

    assert {(segment.focus_x, segment.focus_y) for segment in timeline.segments} == {(0.75, 0.55)}


def test_ai_zoom_is_off_when_no_product_was_located():
    timeline = plan_ad([build_clip()])

    assert {segment.focus_x for segment in timeline.segments} == {None}


def test_follow_product_keeps_the_product_whole():
    timeline = plan_ad([build_landscape_clip(follow_product=True)])

    assert all(crop.x <= 0.64 and crop.x + crop.width >= 0.86 for crop in list_crops(timeline))


def test_landscape_stays_inside_the_center_crop_without_follow_product():
    timeline = plan_ad([build_landscape_clip()])

    assert all(crop.x >= 0.34 and crop.x + crop.width <= 0.66 for crop in list_crops(timeline))
