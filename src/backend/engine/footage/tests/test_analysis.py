import math
from statistics import fmean

import cv2
import pytest

from engine.footage.tests.builders import analyze_frames, draw_product, draw_texture
from engine.time_range import TimeRange

LANDSCAPE = (320, 180)
PORTRAIT = (180, 320)


def average_samples(analysis, field):
    return fmean(getattr(sample, field) for sample in analysis.samples)


def move_camera(offsets):
    scene = draw_texture(width=400)
    return [scene[:, offset : offset + 180] for offset in offsets]


@pytest.mark.parametrize(
    "faulty_frame",
    [cv2.GaussianBlur(draw_texture(), (0, 0), 4), draw_texture() // 8, 240 + draw_texture() // 16],
    ids=["blurred", "dark", "overexposed"],
)
def test_faulty_frames_have_low_quality(tmp_path, faulty_frame):
    analysis = analyze_frames(tmp_path, [draw_texture()] * 16 + [faulty_frame] * 16)

    assert [sample.quality < 0.3 for sample in analysis.samples] == [False, False, True, True]


def test_single_black_frame_between_samples_is_found(tmp_path):
    frames = [draw_texture()] * 12 + [draw_texture() * 0] + [draw_texture()] * 20

    samples = analyze_frames(tmp_path, frames).samples

    assert [sample.time_ms for sample in samples if sample.exposure == 0] == [400]


def test_oscillating_camera_is_shake(tmp_path):
    frames = move_camera(round(50 + 10 * math.sin(index)) for index in range(45))

    assert average_samples(analyze_frames(tmp_path, frames), "shake") > 0.7


@pytest.mark.parametrize("field", ["shake", "motion"])
def test_steady_pan_is_neither_shake_nor_motion(tmp_path, field):
    frames = move_camera(range(0, 135, 3))

    assert average_samples(analyze_frames(tmp_path, frames), field) < 0.1


def test_object_moving_in_a_still_scene_is_motion(tmp_path):
    frames = [cv2.circle(draw_texture(), (90, 40 + 8 * index), 30, 255, -1) for index in range(30)]

    assert average_samples(analyze_frames(tmp_path, frames), "motion") > 0.4


def test_scene_cut_is_located_between_two_samples(tmp_path):
    frames = [draw_texture(seed=1)] * 30 + [draw_texture(seed=2)] * 30

    assert analyze_frames(tmp_path, frames).scene_cuts == (TimeRange(800, 1067),)


def test_dissolve_counts_as_a_scene_cut(tmp_path):
    first, second = draw_texture(seed=1), draw_texture(seed=2)
    dissolve = [cv2.addWeighted(first, 1 - step / 32, second, step / 32, 0) for step in range(32)]

    cuts = analyze_frames(tmp_path, [first] * 24 + dissolve + [second] * 24).scene_cuts

    assert [cut.start_ms for cut in cuts] == [800, 1067, 1333, 1600]


def test_fast_pan_is_not_a_scene_cut(tmp_path):
    assert analyze_frames(tmp_path, move_camera(range(0, 220, 4))).scene_cuts == ()


def test_product_position_is_followed_over_time(tmp_path):
    frames = [draw_product(LANDSCAPE, 0.3 + index / 80, (60, 80)) for index in range(33)]

    positions = [sample.focus_x for sample in analyze_frames(tmp_path, frames).samples]

    assert positions == pytest.approx([0.3, 0.4, 0.5, 0.6, 0.7], abs=0.02)


@pytest.mark.parametrize(
    ("frame_size", "center_x", "expected"),
    [(LANDSCAPE, 0.72, True), (LANDSCAPE, 0.52, False), (PORTRAIT, 0.72, False)],
)
def test_crop_warning_needs_a_product_outside_the_crop(tmp_path, frame_size, center_x, expected):
    frames = [draw_product(frame_size, center_x, (60, 80))] * 30

    assert analyze_frames(tmp_path, frames).is_product_cropped is expected


@pytest.mark.parametrize("frame", [draw_texture(), draw_texture() * 0 + 128], ids=["busy", "plain"])
def test_frame_without_a_subject_has_low_confidence(tmp_path, frame):
    assert analyze_frames(tmp_path, [frame] * 30).focus_confidence < 0.35


@pytest.mark.parametrize(("product_size", "expected"), [((40, 60), 0), ((160, 260), 1)])
def test_closeness_follows_the_size_of_the_product(tmp_path, product_size, expected):
    analysis = analyze_frames(tmp_path, [draw_product(PORTRAIT, 0.5, product_size)] * 30)

    assert round(average_samples(analysis, "closeness")) == expected
