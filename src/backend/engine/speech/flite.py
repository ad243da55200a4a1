"""Runs the Flite synthesizer."""

import subprocess
import tempfile
import wave
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, pairwise
from pathlib import Path

import soundfile

from engine.errors import EngineError
from engine.speech.audio import Audio
from engine.speech.text.normalizer import SpokenWord
from engine.time_range import TimeRange

_LEXICON_PATH = Path(__file__).with_name("lexicon.txt")
_TIMEOUT_SEC = 30
_SILENCE_PHONE = "pau"
# Flite would look these up as the article "a" and as "were".
_RESPELLINGS = {"A": "ay", "we're": "weir"}


@dataclass(frozen=True)
class FliteVoice:
    """A Flite voice and its delivery. A `duration_stretch` below 1 is faster."""

    name: str
    duration_stretch: float
    pitch_mean_hz: int
    pitch_deviation_hz: int


# The stretches bring the voices within 5% of one pace. The pitch ranges are wider than Flite's
# defaults, which sound flat in an ad; rms ignores the pitch settings.
FLITE_VOICES = {
    "clara": FliteVoice("slt", duration_stretch=1.04, pitch_mean_hz=182, pitch_deviation_hz=38),
    "rowan": FliteVoice("rms", duration_stretch=0.92, pitch_mean_hz=100, pitch_deviation_hz=18),
    "angus": FliteVoice("awb", duration_stretch=1.05, pitch_mean_hz=134, pitch_deviation_hz=31),
    "kit": FliteVoice("kal16", duration_stretch=1.12, pitch_mean_hz=112, pitch_deviation_hz=17),
}


def synthesize_words(
    words: Sequence[SpokenWord], voice: FliteVoice
) -> tuple[Audio, list[TimeRange]]:
    """Return the audio of `words` and the time range of each."""
    text = " ".join(_format_word(word.text) + word.punctuation for word in words)
    with tempfile.NamedTemporaryFile(suffix=".wav") as wav_file:
        phone_report = _run_flite(
            *("-voice", voice.name),
            *("--setf", f"duration_stretch={voice.duration_stretch}"),
            *("--setf", f"int_f0_target_mean={voice.pitch_mean_hz}"),
            *("--setf", f"int_f0_target_stddev={voice.pitch_deviation_hz}"),
            *("-psdur", "-t", text, "-o", wav_file.name),
        )
        audio = _read_wav(wav_file.name)
    phone_counts = [len(phones) for phones in look_up_phones([word.text for word in words])]
    return audio, _group_phones(_parse_phone_ranges(phone_report), phone_counts)


def look_up_phones(words: Sequence[str]) -> list[list[str]]:
    """Return the phones of each word, from the lexicon or from letter-to-sound rules."""
    # Flite reports no word boundaries, but it puts a silence at each comma.
    text = ", ".join(map(_format_word, words))
    phone_report = _run_flite("-voice", "kal", "-ps", "-t", text, "-o", "none")
    return [phones.split() for phones in phone_report.split(_SILENCE_PHONE)[1:-1]]


def _format_word(word: str) -> str:
    # Lower case, because Flite takes some capitals for Roman numerals or US states.
    return _RESPELLINGS.get(word, word.lower())


def _run_flite(*arguments: str) -> str:
    command = ["flite", "-add_lex", str(_LEXICON_PATH), *arguments]
    try:
        return subprocess.run(
            command, capture_output=True, text=True, check=True, timeout=_TIMEOUT_SEC
        ).stdout
    except (OSError, subprocess.SubprocessError) as error:
        raise EngineError("speech_failed", f"flite failed: {type(error).__name__}") from error


def _read_wav(path: str) -> Audio:
    """Raise OSError for a truncated file, because Flite exits with 0 when the disk is full."""
    audio = Audio(*soundfile.read(path))
    with wave.open(path) as header:
        expected_count = header.getnframes()
    if len(audio.samples) < expected_count:
        raise OSError(f"flite wrote {len(audio.samples)} of {expected_count} samples")
    return audio


def _parse_phone_ranges(phone_report: str) -> list[TimeRange]:
    """Parse "pau:0.22 m:0.25 ...", where each number is an end time, and drop the silences."""
    phone_ranges = []
    start_ms = 0
    for entry in phone_report.split():
        phone, end_sec = entry.split(":")
        end_ms = round(float(end_sec) * 1000)
        if phone != _SILENCE_PHONE:
            phone_ranges.append(TimeRange(start_ms, end_ms))
        start_ms = end_ms
    return phone_ranges


def _group_phones(phone_ranges: list[TimeRange], phone_counts: list[int]) -> list[TimeRange]:
    # The scale is 1 unless a word has another number of phones in a sentence than on its own.
    scale = len(phone_ranges) / sum(phone_counts)
    boundaries = [round(total * scale) for total in accumulate(phone_counts, initial=0)]
    return [
        TimeRange(phone_ranges[min(start, end - 1)].start_ms, phone_ranges[end - 1].end_ms)
        for start, end in pairwise(boundaries)
    ]
