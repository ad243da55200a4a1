"""WORLD analysis and synthesis of 16 kHz speech, with the envelope as a mel cepstrum."""

import warnings
from dataclasses import dataclass

import numpy as np

from engine.speech.audio import SPEECH_SAMPLE_RATE, Audio, FloatArray
from engine.time_range import TimeRange

with warnings.catch_warnings():
    warnings.filterwarnings("ignore", "pkg_resources is deprecated")
    import pyworld

FRAME_MS = 10
# Coefficient 0 is the gain, and coefficients 1 to 24 are the shape of the envelope.
CEPSTRUM_SIZE = 25
# The all-pass constant that approximates the mel scale at 16 kHz.
_MEL_ALPHA = 0.42
_MIN_PITCH_HZ = 60.0
_MAX_PITCH_HZ = 500.0
_FREQUENCIES = np.linspace(0, np.pi, pyworld.get_cheaptrick_fft_size(SPEECH_SAMPLE_RATE) // 2 + 1)


@dataclass(frozen=True)
class VoiceFrames:
    """One row per FRAME_MS. `pitch_hz` is 0 in unvoiced frames."""

    pitch_hz: FloatArray
    cepstra: FloatArray

    @property
    def voiced_pitch_hz(self) -> FloatArray:
        return self.pitch_hz[self.pitch_hz > 0]

    @property
    def median_pitch_hz(self) -> float:
        return float(np.median(self.voiced_pitch_hz))


def _build_cosine_basis(alpha: float) -> FloatArray:
    """Return the matrix that takes a cepstrum warped by `alpha` to log amplitudes."""
    phase_shifts = np.arctan2(alpha * np.sin(_FREQUENCIES), 1 - alpha * np.cos(_FREQUENCIES))
    return np.cos(np.outer(np.arange(CEPSTRUM_SIZE), _FREQUENCIES + 2 * phase_shifts))


def _build_mel_projection() -> FloatArray:
    """Return the least-squares inverse of the mel basis, weighted evenly along the mel scale."""
    weights = (1 - 2 * _MEL_ALPHA * np.cos(_FREQUENCIES) + _MEL_ALPHA**2) ** -0.5
    return weights[:, None] * np.linalg.pinv(_MEL_BASIS * weights)


_MEL_BASIS = _build_cosine_basis(_MEL_ALPHA)
_MEL_PROJECTION = _build_mel_projection()


def analyze_voice(audio: Audio) -> VoiceFrames:
    initial_pitch_hz, times_sec = pyworld.dio(
        audio.samples,
        audio.sample_rate,
        _MIN_PITCH_HZ,
        _MAX_PITCH_HZ,
        frame_period=FRAME_MS,
        allowed_range=0.2,
    )
    pitch_hz = pyworld.stonemask(audio.samples, initial_pitch_hz, times_sec, audio.sample_rate)
    power_envelope = pyworld.cheaptrick(audio.samples, pitch_hz, times_sec, audio.sample_rate)
    return VoiceFrames(pitch_hz, np.log(power_envelope) / 2 @ _MEL_PROJECTION)


def resynthesize_voice(audio: Audio, frames: VoiceFrames, new_frames: VoiceFrames) -> Audio:
    """Give `audio`, whose analysis is `frames`, the pitch and envelope of `new_frames`."""
    times_sec = np.arange(len(frames.pitch_hz)) * FRAME_MS / 1000
    aperiodicity = pyworld.d4c(audio.samples, frames.pitch_hz, times_sec, audio.sample_rate)
    power_envelope = np.exp(2 * new_frames.cepstra @ _MEL_BASIS)
    samples = pyworld.synthesize(
        new_frames.pitch_hz, power_envelope, aperiodicity, audio.sample_rate, FRAME_MS
    )
    return Audio(samples[: len(audio.samples)], audio.sample_rate)


def compute_log_amplitudes(cepstra: FloatArray) -> FloatArray:
    """Return the natural logarithm of each frame's RMS amplitude."""
    return np.log(np.exp(2 * cepstra @ _MEL_BASIS).mean(axis=1)) / 2


def build_frequency_warp(alpha_offset: float) -> FloatArray:
    """Return the matrix that moves the formants of envelope shapes: up if `alpha_offset` > 0."""
    return (_build_cosine_basis(_MEL_ALPHA - alpha_offset) @ _MEL_PROJECTION)[1:, 1:]


def get_frame_indexes(time_range: TimeRange) -> range:
    start_index = time_range.start_ms // FRAME_MS
    return range(start_index, max(time_range.end_ms // FRAME_MS, start_index + 1))
