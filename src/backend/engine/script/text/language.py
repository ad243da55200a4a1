"""Tells English product text from text that the English voices cannot read."""

from statistics import fmean

import pycld2
import regex

from engine.script.text.cleaning import clean_text, split_sentences
from engine.script.text.frequency import (
    COMMON_WORD_FREQUENCY,
    FOREIGN_LANGUAGES,
    RARE_WORD_FREQUENCY,
    compute_mean_frequency,
    get_word_frequency,
)
from engine.script.types import ProductDetails, SourceField

# How much more frequent, on the Zipf scale, the words must be in the other language.
DETECTED_LANGUAGE_MARGIN = 0.6
UNDETECTED_LANGUAGE_MARGIN = 0.9
COMMON_LANGUAGES = ("de", "es", "fr", "pt")

# "台" and "ж", but not "é".
NON_LATIN_LETTER_PATTERN = regex.compile(r"[^\P{L}\p{Latin}\p{Common}]")
# "crème", but not "50ml".
PLAIN_WORD_PATTERN = regex.compile(r"\b\p{L}{2,}\b")


def detect_language(text: str) -> str:
    """Return the ISO 639-1 code of the likeliest language, which is unreliable for a few words."""
    _, _, guesses = pycld2.detect(" ".join(PLAIN_WORD_PATTERN.findall(text)), bestEffort=True)
    return str(guesses[0][1])


def detect_product_language(product: ProductDetails) -> str:
    text = clean_text("\n".join((product.description, *product.key_points)))
    return "en" if is_english(text) else detect_language(text)


def is_english(text: str, context_language: str = "en") -> bool:
    """Return False for text in another language. Numbers and unknown words count as English.

    The words must be more frequent in that language than in English. A detected language needs
    less of a margin, and `context_language`, that of the surrounding text, needs none.
    """
    if len(NON_LATIN_LETTER_PATTERN.findall(text)) > 1:
        return False
    words = PLAIN_WORD_PATTERN.findall(text.lower())
    if all(get_word_frequency(word) >= COMMON_WORD_FREQUENCY for word in words):
        return True
    frequency = fmean(map(get_word_frequency, words))
    detected_language = detect_language(text)
    is_detected_as_foreign = detected_language != "en" and (
        len(words) > 3 or not "".join(words).isascii()
    )
    if is_detected_as_foreign and frequency < RARE_WORD_FREQUENCY + DETECTED_LANGUAGE_MARGIN:
        return False
    margin_by_language = dict.fromkeys(COMMON_LANGUAGES, UNDETECTED_LANGUAGE_MARGIN)
    margin_by_language |= {detected_language: DETECTED_LANGUAGE_MARGIN, context_language: 0}
    return all(
        compute_mean_frequency(words, language) - frequency < margin
        for language, margin in margin_by_language.items()
        if language in FOREIGN_LANGUAGES
    )


def find_non_english_fields(product: ProductDetails) -> list[SourceField]:
    """Return the fields with text that the voiceover leaves out because of its language.

    A name in Latin letters is spoken in any language, as a proper noun.
    """
    language = detect_product_language(product)

    def has_other_language(text: str) -> bool:
        return not all(is_english(sentence, language) for sentence in split_sentences(text))

    is_affected_by_field: dict[SourceField, bool] = {
        "name": bool(NON_LATIN_LETTER_PATTERN.search(product.short_name or product.name)),
        "description": has_other_language(product.description),
        "key_points": has_other_language("\n".join(product.key_points)),
    }
    return [field for field, is_affected in is_affected_by_field.items() if is_affected]
