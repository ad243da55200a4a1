"""The built-in speech engine."""

from collections.abc import Sequence
from pathlib import Path

from engine.speech.flite import FLITE_VOICES, synthesize_words
from engine.speech.takes import prepare_words, write_take
from engine.speech.types import EngineVoice, Pronunciation, Speech


class BuiltInSpeechEngine:
    """Speaks with Flite."""

    def synthesize(
        self,
        text: str,
        voice: EngineVoice,
        pronunciations: Sequence[Pronunciation],
        output_path: Path,
    ) -> Speech:
        words = prepare_words(text, pronunciations)
        audio, word_ranges = synthesize_words(words, FLITE_VOICES[voice.key])
        return write_take(text, words, audio, word_ranges, output_path)
