"""Combine the product's position over several samples. Imports no media library."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean, median

from engine.footage.types import FrameSample
from engine.timeline.limits import OUTPUT_HEIGHT, OUTPUT_WIDTH

# Below this confidence, the position is not used to aim the camera or to warn about the crop.
MIN_FOCUS_CONFIDENCE = 0.35
# The smallest fraction of the product's width that a moved crop must gain over the centred one.
MIN_VISIBLE_FRACTION_GAIN = 0.2


@dataclass(frozen=True)
class Focus:
    x: float
    y: float
    width: float
    height: float
    confidence: float


def summarize_focus(samples: Sequence[FrameSample]) -> Focus:
    """Return the box that holds the product in most samples.

    Confidence falls when the samples disagree about the position.
    """
    located = [sample for sample in samples if sample.focus_confidence > 0] or samples
    x, width = _enclose_extents([(sample.focus_x, sample.product_width) for sample in located])
    y, height = _enclose_extents([(sample.focus_y, sample.product_height) for sample in located])
    deviation = median(abs(sample.focus_x - x) + abs(sample.focus_y - y) for sample in located)
    confidence = fmean(sample.focus_confidence for sample in samples) * max(0, 1 - 2 * deviation)
    return Focus(round(x, 3), round(y, 3), width, height, round(confidence, 3))


def _enclose_extents(extents: Sequence[tuple[float, float]]) -> tuple[float, float]:
    """Enclose (centre, size) pairs, ignoring the outermost fifth of the edges on each side."""
    outlier_count = len(extents) // 5
    start = sorted(center - size / 2 for center, size in extents)[outlier_count]
    end = sorted(center + size / 2 for center, size in extents)[-1 - outlier_count]
    return (start + end) / 2, end - start


def get_crop_width(aspect_ratio: float) -> float:
    """Return the fraction of a frame's width that the 9:16 crop keeps."""
    return min(1, OUTPUT_WIDTH / OUTPUT_HEIGHT / aspect_ratio)


def is_product_cropped(focus: Focus, aspect_ratio: float) -> bool:
    """Return whether a crop centred on the product shows clearly more of it than the default."""
    if focus.confidence < MIN_FOCUS_CONFIDENCE:
        return False
    crop_width = get_crop_width(aspect_ratio)
    left = max(focus.x - focus.width / 2, 0.5 - crop_width / 2)
    right = min(focus.x + focus.width / 2, 0.5 + crop_width / 2)
    width_gain = min(focus.width, crop_width) - max(0, right - left)
    return width_gain > MIN_VISIBLE_FRACTION_GAIN * focus.width
