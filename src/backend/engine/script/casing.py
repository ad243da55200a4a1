"""Rewrites upper-case or Title Case text as it would appear in the middle of a sentence."""

import re

from engine.script.categories import get_noun_category
from engine.script.grammar import is_common_word
from engine.script.language import RARE_WORD_FREQUENCY, get_word_frequency
from engine.script.lexicon import FUNCTION_WORDS, LEXICON

LETTERS_PATTERN = re.compile(r"(?<![\w'])[^\W\d_]+(?:'[^\W\d_]+)?(?!\w)")
DAY_RANGE_PATTERN = re.compile(r"\b(?:Mon|Tue|Wed|Thu|Fri|Sat)\w{0,6} ?(?:[-–]|to|and) ?[A-Z]\w+")


def normalize_case(text: str, product_name: str) -> str:
    """Lower-case common words, and keep acronyms, proper nouns and `product_name`."""
    words = LETTERS_PATTERN.findall(text)
    long_words = [word for word in words if len(word) > 3 and word.lower() not in FUNCTION_WORDS]
    capitalized_count = sum(word[0].isupper() for word in long_words)
    is_title_case = capitalized_count >= 0.75 * len(long_words)
    kept_matches = list(DAY_RANGE_PATTERN.finditer(text))
    if product_name.istitle():
        kept_matches += re.finditer(re.escape(product_name), text)
    kept_offsets = {offset for match in kept_matches for offset in range(*match.span())}

    def convert_word(match: re.Match[str]) -> str:
        word = match[0]
        is_first = match.start() == 0 or text[: match.start()].endswith(": ")
        if word.upper() in LEXICON.acronyms and (word.isupper() or not is_lower_case_word(word)):
            return word.upper()
        if match.start() in kept_offsets or word in ("I", "US"):
            return word
        if len(word) == 1:
            is_article = word == "A" and (is_first or text.isupper())
            return word.lower() if is_article else word
        if word.isupper() and (not is_lower_case_word(word) or _is_initialism(word)):
            return word.capitalize() if len(word) > 4 and text.isupper() else word
        # "From May" and "in East Leeds" only look like Title Case.
        is_styled = is_title_case and not text[: match.start()].endswith((" in ", " from "))
        is_emphasized = word.isupper() or (word[1:].islower() and (is_first or is_styled))
        return word.lower() if is_emphasized and is_lower_case_word(word) else word

    return LETTERS_PATTERN.sub(convert_word, text)


def _is_initialism(word: str) -> bool:
    if len(word) == 2:
        return word.lower() not in FUNCTION_WORDS | {"be", "go"}
    return len(word) == 3 and get_word_frequency(word) == RARE_WORD_FREQUENCY


def is_lower_case_word(word: str) -> bool:
    """Return True for a dictionary word or product noun, which needs no capital in a sentence."""
    return is_common_word(word.lower()) or get_noun_category(word.lower()) is not None
