"""Fits a clone from a reading and the same text spoken by the nearest Flite voice.

The mapping starts as a frequency warp, which leaves every sound intelligible. Ridge regression
then corrects it towards the speaker, sound by sound.
"""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy.cluster.vq import kmeans2
from scipy.linalg import solve

from engine.speech.audio import FloatArray
from engine.speech.clone.dtw import find_warping_path
from engine.speech.clone.model import CloneModel, build_features
from engine.speech.enrolment.reading import Reading
from engine.speech.flite import FLITE_VOICES, synthesize_words
from engine.speech.vocoder import (
    VoiceFrames,
    analyze_voice,
    build_frequency_warp,
    get_frame_indexes,
)

_HIGH_VOICE_MIN_PITCH_HZ = 160
_WARP_OFFSETS = np.linspace(-0.16, 0.16, 17)
_CLUSTER_COUNT = 32
_ALIGNMENT_ROUND_COUNT = 3
_SHAPE_PENALTY = 30
_CLUSTER_PENALTY = 3
# Regression averages sounds together. A larger weight is more like the speaker and less clear.
_CORRECTION_WEIGHT = 0.75
_PITCH_RANGE_RATIO_LIMITS = (0.8, 1.5)

# The frames of one word in the base voice and in the reading.
WordFrames = tuple[range, range]


def fit_clone(reading: Reading) -> CloneModel:
    frames = reading.frames
    base_voice_key = "clara" if frames.median_pitch_hz >= _HIGH_VOICE_MIN_PITCH_HZ else "rowan"
    base_audio, base_ranges = synthesize_words(reading.words, FLITE_VOICES[base_voice_key])
    base_frames = analyze_voice(base_audio)
    word_frames = [
        (get_frame_indexes(base_ranges[index]), get_frame_indexes(time_range))
        for index, time_range in reading.word_ranges.items()
    ]

    centroids, weights = _fit_envelope_mapping(base_frames, frames, word_frames)
    range_ratio = _measure_pitch_range(frames) / _measure_pitch_range(base_frames)
    return CloneModel(
        base_voice_key=base_voice_key,
        centroids=centroids,
        weights=weights,
        base_pitch_hz=base_frames.median_pitch_hz,
        pitch_hz=frames.median_pitch_hz,
        pitch_range_ratio=float(np.clip(range_ratio, *_PITCH_RANGE_RATIO_LIMITS)),
    )


def _measure_pitch_range(frames: VoiceFrames) -> float:
    """Return the interquartile range of the pitch, in octaves."""
    low_hz, high_hz = np.percentile(frames.voiced_pitch_hz, [25, 75])
    return float(np.log2(high_hz / low_hz))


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
    warp_weights = np.pad(warp, ((1, _CLUSTER_COUNT), (0, 0)))

    for _ in range(_ALIGNMENT_ROUND_COUNT):
        aligned_features = features[source_indexes]
        residuals = target[target_indexes] - aligned_features @ warp_weights
        corrections = _solve_corrections(aligned_features, residuals)
        converted = features @ (warp_weights + corrections)
        source_indexes, target_indexes = _align_frames(converted, target, word_frames)

    weights = warp_weights + _CORRECTION_WEIGHT * corrections
    # The mean envelope costs no intelligibility, so the constant matches it in full.
    weights[0] += (target[target_indexes] - features[source_indexes] @ weights).mean(axis=0)
    return centroids, weights


def _compute_voiced_mean(frames: VoiceFrames) -> FloatArray:
    return frames.cepstra[frames.pitch_hz > 0, 1:].mean(axis=0)


def _align_frames(
    source: FloatArray, target: FloatArray, word_frames: Sequence[WordFrames]
) -> NDArray[np.int64]:
    """Return a row of source indexes and a row of the target indexes that they match."""
    paths = [
        find_warping_path(source[source_range], target[target_range])
        + np.array([source_range.start, target_range.start])
        for source_range, target_range in word_frames
    ]
    return np.concatenate(paths).T


def _find_frequency_warp(source: FloatArray, target: FloatArray) -> FloatArray:
    warps = map(build_frequency_warp, _WARP_OFFSETS)
    return min(warps, key=lambda warp: (source @ warp - target).var(axis=0).sum())


def _solve_corrections(features: FloatArray, residuals: FloatArray) -> FloatArray:
    """Return the ridge regression weights of `residuals`, with no penalty on the constant."""
    shape_size = residuals.shape[1]
    penalties = np.diag([0] + [_SHAPE_PENALTY] * shape_size + [_CLUSTER_PENALTY] * _CLUSTER_COUNT)
    return solve(features.T @ features + penalties, features.T @ residuals, assume_a="pos")
