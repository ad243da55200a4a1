"""Encodes segments to H.264 files that can be joined without re-encoding."""

from collections.abc import Iterable
from pathlib import Path

import av

from engine.footage.encoding import write_video
from engine.timeline.limits import FRAME_RATE, OUTPUT_HEIGHT, OUTPUT_WIDTH

# Leaves room for the audio and the container under 12 Mbps.
MAX_VIDEO_KBPS = 11_400
MAX_BUFFER_KILOBITS = 4_000
ENCODER_THREAD_COUNT = 3
# The ultrafast preset with the cheapest of the High profile tools. `subme=1` enables the
# sub-pixel motion vectors that a slow zoom needs; `stitchable=1` gives all segments equal headers.
ENCODER_OPTIONS = {
    "preset": "ultrafast",
    "crf": "22",
    "profile": "high",
    "level": "4.1",
    "x264-params": "cabac=1:8x8dct=1:deblock=0,0:subme=1:keyint=120:stitchable=1:sync-lookahead=0",
}


def encode_segment(frames: Iterable[av.VideoFrame], frame_count: int, output_path: Path) -> None:
    options = ENCODER_OPTIONS | _compute_rate_limit(frame_count)
    write_video(frames, (OUTPUT_WIDTH, OUTPUT_HEIGHT), options, output_path, ENCODER_THREAD_COUNT)


def _compute_rate_limit(frame_count: int) -> dict[str, str]:
    """Return options that hold the segment's average bit rate, and so the ad's, to the limit.

    An encoder may spend its whole buffer on top of `maxrate`, and each segment has a new buffer.
    """
    duration_sec = frame_count / FRAME_RATE
    buffer_kilobits = min(MAX_BUFFER_KILOBITS, MAX_VIDEO_KBPS * duration_sec / 4)
    max_rate_kbps = MAX_VIDEO_KBPS - buffer_kilobits / duration_sec
    return {"maxrate": f"{max_rate_kbps:.0f}k", "bufsize": f"{buffer_kilobits:.0f}k"}
