"""Rewrites upper-case or Title Case text as it would appear in the middle of a sentence."""

import re

from engine.script.data.lexicon import FUNCTION_WORDS, LEXICON
from engine.script.text.frequency import RARE_WORD_FREQUENCY, get_word_frequency
from engine.script.text.grammar import is_common_word
from engine.script.text.nouns import get_noun_category
from engine.script.text.words import compile_phrase_pattern

MIN_TITLE_CASE_RATIO = 0.75

# "Soft" and "Don't", but not "IPX7".
LETTERS_PATTERN = re.compile(r"(?<![\w'])[^\W\d_]+(?:'[^\W\d_]+)?(?!\w)")
# "Mon-Sat", "Monday to Friday"
DAY_RANGE_PATTERN = re.compile(r"\b(?:Mon|Tue|Wed|Thu|Fri|Sat)\w{0,6} ?(?:[-–]|to|and) ?[A-Z]\w+")


def normalize_case(text: str, product_name: str) -> str:
    """Lower-case common words, and keep acronyms, proper nouns and `product_name`."""
    proper_noun_offsets = _find_proper_noun_offsets(text, product_name)

    def convert_word(match: re.Match[str]) -> str:
        word = match[0]
        if word.upper() in LEXICON.acronyms and (word.isupper() or not is_lower_case_word(word)):
            return word.upper()
        if match.start() in proper_noun_offsets or word in ("I", "US"):
            return word
        return _remove_emphasis(word, text[: match.start()], text)

    return LETTERS_PATTERN.sub(convert_word, text)


def is_lower_case_word(word: str) -> bool:
    """Return True for a dictionary word or product noun, which needs no capital in a sentence."""
    return is_common_word(word.lower()) or get_noun_category(word.lower()) is not None


def _find_proper_noun_offsets(text: str, product_name: str) -> set[int]:
    matches = list(DAY_RANGE_PATTERN.finditer(text))
    if product_name.istitle():
        matches += [
            match
            for match in compile_phrase_pattern(product_name).finditer(text)
            if match[0] == product_name
        ]
    return {offset for match in matches for offset in range(*match.span())}


def _remove_emphasis(word: str, text_before: str, text: str) -> str:
    """Lower-case `word` if only its position or the style of `text` explains its capitals."""
    is_first = not text_before or text_before.endswith(": ")
    if len(word) == 1:
        is_article = word == "A" and (is_first or text.isupper())
        return word.lower() if is_article else word
    if word.isupper() and (not is_lower_case_word(word) or _is_initialism(word)):
        return word.capitalize() if len(word) > 4 and text.isupper() else word
    # "From May" and "in East Leeds" only look like Title Case.
    is_styled = _is_title_case(text) and not text_before.endswith((" in ", " from "))
    is_emphasized = word.isupper() or (word[1:].islower() and (is_first or is_styled))
    return word.lower() if is_emphasized and is_lower_case_word(word) else word


def _is_title_case(text: str) -> bool:
    words = LETTERS_PATTERN.findall(text)
    long_words = [word for word in words if len(word) > 3 and word.lower() not in FUNCTION_WORDS]
    capitalized_count = sum(word[0].isupper() for word in long_words)
    return capitalized_count >= MIN_TITLE_CASE_RATIO * len(long_words)


def _is_initialism(word: str) -> bool:
    if len(word) == 2:
        return word.lower() not in FUNCTION_WORDS | {"be", "go"}
    return len(word) == 3 and get_word_frequency(word) == RARE_WORD_FREQUENCY
