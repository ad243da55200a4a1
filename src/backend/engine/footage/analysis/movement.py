"""Camera shake and scene motion within a burst of frames."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

MIN_TRACKED_POINT_COUNT = 8
# The change of camera velocity, in frame lengths per second, that scores a shake of 1.
MAX_VELOCITY_CHANGE = 0.4
# The grey levels by which a pixel must differ to count as changed.
PIXEL_CHANGE_THRESHOLD = 10
# The fraction of changed pixels that scores a motion of 1.
MAX_CHANGED_FRACTION = 0.12


@dataclass(frozen=True)
class Movement:
    shake: float = 0.0
    motion: float = 0.0


def measure_movement(grays: Sequence[MatLike], times_sec: Sequence[float]) -> Movement:
    if len(grays) < 2:
        return Movement()
    # A low quality level puts most points on the background, so RANSAC rejects a moving subject.
    points = cv2.goodFeaturesToTrack(grays[0], maxCorners=120, qualityLevel=0.002, minDistance=24)
    transforms = [_estimate_camera_transform(grays[0], gray, points) for gray in grays[1:]]
    return Movement(
        shake=_measure_shake(grays[0].shape, transforms, times_sec),
        motion=_measure_motion(grays[0], grays[-1], transforms[-1]),
    )


def _estimate_camera_transform(first: MatLike, second: MatLike, points: MatLike | None) -> MatLike:
    """Return the similarity transform from `first` to `second`, or the identity if unknown."""
    identity = np.eye(2, 3)
    if points is None:
        return identity
    moved, status, _ = cv2.calcOpticalFlowPyrLK(first, second, points, points.copy())
    is_tracked = status.ravel() == 1
    if is_tracked.sum() < MIN_TRACKED_POINT_COUNT:
        return identity
    transform, _ = cv2.estimateAffinePartial2D(
        points[is_tracked], moved[is_tracked], ransacReprojThreshold=1
    )
    return identity if transform is None else transform


def _measure_shake(
    shape: tuple[int, ...], transforms: Sequence[MatLike], times_sec: Sequence[float]
) -> float:
    center = np.array([shape[1] / 2, shape[0] / 2, 1])
    positions = np.array([center[:2], *(transform @ center for transform in transforms)])
    intervals_sec = np.maximum(np.diff(times_sec), 0.001)
    velocities = np.diff(positions, axis=0) / max(shape) / intervals_sec[:, None]
    return min(1.0, float(np.linalg.norm(velocities[-1] - velocities[0])) / MAX_VELOCITY_CHANGE)


def _measure_motion(first: MatLike, last: MatLike, transform: MatLike) -> float:
    # Pixels that the camera move uncovers keep the values of `last`, so they count as unchanged.
    aligned = cv2.warpAffine(
        first, transform, first.shape[::-1], dst=last.copy(), borderMode=cv2.BORDER_TRANSPARENT
    )
    difference = cv2.absdiff(cv2.blur(aligned, (3, 3)), cv2.blur(last, (3, 3)))
    changed_fraction = np.mean(difference > PIXEL_CHANGE_THRESHOLD)
    return min(1.0, float(np.sqrt(changed_fraction / MAX_CHANGED_FRACTION)))
