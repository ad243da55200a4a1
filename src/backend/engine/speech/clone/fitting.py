"""Fits a clone from a reading and the same text spoken by the nearest Flite voice.

The mapping starts as a frequency warp, which leaves every sound intelligible. Ridge regression
then moves it towards the speaker only as far as the recording gives evidence for.
"""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy.cluster.vq import kmeans2
from scipy.stats import iqr

from engine.speech.audio import FloatArray
from engine.speech.clone.dtw import find_warping_path
from engine.speech.clone.model import CloneModel, build_features
from engine.speech.enrolment.reading import Reading
from engine.speech.flite import FLITE_VOICES, synthesize_words
from engine.speech.vocoder import (
    VoiceFrames,
    analyse_voice,
    build_frequency_warp,
    get_frame_indexes,
)

_HIGH_VOICE_MIN_PITCH_HZ = 160
_WARP_OFFSETS = np.linspace(-0.16, 0.16, 17)
_CLUSTER_COUNT = 32
_ALIGNMENT_ROUND_COUNT = 3
_SHAPE_PENALTY = 30
_CLUSTER_PENALTY = 3
# Regression averages away variance, which muffles the voice. 1 would restore all of it.
_VARIANCE_RESTORATION = 0.5
_PITCH_RANGE_RATIO_LIMITS = (0.8, 1.5)

# The frames of one word in the base voice and in the reading.
WordFrames = tuple[range, range]


def fit_clone(reading: Reading) -> CloneModel:
    frames = reading.frames
    base_voice_key = "clara" if frames.median_pitch_hz >= _HIGH_VOICE_MIN_PITCH_HZ else "rowan"
    base_audio, base_ranges = synthesize_words(reading.words, FLITE_VOICES[base_voice_key])
    base_frames = analyse_voice(base_audio)
    word_frames = [
        (get_frame_indexes(base_ranges[index]), get_frame_indexes(time_range))
        for index, time_range in reading.word_ranges.items()
    ]

    centroids, weights = _fit_envelope_mapping(base_frames, frames, word_frames)
    range_ratio = iqr(np.log(frames.voiced_pitch_hz)) / iqr(np.log(base_frames.voiced_pitch_hz))
    return CloneModel(
        base_voice_key=base_voice_key,
        centroids=centroids,
        weights=weights,
        base_pitch_hz=base_frames.median_pitch_hz,
        pitch_hz=frames.median_pitch_hz,
        pitch_range_ratio=float(np.clip(range_ratio, *_PITCH_RANGE_RATIO_LIMITS)),
    )


def _fit_envelope_mapping(
    base_frames: VoiceFrames, frames: VoiceFrames, word_frames: Sequence[WordFrames]
) -> tuple[FloatArray, FloatArray]:
    """Return the centroids and weights. Each round aligns the frames under the last mapping."""
    source, target = base_frames.cepstra[:, 1:], frames.cepstra[:, 1:]
    mean_offset = _compute_voiced_mean(frames) - _compute_voiced_mean(base_frames)
    source_indexes, target_indexes = _align_frames(source + mean_offset, target, word_frames)
    warp = _find_frequency_warp(source[source_indexes], target[target_indexes])
    centroids, _ = kmeans2(source[np.unique(source_indexes)], _CLUSTER_COUNT, minit="++", rng=0)
    features = build_features(source, centroids)

    weights = _solve_weights(features[source_indexes], target[target_indexes], warp)
    for _ in range(_ALIGNMENT_ROUND_COUNT - 1):
        source_indexes, target_indexes = _align_frames(features @ weights, target, word_frames)
        weights = _solve_weights(features[source_indexes], target[target_indexes], warp)
    return centroids, _restore_variance(weights, features[source_indexes], target[target_indexes])


def _compute_voiced_mean(frames: VoiceFrames) -> FloatArray:
    return frames.cepstra[frames.pitch_hz > 0, 1:].mean(axis=0)


def _align_frames(
    source: FloatArray, target: FloatArray, word_frames: Sequence[WordFrames]
) -> NDArray[np.int64]:
    """Return a row of source indexes and a row of the target indexes that they match."""
    paths = [
        find_warping_path(source[source_range], target[target_range])
        + [source_range.start, target_range.start]
        for source_range, target_range in word_frames
    ]
    return np.concatenate(paths).T


def _find_frequency_warp(source: FloatArray, target: FloatArray) -> FloatArray:
    warps = map(build_frequency_warp, _WARP_OFFSETS)
    return min(warps, key=lambda warp: (source @ warp - target).var(axis=0).sum())


def _solve_weights(features: FloatArray, target: FloatArray, warp: FloatArray) -> FloatArray:
    shape_size = len(warp)
    prior_weights = np.pad(warp, ((1, _CLUSTER_COUNT), (0, 0)))
    penalties = np.diag([0] + [_SHAPE_PENALTY] * shape_size + [_CLUSTER_PENALTY] * _CLUSTER_COUNT)
    residuals = target - features @ prior_weights
    return prior_weights + np.linalg.solve(features.T @ features + penalties, features.T @ residuals)


def _restore_variance(weights: FloatArray, features: FloatArray, target: FloatArray) -> FloatArray:
    """Scale each output coefficient about its mean."""
    scales = (target.std(axis=0) / (features @ weights).std(axis=0)) ** _VARIANCE_RESTORATION
    scaled_weights = weights * scales
    scaled_weights[0] += target.mean(axis=0) * (1 - scales)
    return scaled_weights
