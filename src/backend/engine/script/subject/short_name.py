"""Derives the name that an ad says aloud from a shop's search title."""

import textwrap

import regex

from engine.script.data.lexicon import LEXICON
from engine.script.data.patterns import PATTERNS
from engine.script.subject.head_noun import (
    LINKING_WORDS,
    PARTICLES,
    find_head_index,
    is_modifier,
    is_product_noun,
)
from engine.script.text.cleaning import clean_lines
from engine.script.text.frequency import get_word_frequency
from engine.script.text.language import NON_LATIN_LETTER_PATTERN
from engine.script.text.nouns import find_final_noun
from engine.script.text.words import find_numbers

MAX_SHORT_NAME_LENGTH = 40
SHORT_WORD_COUNT = 4
MAX_WORD_COUNT = 6
FALLBACK_WORD_COUNT = 3

# "(Black)", "[2 Pack]"
BRACKETS_PATTERN = regex.compile(r"\([^)]*\)|\[[^\]]*\]|\{[^}]*\}")
# The design's name in: Oversized Hoodie "Sunday Club".
DESIGN_NAME_PATTERN = regex.compile(r'(?<=\w \w+) "[^"]+"$')
# The separators of "Mat - Thick, Blue", but not the comma of "1,000".
SEGMENT_END_PATTERN = regex.compile(r"\s[-–—/\\~]+\s|[,:;!?](?!\d)|[–—\\(){}\[\]]")
# After a single word, "by" is part of the name, as in "Paint by Numbers".
QUALIFIER_PATTERN = regex.compile(
    r"\s(?:with|w/|for|(?<!^\p{L}+ )by|fits|holds|works|compatible)\s.*", regex.IGNORECASE
)
# After a digit, a double quote means inches.
QUOTES_PATTERN = regex.compile(r'(?<!\d)"')
# "KB-2200X", "800W"
MODEL_NUMBER_PATTERN = regex.compile(r"(?=\S*\d)[\p{Lu}\d/-]{6,}|\d+[WV]|/")


def split_title(name: str) -> list[str]:
    """Split a title at its separators, and drop its bracketed parts."""
    segments = []
    for line in clean_lines(name):
        text = BRACKETS_PATTERN.sub(" ", DESIGN_NAME_PATTERN.sub("", line))
        segments += SEGMENT_END_PATTERN.split(text)
    return [QUOTES_PATTERN.sub("", segment).strip(" .") for segment in segments]


def derive_short_name(name: str) -> str:
    """Return the few words of `name` that a person would call the product."""
    candidates = (" ".join(_shorten_segment(segment)) for segment in split_title(name))
    text = next((text for text in candidates if any(map(str.isalpha, text))), name)
    short_name = " ".join(_normalize_upper_case(word, text) for word in text.split())
    return next(iter(textwrap.wrap(short_name, MAX_SHORT_NAME_LENGTH)), "")


def _shorten_segment(segment: str) -> list[str]:
    words = segment.lower().split()
    # A title such as "The Art of Slow Living" has no part that can stand for the whole.
    is_phrase = {"the", "your", "my", "a"} & set(words) and len(segment) <= MAX_SHORT_NAME_LENGTH
    if _is_short(words) or is_phrase:
        return _drop_specifications(segment)
    return _drop_keywords(QUALIFIER_PATTERN.sub("", segment).split())


def _drop_keywords(words: list[str]) -> list[str]:
    """Return the name that ends at the head noun, or the first words when there is none."""
    name_by_index = {
        index: _drop_modifiers(_drop_specifications(" ".join(words[: index + 1])))
        for index in range(len(words))
    }
    indexes = [index for index, name in name_by_index.items() if _fits_limits(name)]
    head_index = find_head_index([word.lower() for word in words], indexes)
    if head_index is None:
        return _drop_specifications(" ".join(words))[:FALLBACK_WORD_COUNT]
    return name_by_index[head_index]


def _fits_limits(words: list[str]) -> bool:
    return len(words) <= MAX_WORD_COUNT and len(" ".join(words)) <= MAX_SHORT_NAME_LENGTH


def _is_short(words: list[str]) -> bool:
    return len(words) - words.count("&") <= SHORT_WORD_COUNT


def _drop_specifications(segment: str) -> list[str]:
    """Drop sizes, model numbers and non-Latin words, unless no name would be left."""
    segment = PATTERNS.title_noise.sub("", segment)
    words = [
        word
        for word in PATTERNS.title_attribute.sub("", segment).split()
        if not MODEL_NUMBER_PATTERN.fullmatch(word) and not NON_LATIN_LETTER_PATTERN.search(word)
    ]
    is_name = len(words) > 1 or (words and len(segment.split()) > 2) or find_final_noun(words)
    return words if is_name else segment.split()


def _drop_modifiers(words: list[str]) -> list[str]:
    """Drop whole modifiers from the left until the name is short. Any noun may be essential."""
    words = list(words)
    index = 0
    while index < len(words) - 2 and not _is_short(words):
        word, next_word = words[index].lower(), words[index + 1].lower()
        if word_count := _count_modifier_words(word, next_word, is_first=index == 0):
            del words[index : index + word_count]
        else:
            index += 1
    return words


def _count_modifier_words(word: str, next_word: str, is_first: bool) -> int:
    """Return the length of the modifier that starts at `word`: 2 for "Non Slip", 0 for a noun."""
    starts_compound = word in LEXICON.compound_starts and not is_product_noun([next_word], 0)
    if starts_compound or next_word in LEXICON.adjective_endings:
        return 2
    if is_first and next_word.endswith("ed") and is_modifier(next_word):
        return 2
    if is_first:
        return 1 if is_modifier(word) or word in LEXICON.materials | LINKING_WORDS else 0
    # After a noun, some modifiers complete it: "Cast Iron", "Fleece Lined", "Earl Grey".
    completes_noun = word.endswith("ed") or word in PARTICLES | LEXICON.colors
    return 1 if is_modifier(word) and not completes_noun else 0


def _normalize_upper_case(word: str, name: str) -> str:
    """Capitalise "LAMP", and keep the initialisms "LED" and "MIDI"."""
    if not word.isupper() or word in LEXICON.acronyms or "." in word or find_numbers(word):
        return word
    max_initialism_length = 3 if name.isupper() else 4
    min_word_frequency = 3.5 if len(word) > 2 else 5
    is_word = len(word) > max_initialism_length or get_word_frequency(word) > min_word_frequency
    return word.capitalize() if is_word else word
