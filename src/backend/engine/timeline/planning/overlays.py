"""Choose each shot's overlay, and a position at which it leaves the product visible."""

from engine.footage.analysis.summary import MIN_FOCUS_CONFIDENCE
from engine.script.types import Script
from engine.timeline.arithmetic import convert_ms_to_frames
from engine.timeline.limits import MAX_OVERLAY_LENGTH, OUTPUT_HEIGHT
from engine.timeline.motion import compute_crop
from engine.timeline.planning.framing import ShotContent, measure_overlap_fraction
from engine.timeline.planning.types import Slot
from engine.timeline.styles import TEXT_BOXES
from engine.timeline.text_layout import split_overlay_lines
from engine.timeline.types import Segment, TextPosition

# The usual height of one line of an overlay, or one block of an end card, in pixels.
LINE_HEIGHT = 120
# The bottom box is narrower, so it must take this fraction of the overlay off the product.
MIN_OVERLAP_REDUCTION = 0.5


def get_overlay_text(slot: Slot, script: Script) -> str | None:
    """The end card stays to the last frame; other overlays stay while their line is spoken."""
    line, words = slot.span.line, slot.span.take.words
    if line.role == "call_to_action":
        text = script.end_card_text
    elif slot.offset > max((convert_ms_to_frames(word.start_ms) for word in words), default=0):
        text = ""
    else:
        text = line.overlay_text or (line.text if line.role == "hook" else "")
    return text[:MAX_OVERLAY_LENGTH] or None


def choose_overlay_position(
    segment: Segment, content: ShotContent, previous_segment: Segment | None
) -> TextPosition:
    """An overlay that continues across a cut keeps its position."""
    if not split_overlay_lines(segment):
        return "top"
    if previous_segment and previous_segment.overlay_text == segment.overlay_text:
        return previous_segment.overlay_position
    if content.focus.confidence < MIN_FOCUS_CONFIDENCE:
        return "top"
    top_overlap = _measure_product_overlap(segment, content, "top")
    bottom_overlap = _measure_product_overlap(segment, content, "bottom")
    return "bottom" if top_overlap - bottom_overlap >= MIN_OVERLAP_REDUCTION else "top"


def _measure_product_overlap(
    segment: Segment, content: ShotContent, position: TextPosition
) -> float:
    """Return the fraction of the overlay's height that is level with the product in mid-shot."""
    box = TEXT_BOXES[position]
    height = LINE_HEIGHT * len(split_overlay_lines(segment))
    center_y = box.y + (height / 2 if box.anchor == "top" else box.height - height / 2)

    focus = content.focus
    crop = compute_crop(segment, content.aspect_ratio, progress=0.5)
    scale = OUTPUT_HEIGHT / crop.height
    product_top = (focus.y - focus.height / 2 - crop.y) * scale
    return measure_overlap_fraction(center_y, height, product_top, focus.height * scale)
