import numpy as np
import pytest
import soundfile

from engine.cache import DirectoryCache
from engine.render.ad import render_ad
from engine.render.tests.measurements import build_sine
from engine.tests.media import (
    build_clip_source,
    build_counter_video,
    build_video,
    build_video_from_frames,
)
from engine.timeline.types import Timeline


def build_marker_video(path, width, marker_x):
    """Write a dark clip, 320 pixels high, with a white 20-pixel square at half its height."""
    frame = np.full((320, width), 40, np.uint8)
    frame[150:170, marker_x - 10 : marker_x + 10] = 255
    return build_video_from_frames(path, [frame] * 30)


@pytest.fixture(scope="session")
def sources(tmp_path_factory):
    directory = tmp_path_factory.mktemp("clips")
    location = ("-metadata", "location=+48.85+002.29/")
    noise = np.random.default_rng(1).integers(0, 256, (30, 480, 270), np.uint8)
    paths = [
        build_video(directory / "clip.mp4", color="gray", tone_hz=1000, output_options=location),
        build_counter_video(directory / "counter.mp4"),
        build_marker_video(directory / "marker.mp4", width=180, marker_x=126),
        build_marker_video(directory / "landscape.mp4", width=560, marker_x=448),
        build_video_from_frames(directory / "noise.mp4", noise),
    ]
    return {path.stem: build_clip_source(path, path.stem) for path in paths}


@pytest.fixture(scope="session")
def take_paths(tmp_path_factory):
    """Two 400 ms tones at the level of a mastered take."""
    directory = tmp_path_factory.mktemp("takes")
    for take_id, frequency_hz in {"take": 300, "retake": 500}.items():
        soundfile.write(directory / f"{take_id}.wav", build_sine(frequency_hz, 0.4, 0.22), 48_000)
    return {path.stem: path for path in directory.iterdir()}


@pytest.fixture
def cache(tmp_path):
    return DirectoryCache(tmp_path / "cache")


@pytest.fixture
def ad_path(tmp_path):
    return tmp_path / "ad.mp4"


@pytest.fixture
def render_segments(sources, take_paths, cache, ad_path):
    """Return a function that renders a timeline of the given segments to `ad_path`."""
    return lambda *segments, **timeline_fields: render_ad(
        Timeline(segments, **timeline_fields), sources, take_paths, cache, ad_path
    )
