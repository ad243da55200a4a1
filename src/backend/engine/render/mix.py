"""Mixes the takes and the clips' original sound into one track."""

from collections.abc import Mapping
from pathlib import Path

import numpy as np
import soundfile

from engine.cache import FileCache
from engine.footage.audio import SAMPLE_RATE, read_clip_audio
from engine.footage.types import ClipSource
from engine.render.mix_plan import MixPlan, PlannedSound
from engine.render.sound import (
    Samples,
    change_tempo,
    convert_db_to_gain,
    fade_edges,
    measure_loudness,
)
from engine.timeline.arithmetic import (
    convert_frames_to_ms,
)
from engine.timeline.limits import FRAME_RATE

SAMPLES_PER_FRAME = SAMPLE_RATE // FRAME_RATE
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
