"""Find the cuts and dissolves inside a clip that was already edited."""

from collections.abc import Sequence

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from engine.time_range import TimeRange

# Differences are in 8-bit levels.
MIN_CUT_DIFFERENCE = 14
# A cut differs this many times more than nearby samples do; a fast pan differs throughout.
MIN_CUT_RATIO = 3
NEIGHBOR_COUNT = 2
MIN_DISSOLVE_DIFFERENCE = 8.5
# In a dissolve, a sample is this close to the mean of its neighbours, relative to their difference.
MAX_DISSOLVE_RESIDUAL = 0.25
# Samples further apart than this are keyframes, and encoders put a keyframe at or soon after a cut.
MAX_CUT_RANGE_MS = 2000


def find_scene_cuts(times_ms: Sequence[int], images: Sequence[MatLike]) -> tuple[TimeRange, ...]:
    """Return the intervals between consecutive samples in which the scene changes."""
    return tuple(
        TimeRange(max(times_ms[index], times_ms[index + 1] - MAX_CUT_RANGE_MS), times_ms[index + 1])
        for index in sorted(_find_cut_intervals(images) | _find_dissolve_intervals(images))
    )


def _find_cut_intervals(images: Sequence[MatLike]) -> set[int]:
    differences = np.abs(np.diff(_downscale_images(images, 12), axis=0)).mean(axis=1).tolist()
    indices = set()
    for index, difference in enumerate(differences):
        before = differences[max(0, index - NEIGHBOR_COUNT) : index] or [0]
        after = differences[index + 1 : index + 1 + NEIGHBOR_COUNT] or [0]
        # A hand that enters the frame starts as abruptly as a cut, but keeps moving.
        background = max(min(before), min(after))
        if difference >= max(MIN_CUT_DIFFERENCE, MIN_CUT_RATIO * background):
            indices.add(index)
    return indices


def _find_dissolve_intervals(images: Sequence[MatLike]) -> set[int]:
    pixels = _downscale_images(images, 48)
    differences = np.abs(pixels[2:] - pixels[:-2]).mean(axis=1)
    residuals = np.abs(pixels[1:-1] - (pixels[2:] + pixels[:-2]) / 2).mean(axis=1)
    is_blend = residuals < MAX_DISSOLVE_RESIDUAL * differences
    indices = np.flatnonzero(is_blend & (differences >= MIN_DISSOLVE_DIFFERENCE)).tolist()
    return {index + offset for index in indices for offset in (0, 1)}


def _downscale_images(images: Sequence[MatLike], length: int) -> NDArray[np.float32]:
    """Return one row of pixel values per image."""
    squares = [
        cv2.resize(image, (length, length), interpolation=cv2.INTER_AREA) for image in images
    ]
    return np.array(squares, dtype=np.float32).reshape(len(images), -1)
