"""The steps that every engine shares to turn a line into a take: pacing, mastering, timings."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np
import soundfile

from engine.errors import EngineError
from engine.speech.audio import Audio, apply_filters, measure_levels, measure_loudness_lufs
from engine.speech.text.normalizer import SpokenWord, normalize_text
from engine.speech.text.pacing import LEAD_IN_MS, PAUSE_MS_BY_PUNCTUATION, TAIL_MS
from engine.speech.types import (
    TAKE_LOUDNESS_LUFS,
    TAKE_SAMPLE_RATE,
    WAVEFORM_INTERVAL_MS,
    Pronunciation,
    Speech,
)
from engine.time_range import TimeRange
from engine.timeline.types import WordTiming

_FADE_MS = 15
_TONE_FILTERS = (
    "highpass=f=75",
    "equalizer=f=300:t=q:w=1:g=-2",
    "equalizer=f=3200:t=q:w=1:g=3",
    "acompressor=threshold=-18dB:ratio=3:attack=5:release=80",
)
_LIMITER_FILTER = "alimiter=limit=-1.5dB:level=false:latency=true"


def prepare_words(text: str, pronunciations: Sequence[Pronunciation]) -> list[SpokenWord]:
    """Return the spoken words of `text`, or raise `nothing_to_say` if it has none."""
    words = normalize_text(text, pronunciations)
    if not words:
        raise EngineError("nothing_to_say", "text has no Latin letter or digit")
    return words


def write_take(
    text: str,
    words: Sequence[SpokenWord],
    audio: Audio,
    word_ranges: Sequence[TimeRange],
    output_path: Path,
) -> Speech:
    """Pace and master `audio`, in which `words` are said at `word_ranges`, and write it."""
    audio, word_ranges = _lengthen_pauses(audio, words, word_ranges)
    audio, word_ranges = _trim_silence(audio, word_ranges)
    audio = _master_audio(audio)
    soundfile.write(output_path, audio.samples, audio.sample_rate, "PCM_16", format="WAV")

    levels = measure_levels(audio, WAVEFORM_INTERVAL_MS)
    return Speech(
        duration_ms=audio.duration_ms,
        words=_time_written_words(text, words, word_ranges),
        waveform=tuple(np.round(levels / levels.max(), 2).tolist()),
    )


def _lengthen_pauses(
    audio: Audio, words: Sequence[SpokenWord], word_ranges: Sequence[TimeRange]
) -> tuple[Audio, list[TimeRange]]:
    """Add silence in the middle of each pause that is too short for its punctuation."""
    samples = audio.samples
    shifted_ranges = [word_ranges[0]]
    added_ms = 0
    for word, word_range, next_range in zip(words, word_ranges, word_ranges[1:], strict=False):
        pause_ms = next_range.start_ms - word_range.end_ms
        missing_ms = PAUSE_MS_BY_PUNCTUATION.get(word.punctuation, 0) - pause_ms
        # Without a pause the words run together, and a cut between them would click.
        if pause_ms > 0 and missing_ms > 0:
            index = audio.count_samples(word_range.end_ms + added_ms + pause_ms // 2)
            samples = np.insert(samples, index, np.zeros(audio.count_samples(missing_ms)))
            added_ms += missing_ms
        shifted_ranges.append(next_range.add_offset(added_ms))
    return Audio(samples, audio.sample_rate), shifted_ranges


def _trim_silence(audio: Audio, word_ranges: Sequence[TimeRange]) -> tuple[Audio, list[TimeRange]]:
    """Leave exactly LEAD_IN_MS before the first word and TAIL_MS after the last."""
    start_ms, end_ms = word_ranges[0].start_ms, word_ranges[-1].end_ms
    sample_count = audio.count_samples(LEAD_IN_MS + end_ms - start_ms + TAIL_MS)
    padded_samples = np.pad(audio.samples, (audio.count_samples(LEAD_IN_MS), sample_count))
    samples = padded_samples[audio.count_samples(start_ms) :][:sample_count]

    fade = np.linspace(0, 1, audio.count_samples(_FADE_MS))
    samples[: len(fade)] *= fade
    samples[-len(fade) :] *= fade[::-1]
    shifted_ranges = [word_range.add_offset(LEAD_IN_MS - start_ms) for word_range in word_ranges]
    return Audio(samples, audio.sample_rate), shifted_ranges


def _master_audio(audio: Audio) -> Audio:
    # The first gain gives the compressor the same input level from every voice.
    compressed = apply_filters(audio, _create_gain_filter(audio), *_TONE_FILTERS)
    return apply_filters(
        compressed,
        _create_gain_filter(compressed),
        f"aresample={TAKE_SAMPLE_RATE}",
        _LIMITER_FILTER,
    )


def _create_gain_filter(audio: Audio) -> str:
    return f"volume={TAKE_LOUDNESS_LUFS - measure_loudness_lufs(audio):.2f}dB"


def _time_written_words(
    text: str, words: Sequence[SpokenWord], word_ranges: Sequence[TimeRange]
) -> tuple[WordTiming, ...]:
    """Time each written word by its spoken words. A word that is not said has no duration."""
    start_ms_by_index: dict[int, int] = {}
    end_ms_by_index: dict[int, int] = {}
    for word, word_range in zip(words, word_ranges, strict=True):
        part_duration_ms = (word_range.end_ms - word_range.start_ms) // len(word.written_indexes)
        for part_index, written_index in enumerate(word.written_indexes):
            start_ms = word_range.start_ms + part_index * part_duration_ms
            start_ms_by_index.setdefault(written_index, start_ms)
            end_ms_by_index[written_index] = start_ms + part_duration_ms

    timings = []
    end_ms = word_ranges[0].start_ms
    for index, written_word in enumerate(text.split()):
        start_ms = start_ms_by_index.get(index, end_ms)
        end_ms = end_ms_by_index.get(index, end_ms)
        timings.append(WordTiming(text=written_word, start_ms=start_ms, end_ms=end_ms))
    return tuple(timings)
