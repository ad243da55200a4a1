"""Text converted to YUV once, so that blending it into a frame needs no colour conversion."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

from engine.render.plan import PlannedText
from engine.render.text import MARGIN, draw_text

# From premultiplied RGBA to premultiplied limited-range BT.709 Y, U and V, and transparency.
# The last column is an offset.
COLOR_MATRIX = np.array(
    [
        [46.559, 156.629, 15.812, 16, 0],
        [-25.664, -86.336, 112, 128, 0],
        [112, -101.730, -10.270, 128, 0],
        [0, 0, 0, -255, 255],
    ]
)


@dataclass(frozen=True)
class SpritePlane:
    x: int
    y: int
    premultiplied_color: MatLike
    transparency: MatLike


def build_sprite(text: PlannedText) -> list[SpritePlane]:
    """Return the Y, U and V planes of `text`, positioned in its box."""
    image = draw_text(text)
    height, width = image.shape[:2]
    box = text.box
    top = box.y - MARGIN if box.anchor == "top" else box.y + box.height + MARGIN - height
    # 4:2:0 chroma needs an even position.
    x, y = (int(value) // 2 * 2 for value in (box.x + (box.width - width) / 2, top))

    full_size = cv2.convertScaleAbs(cv2.transform(image, COLOR_MATRIX))
    half_size = cv2.resize(full_size, (width // 2, height // 2), interpolation=cv2.INTER_AREA)
    luma, _, _, luma_transparency = cv2.split(full_size)
    _, chroma_u, chroma_v, chroma_transparency = cv2.split(half_size)
    return [
        SpritePlane(x, y, luma, luma_transparency),
        SpritePlane(x // 2, y // 2, chroma_u, chroma_transparency),
        SpritePlane(x // 2, y // 2, chroma_v, chroma_transparency),
    ]


def blend_sprite(sprite: Sequence[SpritePlane], frame_planes: Sequence[MatLike]) -> None:
    for plane, frame_plane in zip(sprite, frame_planes, strict=True):
        height, width = plane.transparency.shape
        region = frame_plane[plane.y : plane.y + height, plane.x : plane.x + width]
        cv2.multiply(region, plane.transparency, dst=region, scale=1 / 255)
        cv2.add(region, plane.premultiplied_color, dst=region)
