"""Choose each segment's zoom and camera move."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from itertools import product

import numpy as np

from engine.footage.analysis.summary import MIN_FOCUS_CONFIDENCE, Focus
from engine.script.types import ShotIntent
from engine.time_range import TimeRange
from engine.timeline.motion import compute_crop
from engine.timeline.planning.openings import ALL_PRESETS
from engine.timeline.types import MotionPreset, Segment

ZOOM_LEVELS = (1.0, 1.15, 1.3)

# Costs, in descending priority.
FOLLOWED_PRODUCT_CROP_COST = 200
REPEATED_FRAMING_COST = 10
PRODUCT_CROP_COST = 4
JUMP_CUT_COST = 3
REPEATED_ZOOM_COST = 2
STATIC_COST = 2
CONSECUTIVE_MOTION_COST = 1.5
# Per unit of distance from the preferred zoom.
ZOOM_COST = 5
VARIANT_NOISE = 0.5


@dataclass(frozen=True)
class ShotContent:
    focus: Focus
    aspect_ratio: float
    intent: ShotIntent


def choose_framings(
    segments: Sequence[Segment],
    contents: Sequence[ShotContent],
    opening_presets: Sequence[MotionPreset],
    generator: np.random.Generator,
) -> list[Segment]:
    """Return `segments`, each with the zoom level and motion preset that cost least.

    The hook and the end card choose first, so that repeats of their footage take the closer zooms.
    """
    last_index = len(segments) - 1
    framed_by_index: dict[int, Segment] = {}
    for index in (0, last_index, *range(1, last_index)):
        presets = [opening_presets[index]] if index < len(opening_presets) else ALL_PRESETS
        neighbors = [other for key, other in framed_by_index.items() if abs(key - index) == 1]
        cost_by_option = {}
        for zoom, preset in product(ZOOM_LEVELS, presets):
            option = replace(segments[index], zoom=zoom, motion_preset=preset)
            cost_by_option[option] = (
                _compute_content_cost(option, contents[index])
                + _compute_repeat_cost(option, framed_by_index.values())
                + sum(_compute_transition_cost(neighbor, option) for neighbor in neighbors)
                + generator.uniform(0, VARIANT_NOISE)
            )
        framed_by_index[index], _ = min(cost_by_option.items(), key=lambda item: item[1])
    return [framed_by_index[index] for index in range(len(segments))]


def measure_overlap_fraction(
    center: float, size: float, range_start: float, range_size: float
) -> float:
    """Return the fraction of the extent at `center` that lies inside the range, on one axis."""
    overlap = min(center + size / 2, range_start + range_size) - max(center - size / 2, range_start)
    return max(0, overlap) / size if size else 1


def _compute_content_cost(segment: Segment, content: ShotContent) -> float:
    """Prefer the full frame, except that a detail line moves closer to a small product."""
    focus = content.focus
    is_located = focus.confidence >= MIN_FOCUS_CONFIDENCE
    is_small = is_located and max(focus.width, focus.height) < 0.5
    preferred_zoom = ZOOM_LEVELS[-1] if content.intent == "detail" and is_small else 1
    cost = ZOOM_COST * abs(segment.zoom - preferred_zoom)
    cost += STATIC_COST * (segment.motion_preset == "none")
    if not is_located:
        return cost

    unzoomed_fraction = _measure_visible_fraction(
        replace(segment, zoom=1, motion_preset="none"), content
    )
    must_be_fully_visible = segment.follow_product and unzoomed_fraction > 0.99
    crop_cost = FOLLOWED_PRODUCT_CROP_COST if must_be_fully_visible else PRODUCT_CROP_COST
    return cost + crop_cost * (unzoomed_fraction - _measure_visible_fraction(segment, content))


def _measure_visible_fraction(segment: Segment, content: ShotContent) -> float:
    """Return the smallest fraction of the product's box that is on screen during the segment."""
    focus = content.focus
    crops = (compute_crop(segment, content.aspect_ratio, progress) for progress in (0, 1))
    return min(
        measure_overlap_fraction(focus.x, focus.width, crop.x, crop.width)
        * measure_overlap_fraction(focus.y, focus.height, crop.y, crop.height)
        for crop in crops
    )


def _compute_repeat_cost(segment: Segment, other_segments: Iterable[Segment]) -> float:
    """Footage that the ad shows twice must look different each time."""
    source_range = TimeRange(segment.in_ms, segment.out_ms)
    return sum(
        REPEATED_FRAMING_COST
        if other.motion_preset == segment.motion_preset
        else REPEATED_ZOOM_COST
        for other in other_segments
        if (other.clip_id, other.zoom) == (segment.clip_id, segment.zoom)
        and source_range.get_overlap_ms(TimeRange(other.in_ms, other.out_ms)) > 0
    )


def _compute_transition_cost(neighbor: Segment, segment: Segment) -> float:
    """A cut within one clip looks like a glitch unless the framing changes with it."""
    is_jump_cut = (neighbor.clip_id, neighbor.zoom) == (segment.clip_id, segment.zoom)
    is_same_motion = neighbor.motion_preset == segment.motion_preset
    return JUMP_CUT_COST * is_jump_cut + CONSECUTIVE_MOTION_COST * is_same_motion
