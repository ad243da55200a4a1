import numpy as np
import pytest

from engine.footage.decoding import read_frames
from engine.footage.probe import probe_clip
from engine.footage.tests.builders import (
    MIRROR,
    ROTATE_90,
    ROTATE_180,
    ROTATE_270,
    TRANSPOSE,
    set_display_matrix,
)
from engine.tests.media import build_video, run_ffmpeg


def convert_first_frame(path):
    probe = probe_clip(path)
    (frame,) = read_frames(path, probe, (probe.width, probe.height), 0, 1)
    return frame


def convert_flat_color(directory, yuv, tags):
    """Return the Y, U and V to which a clip of one colour, tagged with `tags`, converts."""
    video_filter = f"lutyuv={yuv[0]}:{yuv[1]}:{yuv[2]}"
    path = build_video(
        directory / "clip.mp4",
        size=(64, 64),
        video_filter=video_filter,
        output_options=tags.split(),
    )
    return [bytes(plane)[0] for plane in convert_first_frame(path).planes]


@pytest.mark.parametrize(
    ("matrix", "expected_corners"),
    [
        (ROTATE_90, [[0, 0], [0, 1]]),
        (ROTATE_180, [[0, 0], [1, 0]]),
        (ROTATE_270, [[1, 0], [0, 0]]),
        (MIRROR, [[1, 0], [0, 0]]),
        (TRANSPOSE, [[0, 0], [1, 0]]),
    ],
)
def test_display_matrix_moves_the_top_right_corner(tmp_path, matrix, expected_corners):
    marker = "drawbox=160:0:20:20:white:fill"
    path = build_video(tmp_path / "clip.mp4", color="black", video_filter=marker)

    frame = convert_first_frame(set_display_matrix(path, matrix))

    corners = frame.to_ndarray(format="gray")[np.ix_([0, -1], [0, -1])]
    assert (corners > 128).tolist() == expected_corners


@pytest.mark.parametrize(("transfer", "luma"), [("smpte2084", 143), ("arib-std-b67", 180)])
def test_hdr_reference_white_becomes_near_white(tmp_path, transfer, luma):
    tags = f"-colorspace bt2020nc -color_primaries bt2020 -color_trc {transfer}"

    color = convert_flat_color(tmp_path, (luma, 128, 128), tags)

    assert color == pytest.approx([202, 128, 128], abs=2)


def test_bt601_red_becomes_bt709_red(tmp_path):
    color = convert_flat_color(tmp_path, (81, 90, 240), "-colorspace smpte170m")

    assert color == pytest.approx([63, 102, 240], abs=2)


def test_full_range_becomes_limited_range(tmp_path):
    color = convert_flat_color(tmp_path, (20, 128, 128), "-colorspace bt709 -color_range pc")

    assert color == pytest.approx([33, 128, 128], abs=1)


def test_first_video_track_is_used_when_a_larger_one_follows(tmp_path):
    first_path = build_video(tmp_path / "first.mp4", size=(64, 64), color="white")
    second_path = build_video(tmp_path / "second.mp4", color="black")
    path = tmp_path / "clip.mp4"
    run_ffmpeg("-i", first_path, "-i", second_path, "-map", "0", "-map", "1", "-c", "copy", path)

    assert convert_first_frame(path).to_ndarray(format="rgb24").min() > 250
