"""The still picture of a rendered ad."""

from pathlib import Path

import av
import pyvips

from engine.timeline.limits import OUTPUT_HEIGHT, OUTPUT_WIDTH

JPEG_QUALITY = 85


def create_thumbnail(video_path: Path, output_path: Path) -> None:
    """Write the first frame, which carries the hook, as a half-size JPEG."""
    with av.open(video_path) as container:
        pixels = next(container.decode(video=0)).to_ndarray(
            width=OUTPUT_WIDTH // 2, height=OUTPUT_HEIGHT // 2, format="rgb24", interpolation="AREA"
        )
    pyvips.Image.new_from_array(pixels).jpegsave(str(output_path), Q=JPEG_QUALITY)
