"""A recording of someone reading a known text."""

from collections.abc import Sequence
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


def recognise_reading(audio: Audio, text: str, rival_texts: Sequence[str] = ()) -> Reading:
    """Locate the words of `text` in `audio`, whose sample rate is SPEECH_SAMPLE_RATE.

    `rival_texts` are expected as much as `text`, so the bias cannot hide how they differ from it.
    """
    phrases = [
        [word.text.lower() for word in normalise_text(phrase)] for phrase in (text, *rival_texts)
    ]
    recognised_words = recognise_words(audio, phrases)
    word_ranges = match_words(phrases[0], recognised_words)
    return Reading(audio, normalise_text(text), recognised_words, word_ranges)
