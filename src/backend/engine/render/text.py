"""Draws styled text as images: premultiplied RGBA, with values from 0 to 1."""

import math
from dataclasses import replace

import cv2
import numpy as np
from cv2.typing import MatLike

from engine.render.glyphs import Glyphs, draw_glyphs, draw_single_word, measure_unbroken_width
from engine.render.masks import composite_under, draw_rounded_mask, expand_mask
from engine.render.plan import PlannedText
from engine.timeline.text_layout import MIN_WHOLE_WORD_SCALE, TextBlock
from engine.timeline.types import Rectangle

# The transparent border of every image, which holds the shadow.
MARGIN = 24
MAX_LAYOUT_ATTEMPTS = 3
HIGHLIGHT_PADDING_LINES = 0.13
HIGHLIGHT_RADIUS_LINES = 0.18


def draw_text(text: PlannedText) -> MatLike:
    """Draw the stack of blocks so that, without the margin, it fits its box."""
    blocks = [_shrink_to_longest_word(block, text.box.width) for block in text.blocks]
    scale = 1.0
    for _ in range(MAX_LAYOUT_ATTEMPTS):
        images = [_draw_block(replace(block, scale=block.scale * scale), text) for block in blocks]
        image = _stack_images(images, 2 * round(text.gap * scale / 2))
        height, width = (size - 2 * MARGIN for size in image.shape[:2])
        fit_ratio = min(text.box.height / height, text.box.width / width)
        if fit_ratio >= 1:
            return image
        # Smaller text also wraps into fewer lines, so its height follows the square of the scale.
        scale *= 0.97 * math.sqrt(fit_ratio)
    content = image[MARGIN:-MARGIN, MARGIN:-MARGIN]
    size = (max(1, int(width * fit_ratio)), max(1, int(height * fit_ratio)))
    return _pad_image(cv2.resize(content, size, interpolation=cv2.INTER_AREA), 0, 0, 0)


def _get_wrap_width(block: TextBlock, box_width: float) -> int:
    return int(box_width) - 2 * round(block.style.padding_x * block.scale)


def _shrink_to_longest_word(block: TextBlock, box_width: float) -> TextBlock:
    """Correct the estimated scale when a word of wide letters would be broken across lines."""
    wrap_width = _get_wrap_width(block, box_width)
    # Pango wraps on advance widths, which exceed the ink by the side bearings.
    ratio = 0.97 * wrap_width / measure_unbroken_width(block, max_width=1)
    if ratio >= 1 or block.scale * ratio < MIN_WHOLE_WORD_SCALE:
        return block
    return replace(block, scale=block.scale * ratio)


def _draw_block(block: TextBlock, text: PlannedText) -> MatLike:
    style = block.style
    wrap_width = _get_wrap_width(block, text.box.width)
    image = _convert_glyphs(draw_glyphs(block, wrap_width, text.highlighted_word_index), block)

    if style.outline_color:
        outline = expand_mask(image[..., 3], style.outline_width * block.scale)
        composite_under(image, outline, style.outline_color)
    if style.highlight_background_color and text.highlighted_word_index is not None:
        word = draw_single_word(block, wrap_width, text.highlighted_word_index)
        for rectangle in _find_line_rectangles(word, block):
            mask = draw_rounded_mask(image, rectangle, HIGHLIGHT_RADIUS_LINES * word.line_height)
            composite_under(image, mask, style.highlight_background_color)
    if style.background_color:
        height, width = image.shape[:2]
        bounds = Rectangle(MARGIN, MARGIN, width - 2 * MARGIN, height - 2 * MARGIN)
        mask = draw_rounded_mask(image, bounds, style.corner_radius * block.scale)
        composite_under(image, mask, style.background_color)

    shadow = np.roll(image[..., 3], round(style.shadow_offset_y * block.scale), axis=0)
    sigma = style.shadow_blur * block.scale / 2
    composite_under(image, cv2.GaussianBlur(shadow, (0, 0), sigma), style.shadow_color)
    return image


def _convert_glyphs(glyphs: Glyphs, block: TextBlock) -> MatLike:
    """Extend the ink to whole lines and add the padding, so that baselines never move."""
    padding_y = round(block.style.padding_y * block.scale)
    layout_height = round(glyphs.line_count * glyphs.line_height)
    return _pad_image(
        cv2.cvtColor(glyphs.pixels, cv2.COLOR_RGBA2mRGBA).astype(np.float32) / 255,
        top=max(0, padding_y + glyphs.top),
        bottom=max(0, padding_y + layout_height - glyphs.bottom),
        side=round(block.style.padding_x * block.scale),
    )


def _pad_image(image: MatLike, top: int, bottom: int, side: int) -> MatLike:
    """Add the padding and the margin, rounded up to an even size.

    An edge on an odd row or column is blurred by 4:2:0 chroma and notched by H.264's deblocking.
    """
    height, width = image.shape[:2]
    bottom += (top + height + bottom) % 2
    sizes = (MARGIN + top, MARGIN + bottom, MARGIN + side, MARGIN + side + width % 2)
    return cv2.copyMakeBorder(image, *sizes, cv2.BORDER_CONSTANT)


def _find_line_rectangles(word: Glyphs, block: TextBlock) -> list[Rectangle]:
    """Return a rectangle around the word on each line that holds a part of it."""
    has_ink = _convert_glyphs(word, block)[..., 3] > 0.5
    padding = HIGHLIGHT_PADDING_LINES * word.line_height
    rectangles = []
    for line_index in range(word.line_count):
        y = MARGIN + block.style.padding_y * block.scale + line_index * word.line_height
        # Only the middle of the line is free of the ascenders and descenders of its neighbours.
        rows = has_ink[round(y + 0.2 * word.line_height) : round(y + 0.85 * word.line_height)]
        columns = np.flatnonzero(rows.any(axis=0)).tolist()
        if columns:
            width = columns[-1] + 1 - columns[0] + 2 * padding
            rectangles.append(Rectangle(columns[0] - padding, y, width, word.line_height))
    return rectangles


def _stack_images(images: list[MatLike], gap: int) -> MatLike:
    """Centre the images under each other, with their margins overlapping."""
    if len(images) == 1:
        return images[0]
    spacing = gap - 2 * MARGIN
    height = sum(len(image) + spacing for image in images) - spacing
    stack = np.zeros((height, max(image.shape[1] for image in images), 4), np.float32)
    y = 0
    for image in images:
        x = (stack.shape[1] - image.shape[1]) // 2
        region = stack[y : y + len(image), x : x + image.shape[1]]
        region[:] = image + region * (1 - image[..., 3:])
        y += len(image) + spacing
    return stack
