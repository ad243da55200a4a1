"""Builders and readers of tiny media files, for the tests of every package."""

import subprocess

import av
import numpy as np

from engine.footage.probe import probe_clip
from engine.footage.types import ClipSource

H264_OPTIONS = ("-c:v", "libx264", "-preset", "ultrafast", "-pix_fmt", "yuv420p", "-threads", "1")
COUNTER_BIT_COUNT = 10


def run_ffmpeg(*arguments, input_bytes=b""):
    """Run ffmpeg and return its standard output."""
    command = ["ffmpeg", "-v", "error", "-y", *map(str, arguments)]
    return subprocess.run(command, input=input_bytes, stdout=subprocess.PIPE, check=True).stdout


def build_video(  # noqa: PLR0913
    path,
    *,
    duration_sec=2,
    size=(180, 320),
    frame_rate=30,
    color=None,
    video_filter="null",
    tone_hz=None,
    output_options=(),
):
    """Write an H.264 clip: a moving pattern or a flat `color`, with a sine track if `tone_hz`."""
    source = f"color=c={color}:" if color else "testsrc2="
    graph = f"{source}s={size[0]}x{size[1]}:r={frame_rate}:d={duration_sec},{video_filter}"
    audio = ("-f", "lavfi", "-i", f"sine=f={tone_hz}:r=48000:d={duration_sec}") if tone_hz else ()
    run_ffmpeg("-f", "lavfi", "-i", graph, *audio, *H264_OPTIONS, *output_options, path)
    return path


def build_video_from_frames(path, frames, *, frame_rate=30, output_options=()):
    """Write an H.264 clip from equally sized uint8 arrays, either RGB or greyscale."""
    pixels = np.stack(frames)
    run_ffmpeg(
        *("-f", "rawvideo", "-pix_fmt", "rgb24" if pixels.ndim == 4 else "gray"),
        *("-s", f"{pixels.shape[2]}x{pixels.shape[1]}", "-r", frame_rate, "-i", "-"),
        *(*H264_OPTIONS, "-crf", "12", *output_options, path),
        input_bytes=pixels.tobytes(),
    )
    return path


def build_counter_video(path, *, frame_count=90, frame_rate=30, output_options=()):
    """Write a 90x160 clip whose frames show their own index, for `read_counter`."""
    bits = (np.arange(frame_count)[:, None] >> np.arange(COUNTER_BIT_COUNT)) & 1
    rows = np.repeat(np.where(bits, 220, 40).astype(np.uint8), 16, axis=1)
    frames = np.repeat(rows[:, :, None], 90, axis=2)
    return build_video_from_frames(
        path, frames, frame_rate=frame_rate, output_options=output_options
    )


def read_counter(frame):
    """Return the index shown by an unzoomed frame of `build_counter_video`, at any size."""
    bands = np.array_split(frame, COUNTER_BIT_COUNT)
    return sum(1 << bit for bit, band in enumerate(bands) if band.mean() > 128)


def build_tone(path, *, duration_sec=1, tone_hz=440):
    """Write a 48 kHz mono sine tone in the format that the suffix of `path` names."""
    run_ffmpeg("-f", "lavfi", "-i", f"sine=f={tone_hz}:r=48000:d={duration_sec}", path)
    return path


def build_photo(path, *, size=(320, 240), color="orange"):
    """Write a JPEG, whatever the suffix of `path`."""
    source = f"color=c={color}:s={size[0]}x{size[1]}"
    run_ffmpeg("-f", "lavfi", "-i", source, "-frames:v", "1", "-f", "mjpeg", path)
    return path


def build_clip_source(path, clip_id="clip"):
    return ClipSource(clip_id=clip_id, probe=probe_clip(path), get_path=lambda: path)


def read_frame(path, frame_index=0):
    """Return one frame as an RGB array, without applying rotation."""
    with av.open(str(path)) as container:
        for index, frame in enumerate(container.decode(video=0)):
            if index == frame_index:
                return frame.to_ndarray(format="rgb24")
    raise IndexError(f"{path} has no frame {frame_index}")


def read_audio(path):
    """Return the first audio stream as 48 kHz mono float samples."""
    output = run_ffmpeg("-i", path, "-map", "0:a:0", "-ac", "1", "-ar", "48000", "-f", "f32le", "-")
    return np.frombuffer(output, dtype=np.float32)
