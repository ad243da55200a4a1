"""Run FFmpeg's programs on an original."""

import errno
import json
import logging
import os
import subprocess
from pathlib import Path
from typing import Any

from engine.errors import EngineError

logger = logging.getLogger(__name__)

# Every reader of an original passes these options. They admit self-contained formats only, so a
# playlist or concat script cannot make the demuxer open another file or address.
DEMUXER_OPTIONS = {"format_whitelist": "mov,matroska,avi", "protocol_whitelist": "file"}

FFPROBE_TIMEOUT_SEC = 60
FFMPEG_TIMEOUT_SEC = 300
DISK_FULL_MESSAGE = os.strerror(errno.ENOSPC)


def get_input_arguments(path: Path) -> list[str]:
    """Return the arguments that open `path` with `DEMUXER_OPTIONS`."""
    options = [part for name, value in DEMUXER_OPTIONS.items() for part in (f"-{name}", value)]
    return [*options, "-i", f"file:{path}"]


def run_ffprobe(path: Path, *options: str) -> dict[str, Any]:
    arguments = ["-of", "json=compact=1", *options, *get_input_arguments(path)]
    return dict(json.loads(_run_program("ffprobe", arguments, FFPROBE_TIMEOUT_SEC, "not_video")))


def run_ffmpeg(*arguments: str) -> None:
    _run_program("ffmpeg", ["-y", *arguments], FFMPEG_TIMEOUT_SEC, "render_failed")


def _run_program(program: str, arguments: list[str], timeout_sec: int, error_code: str) -> str:
    """Return stdout. Raises `OSError` on a full disk, and `EngineError` on any other failure."""
    try:
        result = subprocess.run(
            [program, "-v", "error", *arguments],
            stdin=subprocess.DEVNULL,
            capture_output=True,
            check=False,
            errors="replace",
            timeout=timeout_sec,
        )
    except subprocess.TimeoutExpired as error:
        raise EngineError(error_code, f"{program} exceeded {timeout_sec} s") from error

    # FFmpeg 5.1 exits with status 0 when only its last write fails, and leaves a truncated file.
    if DISK_FULL_MESSAGE in result.stderr:
        raise OSError(errno.ENOSPC, DISK_FULL_MESSAGE)
    if result.returncode != 0:
        # stderr names server paths, and the API returns the error's message to the client.
        logger.warning("%s failed: %r", program, result.stderr[-500:])
        raise EngineError(error_code, f"{program} exited with status {result.returncode}")
    return result.stdout
