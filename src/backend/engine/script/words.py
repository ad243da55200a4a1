"""Tokenising and comparing text."""

import re
from functools import lru_cache

from engine.script.lexicon import FUNCTION_WORDS, LEXICON

WORD_PATTERN = re.compile(r"\w+(?:(?:['-]|(?<=\d)[.,:](?=\d))\w+)*%?")
NUMBER_PATTERN = re.compile(r"\d+(?:[.,:]\d+)*")

Trigram = tuple[str, str, str]


def split_words(text: str) -> list[str]:
    """Return lower-case words. `don't`, `pour-over` and `1.5` are one word each."""
    return WORD_PATTERN.findall(text.lower())


def find_content_words(text: str) -> set[str]:
    """Return the words that carry meaning, split at hyphens and without a final `s`."""
    words = split_words(text.replace("-", " "))
    return {
        word.removesuffix("'s").removesuffix("s")
        for word in words
        if word not in FUNCTION_WORDS and word.split("'")[0] not in FUNCTION_WORDS
    }


def find_numbers(text: str) -> set[str]:
    return set(NUMBER_PATTERN.findall(text))


@lru_cache(maxsize=64)
def find_trigrams(text: str) -> frozenset[Trigram]:
    words = split_words(text)
    return frozenset(zip(words, words[1:], words[2:], strict=False))


def has_negation(text: str) -> bool:
    words = split_words(text.replace("-", " "))
    return any(word in LEXICON.negations or word.endswith("n't") for word in words)


def capitalize_sentences(text: str) -> str:
    """Capitalise the first word and any word after `?` or `!`, except ones such as `iPhone`."""
    return re.sub(r"(^|[?!] )(\w)(?!\w*[A-Z])", lambda match: match[1] + match[2].upper(), text)
