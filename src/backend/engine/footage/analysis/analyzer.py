"""Measure each burst of a clip, and combine the measurements."""

from collections.abc import Sequence

import cv2
from cv2.typing import MatLike

from engine.footage.analysis.movement import measure_movement
from engine.footage.analysis.product import locate_product, measure_closeness
from engine.footage.analysis.quality import measure_exposure, measure_sharpness
from engine.footage.analysis.sampling import Burst
from engine.footage.analysis.scenes import find_scene_cuts
from engine.footage.analysis.summary import is_product_cropped, summarize_focus
from engine.footage.conversion import FrameConverter, fit_size
from engine.footage.types import ClipAnalysis, ClipProbe, FrameSample

ANALYSIS_MAX_SIZE = (480, 480)
TILE_MAX_SIZE = (256, 160)


class ClipAnalyzer:
    """Collects one sample and one tile, a small upright BGR image, for each burst."""

    def __init__(self, probe: ClipProbe) -> None:
        self.samples: list[FrameSample] = []
        self.tiles: list[MatLike] = []
        self._probe = probe
        self._converter = FrameConverter(probe, fit_size(probe, *ANALYSIS_MAX_SIZE))

    def add_burst(self, burst: Burst) -> None:
        if 1000 * burst[0].time_sec >= self._probe.duration_ms:
            return
        images = [
            self._converter.convert_frame(frame.pixels).to_ndarray(format="bgr24", threads=1)
            for frame in burst
        ]
        self.samples.append(_measure_images(images, [frame.time_sec for frame in burst]))
        tile_size = fit_size(self._probe, *TILE_MAX_SIZE)
        self.tiles.append(cv2.resize(images[0], tile_size, interpolation=cv2.INTER_AREA))

    def build_analysis(self) -> ClipAnalysis:
        focus = summarize_focus(self.samples)
        return ClipAnalysis(
            samples=tuple(self.samples),
            scene_cuts=find_scene_cuts([sample.time_ms for sample in self.samples], self.tiles),
            focus_x=focus.x,
            focus_y=focus.y,
            focus_confidence=focus.confidence,
            is_product_cropped=is_product_cropped(focus, self._probe.aspect_ratio),
        )


def _measure_images(images: Sequence[MatLike], times_sec: Sequence[float]) -> FrameSample:
    grays = [cv2.cvtColor(image, cv2.COLOR_BGR2GRAY) for image in images]
    movement = measure_movement(grays, times_sec)
    product = locate_product(images[0])
    return FrameSample(
        time_ms=max(0, round(1000 * times_sec[0])),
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
