"""A clip's thumbnail and filmstrip."""

from collections.abc import Sequence
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike

from engine.footage.conversion import fit_size
from engine.footage.decoding import read_frames
from engine.footage.types import ClipProbe, FrameSample
from engine.timeline.arithmetic import convert_ms_to_frames

THUMBNAIL_MAX_SIZE = (960, 720)
# The largest texture that every phone GPU draws.
FILMSTRIP_MAX_WIDTH = 4096
FILMSTRIP_MIN_FRAME_COUNT = 8
FILMSTRIP_INTERVAL_MS = 500
JPEG_QUALITY = 82


def select_filmstrip_tiles(
    samples: Sequence[FrameSample], tiles: Sequence[MatLike], duration_ms: int
) -> list[MatLike]:
    """Divide the clip into equal parts and return the tile nearest to the middle of each."""
    frame_count = max(FILMSTRIP_MIN_FRAME_COUNT, duration_ms // FILMSTRIP_INTERVAL_MS)
    frame_count = min(frame_count, FILMSTRIP_MAX_WIDTH // tiles[0].shape[1])
    middles_ms = (np.arange(frame_count) + 0.5) * duration_ms / frame_count
    times_ms = np.array([sample.time_ms for sample in samples])
    return [tiles[np.abs(times_ms - middle_ms).argmin()] for middle_ms in middles_ms]


def read_thumbnail(path: Path, probe: ClipProbe, samples: Sequence[FrameSample]) -> MatLike:
    """Return the best frame, preferring the middle of the clip to its ends."""
    best_sample = max(
        samples,
        key=lambda sample: sample.quality - 0.3 * abs(sample.time_ms / probe.duration_ms - 0.5),
    )
    index = convert_ms_to_frames(best_sample.time_ms)
    (frame,) = read_frames(path, probe, fit_size(probe, *THUMBNAIL_MAX_SIZE), index, index + 1)
    return frame.to_ndarray(format="bgr24")


def write_jpeg(image: MatLike, path: Path) -> Path:
    _, encoded = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])
    path.write_bytes(encoded.tobytes())
    return path
