"""Choose and decode the frames that the analysis measures."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

from av import VideoFrame
from av.video.reformatter import VideoReformatter
from cv2.typing import MatLike

from engine.footage.conversion import FrameConverter, fit_size
from engine.footage.decoding import VideoReader, open_video
from engine.footage.types import ClipProbe

ANALYSIS_MAX_SIZE = (480, 480)
# Decoding is three quarters of the analysis, and the seller waits for it.
ANALYSIS_THREAD_COUNT = 6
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


@dataclass(frozen=True)
class Burst:
    """Up to BURST_FRAME_COUNT neighbouring frames, as small upright BGR images."""

    times_sec: list[float]
    images: list[MatLike]


def read_bursts(path: Path, probe: ClipProbe) -> Iterator[Burst]:
    """Yield four bursts a second of a short clip, or bursts at the keyframes of a long one."""
    converter = FrameConverter(probe, fit_size(probe, *ANALYSIS_MAX_SIZE))
    select_frames = _select_at_keyframes if _can_skip_frames(path, probe) else _select_from_all
    with open_video(path, probe, ANALYSIS_THREAD_COUNT) as reader:
        for frames in select_frames(reader, probe):
            if frames and 1000 * reader.get_time_sec(frames[0]) < probe.duration_ms:
                yield Burst(
                    [reader.get_time_sec(frame) for frame in frames],
                    [converter.convert_frame(frame).to_ndarray(format="bgr24") for frame in frames],
                )


def _can_skip_frames(path: Path, probe: ClipProbe) -> bool:
    with open_video(path, probe) as reader:
        keyframe_flags = [packet.is_keyframe for packet in reader.read_packets()]
    pixel_count = probe.width * probe.height * len(keyframe_flags)
    if pixel_count <= PIXEL_BUDGET and probe.duration_ms <= MAX_FULL_DECODE_DURATION_MS:
        return False
    return sum(keyframe_flags) >= max(5, probe.duration_ms / MAX_KEYFRAME_INTERVAL_MS)


def _select_from_all(reader: VideoReader, probe: ClipProbe) -> Iterator[list[VideoFrame]]:
    interval_sec = max(MIN_BURST_INTERVAL_SEC, probe.duration_ms / 1000 / MAX_BURST_COUNT)
    reformatter = VideoReformatter()
    frames: list[VideoFrame] = []
    is_burst_black = False
    for frame in reader.decode_packets(reader.read_packets()):
        time_sec = reader.get_time_sec(frame)
        is_due = not frames or time_sec - reader.get_time_sec(frames[0]) >= interval_sec
        # A black frame starts its own burst, since even one of them must stay out of an ad.
        is_black = _is_black(frame, reformatter)
        if is_due or (is_black and not is_burst_black):
            yield frames
            frames, is_burst_black = [frame], is_black
        elif (
            len(frames) < BURST_FRAME_COUNT
            and time_sec - reader.get_time_sec(frames[-1]) >= MIN_FRAME_INTERVAL_SEC
        ):
            frames.append(frame)
    yield frames


def _is_black(frame: VideoFrame, reformatter: VideoReformatter) -> bool:
    grid = reformatter.reformat(frame, 32, 32, "gray", interpolation="POINT", threads=1)
    return bool(grid.to_ndarray().max() <= MAX_BLACK_LEVEL)


def _select_at_keyframes(reader: VideoReader, probe: ClipProbe) -> Iterator[list[VideoFrame]]:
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
        yield list(reader.decode_packets([packet, *islice(following, BURST_FRAME_COUNT - 1)]))
