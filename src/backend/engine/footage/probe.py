"""Decide whether a file is an acceptable clip. Runs ffprobe, so the caller loads no decoder."""

import math
import re
from pathlib import Path
from typing import Any

from engine.errors import EngineError
from engine.footage.ffmpeg import run_ffprobe
from engine.footage.types import MAX_CLIP_DURATION_MS, MIN_CLIP_DURATION_MS, ClipProbe

# The largest accepted difference between a declared duration and the end of the packets.
DURATION_TOLERANCE_SEC = 0.5
# 8K UHD, the largest size that phones record.
MAX_PIXEL_COUNT = 7680 * 4320
MIN_SIDE_LENGTH = 16

Stream = dict[str, Any]


def probe_clip(path: Path) -> ClipProbe:
    """Describe the clip, or raise `EngineError` with code not_video, too_short or too_long."""
    header = run_ffprobe(path, "-show_format", "-show_streams")
    video = _find_video_stream(header["streams"])
    start_time_sec = float(header["format"].get("start_time", 0))
    duration_ms = _measure_duration_ms(path, header["format"], video, start_time_sec)
    if duration_ms < MIN_CLIP_DURATION_MS:
        raise EngineError("too_short", f"duration_ms {duration_ms} < {MIN_CLIP_DURATION_MS}")
    if duration_ms > MAX_CLIP_DURATION_MS:
        raise EngineError("too_long", f"duration_ms {duration_ms} > {MAX_CLIP_DURATION_MS}")

    rotation_clockwise, is_mirrored = _get_orientation(video)
    width, height = _get_square_pixel_size(video)
    if rotation_clockwise in {90, 270}:
        width, height = height, width
    return ClipProbe(
        duration_ms=duration_ms,
        width=width,
        height=height,
        has_audio=_has_decodable_audio(header["streams"]),
        rotation_clockwise=rotation_clockwise,
        is_mirrored=is_mirrored,
        video_stream_index=video["index"],
        start_time_sec=start_time_sec,
    )


def _find_video_stream(streams: list[Stream]) -> Stream:
    """Return the first video stream that is not cover art; a motion photo's still comes second."""
    for stream in streams:
        if stream.get("codec_type") != "video" or stream["disposition"]["attached_pic"]:
            continue
        if "codec_name" not in stream or "pix_fmt" not in stream:
            raise EngineError("not_video", f"video stream {stream['index']} cannot be decoded")
        return stream
    raise EngineError("not_video", "file has no video stream")


def _has_decodable_audio(streams: list[Stream]) -> bool:
    audio = next((stream for stream in streams if stream.get("codec_type") == "audio"), {})
    return "codec_name" in audio and audio["channels"] > 0


def _measure_duration_ms(
    path: Path, container: dict[str, Any], video: Stream, start_time_sec: float
) -> int:
    """Return the playable duration, and refuse still images and truncated files."""
    entries = "packet=stream_index,pts_time,dts_time,duration_time"
    packets = run_ffprobe(path, "-show_entries", entries).get("packets", [])
    video_packets = [packet for packet in packets if packet["stream_index"] == video["index"]]
    if len(video_packets) < 2:
        raise EngineError("not_video", f"video stream has {len(video_packets)} frames")

    video_end_sec = _get_end_sec(video_packets) - start_time_sec
    media_end_sec = _get_end_sec(packets) - start_time_sec
    # Browser recordings declare no duration, and Matroska declares none per stream.
    duration_sec = float(container.get("duration", media_end_sec))
    if "duration" in video:
        missing_sec = float(video["duration"]) - video_end_sec
    else:
        missing_sec = duration_sec - start_time_sec - media_end_sec
    if missing_sec > DURATION_TOLERANCE_SEC:
        raise EngineError("not_video", f"file is truncated: {missing_sec:.1f} s are missing")

    # Audio that runs far past the last frame would otherwise play over a frozen picture.
    is_video_shorter = duration_sec - video_end_sec > DURATION_TOLERANCE_SEC
    return round(1000 * (video_end_sec if is_video_shorter else duration_sec))


def _get_end_sec(packets: list[dict[str, Any]]) -> float:
    return max(
        float(packet.get("pts_time", packet.get("dts_time", 0)))
        + float(packet.get("duration_time", 0))
        for packet in packets
    )


def _get_square_pixel_size(video: Stream) -> tuple[int, int]:
    numerator, denominator = map(int, video.get("sample_aspect_ratio", "1:1").split(":"))
    pixel_aspect_ratio = numerator / denominator if numerator and denominator else 1
    width, height = round(video["width"] * pixel_aspect_ratio), video["height"]
    pixel_count = max(width, video["width"]) * height
    if min(width, height) < MIN_SIDE_LENGTH or pixel_count > MAX_PIXEL_COUNT:
        raise EngineError("not_video", f"unsupported frame size {width}x{height}")
    return width, height


def _get_orientation(video: Stream) -> tuple[int, bool]:
    """Return the clockwise rotation, and whether a horizontal flip follows it."""
    for side_data in video.get("side_data_list", []):
        if "displaymatrix" in side_data:
            a, b, _, c, d, *_ = map(int, re.findall(r" (-?\d+)", side_data["displaymatrix"]))
            is_mirrored = a * d - b * c < 0
            angle = math.degrees(math.atan2(b, -a if is_mirrored else a))
            return round(angle / 90) % 4 * 90, is_mirrored
    return 0, False
