"""Antialiased masks, and their compositing under premultiplied RGBA images."""

import cv2
import numpy as np
from cv2.typing import MatLike

from engine.timeline.types import Rectangle


def expand_mask(mask: MatLike, radius: float) -> MatLike:
    """Grow `mask` by `radius` with round corners, measuring distances at double resolution."""
    is_outside = cv2.resize(mask, None, fx=2, fy=2) < 0.5
    distance = cv2.distanceTransform(is_outside.astype(np.uint8), cv2.DIST_L2, cv2.DIST_MASK_5)
    distance = cv2.resize(distance, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA) / 2
    return np.clip(radius + 0.5 - distance, 0, 1)


def draw_rounded_mask(image: MatLike, rectangle: Rectangle, radius: float) -> MatLike:
    """Return an antialiased mask of the size of `image`, from the distance to the outline."""
    radius = max(0.5, min(radius, rectangle.width / 2, rectangle.height / 2))
    y, x = (np.arange(size, dtype=np.float32) + 0.5 for size in image.shape[:2])
    inner_x = x.clip(rectangle.x + radius, rectangle.x + rectangle.width - radius)
    inner_y = y.clip(rectangle.y + radius, rectangle.y + rectangle.height - radius)
    distance = np.sqrt((x - inner_x) ** 2 + ((y - inner_y) ** 2)[:, None])
    return np.clip(radius + 0.5 - distance, 0, 1)


def composite_under(image: MatLike, mask: MatLike, color: str) -> None:
    """Fill `mask` with `color`, underneath what `image` already holds."""
    *rgb, alpha = (channel / 255 for channel in bytes.fromhex(color[1:].ljust(8, "F")))
    coverage = mask * alpha * (1 - image[..., 3])
    cv2.add(image, cv2.merge([*(coverage * channel for channel in rgb), coverage]), dst=image)
