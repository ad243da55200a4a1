"""Tells English product text from text that the English voices cannot read."""

from statistics import mean

import pycld2
import regex
from wordfreq import available_languages, zipf_frequency

from engine.script.cleaning import split_sentences
from engine.script.types import ProductDetails, SourceField

# The small lists hold the words that occur at least once per million, in a few MB per language.
WORD_LIST = "small"
RARE_WORD_FREQUENCY = 2.0
# How much more frequent, on the Zipf scale, the words must be in the other language.
MIN_FREQUENCY_MARGIN = 0.6

NON_LATIN_LETTER_PATTERN = regex.compile(r"[^\P{L}\p{Latin}\p{Common}]")
PLAIN_WORD_PATTERN = regex.compile(r"\b\p{L}{2,}\b")
_LANGUAGES = frozenset(available_languages(WORD_LIST))


def get_word_frequency(word: str, language: str = "en") -> float:
    """Return the Zipf frequency: 3 is once per million words, and each step is ten times more."""
    return max(zipf_frequency(word, language, WORD_LIST), RARE_WORD_FREQUENCY)


def is_english(text: str) -> bool:
    """Return False for text in another language. Numbers and unknown words count as English.

    Language detection is unreliable on a few words, so word frequencies must confirm its guess.
    """
    if len(NON_LATIN_LETTER_PATTERN.findall(text)) > 1:
        return False
    words = PLAIN_WORD_PATTERN.findall(text.lower())
    frequencies = [get_word_frequency(word) for word in words]
    if all(frequency >= 4 for frequency in frequencies):
        return True
    _, _, guesses = pycld2.detect(" ".join(words), bestEffort=True)
    language = guesses[0][1]
    if language == "en":
        return True
    if language not in _LANGUAGES:
        return len(words) < 4 or mean(frequencies) > 3.2
    other_frequency = mean(get_word_frequency(word, language) for word in words)
    return other_frequency - mean(frequencies) < MIN_FREQUENCY_MARGIN


def find_non_english_fields(product: ProductDetails) -> list[SourceField]:
    """Return the fields with text that the voiceover leaves out because of its language.

    A name in Latin letters is spoken in any language, as a proper noun.
    """
    fields: list[SourceField] = []
    if NON_LATIN_LETTER_PATTERN.search(product.short_name or product.name):
        fields.append("name")
    if not all(map(is_english, split_sentences(product.description))):
        fields.append("description")
    if not all(map(is_english, split_sentences("\n".join(product.key_points)))):
        fields.append("key_points")
    return fields
