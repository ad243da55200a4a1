"""A recording of someone reading a known text."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from engine.speech.audio import Audio
from engine.speech.recognition import RecognizedWord, match_words, recognize_words
from engine.speech.text.normalizer import SpokenWord, normalize_text
from engine.speech.vocoder import VoiceFrames, analyze_voice
from engine.time_range import TimeRange


@dataclass(frozen=True)
class Reading:
    """`word_ranges` has the time range of each of `words` that was recognized, by its index."""

    audio: Audio
    words: list[SpokenWord]
    recognized_words: list[RecognizedWord]
    word_ranges: dict[int, TimeRange]

    @property
    def recognized_fraction(self) -> float:
        return len(self.word_ranges) / len(self.words)

    @cached_property
    def frames(self) -> VoiceFrames:
        return analyze_voice(self.audio)


def recognize_reading(audio: Audio, text: str, alternative_texts: Sequence[str] = ()) -> Reading:
    """Locate the words of `text` in `audio`, whose sample rate is SPEECH_SAMPLE_RATE.

    `alternative_texts` get the same prior as `text`, so the bias cannot mask their differences.
    """
    phrases = [
        [word.text.lower() for word in normalize_text(phrase)]
        for phrase in (text, *alternative_texts)
    ]
    recognized_words = recognize_words(audio, phrases)
    word_ranges = match_words(phrases[0], recognized_words)
    return Reading(audio, normalize_text(text), recognized_words, word_ranges)
