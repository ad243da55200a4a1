"""Brings a mix to the platforms' loudness and encodes it as AAC."""

from pathlib import Path

import av
import numpy as np

from engine.footage.audio import SAMPLE_RATE
from engine.render.sound import (
    Samples,
    build_audio_frame,
    convert_db_to_gain,
    fade_edges,
    limit_peaks,
    measure_loudness,
    measure_true_peak,
)

TARGET_LUFS = -14.0
LIMITED_TOLERANCE_LU = 0.3
ENCODED_TOLERANCE_LU = 0.7
# A quieter mix holds only noise, and is left at its own level.
NOISE_FLOOR_LUFS = -55.0
MAX_TRUE_PEAK_DB = -1.1
INITIAL_CEILING_DB = -2.2
CEILING_MARGIN_DB = 0.5
# Bounds the gain step when the limiter removes nearly all added gain.
MIN_LOUDNESS_PER_DB = 0.2
# No gain brings clicks in digital silence to the target, and an unbounded one overflows float32.
MAX_GAIN_DB = 80.0
MAX_GAIN_ATTEMPTS = 8
MAX_ENCODE_ATTEMPTS = 5
# The encoder's delay. With no edit list to hide it, as many samples are dropped from the start.
AAC_PRIMING_SAMPLE_COUNT = 1024
# At this bit rate, joint stereo, noise substitution and noise shaping only add encoding time.
AAC_OPTIONS = {
    "b": "192k",
    "aac_coder": "fast",
    "aac_ms": "0",
    "aac_is": "0",
    "aac_pns": "0",
    "aac_tns": "0",
}


def master_audio(mix: Samples, output_path: Path) -> None:
    """Write `mix` to an M4A file at the target loudness.

    AAC raises peaks and removes treble by amounts that depend on the signal. The levels are
    therefore measured on the decoded file, which is encoded again if they are out of bounds.
    """
    samples = mix[AAC_PRIMING_SAMPLE_COUNT:].copy()
    fade_edges(samples)
    mix_lufs = measure_loudness(samples)
    if mix_lufs <= NOISE_FLOOR_LUFS:
        _encode_aac(samples, output_path)
        return

    target_lufs, ceiling_db = TARGET_LUFS, INITIAL_CEILING_DB
    for _ in range(MAX_ENCODE_ATTEMPTS):
        _encode_aac(_normalize_loudness(samples, mix_lufs, target_lufs, ceiling_db), output_path)
        decoded = _decode_aac(output_path)
        excess_peak_db = measure_true_peak(decoded) - MAX_TRUE_PEAK_DB
        missing_loudness_lu = TARGET_LUFS - measure_loudness(decoded)
        if excess_peak_db <= 0 and abs(missing_loudness_lu) <= ENCODED_TOLERANCE_LU:
            return
        target_lufs += missing_loudness_lu
        if excess_peak_db > 0:
            ceiling_db -= excess_peak_db + CEILING_MARGIN_DB


def _normalize_loudness(
    samples: Samples, loudness_lufs: float, target_lufs: float, ceiling_db: float
) -> Samples:
    """Apply gain and limit, raising the gain until it makes up for what the limiter removes."""
    gain_db = 0.0
    loudness_per_db = 1.0
    for _ in range(MAX_GAIN_ATTEMPTS):
        step_db = min((target_lufs - loudness_lufs) / loudness_per_db, MAX_GAIN_DB - gain_db)
        gain_db += step_db
        amplified = samples * np.float32(convert_db_to_gain(gain_db))
        if max(amplified.max(), -amplified.min()) <= convert_db_to_gain(ceiling_db):
            return amplified
        limited = limit_peaks(amplified, ceiling_db)
        previous_lufs, loudness_lufs = loudness_lufs, measure_loudness(limited)
        if abs(loudness_lufs - target_lufs) <= LIMITED_TOLERANCE_LU:
            break
        loudness_per_db = max(MIN_LOUDNESS_PER_DB, (loudness_lufs - previous_lufs) / (step_db or 1))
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
