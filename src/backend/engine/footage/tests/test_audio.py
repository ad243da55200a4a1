import numpy as np
import pytest

from engine.cache import DirectoryCache
from engine.footage.audio import read_clip_audio
from engine.tests.media import build_clip_source, build_tone, build_video, run_ffmpeg


def read_range(path, start_ms, end_ms):
    return read_clip_audio(build_clip_source(path), start_ms, end_ms, DirectoryCache(path.parent))


@pytest.mark.parametrize("delay_ms", [40, 600])
def test_audio_that_starts_late_stays_in_sync(tmp_path, delay_ms):
    video_path, tone_path = build_video(tmp_path / "video.mp4"), build_tone(tmp_path / "tone.wav")
    path = tmp_path / "clip.mp4"
    run_ffmpeg(
        "-i", video_path, "-itsoffset", delay_ms / 1000, "-i", tone_path, "-c:v", "copy", path
    )

    samples = read_range(path, 0, 2000)

    onset_ms = np.argmax(np.abs(samples[:, 0]) > 0.03) / 48
    assert onset_ms == pytest.approx(delay_ms, abs=3)


def test_surround_audio_is_mixed_to_stereo(tmp_path):
    path = build_video(tmp_path / "clip.mp4", tone_hz=440, output_options=("-ac", "6"))

    samples = read_range(path, 500, 1000)

    assert (samples.max(axis=0) > 0.02).tolist() == [True, True]


def test_range_past_the_end_is_padded_with_silence(tmp_path):
    samples = read_range(build_video(tmp_path / "clip.mp4", tone_hz=440), 1500, 2500)

    assert samples.shape == (48_000, 2)
    assert not samples[24_000:].any()


def test_clip_without_audio_reads_as_silence(tmp_path):
    samples = read_range(build_video(tmp_path / "clip.mp4"), 0, 1000)

    assert np.array_equal(samples, np.zeros((48_000, 2)))
