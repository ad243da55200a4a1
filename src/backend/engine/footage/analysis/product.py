"""Locate the product in a frame: the region that is detailed and differs from the border."""

from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

SALIENCY_MAP_LENGTH = 64
# Cells above this fraction of the highest saliency can belong to the product.
SALIENCY_THRESHOLD = 0.25

SaliencyMap = NDArray[np.float32]


@dataclass(frozen=True)
class ProductBox:
    """Fractions of the frame. The defaults describe a frame in which nothing stands out."""

    center_x: float = 0.5
    center_y: float = 0.5
    width: float = 0.0
    height: float = 0.0
    confidence: float = 0.0


def locate_product(image: MatLike) -> ProductBox:
    """Return the box around the connected region with the most saliency in a BGR image."""
    saliency = _compute_saliency(image)
    if saliency.max() < 0.05:
        return ProductBox()
    mask = (saliency > SALIENCY_THRESHOLD * saliency.max()).astype(np.uint8)
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask)
    saliency_sums = np.bincount(labels.ravel().astype(int), weights=saliency.ravel())[1:]
    left, top, width, height = (int(value) for value in statistics[1 + saliency_sums.argmax(), :4])

    # Confidence is the part of the saliency that the box holds beyond what its area explains.
    saliency_fraction = saliency[top : top + height, left : left + width].sum() / saliency.sum()
    area_fraction = width * height / saliency.size
    row_count, column_count = saliency.shape
    return ProductBox(
        center_x=(left + width / 2) / column_count,
        center_y=(top + height / 2) / row_count,
        width=width / column_count,
        height=height / row_count,
        confidence=max(0.0, float(saliency_fraction - area_fraction) / max(1 - area_fraction, 0.5)),
    )


def measure_closeness(gray: MatLike, product: ProductBox) -> float:
    """Return 1 for a close-up and 0 for a wide shot.

    In a close-up the product is large or runs out of the frame. A busy wide shot also gives a
    large box, but has edges everywhere.
    """
    size = np.interp(np.sqrt(product.width * product.height), (0.25, 0.85), (0, 1))
    is_cut_by_frame = abs(product.center_x - 0.5) + product.width / 2 > 0.49
    edges = cv2.Canny(cv2.GaussianBlur(gray, (0, 0), 1), 40, 90)
    edge_coverage = np.mean(cv2.resize(edges, (24, 24), interpolation=cv2.INTER_AREA) > 8)
    simplicity = np.interp(edge_coverage, (0.35, 0.65), (1, 0.4))
    return float(min(1, size + 0.3 * is_cut_by_frame) * simplicity)


def _compute_saliency(image: MatLike) -> SaliencyMap:
    scale = SALIENCY_MAP_LENGTH / max(image.shape)
    size = (max(4, round(image.shape[1] * scale)), max(4, round(image.shape[0] * scale)))
    detail = _measure_detail(image, size)
    contrast = _measure_border_contrast(image, size)
    x, y = np.meshgrid(np.linspace(-1, 1, size[0]), np.linspace(-1, 1, size[1]))
    center_prior = np.exp(-0.7 * (x**2 + y**2))
    saliency = (0.4 * detail + 0.3 * contrast + 0.3 * np.sqrt(detail * contrast)) * center_prior
    return cv2.GaussianBlur(saliency, (0, 0), 1).astype(np.float32)


def _measure_detail(image: MatLike, size: tuple[int, int]) -> SaliencyMap:
    """Use corner strength, which a straight table edge and an unfocused background both lack."""
    corners = cv2.cornerMinEigenVal(cv2.cvtColor(image, cv2.COLOR_BGR2GRAY), blockSize=5)
    strength = cv2.resize(np.sqrt(np.maximum(corners, 0)), size, interpolation=cv2.INTER_AREA)
    detail = cv2.GaussianBlur(strength, (0, 0), 1).astype(np.float32)
    return _normalize_map(detail - np.percentile(detail, 35), min_peak=0.004)


def _measure_border_contrast(image: MatLike, size: tuple[int, int]) -> SaliencyMap:
    """Return each cell's colour distance to the nearest tenth of the border's cells."""
    cells = cv2.resize(image, size, interpolation=cv2.INTER_AREA).astype(np.float32) / 255
    lab = cv2.cvtColor(cells, cv2.COLOR_BGR2Lab).astype(np.float32)
    # Shadows and highlights change lightness more than they change hue.
    lab[..., 0] *= 0.6
    border = np.concatenate([lab[0], lab[-1], lab[:, 0], lab[:, -1]])[::4]
    distances = np.sort(np.linalg.norm(lab[:, :, None] - border, axis=3), axis=2)
    return _normalize_map(distances[..., : len(border) // 10 + 1].mean(axis=2) - 3, min_peak=12)


def _normalize_map(values: SaliencyMap, min_peak: float) -> SaliencyMap:
    """Scale to the range 0 to 1, without amplifying a map that stays below `min_peak`."""
    return np.clip(values / max(float(np.percentile(values, 97)), min_peak), 0, 1)
