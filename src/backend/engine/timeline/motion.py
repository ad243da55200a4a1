"""Motion presets, and the part of a clip's frame that a segment shows at each moment.

The app receives MOTION_KEYFRAMES as data and mirrors `compute_crop`.
"""

from dataclasses import dataclass

from engine.timeline.limits import OUTPUT_HEIGHT, OUTPUT_WIDTH
from engine.timeline.types import MotionPreset, Rectangle, Segment


@dataclass(frozen=True)
class MotionKeyframes:
    """The magnification on a segment's first and last frame.

    With `is_panning`, the crop also crosses the spare width and ends on the side of the focus.
    """

    start_scale: float
    end_scale: float
    is_panning: bool


# Zooms stay above 1.0, where a 1080p clip would step visibly between sharp and interpolated.
MOTION_KEYFRAMES: dict[MotionPreset, MotionKeyframes] = {
    "none": MotionKeyframes(start_scale=1.0, end_scale=1.0, is_panning=False),
    "slowZoomIn": MotionKeyframes(start_scale=1.02, end_scale=1.14, is_panning=False),
    "zoomOut": MotionKeyframes(start_scale=1.18, end_scale=1.02, is_panning=False),
    "pan": MotionKeyframes(start_scale=1.12, end_scale=1.12, is_panning=True),
}


def compute_crop(segment: Segment, clip_aspect_ratio: float, progress: float) -> Rectangle:
    """Return the visible rectangle, in fractions of the clip's upright frame.

    `clip_aspect_ratio` is width over height. `progress` is 0 on the segment's first frame and 1 on
    its last.
    """
    focus_x = 0.5 if segment.focus_x is None else segment.focus_x
    focus_y = 0.5 if segment.focus_y is None else segment.focus_y
    relative_aspect_ratio = OUTPUT_WIDTH / OUTPUT_HEIGHT / clip_aspect_ratio
    x, width = _compute_framing(segment, min(1, relative_aspect_ratio), focus_x)
    y, height = _compute_framing(segment, min(1, 1 / relative_aspect_ratio), focus_y)

    keyframes = MOTION_KEYFRAMES[segment.motion_preset]
    eased_progress = progress * progress * (3 - 2 * progress)
    scale = keyframes.start_scale + (keyframes.end_scale - keyframes.start_scale) * eased_progress
    # The anchor is the fixed point of the zoom, so the focus keeps its position on screen.
    anchor_x = _clamp_value((focus_x - x) / width, 0, 1)
    anchor_y = _clamp_value((focus_y - y) / height, 0, 1)
    if keyframes.is_panning:
        # The threshold is off 0.5 so that rounding cannot reverse the pan on a centred focus.
        anchor_x = eased_progress if anchor_x > 0.499 else 1 - eased_progress
    return Rectangle(
        x=x + (width - width / scale) * anchor_x,
        y=y + (height - height / scale) * anchor_y,
        width=width / scale,
        height=height / scale,
    )


def _compute_framing(segment: Segment, window_size: float, focus: float) -> tuple[float, float]:
    """Return the start and size, on one axis, of the base framing inside the 9:16 window."""
    window_center = focus if segment.follow_product else 0.5
    window_start = _clamp_value(window_center - window_size / 2, 0, 1 - window_size)
    size = window_size / segment.zoom
    return _clamp_value(focus - size / 2, window_start, window_start + window_size - size), size


def _clamp_value(value: float, minimum: float, maximum: float) -> float:
    return max(minimum, min(value, maximum))
