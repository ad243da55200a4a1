"""A clip's original sound as 48 kHz stereo, in which sample 0 coincides with frame 0."""

from pathlib import Path

import numpy as np
import soundfile
from numpy.typing import NDArray

from engine.cache import FileCache
from engine.footage.ffmpeg import get_input_arguments, run_ffmpeg
from engine.footage.types import ClipProbe, ClipSource

SAMPLE_RATE = 48_000


def get_audio_arguments(probe: ClipProbe) -> list[str]:
    """Return the ffmpeg output options that take the aligned audio from input 0."""
    # Pads a late start and any gap with silence, so that sample counts follow the timestamps.
    alignment = f"aresample={SAMPLE_RATE}:async=1:first_pts=0:min_hard_comp=0.02"
    length = f"apad=whole_dur={probe.duration_ms}ms,atrim=end={probe.duration_ms}ms"
    # Only the first track: the second one of an iPhone's spatial audio cannot be decoded.
    return ["-map", "0:a:0", "-af", f"{alignment},{length}", "-ac", "2"]


def get_clip_audio(source: ClipSource, cache: FileCache) -> Path:
    """Return the whole track as FLAC. The clip must have audio."""

    def create_audio(output_path: Path) -> None:
        run_ffmpeg(
            *get_input_arguments(source.get_path()),
            *get_audio_arguments(source.probe),
            *("-sample_fmt", "s16", "-compression_level", "0", "-map_metadata", "-1"),
            *("-f", "flac", f"file:{output_path}"),
        )

    return cache.get_or_create(f"clips/{source.clip_id}/audio.flac", create_audio)


def read_clip_audio(
    source: ClipSource, start_ms: float, end_ms: float, cache: FileCache
) -> NDArray[np.float32]:
    """Return the range with shape (sample_count, 2), silent wherever the clip has no audio."""
    samples = np.zeros((round((end_ms - start_ms) * SAMPLE_RATE / 1000), 2), dtype=np.float32)
    if source.probe.has_audio:
        start_sample = round(start_ms * SAMPLE_RATE / 1000)
        soundfile.read(get_clip_audio(source, cache), start=start_sample, out=samples)
    return samples
