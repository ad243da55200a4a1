import numpy as np
import pytest

from engine.render.mastering import master_audio
from engine.render.tests.measurements import build_sine, measure_levels
from engine.tests.media import read_audio

SAMPLE_INDEXES = np.arange(96_000)
NOISE = np.random.default_rng(1).uniform(-1, 1, 96_000)
SIGNALS = {
    "quiet tone": build_sine(440, 2, 0.005),
    "clipped tone": build_sine(440, 2, 4).clip(-1, 1),
    "hum with clicks": build_sine(200, 2, 0.02) + (SAMPLE_INDEXES % 12_000 < 3),
    "noise bursts": NOISE * np.where(SAMPLE_INDEXES % 24_000 < 600, 1, 0.01),
}


@pytest.mark.parametrize("signal", SIGNALS.values(), ids=SIGNALS)
def test_encoded_audio_meets_the_loudness_and_peak_limits(tmp_path, signal):
    output_path = tmp_path / "mix.m4a"

    master_audio(np.column_stack([signal, signal]).astype(np.float32), output_path)

    loudness_lufs, true_peak_db = measure_levels(output_path)
    assert loudness_lufs == pytest.approx(-14, abs=1)
    assert true_peak_db <= -1


def test_silence_around_a_single_click_stays_silent(tmp_path):
    mix = np.zeros((96_000, 2), np.float32)
    mix[24_000] = 1

    master_audio(mix, tmp_path / "mix.m4a")

    assert not read_audio(tmp_path / "mix.m4a")[48_000:].any()
