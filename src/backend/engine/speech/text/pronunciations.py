"""Finds the phrase of a "Say it like" rule in a line."""

import re

from engine.speech.text.characters import simplify_word


def compile_phrase(phrase: str) -> re.Pattern[str] | None:
    """Return a pattern for `phrase` in simplified text, or None if it has no Latin word."""
    words = _simplify_text(phrase).split()
    if not re.search(r"\w", "".join(words)):
        return None
    body = r"\s+".join(map(re.escape, words))
    return re.compile(rf"(?<!\w){body}(?P<possessive>'s)?(?!\w)", re.IGNORECASE)


def contains_phrase(text: str, phrase: str) -> bool:
    """Return whether a pronunciation for `phrase` changes how `text` is spoken."""
    pattern = compile_phrase(phrase)
    return bool(pattern and pattern.search(_simplify_text(text)))


def _simplify_text(text: str) -> str:
    return " ".join(map(simplify_word, text.split()))
