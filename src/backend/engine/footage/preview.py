"""Phone-size copies of clips, which the app plays while trimming and editing."""

from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory

from av import VideoFrame
from av.video.reformatter import VideoReformatter

from engine.cache import FileCache
from engine.footage.audio import get_audio_arguments
from engine.footage.conversion import Size, fit_size
from engine.footage.decoding import read_frames
from engine.footage.encoding import write_video
from engine.footage.ffmpeg import get_input_arguments, run_ffmpeg
from engine.footage.mezzanine import is_short_clip, read_mezzanine_frames
from engine.footage.types import ClipSource

# 540x960 for portrait clips. Landscape clips get 1280x720, since the app shows a crop of them.
PREVIEW_MAX_SIZE = (1280, 960)
# A seek decodes at most 10 frames.
X264_OPTIONS = {
    "preset": "superfast",
    "crf": "27",
    "g": "10",
    "bf": "0",
    "maxrate": "2500k",
    "bufsize": "2500k",
}


def create_preview(source: ClipSource, cache: FileCache, output_path: Path) -> None:
    """Write an uncropped H.264 and AAC MP4 with the timing and colours of the mezzanine.

    The whole mezzanine of a short clip is left in `cache`, ready for the first render.
    """
    path, probe = source.get_path(), source.probe
    size = fit_size(probe, *PREVIEW_MAX_SIZE)
    frames = _read_preview_frames(source, cache, size)
    audio_arguments = [*get_audio_arguments(probe), "-c:a", "aac", "-b:a", "96k"]
    with TemporaryDirectory(dir=output_path.parent) as directory:
        video_path = Path(directory) / "video.mp4"
        write_video(frames, size, X264_OPTIONS, video_path)
        run_ffmpeg(
            *get_input_arguments(path),
            *get_input_arguments(video_path),
            *("-map", "1:v", "-c:v", "copy"),
            *(audio_arguments if probe.has_audio else []),
            *("-map_metadata", "-1", "-map_chapters", "-1", "-movflags", "+faststart"),
            *("-f", "mp4", f"file:{output_path}"),
        )


def _read_preview_frames(source: ClipSource, cache: FileCache, size: Size) -> Iterator[VideoFrame]:
    probe = source.probe
    if not is_short_clip(probe):
        return read_frames(source.get_path(), probe, size, 0, probe.frame_count)
    reformatter = VideoReformatter()
    return (
        reformatter.reformat(frame, *size, threads=1)
        for frame in read_mezzanine_frames(source, 0, probe.frame_count, cache)
    )
