"""The edit of one ad, as data that refers to clips and takes."""

from dataclasses import dataclass
from typing import Literal

MotionPreset = Literal["none", "slowZoomIn", "zoomOut", "pan"]
TextPosition = Literal["top", "middle", "bottom"]
TextStyleName = Literal["pop", "label", "clean"]
VoiceLineRole = Literal["hook", "body", "call_to_action"]


@dataclass(frozen=True)
class WordTiming:
    """One word in its written form, timed from the start of its take."""

    text: str
    start_ms: int
    end_ms: int


@dataclass(frozen=True)
class Take:
    id: str
    text: str
    duration_ms: int
    words: tuple[WordTiming, ...]


@dataclass(frozen=True)
class VoiceLine:
    id: str
    segment_id: str
    role: VoiceLineRole
    take: Take


@dataclass(frozen=True)
class Segment:
    """The range of a clip from `in_ms` to `out_ms` (exclusive), and how it is shown.

    `zoom` is the base framing, to which the motion preset adds. `focus_x` and `focus_y` are
    fractions of the upright, uncropped frame; None means that AI zoom is off.
    """

    id: str
    clip_id: str
    in_ms: int
    out_ms: int
    speed: float = 1.0
    keep_original_sound: bool = False
    is_talking: bool = False
    motion_preset: MotionPreset = "none"
    zoom: float = 1.0
    focus_x: float | None = None
    focus_y: float | None = None
    follow_product: bool = False
    overlay_text: str | None = None
    overlay_position: TextPosition = "top"
    overlay_style: TextStyleName = "label"


@dataclass(frozen=True)
class Timeline:
    """Segments in playing order. Voice lines that share a segment are spoken in list order."""

    segments: tuple[Segment, ...]
    voice_lines: tuple[VoiceLine, ...] = ()
    subtitle_style: TextStyleName | None = None
    is_voiceover_muted: bool = False


@dataclass(frozen=True)
class Rectangle:
    x: float
    y: float
    width: float
    height: float
