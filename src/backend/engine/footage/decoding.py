"""Read an original at a constant 30 fps, whatever its own timing."""

from collections import deque
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from itertools import chain
from pathlib import Path

import av
from av import Packet, VideoFrame, VideoStream
from av.container import InputContainer

from engine.errors import EngineError
from engine.footage.conversion import FrameConverter, Size
from engine.footage.ffmpeg import DEMUXER_OPTIONS
from engine.footage.types import MAX_CLIP_DURATION_MS, ClipProbe
from engine.timeline.limits import FRAME_RATE

# Each decoder thread holds its own frames, so a fixed count bounds memory on large hosts.
DECODER_THREAD_COUNT = 2
# An output frame shows the source frame that is current this far into its interval. The value is
# below one half so that rounded 60 fps timestamps never fall on the boundary.
FRAME_SAMPLING_PHASE = 0.45
# A seek can land after its target, as in an open GOP; it is then repeated from further back.
SEEK_MARGINS_SEC = (0, 1, 10, MAX_CLIP_DURATION_MS / 1000)


@dataclass(frozen=True)
class SourceFrame:
    """A decoded frame before any conversion. `time_sec` counts from the start of the clip."""

    time_sec: float
    pixels: VideoFrame


class VideoReader:
    """The packets and frames of an original's video stream."""

    def __init__(self, container: InputContainer, probe: ClipProbe, thread_count: int) -> None:
        self._container = container
        self._start_time_sec = probe.start_time_sec
        self._stream = next(
            stream for stream in container.streams.video if stream.index == probe.video_stream_index
        )
        self._stream.codec_context.thread_type = "AUTO"
        self._stream.codec_context.thread_count = thread_count
        self._tick_sec = float(self._stream.time_base)

    def get_time_sec(self, item: "Packet[VideoStream] | VideoFrame") -> float:
        timestamp = item.dts if item.pts is None else item.pts
        return (timestamp or 0) * self._tick_sec - self._start_time_sec

    def read_packets(self) -> Iterator["Packet[VideoStream]"]:
        return (packet for packet in self._container.demux(self._stream) if packet.size)

    def decode_packets(self, packets: Iterable["Packet[VideoStream]"]) -> Iterator[SourceFrame]:
        """Decode `packets`, which start at a keyframe, and skip the damaged ones."""
        self._stream.codec_context.flush_buffers()
        for packet in chain(packets, [None]):
            with suppress(av.InvalidDataError):
                for frame in self._stream.decode(packet):
                    yield SourceFrame(self.get_time_sec(frame), frame)

    def decode_from(self, time_sec: float) -> Iterator[SourceFrame]:
        """Return at least one frame, starting no later than `time_sec` or with the first frame."""
        for margin_sec in SEEK_MARGINS_SEC:
            if time_sec > 0:
                target_sec = self._start_time_sec + max(0, time_sec - margin_sec)
                self._container.seek(round(target_sec / self._tick_sec), stream=self._stream)
            frames = self.decode_packets(self.read_packets())
            first = next(frames, None)
            if first and (margin_sec >= time_sec or first.time_sec <= time_sec):
                return chain([first], frames)
        raise EngineError("not_video", "video stream has no decodable frame")


@contextmanager
def open_video(
    path: Path, probe: ClipProbe, thread_count: int = DECODER_THREAD_COUNT
) -> Iterator[VideoReader]:
    try:
        with av.open(f"file:{path}", container_options=dict(DEMUXER_OPTIONS)) as container:
            yield VideoReader(container, probe, thread_count)
    except (av.InvalidDataError, av.ArgumentError) as error:
        raise EngineError("not_video", f"container is unreadable: {error.strerror}") from error


def read_frames(
    path: Path, probe: ClipProbe, size: Size, start_frame: int, end_frame: int
) -> Iterator[VideoFrame]:
    """Yield the converted frames from `start_frame` to `end_frame` (exclusive)."""
    with open_video(path, probe) as reader:
        frames = reader.decode_from(_get_sampling_time_sec(start_frame) if start_frame else 0)
        yield from resample_frames(frames, FrameConverter(probe, size), start_frame, end_frame)


def resample_frames(
    frames: Iterator[SourceFrame], converter: FrameConverter, start_frame: int, end_frame: int
) -> Iterator[VideoFrame]:
    """Yield one converted frame for each index from `start_frame` to `end_frame` (exclusive).

    A frame depends on its index alone, so adjacent ranges join exactly. The first and last source
    frames are held before and after the stream. A repeated frame is the same object.
    """
    current_frame, next_frame = next(frames), next(frames, None)
    converted_frame = None
    for index in range(start_frame, end_frame):
        while next_frame and next_frame.time_sec <= _get_sampling_time_sec(index):
            current_frame, next_frame = next_frame, next(frames, None)
            converted_frame = None
        converted_frame = converted_frame or converter.convert_frame(current_frame.pixels)
        yield converted_frame


def consume_frames(frames: Iterator[object]) -> None:
    """Advance `frames` to its end."""
    deque(frames, maxlen=0)


def _get_sampling_time_sec(frame_index: int) -> float:
    return (frame_index + FRAME_SAMPLING_PHASE) / FRAME_RATE
