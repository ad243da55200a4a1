"""Shapes and rasterises text with Pango, which falls back to Noto for other scripts and emoji."""

import html
import math
import re
from dataclasses import dataclass

import numpy as np
import pyvips
from numpy.typing import NDArray

from engine.timeline.text_layout import TextBlock

LINE_HEIGHT_EM = 1.21
PANGO_UNITS_PER_PIXEL = 1024
# Pango's markup parser rejects control characters, and surrogates have no UTF-8 encoding.
UNPRINTABLE_PATTERN = re.compile("[\x00-\x09\x0b-\x1f\x7f-\x9f\ud800-\udfff]")


@dataclass(frozen=True)
class Glyphs:
    """RGBA `pixels` cropped to the ink, whose first row is `top` below the top of the layout."""

    pixels: NDArray[np.uint8]
    top: int
    line_height: float

    @property
    def width(self) -> int:
        return int(self.pixels.shape[1])

    @property
    def bottom(self) -> int:
        return self.top + len(self.pixels)

    @property
    def line_count(self) -> int:
        # Descenders of fallback fonts reach up to 0.3 lines below their own line.
        return max(1, math.ceil(self.bottom / self.line_height - 0.3))


def draw_glyphs(block: TextBlock, max_width: int, highlighted_word_index: int | None) -> Glyphs:
    style = block.style
    colors = (style.color, style.highlight_color or style.color)
    return _run_pango(block, _build_markup(block.text, colors, highlighted_word_index), max_width)


def draw_single_word(block: TextBlock, max_width: int, word_index: int) -> Glyphs:
    """Lay the block out as `draw_glyphs` does, with all other words transparent."""
    # Pango reads an alpha of 0 as unset.
    markup = _build_markup(block.text, ("#00000001", "#000000FF"), word_index)
    return _run_pango(block, markup, max_width)


def measure_unbroken_width(block: TextBlock, max_width: int) -> int:
    """Return the block's width when no word is broken, which can exceed `max_width`."""
    return _run_pango(block, _escape_text(block.text), max_width, wrap="word").width


def _escape_text(text: str) -> str:
    return html.escape(UNPRINTABLE_PATTERN.sub(" ", text), quote=False)


def _build_markup(text: str, colors: tuple[str, str], highlighted_word_index: int | None) -> str:
    color, highlight_color = colors
    return " ".join(
        f'<span color="{highlight_color if index == highlighted_word_index else color}">'
        f"{_escape_text(word)}</span>"
        for index, word in enumerate(text.split(" "))
    )


def _run_pango(block: TextBlock, markup: str, max_width: int, wrap: str = "word-char") -> Glyphs:
    # Pango keeps each font size in memory, so sizes are limited to half pixels.
    font_size = max(1, math.floor(2 * block.style.font_size * block.scale) / 2)
    line_height = font_size * LINE_HEIGHT_EM
    attributes = (
        f'weight="{block.style.font_weight}" insert_hyphens="false" '
        f'line_height="{round(line_height * PANGO_UNITS_PER_PIXEL)}"'
    )
    try:
        image = pyvips.Image.text(
            f"<span {attributes}>{markup}</span>",
            font=f"Inter, Noto Sans, Noto Sans Arabic, Noto Sans CJK SC, {font_size}px",
            width=max_width,
            align="centre",
            wrap=wrap,
            rgba=True,
        )
    except pyvips.Error as error:
        # Text such as a zero-width space has no ink, and libvips has no empty image.
        if "no text to render" not in str(error):
            raise
        return Glyphs(np.zeros((1, 1, 4), np.uint8), 0, line_height)
    return Glyphs(image.numpy(), image.yoffset, line_height)
