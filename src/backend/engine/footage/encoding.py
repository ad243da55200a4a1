"""Write and reopen the H.264 files that the engine derives from clips."""

from collections.abc import Iterable
from fractions import Fraction
from pathlib import Path

import av
from av.container import InputContainer
from av.video.frame import PictureType
from av.video.reformatter import ColorPrimaries, ColorRange, Colorspace, ColorTrc

from engine.footage.conversion import Size
from engine.timeline.limits import FRAME_RATE

DEFAULT_THREAD_COUNT = 2


def write_video(
    frames: Iterable[av.VideoFrame],
    size: Size,
    x264_options: dict[str, str],
    output_path: Path,
    thread_count: int = DEFAULT_THREAD_COUNT,
) -> None:
    """Write a constant-rate MP4 with BT.709 tags, no audio and no metadata of the source."""
    with av.open(str(output_path), "w", format="mp4") as container:
        stream = container.add_stream("libx264", rate=FRAME_RATE, options=dict(x264_options))
        encoder = stream.codec_context
        encoder.width, encoder.height = size
        encoder.pix_fmt = "yuv420p"
        encoder.colorspace = Colorspace.ITU709
        encoder.color_primaries = ColorPrimaries.BT709
        encoder.color_trc = ColorTrc.BT709
        encoder.color_range = ColorRange.MPEG
        encoder.thread_type = "FRAME"
        encoder.thread_count = thread_count
        for index, frame in enumerate(frames):
            frame.pts = index
            frame.duration = 1
            frame.time_base = Fraction(1, FRAME_RATE)
            # x264 would otherwise copy the source's frame types.
            frame.pict_type = PictureType.NONE
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))


def open_derived_file(path: Path) -> InputContainer:
    """Open an MP4 that the engine wrote, without decoding its first frame to probe the format."""
    return av.open(path, "r", options={"skip_frame": "all", "probesize": "32"})
