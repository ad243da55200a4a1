"""Rewrites shouted or Title Case text as it would appear in the middle of a sentence."""

import re

from engine.script.categories import get_noun_category
from engine.script.grammar import is_common_word
from engine.script.language import RARE_WORD_FREQUENCY, get_word_frequency
from engine.script.lexicon import FUNCTION_WORDS, LEXICON

LETTERS_PATTERN = re.compile(r"(?<![\w'])[^\W\d_]+(?:'[^\W\d_]+)?(?!\w)")
DAY_RANGE_PATTERN = re.compile(r"\b(?:Mon|Tue|Wed|Thu|Fri|Sat)\w{0,6} ?(?:[-–]|to|and) ?[A-Z]\w+")


def normalise_case(text: str, product_name: str) -> str:
    """Lower-case common words, and keep acronyms, proper nouns and `product_name`."""
    words = LETTERS_PATTERN.findall(text)
    long_words = [word for word in words if len(word) > 3 and word.lower() not in FUNCTION_WORDS]
    capitalised_count = sum(word[0].isupper() for word in long_words)
    is_title_case = capitalised_count >= 0.75 * len(long_words)
    kept_matches = list(DAY_RANGE_PATTERN.finditer(text))
    if product_name.istitle():
        kept_matches += re.finditer(re.escape(product_name), text)
    kept_offsets = {offset for match in kept_matches for offset in range(*match.span())}

    def convert_word(match: re.Match[str]) -> str:
        word = match[0]
        is_first = match.start() == 0 or text[: match.start()].endswith(": ")
        if word.upper() in LEXICON.acronyms and (word.isupper() or not _is_common(word)):
            return word.upper()
        if match.start() in kept_offsets or word in ("I", "US"):
            return word
        if len(word) == 1:
            is_article = word == "A" and (is_first or text.isupper())
            return word.lower() if is_article else word
        if word.isupper() and (not _is_common(word) or _is_initialism(word)):
            return word.capitalize() if len(word) > 4 else word
        is_emphasised = word.isupper() or (word[1:].islower() and (is_first or is_title_case))
        return word.lower() if is_emphasised and _is_common(word) else word

    return LETTERS_PATTERN.sub(convert_word, text)


def _is_initialism(word: str) -> bool:
    return len(word) <= 3 and get_word_frequency(word) == RARE_WORD_FREQUENCY


def _is_common(word: str) -> bool:
    return is_common_word(word.lower()) or get_noun_category(word.lower()) is not None
