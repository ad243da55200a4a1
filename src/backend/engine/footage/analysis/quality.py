"""Sharpness and exposure of one frame, from 0 (unusable) to 1."""

import cv2
import numpy as np
from cv2.typing import MatLike


def measure_sharpness(gray: MatLike) -> float:
    """Compare the strongest edges before and after a blur, which a blurred frame barely changes.

    The ratio does not depend on contrast, and a sharp product on a soft background scores well.
    """
    image = gray.astype(np.float32)
    fine, coarse = (
        np.percentile(np.abs(cv2.Laplacian(cv2.GaussianBlur(image, (0, 0), sigma), -1)), 99.7)
        for sigma in (0.7, 2.0)
    )
    # The offset keeps the noise of a featureless frame from counting as detail.
    return float(np.interp(fine / (coarse + 0.5), (1.5, 5.0), (0, 1)))


def measure_exposure(gray: MatLike) -> float:
    """A frame is dark when even its highlights are, so a lit product on black scores well."""
    shadow_level, highlight_level = np.percentile(gray[::2, ::2].astype(np.float32), (1, 99))
    return float(
        min(
            np.interp(highlight_level, (20, 110), (0, 1)),
            np.interp(shadow_level, (190, 245), (1, 0)),
        )
    )
