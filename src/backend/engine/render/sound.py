"""Filters and measures 48 kHz stereo samples."""

import math
from collections.abc import Iterator
from fractions import Fraction

import av
import numpy as np
from numpy.typing import NDArray

from engine.audio_filters import run_audio_filters
from engine.footage.audio import SAMPLE_RATE

# The absolute gate of ITU-R BS.1770, which is also the loudness reported for silence.
SILENCE_LUFS = -70.0
FADE_SAMPLE_COUNT = SAMPLE_RATE // 100
# Divides the signal into 0.5 s blocks before any format conversion, which keeps buffers small.
BLOCK_FILTERS = (f"asetnsamples=n={SAMPLE_RATE // 2}:pad=0", "aformat=flt")

# One row per sample, one column per channel.
Samples = NDArray[np.float32]


def convert_db_to_gain(level_db: float) -> float:
    return float(10 ** (level_db / 20))


def fade_edges(samples: Samples) -> None:
    """Fade both ends of `samples` in place, so that a cut does not click."""
    ramp = np.linspace(0, 1, min(FADE_SAMPLE_COUNT, len(samples)), dtype=np.float32)[:, None]
    samples[: len(ramp)] *= ramp
    samples[::-1][: len(ramp)] *= ramp


def build_audio_frame(samples: Samples) -> av.AudioFrame:
    interleaved = np.ascontiguousarray(samples, np.float32).reshape(1, -1)
    frame = av.AudioFrame.from_ndarray(interleaved, format="flt", layout="stereo")
    frame.sample_rate, frame.time_base, frame.pts = SAMPLE_RATE, Fraction(1, SAMPLE_RATE), 0
    return frame


def measure_loudness(samples: Samples) -> float:
    """Return the integrated loudness in LUFS."""
    loudness_lufs = SILENCE_LUFS
    for frame in _run_filter(samples, "ebur128=metadata=1"):
        loudness_lufs = float(frame.metadata.get("lavfi.r128.I", loudness_lufs))
    return loudness_lufs


def measure_true_peak(samples: Samples) -> float:
    """Return the peak level in dBTP, from the signal oversampled four times."""
    frames = _run_filter(samples, f"aresample={4 * SAMPLE_RATE}")
    return 20 * math.log10(max(np.abs(frame.to_ndarray()).max() for frame in frames))


def change_tempo(samples: Samples, speed: float) -> Samples:
    """Play `samples` at `speed` with the pitch unchanged."""
    return samples if speed == 1 else _filter_samples(samples, f"atempo={speed}")


def limit_peaks(samples: Samples, ceiling_db: float) -> Samples:
    options = f"limit={convert_db_to_gain(ceiling_db)}:attack=3:release=40:level=0:latency=1"
    return _filter_samples(samples, f"alimiter={options}")


def _filter_samples(samples: Samples, description: str) -> Samples:
    blocks = [frame.to_ndarray().reshape(-1, 2) for frame in _run_filter(samples, description)]
    return np.concatenate(blocks, dtype=np.float32)


def _run_filter(samples: Samples, description: str) -> Iterator[av.AudioFrame]:
    return run_audio_filters(build_audio_frame(samples), *BLOCK_FILTERS, description)
