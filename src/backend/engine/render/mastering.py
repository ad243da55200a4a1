"""Brings a mix to the platforms' loudness and encodes it as AAC."""

import math
from pathlib import Path

import av
import numpy as np

from engine.render.mix import fade_edges
from engine.render.sound import (
    SAMPLE_RATE,
    SILENCE_LUFS,
    Samples,
    build_audio_frame,
    convert_db_to_gain,
    limit_peaks,
    measure_loudness,
    measure_true_peak,
)

TARGET_LUFS = -14.0
LOUDNESS_TOLERANCE_LU = 0.4
MAX_TRUE_PEAK_DB = -1.1
INITIAL_CEILING_DB = -2.2
MAX_GAIN_ATTEMPTS = 8
MAX_ENCODE_ATTEMPTS = 4
# The encoder's delay. With no edit list to hide it, as many samples are dropped from the start.
AAC_PRIMING_SAMPLE_COUNT = 1024
AAC_OPTIONS = {"b": "192k", "aac_coder": "fast", "aac_pns": "0"}


def master_audio(mix: Samples, output_path: Path) -> None:
    """Write `mix` to an M4A file at the target loudness.

    AAC raises peaks by an amount that depends on the signal, so the true peak is measured on the
    decoded file, which is encoded again with a lower limiter ceiling if it is too high.
    """
    samples = mix[AAC_PRIMING_SAMPLE_COUNT:].copy()
    fade_edges(samples)
    ceiling_db = INITIAL_CEILING_DB
    for _ in range(MAX_ENCODE_ATTEMPTS):
        _encode_aac(_normalize_loudness(samples, ceiling_db), output_path)
        excess = measure_true_peak(_decode_aac(output_path)) / convert_db_to_gain(MAX_TRUE_PEAK_DB)
        if excess <= 1:
            return
        ceiling_db -= 20 * math.log10(excess) + 0.5


def _normalize_loudness(samples: Samples, ceiling_db: float) -> Samples:
    """Apply gain and limit, raising the gain until it makes up for what the limiter removes."""
    loudness_lufs = measure_loudness(samples)
    if loudness_lufs <= SILENCE_LUFS:
        return samples
    gain_db = 0.0
    for _ in range(MAX_GAIN_ATTEMPTS):
        gain_db += TARGET_LUFS - loudness_lufs
        limited = limit_peaks(samples * np.float32(convert_db_to_gain(gain_db)), ceiling_db)
        loudness_lufs = measure_loudness(limited)
        if abs(loudness_lufs - TARGET_LUFS) <= LOUDNESS_TOLERANCE_LU:
            break
    return limited


def _encode_aac(samples: Samples, output_path: Path) -> None:
    with av.open(output_path, "w", options={"use_editlist": "0"}) as container:
        stream = container.add_stream("aac", SAMPLE_RATE, options=AAC_OPTIONS, layout="stereo")
        container.mux(stream.encode(build_audio_frame(samples)))
        container.mux(stream.encode(None))


def _decode_aac(path: Path) -> Samples:
    with av.open(path) as container:
        blocks = [frame.to_ndarray().T for frame in container.decode(audio=0)]
    return np.concatenate(blocks, dtype=np.float32)
