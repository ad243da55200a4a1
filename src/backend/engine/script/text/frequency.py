"""How often a word occurs in English and in other languages."""

from functools import lru_cache
from statistics import fmean

from wordfreq import available_languages, read_cBpack, zipf_frequency

# The small lists hold the words that occur at least once per million.
WORD_LIST = "small"
RARE_WORD_FREQUENCY = 2.0
COMMON_WORD_FREQUENCY = 4.0
FOREIGN_LANGUAGES = frozenset(available_languages(WORD_LIST)) - {"en"}


def get_word_frequency(word: str) -> float:
    """Return the Zipf frequency: 3 is once per million words, and each step is ten times more."""
    return max(zipf_frequency(word, "en", WORD_LIST), RARE_WORD_FREQUENCY)


def compute_mean_frequency(words: list[str], language: str) -> float:
    return fmean(_get_foreign_word_frequency(word, language) for word in words)


@lru_cache(maxsize=4096)
def _get_foreign_word_frequency(word: str, language: str) -> float:
    entry = f" {word.casefold()} ".encode()
    frequencies = (frequency for frequency, words in _read_word_list(language) if entry in words)
    return next(frequencies, RARE_WORD_FREQUENCY)


@lru_cache(maxsize=8)
def _read_word_list(language: str) -> list[tuple[float, bytes]]:
    """Return the space-separated words of each Zipf frequency.

    This takes under 1 MB, whereas `zipf_frequency` keeps up to 8 MB per language permanently.
    """
    word_groups = read_cBpack(available_languages(WORD_LIST)[language])
    return [
        (9 - centibels / 100, f" {' '.join(words)} ".encode())
        for centibels, words in enumerate(word_groups)
        if words
    ]
