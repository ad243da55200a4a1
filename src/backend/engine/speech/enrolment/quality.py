"""Loads a user's recording and refuses one that cannot give a good clone."""

from pathlib import Path

import numpy as np

from engine.errors import EngineError
from engine.speech.audio import (
    SPEECH_SAMPLE_RATE,
    Audio,
    apply_filters,
    decode_audio,
    measure_levels,
)

# A phone's timer and the duration of its file differ slightly.
_DURATION_TOLERANCE_MS = 1_000
_LEVEL_INTERVAL_MS = 20
_MIN_SPEECH_LEVEL_DB = -50
_MIN_SIGNAL_TO_NOISE_DB = 15
_CLIPPING_LEVEL = 0.95
_MAX_CLIPPED_FRACTION = 0.01


def load_recording(path: Path, min_duration_ms: int, max_duration_ms: int) -> Audio:
    """Decode the recording at SPEECH_SAMPLE_RATE.

    Raises `not_audio`, `recording_too_short`, `recording_too_long`, `recording_silent`,
    `recording_clipped` or `recording_noisy`.
    """
    with path.open("rb") as file:
        audio = decode_audio(file, SPEECH_SAMPLE_RATE, max_duration_ms + _DURATION_TOLERANCE_MS)
    if audio.duration_ms < min_duration_ms - _DURATION_TOLERANCE_MS:
        message = f"duration_ms {audio.duration_ms} < {min_duration_ms}"
        raise EngineError("recording_too_short", message)
    if audio.duration_ms > max_duration_ms + _DURATION_TOLERANCE_MS:
        raise EngineError("recording_too_long", f"duration_ms > {max_duration_ms}")

    clipped_fraction = np.mean(np.abs(audio.samples) >= _CLIPPING_LEVEL)
    if clipped_fraction > _MAX_CLIPPED_FRACTION:
        raise EngineError("recording_clipped", f"{clipped_fraction:.1%} of the samples are clipped")
    # Rumble from handling the phone lies below the voice and should not count as noise.
    audio = apply_filters(audio, "highpass=f=50")
    _check_levels(audio)
    return audio


def _check_levels(audio: Audio) -> None:
    """Take the loudest intervals as speech, and the quietest, between words, as noise."""
    levels_db = 20 * np.log10(np.maximum(measure_levels(audio, _LEVEL_INTERVAL_MS), 1e-6))
    noise_db, speech_db = np.percentile(levels_db, [5, 95])
    if speech_db < _MIN_SPEECH_LEVEL_DB:
        raise EngineError("recording_silent", f"speech level is {speech_db:.0f} dBFS")
    if speech_db - noise_db < _MIN_SIGNAL_TO_NOISE_DB:
        raise EngineError("recording_noisy", f"speech is {speech_db - noise_db:.0f} dB above noise")
