"""Puts the short name in the form that a sentence needs: "our desk lamp", but "Nova"."""

import re

from engine.script.data.lexicon import FUNCTION_WORDS, LEXICON
from engine.script.data.phrases import ProductKind
from engine.script.text import grammar
from engine.script.text.casing import is_lower_case_word
from engine.script.text.language import is_english
from engine.script.text.nouns import find_final_noun
from engine.script.text.words import get_word, split_words

# What follows the head noun in "Stand for Guitars" and "Linen Shirt in Sage".
COMPLEMENT_PATTERN = re.compile(r" (?:for|with|by|of|from) .*|(?<= )(\S+) in (?!the).*", re.I)
# "Rosa's Salsa" and "Kiln Co" take no determiner.
PROPER_NAME_PATTERN = re.compile(
    r"\b(?!(?:wo)?men|kid|children|chef)\w+'s\b|\b(?:co|ltd|llc|inc)$", re.I
)
# A name that starts with one of these, such as "The Weekender", takes no other determiner.
PHRASE_STARTS = FUNCTION_WORDS - LEXICON.adverbs - LEXICON.negations


def build_spoken_name(name: str, kind: ProductKind) -> str:
    """Prefix "our", which suits singular, plural and mass nouns, unless `name` is a proper name."""
    first_word, *other_words = name.split()
    is_proper_name = first_word.lower() in PHRASE_STARTS or PROPER_NAME_PATTERN.search(name)
    if is_proper_name or not _has_common_head_noun(name):
        return name
    if other_words and _has_capitalized_head(name):
        return name if kind != "goods" and _may_be_business_name(name) else f"our {name}"
    # Two capitals in a row are a proper name, as in "Earl Grey tea".
    next_word = get_word(other_words, 0)
    starts_proper_name = next_word.istitle() and is_lower_case_word(next_word)
    if is_lower_case_word(first_word) and first_word[1:].islower() and not starts_proper_name:
        first_word = first_word.lower()
    spoken_name = " ".join(["our", first_word, *other_words])
    return f"{spoken_name} service" if kind == "service" and _is_activity(name) else spoken_name


def find_name_head_words(name: str) -> list[str]:
    """Return the lower-case words up to the head noun: "linen shirt" of "Linen Shirt in Sage"."""
    return split_words(COMPLEMENT_PATTERN.sub(r"\1", name))


def _has_common_head_noun(name: str) -> bool:
    """Return True for "Nova Lamp" and "Party Magician", and False for "Nova" and "Ridge 2"."""
    head_words = find_name_head_words(name)
    head = head_words[-1]
    if find_final_noun(head_words):
        return True
    may_be_noun = head.isalpha() and head not in FUNCTION_WORDS and not grammar.is_adjective(head)
    if " " not in name or not may_be_noun:
        return False
    has_common_word = any(map(is_lower_case_word, head_words)) or not _has_capitalized_head(name)
    return grammar.is_common_word(head) or (has_common_word and is_english(name))


def _has_capitalized_head(name: str) -> bool:
    return find_name_head_words(name)[-1] not in name.split()


def _may_be_business_name(name: str) -> bool:
    """Return True for "Gutter Guys" and "Ace Plumbing"."""
    head = find_name_head_words(name)[-1]
    return _is_activity(name) or head.endswith("ing") or grammar.is_plural_noun(head)


def _is_activity(name: str) -> bool:
    """Return True for "dog walking" and "boiler repair"."""
    words = name.lower().split()
    final_phrases = {words[-1], " ".join(words[-2:])}
    return words[-1].endswith("ing") or bool(final_phrases & LEXICON.activity_nouns)
