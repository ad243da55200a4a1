"""Derives the name that an ad says aloud from a shop's search title."""

import textwrap

import regex

from engine.script.categories import find_final_noun
from engine.script.cleaning import clean_lines
from engine.script.language import NON_LATIN_LETTER_PATTERN, RARE_WORD_FREQUENCY, get_word_frequency
from engine.script.lexicon import FUNCTION_WORDS, LEXICON, PATTERNS

MAX_SHORT_NAME_LENGTH = 40
MAX_WORD_COUNT = 4

BRACKETS_PATTERN = regex.compile(r"\([^)]*\)|\[[^\]]*\]|\{[^}]*\}")
# The design's name in: Oversized Hoodie "Sunday Club".
DESIGN_NAME_PATTERN = regex.compile(r'(?<=\w \w+) "[^"]+"$')
SEGMENT_END_PATTERN = regex.compile(r"\s[-–—/\\~]+\s|[,:;!?](?!\d)|[–—\\(){}\[\]]")
QUALIFIER_PATTERN = regex.compile(r"\s(?:with|w/|for|by|in|from|compatible)\s.*", regex.IGNORECASE)
# After a digit, a double quote means inches.
QUOTES_PATTERN = regex.compile(r'(?<!\d)"')
MODEL_NUMBER_PATTERN = regex.compile(r"(?=\S*\d)[\p{Lu}\d/-]{6,}|\d+[WV]")


def split_title(name: str) -> list[str]:
    """Split a title at its separators, and drop its bracketed parts."""
    return [
        QUOTES_PATTERN.sub("", segment).strip(" .")
        for line in clean_lines(name)
        for segment in SEGMENT_END_PATTERN.split(
            BRACKETS_PATTERN.sub(" ", DESIGN_NAME_PATTERN.sub("", line))
        )
    ]


def derive_short_name(name: str) -> str:
    """Return the few words of `name` that a person would call the product."""
    candidates = (" ".join(_shorten_segment(segment)) for segment in split_title(name))
    text = next((text for text in candidates if regex.search(r"\p{L}", text)), name)
    short_name = " ".join(_repair_shouting(word) for word in text.split())
    return next(iter(textwrap.wrap(short_name, MAX_SHORT_NAME_LENGTH)), "")


def _shorten_segment(segment: str) -> list[str]:
    segment = PATTERNS.title_noise.sub("", segment).strip()
    if len(segment.split()) > MAX_WORD_COUNT:
        segment = QUALIFIER_PATTERN.sub("", segment)
    words = _drop_specifications(segment)
    if _is_short(words):
        return words
    noun_end_index = _find_noun_end_index(words)
    if noun_end_index:
        return _keep_brand_and_noun(words[:noun_end_index])
    if any(word.lower() in FUNCTION_WORDS for word in words):
        # A title such as "The Art of Slow Living" has no part that can stand for the whole.
        return _strip_final_function_words(words[: MAX_WORD_COUNT + 2])
    ends_in_code = not words[-1].isalpha() or (words[-1].isupper() and not segment.isupper())
    return words[:3] if ends_in_code else _keep_brand_and_noun(words)


def _is_short(words: list[str]) -> bool:
    return len(words) - words.count("&") <= MAX_WORD_COUNT


def _drop_specifications(segment: str) -> list[str]:
    """Drop sizes, model numbers and non-Latin words, unless no name would be left."""
    words = [
        word
        for word in PATTERNS.title_attribute.sub("", segment).split()
        if not MODEL_NUMBER_PATTERN.fullmatch(word) and not NON_LATIN_LETTER_PATTERN.search(word)
    ]
    is_name = len(words) > 1 or (words and len(segment.split()) > 2) or find_final_noun(words)
    return words if is_name else segment.split()


def _find_noun_end_index(words: list[str]) -> int | None:
    """Return the end of the first run of product nouns. Search keywords follow it."""
    end_indexes = [
        index
        for index in range(2, len(words) + 1)
        if (find_final_noun(words[:index]) or words[index - 1].lower() in LEXICON.generic_nouns)
        # In "Vacuum Insulated Bottle" the first noun only modifies the participle.
        and not "".join(words[index : index + 1]).lower().endswith(("insulated", "sealed"))
    ]
    return next((index for index in end_indexes if index + 1 not in end_indexes), None)


def _keep_brand_and_noun(words: list[str]) -> list[str]:
    if _is_short(words):
        return words
    is_brand = words[0].isalpha() and get_word_frequency(words[0]) == RARE_WORD_FREQUENCY
    tail = words[-2:] if is_brand else words[-3:]
    while len(tail) > 1 and _is_word_fragment(tail[0].lower()):
        tail = tail[1:]
    return [words[0], *tail] if is_brand else tail


def _is_word_fragment(word: str) -> bool:
    """Return True for a word that needs the one before it, such as "Free" of "Sugar Free"."""
    endings = LEXICON.adjective_endings | LEXICON.modifier_endings
    return word in FUNCTION_WORDS | endings | LEXICON.unit_words | {"&", "+"}


def _strip_final_function_words(words: list[str]) -> list[str]:
    while len(words) > 1 and words[-1].lower() in FUNCTION_WORDS:
        words = words[:-1]
    return words


def _repair_shouting(word: str) -> str:
    if not word.isupper() or word in LEXICON.acronyms or regex.search(r"\d", word):
        return word
    return word.capitalize() if len(word) > 3 or get_word_frequency(word) > 3.5 else word
