"""Finds where the name ends and the keywords begin in a shop's search title.

In "Walnut Cutting Board End Grain Butcher Block Large", the head noun is "board". A late cut is
only clumsy, whereas an early one names another product. All words here are in lower case.
"""

from collections.abc import Iterable, Sequence

import regex

from engine.script.data.lexicon import LEXICON
from engine.script.data.patterns import PATTERNS
from engine.script.text.frequency import RARE_WORD_FREQUENCY, get_word_frequency
from engine.script.text.nouns import PLURAL_ENDING_PATTERN, find_final_noun
from engine.script.text.words import get_word

# Within this many words, a second noun may be the real head, as in "cotton rope storage basket".
MAX_COMPOUND_WORD_COUNT = 4
LINKING_WORDS = frozenset({"&", "+", "and", "of"})
# Words that continue the one before them: "oven safe", "board and knife set".
CONTINUATIONS = (LEXICON.adjective_endings | LINKING_WORDS) - {"of", "washable"}
PARTICLES = (LEXICON.prepositions | LEXICON.determiners) - LINKING_WORDS
LISTED_MODIFIERS = (
    LEXICON.title_modifiers
    | LEXICON.colors
    | LEXICON.adjectives
    | LEXICON.adjective_endings
    | LEXICON.adverbs
    | LEXICON.unit_words
    | LEXICON.compound_starts
    | PARTICLES
)

# "4k", "padded", "reflective", "magnetic", "mechanical", "transparent", "women's"
MODIFIER_PATTERN = regex.compile(r"\d|(?:\w\w[^e]ed|\w{5}ive|\w{6}ic|\w{7}al|\w{5}[^m]ent|men's)$")


def find_head_index(words: Sequence[str], indexes: Iterable[int]) -> int | None:
    """Return the index of the head noun among `indexes`, or None when nothing suggests one."""
    head_indexes: list[int] = []
    phrase_end_indexes: list[int] = []
    for index in indexes:
        if not _can_be_head(words, index):
            continue
        if _is_certain_head(words, index) and not _is_feature(words, index, phrase_end_indexes):
            head_indexes.append(index)
            break
        if _is_likely_head(words, index):
            head_indexes.append(index)
        elif _ends_phrase(words, index):
            phrase_end_indexes.append(index)
            # Only a brand can precede the name as a phrase of its own.
            if head_indexes or len(phrase_end_indexes) > 1:
                break
    compound_indexes = [index for index in head_indexes if index < MAX_COMPOUND_WORD_COUNT]
    if compound_indexes:
        return max(compound_indexes)
    return min(head_indexes or phrase_end_indexes, default=None)


def is_modifier(word: str) -> bool:
    return not find_final_noun([word]) and bool(
        word in LISTED_MODIFIERS
        or word.upper() in LEXICON.acronyms
        or PATTERNS.adjective_affix.search(word)
        or MODIFIER_PATTERN.search(word)
    )


def is_product_noun(words: Sequence[str], index: int) -> bool:
    """Return True for a listed noun, a plural, or a tool named after its verb, like "opener"."""
    word = get_word(words, index)
    if not word or is_modifier(word) or word in LEXICON.materials:
        return False
    return bool(
        find_final_noun(words[: index + 1]) or PLURAL_ENDING_PATTERN.search(word) or _is_tool(word)
    )


def _is_tool(word: str) -> bool:
    has_verb = get_word_frequency(f"{word[:-2]}ing") > RARE_WORD_FREQUENCY
    return word.endswith(("er", "or")) and (has_verb or len(word) > 9)


def _can_be_head(words: Sequence[str], index: int) -> bool:
    word, next_word = words[index], get_word(words, index + 1)
    if next_word in CONTINUATIONS or (word, next_word) == ("machine", "washable"):
        return False
    if index == 0:
        return _is_likely_head(words, index) and next_word[:1].isdigit()
    is_listed = bool(find_final_noun(words[: index + 1]))
    return is_listed or not (is_modifier(word) or word in LEXICON.materials | LINKING_WORDS)


def _is_certain_head(words: Sequence[str], index: int) -> bool:
    """Return True for "lamp" in "desk lamp dimmable" and for "hooks" in "coat hooks hallway"."""
    if not is_product_noun(words, index):
        return False
    is_listed = bool(find_final_noun(words[: index + 1]))
    if PLURAL_ENDING_PATTERN.search(words[index]):
        return is_listed or not is_product_noun(words, index + 1)
    precedes_material = get_word(words, index + 1) in LEXICON.materials
    return _ends_phrase(words, index) or (precedes_material and _is_likely_head(words, index))


def _is_likely_head(words: Sequence[str], index: int) -> bool:
    """Return True for a listed noun that ends a run of nouns and seldom modifies another."""
    noun = find_final_noun(words[: index + 1])
    return (
        noun is not None
        and noun not in LEXICON.modifying_nouns
        and not is_product_noun(words, index + 1)
    )


def _is_feature(words: Sequence[str], index: int, phrase_end_indexes: Sequence[int]) -> bool:
    """Return True for an unlisted plural after the first phrase, as in "stunt kite 2 lines"."""
    word = words[index]
    return bool(phrase_end_indexes) and word.endswith("s") and not find_final_noun([word])


def _ends_phrase(words: Sequence[str], index: int) -> bool:
    next_word = get_word(words, index + 1)
    # A participle may belong to the word before it, as in "vacuum insulated".
    starts_phrase = is_modifier(next_word) and not next_word.endswith("ed")
    return starts_phrase or all(map(is_modifier, words[index + 1 :]))
