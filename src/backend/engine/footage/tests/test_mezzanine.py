from dataclasses import replace

import pytest

from engine.cache import DirectoryCache
from engine.errors import EngineError
from engine.footage.mezzanine import get_mezzanine_size, read_mezzanine_frames
from engine.footage.types import ClipProbe
from engine.tests.media import build_clip_source, build_counter_video, read_counter


def read_counters(source, start_frame, end_frame, directory):
    frames = read_mezzanine_frames(source, start_frame, end_frame, DirectoryCache(directory))
    return [read_counter(frame.to_ndarray(format="gray")) for frame in frames]


@pytest.mark.parametrize(
    ("name", "options"),
    [
        ("one-gop.mp4", ()),
        ("open-gop.mp4", ("-bf", "3", "-x264-params", "open-gop=1:keyint=31:scenecut=0")),
        ("late-start.mp4", ("-g", "25", "-output_ts_offset", "5")),
        ("fragmented.mp4", ("-g", "25", "-bf", "2", "-movflags", "frag_keyframe+empty_moov")),
        ("no-index.mkv", ("-g", "25", "-live", "1")),
    ],
)
def test_frames_are_exact_across_chunk_borders(tmp_path, name, options):
    path = build_counter_video(tmp_path / name, frame_count=140, output_options=options)

    counters = read_counters(build_clip_source(path), 37, 130, tmp_path)

    assert counters == list(range(37, 130))


@pytest.mark.parametrize(
    ("frame_rate", "expected"), [(60, [116, 118, 120, 122, 124]), (24, [46, 47, 48, 49, 49])]
)
def test_other_frame_rates_are_resampled_to_30(tmp_path, frame_rate, expected):
    path = build_counter_video(tmp_path / "clip.mp4", frame_count=140, frame_rate=frame_rate)

    assert read_counters(build_clip_source(path), 58, 63, tmp_path) == expected


def test_gap_in_a_variable_rate_clip_holds_the_previous_frame(tmp_path):
    options = ("-vf", "select='not(between(n,50,61))'", "-fps_mode", "vfr")
    path = build_counter_video(tmp_path / "clip.mp4", output_options=options)

    assert read_counters(build_clip_source(path), 59, 64, tmp_path) == [49, 49, 49, 62, 63]


def test_last_frame_is_held_past_the_end(tmp_path):
    source = build_clip_source(build_counter_video(tmp_path / "clip.mp4", frame_count=60))

    assert read_counters(source, 58, 62, tmp_path) == [58, 59, 59, 59]


def test_only_the_requested_chunks_are_created(tmp_path):
    source = build_clip_source(build_counter_video(tmp_path / "clip.mp4", frame_count=200))

    read_counters(source, 60, 120, tmp_path)

    assert [path.name for path in (tmp_path / "clips").rglob("*.mp4")] == ["001.mp4"]


def test_cached_chunk_does_not_need_the_original(tmp_path):
    source = build_clip_source(build_counter_video(tmp_path / "clip.mp4"))
    read_counters(source, 0, 1, tmp_path)

    counters = read_counters(replace(source, get_path=pytest.fail), 5, 7, tmp_path)

    assert counters == [5, 6]


def test_decoder_does_not_follow_a_playlist(tmp_path):
    source = build_clip_source(build_counter_video(tmp_path / "other.mp4"))
    playlist_path = tmp_path / "clip.mp4"
    playlist_path.write_text("ffconcat version 1.0\nfile other.mp4\n")

    with pytest.raises(EngineError, match="not_video"):
        read_counters(replace(source, get_path=lambda: playlist_path), 0, 1, tmp_path)


@pytest.mark.parametrize(
    ("size", "expected"),
    [((2160, 3840), (1296, 2304)), ((1920, 1080), (1920, 1080)), ((161, 121), (160, 120))],
)
def test_size_is_bounded_even_and_never_upscaled(size, expected):
    assert get_mezzanine_size(ClipProbe(1000, *size, has_audio=False)) == expected
