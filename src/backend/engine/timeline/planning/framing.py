"""Choose each segment's zoom and camera move."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np

from engine.footage.analysis.summary import MIN_FOCUS_CONFIDENCE, Focus
from engine.script.types import ShotIntent
from engine.time_range import TimeRange
from engine.timeline.motion import compute_crop
from engine.timeline.types import MotionPreset, Segment

ZOOM_LEVELS = (1.0, 1.15, 1.3)

# Costs, in descending priority.
FOLLOWED_PRODUCT_CUT_COST = 200
REPEATED_FRAMING_COST = 10
PRODUCT_CUT_COST = 4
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


def choose_framing(
    segment: Segment,
    content: ShotContent,
    presets: Sequence[MotionPreset],
    earlier_segments: Sequence[Segment],
    generator: np.random.Generator,
) -> Segment:
    """Return `segment` with the zoom level and the one of `presets` that cost least."""
    return min(
        (
            replace(segment, zoom=zoom, motion_preset=preset)
            for zoom in ZOOM_LEVELS
            for preset in presets
        ),
        key=lambda option: (
            _compute_content_cost(option, content)
            + _compute_repeat_cost(option, earlier_segments)
            + (_compute_transition_cost(earlier_segments[-1], option) if earlier_segments else 0)
            + generator.uniform(0, VARIANT_NOISE)
        ),
    )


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
    cut_cost = FOLLOWED_PRODUCT_CUT_COST if must_be_fully_visible else PRODUCT_CUT_COST
    return cost + cut_cost * (unzoomed_fraction - _measure_visible_fraction(segment, content))


def _measure_visible_fraction(segment: Segment, content: ShotContent) -> float:
    """Return the smallest fraction of the product's box that is on screen during the segment."""
    focus = content.focus
    crops = (compute_crop(segment, content.aspect_ratio, progress) for progress in (0, 1))
    return min(
        _measure_covered_fraction(focus.x, focus.width, crop.x, crop.width)
        * _measure_covered_fraction(focus.y, focus.height, crop.y, crop.height)
        for crop in crops
    )


def _measure_covered_fraction(
    center: float, size: float, crop_start: float, crop_size: float
) -> float:
    covered = min(center + size / 2, crop_start + crop_size) - max(center - size / 2, crop_start)
    return max(0, covered) / size if size else 1


def _compute_repeat_cost(segment: Segment, earlier_segments: Sequence[Segment]) -> float:
    """Footage that the ad has already shown must look different this time."""
    source_range = TimeRange(segment.in_ms, segment.out_ms)
    return sum(
        REPEATED_FRAMING_COST
        if other.motion_preset == segment.motion_preset
        else REPEATED_ZOOM_COST
        for other in earlier_segments
        if (other.clip_id, other.zoom) == (segment.clip_id, segment.zoom)
        and source_range.get_overlap_ms(TimeRange(other.in_ms, other.out_ms)) > 0
    )


def _compute_transition_cost(previous: Segment, segment: Segment) -> float:
    """A cut within one clip looks like a glitch unless the framing changes with it."""
    is_jump_cut = (previous.clip_id, previous.zoom) == (segment.clip_id, segment.zoom)
    is_same_motion = previous.motion_preset == segment.motion_preset
    return JUMP_CUT_COST * is_jump_cut + CONSECUTIVE_MOTION_COST * is_same_motion
