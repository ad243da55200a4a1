"""Composes a segment's uncompressed frames: a sub-pixel crop, then text."""

from collections.abc import Iterator

import av
import cv2
import numpy as np
from cv2.typing import MatLike

from engine.render.plan import SegmentPlan
from engine.render.sprites import SpritePlane, blend_sprite, build_sprite
from engine.timeline.limits import OUTPUT_HEIGHT, OUTPUT_WIDTH
from engine.timeline.types import Rectangle

# Segments already run in parallel, so OpenCV's own threads would only busy-wait.
cv2.setNumThreads(0)


def compose_frames(
    plan: SegmentPlan, source_frames: Iterator[av.VideoFrame]
) -> Iterator[av.VideoFrame]:
    """Yield the segment's frames, given the clip's frames in `plan.source_range`.

    Each frame overwrites the buffer of the previous one.
    """
    output_frame = av.VideoFrame(OUTPUT_WIDTH, OUTPUT_HEIGHT, "yuv420p")
    output_planes = get_planes(output_frame)
    is_static = plan.crops[0] == plan.crops[-1]
    sprite_by_text_index: dict[int, list[SpritePlane]] = {}
    next_source_index = plan.source_indexes[0]

    for index, (source_index, crop) in enumerate(zip(plan.source_indexes, plan.crops, strict=True)):
        while next_source_index <= source_index:
            source_planes = get_planes(next(source_frames))
            next_source_index += 1
        for source_plane, output_plane in zip(source_planes, output_planes, strict=True):
            _warp_plane(source_plane, output_plane, crop, is_static)

        for text_index, text in enumerate(plan.texts):
            if index == text.start_frame:
                sprite_by_text_index[text_index] = build_sprite(text)
            elif index == text.end_frame:
                del sprite_by_text_index[text_index]
        for sprite in sprite_by_text_index.values():
            blend_sprite(sprite, output_planes)
        yield output_frame


def get_planes(frame: av.VideoFrame) -> list[MatLike]:
    """Return views of the frame's planes, without copying."""
    planes: list[MatLike] = []
    for plane in frame.planes:
        padded_rows = np.asarray(memoryview(plane), np.uint8).reshape(plane.height, plane.line_size)
        planes.append(padded_rows[:, : plane.width])
    return planes


def _warp_plane(source: MatLike, output: MatLike, crop: Rectangle, is_static: bool) -> None:
    source_height, source_width = source.shape
    output_height, output_width = output.shape
    step_x = crop.width * source_width / output_width
    step_y = crop.height * source_height / output_height
    # OpenCV addresses pixel centres, whereas the crop addresses pixel edges.
    offset_x = crop.x * source_width + (step_x - 1) / 2
    offset_y = crop.y * source_height + (step_y - 1) / 2
    if is_static and abs(step_x - 1) < 0.001:
        # Without scaling, a fractional offset would only blur the picture.
        step_x, step_y, offset_x, offset_y = 1, 1, round(offset_x), round(offset_y)
    cv2.warpAffine(
        source,
        np.array([[step_x, 0, offset_x], [0, step_y, offset_y]], np.float64),
        (output_width, output_height),
        dst=output,
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )
