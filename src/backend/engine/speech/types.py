"""The speech interface and the values that cross it."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import TYPE_CHECKING, Protocol

from engine.timeline.types import WordTiming

if TYPE_CHECKING:
    from engine.speech.enrolment.reading import Reading

# Takes are 16-bit mono PCM: sample-exact, and playable on iOS, Android and Chromium.
TAKE_FILE_SUFFIX = ".wav"
TAKE_SAMPLE_RATE = 48_000
TAKE_LOUDNESS_LUFS = -17.0
WAVEFORM_INTERVAL_MS = 50


@dataclass(frozen=True)
class Pronunciation:
    """A "Say it like" rule: the words of `written` are voiced as `spoken`, in any letter case."""

    written: str
    spoken: str


@dataclass(frozen=True)
class EngineVoice:
    """A studio voice by its `key`, or a clone with the `model` that enrolment returned."""

    key: str
    model: bytes | None = None


@dataclass(frozen=True)
class Speech:
    """A synthesized line.

    `words` has one entry per whitespace-separated word of the text, in written form. `waveform`
    has one level from 0 to 1 per WAVEFORM_INTERVAL_MS.
    """

    duration_ms: int
    words: tuple[WordTiming, ...]
    waveform: tuple[float, ...]


class SpeechEngine(Protocol):
    """Synthesizes lines and manages clones. Methods are thread-safe and raise EngineError."""

    def synthesize_take(
        self,
        text: str,
        voice: EngineVoice,
        pronunciations: Sequence[Pronunciation],
        output_path: Path,
    ) -> Speech:
        """Write `text` to `output_path` as a mastered take."""

    def enrol_clone(self, key: str, reading: "Reading") -> EngineVoice:
        """Fit a clone to the speaker of `reading`."""

    def delete_clone(self, key: str) -> None:
        """Erase what the engine holds for the clone. An unknown `key` is not an error."""
