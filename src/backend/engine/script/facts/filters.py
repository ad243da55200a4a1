"""Decides which of a seller's sentences and clauses an ad can use."""

import re

from engine.script.data.lexicon import FUNCTION_WORDS, LEXICON
from engine.script.data.patterns import PATTERNS
from engine.script.text.forms import classify_form
from engine.script.text.language import is_english
from engine.script.text.words import split_words

MAX_WORD_COUNT = 32
# Leaves room for a lead-in within the 300 characters of a line.
MAX_CLAUSE_LENGTH = 220
MAX_REPLY_WORD_COUNT = 5
MAX_WORD_LENGTH = 30
MIN_KEYWORD_RATIO = 0.8
MIN_UNPUNCTUATED_KEYWORD_COUNT = 8
UNFINISHED_ENDINGS = LEXICON.conjunctions | {"a", "an", "the", "of", "your", "our"}

# "a" and "é", but not "5" or "_".
LETTER_PATTERN = re.compile(r"[^\W\d_]")


def is_usable_sentence(sentence: str, previous_sentence: str, context_language: str) -> bool:
    """Return True for an English statement about the product."""
    if sentence.endswith(("?", "...", "…", ":")) or _is_keyword_list(sentence):
        return False
    # "Look no further" means nothing without its question, which is dropped.
    if previous_sentence.endswith("?") and _may_be_reply(sentence):
        return False
    if PATTERNS.boilerplate.search(sentence) or PATTERNS.instruction.search(sentence):
        return False
    # Loanwords such as "unisex" are more frequent in other languages than in English.
    is_listed_adjective = sentence.lower().rstrip(".") in LEXICON.adjectives
    return is_listed_adjective or is_english(sentence, context_language)


def is_speakable_clause(clause: str) -> bool:
    """Return True for a complete clause that fits in a line."""
    words = split_words(clause)
    patterns = (PATTERNS.garbled, PATTERNS.chat, PATTERNS.label_direction)
    return (
        0 < len(words) <= MAX_WORD_COUNT
        and len(clause) <= MAX_CLAUSE_LENGTH
        and bool(LETTER_PATTERN.search(clause))
        and max(map(len, words)) <= MAX_WORD_LENGTH
        and words[-1] not in UNFINISHED_ENDINGS
        and not any(pattern.search(clause) for pattern in patterns)
    )


def _may_be_reply(sentence: str) -> bool:
    is_feature = " " in sentence and classify_form(sentence) in ("adjective", "verb", "noun")
    return len(sentence.split()) <= MAX_REPLY_WORD_COUNT and not is_feature


def _is_keyword_list(sentence: str) -> bool:
    """Return True for "lamp desk lamp reading lamp", or a long run of words with no grammar."""
    words = split_words(sentence)
    keywords = [word for word in words if word not in FUNCTION_WORDS]
    if len(keywords) < MIN_KEYWORD_RATIO * len(words):
        return False
    # "Free" repeats in an honest list too: "sugar free, gluten free, nut free".
    counted_words = [
        word
        for word in keywords
        if word.isalpha() and len(word) > 2 and word not in LEXICON.adjective_endings
    ]
    repeat_count = len(counted_words) - len(set(counted_words))
    is_unpunctuated = keywords == words and "," not in sentence
    return repeat_count >= 2 or (is_unpunctuated and len(words) >= MIN_UNPUNCTUATED_KEYWORD_COUNT)
