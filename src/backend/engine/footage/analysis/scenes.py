"""Find the cuts inside a clip that was already edited."""

from collections.abc import Sequence
from itertools import pairwise
from statistics import median

import cv2
import numpy as np
from cv2.typing import MatLike

from engine.footage.types import TimeRange

SIGNATURE_SIZE = (12, 12)
# The least mean difference of two signatures, in 8-bit levels, that can be a cut.
MIN_CUT_DIFFERENCE = 14
# A cut differs this many times more than nearby samples do; a fast pan differs throughout.
MIN_CUT_RATIO = 3
NEIGHBOR_COUNT = 2
# Samples further apart than this are keyframes, and encoders put a keyframe at or soon after a cut.
MAX_CUT_RANGE_MS = 2000


def find_scene_cuts(times_ms: Sequence[int], images: Sequence[MatLike]) -> tuple[TimeRange, ...]:
    """Return the ranges between consecutive samples in which the picture changes abruptly."""
    signatures = [
        cv2.resize(image, SIGNATURE_SIZE, interpolation=cv2.INTER_AREA).astype(np.float32)
        for image in images
    ]
    differences = [float(np.abs(second - first).mean()) for first, second in pairwise(signatures)]
    cuts = []
    for index, difference in enumerate(differences):
        before = differences[max(0, index - NEIGHBOR_COUNT) : index]
        after = differences[index + 1 : index + 1 + NEIGHBOR_COUNT]
        if difference >= max(MIN_CUT_DIFFERENCE, MIN_CUT_RATIO * median(before + after or [0])):
            end_ms = times_ms[index + 1]
            cuts.append(TimeRange(max(times_ms[index], end_ms - MAX_CUT_RANGE_MS), end_ms))
    return tuple(cuts)
