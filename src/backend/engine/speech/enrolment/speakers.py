"""Compares the speakers of two recordings."""

import numpy as np
from scipy.spatial.distance import cdist

from engine.speech.audio import FloatArray
from engine.speech.vocoder import FRAME_MS, VoiceFrames, compute_log_amplitudes

# Above the largest same-speaker distance in benchmarks/speech, to avoid false rejections.
MAX_SPEAKER_DISTANCE = 1.2

_DISTANCE_PER_SEMITONE = 0.02
_LOUD_RANGE_DB = 20
_SAME_WORD_MS = 1_000


def measure_speaker_distance(probe: VoiceFrames, reference: VoiceFrames) -> float:
    """Return about 1 for the same speaker, and more for another.

    The distance from the probe's vowels to their nearest match in the reference is divided by
    the distance from the reference's own vowels to their nearest match in another word.
    """
    probe_shapes, reference_shapes = _select_vowel_shapes(probe), _select_vowel_shapes(reference)
    whitening = np.linalg.cholesky(np.linalg.inv(np.cov(reference_shapes.T)))
    probe_shapes, reference_shapes = probe_shapes @ whitening, reference_shapes @ whitening
    # The mean depends on the speaker, but also on how the phone is held, so it counts for half.
    probe_shapes -= (probe_shapes.mean(axis=0) - reference_shapes.mean(axis=0)) / 2

    reference_distances = cdist(reference_shapes, reference_shapes)
    radius = _SAME_WORD_MS // FRAME_MS
    for index, row in enumerate(reference_distances):
        row[max(index - radius, 0) : index + radius] = np.inf
    probe_distances = cdist(probe_shapes, reference_shapes)
    timbre_ratio = np.median(probe_distances.min(axis=1)) / np.median(
        reference_distances.min(axis=1)
    )

    semitones = abs(12 * np.log2(probe.median_pitch_hz / reference.median_pitch_hz))
    return float(timbre_ratio + _DISTANCE_PER_SEMITONE * semitones)


def _select_vowel_shapes(frames: VoiceFrames) -> FloatArray:
    """Return the envelope shapes of the loud voiced frames, which noise affects least."""
    voiced_cepstra = frames.cepstra[frames.pitch_hz > 0]
    levels_db = compute_log_amplitudes(voiced_cepstra) * 20 / np.log(10)
    return voiced_cepstra[levels_db > np.percentile(levels_db, 90) - _LOUD_RANGE_DB, 1:]
