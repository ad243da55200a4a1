"""Mixes the takes and the clips' original sound into one track."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from pathlib import Path

import numpy as np
import soundfile

from engine.cache import FileCache
from engine.footage.audio import SAMPLE_RATE, read_clip_audio
from engine.footage.types import ClipSource
from engine.render.sound import (
    Samples,
    change_tempo,
    convert_db_to_gain,
    measure_loudness,
)
from engine.timeline.arithmetic import (
    FrameRange,
    convert_frames_to_ms,
    convert_ms_to_frames,
    count_timeline_frames,
    schedule_lines,
    schedule_segments,
)
from engine.timeline.limits import FRAME_RATE
from engine.timeline.types import Timeline

SAMPLES_PER_FRAME = SAMPLE_RATE // FRAME_RATE
FADE_SAMPLE_COUNT = SAMPLE_RATE // 100
# A take measures -14 LUFS on two channels, and talking matches it.
TALKING_LUFS = -14
MAX_TALKING_GAIN_DB = 30
BACKGROUND_LUFS = -21
MAX_BACKGROUND_GAIN_DB = 12
DUCKING_DB = -10
DUCKING_ATTACK_FRAMES = 4
DUCKING_RELEASE_FRAMES = 12
# The tempo filter needs input beyond the last sample that it outputs.
READ_AHEAD_MS = 200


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


def mix_audio(
    plan: MixPlan,
    sources: Mapping[str, ClipSource],
    take_paths: Mapping[str, Path],
    cache: FileCache,
) -> Samples:
    mix = np.zeros((plan.frame_count * SAMPLES_PER_FRAME, 2), np.float32)
    for sound in plan.sounds:
        samples = _read_sound(sound, sources[sound.clip_id], cache)
        if not sound.is_talking:
            _duck_under_takes(samples, sound, plan)
        _add_samples(mix, samples, sound.start_frame)
    for take in plan.takes:
        samples, _ = soundfile.read(take_paths[take.take_id], dtype="float32", always_2d=True)
        _add_samples(mix, samples, take.start_frame)
    return mix


def fade_edges(samples: Samples) -> None:
    """Fade both ends of `samples` in place, so that a cut does not click."""
    ramp = np.linspace(0, 1, min(FADE_SAMPLE_COUNT, len(samples)), dtype=np.float32)[:, None]
    samples[: len(ramp)] *= ramp
    samples[::-1][: len(ramp)] *= ramp


def _is_continuation(previous: PlannedSound, sound: PlannedSound) -> bool:
    """Return whether only a split separates the two, allowing one frame for rounding."""
    return (
        (sound.clip_id, sound.speed) == (previous.clip_id, previous.speed)
        and sound.is_talking == previous.is_talking
        and sound.start_frame == previous.end_frame
        and abs(sound.in_frame - previous.out_frame) <= 1
    )


def _read_sound(sound: PlannedSound, source: ClipSource, cache: FileCache) -> Samples:
    in_ms, out_ms = convert_frames_to_ms(sound.in_frame), convert_frames_to_ms(sound.out_frame)
    samples = read_clip_audio(source, in_ms, out_ms + READ_AHEAD_MS, cache)
    sample_count = (sound.end_frame - sound.start_frame) * SAMPLES_PER_FRAME
    samples = change_tempo(samples, sound.speed)[:sample_count]
    loudness_lufs = measure_loudness(samples)
    if sound.is_talking:
        gain_db = min(TALKING_LUFS - loudness_lufs, MAX_TALKING_GAIN_DB)
    else:
        gain_db = min(BACKGROUND_LUFS - loudness_lufs, MAX_BACKGROUND_GAIN_DB)
    return samples * np.float32(convert_db_to_gain(gain_db))


def _duck_under_takes(samples: Samples, sound: PlannedSound, plan: MixPlan) -> None:
    frames = np.arange(sound.start_frame, sound.end_frame + 1)
    depth = np.zeros(len(frames))
    for take in plan.takes:
        ramp_frames = (
            take.start_frame - DUCKING_ATTACK_FRAMES,
            take.start_frame,
            take.end_frame,
            take.end_frame + DUCKING_RELEASE_FRAMES,
        )
        depth = np.maximum(depth, np.interp(frames, ramp_frames, (0, 1, 1, 0)))
    sample_frames = sound.start_frame + np.arange(len(samples)) / SAMPLES_PER_FRAME
    samples *= np.interp(sample_frames, frames, convert_db_to_gain(DUCKING_DB) ** depth)[:, None]


def _add_samples(mix: Samples, samples: Samples, start_frame: int) -> None:
    region = mix[start_frame * SAMPLES_PER_FRAME :][: len(samples)]
    samples = samples[: len(region)]
    fade_edges(samples)
    region += samples
