"""Each editor tool that changes the picture, measured in the rendered file."""

import numpy as np
import pytest

from engine.footage.mezzanine import read_mezzanine_frames
from engine.render.frames import compose_frames, get_planes
from engine.render.plan import plan_segments
from engine.render.tests.measurements import find_marker, read_counters
from engine.tests.media import read_frame
from engine.timeline.tests.builders import build_segment
from engine.timeline.types import Timeline


def build_counter_segment(in_ms, out_ms, **fields):
    return build_segment(clip_id="counter", in_ms=in_ms, out_ms=out_ms, **fields)


def test_trim_shows_exactly_the_frames_between_in_and_out(render_segments, ad_path):
    render_segments(build_counter_segment(1800, 2300))

    assert read_counters(ad_path) == list(range(54, 69))


def test_split_neither_drops_nor_repeats_a_frame(render_segments, ad_path):
    render_segments(build_counter_segment(0, 520), build_counter_segment(520, 1020))

    assert read_counters(ad_path) == list(range(31))


def test_reordered_segments_play_in_list_order(render_segments, ad_path):
    render_segments(build_counter_segment(2000, 2500), build_counter_segment(0, 500))

    assert read_counters(ad_path) == [*range(60, 75), *range(15)]


def test_deleted_segment_leaves_the_ad(render_segments, ad_path):
    kept_segment = build_counter_segment(1000, 1500)
    render_segments(build_counter_segment(0, 500), kept_segment)

    result = render_segments(kept_segment)

    assert result.duration_ms == 500
    assert read_counters(ad_path) == list(range(30, 45))


def test_added_clip_extends_the_ad(render_segments, ad_path):
    render_segments(build_segment())

    result = render_segments(build_segment(), build_counter_segment(1000, 1500))

    assert result.duration_ms == 1000
    assert read_counters(ad_path)[15:] == list(range(30, 45))


def test_replaced_clip_is_shown_instead_of_the_cached_one(render_segments, ad_path):
    render_segments(build_segment(clip_id="clip"))

    render_segments(build_segment(clip_id="counter"))

    assert read_counters(ad_path) == list(range(15))


def test_double_speed_shows_every_second_frame(render_segments, ad_path):
    render_segments(build_counter_segment(0, 1000, speed=2))

    assert read_counters(ad_path) == list(range(0, 30, 2))


def test_half_speed_shows_every_frame_twice(render_segments, ad_path):
    render_segments(build_counter_segment(0, 267, speed=0.5))

    assert read_counters(ad_path) == [0, 0, 1, 1, 2, 2, 3, 3, 4, 4, 5, 5, 6, 6, 7, 7]


@pytest.mark.parametrize(
    ("motion_preset", "expected_first_marker", "expected_last_marker"),
    [
        ("none", (756, 120), (756, 120)),
        ("slowZoomIn", (760, 122), (786, 137)),
        ("zoomOut", (795, 142), (760, 122)),
        ("pan", (847, 134), (717, 134)),
    ],
)
def test_motion_preset_moves_and_scales_the_picture(
    render_segments, ad_path, motion_preset, expected_first_marker, expected_last_marker
):
    render_segments(build_segment(clip_id="marker", motion_preset=motion_preset))

    assert find_marker(read_frame(ad_path, 0)) == pytest.approx(expected_first_marker, abs=2)
    assert find_marker(read_frame(ad_path, 14)) == pytest.approx(expected_last_marker, abs=2)


def test_ai_zoom_enlarges_the_focus_without_moving_it(render_segments, ad_path):
    segment = build_segment(clip_id="marker", motion_preset="slowZoomIn", focus_x=0.7, focus_y=0.5)

    render_segments(segment)

    assert find_marker(read_frame(ad_path, 14)) == pytest.approx((756, 137), abs=2)


def test_base_zoom_frames_the_focus(render_segments, ad_path):
    render_segments(build_segment(clip_id="marker", zoom=1.5, focus_x=0.7, focus_y=0.5))

    assert find_marker(read_frame(ad_path)) == pytest.approx((594, 180), abs=2)


def test_landscape_is_centre_cropped_even_if_that_loses_the_focus(render_segments, ad_path):
    render_segments(build_segment(clip_id="landscape", focus_x=0.8, focus_y=0.5))

    assert read_frame(ad_path).max() < 60


def test_follow_product_centres_the_crop_on_the_focus(render_segments, ad_path):
    segment = build_segment(clip_id="landscape", focus_x=0.8, focus_y=0.5, follow_product=True)

    render_segments(segment)

    assert find_marker(read_frame(ad_path)) == pytest.approx((540, 120), abs=2)


def test_slow_zoom_has_no_jitter(sources, cache):
    segment = build_segment(clip_id="marker", out_ms=1000, motion_preset="slowZoomIn")
    [plan] = plan_segments(Timeline((segment,)), sources)
    source_frames = read_mezzanine_frames(sources["marker"], 0, 30, cache)

    rows = [get_planes(frame)[0][960] * 1.0 for frame in compose_frames(plan, source_frames)]

    centers = np.array([np.average(range(1080), weights=row - row[0]) for row in rows])
    smooth_path = np.polynomial.Polynomial.fit(range(30), centers, deg=3)
    assert np.abs(centers - smooth_path(np.arange(30))).max() < 0.1
