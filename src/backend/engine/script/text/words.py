"""Tokenising and comparing text."""

import re
from collections.abc import Sequence
from functools import lru_cache

from engine.script.data.lexicon import FUNCTION_WORDS, LEXICON

# "lamp", "don't", "pour-over", "1.5", "8:00", "50%"
WORD_PATTERN = re.compile(r"\w+(?:(?:['-]|(?<=\d)[.,:](?=\d))\w+)*%?")
# "48", "1,024.00", "8:00"
NUMBER_PATTERN = re.compile(r"\d+(?:[.,:]\d+)*")
# The "s" and the "y" of "soft? yes.", but not the "i" of "iPhone".
SENTENCE_INITIAL_PATTERN = re.compile(r"(?:^|(?<=[?!] ))\w(?!\w*[A-Z])")

Trigram = tuple[str, str, str]


def split_words(text: str) -> list[str]:
    """Return lower-case words. `don't`, `pour-over` and `1.5` are one word each."""
    return WORD_PATTERN.findall(text.lower())


def get_word(words: Sequence[str], index: int) -> str:
    """Return `words[index]`, or "" when `index` is out of range."""
    return words[index] if -len(words) <= index < len(words) else ""


def strip_contraction(word: str) -> str:
    """Return "we" for "we're"."""
    return word.partition("'")[0]


def find_content_words(text: str) -> set[str]:
    """Return the words that carry meaning, split at hyphens and without a final `s`."""
    words = split_words(text.replace("-", " "))
    return {
        word.removesuffix("'s").removesuffix("s")
        for word in words
        if word not in FUNCTION_WORDS and strip_contraction(word) not in FUNCTION_WORDS
    }


def compile_phrase_pattern(phrase: str) -> re.Pattern[str]:
    """Match `phrase` as whole words in any case: "pen" in "A Pen", but not in "happen"."""
    return re.compile(rf"(?<!\w){re.escape(phrase)}(?!\w)", re.IGNORECASE)


def contains_words(text: str, phrase: str) -> bool:
    """Return True when `text` has every content word of `phrase`, in the singular or plural."""
    return find_content_words(phrase) <= find_content_words(text)


def find_numbers(text: str) -> set[str]:
    return set(NUMBER_PATTERN.findall(text))


@lru_cache(maxsize=64)
def find_trigrams(text: str) -> frozenset[Trigram]:
    words = split_words(text)
    return frozenset(zip(words, words[1:], words[2:], strict=False))


def has_negation(text: str) -> bool:
    words = split_words(text.replace("-", " "))
    return any(word in LEXICON.negations or word.endswith("n't") for word in words)


def has_coordination(text: str) -> bool:
    return "," in text or " and " in text


def capitalize_sentences(text: str) -> str:
    """Capitalise the first word and any word after `?` or `!`, except ones such as `iPhone`."""
    return SENTENCE_INITIAL_PATTERN.sub(lambda match: match[0].upper(), text)
