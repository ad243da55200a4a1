"""Inputs of the planner, and the data that its steps pass on. Imports no media library."""

import math
from dataclasses import dataclass

from engine.footage.types import ClipAnalysis, ClipProbe, FrameSample
from engine.script.types import ScriptLine
from engine.timeline.limits import FRAME_RATE
from engine.timeline.types import Take, TextStyleName


@dataclass(frozen=True, eq=False)
class SelectedClip:
    """A clip with the seller's choices. The trim lasts at least MIN_SEGMENT_DURATION_MS.

    Instances compare by identity, which keeps them cheap as dictionary keys.
    """

    clip_id: str
    probe: ClipProbe
    analysis: ClipAnalysis
    in_ms: int
    out_ms: int
    label: str = ""
    keep_original_sound: bool = False
    is_talking: bool = False
    follow_product: bool = False

    @property
    def is_audible(self) -> bool:
        return self.keep_original_sound and self.probe.has_audio

    @property
    def has_speech(self) -> bool:
        return self.is_talking and self.is_audible

    @property
    def frames(self) -> range:
        """The indices of the frames that lie wholly inside the trim."""
        return range(math.ceil(self.in_ms * FRAME_RATE / 1000), self.out_ms * FRAME_RATE // 1000)

    def get_samples(self, start_ms: int, end_ms: int) -> list[FrameSample]:
        """Return the samples inside the range, or else the one nearest to it."""
        samples = self.analysis.samples
        inside = [sample for sample in samples if start_ms <= sample.time_ms <= end_ms]
        middle_ms = (start_ms + end_ms) / 2
        return inside or [min(samples, key=lambda sample: abs(sample.time_ms - middle_ms))]


@dataclass(frozen=True)
class PlanRequest:
    """What all variants of a project share. Pass an equal request for each of them."""

    clips: tuple[SelectedClip, ...]
    variant_count: int
    target_length_sec: int
    subtitle_style: TextStyleName | None = None
    seed: int = 0


@dataclass(frozen=True)
class LineSpan:
    """A spoken line and the pause after it, which together last `frame_count` frames."""

    line: ScriptLine
    take: Take
    frame_count: int


@dataclass(frozen=True)
class Slot:
    """The time between two cuts. It starts `offset` frames into its span."""

    span: LineSpan
    offset: int
    frame_count: int


@dataclass(frozen=True)
class Shot:
    """The footage for one slot. Fewer source frames than the slot has are played slower."""

    clip: SelectedClip
    frames: range
