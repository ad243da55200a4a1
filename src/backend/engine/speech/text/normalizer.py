"""Turns a written line into the words to say.

Spoken words are lower case. A capital letter on its own is the name of that letter.
"""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from engine.speech.text.characters import simplify_word
from engine.speech.text.dates import CALENDAR_RULES, YEAR_RULE
from engine.speech.text.measurements import MEASUREMENT_RULES, OPERATOR_RULES
from engine.speech.text.numbers import NUMBER, read_number
from engine.speech.text.prices import PRICE_RULES
from engine.speech.text.pronunciations import compile_phrase
from engine.speech.text.vocabulary import Rule, create_rule
from engine.speech.text.words import WORD_RULES
from engine.speech.types import Pronunciation

# At each position, the first rule that matches is applied.
_RULES = (
    *PRICE_RULES,
    *CALENDAR_RULES,
    *MEASUREMENT_RULES,
    YEAR_RULE,
    create_rule(NUMBER, lambda match: read_number(match[0])),
    *OPERATOR_RULES,
    *WORD_RULES,
)
_PAUSE = re.compile(r"(?P<sentence_end>[.!?])|[,;:|()\[\]]|(?<= )-|--")


@dataclass(frozen=True)
class SpokenWord:
    """A word to say, the written words it stands for, and the punctuation that follows it."""

    text: str
    written_indexes: tuple[int, ...]
    punctuation: str = ""


def normalize_text(text: str, pronunciations: Sequence[Pronunciation] = ()) -> list[SpokenWord]:
    """Return the spoken words of `text`. Their `written_indexes` refer to `text.split()`."""
    written_words = [simplify_word(word) for word in text.split()]
    simplified_text = " ".join(written_words)
    index_by_offset = _list_word_indexes(written_words)
    rules = (*_create_pronunciation_rules(pronunciations), *_RULES)

    spoken_words: list[SpokenWord] = []
    offset = 0
    while offset < len(simplified_text):
        if expansion := _apply_first_rule(rules, simplified_text, offset):
            words, end_offset = expansion
            written_indexes = sorted(set(index_by_offset[offset:end_offset]))
            spoken_words += _distribute_words(words, written_indexes)
            offset = end_offset
            continue
        pause = _PAUSE.match(simplified_text, offset)
        if pause and spoken_words and spoken_words[-1].punctuation in {"", ","}:
            spoken_words[-1] = replace(spoken_words[-1], punctuation=pause["sentence_end"] or ",")
        offset += 1
    return spoken_words


def join_words(words: Sequence[SpokenWord]) -> str:
    return " ".join(word.text + word.punctuation for word in words)


def spell_out(text: str, pronunciations: Sequence[Pronunciation] = ()) -> str:
    """Return `text` as it is said: "500ml." gives "five hundred milliliters."."""
    return join_words(normalize_text(text, pronunciations))


def is_speakable(text: str) -> bool:
    """Return False when `text` has only emoji, punctuation or non-Latin letters."""
    return bool(normalize_text(text))


def _list_word_indexes(words: Sequence[str]) -> list[int]:
    """Return the word index of each character of `" ".join(words)`. A space has the next word's."""
    indexes: list[int] = []
    for index, word in enumerate(words):
        separator_length = 1 if index > 0 else 0
        indexes += [index] * (separator_length + len(word))
    return indexes


def _create_pronunciation_rules(pronunciations: Sequence[Pronunciation]) -> Iterator[Rule]:
    for pronunciation in pronunciations:
        pattern = compile_phrase(pronunciation.written)
        # Lower case keeps a stress spelling such as "nor-LICHT" from being read as initials.
        words = normalize_text(pronunciation.spoken.lower())
        if pattern and words:
            yield _create_replacement_rule(pattern, " ".join(word.text for word in words))


def _create_replacement_rule(pattern: re.Pattern[str], replacement: str) -> Rule:
    return Rule(pattern, lambda match: replacement + ("'s" if match["possessive"] else ""))


def _apply_first_rule(
    rules: Sequence[Rule], text: str, offset: int
) -> tuple[list[str], int] | None:
    """Return the spoken words of the first rule that matches at `offset`, and the match's end."""
    for rule in rules:
        if match := rule.pattern.match(text, offset):
            return rule.expand(match).split(), match.end()
    return None


def _distribute_words(words: list[str], written_indexes: list[int]) -> Iterator[SpokenWord]:
    """Assign `words` evenly, in order, to the written words that one rule matched."""
    for word_index, word in enumerate(words):
        start = word_index * len(written_indexes) // len(words)
        end = (word_index + 1) * len(written_indexes) // len(words)
        yield SpokenWord(word, tuple(written_indexes[start : max(end, start + 1)]))
