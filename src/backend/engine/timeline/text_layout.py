"""How an overlay or a cue divides into styled blocks, and how large each block is drawn.

The app mirrors these functions; both sides are tested against cases.json.
"""

import math
from dataclasses import dataclass

from engine.timeline.styles import END_CARD_STYLE, TEXT_BOXES, TEXT_STYLES, TextBox, TextStyle
from engine.timeline.types import Segment, TextPosition, Timeline

# Estimates for Inter ExtraBold. The area includes line spacing and the space lost to wrapping.
CHARACTER_WIDTH_EM = 0.6
CHARACTER_AREA_SQUARE_EM = 1.1
# A word that needs a smaller scale is broken across lines instead.
MIN_WHOLE_WORD_SCALE = 0.5
# With fewer words, a wrapped line leaves one word alone wherever it breaks.
MIN_JOINED_LINE_WORD_COUNT = 4


@dataclass(frozen=True)
class TextBlock:
    """`scale` multiplies every length of `style`."""

    text: str
    style: TextStyle
    scale: float


def fit_text_block(text: str, style: TextStyle, box: TextBox, max_scale: float = 1) -> TextBlock:
    """Estimate, without font metrics, the scale at which `text` fits `box` with whole words."""
    word_width = max(_estimate_width(word, style) for word in text.split())
    text_area = len(text) * CHARACTER_AREA_SQUARE_EM * style.font_size**2
    word_scale = max(MIN_WHOLE_WORD_SCALE, box.width / word_width)
    area_scale = math.sqrt(box.width * box.height / text_area)
    return TextBlock(text, style, min(max_scale, word_scale, area_scale))


def split_overlay_lines(segment: Segment) -> list[str]:
    return [line.strip() for line in (segment.overlay_text or "").split("\n") if line.strip()]


def is_end_card(timeline: Timeline, segment: Segment) -> bool:
    """An end card is the last segment's overlay, when it has several lines."""
    return (
        segment.overlay_text == timeline.segments[-1].overlay_text
        and len(split_overlay_lines(segment)) > 1
    )


def build_overlay_blocks(timeline: Timeline, segment: Segment) -> list[TextBlock]:
    """Return the blocks of the segment's overlay from top to bottom."""
    lines = split_overlay_lines(segment)
    style = TEXT_STYLES[segment.overlay_style]
    box = TEXT_BOXES[segment.overlay_position]
    if not lines:
        return []
    if not is_end_card(timeline, segment):
        text = "\n".join(_join_last_words(line, style, box) for line in lines)
        return [fit_text_block(text, style, box)]
    title, *details, call_to_action = lines
    return [
        fit_text_block(title, style, box, END_CARD_STYLE.title_scale),
        *(fit_text_block(detail, END_CARD_STYLE.detail, box) for detail in details),
        fit_text_block(call_to_action, END_CARD_STYLE.call_to_action, box),
    ]


def get_subtitle_position(segment: Segment) -> TextPosition:
    """Subtitles use the bottom box, unless the segment's overlay occupies it."""
    is_bottom_occupied = segment.overlay_position == "bottom" and split_overlay_lines(segment)
    return "middle" if is_bottom_occupied else "bottom"


def _estimate_width(text: str, style: TextStyle) -> float:
    return len(text) * CHARACTER_WIDTH_EM * style.font_size + 2 * style.padding_x


def _join_last_words(line: str, style: TextStyle, box: TextBox) -> str:
    """Put a no-break space before the last word, so that it does not wrap alone."""
    words = line.split(" ")
    last_pair = "\N{NO-BREAK SPACE}".join(words[-2:])
    if len(words) < MIN_JOINED_LINE_WORD_COUNT or _estimate_width(last_pair, style) > box.width:
        return line
    return " ".join([*words[:-2], last_pair])
