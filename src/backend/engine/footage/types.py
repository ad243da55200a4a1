"""What the engine knows about a clip. Imports no media library.

Times count from the start of the clip. Positions and sizes are fractions of the upright,
uncropped frame.
"""

import math
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from engine.time_range import TimeRange
from engine.timeline.limits import FRAME_RATE

MIN_CLIP_DURATION_MS = 1_000
MAX_CLIP_DURATION_MS = 180_000


@dataclass(frozen=True)
class ClipProbe:
    """Container facts. `width` and `height` are as displayed: upright, with square pixels."""

    duration_ms: int
    width: int
    height: int
    has_audio: bool
    rotation_clockwise: int = 0
    is_mirrored: bool = False
    video_stream_index: int = 0
    # The container timestamp that is the clip's time 0.
    start_time_sec: float = 0.0

    @property
    def aspect_ratio(self) -> float:
        return self.width / self.height

    @property
    def frame_count(self) -> int:
        """The clip's length in frames at the output frame rate."""
        return math.ceil(self.duration_ms * FRAME_RATE / 1000)


@dataclass(frozen=True)
class FrameSample:
    """Measurements at one time of a clip, each from 0 to 1. The defaults describe a good frame."""

    time_ms: int
    sharpness: float = 1.0
    # 1 is well exposed; 0 is black or blown out.
    exposure: float = 1.0
    # Irregular camera movement. A steady pan has none.
    shake: float = 0.0
    # Movement in the scene, after the camera's own is removed.
    motion: float = 0.0
    # 0 is a wide shot; 1 is a close-up in which the product fills the frame.
    closeness: float = 0.5
    focus_x: float = 0.5
    focus_y: float = 0.5
    focus_confidence: float = 0.0
    product_width: float = 0.0
    product_height: float = 0.0

    @property
    def quality(self) -> float:
        """From 0 to 1. Any one of blur, bad exposure and shake is enough to make it low."""
        return min(1, 0.1 + 1.5 * self.sharpness) * self.exposure * (1 - 0.9 * self.shake)


@dataclass(frozen=True)
class ClipAnalysis:
    samples: tuple[FrameSample, ...]
    # Each range contains one scene cut, whose exact frame is unknown.
    scene_cuts: tuple[TimeRange, ...] = ()
    focus_x: float = 0.5
    focus_y: float = 0.5
    focus_confidence: float = 0.0
    # True when the centred 9:16 crop cuts the product and a moved crop would show more of it.
    is_product_cropped: bool = False


@dataclass(frozen=True)
class IngestResult:
    """The filmstrip is one row of evenly spaced frames, upright and uncropped."""

    analysis: ClipAnalysis
    thumbnail_path: Path
    filmstrip_path: Path
    filmstrip_frame_count: int


@dataclass(frozen=True)
class ClipSource:
    """A clip whose original is fetched by `get_path` only when a cache entry is missing."""

    clip_id: str
    probe: ClipProbe
    get_path: Callable[[], Path]
