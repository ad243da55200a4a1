"""Verifies the two recordings of an enrolment: the consent phrase and the passage."""

from itertools import pairwise
from pathlib import Path

from engine.errors import EngineError
from engine.speech.constants import (
    CONSENT_PHRASE,
    ENROLMENT_PASSAGE,
    MAX_CONSENT_DURATION_MS,
    MAX_SAMPLE_DURATION_MS,
    MIN_CONSENT_DURATION_MS,
    MIN_SAMPLE_DURATION_MS,
)
from engine.speech.enrolment.quality import load_recording
from engine.speech.enrolment.reading import Reading, recognize_reading
from engine.speech.enrolment.speakers import MAX_SPEAKER_DISTANCE, measure_speaker_distance
from engine.speech.recognition import RecognizedWord
from engine.speech.vocoder import FRAME_MS

_MIN_CONSENT_WORD_FRACTION = 0.6
_CONSENT_KEY_WORDS = ["i", "give", "permission"]
# In a longer gap between the key words, an unclear "don't" could have been taken for noise.
_MAX_KEY_WORD_GAP_MS = 150
_NEGATIONS = frozenset(
    {"no", "not", "never", "don't", "won't", "can't", "cannot", "isn't", "didn't", "wouldn't"}
)
_NEGATED_PHRASES = [
    *(CONSENT_PHRASE.replace("This is", words) for words in ("This is not", "This isn't")),
    *(
        CONSENT_PHRASE.replace("I give", words)
        for words in ("I do not give", "I don't give", "I never give", "I give no")
    ),
]
# Low enough for a strong accent, or for a slow reader who stops after 30 s.
_MIN_PASSAGE_WORD_FRACTION = 0.4
_MIN_VOICED_MS_PER_WORD = 60


def verify_consent(consent_path: Path) -> Reading:
    """Raise `consent_not_heard`, or a code of `load_recording`, unless the phrase is spoken."""
    audio = load_recording(consent_path, MIN_CONSENT_DURATION_MS, MAX_CONSENT_DURATION_MS)
    reading = recognize_reading(audio, CONSENT_PHRASE, _NEGATED_PHRASES)
    if reading.recognized_fraction < _MIN_CONSENT_WORD_FRACTION:
        raise EngineError(
            "consent_not_heard", f"heard {reading.recognized_fraction:.0%} of the phrase"
        )
    if not _contains_key_words(reading.recognized_words):
        raise EngineError("consent_not_heard", f"did not hear {_CONSENT_KEY_WORDS} in a row")
    if any(word.text in _NEGATIONS for word in reading.recognized_words):
        raise EngineError("consent_not_heard", "heard a negation")
    _check_is_voiced(reading)
    return reading


def verify_sample(sample_path: Path, passage: str = ENROLMENT_PASSAGE) -> Reading:
    """Raise `passage_not_heard`, or a code of `load_recording`, unless `passage` is read."""
    audio = load_recording(sample_path, MIN_SAMPLE_DURATION_MS, MAX_SAMPLE_DURATION_MS)
    reading = recognize_reading(audio, passage)
    if reading.recognized_fraction < _MIN_PASSAGE_WORD_FRACTION:
        raise EngineError(
            "passage_not_heard", f"heard {reading.recognized_fraction:.0%} of the passage"
        )
    _check_is_voiced(reading)
    return reading


def verify_speaker(consent_reading: Reading, sample_reading: Reading) -> None:
    """Raise `speaker_mismatch` if the consent was given by someone other than the reader."""
    distance = measure_speaker_distance(consent_reading.frames, sample_reading.frames)
    if distance > MAX_SPEAKER_DISTANCE:
        raise EngineError("speaker_mismatch", f"distance {distance:.2f} > {MAX_SPEAKER_DISTANCE}")


def _contains_key_words(words: list[RecognizedWord]) -> bool:
    for index in range(len(words)):
        window = words[index : index + len(_CONSENT_KEY_WORDS)]
        if [word.text for word in window] == _CONSENT_KEY_WORDS and all(
            next_word.time_range.start_ms - word.time_range.end_ms <= _MAX_KEY_WORD_GAP_MS
            for word, next_word in pairwise(window)
        ):
            return True
    return False


def _check_is_voiced(reading: Reading) -> None:
    """Refuse a whisper, which has no pitch to compare or copy."""
    voiced_ms = len(reading.frames.voiced_pitch_hz) * FRAME_MS
    if voiced_ms < _MIN_VOICED_MS_PER_WORD * len(reading.word_ranges):
        raise EngineError("recording_silent", f"only {voiced_ms} ms are voiced")
