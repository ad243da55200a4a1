"""Resolves a timeline into the takes and the ranges of original sound that it plays."""

from dataclasses import dataclass, replace

from engine.timeline.arithmetic import (
    FrameRange,
    convert_ms_to_frames,
    count_timeline_frames,
    schedule_lines,
    schedule_segments,
)
from engine.timeline.types import Timeline


@dataclass(frozen=True)
class PlannedTake(FrameRange):
    take_id: str


@dataclass(frozen=True)
class PlannedSound(FrameRange):
    """An uninterrupted range of a clip's sound, which may span several segments."""

    clip_id: str
    in_frame: int
    speed: float
    is_talking: bool

    @property
    def out_frame(self) -> int:
        return self.in_frame + round((self.end_frame - self.start_frame) * self.speed)


@dataclass(frozen=True)
class MixPlan:
    """Everything that determines the ad's audio, and nothing else, so it is the cache key."""

    frame_count: int
    takes: tuple[PlannedTake, ...]
    sounds: tuple[PlannedSound, ...]


def plan_mix(timeline: Timeline) -> MixPlan:
    lines = [] if timeline.is_voiceover_muted else schedule_lines(timeline)
    takes = [PlannedTake(item.start_frame, item.end_frame, item.line.take.id) for item in lines]
    sounds: list[PlannedSound] = []
    for scheduled in schedule_segments(timeline):
        segment = scheduled.segment
        if not segment.keep_original_sound:
            continue
        sound = PlannedSound(
            start_frame=scheduled.start_frame,
            end_frame=scheduled.end_frame,
            clip_id=segment.clip_id,
            in_frame=convert_ms_to_frames(segment.in_ms),
            speed=segment.speed,
            is_talking=segment.is_talking,
        )
        if sounds and _is_continuation(sounds[-1], sound):
            sounds[-1] = replace(sounds[-1], end_frame=sound.end_frame)
        else:
            sounds.append(sound)
    return MixPlan(count_timeline_frames(timeline), tuple(takes), tuple(sounds))


def _is_continuation(previous: PlannedSound, sound: PlannedSound) -> bool:
    """Return whether only a split separates the two, allowing one frame for rounding."""
    return (
        (sound.clip_id, sound.speed) == (previous.clip_id, previous.speed)
        and sound.is_talking == previous.is_talking
        and sound.start_frame == previous.end_frame
        and abs(sound.in_frame - previous.out_frame) <= 1
    )
