"""The mezzanine: a clip's converted frames, cached in short chunks that are cheap to decode."""

import math
from collections.abc import Iterator
from functools import partial
from itertools import islice
from pathlib import Path

import av

from engine.cache import FileCache
from engine.footage.conversion import FrameConverter, Size, scale_size
from engine.footage.decoding import SourceFrame, consume_frames, read_frames, resample_frames
from engine.footage.encoding import open_derived_file, write_video
from engine.footage.types import ClipProbe, ClipSource
from engine.timeline.limits import FRAME_RATE, OUTPUT_HEIGHT, OUTPUT_WIDTH

# Part of every cache key that depends on these frames. Raise it when they change.
MEZZANINE_VERSION = 1
# The size of the 9:16 crop relative to the output, which leaves detail for zooming.
MEZZANINE_SCALE = 1.2
CHUNK_FRAME_COUNT = 60
CONVERTER_THREAD_COUNT = 3
SHORT_CLIP_MAX_DURATION_MS = 20_000
LARGE_CLIP_PIXEL_COUNT = 1440 * 2560
# The ultrafast preset has no CABAC, B-frames or deblocking, which also makes decoding cheapest.
# A constant quantiser skips the lookahead, and `zerolatency` holds the fewest frames in memory.
X264_OPTIONS = {"preset": "ultrafast", "tune": "zerolatency", "qp": "20", "g": "15"}


def get_mezzanine_size(probe: ClipProbe) -> Size:
    cover_scale = max(OUTPUT_WIDTH / probe.width, OUTPUT_HEIGHT / probe.height)
    return scale_size(probe, MEZZANINE_SCALE * cover_scale)


def get_chunk_count(probe: ClipProbe) -> int:
    return math.ceil(probe.frame_count / CHUNK_FRAME_COUNT)


def is_short_clip(probe: ClipProbe) -> bool:
    """Ads use most of a short clip, so all of its chunks are made ahead of time."""
    return probe.duration_ms <= SHORT_CLIP_MAX_DURATION_MS


def is_large_clip(probe: ClipProbe) -> bool:
    """Converting a chunk of a large clip takes up to 500 MB, so callers convert one at a time."""
    return probe.width * probe.height > LARGE_CLIP_PIXEL_COUNT


def get_mezzanine_chunk(source: ClipSource, chunk_index: int, cache: FileCache) -> Path:
    def create_chunk(output_path: Path) -> None:
        size = get_mezzanine_size(source.probe)
        start_frame = chunk_index * CHUNK_FRAME_COUNT
        end_frame = min(start_frame + CHUNK_FRAME_COUNT, source.probe.frame_count)
        frames = read_frames(source.get_path(), source.probe, size, start_frame, end_frame)
        write_video(frames, size, X264_OPTIONS, output_path)

    return cache.get_or_create(_get_chunk_key(source, chunk_index), create_chunk)


def cache_all_chunks(
    source: ClipSource, source_frames: Iterator[SourceFrame], cache: FileCache
) -> None:
    """Create the missing chunks from `source_frames`, which are all frames of the original."""
    size = get_mezzanine_size(source.probe)
    converter = FrameConverter(source.probe, size, CONVERTER_THREAD_COUNT)
    frames = resample_frames(source_frames, converter, 0, source.probe.frame_count)
    for chunk_index in range(get_chunk_count(source.probe)):
        chunk_frames = islice(frames, CHUNK_FRAME_COUNT)
        create_chunk = partial(write_video, chunk_frames, size, X264_OPTIONS)
        cache.get_or_create(_get_chunk_key(source, chunk_index), create_chunk)
        # A chunk that was already cached leaves its frames unread.
        consume_frames(chunk_frames)


def read_mezzanine_frames(
    source: ClipSource, start_frame: int, end_frame: int, cache: FileCache
) -> Iterator[av.VideoFrame]:
    """Yield frames `start_frame` to `end_frame` (exclusive), holding the clip's last frame."""
    index = min(start_frame, source.probe.frame_count - 1)
    remaining_count = end_frame - start_frame
    while remaining_count > 0 and index < source.probe.frame_count:
        chunk_index, offset = divmod(index, CHUNK_FRAME_COUNT)
        chunk_path = get_mezzanine_chunk(source, chunk_index, cache)
        for frame in islice(_read_chunk(chunk_path, offset), remaining_count):
            remaining_count -= 1
            yield frame
        index = (chunk_index + 1) * CHUNK_FRAME_COUNT
    for _ in range(remaining_count):
        yield frame


def _get_chunk_key(source: ClipSource, chunk_index: int) -> str:
    return f"clips/{source.clip_id}/mezzanine-v{MEZZANINE_VERSION}/{chunk_index:03}.mp4"


def _read_chunk(path: Path, start_frame: int) -> Iterator[av.VideoFrame]:
    with open_derived_file(path) as container:
        stream = container.streams.video[0]
        stream.codec_context.thread_count = 1
        start_pts = round(start_frame / FRAME_RATE / float(stream.time_base))
        container.seek(start_pts, stream=stream)
        yield from (frame for frame in container.decode(stream) if (frame.pts or 0) >= start_pts)
