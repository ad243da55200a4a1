"""Analyse a clip and draw its thumbnail and filmstrip, in one pass over sampled frames."""

from collections.abc import Sequence
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike

from engine.errors import EngineError
from engine.footage.analysis.movement import measure_movement
from engine.footage.analysis.product import locate_product, measure_closeness
from engine.footage.analysis.quality import measure_exposure, measure_sharpness
from engine.footage.analysis.sampling import Burst, read_bursts
from engine.footage.analysis.scenes import find_scene_cuts
from engine.footage.analysis.summary import is_product_cropped, summarize_focus
from engine.footage.conversion import fit_size
from engine.footage.decoding import read_frames
from engine.footage.types import ClipAnalysis, ClipProbe, FrameSample, IngestResult
from engine.timeline.arithmetic import convert_ms_to_frames

THUMBNAIL_MAX_SIZE = (960, 720)
FILMSTRIP_FRAME_MAX_SIZE = (256, 160)
# The largest texture that every phone GPU draws.
FILMSTRIP_MAX_WIDTH = 4096
FILMSTRIP_MIN_FRAME_COUNT = 8
FILMSTRIP_INTERVAL_MS = 500
JPEG_QUALITY = 82


def ingest_clip(path: Path, probe: ClipProbe, output_directory: Path) -> IngestResult:
    """Raise `EngineError` with code not_video when no frame of `path` can be decoded."""
    tile_size = fit_size(probe, *FILMSTRIP_FRAME_MAX_SIZE)
    samples, tiles = [], []
    for burst in read_bursts(path, probe):
        samples.append(_measure_burst(burst))
        tiles.append(cv2.resize(burst.images[0], tile_size, interpolation=cv2.INTER_AREA))
    if not samples:
        raise EngineError("not_video", "video stream has no decodable frame")

    times_ms = [sample.time_ms for sample in samples]
    focus = summarize_focus(samples)
    analysis = ClipAnalysis(
        samples=tuple(samples),
        scene_cuts=find_scene_cuts(times_ms, tiles),
        focus_x=focus.x,
        focus_y=focus.y,
        focus_confidence=focus.confidence,
        is_product_cropped=is_product_cropped(focus, probe.aspect_ratio),
    )
    filmstrip_tiles = _select_filmstrip_tiles(times_ms, tiles, probe.duration_ms)
    thumbnail = _read_thumbnail(path, probe, samples)
    output_directory.mkdir(parents=True, exist_ok=True)
    return IngestResult(
        analysis=analysis,
        thumbnail_path=_write_jpeg(thumbnail, output_directory / "thumbnail.jpg"),
        filmstrip_path=_write_jpeg(
            cv2.hconcat(filmstrip_tiles), output_directory / "filmstrip.jpg"
        ),
        filmstrip_frame_count=len(filmstrip_tiles),
    )


def _measure_burst(burst: Burst) -> FrameSample:
    grays = [cv2.cvtColor(image, cv2.COLOR_BGR2GRAY) for image in burst.images]
    movement = measure_movement(grays, burst.times_sec)
    product = locate_product(burst.images[0])
    return FrameSample(
        time_ms=max(0, round(1000 * burst.times_sec[0])),
        sharpness=round(measure_sharpness(grays[0]), 3),
        exposure=round(measure_exposure(grays[0]), 3),
        shake=round(movement.shake, 3),
        motion=round(movement.motion, 3),
        closeness=round(measure_closeness(grays[0], product), 3),
        focus_x=round(product.center_x, 3),
        focus_y=round(product.center_y, 3),
        focus_confidence=round(product.confidence, 3),
        product_width=round(product.width, 3),
        product_height=round(product.height, 3),
    )


def _select_filmstrip_tiles(
    times_ms: Sequence[int], tiles: Sequence[MatLike], duration_ms: int
) -> list[MatLike]:
    """Divide the clip into equal parts and return the tile nearest to the middle of each."""
    frame_count = max(FILMSTRIP_MIN_FRAME_COUNT, duration_ms // FILMSTRIP_INTERVAL_MS)
    frame_count = min(frame_count, FILMSTRIP_MAX_WIDTH // tiles[0].shape[1])
    middles_ms = (np.arange(frame_count) + 0.5) * duration_ms / frame_count
    return [tiles[np.abs(np.array(times_ms) - middle_ms).argmin()] for middle_ms in middles_ms]


def _read_thumbnail(path: Path, probe: ClipProbe, samples: Sequence[FrameSample]) -> MatLike:
    """Return the best frame, preferring the middle of the clip to its ends."""
    best_sample = max(
        samples,
        key=lambda sample: sample.quality - 0.3 * abs(sample.time_ms / probe.duration_ms - 0.5),
    )
    index = convert_ms_to_frames(best_sample.time_ms)
    (frame,) = read_frames(path, probe, fit_size(probe, *THUMBNAIL_MAX_SIZE), index, index + 1)
    return frame.to_ndarray(format="bgr24")


def _write_jpeg(image: MatLike, path: Path) -> Path:
    _, encoded = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])
    path.write_bytes(encoded.tobytes())
    return path
