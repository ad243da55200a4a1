"""The pauses of a take, and an estimate of its duration without synthesis."""

import re

from engine.speech.text.normalizer import normalize_text

LEAD_IN_MS = 40
TAIL_MS = 200
PAUSE_MS_BY_PUNCTUATION = {",": 140, ".": 280, "!": 280, "?": 320}

# Least-squares fit to the built-in voices.
_SYLLABLE_MS = 85
_LETTER_MS = 39
_PHRASE_END_MS = 200


def estimate_duration_ms(text: str) -> int:
    """Estimate the duration of a take of `text`, including its lead-in and tail."""
    words = normalize_text(text)
    pauses_ms = [
        PAUSE_MS_BY_PUNCTUATION[word.punctuation] for word in words[:-1] if word.punctuation
    ]
    words_ms = sum(
        _SYLLABLE_MS * _count_syllables(word.text) + _LETTER_MS * max(len(word.text), 2)
        for word in words
    )
    return LEAD_IN_MS + words_ms + sum(pauses_ms) + _PHRASE_END_MS * (len(pauses_ms) + 1) + TAIL_MS


def _count_syllables(word: str) -> int:
    without_silent_e = re.sub(r"(?<=[^aeioul])e[sd]?$", "", word)
    return max(len(re.findall(r"[aeiouy]+", without_silent_e)), 1)
