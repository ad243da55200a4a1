"""A recording of someone reading a known text."""

from dataclasses import dataclass
from functools import cached_property

from engine.speech.audio import Audio, TimeRange
from engine.speech.recognition import RecognisedWord, match_words, recognise_words
from engine.speech.text.normaliser import SpokenWord, normalise_text
from engine.speech.vocoder import VoiceFrames, analyse_voice


@dataclass(frozen=True)
class Reading:
    """`word_ranges` has the time range of each of `words` that was heard, by its index."""

    audio: Audio
    words: list[SpokenWord]
    recognised_words: list[RecognisedWord]
    word_ranges: dict[int, TimeRange]

    @property
    def heard_fraction(self) -> float:
        return len(self.word_ranges) / len(self.words)

    @cached_property
    def frames(self) -> VoiceFrames:
        return analyse_voice(self.audio)


def recognise_reading(audio: Audio, text: str) -> Reading:
    """Locate the words of `text` in `audio`, whose sample rate is SPEECH_SAMPLE_RATE."""
    words = normalise_text(text)
    expected_words = [word.text.lower() for word in words]
    recognised_words = recognise_words(audio, expected_words)
    return Reading(audio, words, recognised_words, match_words(expected_words, recognised_words))
