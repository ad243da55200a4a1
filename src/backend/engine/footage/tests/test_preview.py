from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import av

from engine.cache import DirectoryCache
from engine.footage import mezzanine
from engine.footage.preview import create_preview
from engine.footage.probe import probe_clip
from engine.footage.tests.builders import ROTATE_90, set_display_matrix
from engine.footage.types import ClipProbe
from engine.tests.media import build_clip_source, build_video


def build_preview(path):
    output_path = path.with_name("preview.mp4")
    create_preview(build_clip_source(path), DirectoryCache(path.parent / "cache"), output_path)
    return output_path


def test_preview_is_upright_and_phone_size(tmp_path):
    path = build_video(
        tmp_path / "clip.mp4", duration_sec=1, size=(1280, 720), color="red", tone_hz=440
    )

    preview_path = build_preview(set_display_matrix(path, ROTATE_90))

    assert probe_clip(preview_path) == ClipProbe(1000, width=540, height=960, has_audio=True)


def test_preview_has_a_keyframe_every_ten_frames(tmp_path):
    preview_path = build_preview(build_video(tmp_path / "clip.mp4", duration_sec=1))

    with av.open(str(preview_path)) as container:
        frames = list(container.decode(video=0))
    assert [index for index, frame in enumerate(frames) if frame.key_frame] == [0, 10, 20]


def test_preview_drops_the_recording_location(tmp_path):
    path = build_video(
        tmp_path / "clip.mp4", output_options=("-metadata", "location=+48.85+002.29/")
    )

    with av.open(str(build_preview(path))) as container:
        assert "location" not in container.metadata


def test_preview_of_a_short_clip_caches_its_whole_mezzanine(tmp_path):
    path = build_video(tmp_path / "clip.mp4", duration_sec=5, size=(64, 64))

    build_preview(path)

    chunk_names = sorted(chunk.name for chunk in (tmp_path / "cache").rglob("*.mp4"))
    assert chunk_names == ["000.mp4", "001.mp4", "002.mp4"]


def test_preview_and_render_at_once_convert_each_chunk_once(tmp_path, monkeypatch):
    source = build_clip_source(build_video(tmp_path / "clip.mp4", duration_sec=5, size=(64, 64)))
    cache = DirectoryCache(tmp_path)
    write_chunk = Mock(wraps=mezzanine.write_video)
    monkeypatch.setattr(mezzanine, "write_video", write_chunk)

    with ThreadPoolExecutor() as executor:
        preview = executor.submit(create_preview, source, cache, tmp_path / "preview.mp4")
        list(mezzanine.read_mezzanine_frames(source, 0, 150, cache))
        preview.result()

    assert write_chunk.call_count == 3


def test_preview_of_a_long_clip_caches_no_mezzanine(tmp_path):
    path = build_video(tmp_path / "clip.mp4", duration_sec=21, size=(64, 64))

    build_preview(path)

    assert list((tmp_path / "cache").rglob("*.mp4")) == []
