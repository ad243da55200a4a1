"""Choose and decode the frames that the analysis measures."""

from collections.abc import Callable, Iterator
from itertools import islice
from pathlib import Path

from av import VideoFrame
from av.video.reformatter import VideoReformatter

from engine.footage.decoding import SourceFrame, VideoReader, open_video
from engine.footage.types import ClipProbe

# Three frames give two camera velocities, whose difference is shake.
BURST_FRAME_COUNT = 3
MIN_FRAME_INTERVAL_SEC = 0.03
MIN_BURST_INTERVAL_SEC = 0.24
MIN_KEYFRAME_INTERVAL_SEC = 0.9
# The pixels that one analysis may decode: 15 s of 1440p.
PIXEL_BUDGET = 1440 * 2560 * 450
MAX_FULL_DECODE_DURATION_MS = 45_000
# A long clip whose keyframes are further apart than this, on average, is decoded in full.
MAX_KEYFRAME_INTERVAL_MS = 12_000
MAX_BURST_COUNT = 180
MAX_BLACK_LEVEL = 24

# One to BURST_FRAME_COUNT neighbouring frames, which give one sample.
Burst = list[SourceFrame]


def should_sample_keyframes(path: Path, probe: ClipProbe) -> bool:
    """Return whether the clip is too costly to decode in full, and has enough keyframes."""
    with open_video(path, probe) as reader:
        keyframe_flags = [packet.is_keyframe for packet in reader.read_packets()]
    pixel_count = probe.width * probe.height * len(keyframe_flags)
    if pixel_count <= PIXEL_BUDGET and probe.duration_ms <= MAX_FULL_DECODE_DURATION_MS:
        return False
    return sum(keyframe_flags) >= max(5, probe.duration_ms / MAX_KEYFRAME_INTERVAL_MS)


def sample_all_frames(
    reader: VideoReader, probe: ClipProbe, on_burst: Callable[[Burst], None]
) -> Iterator[SourceFrame]:
    """Yield every frame of the clip, and call `on_burst` up to four times per second of it."""
    interval_sec = max(MIN_BURST_INTERVAL_SEC, probe.duration_ms / 1000 / MAX_BURST_COUNT)
    reformatter = VideoReformatter()
    burst: Burst = []
    is_burst_black = False
    for frame in reader.decode_from(0):
        is_due = not burst or frame.time_sec - burst[0].time_sec >= interval_sec
        # A black frame starts its own burst, since even one of them must stay out of an ad.
        is_black = _is_black(frame.pixels, reformatter)
        if is_due or (is_black and not is_burst_black):
            if burst:
                on_burst(burst)
            burst, is_burst_black = [frame], is_black
        elif (
            len(burst) < BURST_FRAME_COUNT
            and frame.time_sec - burst[-1].time_sec >= MIN_FRAME_INTERVAL_SEC
        ):
            burst.append(frame)
        yield frame
    on_burst(burst)


def sample_keyframes(
    reader: VideoReader, probe: ClipProbe, on_burst: Callable[[Burst], None]
) -> None:
    """Decode only the bursts at evenly spaced keyframes, and call `on_burst` with each."""
    # A keyframe costs about as much to decode as three other frames.
    burst_count = PIXEL_BUDGET / (probe.width * probe.height * (BURST_FRAME_COUNT + 2))
    interval_sec = max(MIN_KEYFRAME_INTERVAL_SEC, probe.duration_ms / 1000 / burst_count)
    next_time_sec = 0.0
    packets = reader.read_packets()
    for packet in packets:
        time_sec = reader.get_time_sec(packet)
        if not packet.is_keyframe or time_sec < next_time_sec:
            continue
        next_time_sec = (time_sec // interval_sec + 1) * interval_sec
        # The leading frames of an open GOP refer to the previous GOP, which is not decoded.
        following = (other for other in packets if reader.get_time_sec(other) > time_sec)
        burst_packets = [packet, *islice(following, BURST_FRAME_COUNT - 1)]
        if burst := list(reader.decode_packets(burst_packets)):
            on_burst(burst)


def _is_black(frame: VideoFrame, reformatter: VideoReformatter) -> bool:
    grid = reformatter.reformat(frame, 32, 32, "gray", interpolation="POINT", threads=1)
    return bool(grid.to_ndarray().max() <= MAX_BLACK_LEVEL)
