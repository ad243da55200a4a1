"""One pass over a new clip, for its analysis, its stills and, if it is short, its mezzanine."""

from pathlib import Path

import cv2

from engine.cache import FileCache
from engine.errors import EngineError
from engine.footage.analysis.analyzer import ClipAnalyzer
from engine.footage.analysis.sampling import (
    sample_all_frames,
    sample_keyframes,
    should_sample_keyframes,
)
from engine.footage.decoding import consume_frames, open_video
from engine.footage.mezzanine import cache_all_chunks, is_large_clip, is_short_clip
from engine.footage.stills import read_thumbnail, select_filmstrip_tiles, write_jpeg
from engine.footage.types import ClipSource, IngestResult

# More than other readers use, since decoding is the largest step and Create waits for it.
INGEST_DECODER_THREAD_COUNT = 6


def ingest_clip(
    source: ClipSource, output_directory: Path, cache: FileCache | None = None
) -> IngestResult:
    """With `cache`, the frames that the analysis decodes also become a short clip's mezzanine.

    Raises `EngineError` with code not_video when no frame can be decoded.
    """
    path, probe = source.get_path(), source.probe
    analyzer = _analyze_frames(source, cache)
    if not analyzer.samples:
        raise EngineError("not_video", "video stream has no decodable frame")

    tiles = select_filmstrip_tiles(analyzer.samples, analyzer.tiles, probe.duration_ms)
    thumbnail = read_thumbnail(path, probe, analyzer.samples)
    output_directory.mkdir(parents=True, exist_ok=True)
    return IngestResult(
        analysis=analyzer.build_analysis(),
        thumbnail_path=write_jpeg(thumbnail, output_directory / "thumbnail.jpg"),
        filmstrip_path=write_jpeg(cv2.hconcat(tiles), output_directory / "filmstrip.jpg"),
        filmstrip_frame_count=len(tiles),
    )


def _analyze_frames(source: ClipSource, cache: FileCache | None) -> ClipAnalyzer:
    """Returning frees the decoder's frames, before the thumbnail opens another decoder."""
    path, probe = source.get_path(), source.probe
    analyzer = ClipAnalyzer(probe)
    with open_video(path, probe, INGEST_DECODER_THREAD_COUNT) as reader:
        if should_sample_keyframes(path, probe):
            sample_keyframes(reader, probe, analyzer.add_burst)
        else:
            frames = sample_all_frames(reader, probe, analyzer.add_burst)
            if cache and is_short_clip(probe) and not is_large_clip(probe):
                cache_all_chunks(source, frames, cache)
            # The analysis runs as `frames` is read, so it needs any frames that are left.
            consume_frames(frames)
    return analyzer
