from dataclasses import replace

import cv2
import numpy as np
import pytest
from pydantic import TypeAdapter

from engine.cache import DirectoryCache
from engine.errors import EngineError
from engine.footage.ingest import ingest_clip
from engine.footage.mezzanine import get_mezzanine_chunk, read_mezzanine_frames
from engine.footage.tests.builders import analyze_frames, draw_texture, ingest_frames
from engine.footage.types import ClipAnalysis
from engine.tests.media import build_clip_source, build_counter_video, build_video, read_counter


def ingest_file(path):
    return ingest_clip(build_clip_source(path), path.parent, DirectoryCache(path.parent / "cache"))


def build_long_video(path, keyframe_interval):
    options = ("-g", keyframe_interval, "-bf", "2")
    return build_video(path, duration_sec=50, size=(48, 48), frame_rate=0.5, output_options=options)


def read_cached_counters(source, cache):
    cached_source = replace(source, get_path=pytest.fail)
    frames = read_mezzanine_frames(cached_source, 0, source.probe.frame_count, cache)
    return [read_counter(frame.to_ndarray(format="gray")) for frame in frames]


def test_short_clip_gets_its_whole_mezzanine(tmp_path):
    source = build_clip_source(build_counter_video(tmp_path / "clip.mp4", frame_count=150))
    cache = DirectoryCache(tmp_path)

    ingest_clip(source, tmp_path, cache)

    assert read_cached_counters(source, cache) == list(range(150))


def test_chunk_from_an_earlier_attempt_does_not_shift_the_others(tmp_path):
    source = build_clip_source(build_counter_video(tmp_path / "clip.mp4", frame_count=150))
    cache = DirectoryCache(tmp_path)
    get_mezzanine_chunk(source, 0, cache)

    ingest_clip(source, tmp_path, cache)

    assert read_cached_counters(source, cache) == list(range(150))


def test_long_clip_gets_no_mezzanine(tmp_path):
    ingest_file(build_long_video(tmp_path / "clip.mp4", keyframe_interval=1000))

    assert not (tmp_path / "cache").exists()


def test_filmstrip_frames_are_evenly_spaced(tmp_path):
    result = ingest_file(build_counter_video(tmp_path / "clip.mp4", frame_count=128))

    tiles = np.hsplit(cv2.imread(result.filmstrip_path), result.filmstrip_frame_count)
    assert [read_counter(tile) for tile in tiles] == [8, 24, 40, 56, 72, 88, 104, 120]


def test_thumbnail_avoids_dark_frames(tmp_path):
    result = ingest_frames(tmp_path, [draw_texture() // 16] * 48 + [draw_texture()] * 12)

    assert cv2.imread(result.thumbnail_path).mean() > 100


def test_long_clip_is_sampled_at_its_keyframes(tmp_path):
    path = build_long_video(tmp_path / "clip.mp4", keyframe_interval=5)

    samples = ingest_file(path).analysis.samples

    assert [sample.time_ms for sample in samples] == [0, 10_000, 20_000, 30_000, 40_000]


def test_long_clip_with_one_keyframe_is_sampled_throughout(tmp_path):
    path = build_long_video(tmp_path / "clip.mp4", keyframe_interval=1000)

    assert len(ingest_file(path).analysis.samples) == 25


def test_clip_without_a_decodable_frame_is_refused(tmp_path):
    path = build_video(tmp_path / "clip.mp4", output_options=("-movflags", "+faststart"))
    source = build_clip_source(path)
    header, box_type, payload = path.read_bytes().partition(b"mdat")
    path.write_bytes(header + box_type + bytes(len(payload)))

    with pytest.raises(EngineError, match="not_video"):
        ingest_clip(source, tmp_path, DirectoryCache(tmp_path))


def test_analysis_survives_a_json_round_trip(tmp_path):
    analysis = analyze_frames(tmp_path, [draw_texture(seed=1)] * 15 + [draw_texture(seed=2)] * 15)
    adapter = TypeAdapter(ClipAnalysis)

    assert adapter.validate_json(adapter.dump_json(analysis, warnings="error")) == analysis
