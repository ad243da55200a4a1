"""A clone: a mapping from one Flite voice's pitch and envelopes to a speaker's."""

from dataclasses import asdict, dataclass
from io import BytesIO

import numpy as np
from scipy.ndimage import gaussian_filter1d
from scipy.spatial.distance import cdist
from scipy.special import softmax

from engine.speech.audio import Audio, FloatArray
from engine.speech.vocoder import (
    VoiceFrames,
    analyze_voice,
    compute_log_amplitudes,
    resynthesize_voice,
)


@dataclass(frozen=True)
class CloneModel:
    """`weights` map `build_features(shapes, centroids)` to the speaker's envelope shapes."""

    base_voice_key: str
    centroids: FloatArray
    weights: FloatArray
    base_pitch_hz: float
    pitch_hz: float
    pitch_range_ratio: float


def serialize_model(model: CloneModel) -> bytes:
    file = BytesIO()
    np.savez(file, allow_pickle=False, **asdict(model))
    return file.getvalue()


def deserialize_model(data: bytes) -> CloneModel:
    with np.load(BytesIO(data), allow_pickle=False) as arrays:
        return CloneModel(**{name: array[()] for name, array in arrays.items()})


def build_features(shapes: FloatArray, centroids: FloatArray) -> FloatArray:
    """Return, per frame: a constant, the envelope shape, and its membership of each cluster."""
    memberships = softmax(-cdist(shapes, centroids, "sqeuclidean"), axis=1)
    smoothed_memberships = gaussian_filter1d(memberships, sigma=1, axis=0)
    return np.hstack([np.ones((len(shapes), 1)), shapes, smoothed_memberships])


def convert_frames(frames: VoiceFrames, model: CloneModel) -> VoiceFrames:
    cepstra = frames.cepstra.copy()
    cepstra[:, 1:] = build_features(cepstra[:, 1:], model.centroids) @ model.weights
    # The gain follows the base voice, so pauses stay silent whatever noise the recording had.
    # One offset for the whole line keeps the balance of vowels and consonants.
    level_changes = compute_log_amplitudes(cepstra) - compute_log_amplitudes(frames.cepstra)
    cepstra[:, 0] -= np.median(level_changes)
    pitch_hz = model.pitch_hz * (frames.pitch_hz / model.base_pitch_hz) ** model.pitch_range_ratio
    return VoiceFrames(pitch_hz, cepstra)


def convert_voice(audio: Audio, model: CloneModel) -> Audio:
    """Turn `audio` of the base voice into the speaker's voice. Timing does not change."""
    frames = analyze_voice(audio)
    return resynthesize_voice(audio, frames, convert_frames(frames, model))
